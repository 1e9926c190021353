import { askSkill, canTellApart, findSkill, itemIdOf } from './askSkill';
import type { Course } from '../course/course';
import type { Random } from '../random';
import type { SkillId } from '../course/skills';
import type { Step } from '../lesson/step';

export interface DueWork {
  /** Weakest first. */
  dueSkills: SkillId[];
  /** Those that are due because their last answer was wrong. */
  missedSkills: SkillId[];
  knownSkills: SkillId[];
  /** Worst first. */
  mixUps: { skill: SkillId; takenFor: SkillId; slips: number }[];
}

const MOST_REVIEW_QUESTIONS = 12;
const SLIPS_TO_SHOW_A_PAIR = 2;
/** Each takes two questions, and the rest of what is due must not starve. */
const MOST_PAIRS = 2;

/** Pairs that keep being mixed up, and then what is due, weakest first. One question can serve two skills. */
export function planReview(course: Course, needs: DueWork, random: Random): Step[] {
  const { dueSkills, missedSkills, knownSkills, mixUps } = needs;
  const known = { course, ids: new Set([...knownSkills, ...dueSkills].map((id) => itemIdOf(course, id))) };
  const askable = mixUps.filter(({ skill, takenFor }) => canTellApart(course, skill, takenFor));
  const steps: Step[] = [];
  let wanted = dueSkills;
  let questionCount = 0;

  const rivalOf = (id: SkillId): SkillId | undefined => {
    const mixUp = askable.find(({ skill, takenFor }) => skill === id || takenFor === id);
    return mixUp && (mixUp.skill === id ? mixUp.takenFor : mixUp.skill);
  };
  const ask = (id: SkillId, rivalId: SkillId | undefined): void => {
    wanted = wanted.filter((other) => other !== id);
    const skill = findSkill(course, id);
    if (!skill) return;
    const rival = rivalId ? findSkill(course, rivalId) : undefined;
    // A skill with a mix-up of its own needs its own question, with that option on offer.
    const wishes = { rival, wanted: wanted.filter((other) => !rivalOf(other)), isMissed: missedSkills.includes(id) };
    const { alsoTests, draw } = askSkill(known, skill, wishes, random);
    wanted = wanted.filter((other) => !alsoTests.includes(other) || rivalOf(other));
    steps.push({ id: rivalId ? `ask:${id}:${rivalId}` : `ask:${id}`, kind: 'exercise', draw });
    questionCount += 1;
  };

  const pairs = askable.filter(({ slips }) => slips >= SLIPS_TO_SHOW_A_PAIR).slice(0, MOST_PAIRS);
  for (const { skill, takenFor } of pairs) {
    steps.push({ id: `pair:${skill}:${takenFor}`, kind: 'pair', skills: [skill, takenFor] });
    ask(skill, takenFor);
    ask(takenFor, skill);
  }
  for (const id of dueSkills) {
    if (questionCount < MOST_REVIEW_QUESTIONS && wanted.includes(id)) ask(id, rivalOf(id));
  }
  return steps;
}
