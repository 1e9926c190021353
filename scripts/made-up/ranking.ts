import { createHash } from 'node:crypto';
import { preferring } from '../../src/utils/exercise/choosing';

/** A number in [0, 1) that depends on `key` alone. */
export const chanceOf = (key: string): number => createHash('md5').update(key).digest().readUInt32BE() / 2 ** 32;

/** In an order that looks random. No item's place depends on the others, so a small change to the course moves little. */
export function ranked<Item>(items: Item[], keyOf: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, rank: chanceOf(keyOf(item)) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);
}

/** Each wish outweighs all those after it. Items that meet the same ones keep their order. */
export function bestFirst<Item>(items: Item[], wishes: ((item: Item) => boolean)[]): Item[] {
  return wishes.reduceRight((sorted, wish) => preferring(sorted, wish), items);
}
