import type { Course, Word } from '../course/course';
import { cardOfSkill, handwritingSkill, hasExercise, isRule, type SkillId } from '../course/skills';
import { firstOf, preferring, shuffled } from '../exercise/choosing';
import { drawExercise } from '../exercise/drawExercise';
import { writtenIn } from '../exercise/drawMatch';
import type { Exercise } from '../exercise/exercise';
import { soundAlike } from '../exercise/fairness';
import { NO_SKILL, type Spot } from '../exercise/grid';
import { knowing, knownSigns, type Known } from '../exercise/known';
import { findSign, type Sign } from '../exercise/signs';
import { drillSpots, gridsOfSigns, ruleSpots, spotsIn, wordSpots } from '../exercise/spots';
import type { Random } from '../random';

export interface Wishes {
  /** To be on offer. `canTellApart` must hold. */
  rival?: SkillId;
  /** Other skills that are due, most urgent first. */
  wanted: SkillId[];
}

const SAY_SHARE = 0.5;

const isHandwriting = (skill: SkillId): boolean => skill.startsWith(handwritingSkill(''));

/** False for an id that another version of the course stored, and for a rule with no exercise. */
export function canAsk(course: Course, skill: SkillId): boolean {
  return isRule(skill) ? hasExercise(skill) : cardOfSkill(course, skill) !== undefined;
}

const partnerIn = ({ row, column, aim }: Spot): SkillId => (row === aim ? column : row);

/** The syllables that hold `sign`, and could hold `rival` in its place. */
function loneSpots(course: Course, sign: Sign, rival: Sign = sign): Spot[] {
  return gridsOfSigns(course, sign, rival).flatMap((grid) => {
    const shared = spotsIn(grid, rival.skill).map(partnerIn);
    return spotsIn(grid, sign.skill).filter((spot) => shared.includes(partnerIn(spot)));
  });
}

/** Whether an exercise can offer one against the other. ט and ת, which sound the same, can't be. */
export function canTellApart(course: Course, skill: SkillId, takenFor: SkillId): boolean {
  const [first, second] = [findSign(course, skill), findSign(course, takenFor)];
  if (first && second) return !soundAlike(first, second) && loneSpots(course, first, second).length > 0;
  return skill !== takenFor && [skill, takenFor].every((id) => isHandwriting(id) && canAsk(course, id));
}

const cardsOf = (course: Course, skills: SkillId[]): string[] =>
  skills.filter((skill) => skill !== NO_SKILL).flatMap((skill) => cardOfSkill(course, skill) ?? []);

/**
 * Progress from before there were lessons can be a single card. Where what is known makes no exercise, the first card
 * on the path that makes one is borrowed.
 */
function borrowing(known: Known, draw: (known: Known) => Exercise | undefined): Exercise | undefined {
  const path = (): string[] => known.course.lessons.flatMap(({ teaches, wordIds }) => [...teaches, ...wordIds]);
  return draw(known) ?? firstOf(path(), (id) => (known.ids.has(id) ? undefined : draw(knowing(known, [id]))));
}

/** The first of the spots that borrow least. `sides` are the rows and columns that must be known for it. */
function askSpot(
  known: Known,
  spots: Spot[],
  sides: (spot: Spot) => SkillId[],
  draw: (known: Known, spot: Spot) => Exercise | undefined,
): Exercise | undefined {
  const ranked = spots
    .map((spot) => {
      const needs = [...spot.grid.needs, ...cardsOf(known.course, sides(spot))];
      return { spot, unmet: needs.filter((id) => !known.ids.has(id)) };
    })
    .sort((a, b) => a.unmet.length - b.unmet.length);
  const ask = (wider: Known): Exercise | undefined =>
    firstOf(ranked, ({ spot, unmet }) =>
      unmet.length === ranked[0]?.unmet.length ? draw(knowing(wider, unmet), spot) : undefined,
    );
  return borrowing(known, ask);
}

/** In a made-up word, or in a syllable where that puts a rival on offer or serves a second skill. */
function askSign(known: Known, sign: Sign, { rival, wanted }: Wishes, random: Random): Exercise | undefined {
  const { course } = known;
  // After the first lesson no other vowel sound is known. Say can offer one without showing its sign.
  const hasKnownRival = knownSigns(known).some((other) => other.role === sign.role && !soundAlike(other, sign));
  const isSaid = !hasKnownRival || random() < SAY_SHARE;
  const lone = shuffled(loneSpots(course, sign, rival ? findSign(course, rival) : undefined), random);
  const partner = wanted.find((skill) => lone.some((spot) => partnerIn(spot) === skill));
  const drills = isSaid && !rival && !partner ? shuffled(drillSpots(known, sign.skill), random) : [];
  const spots = [...drills, ...preferring(lone, (spot) => partnerIn(spot) === partner)];
  return askSpot(
    known,
    spots,
    ({ row, column }) => [row, column],
    (wider, spot) => drawExercise(isSaid ? 'say' : 'hear', wider, spot, random, rival),
  );
}

function askBySay(known: Known, spots: Spot[], random: Random): Exercise | undefined {
  const sides = ({ grid }: Spot): SkillId[] => [...grid.rows, ...grid.columns];
  return askSpot(known, spots, sides, (wider, spot) => drawExercise('say', wider, spot, random));
}

/** By its picture, which a child who reads no English can do too. With none, it is only read aloud. */
function askWord(known: Known, word: Word, random: Random): Exercise | undefined {
  if (!word.picture) return askBySay(known, wordSpots(word), random);
  return borrowing(known, (wider) => drawExercise('read', wider, word, random));
}

function drawFor(known: Known, skill: SkillId, wishes: Wishes, random: Random): Exercise | undefined {
  const { course } = known;
  const sign = findSign(course, skill);
  if (sign) return askSign(known, sign, wishes, random);
  if (isRule(skill)) return askBySay(known, shuffled(ruleSpots(course, skill), random), random);
  const written = writtenIn(course).find(({ id }) => handwritingSkill(id) === skill);
  if (written) return borrowing(known, (wider) => drawExercise('match', wider, written, random, wishes.rival));
  const word = course.words.find(({ id }) => id === skill);
  return word && askWord(known, word, random);
}

/** One question on a skill that `canAsk` allows. It tests that skill, unless it is a word with no picture. */
export function askSkill(known: Known, skill: SkillId, wishes: Wishes, random: Random): Exercise {
  const own = knowing(known, cardsOf(known.course, [skill, wishes.rival ?? NO_SKILL]));
  const exercise = drawFor(own, skill, wishes, random);
  if (!exercise) throw new Error(`No exercise can be made of ${skill}.`);
  return exercise;
}
