import { canTellApart } from '../../utils/review/askSkill';
import { itemKey, itemRef } from '../../utils/course/courseItem';
import type { Outcome } from '../../utils/exercise/grade';
import { newProgress, withAnswers, withLearned, type ItemAnswer } from '../../utils/progress/learning';
import { skillsTaughtBy } from '../../utils/lesson/lessonScope';
import { withMixUps } from '../../utils/review/mixUps';
import { withMark, withOutcome, withSkillsMet } from '../../utils/review/schedule';
import type { SkillId } from '../../utils/course/skills';
import { studyDay } from '../../utils/progress/studyDays';
import type { MixUp } from '../../utils/review/reviewRecords';
import { findItem, findLesson } from '../catalogue/catalogue';
import { course } from '../catalogue/course';
import { signOfSkill, skillsOf } from '../catalogue/skillItems';
import { answerRecorded, learnedSet, quizFinished } from './events';
import { lessonFinished } from './lessonEvents';
import { table, type TableReducers } from './table';

function itemAnswer({ item, correct }: Outcome): ItemAnswer[] {
  return item ? [{ ...itemRef(item), correct }] : [];
}

/** One answer for the item asked and for each sign that it took. A slip outweighs a pass. */
function itemAndSignAnswers(outcome: Outcome): ItemAnswer[] {
  const signs = (skills: SkillId[], correct: boolean): ItemAnswer[] =>
    skills.flatMap((skill) => signOfSkill(skill) ?? []).map((sign) => ({ ...itemRef(sign), correct }));
  const slipped = outcome.slips.map(({ skill }) => skill);
  const answers = [...signs(outcome.passed, true), ...signs(slipped, false), ...itemAnswer(outcome)];
  return [...new Map(answers.map((answer) => [answer.itemId, answer])).values()];
}

/** A pair that no exercise can tell apart, such as ט and ת, would never clear. */
function withAskableMixUps(mixUps: MixUp[], outcome: Outcome): MixUp[] {
  const slips = outcome.slips.filter(({ skill, takenFor }) => takenFor && canTellApart(course, skill, takenFor));
  return withMixUps(mixUps, { ...outcome, slips });
}

export const learningTables: TableReducers<'progress' | 'schedule' | 'mixUps' | 'practice'> = {
  progress: table('progress', (on) => [
    on(learnedSet, (progress, { item, learned, time }) => ({
      ...progress,
      [itemKey(item)]: withLearned(progress[itemKey(item)] ?? newProgress(item), learned, time),
    })),
    on(answerRecorded, (progress, { outcome, time }) => withAnswers(progress, itemAndSignAnswers(outcome), time)),
    on(quizFinished, (progress, { outcomes, attempt }) =>
      withAnswers(progress, outcomes.flatMap(itemAnswer), attempt.finishedAt),
    ),
  ]),

  schedule: table('schedule', (on) => [
    on(learnedSet, (schedule, { item: { itemId }, learned, day }) => {
      const item = findItem(itemId);
      return withMark(schedule, item ? skillsOf(item) : [], learned, day);
    }),
    on(answerRecorded, (schedule, { outcome, day }) => withOutcome(schedule, outcome, day)),
    on(lessonFinished, (schedule, { lessonId, day }) => {
      const lesson = findLesson(lessonId);
      return withSkillsMet(schedule, lesson ? skillsTaughtBy(course, lesson) : [], day);
    }),
    on(quizFinished, (schedule, { outcomes, attempt }) => {
      const day = studyDay(new Date(attempt.finishedAt));
      return outcomes.reduce((next, outcome) => withOutcome(next, outcome, day), schedule);
    }),
  ]),

  mixUps: table('mixUps', (on) => [
    on(answerRecorded, (mixUps, { outcome }) => withAskableMixUps(mixUps, outcome)),
    on(quizFinished, (mixUps, { outcomes }) => outcomes.reduce(withAskableMixUps, mixUps)),
  ]),

  practice: table('practice', (on) => [
    on(answerRecorded, (practice) => ({ ...practice, answers: practice.answers + 1 })),
  ]),
};
