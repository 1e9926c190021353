import { course } from '../../src/services/catalogue/course';
import { cardOfSkill, type SkillId } from '../../src/utils/course/skills';
import type { Cell } from '../../src/utils/exercise/grid';
import type { ListedGrid } from '../../src/utils/exercise/madeUp';
import { prerequisitesOf } from '../../src/utils/hebrew/prerequisites';
import { transliterate } from '../../src/utils/hebrew/transliteration';

/** A grid that is still being made. */
export interface Table {
  rows: SkillId[];
  columns: SkillId[];
  /** Row by row. */
  cells: (Cell | undefined)[];
}

/** With the Hebrew last, where it can't turn the rest of its line around in a diff. */
export const listedCell = ({ ipa, hebrew }: Cell): Cell => ({ ipa, hebrew });

export const needsOf = ({ hebrew, ipa }: Cell): string[] =>
  prerequisitesOf({ hebrew, transliteration: transliterate(ipa) });

/** `read` are the cells that a learner must be able to read. */
export function listed({ rows, columns, cells }: Table, read = cells): ListedGrid {
  const sides = [...rows, ...columns].map((skill) => cardOfSkill(course, skill));
  const each = read.flatMap((cell) => (cell ? [needsOf(cell)] : []));
  // A row's letter can also stand elsewhere in the word.
  const needs = new Set(each.flat().filter((id) => !sides.includes(id) || each.every((own) => own.includes(id))));
  return { needs: [...needs].sort(), rows, columns, cells: cells.map((cell) => (cell ? listedCell(cell) : null)) };
}
