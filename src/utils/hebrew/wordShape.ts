import { MARK } from './hebrewText';
import { GERESH, HOLAM_MALE, SHURUK, type Unit } from './spelling';

/*
 * Patterns are written on a word's shape: its spelling in the grammars' Latin letters, which run left to right.
 *
 *   letters  ʾ b g d h w z ḥ ṭ y k l m n s ʿ p ṣ q r š ś t, and j for any letter with a geresh
 *   dagesh   · after its letter
 *   vowels   a patach, ā kamatz, å kamatz read "o", e segol, ē tsere, i hirik, o holam, ô holam male,
 *            u kubutz, û shuruk, ă ĕ ŏ the hatafs, ə shva
 *
 * So הַמֶּלֶךְ is ham·elekə. In a pattern, C is any letter with or without dagesh, V any vowel but shva, and G a guttural.
 */

/** From aleph (U+05D0) to tav, in code order, finals included. */
const LETTERS = 'ʾbgdhwzḥṭykklmmnnsʿppṣṣqršt';
/** From shva (U+05B0) to kubutz, in code order. */
const MARKS = 'əĕăŏiēeaāoou';
const OTHER_VOWELS: Record<string, string> = { [HOLAM_MALE]: 'ô', [SHURUK]: 'û', [MARK.kamatzKatan]: 'å' };

const CLASSES: Record<string, string> = {
  C: '(?:[ʾbgdhwzḥṭyklmnsʿpṣqršśtj]·?)',
  V: '[aāåeēioôuûăĕŏ]',
  G: '[ʾhḥʿ]',
  /** Any prefixes: and, that, in, as, to, from, the. Their dagesh belongs to the next letter. */
  P: '^(?:w[əaāiēe]|û)?(?:še)?(?:[bkl]·?[əaāiēe]|m·?[iē])?(?:h[aāe])?',
};

export interface UnitShape {
  consonant: string;
  vowel: string;
}

function letterShape(consonant: string): string {
  if (consonant.endsWith(GERESH)) return 'j';
  return consonant.includes(MARK.sinDot) ? 'ś' : LETTERS.charAt(consonant.charCodeAt(0) - 'א'.charCodeAt(0));
}

export function unitShape({ consonant, vowel }: Unit): UnitShape {
  return {
    consonant: consonant && letterShape(consonant) + (consonant.includes(MARK.dagesh) ? '·' : ''),
    vowel: vowel && (OTHER_VOWELS[vowel] ?? MARKS.charAt(vowel.charCodeAt(0) - MARK.shva.charCodeAt(0))),
  };
}

export const joinShape = (shapes: UnitShape[]): string =>
  shapes.map(({ consonant, vowel }) => consonant + vowel).join('');

/** A list of patterns, each with what follows from it. The first that fits decides. */
export type Patterns<Verdict> = [pattern: string, verdict: Verdict][];

const compiled = new Map<string, RegExp>();

export function fits(shape: string, pattern: string): boolean {
  const expression = compiled.get(pattern) ?? new RegExp(pattern.replace(/[CVGP]/g, (name) => CLASSES[name] ?? name));
  compiled.set(pattern, expression);
  return expression.test(shape);
}

export function firstVerdict<Verdict>(shape: string, patterns: Patterns<Verdict>): Verdict | undefined {
  return patterns.find(([pattern]) => fits(shape, pattern))?.[1];
}
