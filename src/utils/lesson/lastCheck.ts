import { cardOfSkill, type SkillId } from '../course/skills';
import { shuffled } from '../exercise/choosing';
import { drawSay } from '../exercise/drawSay';
import type { Exercise } from '../exercise/exercise';
import { NO_SKILL } from '../exercise/grid';
import type { Known } from '../exercise/known';
import { gridsIn, madeUp } from '../exercise/madeUp';
import { transliterate } from '../hebrew/transliteration';
import { pick, type Random } from '../random';
import type { LessonPlace } from './lessonRecords';
import type { Step } from './step';

// Each word sets two consonants against each other, and two vowels. Each such pair is asked both ways round.

export const LAST_CHECK_LENGTH = 16;
const BOTH_WAYS = [0, 1];

export const isInLastCheck = (step: Step): boolean => step.kind === 'exercise' && step.checks !== undefined;

/** Going round and round. */
const nth = <Item>(items: Item[], index: number): Item =>
  pick(items, () => ((index % items.length) + 0.5) / items.length);

interface Pair {
  pairId: string;
  /** Those that can be asked, in this run's order. */
  skills: SkillId[];
}

/** Its introduction and its words. No two of them, or of those that follow a miss, have the same four sounds. */
export function planLastCheck(known: Known, random: Random): Step[] {
  const grids = gridsIn(madeUp.lastCheck);
  const pairsOn = (side: 'rows' | 'columns'): Pair[] => {
    const pairs = new Map(grids.map((grid) => [grid[side].join(), grid[side].filter((skill) => skill !== NO_SKILL)]));
    return shuffled([...pairs], random).map(([pairId, skills]) => ({ pairId, skills: shuffled(skills, random) }));
  };
  const [consonants, vowels] = [pairsOn('rows'), pairsOn('columns')];
  const gridsByPairs = new Map(grids.map((grid) => [`${grid.rows} ${grid.columns}`, grid]));

  /** The `at`th pair of consonants with the `withAt`th of vowels, each the same `way` round. */
  const word = (at: number, withAt: number, way: number): Step => {
    const pairs = [nth(consonants, at), nth(vowels, withAt)] as const;
    const [row, column] = [nth(pairs[0].skills, way), nth(pairs[1].skills, way)];
    const grid = gridsByPairs.get(`${pairs[0].pairId} ${pairs[1].pairId}`);
    const cell = grid?.at(row, column);
    const spot = grid && cell && { grid, row, column, cell };
    const draw = (optionOrder: Random): Exercise => {
      const exercise = spot && drawSay(known, spot, optionOrder);
      if (!exercise) throw new Error('made-up.json lacks a word of the last check. Run: npm run made-up:make');
      return exercise;
    };
    const checks = pairs.map(({ pairId, skills }) => ({
      pairId,
      cardId: cardOfSkill(known.course, nth(skills, way)) ?? '',
    }));
    const id = `check:${at}:${withAt}`;
    return { id, kind: 'exercise', prompt: transliterate(cell?.ipa ?? ''), checks, draw };
  };
  const twice = (ask: (way: number) => Step): Step[] => shuffled(BOTH_WAYS, random).map(ask);

  const words = consonants.flatMap((_, at) => twice((way) => word(at, at + way, way)));
  const followUps = Object.fromEntries([
    ...consonants.map(({ pairId }, at) => [pairId, twice((way) => word(at, at + 2 + way, way))]),
    ...vowels.map(({ pairId }, at) => [pairId, twice((way) => word(at + 2 + way, at, way))]),
  ]);
  return [{ id: 'last-check', kind: 'lastCheck', followUps }, ...shuffled(words, random)];
}

export interface LastCheck {
  /** The plan's words, and after them two more for each sign that was missed, until the check is failed. */
  words: Step[];
  /** The cards of the signs that were missed a second time. Any of them fails the check. */
  blindSpotIds: string[];
}

/** As far as `answers` have taken it. It has no words in any lesson but the last. */
export function lastCheckOf(plan: Step[], answers: LessonPlace['answers']): LastCheck {
  const followUps = plan.find((step) => step.kind === 'lastCheck')?.followUps;
  const waiting = plan.filter(isInLastCheck);
  const check: LastCheck = { words: [], blindSpotIds: [] };
  const missed = new Set<string>();
  for (const step of waiting) {
    if (check.blindSpotIds.length > 0 && !plan.includes(step)) break;
    check.words.push(step);
    for (const { pairId, cardId } of (step.kind === 'exercise' && step.checks) || []) {
      if (!answers?.[step.id]?.missedCardIds.includes(cardId)) continue;
      if (missed.has(pairId) || missed.has(cardId)) check.blindSpotIds.push(cardId);
      else waiting.push(...(followUps?.[pairId] ?? []));
      missed.add(pairId).add(cardId);
    }
  }
  return check;
}
