import { skillsTaughtBy } from '../../utils/lesson/lessonScope';
import { prerequisitesOf } from '../../utils/hebrew/prerequisites';
import { unitsOf } from '../../utils/hebrew/spelling';
import { findRule, getItem, getLine, getRule, getWord } from './catalogue';
import { course } from './course';
import { skillsOf } from './skillItems';

const { letters, finalForms, vowels, words, lessons, rules, lines } = course;
const signs = [...letters, ...finalForms, ...vowels];
const taught = lessons.flatMap(({ teaches }) => teaches);

const upTo = (id) => taught.slice(0, taught.indexOf(id) + 1);
const byEndOf = (index) => lessons.slice(0, index + 1).flatMap(({ teaches }) => teaches);
const wordsOf = ({ wordIds }) => wordIds.map(getWord);
const signsOf = ({ teaches }) => teaches.filter((id) => !findRule(id));
const tooEarly = (text, met) =>
  prerequisitesOf(text)
    .filter((id) => !met.includes(id))
    .map((id) => `${text.transliteration} comes before ${id}`);

test('the path teaches every sign and rule once, and holds every line once', () => {
  expect([...taught].sort()).toEqual([...signs, ...rules].map(({ id }) => id).sort());
  expect(lessons.flatMap(({ lineIds }) => lineIds).sort()).toEqual(lines.map(({ id }) => id).sort());
});

test('the path starts with Aleph and אַבָּא, has at most 24 lessons, and makes every word readable', () => {
  expect([lessons[0].teaches[0], lessons[0].wordIds[0]]).toEqual(['l_aleph', 'w_aba']);
  expect(lessons.length).toBeLessThanOrEqual(24);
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

test.each(rules.map(({ id }) => id))('%s has two examples or more, which are readable when it is met', (id) => {
  const { examples } = getRule(id);
  expect(examples.length).toBeGreaterThanOrEqual(2);
  expect(examples.flatMap((example) => tooEarly(example, upTo(id)))).toEqual([]);
  // Spelling doesn't show stress, so no word needs that rule.
  if (id !== 'r_stress') expect(examples.filter((example) => !prerequisitesOf(example).includes(id))).toEqual([]);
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

test('a lesson hands review the skills that marking its cards learned would', () => {
  for (const lesson of lessons) {
    const marked = [...lesson.teaches, ...lesson.wordIds].flatMap((id) => (findRule(id) ? id : skillsOf(getItem(id))));
    expect(skillsTaughtBy(course, lesson)).toEqual(marked);
  }
});
