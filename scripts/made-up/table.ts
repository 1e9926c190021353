import { course } from '../../src/services/catalogue/course';
import { cardOfSkill, type SkillId } from '../../src/utils/course/skills';
import type { Cell } from '../../src/utils/exercise/grid';
import { prerequisitesOf } from '../../src/utils/hebrew/prerequisites';
import { transliterate } from '../../src/utils/hebrew/transliteration';

/** A grid, written out. */
export interface Table {
  rows: SkillId[];
  columns: SkillId[];
  /** Row by row. */
  cells: (Cell | undefined)[];
  /** A card that it doesn't need, and must not come before. */
  waitsFor?: string;
}

export const packCell = ({ hebrew, ipa }: Cell): string => `${hebrew}=${ipa}`;
export const needsOf = ({ hebrew, ipa }: Cell): string[] =>
  prerequisitesOf({ hebrew, transliteration: transliterate(ipa) });

/** In the form that madeUp.ts unpacks. `read` are the cells that a learner must be able to read. */
export function pack({ rows, columns, cells, waitsFor }: Table, read = cells): string {
  const sides = [...rows, ...columns].map((skill) => cardOfSkill(course, skill));
  const each = read.flatMap((cell) => (cell ? [needsOf(cell)] : []));
  // A row's letter can also stand elsewhere in the word.
  const needs = new Set(each.flat().filter((id) => !sides.includes(id) || each.every((own) => own.includes(id))));
  if (waitsFor) needs.add(waitsFor);
  return [[...needs].sort(), rows, columns, cells.map((cell) => (cell ? packCell(cell) : ''))].join('|');
}
