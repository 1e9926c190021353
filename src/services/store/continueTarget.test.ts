import { learned, ref } from '../../../tests/support/records';
import { EMPTY_TABLES } from '../../utils/progress/userData';
import { findItem } from '../catalogue/catalogue';
import { course } from '../catalogue/course';
import { selectContinue, selectLessonBelow, selectStoryBelow } from './continueTarget';
import { itemViewed } from './events';
import { lessonFinished, lessonRestarted, lessonStepReached } from './lessonEvents';
import { selectFinishedLessonCount, selectLessonAfter, selectLessonState, selectNextLesson } from './lessonSelectors';
import { replay } from './tables';
import { STORIES } from './textSelectors';
import { ownTextDeleted, ownTextSaved, textFinished, textPlaceReached } from './textTables';

const { lessons } = course;
const [first, second, third] = lessons;
const [tenth, last] = [lessons[9], lessons.at(-1)];
const ALL_SIGNS = { progress: learned(...lessons.flatMap(({ teaches }) => teaches.filter(findItem))) };

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 5, 12) }));

/** Makes each event a minute after the last. */
function after(makers, tables = {}) {
  const events = makers.flat().map((make) => {
    jest.advanceTimersByTime(60_000);
    return make();
  });
  return replay({ ...EMPTY_TABLES, ...tables }, events);
}
const begin =
  ({ id }, round = 0, answers = {}) =>
  () =>
    lessonStepReached({ lessonId: id, round, seed: 7, stepId: 'row', stepsPassed: 9, missedStepIds: [], answers });
const finish = (...some) =>
  some.map(
    ({ id }) =>
      () =>
        lessonFinished(id),
  );
const fail = (...some) =>
  some.map(
    ({ id }) =>
      () =>
        lessonFinished(id, { isPass: false }),
  );
const read = (...texts) =>
  texts.map(
    ({ id }) =>
      () =>
        textFinished(id),
  );
const viewCard = () => itemViewed(ref('s_bet_kamatz'));

describe('Continue', () => {
  test('starts a new learner with Aleph, and returns to a lesson under way', () => {
    expect(selectContinue(after([]))).toEqual({ kind: 'start', lesson: first });
    expect(selectContinue(after([begin(second)]))).toEqual({ kind: 'step', lesson: second });
  });

  test.each([
    ['a finish', finish(second), third],
    ['a try and a pass', [fail(second), finish(second)].flat(), third],
    ['a repeat', [finish(first, second), finish(first)].flat(), third],
    ['a lesson that the course has lost', finish(first, { id: 'gone' }), second],
  ])('goes onward after %s', (_, events, lesson) => {
    expect(selectContinue(after(events))).toEqual({ kind: 'next', lesson });
  });

  test('offers a lesson that was not passed again, with the next one below', () => {
    const offered = (...events) => [selectContinue, selectLessonBelow].map((select) => select(after(events)));
    expect(offered(...fail(first, first, first))).toEqual([{ kind: 'retry', lesson: first }, second]);
    expect(offered(...finish(first, second), ...fail(first))).toEqual([{ kind: 'retry', lesson: first }, third]);
    const failed = [...finish(first), ...fail(second)];
    expect(offered(...failed, viewCard)).toMatchObject([{ kind: 'card' }, second]);
    expect(offered(...failed, ...read(STORIES[0]))).toEqual([{ kind: 'retry', lesson: second }, third]);
  });

  test('stays with a lesson under way after a look into a finished one, but follows a real repeat', () => {
    const midway = [finish(first, second), begin(third)].flat();
    expect(selectContinue(after([midway, begin(first, 1, { a: {} })]))).toEqual({ kind: 'step', lesson: third });
    const repeating = after([midway, begin(first, 1, { a: {}, b: {}, c: {} })]);
    expect([selectContinue(repeating), selectLessonBelow(repeating)]).toEqual([{ kind: 'step', lesson: first }, third]);
    expect(selectContinue(after([finish(first), begin(tenth), begin(first, 1)])).lesson).toBe(tenth);
    expect(selectContinue(after([finish(first), begin(first, 1)]))).toEqual({ kind: 'step', lesson: first });
  });

  test('offers a tried lesson after the one before it is passed again', () => {
    const state = after([finish(first), fail(second), finish(first)]);
    expect([selectContinue(state), selectLessonAfter(state, first)]).toEqual([
      { kind: 'retry', lesson: second },
      second,
    ]);
  });

  test('follows a step into a late lesson, with the next lesson below', () => {
    const state = after([finish(first, second), begin(tenth)]);
    expect([selectContinue(state), selectLessonBelow(state)]).toEqual([{ kind: 'step', lesson: tenth }, third]);
  });

  test('offers the last check again until it is passed', () => {
    const state = after([finish(...lessons.slice(0, -1)), fail(last), finish(first)]);
    expect([selectContinue(state), selectFinishedLessonCount(state)]).toEqual([
      { kind: 'retry', lesson: last },
      lessons.length - 1,
    ]);
  });

  test('does not offer Aleph after the last lesson alone, which the row below does', () => {
    const state = after(finish(last));
    expect([selectContinue(state), selectNextLesson(state)]).toEqual([{ kind: 'story', text: STORIES[0] }, first]);
  });

  test('after the path offers the next unread story, and then the one read longest ago', () => {
    const [one, two, ...rest] = STORIES;
    expect(selectContinue(after([finish(...lessons), read(one)]))).toEqual({ kind: 'story', text: two });
    expect(selectContinue(after([finish(...lessons), read(two, one, ...rest)]))).toEqual({ kind: 'again', text: two });
  });

  test('returns to a text until it is finished or deleted, and then to the path', () => {
    const own = { id: 'own', title: 'Mine', hebrew: 'אָב' };
    const reading = [finish(tenth), () => ownTextSaved(own), () => textPlaceReached(own.id, 1)].flat();
    expect(selectContinue(after(reading))).toMatchObject({ kind: 'text', text: own });
    for (const end of [read(own), () => ownTextDeleted({ textId: own.id })])
      expect(selectContinue(after([reading, end]))).toEqual({ kind: 'next', lesson: lessons[10] });
  });

  test('returns to a card or the wheels', () => {
    expect(selectContinue(after([finish(first), viewCard]))).toEqual({ kind: 'card', item: findItem('s_bet_kamatz') });
    expect(selectContinue(after([() => itemViewed(ref('s_bet_kamatz'), 'syllablePractice')])).kind).toBe('wheels');
  });
});

test('Home offers the first unread story that the learner has the signs for, once', () => {
  const [one, two] = STORIES;
  const upTo = ({ afterLessonId }) => lessons.slice(0, lessons.findIndex(({ id }) => id === afterLessonId) + 1);
  const offered = (...events) => selectStoryBelow(after(events));
  expect([offered(), offered(finish(...upTo(one).slice(0, -1))), offered(fail(...upTo(two)))]).toEqual(
    Array(3).fill(undefined),
  );
  expect([offered(finish(...upTo(two))), offered(finish(...upTo(two)), read(one))]).toEqual([one, two]);
  expect([offered(finish(...upTo(one)), read(one)), offered(finish(...lessons))]).toEqual([undefined, undefined]);
  expect(offered(finish(...upTo(one)), () => textPlaceReached(one.id, 3))).toBeUndefined();
  expect(selectStoryBelow(after([], ALL_SIGNS))).toBe(one);
  // Its lesson teaches only rules.
  const late = STORIES.find(({ afterLessonId }) => afterLessonId === 'hidden_o');
  const before = read(...STORIES.slice(0, STORIES.indexOf(late)));
  expect([offered(before, finish(...upTo(late).slice(0, -1))), offered(before, finish(...upTo(late)))]).toEqual([
    undefined,
    late,
  ]);
});

describe('the path', () => {
  test('the next lesson follows the one last passed, and a half-done later one stays begun', () => {
    expect(selectNextLesson(after([finish(tenth, first), begin(last), viewCard]))).toBe(second);
    expect(selectLessonState(after([begin(tenth), finish(first)]), tenth)).toBe('begun');
  });

  test('a lesson is new again once it is started afresh, and a finished one stays finished', () => {
    const restart = () => lessonRestarted({ lessonId: first.id, round: 0 });
    expect(selectLessonState(after([begin(first), restart]), first)).toBe('new');
    expect(selectLessonState(after([finish(first), begin(first, 1), fail(first)]), first)).toBe('finished');
  });

  test('tried lessons are not counted as finished, and are offered again when nothing is new', () => {
    const state = after([finish(first), fail(...lessons.slice(1))]);
    expect([selectFinishedLessonCount(state), selectLessonState(state, last)]).toEqual([1, 'tried']);
    expect(selectNextLesson(after([finish(first), fail(...lessons.slice(1)), finish(last)]))).toBe(second);
    expect(selectNextLesson(after(finish(...lessons)))).toBeUndefined();
  });

  test('knowing the signs passes over no rule', () => {
    const state = after([], ALL_SIGNS);
    const passedOver = lessons.filter((lesson) => selectLessonState(state, lesson) === 'passedOver');
    expect(passedOver.map(({ id }) => id)).toEqual(['lamed_tav', 'holam', 'vav', 'pe', 'kuf_zayin', 'tsadi', 'hatafs']);
    expect(course.rules.filter(({ id }) => passedOver.some(({ teaches }) => teaches.includes(id)))).toEqual([]);
  });

  test('the next lesson skips one that is passed over, unless it is begun', () => {
    expect(selectNextLesson(after(finish(third), ALL_SIGNS))).toBe(lessons[4]);
    expect(selectNextLesson(after([begin(lessons[3]), finish(third)], ALL_SIGNS))).toBe(lessons[3]);
  });
});
