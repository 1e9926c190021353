import { readAs } from './readingRules';

const rules = (hebrew, reading) =>
  readAs(hebrew, reading)
    ?.flat()
    .flatMap((unit) => unit.rules.map((rule) => rule.slice(2)));

test.each([
  ['שָׁלוֹם', 'shalom', ['closed_syllable']],
  ['שָׁעוֹן', "sha'on", ['closed_syllable']],
  ['תַּפּוּחַ', "tapu'akh", ['plain_dagesh', 'patach_first']],
  ['רָגוּעַ', "ragu'a", ['patach_alone']],
  ['גָּבֹהַּ', "gavo'a", ['plain_dagesh', 'patach_alone']],
  ['סְלִיחָה', 'slikha', ['first_shva', 'hirik_yod', 'silent_he']],
  ['סְלִיחָה', 'selikha', ['spoken_shva', 'hirik_yod', 'silent_he']],
  ['רֹאשׁ', 'rosh', ['silent_aleph', 'closed_syllable']],
  ['חָכְמָה', 'khokhma', ['kamatz_o', 'silent_shva', 'silent_he']],
  ['בֵּיצָה', 'beytsa', ['tsere_yod', 'silent_he']],
  ['מָתַי', 'matay', ['ending_ay']],
  ['עָלָיו', 'alav', ['ending_av', 'closed_syllable']],
  ['עֵינֶיךָ', 'eynekha', ['tsere_yod', 'tsere_yod', 'ending_kha']],
  ['וּמִי', 'umi', ['first_shuruk', 'hirik_yod']],
  ['מִצְווֹת', 'mitsvot', ['silent_shva', 'vav_vo', 'closed_syllable']],
  ['מִצְוֹת', 'mitsvot', ['silent_shva', 'vav_vo', 'closed_syllable']],
  ['מֹשֶׁה', 'moshe', ['holam_shin', 'silent_he']],
  ['בֵּז׳', 'bezh', ['geresh', 'closed_syllable']],
  ['יְיָ', 'adonay', ['name']],
])('%s is read %s', (hebrew, reading, expected) => expect(rules(hebrew, reading)).toEqual(expected));

test.each([
  ['שָׁלוֹם', 'salom'],
  ['שִׂמְלָה', 'shimla'],
  ['שמלה', 'simla'],
  ['כֶּלֶב', 'keleb'],
  ['תַּפּוּחַ', 'tapukha'],
  ['תּוֹדָה', 'todah'],
  ['יֶלֶד', 'yalad'],
  ['מֶלֶךְ', 'melekhe'],
  ['יְיָ', 'yeya'],
  ['בֹּקֶר טוֹב', 'boker'],
  ['בֹּקֶר', 'boker tov'],
])('%s is not read %s', (hebrew, reading) => expect(rules(hebrew, reading)).toBeUndefined());

test.each([
  ['דִּם', ['dim']],
  ['דָּם', ['dam', 'dom']],
  ['בְּ', ['be']],
  ['בְּלִי', ['bli', 'beli']],
  ['מֵי', ['mey', 'me']],
  ['דִּלם', []],
  ['שִם', []],
  ['\u05D9\u05B4\u05D4\u05B6\u05D5\u05B6\u05D4', []],
])('made-up text %# has the readings it should', (hebrew, expected) => {
  const tried = ['dim', 'dam', 'dom', 'b', 'be', 'bli', 'beli', 'mey', 'me', 'dilm', 'shim', 'sim', 'yiheve'];
  expect(tried.filter((reading) => readAs(hebrew, reading))).toEqual(expected);
});
