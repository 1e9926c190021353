import type { Word } from '../course/course';
import { cardOfSkill, handwritingSkill, type SkillId } from '../course/skills';
import { preferring, shuffled } from '../exercise/choosing';
import { writtenIn } from '../exercise/drawMatch';
import type { Spot } from '../exercise/grid';
import type { Known } from '../exercise/known';
import type { Sign } from '../exercise/signs';
import {
  canReadSpot,
  drillSpots,
  gridsOfSigns,
  letterGrid,
  readableSpots,
  ruleSpots,
  wordSpots,
} from '../exercise/spots';
import type { ExercisePlanner, Planned } from './ExercisePlanner';

// The exercises that a lesson is made of. Each is undefined where too little is known, or all of it has been asked.

export const unseenFirst = (planner: ExercisePlanner, spots: Spot[]): Spot[] =>
  preferring(shuffled(spots, planner.random), ({ cell }) => !planner.hasShown(cell));

/** `sign` in a syllable, if possible with one of `partners`. */
export function askSyllable(
  planner: ExercisePlanner,
  known: Known,
  kind: 'hear' | 'say',
  sign: Sign,
  partners: SkillId[] = [],
): Planned | undefined {
  const spots = unseenFirst(planner, readableSpots(known, gridsOfSigns(known.course, sign), sign.skill));
  const hasPartner = ({ row, column }: Spot): boolean => partners.includes(row === sign.skill ? column : row);
  return planner.ask(kind, known, preferring(spots, hasPartner));
}

/** A sign as soon as it is met, in print. The first lesson has no second vowel sound, and asks through the consonants. */
export function askFirstUse(
  planner: ExercisePlanner,
  known: Known,
  sign: Sign,
  partners: SkillId[],
): Planned | undefined {
  const unaimed = (grids: Spot['grid'][]): Planned | undefined => {
    const spots = readableSpots(known, grids, sign.skill).map((spot) => ({ ...spot, aim: undefined }));
    const isUntried = ({ row }: Spot): boolean => planner.triesOn(known, cardOfSkill(known.course, row) ?? row) === 0;
    return planner.ask('hear', known, preferring(shuffled(spots, planner.random), isUntried));
  };
  return (
    askSyllable(planner, known, 'hear', sign, partners) ??
    unaimed(gridsOfSigns(known.course, sign)) ??
    unaimed([letterGrid(known.course)])
  );
}

/** Say, on a made-up word that is new to this lesson. */
export function askDrill(planner: ExercisePlanner, known: Known, { skill }: Sign): Planned | undefined {
  const unseen = drillSpots(known, skill).filter(({ cell }) => !planner.hasShown(cell));
  return planner.ask('say', known, shuffled(unseen, planner.random));
}

/** One by one, since most lessons need only the first. */
export function* spotsOfWords(known: Known, words: Word[]): Iterable<Spot> {
  for (const word of words) {
    const spot = wordSpots(word).find((each) => canReadSpot(known, each));
    if (spot) yield spot;
  }
}

export function askHandwriting(planner: ExercisePlanner, known: Known, itemId: string): Planned | undefined {
  if (planner.hasTested(handwritingSkill(itemId))) return undefined;
  const written = writtenIn(known.course).filter(({ id }) => id === itemId);
  return planner.ask('match', known, written);
}

/** `comingUp` are the words that are still to be sounded out. */
export function askRule(
  planner: ExercisePlanner,
  known: Known,
  ruleId: string,
  comingUp: Word[] = [],
): Planned | undefined {
  const spots = ruleSpots(known.course, ruleId).filter(
    (spot) => canReadSpot(known, spot) && comingUp.every(({ hebrew }) => hebrew !== spot.cell.hebrew),
  );
  return planner.ask('say', known, unseenFirst(planner, spots));
}
