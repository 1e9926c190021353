import { course } from '../../src/services/catalogue/course';
import { today } from '../../src/services/store/clock';
import { answerRecorded } from '../../src/services/store/events';
import { advanceQuiz, answerQuestion, startQuiz } from '../../src/services/store/quizThunks';
import { selectReviewStatus, selectWeakSpots } from '../../src/services/store/reviewSelectors';
import { finishLesson, finishPassage, finishReview, saveLessonPlace } from '../../src/services/store/runThunks';
import { openStore } from '../../src/services/store/store';
import { grade } from '../../src/utils/exercise/grade';
import { openRun, placeAfter, placeOnceAnswered } from '../../src/utils/lesson/lessonRun';
import { isFirstTry, turnsOf } from '../../src/utils/lesson/lessonTurns';
import { endingOf } from '../../src/utils/lesson/score';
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

  /** `stepCount` leaves it after so many steps. It gives the first tries, and the ending if it came to one. */
  takeLesson(lesson, answer, stepCount = Infinity) {
    return this.playRun(this.openRun(lesson), answer, stepCount);
  }

  openRun(lesson) {
    return openRun(course, lesson, this.state.lessons[lesson.id], this.random);
  }

  playRun(run, answer, stepCount = Infinity) {
    const taken = { exercises: [], outcomes: [], ending: undefined };
    let place = run.opening;
    for (let steps = 0; steps < stepCount; steps += 1) {
      const { step, seed } = turnsOf(run.plan, place).find(({ id }) => id === place.stepId);
      const exercise = step.draw?.(seededRandom(seed));
      if (exercise) {
        const chosenIds = answer(exercise, this.random, step);
        const outcome = grade(exercise, chosenIds);
        place = placeOnceAnswered(course, place, outcome, chosenIds);
        this.store.dispatch(saveLessonPlace(run, place, outcome));
        if (isFirstTry(place)) {
          taken.exercises.push(exercise);
          taken.outcomes.push(outcome);
        }
      }
      const next = placeAfter(run.plan, place);
      this.store.dispatch(next ? saveLessonPlace(run, next) : finishLesson(run, place));
      if (!next) return { ...taken, ending: endingOf(run.plan, place) };
      place = next;
    }
    return taken;
  }

  takeReview(answer) {
    const steps = planReview(course, { ...this.state, today: today() }, this.random);
    const exercises = steps.flatMap(({ draw }) => draw?.(this.random) ?? []);
    const outcomes = exercises.map((exercise) => grade(exercise, answer(exercise, this.random)));
    const passage = steps.at(-1)?.passage;
    for (const outcome of outcomes) this.store.dispatch(answerRecorded(outcome));
    if (outcomes.length > 0) this.store.dispatch(finishReview(outcomes));
    if (passage) this.store.dispatch(finishPassage(passage, outcomes.length === 0));
    const pairs = steps.flatMap(({ skills, kind }) => (kind === 'pair' ? [skills] : []));
    return { pairs, exercises, outcomes, passage };
  }

  takeQuiz(type, answer) {
    this.store.dispatch(startQuiz(type, 'all'));
    for (let index = 0; this.state.activeQuiz.status === 'running'; index += 1) {
      this.store.dispatch(answerQuestion(index, answer(this.state.activeQuiz.questions[index], this.random)[0]));
      this.store.dispatch(advanceQuiz());
    }
    return this.state.activeQuiz;
  }
}
