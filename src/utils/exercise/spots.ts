import type { Course, Word } from '../course/course';
import { consonantSkill, type SkillId } from '../course/skills';
import { perRecord } from '../perRecord';
import { isKnown, NO_SKILL, type Cell, type Grid, type Spot } from './grid';
import type { Known } from './known';
import { gridsIn, listedLesson, madeUp, type ListedGrid } from './madeUp';
import { wordItem } from './options';
import { findSign, SHVA, signsOf, syllableOf, type Sign } from './signs';

const skillsOfRole = (course: Course, role: Sign['role']): SkillId[] =>
  signsOf(course).flatMap((sign) => (sign.role === role ? sign.skill : []));

/** The course's own syllables. */
export const syllableGrid = perRecord((course: Course): Grid => ({
  needs: [],
  rows: skillsOfRole(course, 'consonant'),
  columns: skillsOfRole(course, 'vowel'),
  at: (row, column) => {
    const [consonant, vowel] = [findSign(course, row), findSign(course, column)];
    const found = consonant && vowel && syllableOf(course, consonant, vowel);
    if (!found) return undefined;
    const { id, text, ipa, audioAsset } = found;
    return { hebrew: text, ipa, audioAsset, item: { itemType: 'syllable', itemId: id } };
  },
}));

/** Bare letters with their names, for a learner who has no vowel yet. */
export function letterGrid({ letters }: Course): Grid {
  const named = letters.flatMap(({ sounds: [first], ipa, audioAsset }) =>
    first ? { skill: consonantSkill(first.id), cell: { hebrew: first.glyph, ipa, audioAsset } } : [],
  );
  const at = (row: SkillId): Cell | undefined => named.find(({ skill }) => skill === row)?.cell;
  return { needs: [], rows: named.map(({ skill }) => skill), columns: [NO_SKILL], at };
}

/** Those that can stand alone: a lone shva would teach that it always says "e". */
export const loneSyllables = perRecord((course: Course): Grid => {
  const grid = syllableGrid(course);
  return { ...grid, columns: grid.columns.filter((vowel) => vowel !== SHVA) };
});

/** The shortest texts that show a sign: a syllable, a closed one for a final, and a word for shva. */
export function gridsOfSigns(course: Course, ...signs: Sign[]): Grid[] {
  if (signs.some(({ skill }) => skill === SHVA)) return gridsIn(madeUp.shva);
  return signs.some(({ role }) => role === 'final') ? gridsIn(madeUp.closed) : [loneSyllables(course)];
}

const meetsNeeds = ({ ids }: Known, { needs }: Grid): boolean => needs.every((id) => ids.has(id));

export const canReadSpot = (known: Known, { grid, row, column }: Spot): boolean =>
  meetsNeeds(known, grid) && isKnown(known, row) && isKnown(known, column);

const cellsOf = perRecord((grid: Grid): Spot[] =>
  grid.rows.flatMap((row) =>
    grid.columns.flatMap((column) => {
      const cell = grid.at(row, column);
      return cell ? { grid, row, column, cell } : [];
    }),
  ),
);

/** The cells of `grid` that hold `aim`, or all of them. */
export function spotsIn(grid: Grid, aim?: SkillId): Spot[] {
  if (aim === undefined) return cellsOf(grid);
  return cellsOf(grid)
    .filter(({ row, column }) => row === aim || column === aim)
    .map((spot) => ({ ...spot, aim }));
}

export function readableSpots(known: Known, grids: Grid[], aim: SkillId): Spot[] {
  return grids.flatMap((grid) => spotsIn(grid, aim)).filter((spot) => canReadSpot(known, spot));
}

/** Made-up words in which `aim` is one of the two places that vary, and whose near misses can all be read. */
export function drillSpots(known: Known, aim: SkillId): Spot[] {
  const suits = (grid: Grid): boolean => {
    const sides = [...grid.rows, ...grid.columns];
    return sides.includes(aim) && meetsNeeds(known, grid) && sides.every((skill) => isKnown(known, skill));
  };
  return gridsIn(madeUp.drills)
    .filter(suits)
    .flatMap((grid) => spotsIn(grid, aim));
}

/** The first cell of each grid. If it is one of `words`, it has that word's clip and counts toward its card. */
function firstSpots(listed: ListedGrid[] | undefined, words: Word[], aim?: SkillId): Spot[] {
  return (listed ? gridsIn(listed) : []).flatMap((grid) => {
    const [row = NO_SKILL, column = NO_SKILL] = [grid.rows[0], grid.columns[0]];
    const cell = grid.at(row, column);
    const word = words.find(({ hebrew }) => hebrew === cell?.hebrew);
    const own = word && { hebrew: word.hebrew, ipa: word.ipa, audioAsset: word.audioAsset, item: wordItem(word) };
    return cell ? { grid, row, column, cell: own ?? cell, aim } : [];
  });
}

/** The fullest grid first. A word from an early lesson also has plainer ones, from the signs known there. */
export const wordSpots = perRecord((word: Word): Spot[] => firstSpots(madeUp.words[word.id], [word]));

export const ruleSpots = ({ words }: Course, ruleId: string): Spot[] => firstSpots(madeUp.rules[ruleId], words, ruleId);

export const lessonWordSpots = (lessonId: string): Spot[] => firstSpots(listedLesson(lessonId).words, []);
