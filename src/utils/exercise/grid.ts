import type { Course } from '../course/course';
import type { ItemRef } from '../course/courseItem';
import { cardOfSkill, type SkillId } from '../course/skills';
import type { Random } from '../random';
import { gather, preferring, shuffled } from './choosing';
import type { Slip } from './exercise';
import { easilyMixedUp, soundAlike, square } from './fairness';
import type { Known } from './known';
import { findSign, takeAsManyLetters, type Sign } from './signs';

/** A word or a syllable. Only one of the course's own has a clip, and perhaps a card. */
export interface Cell {
  hebrew: string;
  ipa: string;
  audioAsset?: string;
  item?: ItemRef;
}

/** In place of a skill: a side of a grid that doesn't vary, or a word as it is read without its rule. */
export const NO_SKILL = '';

/**
 * Texts that differ in two places. A row is a consonant in one of them, and a column a vowel or a rule in the other.
 * All of Hear's and Say's options come from one.
 */
export interface Grid {
  /** The cards that it takes to read a cell, besides those of its row and column. */
  needs: string[];
  rows: SkillId[];
  columns: SkillId[];
  at: (row: SkillId, column: SkillId) => Cell | undefined;
}

/** A cell to ask about. */
export interface Spot {
  grid: Grid;
  row: SkillId;
  column: SkillId;
  cell: Cell;
  /** Its row or column, if it must take that one to answer. */
  aim?: SkillId;
}

export interface NearMiss {
  cell: Cell;
  slips: Slip[];
}

const LOOK_ALIKE_SHARE = 0.75;

export function isKnown({ course, ids }: Known, skill: SkillId): boolean {
  return skill === NO_SKILL || ids.has(cardOfSkill(course, skill) ?? skill);
}

function areRivals(course: Course, first: SkillId, second: SkillId): boolean {
  const [one, other] = [findSign(course, first), findSign(course, second)];
  return one && other ? !soundAlike(one, other) : first !== second;
}

/** The known rows or columns that could be offered in place of `own`: `rival` alone if it is one, else the hardest first. */
function rivalsOf(known: Known, side: SkillId[], own: SkillId, random: Random, rival?: SkillId): SkillId[] {
  const { course } = known;
  const fair = side.filter((other) => isKnown(known, other) && areRivals(course, own, other));
  if (rival !== undefined && fair.includes(rival)) return [rival];
  const sign = findSign(course, own);
  const isSo =
    (test: (other: Sign, sign: Sign) => boolean) =>
    (skill: SkillId): boolean => {
      const other = findSign(course, skill);
      return other !== undefined && sign !== undefined && test(other, sign);
    };
  const mixed = shuffled(fair, random);
  const hardest = random() < LOOK_ALIKE_SHARE ? preferring(mixed, isSo(easilyMixedUp)) : mixed;
  return preferring(hardest, isSo(takeAsManyLetters));
}

const slipOf = (skill: SkillId, takenFor: SkillId): Slip[] =>
  skill === takenFor ? [] : [takenFor === NO_SKILL ? { skill } : { skill, takenFor }];

/** A square's three wrong corners. Where too few signs are known for one, up to two that differ in one place. */
export function nearMissesOf(known: Known, spot: Spot, random: Random, rival?: SkillId): NearMiss[] {
  const { grid, row, column, aim } = spot;
  const at = (otherRow: SkillId, otherColumn: SkillId): NearMiss | undefined => {
    const cell = grid.at(otherRow, otherColumn);
    return cell && { cell, slips: [...slipOf(row, otherRow), ...slipOf(column, otherColumn)] };
  };
  const rows = rivalsOf(known, grid.rows, row, random, rival);
  const columns = rivalsOf(known, grid.columns, column, random, rival);
  const line = (side: SkillId[], missAt: (skill: SkillId) => NearMiss | undefined): NearMiss[] =>
    gather(
      side,
      2,
      (skill, others) => missAt(skill) !== undefined && others.every((other) => areRivals(known.course, skill, other)),
    ).flatMap((skill) => missAt(skill) ?? []);
  const longestLine = (): NearMiss[] => {
    const byRow = aim === column ? [] : line(rows, (other) => at(other, column));
    const byColumn = aim === row ? [] : line(columns, (other) => at(row, other));
    return byRow.length > byColumn.length ? byRow : byColumn;
  };
  return square([row, column], [rows, columns], at) ?? longestLine();
}
