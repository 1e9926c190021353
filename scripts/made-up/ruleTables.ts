import type { AskedRule } from '../../src/utils/course/skills';
import { firstOf } from '../../src/utils/exercise/choosing';
import { easilyMixedUp } from '../../src/utils/exercise/fairness';
import { NO_SKILL, type Cell } from '../../src/utils/exercise/grid';
import type { Known } from '../../src/utils/exercise/known';
import type { ListedGrid } from '../../src/utils/exercise/madeUp';
import { MARK } from '../../src/utils/hebrew/hebrewText';
import { changedTiles, changesAt, joined, layoutOf, nearMiss, type Change, type WordTile } from './nearMisses';
import { bestFirst } from './ranking';
import { isDecent } from './screen';
import { listed, needsOf, type Table } from './table';

type Misreading = (tile: WordTile, index: number, count: number) => string;

const atTheEnd =
  (ending: RegExp, misread: string): Misreading =>
  ({ ipa }, index, count) =>
    index === count - 1 ? ipa.replace(ending, misread) : ipa;

/** After a long vowel or under a dagesh, a careful reader would say the shva, so that is no mistake. */
const SURELY_SILENT_SHVA = /[\u05B4\u05B6\u05B7\u05BB][\u05BC\u05C1\u05C2]*[א-ת]\u05B0[\u05C1\u05C2]?$/;

/** How each syllable sounds to a learner who ignores the rule. The Name is never misread. */
const WITHOUT_RULE: Record<Exclude<AskedRule, 'r_name'>, Misreading> = {
  r_closed_syllable: atTheEnd(/[^aeiou]$/, '$&a'),
  r_patach_first: atTheEnd(/aχ$/, 'χa'),
  r_ending_av: atTheEnd(/av$/, 'ajv'),
  r_silent_shva: ({ hebrew, ipa }, index, count) =>
    index < count - 1 && SURELY_SILENT_SHVA.test(hebrew) ? `${ipa}e` : ipa,
  // Under any other first letter, everyday speech may drop it too.
  r_spoken_shva: ({ hebrew, ipa }, index) =>
    (index === 0 ? /^[למנר]\u05B0$/ : /^.\u05B0\W?$/).test(hebrew) ? ipa.replace(/e$/, '') : ipa,
  r_first_shuruk: ({ ipa }, index) => (index === 0 ? `v${ipa}` : ipa),
  r_kamatz_o: ({ hebrew, ipa }) => (hebrew.includes(MARK.kamatz) ? ipa.replace('o', 'a') : ipa),
  r_vav_vo: ({ hebrew, ipa }) => (hebrew.startsWith('ו') ? ipa.replace(/^v(?=[ou])/, '') : ipa),
  r_geresh: ({ ipa }) => ipa.replace('ʤ', 'ɡ').replace('ʒ', 'z').replace('ʧ', 'ts'),
};

export type MisreadRule = keyof typeof WITHOUT_RULE;

const vowelsOf = (ipa: string): string => ipa.replace(/[^aeiou]/g, '');

/**
 * A word that needs the rule and a near miss of it, each with and without the rule. A rule's own example has just been
 * read out on its card, so there the near miss is the one to ask, if the rule holds for it too.
 */
export function ruleGrid(known: Known, ruleId: MisreadRule, text: Cell, isExample: boolean): ListedGrid | undefined {
  const layout = layoutOf(text);
  const misreadTiles = (tiles: WordTile[]): WordTile[] =>
    tiles.map((tile, index) => {
      const ipa = WITHOUT_RULE[ruleId](tile, index, tiles.length);
      // A word of one syllable that gains another keeps its stress.
      return { ...tile, ipa, isStressed: tile.isStressed || (tiles.length === 1 && vowelsOf(ipa).length > 1) };
    });
  const withoutRule = (tiles: WordTile[]): Cell | undefined => {
    const cell = joined(misreadTiles(tiles));
    return cell.ipa !== joined(tiles).ipa && isDecent(cell, text.ipa) ? cell : undefined;
  };
  const own = withoutRule(layout.tiles);
  if (!own) return undefined;

  // Where the rule decides a vowel, the near miss has another consonant, and the other way round.
  const decidesVowel = vowelsOf(own.ipa) !== vowelsOf(text.ipa);
  const ruleTile = misreadTiles(layout.tiles).findIndex(({ ipa }, index) => ipa !== layout.tiles[index]?.ipa);
  const changes = bestFirst<Change>(
    layout.places.flatMap((place) => changesAt(known, layout, place)),
    [
      ({ place }) => (place.slot === 'vowel') !== decidesVowel,
      ({ place }) => place.tile !== ruleTile,
      ({ place, to }) => easilyMixedUp(place.sign, to),
    ],
  );

  // Only a dictionary can say that a kamatz is "o", so a near miss of such a word is a sound and no more.
  const isSoundOnly = ruleId === 'r_kamatz_o';
  return firstOf(changes, (change) => {
    const tiles = changedTiles(layout, [change]);
    const [near, nearWithout] = tiles ? [joined(tiles), withoutRule(tiles)] : [];
    if (!near || !nearWithout || (isSoundOnly && change.place.slot === 'vowel')) return undefined;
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
    return listed(table, isSoundOnly ? [text] : [text, near]);
  });
}
