import list from '../../../assets/content/made-up.json';
import type { Course } from '../course/course';
import { perRecord } from '../perRecord';
import type { Cell, Grid } from './grid';

/** `needs|rows|columns|cells`. The cells go row by row, each as `hebrew=ipa`, and a gap is empty. */
type PackedGrid = string;

/** Whatever the app shows or speaks that the course doesn't hold. scripts/made-up writes and screens it. */
export interface MadeUpList {
  /** By word id. The first cell is the word. */
  words: Record<string, PackedGrid[]>;
  /** By rule id. The first cell needs the rule, and the second column is read without it. */
  rules: Record<string, PackedGrid[]>;
  /** Words of two syllables, of which any cell can be asked. */
  drills: PackedGrid[];
  /** Closed syllables, with a row for each letter that can end a word. */
  closed: PackedGrid[];
  /** By word id, Build's spare tiles: `hebrew=ipa=skill=takenFor`. */
  spares: Record<string, string[]>;
  /** By lesson id, primer's rows: syllables with spaces between. */
  rows: Record<string, string[]>;
  /** The first cell is one of the course's unseen words. */
  finale: PackedGrid[];
}

export const madeUp: MadeUpList = list;

export function unpackCell(packed: string): Cell {
  const [hebrew = '', ipa = ''] = packed.split('=');
  return { hebrew, ipa };
}

function unpackGrid(packed: PackedGrid): Grid {
  const [needs = [], rows = [], columns = [], cells = []] = packed.split('|').map((field) => field.split(','));
  const at: Grid['at'] = (row, column) => {
    const cell = cells[rows.indexOf(row) * columns.length + columns.indexOf(column)];
    return cell ? unpackCell(cell) : undefined;
  };
  return { needs: needs.filter(Boolean), rows, columns, at };
}

/** Each part of the list is unpacked when it is first asked for. */
export const gridsIn = perRecord((packed: PackedGrid[]): Grid[] => packed.map(unpackGrid));

export function rowSyllables({ syllables }: Course, row: string): Cell[] {
  return row.split(' ').flatMap((hebrew) => {
    const found = syllables.find(({ text }) => text === hebrew);
    return found ? { hebrew, ipa: found.ipa, audioAsset: found.audioAsset } : [];
  });
}
