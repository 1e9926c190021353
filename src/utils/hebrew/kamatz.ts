import { LISTED, listed } from './listedWords';
import { firstVerdict, type Pattern, type Row } from './wordShape';

export interface KamatzVerdict {
  isO: boolean;
  isSure: boolean;
}

const A = { isO: false, isSure: true };
const O = { isO: true, isSure: true };
const LIKELY_A = { isO: false, isSure: false };
const LIKELY_O = { isO: true, isSure: false };

/** A listed stem is no noun in קָדְשׁוּ. */
const NOT_THEY_DID = '(?!_CəCû-?$)';
const firstKamatzOf = (list: string): Pattern => listed(list, (shape) => shape.replace('ā', `${NOT_THEY_DID}_`));

/**
 * Kamatz is "o" in a closed syllable with no stress, and the spelling shows neither for certain.
 * In these shapes _ is the kamatz in question, ! is that kamatz with a meteg or a chanting mark, and - is a maqaf.
 */
export const LISTED_KAMATZ_ROWS: Row<KamatzVerdict>[] = [
  ['"All", even with a meteg', '(?:P|^d·?ə)k·?[_!]l-?$', O, 'כָּל דְּכָל כָּֽל־'],
  ['A listed "o"', firstKamatzOf(LISTED.kamatzO), O, 'קָדְשׁוֹ'],
  ['A listed "o" that has a twin with "a"', firstKamatzOf(LISTED.kamatzLikelyO), LIKELY_O, 'חָכְמָה קָדָשִׁים'],
  ['A listed "a"', firstKamatzOf(LISTED.kamatzA), A, 'צָרְפַת בָּרְכִי בָּתִּים'],
];

export const KAMATZ_ROWS: Row<KamatzVerdict>[] = [
  ['A prefix before a hataf kamatz', 'W(?:mē)?[hbkl]·?[_!]Gŏ', LIKELY_A, 'הָאֳנִיָּה בָּאֳנִיָּה'],
  ['Before a hataf kamatz', '[_!]Cŏ', LIKELY_O, 'פָּעֳלוֹ'],

  // At the end of a word
  ['A short verb in a story', '^wa[ytn]·āC_Cə?-?$', O, 'וַיָּקָם'],
  ['A short noun before a maqaf', 'P(?:ḥ_q|ʿ_z|r_b|t·?_m)-$', LIKELY_O, 'חָק־'],
  ['A verb before a maqaf', 'W(?:[ytlʾ]·?[iea]C[əăĕ]|C[əăĕ])C_[^ʾhyw]ə?-$', LIKELY_O, 'יִשְׁמָר־'],
  ['Any other last syllable', '_Cə?-?$|_Cə(?:t·ə|ʾ)-?$', A, 'לָךְ אָכָלְתְּ'],

  // Before a dagesh
  ['Before a dagesh and "me", "us" or "you"', '_[^ʾhyt]·(?:ēn[ûi]|ək|[ēe]y?kā|ānû|iy-?$)', O, 'חָנֵּנוּ עָזִּי'],
  ['Before a dagesh inside a word', '_[^ʾhy]·(?!(?:ā[hʾ]|ə)?-?$)', LIKELY_A, 'עָזּוֹ'],

  // Before a shva
  ['Before yod or vav', '_[yw]ə|_Cəyāh$', A, 'הָיְתָה'],
  ['"The" before resh', 'W(?:mē)?[hbkl]·?_rəC(?:iy|[āôûuoē])C', A, 'הָרְשָׁעִים'],
  ['In place of a dagesh in resh or aleph', '(?:mə|[ytn]·?ə|it?əC·?|i[sšṣz]ə(?=[tṭd]))C_[rʾ]ə', A, 'מְפָרְשִׁים'],
  ['A past verb at a pause', '_Cə(?:t·(?:ā|iy)|nû)-?$', A, 'אָכָלְתָּ'],
  ['A feminine noun with "your"', '_tək[^·]', A, 'נַחֲלָתְךָ'],
  ['A verb like הִשָּׁמֵר', 'Ph(?:iC·|ēC)_Cə|W[th]·?[iē]C_CəCiy-?$', A, 'הִשָּׁמְדָם תִּשָּׁמְרִי'],
  ['An Aramaic plural', '_CəCiyn$', A, 'אָמְרִין'],
  ['A syllable that is surely closed', '_CəCə|_Cə[bgdkpt]·', O, 'אָכְלְךָ קָרְבָּן'],
  ['A future verb with "you"', '(?:[ytn]·?[ia]|ʾe)C[əăĕ][^ʾhḥʿ]·?_Cək[āe]', O, 'יִשְׁמָרְךָ'],
  ['A noun with "your"', '_Cək(?:ā|e[mn])-?$', A, 'יָדְךָ'],
  ['A noun like חָכְמָה, shown by its prefix', 'W(?:[bkl]·?[əiaā]|m·?[iē]|h[aāe])C_CəCāh', LIKELY_O, 'לְאָכְלָה בְּחָזְקָה'],
  [
    'A passive like הָפְנָה, unless ה is of the root',
    'Wh_(?!lə[km]|pək|rə[gst]|də[pr]|[mg]ət)CəC(?:āh|û)-?$',
    O,
    'הָפְנָה הָגְלוּ',
  ],
  ['"She did", or a noun like חָכְמָה', '_Cəʾ?Cā[hʾ]-?$', LIKELY_A, 'אָכְלָה יָצְאתָה'],
  ['"They did"', '_CəCû(?!t-?$)', A, 'שָׁמְרוּ'],
  ['Any other before a shva', '_Cə', LIKELY_O, 'מָתְנַיִם כָּתְנֹת'],
];

/** `shape` has _ or ! in place of the kamatz. */
export function kamatzVerdict(shape: string, isLoanword: boolean): KamatzVerdict {
  const listedVerdict = firstVerdict(shape, LISTED_KAMATZ_ROWS);
  if (listedVerdict) return listedVerdict;
  const verdict = firstVerdict(shape, KAMATZ_ROWS) ?? A;
  return isLoanword && verdict.isO ? LIKELY_A : verdict;
}
