import { isForeign, mayBeForeign } from './loanwords';
import { firstVerdict, type Patterns } from './wordShape';

const LAST = 1;
const NEXT_TO_LAST = 2;
const UNKNOWN = null;

const LOANWORD: Patterns<number | null> = [
  ['(?:iyq|ēr|iyṭ)āh$', UNKNOWN], // אָמֶרִיקָה
  ['āh$|[^ə]Ciy$', NEXT_TO_LAST], // בִּיּוֹלוֹגְיָה
];

const NATIVE: Patterns<number | null> = [
  // Common words that the patterns would get wrong
  [
    'P(?:ʾēl·(?:eh|û)|h·?ēm·āh|[lš]·?ām·āh|s·?elāh|ʾān·?ā[ʾh]|ʾāt·āh|k·?ākāh|ḥāliylāh|hărēyniy|məʾûmāh|(?:ʾim·|[ʾs]·?ab·|s·?ābət)āʾ)$',
    NEXT_TO_LAST,
  ],
  ['P(?:l·?[aā]yəl|(?:l·?ə)?m·?[aā]ʿəl|l·?əm[aā]ṭ·|ʾ[aā]rəṣ|qēdəm|negəb·|ḥûṣ|p·?əniym)āh$', NEXT_TO_LAST],
  ['P(?:ʾaḥa[trd]|wāʿed|b·?aʿad|ʾānokiy|š·?ēniy|b·?ābel|b·?arəzel|k·?arəmel)$', LAST],
  ['P[ʿqpḥ]·?ānû$', LAST], // עָנוּ: the nun is the verb's own
  ['P(?:ʾel·āʾ|(?:ʾ|ʾăp)iy?l·û|hēn·āh|m·?aṭ·āh|y·?ām·āh|lāmāh|ʾēypoh|ḥēṣiy|m·?iyšehû|m·?aš·ehû)$', UNKNOWN],

  // Endings
  ['(?:^Cə|[ăĕŏ])CVC?ə?$', LAST], // אֲשֶׁר, וְאֶת: a shva or a hataf is never stressed
  ['(?:[ēiôoûu]|[iē]y)(?:[ḥʿ]|h·)a$', NEXT_TO_LAST], // רוּחַ
  ['[aā]yi(?:Cə?|ym)$', NEXT_TO_LAST], // מַיִם
  ['(?:ay|[^h]āy)əCāh$', NEXT_TO_LAST], // הַבַּיְתָה
  ['(?:[^eo]|^e)[hkt]·?e[mn]$', LAST], // לָכֶם
  ['^(?:wə|wa|û).*t·?(?:ā|iy)$', UNKNOWN], // וְאָהַבְתָּ has its stress last, but only when it speaks of the future
  ['[əă]kā$', LAST], // עַמְּךָ
  ['[kthn]·?ā$', NEXT_TO_LAST], // אֵלֶיךָ, עָשִׂיתָ
  ['Pm(?:[ia]Cə|·?ô).*t·iy$|ṭ·āʾtiy$|V.*(?:āt|iyt|ət·|at·)āh$|āCənû$', UNKNOWN], // מִשְׁפַּחְתִּי, נָתַתָּה, נָתְנוּ
  ['[aāo]Cət·iy$|[aā]t·iy$|(?:V.*[iē]y|[āē]ʾ)tiy$', NEXT_TO_LAST], // אָמַרְתִּי
  ['(?:[ēe]y?|iy|[ûuôāa]ʾ?)[nh]·?û$|aCənû$|(?:V|ə).*ēy?mô$', NEXT_TO_LAST], // עָלֵינוּ
  ['(?:V|ə).*(?:[ēûue]|[^a].a)n·?iy$|en·āh$|eynāh$', NEXT_TO_LAST], // עֲנֵנִי
  ['^(?:w[aə])?t.*(?:[aāēo]Cə|[oe]ʾ)nāh$', NEXT_TO_LAST], // תֵּלַכְנָה
  ['V.*(?:[āa]n|[ôo][nr]|[āe]l)iy$|(?:[ôā]n|[ôe]l)āh$', UNKNOWN], // יַפָּנִי, שְׁמוֹנָה

  // Words like מֶלֶךְ, whose last vowel only parts two consonants
  ['[eēoā]ʾ?[^·]e[^h]ə?$|[ôe][^·]et$|^wa[ytn]·[āi][^·][eå][^h]ə?$', NEXT_TO_LAST], // וַיֹּאמֶר
  ['^(?:w[aə])?[ytnm]·?əCaGaC$|[āô]GaCə?$|ô[^·]a[ḥʿ]$', UNKNOWN], // תְּאַחַר, שָׁאַל
  ['(?:a[hḥʿ]|oG)a[^hy]ə?$|[eo][^·]a[ḥʿ]$', NEXT_TO_LAST], // נַעַר, פֶּסַח
  ['[ēā][^·]a[ḥʿ]$|e[^h]ə?$|[eoā][^·]iy$', UNKNOWN], // נֵצַח, קֹשִׁי

  // Verbs that keep a long vowel before their ending
  ['(?:iy|[ûēu]|[āə]C[ôo]|V.*i)ʾ?[^·]û$|āC[ôoa]C·û$', NEXT_TO_LAST], // יָקוּמוּ
  ['^(?:w[əa])?h(?:[ôē]|[iea][^·y][əĕ]|a[ʾʿ]ă|i(?=.·))Ciy[^·]āh$', NEXT_TO_LAST], // הוֹשִׁיעָה
  ['^wa[ytn]·(?:[āi]Ca|oʾCa|išət·aḥû)|^(?:w[əa])?(?:[ʾn](?:[āēoă]|iC·ā)|ʾeCə).*[ēo][^·]āh$', UNKNOWN], // וַיָּסַר, נֵלֵכָה
  ['Phāy(?:āh|û)$', LAST], // הָיוּ
  ['^(?:w[əaā])?(?:[ʾnh]āC(?:iy|û|ô)|ha(?:C·|[hḥ]ăC)iy|C(?:[ûāē]|iy))[^·]āh$', UNKNOWN], // קוּמָה, בָּאָה
  ['^(?:w[əa])?(?:[th]·?(?:[ôā]|a[^·][əă]|a(?=.·)))?C(?:iy|û|ô)[^·]iy$', UNKNOWN], // קוּמִי
  ['[āôo][^·]û$|āC·û$', UNKNOWN], // עָשׂוּ, קָמוּ
  ['P(?:CāC|n·?ôr|[ytnʾm]·?[ie](?:CəC|C·))āʾ$', LAST], // וַיִּקְרָא
  ['āʾ$', UNKNOWN], // Aramaic
];

/** Where the stress falls, counted from the end, for the shapes in which it nearly always falls there. */
export function stressByPattern(shape: string): number | null {
  if (isForeign(shape)) return firstVerdict(shape, LOANWORD) ?? UNKNOWN;
  const verdict = firstVerdict(shape, NATIVE);
  if (verdict !== undefined) return verdict;
  return mayBeForeign(shape) ? UNKNOWN : LAST;
}
