import { course } from '../../src/services/catalogue/course';
import { today } from '../../src/services/store/clock';
import { answerRecorded, reviewFinished } from '../../src/services/store/events';
import { lessonFinished } from '../../src/services/store/lessonEvents';
import { advanceQuiz, answerQuestion, startQuiz } from '../../src/services/store/quizThunks';
import { selectReviewStatus, selectWeakSpots } from '../../src/services/store/reviewSelectors';
import { openStore } from '../../src/services/store/store';
import { grade } from '../../src/utils/exercise/grade';
import { planLesson } from '../../src/utils/lesson/planLesson';
import { isPass } from '../../src/utils/lesson/score';
import { seededRandom } from '../../src/utils/random';
import { planReview } from '../../src/utils/review/planReview';
import { MemoryStorage } from './MemoryStorage';

const DAY_MS = 86_400_000;

/** Takes lessons, reviews and quizzes on the real store, with no screens. `answer` gives the ids that it chooses. */
export class Pupil {
  static async open(tables = {}, seed = 1) {
    const random = seededRandom(seed);
    jest.spyOn(Math, 'random').mockImplementation(random);
    return new Pupil((await openStore(new MemoryStorage(tables))).store, random);
  }

  constructor(
    readonly store,
    readonly random,
  ) {}

  get state() {
    return this.store.getState();
  }

  get reviewStatus() {
    return selectReviewStatus(this.state, new Date());
  }

  get weakSpots() {
    return selectWeakSpots(this.state, new Date());
  }

  waitDays(days) {
    jest.setSystemTime(Date.now() + days * DAY_MS);
  }

  takeLesson(lesson, answer) {
    const taken = this.play(planLesson(course, lesson, this.random), answer);
    const score = { right: taken.outcomes.filter(({ correct }) => correct).length, asked: taken.outcomes.length };
    const round = this.state.lessons[lesson.id]?.round;
    this.store.dispatch(lessonFinished(lesson.id, { round, isPass: isPass(score) }));
    return taken;
  }

  takeReview(answer) {
    const taken = this.play(planReview(course, { ...this.state, today: today() }, this.random), answer);
    this.store.dispatch(reviewFinished());
    return taken;
  }

  takeQuiz(type, answer) {
    this.store.dispatch(startQuiz(type, 'all'));
    for (let index = 0; this.state.activeQuiz.status === 'running'; index += 1) {
      this.store.dispatch(answerQuestion(index, answer(this.state.activeQuiz.questions[index], this.random)[0]));
      this.store.dispatch(advanceQuiz());
    }
    return this.state.activeQuiz;
  }

  private play(steps, answer) {
    const exercises = steps.flatMap(({ draw }) => draw?.(this.random) ?? []);
    const outcomes = exercises.map((exercise) => grade(exercise, answer(exercise, this.random)));
    for (const outcome of outcomes) this.store.dispatch(answerRecorded(outcome));
    return { pairs: steps.flatMap(({ skills, kind }) => (kind === 'pair' ? [skills] : [])), exercises, outcomes };
  }
}
