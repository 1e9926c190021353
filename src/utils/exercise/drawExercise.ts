import type { Word } from '../course/course';
import type { SkillId } from '../course/skills';
import type { Random } from '../random';
import { drawBuild } from './drawBuild';
import { drawHear } from './drawHear';
import { drawMatch, type Written } from './drawMatch';
import { drawRead } from './drawRead';
import { drawSay } from './drawSay';
import type { Exercise } from './exercise';
import type { Spot } from './grid';
import type { Known } from './known';

export type Kind = Exercise['kind'];

/** What each kind of exercise asks about. */
export interface Subjects {
  say: Spot;
  hear: Spot;
  read: Word;
  build: Word;
  match: Written;
}

type Draw<Subject> = (known: Known, subject: Subject, random: Random, rival?: SkillId) => Exercise | undefined;

const DRAWS: { [Each in Kind]: Draw<Subjects[Each]> } = {
  say: drawSay,
  hear: drawHear,
  read: drawRead,
  build: drawBuild,
  match: drawMatch,
};

/**
 * Undefined if what is known gives no fair wrong option, which never depends on `random`.
 * `rival` is put on offer where the subject allows.
 */
export function drawExercise<Asked extends Kind>(
  kind: Asked,
  known: Known,
  subject: Subjects[Asked],
  random: Random,
  rival?: SkillId,
): Exercise | undefined {
  return DRAWS[kind](known, subject, random, rival);
}
