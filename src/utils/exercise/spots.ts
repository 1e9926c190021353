import type { Course, Word } from '../course/course';
import type { SkillId } from '../course/skills';
import { perRecord } from '../perRecord';
import { isKnown, NO_SKILL, type Cell, type Grid, type Spot } from './grid';
import type { Known } from './known';
import { gridsIn, madeUp } from './madeUp';
import { wordItem } from './options';
import { findSign, signsOf, syllableOf, type Sign } from './signs';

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

/** Bare letters with the sounds that their cards play, for a learner who has no vowel yet. */
export function letterGrid(course: Course): Grid {
  const rows = skillsOfRole(course, 'consonant');
  const sounds = course.letters.flatMap((letter) => letter.sounds);
  const at = (row: SkillId): Cell | undefined => {
    const sound = sounds[rows.indexOf(row)];
    return sound && { hebrew: sound.glyph, ipa: sound.ipa, audioAsset: sound.audioAsset };
  };
  return { needs: [], rows, columns: [NO_SKILL], at };
}

/** Where a sign is asked outside any word. A final is heard only at the end of a closed syllable. */
export const gridsOfLoneSigns = (course: Course, ...signs: Sign[]): Grid[] =>
  signs.some(({ role }) => role === 'final') ? gridsIn(madeUp.closed) : [syllableGrid(course)];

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

function knownDrills(known: Known, suits: (grid: Grid) => boolean): Grid[] {
  const isWhole = ({ rows, columns }: Grid): boolean => [...rows, ...columns].every((skill) => isKnown(known, skill));
  return gridsIn(madeUp.drills).filter((grid) => suits(grid) && meetsNeeds(known, grid) && isWhole(grid));
}

/** Made-up words in which `aim` is one of the two places that vary. */
export function drillSpots(known: Known, aim: SkillId): Spot[] {
  const grids = knownDrills(known, ({ rows, columns }) => rows.includes(aim) || columns.includes(aim));
  return grids.flatMap((grid) => spotsIn(grid, aim));
}

/** Made-up words that were out of reach until one of the cards was met. */
export function drillSpotsAfter(known: Known, cardIds: string[]): Spot[] {
  return knownDrills(known, ({ needs }) => needs.some((id) => cardIds.includes(id))).flatMap((grid) => spotsIn(grid));
}

/** The first cell of each grid. If it is one of `words`, it has that word's clip and counts toward its card. */
function firstSpots(packed: string[] | undefined, words: Word[], aim?: SkillId): Spot[] {
  return (packed ? gridsIn(packed) : []).flatMap((grid) => {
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

export const finaleSpots = (): Spot[] => firstSpots(madeUp.finale, []);

/** A rule has an exercise only if a word sounds wrong without it. */
export const hasExercise = (ruleId: string): boolean => Object.hasOwn(madeUp.rules, ruleId);
