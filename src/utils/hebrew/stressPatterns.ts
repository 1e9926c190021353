import { LISTED, listed } from './listedWords';
import { originOf } from './loanwords';
import { firstVerdict, type Row } from './wordShape';

const LAST = 1;
const BEFORE_LAST = 2;
const UNKNOWN = null;

const SHORT_VERB = listed(LISTED.shortVerbs, (shape) => `${shape}(?:āh|û)`, 'W(?:ha)?');

export const LISTED_STRESS_ROWS: Row<number | null>[] = [
  ['Listed as stressed before the end', listed(LISTED.stressBeforeLast), BEFORE_LAST, 'אֵלֶּה לְמַעְלָה'],
  ['Listed as stressed last', listed(LISTED.stressLast), LAST, 'אַחַת דַּעְתִּי אוֹתִי'],
  ['Listed as stressed either way', listed(LISTED.stressUnknown), UNKNOWN, 'הֵנָּה'],
];

export const LOANWORD_STRESS_ROWS: Row<number | null>[] = [
  ['Like אָמֶרִיקָה', '(?:iyq|ēr|iyṭ|iy·)āh$', UNKNOWN, 'אָמֶרִיקָה'],
  ['Ending in "a" or "i"', 'āh$|[^ə]Ciy$', BEFORE_LAST, 'בִּיּוֹלוֹגְיָה'],
];

export const STRESS_ROWS: Row<number | null>[] = [
  ['A short verb in a story', '^wa[ytn]·(?:[āôē]Ca|oʾCa|išət·aḥû)', UNKNOWN, 'וַיָּסַר'],

  // Endings
  ['One vowel, after a shva or a hataf', '(?:^Cə|[ăĕŏ])CVC?ə?$', LAST, 'אֲשֶׁר'],
  ['A patach that is read first', '(?:[ēiôoûu]|[iē]y)(?:[ḥʿ]|h·)a$', BEFORE_LAST, 'רוּחַ'],
  ['The ending "ayi"', '[aā]yiCə?$', BEFORE_LAST, 'מַיִם'],
  ['Like הַבַּיְתָה', '(?:ay|[^h]āy)əCāh$', BEFORE_LAST, 'הַבַּיְתָה'],
  ['"You" or "them", of many', '(?:[^eoô]|^e)[hkt]·?e[mn]$|mô[hk]e[mn]$', LAST, 'לָכֶם'],
  ['"And you shall", or "and you did"', '^(?:wə|wa|û).*(?:[əaoô]|ēy|ʾ)t·?(?:ā|iy)$', UNKNOWN, 'וְאָהַבְתָּ'],
  ['"Your" after a shva', '[əă]kā$', LAST, 'עַמְּךָ'],
  ['Any other ending with a bare kamatz', '[kthn]·?ā$', BEFORE_LAST, 'אֵלֶיךָ עָשִׂיתָ'],
  ['A feminine noun with "my"', '(?:Pm·?[ia]Cə|P[mt]·?ô|WC[əă])C[aåô]Cət·iy$', LAST, 'מִשְׁפַּחְתִּי'],
  ['"I did"', '[aāoô]Cət·iy$|[aā]t·iy$|(?:V.*[iē]y|[āē]ʾ)tiy$', BEFORE_LAST, 'אָמַרְתִּי'],
  ['"You did", or "she did"', 'V.*(?:āt|iyt|ət·|at·)āh$', UNKNOWN, 'הֶעֱמַדְתָּה'],
  ['"They did", of a root that ends in nun', 'WCāCənû$', LAST, 'נָתְנוּ'],
  ['"We", "us" or "him"', '(?:[ēe]y?|iy|[ûuôāa]ʾ?)[nh]·?û$|[aā]Cənû$|(?:V|ə).*ēy?mô$', BEFORE_LAST, 'עָלֵינוּ'],
  ['"Me" or "her"', '(?:V|ə).*(?:[ēûue]|ēy|[^a].a|tā)n·?iy$|en·āh$|eynāh$', BEFORE_LAST, 'עֲנֵנִי'],
  ['"They will", of women', 'Wt.*(?:[aāēo]Cə|[oe]ʾ)nāh$', BEFORE_LAST, 'תֵּלַכְנָה'],
  ['The past of a short verb', SHORT_VERB, UNKNOWN, 'קָמָה'],
  ['Like שָׁנָה and עָשׂוּ', 'W(?:[hbkl]·?[aə])?CāC(?:āh|û)$', LAST, 'הַשָּׁנָה עָשׂוּ'],
  ['Endings that names share', 'V.*(?:[āa]n|[ôo][nr]|[āe]l)iy$|V.*(?:[ôā]n|[ôe]l)āh$', UNKNOWN, 'עֲמוֹנִי'],

  // Words like מֶלֶךְ, whose last vowel only parts two consonants
  [
    'Like מֶלֶךְ and חוֹדֶשׁ',
    '(?:[eēoā]ʾ?|PCô)[^·]e[^h]ə?$|ô[^·]et$|^wa[ytn]·[āi][^·][eå][^h]ə?$',
    BEFORE_LAST,
    'כֶּלֶב בּוֹקֶר וַיֹּאמֶר',
  ],
  ['A verb with a guttural', 'W(?:[ytnm]·?əCa|(?:[ytnmh]·?i(?:tə|C·ā)?)?C?ā)GaCə?$', LAST, 'תְּאַחַר שָׁאַל'],
  ['Like נַעַר and פֶּסַח', '(?:a[hḥʿ]|[oô]G)a[^hy]ə?$|[eo][^·]a[ḥʿ]$|[oô][^·]ah·$', BEFORE_LAST, 'נַעַר פֶּסַח גּוֹבַהּ'],
  ['A noun like those, or a verb', '[ēô][^·]a[ḥʿ]$|āGaC$|e[^h]ə?$|PC[eo][^·]iy$', UNKNOWN, 'כּוֹבַע'],

  // Verbs that keep a long vowel before their ending
  ['Like יָקוּמוּ', '(?:iy|[ûēu]|[āēə]C[ôo]|[āə]Cā|V.*i)ʾ?[^·]û$|āC[ôoa]C·û$', BEFORE_LAST, 'יָקוּמוּ'],
  ['Like הוֹשִׁיעָה', 'Wh(?:[ôē]|ā(?![ʾʿrl])|[iea][^·y][əĕ]|a[ʾʿ]ă|i(?=.·))Ciy[^·]āh$', BEFORE_LAST, 'הוֹשִׁיעָה'],
  ['"Let me", or "let us"', 'W(?:[ʾn](?:[āēoă]|iC·ā)|ʾeCə).*[ēo][^·]āh$|W[ʾn]āC(?:iy|û|ô)[^·]āh$', UNKNOWN, 'אָשִׂיחָה'],
  ['A command like קוּמָה, or a noun', 'W(?:ha(?:C·|[hḥ]ăC)iy|C(?:û|iy))[^·]āh$', UNKNOWN, 'עוּרָה'],
  ['A command like קוּמִי, or a noun', 'W(?:[th]·?(?:[ôā]|a[^·][əă]|a(?=.·)))?C(?:iy|û|ô)[^·]iy$', UNKNOWN, 'עוּרִי'],
  ['A verb like בֹּאוּ or יֵרָאוּ', '[āôo][^·]û$|āC·û$', UNKNOWN, 'בֹּאוּ'],
  ['A verb that ends in aleph', 'P(?:C|CāC|n·?ôr|[ytnʾm]·?[ie](?:CəC|C·|yr))āʾ$', LAST, 'וַיִּקְרָא'],
  ['The Aramaic plural, as prayer books stress it', '(?:āt|ay·)āʾ$', LAST, 'שְׁמַיָּא שִׁירָתָא'],
  ['Other Aramaic', 'āʾ$', UNKNOWN, 'חֲמִירָא'],
];

/** Where the stress falls, counted from the end, for the shapes in which it nearly always falls there. */
export function stressByPattern(shape: string): number | null {
  const listedStress = firstVerdict(shape, LISTED_STRESS_ROWS);
  if (listedStress !== undefined) return listedStress;
  const origin = originOf(shape);
  const verdict = firstVerdict(shape, origin === 'foreign' ? LOANWORD_STRESS_ROWS : STRESS_ROWS);
  if (verdict !== undefined) return verdict;
  return origin === 'hebrew' ? LAST : UNKNOWN;
}
