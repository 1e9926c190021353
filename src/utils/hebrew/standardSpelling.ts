import { MARK } from './hebrewText';
import { lettersOnly, TAKES_GERESH, type TypedLetter } from './pastedWord';
import { GERESH, SILENT_SHVA, SPOKEN_SHVA } from './spelling';

/**
 * Rewrites one letter, perhaps changing the one before it. It gets its neighbours nearest first, and returns the
 * letters that take its place.
 */
type Mend = (typed: TypedLetter, before: TypedLetter[], after: TypedLetter[]) => TypedLetter[];

const has = (typed: TypedLetter | undefined, ...vowels: string[]): boolean =>
  typed !== undefined && vowels.some((vowel) => typed.vowels.includes(vowel));
const isBare = (typed: TypedLetter | undefined, letter = typed?.letter): boolean =>
  typed !== undefined && typed.letter === letter && typed.vowels.length === 0;
const isShuruk = (typed: TypedLetter | undefined): boolean => isBare(typed, 'ו') && typed?.dagesh === true;
const isPlainVav = (typed: TypedLetter | undefined): boolean => isBare(typed, 'ו') && !isShuruk(typed);
const isVowelVav = (typed: TypedLetter | undefined): boolean =>
  isShuruk(typed) || (typed?.letter === 'ו' && has(typed, MARK.holam));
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

/** Holam has two signs, and some books put both signs of kamatz on a letter that says "o". */
const oneSignForEachVowel: Mend = (typed) => {
  const { vowels } = has(typed, MARK.kamatzKatan) ? without(typed, MARK.kamatz) : typed;
  return [{ ...typed, vowels: [...new Set(vowels.map((vowel) => (vowel === MARK.holamForVav ? MARK.holam : vowel)))] }];
};

/** Prayer books borrow a chanting mark, segolta, to show that a shva is said. The real one is on a last letter. */
const spokenShva: Mend = (typed, _, after) =>
  has(typed, MARK.shva) && after.length > 0
    ? [{ ...typed, chant: typed.chant.replace('\u0592', SPOKEN_SHVA) }]
    : [typed];

/** A holam typed in place of sin's dot, or on the letter after its own: לאֹ. */
const strayHolam: Mend = (typed, [previous, ...earlier], after) => {
  if (!has(typed, MARK.holam)) return [typed];
  const isExtra = typed.vowels.length > 1;
  const mayFollowPrefix = 'ובכל'.includes(previous?.letter ?? '') && earlier.every(isShuruk) && after.length > 0;
  if (previous && wantsVowel(previous) && (isExtra || (typed.letter === 'א' && !mayFollowPrefix))) {
    previous.vowels = [MARK.holam];
    return [without(typed, MARK.holam)];
  }
  return isExtra && typed.letter === 'ש' ? [{ ...without(typed, MARK.holam), dot: typed.dot || MARK.sinDot }] : [typed];
};

/** A holam typed before its vav, or on both letters. */
const earlyHolam: Mend = (typed, [previous], [next]) => {
  const canTakeIt = isPlainVav(typed) || (typed.letter === 'ו' && typed.vowels.join('') === MARK.holam);
  if (!previous || !has(previous, MARK.holam) || !canTakeIt || isVowelVav(next)) return [typed];
  previous.vowels = [];
  return [{ ...typed, vowels: [MARK.holam] }];
};

/** Two vowels under one letter stand for a yod that isn't written: יְרוּשָׁלִַם. */
const unwrittenYod: Mend = (typed) => {
  const second = typed.vowels.find((vowel) => vowel === MARK.hirik || vowel === MARK.shva);
  if (!second || typed.vowels.length !== 2 || !has(typed, MARK.patach, MARK.kamatz)) return [typed];
  return [without(typed, second), { ...bare('י'), vowels: [second] }];
};

/** The Torah's הִוא is read as הִיא. */
const vavForYod: Mend = (typed, [previous], after) =>
  isPlainVav(typed) && previous?.letter === 'ה' && has(previous, MARK.hirik) && lettersOnly(after) === 'א'
    ? [{ ...typed, letter: 'י' }]
    : [typed];

/** Full spelling writes a "v" twice, and the vowel may be on either: דַּוְוקָא, תִּקְווָה. */
const doubledVav: Mend = (typed, [previous, earlier], [next]) => {
  if (!isPlainVav(typed) || !previous || isVowelVav(next)) return [typed];
  const isSecond = previous.letter === 'ו' && previous.vowels.length > 0 && !isVowelVav(previous) && next !== undefined;
  const followsVowel = previous.vowels.length > 0 || (isBare(previous, 'י') && has(earlier, MARK.hirik, MARK.tsere));
  const isFirst = followsVowel && next?.letter === 'ו' && next.vowels.length > 0;
  return isSecond || isFirst ? [] : [typed];
};

/** In "uv" the first vav is the shuruk, though it may be given the second's vowel: דּוַּוח. */
const shurukBeforeVav: Mend = (typed, [previous, earlier]) => {
  if (!isPlainVav(typed) || previous?.letter !== 'ו' || !previous.dagesh || !wantsVowel(earlier)) return [typed];
  const { vowels } = previous;
  previous.vowels = [];
  return [{ ...typed, vowels }];
};

/** A doubled yod with a shva closes its syllable, where a single one could follow a prefix: הַיְיטֵק, הַיְלָדִים. */
const closingYod: Mend = (typed, [previous, earlier], [next]) => {
  const vowelBefore = isBare(previous, 'י') ? earlier : isBare(next, 'י') ? previous : undefined;
  const closes = typed.letter === 'י' && has(typed, MARK.shva) && has(vowelBefore, MARK.patach, MARK.tsere, MARK.segol);
  return [closes ? { ...typed, chant: typed.chant + SILENT_SHVA } : typed];
};

/** After a yod that is a consonant, these endings have a yod of their own: חַיַּי, חַיָּיו, חַיֵּינוּ, תִּהְיֶינָה. */
const PLURAL_ENDING = /^(?:ו|נ[הוי]|ה|ך|[הכ]ו?[םן])?$/;

/** So too a "y": הָיְיתָה, חַיָּיב, עֲדַיִין, עֵינַיי, חַייָב. */
const doubledYod: Mend = (typed, [previous, earlier, earliest], after) => {
  if (!isBare(typed, 'י') || typed.dagesh || !previous) return [typed];
  const [next] = after;
  if (previous.letter !== 'י') {
    const isFirst = has(previous, MARK.patach, MARK.kamatz, MARK.shva) && next?.letter === 'י' && !isBare(next);
    return isFirst ? [] : [typed];
  }
  // A first yod isn't doubled: יֵין, בְּיֵין.
  if (!earlier || (!earliest && has(earlier, MARK.shva) && has(previous, MARK.tsere))) return [typed];
  if (has(previous, MARK.hirik)) {
    const isAyi = has(earlier, MARK.patach) || (has(earlier, MARK.kamatz) && next?.letter !== 'ת');
    return isAyi && !previous.dagesh && after.length === 1 ? [] : [typed];
  }
  if (isBare(previous)) return previous.dagesh || isVowelVav(next) ? [typed] : [];
  const isEnding = PLURAL_ENDING.test(lettersOnly(after)) && !isBare(next, 'ה') && !has(previous, MARK.shva);
  return isEnding || isVowelVav(next) ? [typed] : [];
};

/** Full spelling adds a vav or a yod for a vowel that the points give: שֻׁולְחָן, חָוכְמָה, כִּיוּוּן, חַטֹּאות. */
const addedVowelLetter: Mend = (typed, [previous, earlier], [next, later]) => {
  if (!previous || !next) return [typed];
  if (isBare(typed, 'י') && has(previous, MARK.hirik) && isShuruk(next) && isVowelVav(later)) return [];
  if (!isPlainVav(typed) || next.letter === 'ו') return [typed];
  if (isBare(previous, 'א') && has(earlier, MARK.holam)) return [];
  if (has(previous, MARK.kamatz) && has(next, MARK.shva, MARK.hatafKamatz) && later)
    previous.vowels = [MARK.kamatzKatan];
  return has(previous, MARK.kubutz, MARK.kamatzKatan, MARK.hatafKamatz) ? [] : [typed];
};

/** A dagesh follows only a short vowel, so the yod of אִימָּא and the vav of סוּכָּה were added too. */
const addedBeforeDagesh: Mend = (typed, [previous], [next]) => {
  if (!previous || !next?.dagesh || isBare(next) || next.letter === 'ה') return [typed];
  // Loanwords have a hard ב or פ after any vowel.
  if ('בפ'.includes(next.letter) && !has(next, MARK.tsere, MARK.patach)) return [typed];
  if (isBare(typed, 'י') && !typed.dagesh && has(previous, MARK.hirik)) return [];
  if (!isShuruk(typed) || !isBare(previous)) return [typed];
  previous.vowels = [MARK.kubutz];
  return [];
};

/** The second ש of יִשָּׂשכָר isn't read. */
const silentSin: Mend = (typed, [previous], [next]) =>
  isBare(typed, 'ש') && !typed.dot && previous?.letter === 'ש' && next?.letter === 'כ' ? [] : [typed];

/** The command יְראוּ is read as if it had no aleph. */
const silentAleph: Mend = (typed, before, after) =>
  isBare(typed, 'א') &&
  isShuruk(after[0]) &&
  isBare(before[0], 'ר') &&
  before[1]?.letter === 'י' &&
  has(before[1], MARK.shva)
    ? []
    : [typed];

/** The ending -av, typed with a patach or a kamatz katan. */
const endingAv: Mend = (typed, _, after) =>
  has(typed, MARK.patach, MARK.kamatzKatan) &&
  after.length === 2 &&
  isBare(after[0], 'י') &&
  !after[0]?.dagesh &&
  isPlainVav(after[1])
    ? [{ ...typed, vowels: [MARK.kamatz] }]
    : [typed];

/** In a book with no holam a bare vav is "o", or "vo" after a vowel: שָׁלום, מִצְות. It is "v" in עָלָיו, לָאו and שָׁוא. */
const vavWithoutHolam: Mend = (typed, [previous, earlier], after) => {
  if (!isPlainVav(typed) || !previous || isVowelVav(after[0])) return [typed];
  const endsInV =
    after.length === 0 &&
    earlier !== undefined &&
    ((isBare(previous, 'י') && !previous.dagesh && !isShuruk(earlier) && !has(earlier, MARK.shva, MARK.holam)) ||
      (isBare(previous, 'א') && has(earlier, MARK.kamatz) && 'לות'.includes(earlier.letter)));
  const isVo = has(previous, MARK.shva, MARK.hatafPatach, MARK.kamatz) && !/^(?:ו|א?$)/.test(lettersOnly(after));
  return (isBare(previous) && !endsInV) || isVo ? [{ ...typed, vowels: [MARK.holam] }] : [typed];
};

/** A last ה with patach is one whose dot was left out: גָּבוֹהַ. */
const missingMappiq: Mend = (typed, [previous], after) =>
  typed.letter === 'ה' && has(typed, MARK.patach) && after.length === 0 && has(previous, MARK.holam, MARK.tsere)
    ? [{ ...typed, dagesh: true }]
    : [typed];

/** After a vowel, vav with holam is "vo", which has a mark of its own. */
const vavAsConsonant: Mend = (typed, [previous]) =>
  typed.letter === 'ו' && has(typed, MARK.holam) && previous && previous.vowels.length > 0
    ? [{ ...typed, vowels: [MARK.holamForVav] }]
    : [typed];

const MENDS = [
  oneSignForEachVowel,
  spokenShva,
  strayHolam,
  earlyHolam,
  vavForYod,
  shurukBeforeVav,
  doubledVav,
  closingYod,
  doubledYod,
  addedVowelLetter,
  addedBeforeDagesh,
  silentSin,
  silentAleph,
  endingAv,
  vavWithoutHolam,
  unwrittenYod,
  missingMappiq,
  vavAsConsonant,
];

/** The letters as the course would point them. */
export function mendPointing(letters: TypedLetter[], lacksHolam: boolean): TypedLetter[] {
  return MENDS.filter((mend) => lacksHolam || mend !== vavWithoutHolam).reduce((word, mend) => {
    const mended: TypedLetter[] = [];
    word.forEach((typed, index) => mended.push(...mend({ ...typed }, [...mended].reverse(), word.slice(index + 1))));
    return mended;
  }, letters);
}

/** In NFC, with its chanting marks. */
export function spellingOf(letters: TypedLetter[]): string {
  return letters
    .map(({ letter, vowels, dagesh, dot, chant, geresh }) =>
      [
        letter,
        ...vowels,
        dagesh ? MARK.dagesh : '',
        dot,
        chant,
        geresh && TAKES_GERESH.includes(letter) ? GERESH : '',
      ].join(''),
    )
    .join('')
    .normalize('NFC');
}
