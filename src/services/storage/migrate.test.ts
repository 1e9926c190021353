import formatOne from '../../../tests/fixtures/stored-v1.json';
import formatTwo from '../../../tests/fixtures/stored-v2.json';
import { MemoryStorage } from '../../../tests/support/MemoryStorage';
import { Pupil } from '../../../tests/support/Pupil';
import { attempt, learned, ref, rightAnswer, wrongAnswer } from '../../../tests/support/records';
import { EMPTY_TABLES, TABLE_KEYS } from '../../utils/progress/userData';
import { isMissed } from '../../utils/review/schedule';
import { course } from '../catalogue/course';
import { learnedSet } from '../store/events';
import { selectDueWork, selectWeakSpots } from '../store/reviewSelectors';
import { openStore } from '../store/store';
import { migrate } from './migrate';

const NOW = new Date(2027, 0, 7, 12);
const open = async (tables) => (await openStore(new MemoryStorage(tables))).store.getState();
const skillsOf = ({ schedule }) => Object.keys(schedule).sort();

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.restoreAllMocks());

test('format 1 opens whole, with its learned and missed items in the schedule', async () => {
  const state = await open(formatOne);
  expect(state).toMatchObject(formatOne);
  expect(skillsOf(state).join(' ')).toBe('c_aleph c_bet c_dalet f_mem f_pe h_f_mem h_l_aleph v_kamatz w_shalom');
  expect(skillsOf(state).filter((skill) => isMissed(state.schedule[skill]))).toEqual(['c_dalet', 'f_pe']);
  expect(state.practice.answers).toBe(0);
});

test('format 2 opens whole, with its misses and its mix-up, and without its rule that has no exercise', async () => {
  const state = await open(formatTwo);
  expect(state).toMatchObject(formatTwo);
  expect(state.schedule).toEqual(formatTwo.schedule);
  expect(selectWeakSpots(state, NOW).map(({ skill }) => skill)).toEqual(['c_dalet', 'f_pe']);
  const { dueSkills } = selectDueWork(state, new Date(2028, 0, 1));
  expect(skillsOf(state).filter((skill) => !dueSkills.includes(skill))).toEqual(['r_silent_aleph']);
});

test('format 2’s lessons count for as many answers as its progress proves', () => {
  const seen = (id, timesSeen) => [id, { ...ref(id), learned: false, correctStreak: 0, timesSeen, timesCorrect: 0 }];
  const tables = {
    ...EMPTY_TABLES,
    lessons: formatTwo.lessons,
    // A letter is counted along with its syllable, so it proves nothing more.
    progress: Object.fromEntries([seen('s_bet_kamatz', 9), seen('w_aba', 8), seen('l_bet', 30)]),
    quizAttempts: [attempt('vocabulary', 5), attempt('letters', 5)],
  };
  const migrated = migrate(tables, '2027-01-07');
  expect(migrated.practice.answers).toBe(7);
  expect(migrate(migrated, '2027-01-08').practice).toBe(migrated.practice);
});

describe('a damaged schedule', () => {
  async function afterThePath() {
    const pupil = await Pupil.open();
    const answer = (exercise, random) => (random() < 0.8 ? rightAnswer(exercise) : wrongAnswer(exercise, random));
    for (const lesson of course.lessons) pupil.takeLesson(lesson, answer);
    pupil.takeQuiz('vocabulary', answer);
    pupil.store.dispatch(learnedSet(ref(course.words.at(-1).id), true));
    return Object.fromEntries(TABLE_KEYS.flatMap((key) => (pupil.state[key] ? [[key, pupil.state[key]]] : [])));
  }

  test('gets every skill back, from lessons, answers and marks', async () => {
    const tables = await afterThePath();
    expect(skillsOf(await open({ ...tables, schedule: '{"c_al' }))).toEqual(skillsOf(tables));
  });

  test('keeps the records that are intact, and gets the others back', async () => {
    const tables = await afterThePath();
    const { schedule } = await open({ ...tables, schedule: { ...tables.schedule, h_l_bet: { stability: 'x' } } });
    expect(schedule).toEqual({ ...tables.schedule, h_l_bet: expect.objectContaining({ isMissed: false }) });
  });

  test('is rebuilt from marks that can still be taken back', async () => {
    const { store } = await openStore(new MemoryStorage({ progress: learned('w_toda'), schedule: '{"w_to' }));
    expect(skillsOf(store.getState())).toEqual(['w_toda']);
    store.dispatch(learnedSet(ref('w_toda'), false));
    expect(skillsOf(store.getState())).toEqual([]);
  });
});
