import { MARK } from './hebrewText';
import { lettersOnly, TAKES_GERESH, type TypedLetter } from './pastedWord';
import { GERESH } from './spelling';

/** Rewrites one letter, perhaps changing the one before it. It returns the letters that take its place. */
type Mend = (typed: TypedLetter, previous: TypedLetter | undefined, after: TypedLetter[]) => TypedLetter[];

const has = (typed: TypedLetter | undefined, ...vowels: string[]): boolean =>
  typed !== undefined && vowels.some((vowel) => typed.vowels.includes(vowel));
const isBare = (typed: TypedLetter | undefined, letter = typed?.letter): boolean =>
  typed !== undefined && typed.letter === letter && typed.vowels.length === 0;
const isShuruk = (typed: TypedLetter | undefined): boolean => isBare(typed, 'ו') && typed?.dagesh === true;
const isPlainVav = (typed: TypedLetter | undefined): boolean => isBare(typed, 'ו') && !isShuruk(typed);
/** A consonant that still lacks its vowel, as a silent aleph or yod does not. */
const wantsVowel = (typed: TypedLetter | undefined): boolean =>
  isBare(typed) && !isShuruk(typed) && !isBare(typed, 'א') && !isBare(typed, 'י');
const without = (typed: TypedLetter, vowel: string): TypedLetter => ({
  ...typed,
  vowels: typed.vowels.filter((other) => other !== vowel),
});
const bare = (letter: string): TypedLetter => ({
  letter,
  vowels: [],
  dagesh: false,
  dot: '',
  chant: '',
  geresh: false,
});

const oneKindOfHolam: Mend = (typed) => [
  { ...typed, vowels: [...new Set(typed.vowels.map((vowel) => (vowel === MARK.holamForVav ? MARK.holam : vowel)))] },
];

/** A holam typed in place of sin's dot, or on the letter after its own: לאֹ. */
const strayHolam: Mend = (typed, previous) => {
  if (!has(typed, MARK.holam)) return [typed];
  const isExtra = typed.vowels.length > 1;
  if (previous && wantsVowel(previous) && (isExtra || typed.letter === 'א')) {
    previous.vowels = [MARK.holam];
    return [without(typed, MARK.holam)];
  }
  return isExtra && typed.letter === 'ש' ? [{ ...without(typed, MARK.holam), dot: typed.dot || MARK.sinDot }] : [typed];
};

/** A holam typed before its vav, or on both letters. */
const earlyHolam: Mend = (typed, previous, after) => {
  const isVowelVav = isPlainVav(typed) || (typed.letter === 'ו' && typed.vowels.join('') === MARK.holam);
  const startsSyllable = isShuruk(after[0]) || (after[0]?.letter === 'ו' && has(after[0], MARK.holam));
  if (!previous || !has(previous, MARK.holam) || !isVowelVav || startsSyllable) return [typed];
  previous.vowels = [];
  return [{ ...typed, vowels: [MARK.holam] }];
};

/** On a first letter a missing vowel is likelier, unless the word is shaped like משֶׁה or ישֵׁב and has no prefix. */
const startsWithHolam = ({ letter }: TypedLetter, shin: TypedLetter, rest: TypedLetter[]): boolean =>
  has(shin, MARK.segol, MARK.tsere, MARK.shva) && (!'אובכלה'.includes(letter) || letter + lettersOnly(rest) === 'בת');

/** One dot for a holam and for the ש beside it: משֶׁה, שׂנֵא. */
const sharedDot: Mend = (typed, previous, [next, ...rest]) => {
  if (!next || !isBare(typed) || isShuruk(typed) || next.letter === 'ו') return [typed];
  const beforeShin =
    next.dot === MARK.shinDot && !next.dagesh && (previous ? wantsVowel(typed) : startsWithHolam(typed, next, rest));
  const onSin = typed.dot === MARK.sinDot && (next.vowels.length > 0 || next.letter === 'א');
  return beforeShin || onSin ? [{ ...typed, vowels: [MARK.holam] }] : [typed];
};

/** Many fonts lose the holam of אֱלֹהִים against the lamed, and typists then leave it out. */
const holamOfElohim: Mend = (typed, previous, [next]) =>
  isBare(typed, 'ל') && previous?.letter === 'א' && has(previous, MARK.hatafSegol) && next?.letter === 'ה'
    ? [{ ...typed, vowels: [MARK.holam] }]
    : [typed];

/** Two vowels under one letter stand for a yod that isn't written: יְרוּשָׁלִַם. */
const unwrittenYod: Mend = (typed) => {
  const second = typed.vowels.find((vowel) => vowel === MARK.hirik || vowel === MARK.shva);
  if (!second || typed.vowels.length !== 2 || !has(typed, MARK.patach, MARK.kamatz)) return [typed];
  return [without(typed, second), { ...bare('י'), vowels: [second] }];
};

/** The Torah's הִוא is read as הִיא. */
const vavForYod: Mend = (typed, previous, after) =>
  isPlainVav(typed) && previous?.letter === 'ה' && has(previous, MARK.hirik) && lettersOnly(after) === 'א'
    ? [{ ...typed, letter: 'י' }]
    : [typed];

/** Letters that full spelling adds, and that points make needless: תִּקְוָוה, חַיָּיב, שֻׁולְחָן. So too the second ש of יִשָּׂשכָר. */
const needlessLetter: Mend = (typed, previous, after) => {
  if (!previous || !isBare(typed) || typed.dagesh || after.length === 0 || after[0]?.letter === 'ו') return [typed];
  const isDoubled =
    typed.letter === previous.letter &&
    'ויש'.includes(typed.letter) &&
    has(previous, MARK.patach, MARK.kamatz, ...(typed.letter === 'ו' ? [MARK.hirik, MARK.tsere, MARK.segol] : [])) &&
    typed.dot === '';
  const repeatsVowel = typed.letter === 'ו' && has(previous, MARK.kubutz, MARK.kamatzKatan, MARK.hatafKamatz);
  return isDoubled || repeatsVowel ? [] : [typed];
};

/** A last ה with patach is one whose dot was left out: גָּבוֹהַ. */
const missingMappiq: Mend = (typed, previous, after) =>
  typed.letter === 'ה' && has(typed, MARK.patach) && after.length === 0 && has(previous, MARK.holam, MARK.tsere)
    ? [{ ...typed, dagesh: true }]
    : [typed];

/** After a vowel, vav with holam is "vo", which has a mark of its own. */
const vavAsConsonant: Mend = (typed, previous) =>
  typed.letter === 'ו' && has(typed, MARK.holam) && previous && previous.vowels.length > 0
    ? [{ ...typed, vowels: [MARK.holamForVav] }]
    : [typed];

const MENDS = [
  oneKindOfHolam,
  strayHolam,
  earlyHolam,
  needlessLetter,
  sharedDot,
  holamOfElohim,
  unwrittenYod,
  vavForYod,
  missingMappiq,
  vavAsConsonant,
];

/** The letters as the course would point them. Only what has one possible meaning is mended. */
export function mendPointing(letters: TypedLetter[]): TypedLetter[] {
  return MENDS.reduce((word, mend) => {
    const mended: TypedLetter[] = [];
    word.forEach((typed, index) => mended.push(...mend({ ...typed }, mended.at(-1), word.slice(index + 1))));
    return mended;
  }, letters);
}

/** In NFC, with its chanting marks. A shin with no dot is given `plainShin`. */
export function spellingOf(letters: TypedLetter[], plainShin: string = MARK.shinDot): string {
  return letters
    .map(({ letter, vowels, dagesh, dot, chant, geresh }) =>
      [
        letter,
        ...vowels,
        dagesh ? MARK.dagesh : '',
        letter === 'ש' ? dot || plainShin : '',
        chant,
        geresh && TAKES_GERESH.includes(letter) ? GERESH : '',
      ].join(''),
    )
    .join('')
    .normalize('NFC');
}
