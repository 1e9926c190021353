import { MARK } from './hebrewText';
import { GERESH, HOLAM_MALE, SHURUK, type Unit } from './spelling';

/*
 * Patterns are written on a word's shape: its spelling in the grammars' Latin letters, which run left to right.
 *
 *   letters  ʾ b g d h w z ḥ ṭ y k l m n s ʿ p ṣ q r š ś t; ʃ is a ש with no dot, and j any letter with a geresh
 *   dagesh   · after its letter
 *   vowels   a patach, ā kamatz, å kamatz read "o", e segol, ē tsere, i hirik, o holam, ô holam male,
 *            u kubutz, û shuruk, ă ĕ ŏ the hatafs, ə shva
 *
 * So הַמֶּלֶךְ is ham·elekə. A pattern is a regular expression, in which a capital stands for one of the classes below.
 */

/** From aleph (U+05D0) to tav, in code order, finals included. */
const LETTERS = 'ʾbgdhwzḥṭykklmmnnsʿppṣṣqršt';
/** From shva (U+05B0) to kubutz, in code order. */
const MARKS = 'əĕăŏiēeaāoou';
const OTHER_VOWELS: Record<string, string> = { [HOLAM_MALE]: 'ô', [SHURUK]: 'û', [MARK.kamatzKatan]: 'å' };

/** A prefix's vowel depends on the letter after it. That tells "in the" from the start of בָּנָנָה. */
const AND = '(?:w(?:[əāē]|a(?=.[·ă]|y)|i(?=y)|e(?=.ĕ))|û)';
const IN_AS_TO = '[bkl]·?(?:ə|ē(?=ʾ)|a(?=.·|[ʾhḥʿmy])|[āe](?=[ʾhḥʿr])|i(?=.[ə_]|y))';
const FROM = 'm·?(?:i(?=.·|[hḥy])|ē(?=[ʾhḥʿr]))';
const THE = 'h(?:a(?=.·|[hḥmy])|[āe](?=[ʾhḥʿr]))';

const CLASSES: Record<string, string> = {
  /** Any letter, with or without dagesh. */
  C: '(?:[ʾbgdhwzḥṭyklmnsʿpṣqršśʃtj]·?)',
  /** Any vowel but shva. */
  V: '[aāåeēioôuûăĕŏ]',
  /** A guttural. */
  G: '[ʾhḥʿ]',
  /** The start of a word, and any prefixes that a verb can take: and, when, that. */
  W: `^${AND}?(?:(?:k·?ə)?še)?`,
  /** The start of a word, and any prefixes: also in, as, to, from, the. Their dagesh belongs to the next letter. */
  P: `^${AND}?(?:(?:k·?ə)?še)?(?:${IN_AS_TO}|${FROM})?(?:${THE})?`,
};

export interface UnitShape {
  consonant: string;
  vowel: string;
}

function letterShape(consonant: string): string {
  if (consonant.endsWith(GERESH)) return 'j';
  if (consonant.replace(MARK.dagesh, '') === 'ש') return 'ʃ';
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

export const withVowel = (shapes: UnitShape[], at: number, vowel: string): UnitShape[] =>
  shapes.map((shape, index) => (index === at ? { ...shape, vowel } : shape));

/** A long one is made when it is first needed. */
export type Pattern = string | (() => string);

/** Its examples are parted by spaces. A test checks that each is decided by this row, and reads otherwise without it. */
export type Row<Verdict> = [name: string, pattern: Pattern, verdict: Verdict, examples: string];

const compiled = new Map<Pattern, RegExp>();

function compile(pattern: Pattern): RegExp {
  const source = typeof pattern === 'string' ? pattern : pattern();
  return new RegExp(source.replace(/[CVGWP]/g, (name) => CLASSES[name] ?? name));
}

export function fits(shape: string, pattern: Pattern): boolean {
  const expression = compiled.get(pattern) ?? compile(pattern);
  compiled.set(pattern, expression);
  return expression.test(shape);
}

/** The first row that fits decides. */
export function firstVerdict<Verdict>(shape: string, rows: Row<Verdict>[]): Verdict | undefined {
  return rows.find(([, pattern]) => fits(shape, pattern))?.[2];
}
