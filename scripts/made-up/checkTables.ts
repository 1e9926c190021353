import { course } from '../../src/services/catalogue/course';
import type { SkillId } from '../../src/utils/course/skills';
import { firstOf } from '../../src/utils/exercise/choosing';
import { NO_SKILL, type Cell } from '../../src/utils/exercise/grid';
import type { Known } from '../../src/utils/exercise/known';
import { findSign } from '../../src/utils/exercise/signs';
import { MARK } from '../../src/utils/hebrew/hebrewText';
import { isUsable } from './nearMisses';
import { ranked } from './ranking';
import { isDecent } from './screen';
import type { Table } from './table';

// The last check asks each of these pairs both ways round. It needs as many of one kind as of the other.

/** A late letter stands against another, since a known one could be ruled out by someone who never met it. */
const CONSONANTS = [
  ['c_bet', 'c_vet'],
  ['c_kaf', 'c_khaf'],
  ['c_pe', 'c_fe'],
  ['c_shin', 'c_sin'],
  ['c_ayin', 'c_tet'],
  ['c_kuf', 'c_zayin'],
  ['c_tsadi', 'c_ayin'],
  ['c_dalet', 'c_resh'],
];

/**
 * A word's syllables, where R and V are the consonant and the vowel in question. They lie in different syllables, and
 * R follows a short vowel, where a letter may have its dot or lack it. The other capitals are in `FILLERS`.
 */
const LAST_VOWEL = 'CA RAK CVF';
const VOWELS: [pair: SkillId[], shape: string][] = [
  [['v_shva', 'v_hirik'], 'LV CA REF'],
  [['r_silent_shva', NO_SKILL], 'CA LV SA REF'],
  [['v_hataf_patach', 'v_hataf_segol'], 'GV CA REF'],
  [['v_hataf_kamatz', 'v_hataf_patach'], 'GV CA REF'],
  [['v_holam_male', 'v_shuruk'], LAST_VOWEL],
  [['v_kubutz', 'v_segol'], LAST_VOWEL],
  [['v_holam', 'v_hirik'], LAST_VOWEL],
  [['v_kamatz', 'v_segol'], LAST_VOWEL],
];

const FILLERS: Record<string, SkillId[]> = {
  C: ['c_mem', 'c_nun', 'c_lamed', 'c_samekh', 'c_tav', 'c_gimel', 'c_dalet'],
  /** A shva under a first one of these is always said. */
  L: ['c_lamed', 'c_mem', 'c_nun', 'c_resh'],
  /** These take no dagesh after a silent shva. */
  S: ['c_samekh', 'c_shin', 'c_zayin'],
  G: ['c_aleph', 'c_khet'],
  A: ['v_patach', 'v_hirik'],
  E: ['v_kamatz', 'v_tsere', 'v_holam_male', 'v_shuruk'],
  /** Closes a syllable inside the word, with a shva. */
  K: ['c_lamed', 'c_resh', 'c_mem'],
  F: ['c_lamed', 'c_resh', 'c_tav', 'f_mem', 'f_nun'],
};
const ATTEMPTS = 300;

/** `skills` has one for each letter of `shape`. The last syllable is stressed. */
function wordOf(shape: string, skills: SkillId[]): Cell {
  const parts = [...shape].map((slot, index) => {
    if (slot === ' ') return { hebrew: '', ipa: index === shape.lastIndexOf(' ') ? 'ˈ' : '' };
    const sign = findSign(course, skills[index] ?? '');
    // A silent shva, read with its rule or without.
    if (!sign) return { hebrew: MARK.shva, ipa: skills[index] === NO_SKILL ? 'e' : '' };
    const isHard = /[גדת]/.test(sign.text) && (index === 0 || shape[index - 2] === 'K');
    const hebrew = sign.text + (isHard ? MARK.dagesh : '') + (slot === 'K' ? MARK.shva : '');
    return { hebrew, ipa: sign.sound || (index > 0 ? 'ʔ' : '') };
  });
  const whole = (side: 'hebrew' | 'ipa'): string => parts.map((part) => part[side]).join('');
  return { hebrew: whole('hebrew').normalize('NFC'), ipa: whole('ipa') };
}

/** One sound twice in a word is a tongue twister, and could hide the one in question. */
const repeatsASound = ({ ipa }: Cell): boolean => /([^aeiouˈʔ]).*\1/.test(ipa);

/** `taken` holds the sounds of the tables so far, and gains this one's. */
function tableOf(
  known: Known,
  rows: SkillId[],
  columns: SkillId[],
  shape: string,
  taken: Set<string>,
): Table | undefined {
  return firstOf(Array(ATTEMPTS).keys(), (attempt) => {
    const filler = (slot: string, index: number): SkillId =>
      ranked(FILLERS[slot] ?? [], (skill) => `${rows} ${columns} ${attempt} ${index} ${skill}`)[0] ?? '';
    const cellAt = (R: SkillId, V: SkillId): Cell =>
      wordOf(
        shape,
        [...shape].map((slot, index) => ({ R, V })[slot] ?? filler(slot, index)),
      );
    const cells = rows.flatMap((row) => columns.map((column) => cellAt(row, column)));
    const fits = (cell: Cell, index: number): boolean =>
      !repeatsASound(cell) &&
      !taken.has(cell.ipa) &&
      (columns[index % 2] === NO_SKILL ? isDecent(cell) : isUsable(known, cell));
    if (!cells.every(fits)) return undefined;
    for (const { ipa } of cells) taken.add(ipa);
    return { rows, columns, cells };
  });
}

/** A square of made-up words for each pair of consonants with each pair of vowels. */
export function checkTables(everything: Known): (Table | undefined)[] {
  const taken = new Set<string>();
  return CONSONANTS.flatMap((rows) =>
    VOWELS.map(([columns, shape]) => tableOf(everything, rows, columns, shape, taken)),
  );
}
