import { rulesToRead } from './readingRules';

const rules = (hebrew: string, reading: string) =>
  rulesToRead(hebrew.normalize('NFC'), reading)?.map(({ rule }) => rule);

test.each([
  ['שָׁלוֹם', 'shalom', []],
  ['תַּפּוּחַ', "tapu'akh", ['plainDagesh', 'patachFirst']],
  ['סְלִיחָה', 'slikha', ['silentShva', 'silentYod', 'silentHe']],
  ['רֹאשׁ', 'rosh', ['silentLetter']],
  ['חָכְמָה', 'khokhma', ['kamatzAsO', 'silentShva', 'silentHe']],
  ['מִצְוָה', 'mitsva', ['silentShva', 'silentHe']],
])('%s is read %s', (hebrew, reading, expected) => expect(rules(hebrew, reading)).toEqual(expected));

test.each([
  ['שָׁלוֹם', 'salom'],
  ['שִׂמְלָה', 'shimla'],
  ['שמלה', 'simla'],
  ['כֶּלֶב', 'keleb'],
  ['תַּפּוּחַ', 'tapukha'],
  ['תּוֹדָה', 'todah'],
  ['יֶלֶד', 'yalad'],
  ['בֹּקֶר טוֹב', 'boker'],
  ['בֹּקֶר', 'boker tov'],
])('%s is not read %s', (hebrew, reading) => expect(rules(hebrew, reading)).toBeUndefined());
