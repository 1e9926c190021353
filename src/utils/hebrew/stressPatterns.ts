import { firstVerdict, isForeign, type Patterns } from './wordShape';

const LAST = 1;
const NEXT_TO_LAST = 2;
const UNKNOWN = null;

/** Endings that settle the stress even in a loanword. */
const ANY_WORD: Patterns<number | null> = [
  ['(?:[ēiôoûu]|[iē]y)(?:[ḥʿ]|h·)a$', NEXT_TO_LAST], // רוּחַ
  ['[aā]y·?iy?Cə?$', NEXT_TO_LAST], // מַיִם
];

const LOANWORD: Patterns<number | null> = [
  ['Cəyāh$', NEXT_TO_LAST], // בִּיּוֹלוֹגְיָה
  ['iyqāh$', UNKNOWN],
  ['(?:āh|iy|ô|ûs|ûm|er)$', NEXT_TO_LAST],
];

const NATIVE: Patterns<number | null> = [
  // Common words that no pattern covers
  [
    'P(?:ʾēl·eh|hēm·āh|l·?ām·?āh|š·?ām·āh|l·?[aā]yəlāh|s·?elāh|ʾān·?ā[ʾh]|ʾāt·āh|m·?aʿəlāh|m·?āʿəlāh|ʾ[aā]rəṣāh)$',
    NEXT_TO_LAST,
  ],
  ['P(?:ʾaḥat|wāʿed|b·?aʿad|ʾānokiy|ʾel·āʾ)$', LAST],
  ['P(?:hēn·āh|m·?aṭ·āh|k·?ākāh|ḥāliylāh)$', NEXT_TO_LAST],

  // Endings of persons
  ['[^e][hkt]·?e[mn]$', LAST], // לָכֶם
  ['^wə.*t·?(?:ā|iy)$', UNKNOWN], // וְאָהַבְתָּ moves its stress to the end, but only when it speaks of the future
  ['[əă]kā$', LAST], // עַמְּךָ
  ['[kth]·?ā$', NEXT_TO_LAST], // אֵלֶיךָ, עָשִׂיתָ
  ['[aāo]Cət·iy$|^.+V.*(?:[iē]y|[āē]ʾ)tiy$', NEXT_TO_LAST], // אָמַרְתִּי
  ['(?:[ēe]y?|iy|[ûôāa]ʾ?)[nh]·?û$|[aā]Cənû$', NEXT_TO_LAST], // עָלֵינוּ
  ['V.*(?:[ēûe]|[^a].a)n·?iy$|en·āh$|eynāh$', NEXT_TO_LAST], // עֲנֵנִי
  ['^(?:w[aə])?t.*[aāēo]Cənāh$', NEXT_TO_LAST], // תֵּלַכְנָה

  // Segolates
  ['^(?:w[əa])?(?:še|he)CeCə?$', UNKNOWN],
  ['[eēoôā]ʾ?[^·]e[^h]ə?$', NEXT_TO_LAST], // מֶלֶךְ, וַיֹּאמֶר
  ['[aā][hḥʿ]a[^hy]ə?$(?<!ā[hḥʿ]a.ə?)', NEXT_TO_LAST], // נַעַר
  ['āGa[^hy]ə?$', UNKNOWN],
  ['[eo][^·]a[ḥʿ]$|oGaCə?$', NEXT_TO_LAST], // פֶּסַח, נֹעַם
  ['[ēô][^·]a[ḥʿ]$|ôGaCə?$', UNKNOWN],

  // Verbs that keep a long vowel before their ending
  ['(?:iy|[ûôoē])ʾ?[^·]û$', NEXT_TO_LAST], // יָקוּמוּ
  ['^(?:w[əa])?h(?:[ôē]|[ie]C[əĕ]|i(?=.·))Ciy[^·]āh$', NEXT_TO_LAST], // הוֹשִׁיעָה
  ['^(?:w[əa])?(?:[ʾn]āC(?:iy|û|ô)|C[ûā])[^·]āh$', UNKNOWN], // קוּמָה, בָּאָה
  ['^(?:w[əa])?(?:[th]·?(?:[ôā]|aC[əă]|a(?=.·)))?C(?:iy|û|ô)[^·]iy$', UNKNOWN], // קוּמִי
  ['[eoā][^·]iy$|ā[^·]û$', UNKNOWN],
  ['āʾ$', UNKNOWN],
];

/** Where the stress falls, counted from the end, for the shapes in which it nearly always falls there. */
export function stressByPattern(shape: string): number | null {
  const verdict = firstVerdict(shape, [
    ...ANY_WORD,
    ...(isForeign(shape) ? [...LOANWORD, ['', UNKNOWN] as [string, null]] : NATIVE),
  ]);
  return verdict === undefined ? LAST : verdict;
}
