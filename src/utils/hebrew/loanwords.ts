import { fits } from './wordShape';

/** Loanwords aren't spelled with ע, שׂ or a hataf. */
const NATIVE_SIGN = '[ʿśăĕŏ]';

/** Spellings that Hebrew's own words don't have. */
const FOREIGN = [
  'j', // ג׳ ז׳ צ׳
  '(?:^|ə)CəCə|əCəy[ûô]', // סְטְרָטֶגְיָה
  '(?:[ēôû]|iy|āʾ)[bp]·(?![eaē]|$)', // a hard ב or פ after a long vowel
  '.(?:[ôû]|iy)Cə(?:[bdgp]·|Cə)', // a long vowel in a closed syllable
  '(?:[^·]|[^w]·)[aā]ʾ[bgpqṣrlmsṭ]', // aleph for "a"
  '(?:[eēô]|iy|ʾa)[nsq]əṭ|āsəṭ|[əe]ṭər', // אֶלֶקְטְרוֹן
  '(?:[āeēôû]|iy|V.*a)C(?:əC)?əyāh$', // רוּסְיָה
  'iyzəm', // אוֹפְּטִימִיזְם
  '.(?:[ôûeēā]|iy)C(?:[ôe]|iy)C(?:[ôāe]|iy)[^k][ôāei]', // a run of open syllables that are never shortened
].join('|');

/** A loanword keeps its own stress and its own runs of consonants. */
export const isForeign = (shape: string): boolean => fits(shape, FOREIGN) && !fits(shape, `ḥ|${NATIVE_SIGN}`);

/** Spellings that are far commoner in loanwords and names than in Hebrew's own words. */
const UNUSUAL = [
  '^p[^·]|p·$', // פָלָאפֶל, טֶלֶסְקוֹפּ
  '(?:[ôûā]|iy)s$|[nṭ]iyq$|Cə[^ʾt]ə?$', // חוּמוּס, מַסְטִיק, קוֹבַּלְט
  'V.*əy(?:ô(?![nt])|û[^nt]|āh)|[^wh]ayəC[ôāi]', // תּוּלְיוּם, נַיְלוֹן
  '^[^mnhytʾwbkl]·?(?:[ôû]Cā|iyC[āē])C$', // גּוּלָשׁ
  '^[^hwbklm]·?[āē][^ʾhḥʿr·](?:V|iy)CV', // קָנָדָה
  '(?:iyn|[aā]nəd·|ān)iyt$', // הוֹלַנְדִּית
  '(?:[āeēô]|iy)C(?:[āeēô]|iy)C(?:əC)?iy·āh$', // בָּטָרִיָּה
  'V.*Cə(?:C(?:[ôû]|iy)){2}Cāh$', // מַנְדּוֹלִינָה
  '[aā]ʾy$', // בּוֹנְסַאי
].join('|');

/** The endings that loanwords and names share with Hebrew's own words. */
const SHARED_ENDING = '(?:āh|iy|ô|ô[rn]|û[mq]|[āa][rlṭqgnp]|iyn)$';

/** Stems that show a word with such an ending to be Hebrew's own. */
const NATIVE_STEM = [
  '^(?:w[əa]|û)?t·?[əiaô]|V.*t(?:iy|ô|ān|āh)$', // תּוֹרָה, בְּרִיתִי
  'P(?:[mnhyl]·?[iu]|[mhy]·?a|[hn]e|[ʾy][ie])(?:Cə|C·)(?!y)', // מִצְוָה, הַגָּדוֹל
  'PCəC(?:[āēôûo]|[iē]y)C(?:āh|iy|ô)$', // בְּרָכָה
  'P(?:C[āēôoåie]|C[iua]C·)C?əC(?:āh|ô[nr]|ān)$', // שָׁמְרָה, עֶלְיוֹן
  'PC(?:[iu]C·|aC·[āē]C)āh$|iy·āh$', // סֻכָּה, בַּקָּשָׁה
  'P(?:(?:CāC|CaG)(?:[aāôû]|iy)|C[iua]C·(?:[aāôû]|iy)|[mn][ôû]C[aā]|hēCiy|CəC[aāô]|C[uå]CəCā)C$', // שָׁמַר, גִּבּוֹר
  'P(?:CiC·āC|r·?iʾš)ôn$|y·?əhiy$', // זִכָּרוֹן, וַיְהִי
  'P(?:C[iåa]CəC|C[ia]C·)(?:iy|ô)$', // נַפְשִׁי, עַמּוֹ
].join('|');

/** Its spelling would suit a loanword or a name as well, so its stress can't be told. */
export const mayBeForeign = (shape: string): boolean =>
  !fits(shape, NATIVE_SIGN) && (fits(shape, UNUSUAL) || (fits(shape, SHARED_ENDING) && !fits(shape, NATIVE_STEM)));
