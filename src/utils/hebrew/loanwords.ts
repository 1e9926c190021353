import { firstVerdict, type Row } from './wordShape';

/** A loanword keeps its own stress and its own runs of consonants. Some spellings would suit either kind of word. */
type Origin = 'hebrew' | 'foreign' | 'either';

export const ORIGIN_ROWS: Row<Origin>[] = [
  ['Signs that loanwords lack', '[ʿś]|(?!^ʾ).[ăĕŏ]', 'hebrew', 'חֲמִשָּׁה'],
  ['Khet, in full spelling', '^(?=.*ḥ).*ûCə', 'hebrew', 'הוּכְרְחוּ'],

  // Spellings that Hebrew's own words don't have
  ['A geresh', 'j', 'foreign', 'פִּיגָ׳מָה'],
  [
    'A run of consonants',
    '(?:^|ə)CəCə|əCəy[ûô]|nə[gdq]·?ə[lr]|Cə[sṭ]ə(?![hr](?:āh|û|iy|[kh][āe][mn]?)$)[ṭhr]|^[^ytnmʾhlwbk]·?[iu]CəCəC[ēa]C$',
    'foreign',
    'אַנְגְּלִיָּה',
  ],
  ['A hard ב or פ after a long vowel', '(?:[ēô]|āʾ)[bp]·(?![eaē]|$)', 'foreign', 'אֵירוֹפָּה'],
  ['A long vowel in a closed syllable', '.(?:[ôû]|iy)Cə(?:[bdgp]·|Cə)', 'foreign', 'בְּלוֹנְדִּינִי'],
  ['Aleph for "a"', '(?:[^·]|[^w]·)[aā]ʾ[bgpqṣrlmsṭ]', 'foreign', 'פָארְסָה'],
  ['"nt", "st", "kt" or "tr"', '(?:[eēô]|iy|ʾa)[nsq]əṭ|āsəṭ|[əe]ṭər', 'foreign', 'פָּסְטָה'],
  ['The ending "ya"', '(?:[āeēôû]|iy|V.*a)C(?:əC)?əyāh$', 'foreign', 'רוּסְיָה'],
  ['A run of long, open syllables', '.(?:[ôûeēā]|iy)C(?:[ôe]|iy)C(?:[ôāe]|iy)[^k][ôāei]', 'foreign', 'לֶגִיטִימִי'],

  // Spellings that are far commoner in loanwords and names
  ['A foreign ending', '(?:[ôûā]|iy)s$|[nṭ]iyq$|Cə[^ʾt]ə?$|[aā]ʾy$|p·$|[ôe]C(?:əC)?iyn$', 'either', 'מַסְטִיק קוֹבַּלְט'],
  ['"y" beside another consonant', 'V.*əy(?:ô(?![nt])|û[^nt]|āh)|[^wh]ayəC[ôāi]', 'either', 'רַדְיוֹ'],
  ['Two long vowels', '^[^mnhytʾwbkl]·?(?:[ôû]Cā|iyC[āē])[^mh]$', 'either', 'גּוּלָשׁ'],
  ['A long vowel far from the end', '^[^hwbklm]·?[āē][^ʾhḥʿr·](?:V|iy)CV', 'either', 'אָנִימֶה'],
  ['Two long vowels before "a"', 'V.*Cə(?:C(?:[ôû]|iy)){2}Cāh$', 'either', 'מַנְדּוֹלִינָה'],
  ['The name of a language', '(?:iyn|[aā]nəd·|ān)iyt$', 'either', 'יַפָּנִית'],

  // Stems of Hebrew's own
  ['A first aleph with a hataf', '^ʾ[ăĕŏ]', 'hebrew', 'אֲדָמָה'],
  ['A ת at the start, or before the ending', 'Wt·?[əiaô]|V.*(?:t·?(?:iy|ô|ān|āh)|[kh]ôn)$', 'hebrew', 'תּוֹדָה אוֹתוֹ'],
  [
    'A prefix in a closed syllable',
    'P(?:[mnhyl]·?[iu]|[mhy]·?a|[hn]e|[ʾy][ie])(?:Cə|C·)(?!y|.*ə.*(?:iy|ô)$)',
    'hebrew',
    'מַזְמֵרָה',
  ],
  ['Like בְּרָכָה', 'PCəC(?:[āēôûo]|[iē]y|[ui]C·)C?(?:āh|iy|ô)$', 'hebrew', 'נְשָׁמָה'],
  ['Like שָׁמְרָה and עֶלְיוֹן', 'P(?:C[āēôoåie]|C[iua]C·)C?əC(?:āh|ô[nr]|ān)$', 'hebrew', 'שָׁמְרָה'],
  ['Like סֻכָּה and בַּקָּשָׁה', 'PC(?:[iu]C·|aC·[āē]C)āh$|^(?!.*āCā)P(?:C(?:[aāiuəôû]|iy)){1,3}Ciy·āh$', 'hebrew', 'צוֹפִיָּה'],
  [
    'Like שָׁמַר and גִּבּוֹר',
    'P(?:(?:CāC|CaG)(?:[aāôû]|iy)|(?:m·?ə)?C[iua]C·(?:[aāôû]|iy)|[mn][ôû]C[aā]|hēCiy|CəC[aāô]|C[uå]CəC[aā]|[ytnʾ]·?oʾ?Ca)C$',
    'hebrew',
    'שָׁמַר גִּבּוֹר',
  ],
  ['Like זִכָּרוֹן', 'P(?:CiC·āC|r·?iʾš)ôn$', 'hebrew', 'זִכָּרוֹן'],
  ['Like נַפְשִׁי and יָדוֹ', 'P(?:C[iåa]CəC(?:āC)?|C[iau]C·|C(?:[āē]|ēy|oʾ)C|Cə?C?)(?:iy|ô)$', 'hebrew', 'נַפְשִׁי יָדוֹ'],
  ['Like שָׁנָה, or one syllable', 'P(?:C[āē]Cāh|Cə?C?VC)$', 'hebrew', 'שֵׁנָה'],

  ['A first "f"', '^p[^·]', 'either', 'פִילִים'],
  ['An ending that both kinds have', '(?:āh|iy|ô|ô[rn]|û[mq]|[āa][rlṭqgnp])$', 'either', 'פִּיקְנִיקָר'],
];

export const originOf = (shape: string): Origin => firstVerdict(shape, ORIGIN_ROWS) ?? 'hebrew';
