import { diffArrays } from 'diff/lib/diff/array.js';
import type { ReadingRecord } from '../progress/textRecords';
import { boxParagraphs, wordsIn } from './boxes';

/** A text stays read if a slip was mended or a few words added. */
const MOST_NEW_WORDS = 0.1;

interface Word {
  place: number;
  letters: string;
}

const wordsOf = (text: string): Word[] =>
  wordsIn(boxParagraphs(text)).map(({ place, text: word }) => ({
    place,
    letters: word.normalize('NFKD').replace(/[^א-ת]/g, ''),
  }));

const lettersIn = (words: Word[]): string[] => words.map(({ letters }) => letters);

/** Which of the edited words the `index`th old one has become. If it is gone, it is the first that stands in its stead. */
function indexAfterEdit(index: number, old: Word[], edited: Word[]): number {
  let [oldAt, editedAt] = [0, 0];
  for (const { added, removed, count } of diffArrays(lettersIn(old), lettersIn(edited))) {
    if (!added && index < oldAt + count) return removed ? editedAt : editedAt + index - oldAt;
    if (!added) oldAt += count;
    if (!removed) editedAt += count;
  }
  return editedAt;
}

/** Undefined if nothing of the edited text has been read. */
export function readingAfterEdit(
  reading: ReadingRecord,
  oldText: string,
  editedText: string,
): ReadingRecord | undefined {
  const [old, edited] = [wordsOf(oldText), wordsOf(editedText)];
  const known = new Set(lettersIn(old));
  const hasNewWords = edited.filter(({ letters }) => !known.has(letters)).length > edited.length * MOST_NEW_WORDS;
  const { place } = reading;
  const placeOf = (index: number): number => (edited[index] ?? edited.at(-1))?.place ?? 0;
  if (place !== null) {
    const index = indexAfterEdit(old.filter((word) => word.place < place).length, old, edited);
    if (!hasNewWords) return { ...reading, place: placeOf(index) };
    return index > 0 ? { ...reading, place: placeOf(index), finishedAt: null } : undefined;
  }
  if (!hasNewWords) return reading;
  // A text that was read to its end goes on at what was added to it.
  const isAddedTo = old.every(({ letters }, index) => letters === edited[index]?.letters);
  return isAddedTo ? { ...reading, place: placeOf(old.length), finishedAt: null } : undefined;
}
