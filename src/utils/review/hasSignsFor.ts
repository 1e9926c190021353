import type { Course } from '../course/course';
import { VOWEL_MARK } from '../hebrew/spelling';
import type { Tables } from '../progress/userData';

const READABLE_SHARE = 0.8;

/** Whether four in five of a text's pointed words hold only signs that are learned, or were in a finished lesson. */
export function hasSignsFor(
  { letters, finalForms, vowels, lessons }: Course,
  tables: Pick<Tables, 'lessons' | 'progress'>,
  hebrew: string,
): boolean {
  const known = new Set([
    ...lessons.flatMap(({ id, teaches }) => (tables.lessons[id]?.finishedAt ? teaches : [])),
    ...Object.values(tables.progress).flatMap(({ itemId, learned }) => (learned ? itemId : [])),
  ]);
  const signs = [
    // These come first, so that holam male and shuruk are not taken for a vav.
    ...vowels.map(({ id, mark }) => ({ id, text: mark })),
    ...[...letters, ...finalForms].map(({ id, glyph }) => ({ id, text: glyph })),
  ];
  const unknown = new Set(signs.flatMap(({ id, text }) => (known.has(id) ? [] : text)));
  if (unknown.size === 0) return true;
  const anySign = new RegExp(signs.map(({ text }) => text).join('|'), 'g');
  const words = hebrew
    .normalize('NFC')
    .split(/[\s\u05BE-]/)
    .filter((word) => VOWEL_MARK.test(word));
  const readable = words.filter((word) => !word.match(anySign)?.some((sign) => unknown.has(sign)));
  return readable.length >= READABLE_SHARE * words.length;
}
