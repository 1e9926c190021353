import type { Outcome } from '../../utils/exercise/grade';
import { isAnsweredElsewhere, roundOf } from '../../utils/lesson/lessonProgress';
import type { LessonPlace } from '../../utils/lesson/lessonRecords';
import { hashOf, isFirstTry, type LessonRun } from '../../utils/lesson/lessonRun';
import { checkWordsIn, endingOf, isPass, scoreOfOutcomes } from '../../utils/lesson/score';
import type { ReviewPassage } from '../../utils/lesson/step';
import { cardsEarned, cardsEarnedBy } from '../../utils/review/credit';
import { course } from '../catalogue/course';
import { answerRecorded, reviewFinished, studied } from './events';
import { lessonFinished, lessonStepReached } from './lessonEvents';
import type { AppThunk } from './store';
import { selectOwnText } from './textSelectors';
import { passageRead } from './textTables';

// A run counts whole even if another tab has ended its round. Only the bookmark goes by the round.

/** `outcome` is that of the answer which led to this place, if one did. */
export function saveLessonPlace({ lessonId, plan, round }: LessonRun, place: LessonPlace, outcome?: Outcome): AppThunk {
  return (dispatch, getState) => {
    if (outcome && isFirstTry(plan, place) && !isAnsweredElsewhere(getState().lessons[lessonId], place))
      dispatch(answerRecorded(outcome));
    const reached = plan.filter(({ id }) => id === place.stepId || place.answers?.[id]);
    const shownWords = place.shownBefore && [...new Set([...place.shownBefore, ...checkWordsIn(reached)])];
    dispatch(lessonStepReached({ ...place, plan: hashOf(plan), lessonId, round, shownWords }));
  };
}

export function finishLesson({ lessonId, plan, round, opening }: LessonRun, place: LessonPlace): AppThunk {
  return (dispatch, getState) => {
    // The answers that this run was resumed with belong to the tab that ended it first.
    const settled = round < roundOf(getState().lessons[lessonId]) ? opening.answers : undefined;
    const answers = Object.entries(place.answers ?? {}).flatMap(([stepId, { cardIds = [] }]) =>
      settled?.[stepId] ? [] : { cardIds, correct: !place.missedStepIds.includes(stepId) },
    );
    const { score } = endingOf(plan, place);
    dispatch(lessonFinished(lessonId, { round, isPass: isPass(score), earnedIds: cardsEarned(answers) }));
  };
}

export function finishReview(outcomes: Outcome[]): AppThunk {
  return (dispatch) =>
    void dispatch(reviewFinished(isPass(scoreOfOutcomes(outcomes)), cardsEarnedBy(course, outcomes)));
}

/** `isAlone`: the review had no question, so this was the day's work. */
export function finishPassage({ next }: ReviewPassage, isAlone: boolean): AppThunk {
  return (dispatch, getState) => {
    // Another tab may have deleted the text.
    if (next && selectOwnText(getState(), next.textId)) dispatch(passageRead(next.textId, next.place));
    dispatch(studied());
    if (isAlone) dispatch(reviewFinished());
  };
}
