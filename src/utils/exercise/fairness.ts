import type { Word } from '../course/course';
import { looksAlike } from '../hebrew/lookAlikes';
import { perRecord } from '../perRecord';
import { firstOf } from './choosing';
import type { Sign } from './signs';

// What may stand beside what, in every quiz, lesson and review.

export function soundAlike(first: Sign, second: Sign): boolean {
  return first.sounds.some((sound) => second.sounds.includes(sound));
}

/** Vowels that sound different, and look much the same. */
const VOWELS_ALIKE = [
  ['v_hirik', 'v_tsere'],
  ['v_hirik', 'v_holam'],
  ['v_tsere', 'v_patach'],
  ['v_segol', 'v_kamatz'],
  ['v_segol', 'v_kubutz'],
  ['v_holam_male', 'v_shuruk'],
  ['v_hataf_patach', 'v_hataf_segol', 'v_hataf_kamatz'],
];

/** A letter with and without its dot, or two signs that beginners take for each other. */
export function easilyMixedUp(first: Sign, second: Sign): boolean {
  if (first.role === 'vowel')
    return VOWELS_ALIKE.some((group) => group.includes(first.skill) && group.includes(second.skill));
  return first.itemId === second.itemId || looksAlike(first.text, second.text);
}

/** Blurs whatever can be heard in two ways: kamatz and "o", a shva, and an "h" or a "y" that is dropped. */
export const roughSound = (reading: string): string => reading.replace(/([cksz]h)|[hye']/g, '$1').replaceAll('o', 'a');

const meaningsOf = perRecord(({ meaning, alsoMeans = [] }: Word): string[] => [...meaning.split(' / '), ...alsoMeans]);

export function meanAlike(first: Word, second: Word): boolean {
  return meaningsOf(first).some((meaning) => meaningsOf(second).includes(meaning));
}

/** Words of which a child could take one's picture for another's. */
export const PICTURED_ALIKE = [
  ['w_aba', 'w_ima', 'w_tinok'],
  ['w_aba', 'w_ish', 'w_saba', 'w_yeled'],
  ['w_ima', 'w_isha', 'w_savta', 'w_yalda', 'w_mora'],
  ['w_tinok', 'w_yeled', 'w_yalda'],
  ['w_saba', 'w_savta'],
  ['w_sameakh', 'w_ragua'],
  ['w_pakhad', 'w_haftaa', 'w_atsuv', 'w_ayef'],
  ['w_sefer', 'w_makhberet'],
  ['w_bayit', 'w_beyt_sefer'],
  ['w_perakh', 'w_vered'],
  ['w_sus', 'w_khamor'],
  ['w_kelev', 'w_zeev'],
  ['w_mayim', 'w_gal'],
  ['w_olam', 'w_mapa'],
  ['w_adom', 'w_katom', 'w_khum'],
];

export function picturedAlike(first: Word, second: Word): boolean {
  return (
    first.picture === second.picture ||
    PICTURED_ALIKE.some((group) => group.includes(first.id) && group.includes(second.id))
  );
}

/**
 * The wrong corners of a square (ba: va, bi, vi), from the first rivals that make one: the other row, the other column,
 * and both. Both parts must then be read, and no option is more like the others than they are.
 */
export function square<Side, Cell>(
  [row, column]: [Side, Side],
  [rivalRows, rivalColumns]: [Side[], Side[]],
  at: (row: Side, column: Side) => Cell | undefined,
): [Cell, Cell, Cell] | undefined {
  return firstOf(rivalRows, (otherRow) => {
    const byRow = at(otherRow, column);
    return (
      byRow &&
      firstOf(rivalColumns, (otherColumn): [Cell, Cell, Cell] | undefined => {
        const byColumn = at(row, otherColumn);
        const byBoth = byColumn && at(otherRow, otherColumn);
        return byColumn && byBoth && [byRow, byColumn, byBoth];
      })
    );
  });
}
