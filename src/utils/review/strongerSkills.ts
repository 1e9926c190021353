import type { SkillId } from '../course/skills';
import type { Slip } from '../exercise/exercise';
import type { Outcome } from '../exercise/grade';
import type { DueWork } from './dueWork';

const skillsIn = (slips: Slip[]): (SkillId | undefined)[] => slips.flatMap(({ skill, takenFor }) => [skill, takenFor]);

/** Of a review's work, the skills that were right every time, and never chosen in place of another. */
export function strongerSkills({ dueSkills, mixUps }: DueWork, outcomes: Outcome[]): SkillId[] {
  const asked = [...dueSkills, ...skillsIn(mixUps)];
  const missed = skillsIn(outcomes.flatMap(({ slips }) => slips));
  const passed = new Set(outcomes.flatMap((outcome) => outcome.passed));
  return [...passed].filter((skill) => asked.includes(skill) && !missed.includes(skill));
}
