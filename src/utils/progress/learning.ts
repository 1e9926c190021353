import { itemKey, itemRef, type ItemRef } from '../course/courseItem';
import type { ItemProgress, Tables } from './userData';

export interface ItemAnswer extends ItemRef {
  correct: boolean;
}

const STREAK_TO_LEARN = 3;

export function newProgress(item: ItemRef): ItemProgress {
  return { ...itemRef(item), learned: false, learnedAt: null, correctStreak: 0, timesSeen: 0, timesCorrect: 0 };
}

export function withLearned(progress: ItemProgress, learned: boolean, time: string): ItemProgress {
  if (!learned) return { ...progress, learned, learnedAt: null, correctStreak: 0 };
  return progress.learned ? progress : { ...progress, learned, learnedAt: time };
}

export function withAnswer(progress: ItemProgress, correct: boolean, time: string): ItemProgress {
  const answered = {
    ...progress,
    correctStreak: correct ? progress.correctStreak + 1 : 0,
    timesSeen: progress.timesSeen + 1,
    timesCorrect: progress.timesCorrect + Number(correct),
  };
  return answered.correctStreak >= STREAK_TO_LEARN ? withLearned(answered, true, time) : answered;
}

export function withAnswers(table: Tables['progress'], answers: ItemAnswer[], time: string): Tables['progress'] {
  if (answers.length === 0) return table;
  const next = { ...table };
  for (const answer of answers) {
    next[itemKey(answer)] = withAnswer(next[itemKey(answer)] ?? newProgress(answer), answer.correct, time);
  }
  return next;
}
