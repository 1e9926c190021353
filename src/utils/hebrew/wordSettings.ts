import { LISTED, wordsIn } from './listedWords';

/** What the words around it say of a word. */
export interface Setting {
  /** Its text has no holam here, or is too short to show that for certain. */
  holam?: 'lacking' | 'perhapsLacking';
  /** A single quotation mark is open, so an apostrophe after it is no geresh. */
  isQuoted?: boolean;
}

const HOLAM = /[\u05B9\u05BA\uFB4B]/;
const ANY_VOWEL = /[\u05B0-\u05BB\u05C7\uFB1D\uFB1F\uFB2E\uFB2F\uFB35\uFB4B]|ו\u05BC/;
/** A vav with no mark after a letter with no vowel, as in שָׁלום. The end of עָלָיו and לָאו is spelled so by right. */
const BARE_VAV =
  /[ב-הז-טכ-ת][\u05BC\u05C1\u05C2]*ו(?![\u05B0-\u05BC\u05C7ו])|(?:^|[\u05B0\u05BC])[אי]ו(?![\u05B0-\u05BC\u05C7ו])/;
/** Every vowel of these can be a holam: טוב, אותו. Shorter ones may be numbers. */
const ONLY_HOLAMS = new RegExp(
  `^(?!הוא$)(?:(?:[^ו]ו){2,}[^ו]?|[^ו]ו[^ו]|[אבזל]ו|${wordsIn(LISTED.onlyHolams).map(lettersOf).join('|')})$`,
);
/** One word in four has a holam, so a pointed text hardly ever goes this long without one. */
const LONG_STRETCH = 16;
/** With fewer signs than this, a missing holam may be a typing slip. */
const ENOUGH_SIGNS = 2;

function lettersOf(word: string): string {
  return word.normalize('NFKD').replace(/[^א-ת]/g, '');
}

interface Entry {
  word: string;
  setting: Setting;
  /** It opens a paragraph or a bracket, or follows punctuation. */
  startsPhrase: boolean;
}

/** Each run of entries that `belongs`, parted also before each that `starts` one. */
function runsOf(entries: Entry[], belongs: (entry: Entry) => boolean, starts?: (entry: Entry) => boolean): Entry[][] {
  const runs: Entry[][] = [[]];
  for (const entry of entries) {
    const isIn = belongs(entry);
    if (!isIn || starts?.(entry)) runs.push([]);
    if (isIn) runs.at(-1)?.push(entry);
  }
  return runs;
}

/** A word with no vowel may have had only holams, unless it stands among others that can't have: that is a rubric. */
function withoutRubrics(stretch: Entry[]): Entry[] {
  const unpointed = runsOf(
    stretch,
    ({ word }) => !ANY_VOWEL.test(word),
    ({ startsPhrase }) => startsPhrase,
  );
  const rubrics = new Set(unpointed.filter((run) => run.some(({ word }) => !ONLY_HOLAMS.test(lettersOf(word)))).flat());
  return stretch.filter((entry) => !rubrics.has(entry));
}

function markLackingHolam(entries: Entry[]): void {
  for (const stretch of runsOf(entries, ({ word }) => !HOLAM.test(word))) {
    const isWholeText = stretch.length === entries.length;
    if (stretch.length < LONG_STRETCH && !isWholeText) continue;
    const words = withoutRubrics(stretch);
    if (words.length < LONG_STRETCH && !isWholeText) continue;
    const signs = words.filter(({ word }) => !ANY_VOWEL.test(word) || BARE_VAV.test(word.normalize('NFD')));
    const holam = signs.length >= ENOUGH_SIGNS ? 'lacking' : isWholeText ? 'perhapsLacking' : undefined;
    for (const { setting } of words) setting.holam = holam;
  }
}

function markQuoted(entries: Entry[]): void {
  let isOpen = false;
  for (const { word, setting } of entries) {
    isOpen ||= /^[([{]?['‘’]/.test(word);
    if (isOpen) setting.isQuoted = true;
    isOpen &&= !/['’][^א-ת]*$/.test(word);
  }
}

/** One for each word of a text, given by paragraph. It reads no word, so it is cheap. */
export function settingsOf(paragraphs: string[][]): Setting[] {
  const entries = paragraphs.flatMap((words) =>
    words.map((word, index): Entry => {
      const startsPhrase = index === 0 || /^[([{]/.test(word) || /[.,:;)\]}]$/.test(words[index - 1] ?? '');
      return { word, setting: {}, startsPhrase };
    }),
  );
  markLackingHolam(entries);
  markQuoted(entries);
  return entries.map(({ setting }) => setting);
}
