import type { Outcome } from '../../utils/exercise/grade';
import { isAnsweredElsewhere, roundOf } from '../../utils/lesson/lessonProgress';
import type { LessonPlace } from '../../utils/lesson/lessonRecords';
import { hashOf, type LessonRun } from '../../utils/lesson/lessonRun';
import { isFirstTry } from '../../utils/lesson/lessonTurns';
import { endingOf, isPass, passesLesson, scoreOfOutcomes } from '../../utils/lesson/score';
import type { PassageSpan, ReviewPassage } from '../../utils/lesson/step';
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
    if (outcome && isFirstTry(place) && !isAnsweredElsewhere(getState().lessons[lessonId], place))
      dispatch(answerRecorded(outcome));
    dispatch(lessonStepReached({ ...place, plan: hashOf(plan), lessonId, round }));
  };
}

export function finishLesson({ lessonId, plan, round, opening }: LessonRun, place: LessonPlace): AppThunk {
  return (dispatch, getState) => {
    // The answers that this run was resumed with belong to the tab that ended it first.
    const settled = round < roundOf(getState().lessons[lessonId]) ? opening.answers : undefined;
    const answers = Object.entries(place.answers ?? {}).flatMap(([stepId, { cardIds = [] }]) =>
      settled?.[stepId] ? [] : { cardIds, correct: !place.missedStepIds.includes(stepId) },
    );
    dispatch(
      lessonFinished(lessonId, { round, isPass: passesLesson(endingOf(plan, place)), earnedIds: cardsEarned(answers) }),
    );
  };
}

export function finishReview(outcomes: Outcome[]): AppThunk {
  return (dispatch) =>
    void dispatch(reviewFinished(isPass(scoreOfOutcomes(outcomes)), cardsEarnedBy(course, outcomes)));
}

export function movePlaceIn(span: PassageSpan, place: number): AppThunk {
  return (dispatch, getState) => {
    // Another tab may have deleted the text.
    if (selectOwnText(getState(), span.textId)) dispatch(passageRead({ span, place }));
  };
}

/** `isAlone`: the review had no question, so this was the day's work. */
export function finishPassage({ span }: ReviewPassage, isAlone: boolean): AppThunk {
  return (dispatch) => {
    if (span) dispatch(movePlaceIn(span, span.next));
    dispatch(studied());
    if (isAlone) dispatch(reviewFinished());
  };
}
