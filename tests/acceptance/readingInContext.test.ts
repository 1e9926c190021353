import * as fc from 'fast-check';
import { course } from '../../src/services/catalogue/course';
import { boxParagraphs, wordsIn } from '../../src/utils/reader/boxes';
import { readWord } from '../../src/utils/hebrew/readWord';

const readingsOf = (text) =>
  wordsIn(boxParagraphs(text)).map((word) => readWord(word.text, course.glossary, word.setting));
const read = (text) => readingsOf(text).map(({ transliteration }) => transliteration ?? '?');
const withoutHolam = (text) => text.replace(/[\u05B9\u05BA\u05C2]/g, '');

const STORIES = course.texts.filter(({ kind }) => kind === 'story').map(({ hebrew }) => hebrew);
const LONGEST = STORIES.reduce((longest, story) => (story.length > longest.length ? story : longest));

describe('in a text that has its holams', () => {
  const readInText = (words) => read(`בּוֹקֶר ${words} טוֹב`).slice(1, -1).join(' ');

  test.each([
    ['בָּאתֶם', 'batem'],
    ['יְראוּ', 'yeru'],
    ['הָאקֵר', 'haker'],
    ['דְּהַיְינוּ', 'dehaynu'],
    ['חַטֹּאות', 'khatot'],
    ['דּוַּוח', 'duvakh'],
    ['פָּנַיו', 'panav'],
    ['מֹשֶׁה משֶׁה', 'moshe moshe'],
  ])('%s reads as it stands', (words, expected) => expect(readInText(words)).toBe(expected));

  test.each(['עָלֵינו', 'מִצְרַים', 'טוּבךָ', 'שָׁלום', 'לא', 'יום'])('%s is given no reading', (word) =>
    expect(readInText(word)).toBe('?'),
  );

  test('no word gains a holam when one of its marks is left out', () => {
    const marks = [...LONGEST.matchAll(/[\u05B0-\u05B8\u05BB\u05BC]/g)].map(({ index }) => index);
    fc.assert(
      fc.property(fc.constantFrom(...marks), (at) => {
        const readings = readingsOf(LONGEST.slice(0, at) + LONGEST.slice(at + 1));
        expect(readings.filter(({ supplied }) => supplied === 'holam')).toEqual([]);
      }),
      { seed: 1, numRuns: 60 },
    );
  });
});

describe('in a text that lacks holam', () => {
  test.each([
    ['נֵר שֶׁל יום טוב', 'ner shel yom tov'],
    ['הוּא לא בָּא', 'hu lo ba'],
    ['שָׁלום', 'shalom'],
    ['זאת כִּתָּה גְּדולָה', 'zot kita gdola'],
  ])('%s reads %s', (text, expected) => expect(read(text).join(' ')).toBe(expected));

  test('99 in 100 words of the stories read as they do with it', () => {
    const [clean, bare] = [STORIES.flatMap(read), STORIES.map(withoutHolam).flatMap(read)];
    expect(bare.filter((reading, index) => reading === clean[index]).length / clean.length).toBeGreaterThan(0.99);
  });

  test('each word says whether its holam was supplied', () => {
    expect(readingsOf('נֵר שֶׁל יום טוב').map(({ supplied }) => supplied)).toEqual([
      undefined,
      undefined,
      'holam',
      'holam',
    ]);
  });

  test('a rubric is still not guessed', () => {
    expect(read('(ביום טוב אומרים) יום גָּדול').join(' ')).toBe('? ? ? yom gadol');
  });

  test('a part that lacks it is told from a part that has it', () => {
    const readings = read(`${withoutHolam(LONGEST)} לא\n${LONGEST} לא`);
    const length = readings.length / 2;
    expect([readings[length - 1], readings.at(-1)]).toEqual(['lo', '?']);
  });
});

test.each([
  ['בָּאתֶם הָאקֵר', 'batem haker'],
  ['עָלֵינו', '?'],
  ['מִצְרַים', '?'],
  ['שָׁוא', '?'],
  ['רֹטֶב שום', 'rotev ?'],
  ['בְּלִי שום', 'bli ?'],
])('with little to go by, %s reads %s', (text, expected) => expect(read(text).join(' ')).toBe(expected));

test.each([
  ["טַאץ'", 'tach'],
  ["'זֶה עֵץ'", 'ze ets'],
  ["'זֶה' טַאץ'", 'ze tach'],
])('an apostrophe is a geresh unless it closes a quotation: %s', (text, expected) =>
  expect(read(text).join(' ')).toBe(expected),
);
