import type { Cell } from '../../src/utils/exercise/grid';
import type { Known } from '../../src/utils/exercise/known';
import { printedWords, withoutExtras } from '../../src/utils/hebrew/spelling';
import { layoutOf } from './nearMisses';
import type { Table } from './table';
import { squareOf, type Wishes } from './wordTables';

const LETTER = /[א-ת][^א-ת]*/g;
/** Chanting marks, meteg, maqaf and sof pasuk. */
const SILENT_MARK = /[\u0591-\u05AF\u05BD\u05BE\u05C3]/g;

/** A strict square in which every near miss has the word's silent marks, each on the same letter. */
export function squareAsPrinted(known: Known, { hebrew, ipa }: Cell, aims: Wishes['aims']): Table | undefined {
  const plain = { hebrew: printedWords(hebrew).map(withoutExtras).join(' '), ipa };
  const marks = hebrew.match(LETTER)?.map((letter) => letter.match(SILENT_MARK)?.join('') ?? '') ?? [];
  const marked = (cell: Cell): Cell => {
    const letters = cell.hebrew.match(LETTER)?.map((letter, index) => letter.trimEnd() + marks[index]) ?? [];
    return { hebrew: letters.join('').normalize('NFC'), ipa: cell.ipa };
  };
  const table = squareOf(known, layoutOf(plain), { isStrict: true, aims });
  return table && { ...table, cells: table.cells.map((cell) => cell && marked(cell)) };
}
