import { once } from '../once';
import { MARK } from './hebrewText';
import { LISTED, listed, wordsIn } from './listedWords';
import { unitsOf, type Unit } from './spelling';
import { firstVerdict, joinShape, unitShape, withVowel, type Row } from './wordShape';

interface Missing {
  marks: string;
  /** Elsewhere the word lacks something else. */
  onlyWhereLacking?: boolean;
}

const NOTHING: Missing = { marks: '' };
const SHVA = { marks: MARK.shva };
const SHURUK = { marks: MARK.dagesh };
const HOLAM = { marks: MARK.holam, onlyWhereLacking: true };
const HIDDEN_HOLAM = { marks: MARK.holam };
const SIN_WITH_HIRIK = { marks: MARK.hirik + MARK.sinDot };
const SIN_WITH_SHVA = { marks: MARK.shva + MARK.sinDot };

const HOLAM_WORDS = listed(`${LISTED.holam} ${LISTED.onlyHolams}`, (shape) => shape.replace('o', '_'));

/** Only the shapes that have a holam there, since a typing slip leaves the same gap in any word. */
const ONE_DOT = [
  // Like חֹשֶׁךְ, יֹשֵׁב and שֹׂנְאִים
  'P(?:[^hwʾ]·?_š|ś·?_C)(?:[eē]C(?:ə|a|et)?$|[əă]C·?(?:iym|ôt|[ēeaā]y))',
  // Like יִדְרֹשׁ and לַחְשֹׂף
  '(?:W[ytnʾ]·?|Wl)[iae]C[əăĕ](?:C·?_š|ś_[^hw]ə?)û?$',
  'š·?[əā]l_š|nəḥ_š|W[ytnʾl]·?[ēā]b_š|qəd_š(?!·)|Pś_baʿ',
].join('|');

/** In these shapes _ follows a letter that has no vowel, and is not the last. */
export const MISSING_VOWEL_ROWS: Row<Missing>[] = [
  ['A listed word', HOLAM_WORDS, HOLAM, 'כּהֵן בּקֶר פַּרְעה'],
  ['"And" before ב, מ or פ, where it is "u"', '^w_[bmp][aāeēioôuû]', SHURUK, 'ובָרוּךְ'],
  ['A prefix before a whole word', '^(?:û|(?:wə)?še)?[wbkl]·?_(?!šet$)[^·][aāåeēioôuû]', SHVA, 'לרָצוֹן והִלַּלְתֶּם וּבכָל'],
  ['Aleph after "the"', 'W[hbkl]·?āʾ_(?!te[mn]$)C[eēăə]', HOLAM, 'הָאהֶל'],
  ['A silent letter after its vowel', 'Vʾ_|[iēeā]y_|[ēā]h_CV', NOTHING, 'רֵאשִׁית דִּין יְפֵהפֶה'],
  ['The prefix of a verb like יְדַבֵּר', 'W[ytmn]·?_[^·](?:[au].·|ār[ēə])', SHVA, 'מבָרֵךְ שֶׁיּכַפֵּר'],
  ['Yod that closes a syllable', '[aôo]y_CV', SHVA, 'הַבַּיתָה אוֹיבֵי'],
  ['Sin before yod', 'ʃ·?_y', SIN_WITH_HIRIK, 'חֲרָשים'],
  ['Sin after a short vowel', '[aei]ʃ_CV', SIN_WITH_SHVA, 'מִשגָּב'],
  ['Any other ש with no dot', 'ʃ·?_', NOTHING, 'בְּשלֵם'],
  ['After a short vowel, where no holam can be', '(?:[aiu]|[^š]e)[^·hḥy]_', NOTHING, 'כֶּלב אֶזרָח נַפשִׁי'],
  ['One dot for holam and ש', ONE_DOT, HIDDEN_HOLAM, 'משֶׁה בּשֶׁת שׂנְאֵינוּ לִדְרשׁ שְׁלשׁוֹם'],
  ['No vowel nearby', '^[^aāeēiəăĕŏu]*$|_y(?!V|ə)|_[^ʾ]·?(?:CC|(?![th]$)C$)', NOTHING, 'עבוּר מְדבר'],
  ['Before a hard letter', '_[bgdkpt]·[^ûô]', NOTHING, 'דוּשָׁנבֶּה'],
  ['A last syllable that may be "a"', '_h$', NOTHING, 'אַתּה'],
  ['After a vowel', '(?:V|ə)[ʾy]?C_', HOLAM, 'מְאד וְנאמַר יַעֲקב'],
  [
    'A first letter that could be a prefix, but for words like בּוֹטְחִים',
    '^w|^[bkl](?!·?_C[əă]C(?:iym|ēy))',
    NOTHING,
    'למְתֻרְגְּמָן',
  ],
  [
    'A first syllable like those of אֹתָם, שֹׁמֵר and קֹדֶשׁ',
    '^[ʾḥʿ]_|^C_(?:C[ēəă]|Ce(?:Ce)?Cə?$|ʾC|CC|Ga|Ca[ḥʿt]$|C(?:ā[hm]|iym?|û)$)',
    HOLAM,
    'אתָנוּ בּטְחִים קדֶשׁ',
  ],
];

/** A book that loses the dot of sin may lose its vowel too. */
const withLooseSin = (shape: string): string => shape.replace(/(ś(?:·\??)?[aāeēioə])/g, '$1?').replaceAll('ś', '[ʃś]');

/** Each gives the vowel of its sin, if it has a mark for one. */
const sinRows = once(() =>
  wordsIn(LISTED.sin).map((word): Row<string> => {
    const sin = unitsOf(word).find(({ consonant }) => consonant.includes(MARK.sinDot));
    return [word, listed(word, withLooseSin), sin?.vowel.length === 1 ? sin.vowel : '', word];
  }),
);

function missingMarks(units: Unit[], index: number, lacksHolam: boolean): string {
  const [unit, shapes] = [units[index], units.map(unitShape)];
  const sinVowel = shapes[index]?.consonant.startsWith('ʃ') ? firstVerdict(joinShape(shapes), sinRows()) : undefined;
  const dot = sinVowel === undefined ? '' : MARK.sinDot;
  if (unit?.vowel || index === units.length - 1) return dot;
  if (sinVowel) return sinVowel + dot;
  const { marks, onlyWhereLacking } =
    firstVerdict(joinShape(withVowel(shapes, index, '_')), MISSING_VOWEL_ROWS) ?? NOTHING;
  return onlyWhereLacking && !lacksHolam ? '' : marks;
}

/** Puts back what some books leave out: the dot of sin, the shva of a prefix, and in a text that lacks it, holam. */
export function withMissingMarks(spelling: string, lacksHolam: boolean): string {
  const units = unitsOf(spelling);
  for (const [index, { text }] of units.entries()) {
    const marks = missingMarks(units, index, lacksHolam);
    const [mended] = marks ? unitsOf((text.charAt(0) + marks + text.slice(1)).normalize('NFC')) : [];
    if (mended) units[index] = mended;
  }
  return units.map(({ text }) => text).join('');
}
