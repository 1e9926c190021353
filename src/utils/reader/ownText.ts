import { textProblem } from '../hebrew/textProblem';
import type { OwnText } from '../progress/textRecords';

export const MOST_TEXTS = 20;
export const MOST_CHARACTERS = 20_000;
const LONGEST_TITLE = 40;

export type Draft = Pick<OwnText, 'title' | 'hebrew'>;

const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
/** A whole emoji, which stays, or else what JSON would take six bytes for: a control character or half of an emoji. */
const UNPRINTABLE = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\u0000-\u0008\u000B\u000E-\u001F\uD800-\uDFFF]/g;

const withCommas = (count: number): string => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

/** An emoji counts once, and each vowel mark counts. */
function characterCount(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

export function lengthProblem(text: string): string | undefined {
  const count = characterCount(text);
  if (count <= MOST_CHARACTERS) return undefined;
  return `This text has ${withCommas(count)} characters, and the limit is ${withCommas(MOST_CHARACTERS)}. Shorten it, or add it in parts.`;
}

export function hebrewProblem(text: string): string | undefined {
  return lengthProblem(text) ?? textProblem(text);
}

export function titleProblem(title: string): string | undefined {
  return characterCount(title.trim()) > LONGEST_TITLE ? `Use at most ${LONGEST_TITLE} characters.` : undefined;
}

/** Why no text can be added to these. */
export function shelfProblem(texts: OwnText[]): string | undefined {
  if (texts.length < MOST_TEXTS) return undefined;
  return `The app keeps at most ${MOST_TEXTS} texts. Delete one to make room for another.`;
}

/** A word processor's line break stays one. The rest were never going to be seen. */
function printable(text: string): string {
  return text.replace(UNPRINTABLE, (found, emoji?: string) => emoji ?? (found === '\v' ? '\n' : ' '));
}

function freeTitle(others: OwnText[]): string {
  let number = 1;
  while (others.some(({ title }) => title === `My text ${number}`)) number += 1;
  return `My text ${number}`;
}

/** No character of the result takes over four bytes in storage, even when its table is written inside another. */
export function storable({ title, hebrew }: Draft, others: OwnText[]): Draft {
  return { title: printable(title).replace(/\s+/g, ' ').trim() || freeTitle(others), hebrew: printable(hebrew) };
}

/** Sets what `edit` has changed since it `was` opened, and nothing else. */
export function withEdit(stored: OwnText, edit: Draft, was: Draft = stored): OwnText {
  const latest = (field: keyof Draft): string => (edit[field] === was[field] ? stored[field] : edit[field]);
  return { ...stored, title: latest('title'), hebrew: latest('hebrew') };
}

/** Whether this edit and another tab have each changed the Hebrew in their own way. */
export function isClash(stored: Draft, edit: Draft, was: Draft): boolean {
  return new Set([stored.hebrew, edit.hebrew, was.hebrew]).size === 3;
}
