import { MARK } from './hebrewText';
import { mustReadAs, type ReadUnit } from './readingRules';
import { CHANT_MARK, HOLAM_MALE, MAQAF, SHURUK, SOF_PASUK } from './spelling';

// prettier-ignore
const SIGN_IDS: Record<string, string> = {
  א: 'l_aleph', ב: 'l_bet', ג: 'l_gimel', ד: 'l_dalet', ה: 'l_he', ו: 'l_vav', ז: 'l_zayin', ח: 'l_khet', ט: 'l_tet',
  י: 'l_yod', כ: 'l_kaf', ל: 'l_lamed', מ: 'l_mem', נ: 'l_nun', ס: 'l_samekh', ע: 'l_ayin', פ: 'l_pe', צ: 'l_tsadi',
  ק: 'l_kuf', ר: 'l_resh', ש: 'l_shin', ת: 'l_tav', ך: 'f_kaf', ם: 'f_mem', ן: 'f_nun', ף: 'f_pe', ץ: 'f_tsadi',
  [MARK.shva]: 'v_shva', '\u05B1': 'v_hataf_segol', '\u05B2': 'v_hataf_patach', '\u05B3': 'v_hataf_kamatz',
  [MARK.hirik]: 'v_hirik', [MARK.tsere]: 'v_tsere', '\u05B6': 'v_segol', [MARK.patach]: 'v_patach',
  [MARK.kamatz]: 'v_kamatz', [MARK.holam]: 'v_holam', [MARK.holamForVav]: 'v_holam', '\u05BB': 'v_kubutz',
  [HOLAM_MALE]: 'v_holam_male', [SHURUK]: 'v_shuruk',
};

/** The rules for the marks in `text` that make no sound. */
export function silentMarkRules(text: string): string[] {
  return [
    CHANT_MARK.test(text) ? 'r_chant_marks' : undefined,
    text.includes(MAQAF) ? 'r_maqaf' : undefined,
    text.includes(SOF_PASUK) ? 'r_sof_pasuk' : undefined,
  ].filter((id) => id !== undefined);
}

function unitPrerequisites({ text, consonant, vowel, rules }: ReadUnit): string[] {
  const signs = [SIGN_IDS[consonant.charAt(0)], SIGN_IDS[vowel]].filter((id) => id !== undefined);
  return [...signs, ...rules, ...silentMarkRules(text)];
}

/** The ids of the letters, finals, vowels and rules that it takes to read a word or a line. */
export function prerequisitesOf({ hebrew, transliteration }: { hebrew: string; transliteration: string }): string[] {
  return [...new Set(mustReadAs(hebrew, transliteration).flat().flatMap(unitPrerequisites))];
}
