import * as fc from 'fast-check';
import { Pupil } from '../../../tests/support/Pupil';
import { learned, rightAnswer, TIME } from '../../../tests/support/records';
import { linesOf } from '../../utils/course/buildTexts';
import { boxParagraphs, wordsIn } from '../../utils/reader/boxes';
import { passageFor } from '../../utils/review/passage';
import { course } from '../catalogue/course';
import { finishPassage, movePlaceIn } from './runThunks';
import { STORIES } from './textSelectors';
import { ownTextSaved, textFinished, textPlaceReached } from './textTables';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 5, 12) }));
afterEach(() => jest.restoreAllMocks());

const wordsOf = (hebrew) => wordsIn(boxParagraphs(hebrew)).map(({ text }) => text);
const finished = (some) =>
  Object.fromEntries(some.map(({ id }) => [id, { lessonId: id, finishedAt: TIME, place: null }]));
const read = (some) => Object.fromEntries(some.map(({ id }) => [id, { textId: id, finishedAt: TIME, place: null }]));
const own = (id, hebrew) => ({ id, title: id, hebrew, addedAt: TIME });
const SIGNS = learned(...[...course.letters, ...course.finalForms, ...course.vowels].map(({ id }) => id));
const READER = { lessons: finished(course.lessons) };

function passages(pupil, days) {
  return Array.from({ length: days }, () => {
    pupil.waitDays(1);
    return pupil.takeReview(rightAnswer).passage;
  });
}

describe('the learner’s own text', () => {
  test('is gone through from day to day, whole and in order, in 26 to 40 words, and then again', async () => {
    const gap = fc.constantFrom(' ', ' ', ' ', ' ', ' ', '־', ', ', '. ', '׃\n', ' (12) ', ' and ');
    const text = fc.array(fc.tuple(fc.constantFrom(...course.words.map(({ hebrew }) => hebrew)), gap), {
      minLength: 1,
      maxLength: 200,
      size: 'max',
    });
    const check = async (parts) => {
      const hebrew = parts.flat().join('');
      const pupil = await Pupil.open({ ...READER, ownTexts: [own('mine', hebrew)], readings: read(STORIES) });
      const days = [];
      do days.push(...passages(pupil, 1));
      while (days.at(-1).span.next > 0);
      const words = days.map((passage) => wordsOf(passage.hebrew));
      expect(words.flat()).toEqual(wordsOf(hebrew));
      expect(words.filter(({ length }, day) => length > 40 || (length < 26 && day < days.length - 1))).toEqual([]);
      expect(passages(pupil, 1)).toEqual([days[0]]);
    };
    await fc.assert(fc.asyncProperty(text, check), { numRuns: 30, seed: 1 });
  });

  test('is cut at the end of a verse', async () => {
    const verse = `${'אַבָּא '.repeat(14)}בָּא׃`;
    const pupil = await Pupil.open({ ...READER, ownTexts: [own('mine', Array(5).fill(verse).join(' '))] });
    expect(passages(pupil, 1)[0].hebrew).toBe(`${verse} ${verse}`);
  });

  test('is the one last added or read, from its place, until it is marked as read', async () => {
    const pupil = await Pupil.open({ progress: SIGNS, ownTexts: [own('older', 'אָב בָּא'), own('newer', 'דָּג')] });
    const next = () => passages(pupil, 1)[0]?.hebrew;
    expect(next()).toBe('דָּג');
    pupil.store.dispatch(textPlaceReached('older', 'אָב '.length));
    pupil.store.dispatch(textPlaceReached(STORIES[0].id, 0));
    expect(next()).toBe('בָּא');
    pupil.store.dispatch(ownTextSaved(own('newest', 'גַּג')));
    expect(next()).toBe('גַּג');
    for (const id of ['older', 'newer', 'newest']) pupil.store.dispatch(textFinished(id));
    expect(next()).toBeUndefined();
  });

  test.each([
    ['שָׁלוֹם אַבָּא אִמָּא דָּג בָּרוּךְ ואומרים', 'mine'],
    ['שָׁלוֹם אַבָּא אִמָּא וָו בָּרוּךְ', STORIES[0].title],
  ])('waits until four words in five can be read: after lesson 6, %s gives “%s”', async (hebrew, title) => {
    const lessons = finished(course.lessons.slice(0, 6));
    const pupil = await Pupil.open({ lessons, ownTexts: [own('mine', hebrew)], readings: read(STORIES.slice(0, 1)) });
    expect(passages(pupil, 1)[0].title).toBe(title);
  });

  test('keeps a place that was moved past the passage meanwhile', async () => {
    const hebrew = 'אַבָּא '.repeat(200);
    const pupil = await Pupil.open({ ...READER, ownTexts: [own('mine', hebrew)] });
    const passage = passageFor(course, pupil.state, '2027-01-05')();
    const placeAfter = (...actions) => {
      for (const action of actions) pupil.store.dispatch(action);
      return pupil.state.readings.mine.place;
    };
    expect(placeAfter(movePlaceIn(passage.span, 7), finishPassage(passage, true))).toBe(passage.span.next);
    expect(placeAfter(textPlaceReached('mine', 700), finishPassage(passage, true))).toBe(700);
  });
});

test('read stories take turns, and every line of them comes up', async () => {
  const stories = [STORIES[2], STORIES.at(-1)];
  const pupil = await Pupil.open({ lessons: finished(course.lessons), readings: read(stories) });
  const week = passages(pupil, 7);
  expect(new Set(week.map(({ title }) => title))).toEqual(new Set(stories.map(({ title }) => title)));
  expect(stories.flatMap(linesOf).filter((line) => !week.some(({ hebrew }) => hebrew.includes(line.hebrew)))).toEqual(
    [],
  );
  expect(Math.max(...week.map(({ hebrew }) => wordsOf(hebrew).length))).toBeLessThanOrEqual(40);
});

test('in mid-path, with no story read, it is a line of a lesson that was taken', async () => {
  const taken = course.lessons.slice(0, 6);
  const pupil = await Pupil.open({
    lessons: finished(taken),
    readings: read(course.texts.filter(({ kind }) => kind !== 'story')),
  });
  const lines = course.lines.filter(({ id }) => taken.some(({ lineIds }) => lineIds.includes(id)));
  expect(lines.map(({ hebrew }) => hebrew)).toContain(passages(pupil, 1)[0].hebrew);
});

test.each([
  ['every story', STORIES],
  ['no story', []],
])('after the path, with %s read and nothing due, a week of reviews has 200 words', async (_, stories) => {
  const schedule = { c_bet: { stability: 99, difficulty: 5, practisedOn: '2027-01-04', dueOn: '2027-06-01' } };
  const pupil = await Pupil.open({ lessons: finished(course.lessons), readings: read(stories), schedule });
  const counts = passages(pupil, 60).map(({ hebrew }) => wordsOf(hebrew).length);
  const weeks = counts.slice(6).map((_count, day) => counts.slice(day, day + 7).reduce((sum, count) => sum + count));
  expect(Math.min(...weeks)).toBeGreaterThanOrEqual(200);
  expect([pupil.reviewStatus, pupil.takeReview(rightAnswer).passage]).toEqual(['done', undefined]);
  pupil.waitDays(1);
  expect(pupil.reviewStatus).toBe('due');
});
