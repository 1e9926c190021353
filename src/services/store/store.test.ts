import { MemoryStorage } from '../../../tests/support/MemoryStorage';
import { attempt, learned, ref, right, wrong } from '../../../tests/support/records';
import { findItem } from '../catalogue/catalogue';
import { course } from '../catalogue/course';
import { describeSkill } from '../catalogue/describeSkill';
import { joinedClip } from '../../utils/voice/clips';
import { answerRecorded, favoriteSet, itemViewed, learnedSet, quizFinished, studied } from './events';
import { lessonFinished, lessonStepReached } from './lessonEvents';
import { answerQuestion, advanceQuiz, startQuiz } from './quizThunks';
import { selectDueWork, selectNextDue, selectReviewStatus, selectWeakSpots } from './reviewSelectors';
import { openStore } from './store';

const NOW = new Date(2027, 0, 5, 12);
const [first] = course.lessons;
const place = { seed: 7, stepId: 'meet:l_bet', missedStepIds: [] };
const dueIn = (state) => selectDueWork(state, NOW).dueSkills;

beforeEach(() => jest.useFakeTimers({ now: NOW }));

/** The state at the next launch. */
async function after(events, tables = {}) {
  const storage = new MemoryStorage(tables);
  const { store, saver } = await openStore(storage);
  events.forEach((event) => store.dispatch(event));
  await saver.sync();
  return (await openStore(storage)).store.getState();
}

test.each([
  ['viewing', () => itemViewed(ref('l_bet'))],
  ['hearing', studied],
  ['marking', () => learnedSet(ref('l_bet'), true)],
  ['starring', () => favoriteSet(ref('l_bet'), true)],
  ['answering', () => answerRecorded(wrong('c_bet'))],
  ['a lesson’s step', () => lessonStepReached({ lessonId: first.id, ...place })],
])('%s counts as a study day', async (_, event) => {
  expect((await after([event()])).studyDays).toEqual(['2027-01-05']);
});

describe('answers', () => {
  const biForBa = { ...wrong('v_kamatz', 'v_hirik'), item: ref('s_bet_kamatz') };
  const streaks = ({ progress }) =>
    Object.fromEntries(Object.values(progress).map(({ itemId, correctStreak }) => [itemId, correctStreak]));

  test('"bi" for בָּ makes kamatz weak, and leaves bet as it was', async () => {
    const state = await after([answerRecorded(biForBa)]);
    expect(Object.keys(state.schedule)).toEqual(['v_kamatz']);
    expect(selectDueWork(state, NOW)).toMatchObject({
      dueSkills: ['v_kamatz'],
      mixUps: [{ skill: 'v_kamatz', takenFor: 'v_hirik' }],
    });
    expect(streaks(state)).toEqual({ s_bet_kamatz: 0, v_kamatz: 0 });
  });

  test('make no mix-up of two letters that sound the same', async () => {
    const state = await after([answerRecorded(wrong('c_tet', 'c_tav'))]);
    expect([state.mixUps, dueIn(state)]).toEqual([[], ['c_tet']]);
  });

  test('in a finished quiz feed the schedule, and only the streak of the item asked', async () => {
    const finishedAt = NOW.toISOString();
    const state = await after([
      quizFinished({ attempt: { ...attempt('syllables', 0), finishedAt }, outcomes: [biForBa] }),
    ]);
    expect([dueIn(state), state.mixUps.length, streaks(state)]).toEqual([['v_kamatz'], 1, { s_bet_kamatz: 0 }]);
  });

  test('in an abandoned quiz change nothing but the study day', async () => {
    const { store } = await openStore(new MemoryStorage());
    store.dispatch(startQuiz('letters', 'all'));
    for (let index = 0; index < 9; index += 1) {
      const { questions } = store.getState().activeQuiz;
      expect(store.dispatch(answerQuestion(index, questions[index].options[0].id))).toBeTruthy();
      store.dispatch(advanceQuiz());
    }
    await jest.advanceTimersByTimeAsync(100);
    const { schedule, mixUps, progress, studyDays } = store.getState();
    expect([schedule, mixUps, progress, studyDays]).toEqual([{}, [], {}, ['2027-01-05']]);
  });
});

test('a quiz keeps its questions and its four options when another tab empties its pool', async () => {
  const ids = ['l_aleph', 'l_bet', 'l_gimel', 'l_dalet', 'l_he'];
  const { store } = await openStore(new MemoryStorage({ progress: learned(...ids) }));
  store.dispatch(startQuiz('letters', 'learned'));
  for (const id of ids) store.dispatch(learnedSet(findItem(id), false));
  for (const index of ids.keys()) {
    store.dispatch(answerQuestion(index, store.getState().activeQuiz.questions[index].rightId));
    store.dispatch(advanceQuiz());
  }
  const { attempt: result, questions } = store.getState().activeQuiz;
  expect(result).toMatchObject({ correct: 5, total: 5 });
  expect(questions.map(({ item }) => item.itemId).sort()).toEqual([...ids].sort());
  expect(questions.map(({ options }) => new Set(options.map(({ id }) => id)).size)).toEqual([4, 4, 4, 4, 4]);
});

describe('the schedule', () => {
  test('starts empty, with nothing due', async () => {
    const state = await after([]);
    expect([selectReviewStatus(state, NOW), selectNextDue(state, NOW)]).toEqual(['none', undefined]);
  });

  test('takes all of a marked letter', async () => {
    const marked = await after([learnedSet(ref('l_bet'), true)]);
    expect([Object.keys(marked.schedule), dueIn(marked)]).toEqual([['c_bet', 'c_vet', 'h_l_bet'], []]);
  });

  test('makes a letter that answers had earned due when it is unmarked', async () => {
    const answers = Array.from({ length: 3 }, () => answerRecorded(right('c_bet')));
    expect(dueIn(await after([...answers, learnedSet(ref('l_bet'), false)]))).toEqual(['c_bet']);
  });

  test('takes what a finished lesson taught, and leaves a miss in it due', async () => {
    const answers = [right('c_bet'), wrong('c_vet')].map((outcome) => answerRecorded(outcome));
    const state = await after([...answers, lessonFinished(first.id)]);
    expect(Object.keys(state.schedule)).toEqual(expect.arrayContaining(['c_bet', 'h_l_aleph', ...first.wordIds]));
    expect(dueIn(state)).toEqual(['c_vet']);
  });

  test.each(['c_later', 'r_stress'])('keeps %s, which can’t be asked, and it is never due or weak', async (skill) => {
    const state = await after([answerRecorded(wrong(skill))]);
    expect(Object.keys(state.schedule)).toEqual([skill]);
    expect([selectReviewStatus(state, NOW), selectWeakSpots(state, NOW)]).toEqual(['none', []]);
  });
});

const card = (itemType, itemId) => `/item/${itemType}/${itemId}`;

test.each([
  ['c_vet', { hebrew: 'ב', name: 'Vet', clip: 's_va.m4a', href: card('letter', 'l_bet'), isHandwritten: false }],
  ['h_f_mem', { hebrew: 'ם', name: 'Handwritten Final Mem', href: card('finalForm', 'f_mem'), isHandwritten: true }],
  ['v_kamatz', { name: 'Kamatz', clip: 's_a.m4a', href: card('vowel', 'v_kamatz') }],
  ['w_shalom', { clip: 'w_shalom.m4a', href: card('word', 'w_shalom') }],
  [
    'r_silent_aleph',
    {
      name: 'Silent aleph',
      clip: joinedClip('ˈbava'),
      href: '/rule/r_silent_aleph',
    },
  ],
])('%s is described', (skill, description) => {
  expect(describeSkill(skill)).toMatchObject(description);
});
