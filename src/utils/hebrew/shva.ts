import { LISTED, listed } from './listedWords';
import { firstVerdict, fits, type Row } from './wordShape';

export interface ShvaVerdict {
  isSaid: boolean;
  isSure: boolean;
}

const SAID = { isSaid: true, isSure: true };
const SILENT = { isSaid: false, isSure: true };
const USUALLY_SAID = { isSaid: true, isSure: false };
/** Everyday speech drops it, and careful reading says it. */
const USUALLY_SILENT = { isSaid: false, isSure: false };

/** The start of a word, or of its stem after a prefix that doubles the first letter. */
const START = '(?:^|^(?:w[əa]|û)?(?:še)?(?:mē)?(?:[hbklw]·?a|m·?i|še)!?(?=.·))';
/** No more than an ending follows: so בְּגָדִים is "clothes", and בְּגָדוֹל has a prefix. */
const ONLY_AN_ENDING = '(?=[^ʾbgdzḥṭlsʿpṣqršś]*$)';
const OWN_FIRST_LETTER = listed(LISTED.ownFirstLetter, (shape) => shape.replace('ə', '_') + ONLY_AN_ENDING, START);

/** In these shapes _ is the shva in question, and ! is a meteg on the vowel before it. */
export const SHVA_ROWS: Row<ShvaVerdict>[] = [
  ['At the end', '_(?:Cə|ʾ)?$', SILENT, 'חֵטְא'],
  ['The second of two, but for a yod that makes "ay" or "ey"', '(?:[^y]|(?:^|[^aēe])y)ə!?C_', SAID, 'יִשְׁמְרוּ'],
  ['Between twins, or khet and khaf', '([^·])·?_\\1(?!·)|k_ḥ|ḥ_k(?!·)', SAID, 'סוֹבְבִים שָׁכְחוּ'],
  ['Shin before a hard ת', '^š_t·', SILENT, 'שְׁתַּיִם'],

  // Under a first letter
  ['"From before"', 'Wmi!?l·_', USUALLY_SILENT, 'מִלְּפָנֶיךָ'],
  ['"From you" and "yours"', 'V[lm]·_kā$', USUALLY_SILENT, 'מִמְּךָ'],
  ['Under ו, י, ל, מ, נ or ר', `^[wylmnr]·?_|${START}[wylmnr]·_`, SAID, 'לְבָנִים הַמְּלָכִים'],
  ['Before a guttural', `${START}C_[ʾhʿ]`, SAID, 'שְׁאֵלָה'],
  ['Between like sounds', `${START}(?:[tdṭ]·?_[tdṭ]|[szšśṣ]·?_[szšśṣ]|[bp]·?_[bpmw])`, SAID, 'תְּדִירוּת'],
  ['A listed word', OWN_FIRST_LETTER, USUALLY_SILENT, 'בְּרָכָה כְּבוֹדוֹ'],
  [
    'Like כְּנִיסָה and כְּחַלְחַל',
    '^k·?_(?:[blmnprt]iy[^·](?:āh|at|ôt|ût|iy)$|(.)a(.)ə\\1·?[aā]\\2)',
    USUALLY_SILENT,
    'כְּנִיסָה כְּחַלְחַל',
  ],
  ['The prefixes "in" and "like"', '^(?:(?:wə)?še)?[bk]·?_', SAID, 'בְּנוֹגֵעַ כְּשֵׁם כְּתוֹצָאָה'],
  ['The Aramaic prefix "of"', '^d·?_(?:k|[^r][aiue](?:.·|Cə)|bēy|.*(?:āʾ[wy]?|iyn|ēh·)$)', SAID, 'דְּזַבִּין דְּלָא'],
  ['The prefix "you will"', '^t·?_C(?:[au].·|[aā][rʾhḥʿ][ēăə]|[ôo].ē|(?:iy|û).ēn)', SAID, 'תְּבַקֵּשׁ'],
  ['Any other first letter', '^C_', USUALLY_SILENT, 'שְׁמַע'],

  // After a prefix
  ['The prefix "he will", in a story', '^way·?_|^wa!y_', USUALLY_SAID, 'וַיְהִי'],
  ['"The" with no dagesh', 'W[hbkl]·?a!?(?:y_(?!lāh|tāh)|l_wiy|m_C(?:[au]|[oô]C[āēəa]|āC[ēăə]))', SAID, 'הַמְבֹרָךְ'],
  ['"The" before resh', 'W(?:mē)?[hbkl]·?ā!?r_(?!k[^·])C(?:iy|[āôûuoē])C', USUALLY_SAID, 'הָרְשָׁעִים'],
  ['After "and"', '^û!?(?:[ylmn]_|C_[ʾhʿ])', USUALLY_SAID, 'וּמְחַכֶּה וּרְאֵה'],

  // Inside a word
  ['Before a hard letter, or under a guttural', '_[bgdkpt]·|G_', SILENT, 'שָׁמָעְתָּ'],
  [
    'Under a dagesh, or after a long vowel',
    '·_|(?:[āēoôû]|[^ae]!|[iē]!?y|[āēo]!?ʾ)[^y·]_|ā!?y_t',
    USUALLY_SILENT,
    'דִּבְּרוּ שׁוֹמְרִים',
  ],
];

/** `shape` has _ in place of the shva. A shva after a short vowel closes its syllable. */
export function shvaVerdict(shape: string, isLoanword: boolean): ShvaVerdict {
  const verdict = firstVerdict(shape, SHVA_ROWS) ?? SILENT;
  return isLoanword && !fits(shape, '^(?:[wylmnr]_|[bk]·?_[^rl])')
    ? { isSaid: false, isSure: !verdict.isSaid }
    : verdict;
}
