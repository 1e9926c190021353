import { firstOf } from '../../src/utils/exercise/choosing';
import { NO_SKILL, type Cell } from '../../src/utils/exercise/grid';
import type { Known } from '../../src/utils/exercise/known';
import { MARK } from '../../src/utils/hebrew/hebrewText';
import { changedTiles, changesAt, joined, layoutOf, nearMiss, type WordTile } from './nearMisses';
import { isDecent } from './screen';
import { needsOf, pack, type Table } from './table';

type Misreading = (tile: WordTile, index: number, count: number) => string;

const atTheEnd =
  (ending: RegExp, misread: string): Misreading =>
  ({ ipa }, index, count) =>
    index === count - 1 ? ipa.replace(ending, misread) : ipa;

/**
 * How each syllable sounds to a learner who ignores the rule. The other rules have no exercise: without them a word
 * sounds the same, or sounds as a careful reader would say it. The Name is never misread.
 */
export const WITHOUT_RULE: Record<string, Misreading> = {
  r_closed_syllable: atTheEnd(/[^aeiou]$/, '$&a'),
  r_patach_first: atTheEnd(/aχ$/, 'χa'),
  r_ending_av: atTheEnd(/av$/, 'ajv'),
  r_silent_shva: ({ hebrew, ipa }, index, count) =>
    index < count - 1 && /\u05B0\W?$/.test(hebrew) && /[^aeiou]$/.test(ipa) ? `${ipa}e` : ipa,
  r_first_shuruk: ({ ipa }, index) => (index === 0 ? `v${ipa}` : ipa),
  r_kamatz_o: ({ hebrew, ipa }) => (hebrew.includes(MARK.kamatz) ? ipa.replace('o', 'a') : ipa),
  r_vav_vo: ({ hebrew, ipa }) => (hebrew.startsWith('ו') ? ipa.replace(/^v(?=[ou])/, '') : ipa),
  r_geresh: ({ ipa }) => ipa.replace('ʤ', 'ɡ').replace('ʒ', 'z').replace('ʧ', 'ts'),
};

/**
 * A word that needs the rule and a near miss of it, each with and without the rule. A rule's own example has just been
 * read out on its card, so there the near miss is the one to ask, if the rule holds for it too.
 */
export function packedRuleGrid(known: Known, ruleId: string, text: Cell, isExample: boolean): string | undefined {
  const misread = WITHOUT_RULE[ruleId];
  const layout = layoutOf(text);
  const withoutRule = (tiles: WordTile[]): Cell | undefined => {
    const cell = joined(tiles.map((tile, index) => ({ ...tile, ipa: misread?.(tile, index, tiles.length) ?? '' })));
    return cell.ipa !== joined(tiles).ipa && isDecent(cell, text.ipa) ? cell : undefined;
  };
  const own = withoutRule(layout.tiles);
  const changes = layout.places.flatMap((place) => changesAt(known, layout, place));

  // Only a dictionary can say that a kamatz is "o", so a near miss of such a word is a sound and no more.
  const isSoundOnly = ruleId === 'r_kamatz_o';
  return firstOf(changes, (change) => {
    const tiles = changedTiles(layout, [change]);
    const [near, nearWithout] = tiles ? [joined(tiles), withoutRule(tiles)] : [];
    if (!own || !near || !nearWithout || (isSoundOnly && change.place.slot === 'vowel')) return undefined;
    const fits = isSoundOnly
      ? isDecent(near, text.ipa)
      : nearMiss(known, layout, [change]) && needsOf(near).includes(ruleId);
    if (!fits) return undefined;
    const [rows, columns] = [
      [change.place.sign.skill, change.to.skill],
      [ruleId, NO_SKILL],
    ];
    const table: Table =
      isExample && !isSoundOnly
        ? { rows: rows.toReversed(), columns, cells: [near, nearWithout, text, own] }
        : { rows, columns, cells: [text, own, near, nearWithout] };
    return pack(table, isSoundOnly ? [text] : [text, near]);
  });
}
