import { firstVerdict, type Patterns } from './wordShape';

export interface KamatzVerdict {
  isO: boolean;
  isSure: boolean;
}

const A = { isO: false, isSure: true };
const O = { isO: true, isSure: true };
const LIKELY_A = { isO: false, isSure: false };
const LIKELY_O = { isO: true, isSure: false };

/**
 * Kamatz is "o" in a closed syllable with no stress, and the spelling shows neither for certain.
 * In these shapes _ is the kamatz in question, ! is that kamatz with a meteg or a chanting mark, and - is a maqaf.
 */
const PATTERNS: Patterns<KamatzVerdict> = [
  ['(?:P|^d·?ə)k·?[_!]l-?$', O], // כָּל
  ['P(?:q·?[_!]dāš|š·?[_!]rāš)(?:iym|[aāeē]y)', LIKELY_O], // קָדָשִׁים
  ['^(?:wə|û)?(?:mē)?h[_!]Gŏ', A], // הָאֳנִיָּה
  ['^(?:wə|û)?[bkl]·?[_!]Gŏ', LIKELY_A], // בָּאֳנִיָּה
  ['[_!]Cŏ', LIKELY_O], // צָהֳרַיִם
  ['!', A],

  // At the end of a word
  ['^wa[ytn]·āC_Cə?-?$', O], // וַיָּקָם
  ['P(?:ḥ_q|ʿ_z|r_b|t·?_m)-$', LIKELY_O], // חָק־
  ['^(?:w[aə])?(?:[ytlʾ]·?[iea]C[əăĕ]|C[əăĕ])C_[^ʾhyw]ə?-$', LIKELY_O], // יִשְׁמָר־
  ['_Cə?-?$|_Cə(?:t·ə|ʾ)-?$', A],

  // Before a dagesh
  ['_C·(?:ā[hʾ]|ə)?-?$|b·?_t·', A], // לָמָּה, בָּתִּים
  ['_[^ʾhy]·(?:ēn[ûi]|ək|[ēe]y?kā|ānû|ān|iy-?$)', O], // חָנֵּנוּ, עָזִּי
  ['_[^ʾhy]·', LIKELY_A],

  // Before a shva
  ['_yə|_Cəyāh$', A], // לַיְלָה in pause, הָיְתָה
  ['b·?_rək[^·]|q·?_rəbē|š·?_rət[^·]|ʿ_ləm(?:āʾ|ay|iyn|ēy)', A], // בָּרְכוּ, קָרְבֵנוּ, מְשָׁרְתָיו, עָלְמָא
  ['^(?:wə|û)?(?:mē)?[hbkl]·?_rəC(?:iy|[āôûuo])C', A], // הָרְשָׁעִים
  ['(?:mə|[ytn]·?ə|it?əC·?)C_[rʾ]ə', A], // מְפָרְשִׁים
  ['_Cə(?:t·(?:ā|iy)|nû)-?$', A], // אָכָלְתָּ, נָתְנוּ
  ['_tə[kn][^·]|Ph(?:iC·|ēC)_Cə|m·?_ʿəlāh|_CəCiyn$', A], // יִרְאָתְךָ, הִשָּׁמְדָם
  ['_CəCə|_Cə[bgdkpt]·', O], // קָדְשְׁךָ, קָרְבָּן
  ['(?:[ytn]·?[ia]|ʾe)C[əăĕ][^ʾhḥʿ]·?_Cək[āe]|l·?(?:išəm_r|aʿăb_d)ək', O], // יִשְׁמָרְךָ, לִשְׁמָרְךָ
  ['_Cək(?:ā|e[mn])-?$', A], // יָדְךָ
  ['P(?:ḥ_kəm|ʿ_rəl|ʿ_ṣəm|ʿ_rəm|ḥ_rəb|y·?_zəm|ʾ_pən)āh-?$', LIKELY_O], // חָכְמָה
  ['^(?:wə|û)?l[əi]C_CəCāh', O], // לְעָבְדָהּ
  ['_CəCāh·-?$', LIKELY_O],
  ['P(?:ʾ_kəl|ḥ_CəC)āh-?$', LIKELY_A], // אָכְלָה is "she ate", or "food"
  ['_CəCāʾ-?$', LIKELY_A], // סָבְתָא
  ['_CəC(?:āh-?$|û(?!t-?$))', A], // שָׁמְרָה, שָׁמְרוּ
  ['^(?:w[aə])?[th]·?[iē]C_CəCiy-?$', A], // תִּשָּׁמְרִי
  ['_CəC(?:ā|a)t(?:ô|āh|ək|ēn|ām|eh|an)', LIKELY_O],
  ['P(?:Cə)?C_Cə', O], // קָדְשׁוֹ, זָכְרֵנוּ
  ['_Cə', LIKELY_O], // צִפָּרְנַיִם, but also many loanwords
];

/** `shape` has _ or ! in place of the kamatz. */
export function kamatzVerdict(shape: string, isLoanword: boolean): KamatzVerdict {
  const verdict = firstVerdict(shape, PATTERNS) ?? A;
  return isLoanword && verdict.isO ? LIKELY_A : verdict;
}
