import { linesOf } from '../../utils/course/buildTexts';
import { prerequisitesOf } from '../../utils/hebrew/prerequisites';
import { printedWords, withoutExtras } from '../../utils/hebrew/spelling';
import { findText } from './catalogue';
import { course } from './course';

const { lessons, texts, words } = course;
const stories = texts.filter(({ kind }) => kind === 'story');
const lessonNumber = ({ afterLessonId }) => lessons.findIndex(({ id }) => id === afterLessonId) + 1;
const wordsOf = (text) => linesOf(text).flatMap((line) => line.words);
const spellingsOf = (text) => wordsOf(text).map(({ hebrew }) => withoutExtras(hebrew));

test('there are 16 stories or more, with over 1,000 words, which grow from a few lines to a page', () => {
  const lengths = stories.map((story) => wordsOf(story).length);
  expect(lengths.length).toBeGreaterThanOrEqual(16);
  expect(lengths.reduce((sum, length) => sum + length)).toBeGreaterThan(1000);
  expect(lengths[0]).toBeGreaterThanOrEqual(12);
  expect(lengths[0]).toBeLessThanOrEqual(20);
  expect(lengths.slice(-3).filter((length) => length < 80 || length > 120)).toEqual([]);
});

test('texts stand in path order from lesson 6, with at most one story to a lesson', () => {
  const numbers = texts.map(lessonNumber);
  expect(numbers[0]).toBe(6);
  expect(numbers).toEqual([...numbers].sort((a, b) => a - b));
  expect(new Set(stories.map(lessonNumber)).size).toBe(stories.length);
});

describe.each(texts.map((text) => [text.id, text]))('%s', (_, text) => {
  test('has no word before its signs and rules', () => {
    const met = lessons.slice(0, lessonNumber(text)).flatMap(({ teaches }) => teaches);
    const early = [...wordsOf(text), ...text.questions.flatMap(({ prompt }) => prompt.words)].flatMap((word) =>
      prerequisitesOf(word)
        .filter((id) => !met.includes(id))
        .map((id) => `${word.transliteration} comes before ${id}`),
    );
    expect(early).toEqual([]);
  });

  test('is made up of its lines', () => {
    expect(wordsOf(text).map(({ hebrew }) => hebrew)).toEqual(text.hebrew.split('\n').flatMap(printedWords));
  });

  test('has one or two of the words’ pictures', () => {
    expect([1, 2]).toContain(text.pictures.length);
    expect(words.map(({ picture }) => picture)).toEqual(expect.arrayContaining(text.pictures));
  });
});

describe.each(stories.map((story) => [story.id, story]))('story %s', (_, story) => {
  test('ends with two questions, each with three or four pictures that its title and pictures don’t give away', () => {
    expect(story.questions).toHaveLength(2);
    for (const { options, answerId } of story.questions) {
      const answer = options.find(({ id }) => id === answerId);
      expect([3, 4]).toContain(options.length);
      expect(options.filter(({ picture }) => !picture)).toEqual([]);
      expect(story.pictures).not.toContain(answer.picture);
      expect(story.title.toLowerCase()).not.toContain(answer.meaning);
    }
  });

  test('is at least half words from cards, lines and earlier stories', () => {
    const earlier = [
      ...[...words, ...course.lines.flatMap((line) => line.words)].map(({ hebrew }) => withoutExtras(hebrew)),
      ...stories.slice(0, stories.indexOf(story)).flatMap(spellingsOf),
    ];
    const spellings = spellingsOf(story);
    const reused = spellings.filter((spelling) => earlier.includes(spelling));
    expect(reused.length / spellings.length).toBeGreaterThanOrEqual(0.5);
  });
});

test('the prayer-book page has 60 words, each once', () => {
  const spellings = spellingsOf(findText('t_prayer_words'));
  expect([spellings.length, new Set(spellings).size]).toEqual([60, 60]);
});

test('a sign’s everyday spelling is its pointed one, but for the vavs and yods that it adds', () => {
  const signs = linesOf(findText('t_signs'));
  const misspelled = signs.filter(({ hebrew, unpointed }) => {
    const letters = hebrew.match(/[א-ת]/g);
    return !new RegExp(`^${letters.join('[וי]?')}$`).test(unpointed);
  });
  expect(signs.length).toBeGreaterThanOrEqual(20);
  expect(misspelled).toEqual([]);
});
