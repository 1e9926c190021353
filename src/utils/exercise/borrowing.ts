import type { Exercise } from './exercise';
import { firstOf } from './choosing';
import { knowing, prerequisitesIn, type Known } from './known';
import { signsInPathOrder } from './signs';

/**
 * What `draw` makes of the known signs and the `needed` ones. Progress from before there were lessons can be a single
 * card, so where that gives no exercise it borrows as little as it can: one sign, or else those of one word.
 */
export function borrowing(known: Known, needed: string[], draw: (known: Known) => Exercise | undefined): Exercise {
  const least = knowing(known, needed);
  const isNew = (id: string): boolean => !least.ids.has(id);
  const drawWith = (ids: string[]): Exercise | undefined => draw(knowing(least, ids));
  const signs = (): string[] => [...new Set(signsInPathOrder(known.course).map(({ itemId }) => itemId))].filter(isNew);
  const words = (): string[][] =>
    known.course.words.map((word) => prerequisitesIn(word).filter(isNew)).sort((a, b) => a.length - b.length);
  const exercise = draw(least) ?? firstOf(signs(), (id) => drawWith([id])) ?? firstOf(words(), drawWith);
  if (!exercise) throw new Error(`No exercise can be made of ${needed.join(', ')}.`);
  return exercise;
}
