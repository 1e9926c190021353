import type { SkillId } from '../course/skills';
import type { Slip } from '../exercise/exercise';
import type { Outcome } from '../exercise/grade';
import type { DueWork } from './dueWork';

const bothSides = (slips: Slip[]): (SkillId | undefined)[] => slips.flatMap(({ skill, takenFor }) => [skill, takenFor]);

/** Of a review's work, the skills that were right every time, and never chosen in place of another. */
export function strongerSkills({ dueSkills, mixUps }: DueWork, outcomes: Outcome[]): SkillId[] {
  const asked = [...dueSkills, ...bothSides(mixUps)];
  const missed = bothSides(outcomes.flatMap(({ slips }) => slips));
  const passed = new Set(outcomes.flatMap((outcome) => outcome.passed));
  return [...passed].filter((skill) => asked.includes(skill) && !missed.includes(skill));
}

export function missedSkills(outcomes: Outcome[]): SkillId[] {
  return [...new Set(outcomes.flatMap(({ slips }) => slips.map(({ skill }) => skill)))];
}
