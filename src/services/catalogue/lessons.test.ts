import { isSpelledOut } from '../../../tests/support/examiner';
import { prerequisitesOf } from '../../utils/hebrew/prerequisites';
import { printedWords, unitsOf, withoutExtras } from '../../utils/hebrew/spelling';
import { findRule, getLine, getWord } from './catalogue';
import { course } from './course';

const { letters, finalForms, vowels, words, lessons, rules, lines } = course;
const signs = [...letters, ...finalForms, ...vowels];
const taught = lessons.flatMap(({ teaches }) => teaches);

const upTo = (id) => taught.slice(0, taught.indexOf(id) + 1);
const byEndOf = (index) => lessons.slice(0, index + 1).flatMap(({ teaches }) => teaches);
const wordsOf = ({ wordIds }) => wordIds.map(getWord);
const signsOf = ({ teaches }) => teaches.filter((id) => !findRule(id));
const lessonIndexOf = (id) => lessons.findIndex(({ teaches }) => teaches.includes(id));
const givenAway = (shown, inLessons) => {
  const spellings = printedWords(shown).map(withoutExtras);
  return inLessons
    .flatMap(wordsOf)
    .filter(({ hebrew }) => spellings.includes(withoutExtras(hebrew)))
    .map(({ id }) => id);
};
const tooEarly = (text, met) =>
  prerequisitesOf(text)
    .filter((id) => !met.includes(id))
    .map((id) => `${text.transliteration} comes before ${id}`);

test('the path teaches every sign and rule once, and holds every line once', () => {
  expect([...taught].sort()).toEqual([...signs, ...rules].map(({ id }) => id).sort());
  expect(lessons.flatMap(({ lineIds }) => lineIds).sort()).toEqual(lines.map(({ id }) => id).sort());
});

test('the path starts with Aleph and אַבָּא and makes every word readable', () => {
  expect([lessons[0].teaches[0], lessons[0].wordIds[0]]).toEqual(['l_aleph', 'w_aba']);
  expect(words.flatMap((word) => tooEarly(word, taught))).toEqual([]);
});

test('there are 40 lines or more, of two to six words', () => {
  expect(lines.length).toBeGreaterThanOrEqual(40);
  expect(lines.filter((line) => line.words.length < 2 || line.words.length > 6)).toEqual([]);
});

test('a line’s words keep their maqaf and punctuation, and say only themselves', () => {
  expect(getLine('line_thanks_for_bread').words.map(({ hebrew, ipa }) => [hebrew, ipa])).toEqual([
    ['תּוֹדָה', 'toˈda'],
    ['עַל־', 'al'],
    ['הַלֶּחֶם.', 'haˈleχem'],
  ]);
});

describe.each(lessons.map((lesson, index) => [lesson.id, lesson, index]))('lesson %s', (_, lesson, index) => {
  test('adds at most four signs, and has three words or more and a line', () => {
    expect(signsOf(lesson).length).toBeLessThanOrEqual(4);
    expect(lesson.wordIds.length).toBeGreaterThanOrEqual(3);
    expect(lesson.lineIds).not.toEqual([]);
  });

  test('has no word or line before its signs and rules', () => {
    const texts = [...wordsOf(lesson), ...lesson.lineIds.map(getLine)];
    expect(texts.flatMap((text) => tooEarly(text, byEndOf(index)))).toEqual([]);
  });

  test('has each new sign in one of its words, and again in a later lesson’s', () => {
    const [now, later] = [wordsOf(lesson), lessons.slice(index + 1).flatMap(wordsOf)].map((list) =>
      list.flatMap(prerequisitesOf),
    );
    expect(signsOf(lesson).filter((id) => !now.includes(id) || !later.includes(id))).toEqual([]);
  });
});

describe.each(rules.map((rule) => [rule.id, rule]))('rule %s', (id, { emblem, explanation, examples }) => {
  test('has examples that are readable when it is met', () => {
    // Its careful reading says the shva, which the next rule takes further.
    const met = id === 'r_first_shva' ? [...upTo(id), 'r_spoken_shva'] : upTo(id);
    expect(examples).not.toEqual([]);
    const spelledOut = examples.filter(isSpelledOut);
    expect(spelledOut.flatMap((example) => tooEarly(example, met))).toEqual([]);
    // No spelling shows stress or direction, so no word needs those rules.
    if (!['r_stress', 'r_right_to_left'].includes(id)) expect(spelledOut.flatMap(prerequisitesOf)).toContain(id);
  });

  test('shows no word that its own lesson, or a later one, sounds out', () => {
    const shown = [emblem, explanation, ...examples.map(({ hebrew }) => hebrew)].join(' ');
    expect(givenAway(shown, lessons.slice(lessonIndexOf(id)))).toEqual([]);
  });
});

test('no introduction, row or line shows a word before it is sounded out', () => {
  expect(signs.flatMap(({ id, intro }) => givenAway(intro, lessons.slice(lessonIndexOf(id))))).toEqual([]);
  expect(
    lessons.flatMap(({ wordRow, lineIds }, index) =>
      givenAway([wordRow, ...lineIds.map((lineId) => getLine(lineId).hebrew)].join(' '), lessons.slice(index + 1)),
    ),
  ).toEqual([]);
});

test('a vowel’s introduction gives its sound by an English word', () => {
  expect(vowels.filter(({ intro }) => !/” as in [a-z]+/.test(intro))).toEqual([]);
});

test('no introduction or rule shows a sign that comes later', () => {
  const shownIn = (text) =>
    text
      .split(' ')
      .flatMap(unitsOf)
      .flatMap(({ consonant, vowel }) =>
        signs.filter(({ glyph, mark }) => (glyph ? consonant.startsWith(glyph) : mark === vowel)),
      );
  const texts = [
    ...signs.map(({ id, intro }) => [id, intro]),
    ...rules.map(({ id, emblem, explanation }) => [id, `${emblem} ${explanation}`]),
  ];
  const early = texts.flatMap(([id, text]) =>
    shownIn(text)
      .filter((sign) => !upTo(id).includes(sign.id))
      .map((sign) => `${id} shows ${sign.id}`),
  );
  expect(early).toEqual([]);
});
