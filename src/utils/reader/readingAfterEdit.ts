import type { ReadingRecord } from '../progress/textRecords';

/** How much of the text beside a place is looked for, longest first, since a refrain can match in many places. */
const ANCHOR_LENGTHS = [400, 100, 25];
/** A text stays read if a slip was mended or a few words added. */
const MOST_NEW_WORDS = 0.1;

function sharedStart(old: string, edited: string): number {
  let length = 0;
  while (length < old.length && old[length] === edited[length]) length += 1;
  return length;
}

/** Where the words beside `place` stand now. If they are gone, it is the first word that changed. */
function placeAfterEdit(place: number, old: string, edited: string): number {
  if (edited.endsWith(old.slice(place))) return place + edited.length - old.length;
  const unchanged = sharedStart(old, edited);
  if (place < unchanged) return place;
  for (const length of ANCHOR_LENGTHS) {
    const start = edited.indexOf(old.slice(place, place + length), unchanged);
    if (start >= 0) return start;
  }
  return edited.slice(0, unchanged).replace(/\S*$/, '').length;
}

/** Without their marks. */
const wordsOf = (text: string): string[] =>
  text.replace(/[\u0591-\u05BD\u05C1\u05C2\u05C7]/g, '').match(/[א-ת]+/g) ?? [];

function hasNewWords(old: string, edited: string): boolean {
  const known = new Set(wordsOf(old.normalize('NFD')));
  const words = wordsOf(edited.normalize('NFD'));
  return words.filter((word) => !known.has(word)).length > words.length * MOST_NEW_WORDS;
}

/** Undefined if nothing of the edited text has been read. */
export function readingAfterEdit(reading: ReadingRecord, old: string, edited: string): ReadingRecord | undefined {
  const place = reading.place === null ? null : placeAfterEdit(reading.place, old, edited);
  if (!hasNewWords(old, edited)) return { ...reading, place };
  // A text that was read to its end goes on at what was added to it.
  const next = place ?? (edited.startsWith(old) ? old.length : 0);
  return next > 0 ? { ...reading, place: next, finishedAt: null } : undefined;
}
