import type { Slip } from '../exercise/exercise';
import type { Outcome } from '../exercise/grade';
import type { MixUp } from './reviewRecords';

export const MAX_MIX_UPS = 20;

function isPair({ skill, takenFor }: MixUp, slip: Slip): boolean {
  return (skill === slip.skill && takenFor === slip.takenFor) || (skill === slip.takenFor && takenFor === slip.skill);
}

function withSlip(mixUps: MixUp[], slip: Slip, today: string): MixUp[] {
  const { skill, takenFor } = slip;
  if (takenFor === undefined || takenFor === skill) return mixUps;
  const earlier = mixUps.find((mixUp) => isPair(mixUp, slip));
  const latest = { ...earlier, skill, takenFor, slips: (earlier?.slips ?? 0) + 1, timesToldApart: 0, slippedOn: today };
  // The latest always gets a place, or a full list could never learn of a new pair.
  const others = mixUps.filter((mixUp) => mixUp !== earlier);
  const kept = worstFirst(others).slice(0, MAX_MIX_UPS - 1);
  return [latest, ...others.filter((mixUp) => kept.includes(mixUp))];
}

function withToldApart(mixUps: MixUp[], avoided: Slip[], today: string): MixUp[] {
  const told = mixUps.filter((mixUp) => avoided.some((slip) => isPair(mixUp, slip)));
  if (told.length === 0) return mixUps;
  return mixUps.flatMap((mixUp) => {
    if (!told.includes(mixUp)) return mixUp;
    // Minutes after seeing the answer, telling them apart shows little.
    return mixUp.slippedOn === today ? { ...mixUp, timesToldApart: mixUp.timesToldApart + 1 } : [];
  });
}

/** The list has the latest slip first. */
export function withMixUps(mixUps: MixUp[], { slips, toldApart }: Outcome, today: string): MixUp[] {
  return slips.reduce((next, slip) => withSlip(next, slip, today), withToldApart(mixUps, toldApart, today));
}

/** One that was told apart on the day of its slip rests until the next, when it can clear. */
export function isPairDue({ slippedOn, timesToldApart }: MixUp, today: string): boolean {
  return slippedOn !== today || timesToldApart === 0;
}

export function worstFirst(mixUps: MixUp[]): MixUp[] {
  return [...mixUps].sort((a, b) => b.slips - a.slips);
}
