import { combineReducers, type Reducer, type UnknownAction } from '@reduxjs/toolkit';
import { canTellApart } from '../../utils/review/askSkill';
import { itemKey, itemRef } from '../../utils/course/courseItem';
import type { Outcome } from '../../utils/exercise/exercise';
import { foldAttempts } from '../../utils/progress/foldAttempts';
import { newProgress, withAnswers, withLearned, type ItemAnswer } from '../../utils/progress/learning';
import { skillsTaughtBy } from '../../utils/lesson/lessonScope';
import { withMixUps } from '../../utils/review/mixUps';
import { withMark, withOutcome, withSkillsMet } from '../../utils/review/schedule';
import { withAttempt } from '../../utils/quiz/scoring';
import type { SkillId } from '../../utils/course/skills';
import { studyDay, withStudyDay } from '../../utils/progress/studyDays';
import type { ContinuePointer, MixUp, TableKey, Tables } from '../../utils/progress/userData';
import { findItem, findLesson } from '../catalogue/catalogue';
import { course } from '../catalogue/course';
import { signOfSkill, skillsOf } from '../catalogue/skillItems';
import {
  answerRecorded,
  favoriteRestored,
  favoriteSet,
  itemViewed,
  learnedSet,
  lessonFinished,
  lessonStepReached,
  quizFinished,
  settingsChanged,
  studied,
} from './events';
import { table } from './table';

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

function lessonPointer(_: unknown, { lessonId, time }: { lessonId: string; time: string }): ContinuePointer {
  return { screen: 'lesson', section: 'lessons', itemId: lessonId, updatedAt: time };
}

const STUDY = [itemViewed, studied, learnedSet, favoriteSet, answerRecorded, lessonStepReached, lessonFinished];

export const tableReducers: { [Key in TableKey]: Reducer<Tables[Key]> } = {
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

  lessons: table('lessons', (on) => [
    on(lessonStepReached, (lessons, { lessonId, place }) => ({
      ...lessons,
      [lessonId]: { lessonId, finishedAt: null, ...lessons[lessonId], place },
    })),
    on(lessonFinished, (lessons, { lessonId, time }) => ({
      ...lessons,
      [lessonId]: { ...lessons[lessonId], lessonId, finishedAt: lessons[lessonId]?.finishedAt ?? time, place: null },
    })),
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

  favorites: table('favorites', (on) => [
    on(favoriteSet, (favorites, { item, starred, time }) => {
      const others = favorites.filter(({ itemId }) => itemId !== item.itemId);
      return starred ? [...others, { ...item, addedAt: time }] : others;
    }),
    on(favoriteRestored, (favorites, { favorite, index }) =>
      favorites.some(({ itemId }) => itemId === favorite.itemId)
        ? favorites
        : [...favorites.slice(0, index), favorite, ...favorites.slice(index)],
    ),
  ]),

  quizAttempts: table('quizAttempts', (on) => [
    on(quizFinished, (attempts, { attempt }) => foldAttempts([...attempts, attempt])),
  ]),

  bestScores: table('bestScores', (on) => [on(quizFinished, (best, { attempt }) => withAttempt(best, attempt))]),

  continue: table('continue', (on) => [
    on(itemViewed, (_, { pointer }) => pointer),
    on(lessonStepReached, lessonPointer),
    on(lessonFinished, lessonPointer),
  ]),

  studyDays: table('studyDays', (on) =>
    STUDY.map((event) => on<{ day: string }>(event, (days, { day }) => withStudyDay(days, day))),
  ),

  settings: table('settings', (on) => [on(settingsChanged, (settings, changes) => ({ ...settings, ...changes }))]),
};

export function replay(tables: Tables, events: UnknownAction[]): Tables {
  const reduce = combineReducers(tableReducers);
  return events.reduce((next, event) => reduce(next, event), tables);
}
