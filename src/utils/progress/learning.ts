import { itemKey, itemRef, type ItemRef } from '../course/courseItem';
import type { ItemProgress, Tables } from './userData';

const STREAK_TO_LEARN = 3;

export function newProgress(item: ItemRef): ItemProgress {
  return { ...itemRef(item), learned: false, learnedAt: null, correctStreak: 0, timesSeen: 0, timesCorrect: 0 };
}

export function withLearned(progress: ItemProgress, learned: boolean, time: string): ItemProgress {
  if (!learned) return { ...progress, learned, learnedAt: null, correctStreak: 0 };
  return progress.learned ? progress : { ...progress, learned, learnedAt: time };
}

/** A miss ends the three in a row. A right answer adds to it only through `withStreak`. */
export function withTry(progress: ItemProgress, correct: boolean): ItemProgress {
  return {
    ...progress,
    correctStreak: correct ? progress.correctStreak : 0,
    timesSeen: progress.timesSeen + 1,
    timesCorrect: progress.timesCorrect + Number(correct),
  };
}

export function withStreak(progress: ItemProgress, time: string): ItemProgress {
  const longer = { ...progress, correctStreak: progress.correctStreak + 1 };
  return longer.correctStreak >= STREAK_TO_LEARN ? withLearned(longer, true, time) : longer;
}

/** In a quiz, where a right answer needs no pass to count. */
export function withAnswer(progress: ItemProgress, correct: boolean, time: string): ItemProgress {
  const tried = withTry(progress, correct);
  return correct ? withStreak(tried, time) : tried;
}

/** An item that is listed twice is changed twice. */
export function withEach<Item extends ItemRef>(
  table: Tables['progress'],
  items: Item[],
  change: (progress: ItemProgress, item: Item) => ItemProgress,
): Tables['progress'] {
  if (items.length === 0) return table;
  const next = { ...table };
  for (const item of items) next[itemKey(item)] = change(next[itemKey(item)] ?? newProgress(item), item);
  return next;
}
