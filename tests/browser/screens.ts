import { course } from '../../src/services/catalogue/course';
import { addDays, studyDay } from '../../src/utils/progress/studyDays';
import { stoppedAt, wholePath } from '../support/lessons';
import { attempts, favorites, learned, TIME } from '../support/records';
import { hebrewOfLength, ownText } from '../support/texts';
import { seed, shown } from './fixtures';
import { settle } from './layout';
import { answerStep, click } from './playLesson';
import { READER_SCREENS } from './readerScreens';

const SOME_PROGRESS = {
  progress: learned('l_aleph', 'l_bet', 'l_gimel', 'v_kamatz', 'w_toda'),
  favorites: favorites('l_bet', 'v_hataf_kamatz', 'f_pe', 'w_lehitraot'),
  quizAttempts: attempts(9),
};

const PATH = wholePath();
const clickNext = (page) => click(shown(page, 'lesson-next'));

/** The last step of the path that `isWanted`, and what to do there. */
function step(isWanted, act?, tables = {}) {
  const turn = PATH.findLast(isWanted);
  return [`/lesson/${turn.lesson.id}`, act && ((page) => act(page, turn)), { ...stoppedAt(turn), ...tables }];
}
const ofKind = (wanted) => (turn) => turn.kind === wanted;
const miss = (page, turn) => answerStep(page, turn, false);
const CANNOT_LISTEN = { settings: { cannotListen: true } };

const endOf = (lesson) => (turn) => turn === PATH.findLast((last) => last.lesson === lesson);

/** A finish after a run in which every first try was a miss. */
function triedLesson() {
  const turn = PATH.find(endOf(course.lessons[5]));
  const missed = PATH.filter(({ lesson }) => lesson === turn.lesson).map(({ id }) => id);
  return [`/lesson/${turn.lesson.id}`, clickNext, stoppedAt(turn, missed)];
}

/** The finish after two misses on the dot in kaf. */
function failedCheck() {
  const turn = PATH.at(-1);
  const missed = PATH.filter(({ step }) => step.checks?.some(({ cardId }) => cardId === 'l_kaf')).map(({ id }) => id);
  const answers = Object.fromEntries(
    missed.map((id) => [id, { chosenIds: [], missedCardIds: ['l_kaf'], cardIds: [] }]),
  );
  const finish = (page) => answerStep(page, turn, true).then(() => clickNext(page));
  return [`/lesson/${turn.lesson.id}`, finish, stoppedAt({ ...turn, place: { ...turn.place, answers } }, missed)];
}

const ended = ({ id }, ending) => ({ [id]: { lessonId: id, finishedAt: null, place: null, ...ending } });
const PATH_OVER = {
  format: 5,
  lessons: ended(course.lessons.at(-1), { finishedAt: TIME }),
  schedule: {
    c_bet: {
      stability: 99,
      difficulty: 5,
      practisedOn: studyDay(new Date()),
      dueOn: addDays(studyDay(new Date()), 99),
    },
  },
};
const EVERY_STATE = {
  progress: learned('l_lamed', 'l_tav'),
  lessons: {
    ...ended(course.lessons[0], { finishedAt: TIME }),
    ...ended(course.lessons[1], { triedAt: TIME }),
    ...stoppedAt(PATH.findLast(({ lesson }) => lesson === course.lessons[2])).lessons,
  },
};

const due = (...skills) => ({
  schedule: Object.fromEntries(
    skills.map((skill) => [skill, { stability: 1, difficulty: 5, practisedOn: '2020-01-01', dueOn: '2020-01-02' }]),
  ),
});
const MIXED_UP = {
  ...due('c_dalet', 'c_resh', 'v_kamatz'),
  mixUps: [{ skill: 'c_dalet', takenFor: 'c_resh', slips: 2, timesToldApart: 0 }],
};

async function scrollToPath(page) {
  // The list draws these after its first frame, and enough of them to fill the screen.
  await page.getByTestId(`path-${course.lessons[9].id}`).waitFor();
  await page.getByText('The path').evaluate((heading) => heading.scrollIntoView());
}

export async function startQuiz(page, type: string) {
  await click(page.getByTestId(`quiz-type-${type}`));
  await click(page.getByTestId('quiz-start'));
  await page.getByTestId('quiz-option').nth(3).waitFor();
}

/** The quiz on finals has five questions. */
async function finishQuiz(page) {
  for (let question = 1; question <= 5; question += 1) {
    await page.getByText(`${question} / 5`).waitFor();
    await click(page.getByTestId('quiz-option').first());
  }
  await page.getByTestId('quiz-score').waitFor();
}

async function finishReview(page) {
  while (!(await page.getByTestId('lesson-done').isVisible())) {
    await click(shown(page, 'quiz-option').getByText('ב', { exact: true }));
    await clickNext(page);
  }
}

/** Every screen and dialog: its address, what to do there to reach it, and any tables that it needs. */
export const SCREENS = {
  home: ['/'],
  newHome: ['/', undefined, {}],
  storyHome: ['/', undefined, { lessons: ended(course.lessons.at(-1), { finishedAt: TIME }) }],
  learn: ['/learn'],
  path: ['/learn', scrollToPath, EVERY_STATE],
  restart: ['/learn', (page) => click(page.getByRole('button', { name: /afresh/ })), EVERY_STATE],
  meet: step(({ id }) => id === 'meet:l_shin'),
  meetVowel: step(({ id }) => id === 'meet:v_kamatz'),
  ruleStep: step(ofKind('rule')),
  direction: step(({ id }) => id === 'rule:r_right_to_left'),
  soundOut: step(({ id }) => id === 'word:w_aba'),
  soundedOut: step(({ id }) => id === 'word:w_aba', clickNext),
  soundedOutUnheard: step(({ step }) => step.printed, clickNext, CANNOT_LISTEN),
  say: step(ofKind('say'), (page) => click(shown(page, 'quiz-option').first())),
  missaid: step(({ kind, exercise }) => kind === 'say' && exercise.item?.itemType === 'word', miss),
  missaidLong: step(
    ({ kind, lesson, exercise }) => kind === 'say' && lesson.id === 'prayer_book' && exercise.said.reading.length > 11,
    miss,
  ),
  sayUnheard: step(ofKind('say'), undefined, CANNOT_LISTEN),
  hear: step(ofKind('hear')),
  hearUnheard: step(ofKind('hear'), undefined, CANNOT_LISTEN),
  misheard: step(ofKind('hear'), miss),
  read: step(({ exercise }) => exercise?.options[0].shows.picture),
  match: step(ofKind('match')),
  build: step(ofKind('build')),
  misbuilt: step(ofKind('build'), miss),
  row: step(ofKind('row'), (page) => click(shown(page, 'row-syllable').first())),
  wordRow: step(ofKind('wordRow'), (page) => click(shown(page, 'text-word').first())),
  line: step(ofKind('line'), (page) => click(page.getByRole('button', { name: 'Show the translation' }))),
  lastCheck: step(ofKind('lastCheck')),
  lessonDone: step(endOf(course.lessons[8]), clickNext),
  blindSpot: failedCheck(),
  passage: ['/review', undefined, { ...PATH_OVER, ownTexts: [ownText('a', hebrewOfLength(900), 'Kiddush')] }],
  lessonTried: triedLesson(),
  pair: ['/review', undefined, MIXED_UP],
  reviewDone: ['/review', finishReview, due('h_l_bet')],
  rules: ['/rules'],
  theName: ['/rule/r_name'],
  chantMarks: ['/rule/r_chant_marks'],
  alphabet: ['/section/alphabet'],
  vowels: ['/section/vowels'],
  syllables: ['/section/syllables'],
  categories: ['/section/vocabulary'],
  words: ['/category/religion'],
  letter: ['/item/letter/l_kaf'],
  final: ['/item/finalForm/f_kaf'],
  vowel: ['/item/vowel/v_hataf_patach'],
  syllable: ['/item/syllable/s_kuf_kubutz'],
  word: ['/item/word/w_lehitraot'],
  index: ['/item/letter/l_bet', (page) => click(page.getByTestId('item-index'))],
  practice: ['/practice?itemId=s_lamed_holam'],
  practiceUnheard: ['/practice', undefined, CANNOT_LISTEN],
  setup: ['/', (page) => click(page.getByRole('tab', { name: 'Quiz' }))],
  question: ['/quiz', (page) => startQuiz(page, 'vocabulary')],
  listening: ['/quiz', (page) => startQuiz(page, 'sounds')],
  leaving: ['/quiz', (page) => startQuiz(page, 'letters').then(() => click(page.getByTestId('quiz-exit')))],
  result: ['/quiz', (page) => startQuiz(page, 'finals').then(() => finishQuiz(page))],
  favorites: ['/favorites'],
  noFavorites: ['/favorites', (page) => click(page.getByTestId('favorites-filter-syllables'))],
  statistics: ['/statistics'],
  settings: ['/settings'],
  reset: ['/settings', (page) => click(page.getByRole('button', { name: 'Reset progress' }))],
  ...READER_SCREENS,
  notFoundWithNotice: [
    '/nowhere',
    (page) => page.evaluate(() => localStorage.setItem('continue', '{')).then(() => page.reload()),
  ],
};

export async function openScreen(page, name) {
  const [url, reach, tables = SOME_PROGRESS] = SCREENS[name];
  await seed(page, tables);
  await page.goto(url);
  await page.getByRole('heading').first().waitFor();
  await reach?.(page);
  await page.getByRole('heading').first().waitFor();
  await settle(page);
}
