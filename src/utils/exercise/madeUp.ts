import list from '../../../assets/content/made-up.json';
import type { Course } from '../course/course';
import type { SkillId } from '../course/skills';
import { perRecord } from '../perRecord';
import type { Cell, Grid } from './grid';

/** A grid, written out row by row. A gap is null. */
export interface ListedGrid extends Omit<Grid, 'at'> {
  cells: (Cell | null)[];
}

export interface Spare extends Cell {
  skill: SkillId;
  takenFor: SkillId;
}

interface ListedLesson {
  /** Primer's rows: syllables with spaces between. A lesson whose row is words has none. */
  rows: string[];
  /** The first cell is a real word that turns on what the lesson teaches, or on a dot. */
  words: ListedGrid[];
}

/** Whatever the app shows or speaks that the course doesn't hold. scripts/made-up writes and screens it. */
export interface MadeUpList {
  /** By word id. The first cell is the word. */
  words: Record<string, ListedGrid[]>;
  /** By rule id. The first cell needs the rule, and the second column is read without it. */
  rules: Record<string, ListedGrid[]>;
  /** Words of two syllables, of which any cell can be asked. */
  drills: ListedGrid[];
  /** Closed syllables, with a row for each letter that can end a word. */
  closed: ListedGrid[];
  /** Words with a silent shva, and with a hirik in its place. */
  shva: ListedGrid[];
  /** By word id, Build's spare tiles. */
  spares: Record<string, Spare[]>;
  lessons: Record<string, ListedLesson>;
  /** Made-up words for each pair of consonants with each pair of vowels, of which any that is read rightly can be asked. */
  lastCheck: ListedGrid[];
}

export const madeUp: MadeUpList = list;

export function listedLesson(lessonId: string): ListedLesson {
  const listed = madeUp.lessons[lessonId];
  if (!listed) throw new Error(`made-up.json lacks the lesson "${lessonId}". Run: npm run made-up:make`);
  return listed;
}

export const gridsIn = perRecord((listed: ListedGrid[]): Grid[] =>
  listed.map(({ needs, rows, columns, cells }) => ({
    needs,
    rows,
    columns,
    at: (row, column) => cells[rows.indexOf(row) * columns.length + columns.indexOf(column)] ?? undefined,
  })),
);

export function rowSyllables({ syllables }: Course, row: string): Cell[] {
  return row.split(' ').flatMap((hebrew) => {
    const found = syllables.find(({ text }) => text === hebrew);
    return found ? { hebrew, ipa: found.ipa, audioAsset: found.audioAsset } : [];
  });
}
