import { firstVerdict, fits, type Patterns } from './wordShape';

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
/** Common words whose first ב is their own, and not the prefix "in". */
const BET_STEMS = '(?:n[ēôiə]|rāk|riy[tʾk]|lûl|rûk|rēk|rôš|liy$|kôr|gādiy|hēm|śôr|ḥiy[nr]|diy[qḥd]|ʿāy)';

/** In these shapes _ is the shva in question, and ! is a meteg on the vowel before it. */
const PATTERNS: Patterns<ShvaVerdict> = [
  ['_(?:Cə|ʾ)?$', SILENT], // אָמַרְתְּ, חֵטְא
  ['ə!?C_', SAID], // יִשְׁמְרוּ
  ['_Cə', SILENT],
  ['([^·])·?_\\1(?!·)', SAID], // הַלְלוּ
  ['[āēôo][kḥ]_[kḥ](?!·)', USUALLY_SAID], // נוֹכְחוּת
  ['^š_t·', SILENT], // שְׁתַּיִם

  [`^[wylmnr]·?_|${START}C_[ʾhʿ]`, SAID], // לְךָ, מְאֹד
  [`${START}(?:[tdṭ]·?_[tdṭ]|[szšśṣ]·?_[szšśṣ]|[bp]·?_[bpmw])`, SAID], // תְּדַבֵּר
  [`${START}b·?_${BET_STEMS}`, USUALLY_SILENT], // בְּרָכָה
  ['^(?:(?:wə)?še)?b·?_|^d·?_(?:kål|qud)', SAID], // בְּיוֹם
  ['^k·?_(?:še|[ykqgḥ]|C[aiue]C[·ə]|CeCe|Ca[ḥh])', SAID], // כְּשֶׁ, כְּמַלְאָךְ
  ['^t·?_C(?:[au].·|[aā][rʾhḥʿ][ēăə]|[ôo].ē|(?:iy|û).ēn)', SAID], // תְּבַקֵּשׁ
  ['^(?:wə|û)?mi!?l·_|[lm]·_kā$', USUALLY_SILENT], // מִלְּפָנֶיךָ, מִמְּךָ
  ['^way·?_|^wa!y_', USUALLY_SAID], // וַיְהִי
  [`${START}[wylmnr]·_`, SAID], // הַמְּלָכִים
  ['^(?:wə|û)?(?:[hbkl]·?a!?)(?:y_(?!lāh|tāh)|l_wiy|m_C(?:[au]|[oô]C[āēəa]|āC[ēăə]))', SAID], // הַמְבֹרָךְ
  ['^(?:wə|û)?(?:mē)?[hbkl]·?ā!?r_(?!k[^·])C(?:iy|[āôûuo])C', USUALLY_SAID], // הָרְשָׁעִים
  ['^û!?(?:[ylmn]_|C_[ʾhʿ])', USUALLY_SAID], // וּמְחַכֶּה, וּרְאֵה
  ['^C_', USUALLY_SILENT], // שְׁמַע

  ['_[bgdkpt]·|[ḥʿʾh]_', SILENT], // מִשְׁפָּט
  ['·_', USUALLY_SILENT], // דִּבְּרוּ
  ['(?:[āēoôû]|[^ae]!|[iē]!?y|[āēo]!?ʾ)[^y·]_|ā!?y_t', USUALLY_SILENT], // שׁוֹמְרִים, וּבְכָל
];

/** `shape` has _ in place of the shva. A shva after a short vowel closes its syllable. */
export function shvaVerdict(shape: string, isLoanword: boolean): ShvaVerdict {
  const verdict = firstVerdict(shape, PATTERNS) ?? SILENT;
  return isLoanword && !fits(shape, '^(?:[wylmnr]_|b·?_[^rl])') ? { isSaid: false, isSure: !verdict.isSaid } : verdict;
}
