import type { Course } from '../course/course';
import { cardOfSkill, skillsOfCard, type SkillId } from '../course/skills';
import type { Outcome } from '../exercise/grade';
import type { Tables } from '../progress/userData';
import { canTellApart } from './askSkill';
import { withMixUps } from './mixUps';
import type { MixUp, Schedule } from './reviewRecords';
import { withOutcome, withSkillPutOff } from './schedule';

/**
 * The cards that an answer in a lesson or a review is a try at: those of the skills that it passed or missed, and the
 * syllable that it asked. So a word counts only where its meaning was asked.
 */
export function cardsAnswered(course: Course, { item, passed, slips }: Outcome): string[] {
  const skills: SkillId[] = [...passed, ...slips.map(({ skill }) => skill)];
  const cardIds = skills.flatMap((skill) => cardOfSkill(course, skill) ?? []);
  return [...new Set(item?.itemType === 'syllable' ? [...cardIds, item.itemId] : cardIds)];
}

/** Those whose three in a row it ends, or adds to once its run is passed. */
export const cardsAtStake = (course: Course, outcome: Outcome): string[] =>
  outcome.isEasy ? [] : cardsAnswered(course, outcome);

/** What a passed run adds to three in a row: each card once for every right first try since its last miss. */
export function cardsEarned(answers: { cardIds: string[]; correct: boolean }[]): string[] {
  return answers.reduce<string[]>(
    (earned, { cardIds, correct }) =>
      correct ? [...earned, ...cardIds] : earned.filter((id) => !cardIds.includes(id)),
    [],
  );
}

export const cardsEarnedBy = (course: Course, outcomes: Outcome[]): string[] =>
  cardsEarned(outcomes.map((outcome) => ({ cardIds: cardsAtStake(course, outcome), correct: outcome.correct })));

/** What a quiz's answer says of the skills that were `met` before it. A guess at any other is no work for Review. */
export function outcomeOn(met: ReadonlySet<SkillId>, outcome: Outcome): Outcome {
  const slips = outcome.slips
    .filter(({ skill }) => met.has(skill))
    .map(({ skill, takenFor }) => (takenFor && met.has(takenFor) ? { skill, takenFor } : { skill }));
  return { ...outcome, passed: outcome.passed.filter((skill) => met.has(skill)), slips };
}

/** The skills of every card that was opened or is learned. */
export function skillsLookedUp(
  course: Course,
  { progress, practice }: Pick<Tables, 'progress' | 'practice'>,
): SkillId[] {
  const learnedIds = Object.values(progress).flatMap(({ itemId, learned }) => (learned ? itemId : []));
  return [...learnedIds, ...(practice.openedIds ?? [])].flatMap((itemId) => skillsOfCard(course, itemId));
}

/**
 * Review can't ask the meaning of a word with no picture without English, and has it read aloud instead. That says
 * nothing of its meaning, so it only puts the word off: else it would be due for ever.
 */
export function scheduleAfter(course: Course, schedule: Schedule, outcome: Outcome, today: string): Schedule {
  const next = withOutcome(schedule, outcome, today);
  const word = outcome.correct ? course.words.find(({ id }) => id === outcome.item?.itemId) : undefined;
  return word && !word.picture ? withSkillPutOff(next, word.id, today) : next;
}

/** A pair that no exercise can tell apart, such as ט and ת, is left out, as it would never clear. */
export function mixUpsAfter(course: Course, mixUps: MixUp[], outcome: Outcome, today: string): MixUp[] {
  const slips = outcome.slips.filter(({ skill, takenFor }) => takenFor && canTellApart(course, skill, takenFor));
  return withMixUps(mixUps, { ...outcome, slips }, today);
}
