import type { Course, Rule, Word } from '../course/course';
import { borrowing } from '../exercise/borrowing';
import { drawClosed } from '../exercise/drawClosed';
import { drawMatch, writtenIn, type Written } from '../exercise/drawMatch';
import { drawSyllable, pairOf, partnersOf, rivalsOf } from '../exercise/drawSyllable';
import { drawRule, drawWord, type WordExercise } from '../exercise/drawWord';
import { knowing, prerequisitesIn, type Known } from '../exercise/known';
import { signsInPathOrder, signsOf, soundAlike, type Sign } from '../exercise/signs';
import { canEndWord } from '../exercise/swaps';
import { firstOf } from '../exercise/choosing';
import type { Exercise } from '../exercise/exercise';
import { perRecord } from '../perRecord';
import { pick, type Random } from '../random';
import { handwritingSkill, type SkillId } from '../course/skills';

/** What a skill id stands for. */
export type Skill =
  | { kind: 'sign'; sign: Sign }
  | { kind: 'handwriting'; written: Written }
  | { kind: 'word'; word: Word }
  | { kind: 'rule'; rule: Rule };

const skillsButRules = perRecord(
  (course: Course) =>
    new Map<SkillId, Skill>([
      ...signsOf(course).map((sign) => [sign.skill, { kind: 'sign', sign }] as const),
      ...writtenIn(course).map((written) => [handwritingSkill(written.id), { kind: 'handwriting', written }] as const),
      ...course.words.map((word) => [word.id, { kind: 'word', word }] as const),
    ]),
);

/** Undefined for an id that another version of the course stored. */
export function findSkill(course: Course, id: SkillId): Skill | undefined {
  const skill = skillsButRules(course).get(id);
  const rule = skill ? undefined : course.rules.find((each) => each.id === id);
  return rule ? { kind: 'rule', rule } : skill;
}

/** The card that a learner with this skill has met. A word brings none, as its signs are scheduled on their own. */
export function itemIdOf(course: Course, id: SkillId): string {
  const skill = skillsButRules(course).get(id);
  if (skill?.kind === 'sign') return skill.sign.itemId;
  return skill?.kind === 'handwriting' ? skill.written.id : id;
}

const hasFinal = (...signs: Sign[]): boolean => signs.some(({ role }) => role === 'final');

function sharedPartners(course: Course, sign: Sign, rival: Sign = sign): Sign[] {
  return partnersOf(course, rival, partnersOf(course, sign, signsInPathOrder(course)));
}

/** Whether an exercise can offer one against the other. ט and ת, which sound the same, can't be. */
export function canTellApart(course: Course, skill: SkillId, takenFor: SkillId): boolean {
  const [first, second] = [skill, takenFor].map((id) => skillsButRules(course).get(id));
  if (first === second) return false;
  if (first?.kind !== 'sign' || second?.kind !== 'sign')
    return first?.kind === 'handwriting' && second?.kind === 'handwriting';
  if (soundAlike(first.sign, second.sign)) return false;
  if (hasFinal(first.sign, second.sign)) return canEndWord(first.sign) && canEndWord(second.sign);
  return first.sign.role === second.sign.role && sharedPartners(course, first.sign, second.sign).length > 0;
}

/** One question of a review. */
export interface Asking {
  /** Other skills that it is sure to test. */
  alsoTests: SkillId[];
  draw: (random: Random) => Exercise;
}

export interface Wishes {
  /** To be on offer. `canTellApart` must hold. */
  rival?: Skill;
  /** Other skills that are due, weakest first. */
  wanted: SkillId[];
  /** Its last answer was wrong. */
  isMissed: boolean;
}

function askClosed(known: Known, sign: Sign, rival: Sign | undefined): Asking {
  const hasKaf = [sign, rival].some((each) => each?.text === 'ך');
  const needed = prerequisitesIn(
    hasKaf ? { hebrew: 'אַךְ', transliteration: 'akh' } : { hebrew: 'אַם', transliteration: 'am' },
  );
  const own = knowing(known, rival ? [sign.itemId, rival.itemId] : [sign.itemId]);
  return {
    alsoTests: [],
    draw: (random) =>
      drawClosed(own, sign, rival?.skill, random) ??
      borrowing(
        own,
        needed.filter((id) => !id.startsWith('f_')),
        (wider) => drawClosed(wider, sign, rival?.skill, random),
      ),
  };
}

function askSyllable(known: Known, sign: Sign, rival: Sign | undefined, wanted: SkillId[], random: Random): Asking {
  const { course } = known;
  const possible = sharedPartners(course, sign, rival);
  const partners = possible.filter(({ itemId }) => known.ids.has(itemId));
  const due = firstOf(wanted, (id) => partners.find(({ skill }) => skill === id));
  const partner = due ?? pick(partners.length > 0 ? partners : possible.slice(0, 1), random);
  const own = knowing(
    known,
    [sign, partner, rival ?? sign].map(({ itemId }) => itemId),
  );
  // The first lesson has no second vowel sound, and asks its vowels through their consonants.
  const isAsInFirstLesson = sign.role === 'vowel' && course.lessons[0]?.teaches.every((id) => known.ids.has(id));
  const tests = (exercise: Exercise, { skill }: Sign): boolean =>
    exercise.options.some(({ slips }) => slips.some((slip) => slip.skill === skill));
  return {
    alsoTests: partnersOf(course, sign, rivalsOf(own, partner)).length > 0 ? [partner.skill] : [],
    draw: (drawRandom) =>
      borrowing(own, [], (wider) => {
        const exercise = drawSyllable(wider, pairOf(sign, partner), rival, drawRandom);
        return tests(exercise, sign) || (isAsInFirstLesson && exercise.options.length > 1) ? exercise : undefined;
      }),
  };
}

/**
 * Sounding out alone passes Hear and Build, so only Read shows that a word is remembered. A word just missed is asked
 * by sound, so that a child who can't read its meaning is not stuck on it.
 */
function askWord(known: Known, word: Word, { wanted, isMissed }: Wishes, random: Random): Asking {
  const form = isMissed ? pick<WordExercise>(['hear', 'build'], random) : 'read';
  return { alsoTests: [], draw: (drawRandom) => drawWord(known, word, form, { wanted }, drawRandom) };
}

function askHandwriting(known: Known, written: Written, rival: Written | undefined): Asking {
  return {
    alsoTests: [],
    draw: (random) =>
      borrowing(known, [written.id, (rival ?? written).id], (wider) =>
        drawMatch(wider, written, rival && handwritingSkill(rival.id), random),
      ),
  };
}

export function askSkill(known: Known, skill: Skill, wishes: Wishes, random: Random): Asking {
  const { rival, wanted } = wishes;
  switch (skill.kind) {
    case 'sign': {
      const other = rival?.kind === 'sign' ? rival.sign : undefined;
      return hasFinal(skill.sign, other ?? skill.sign)
        ? askClosed(known, skill.sign, other)
        : askSyllable(known, skill.sign, other, wanted, random);
    }
    case 'handwriting':
      return askHandwriting(known, skill.written, rival?.kind === 'handwriting' ? rival.written : undefined);
    case 'word':
      return askWord(known, skill.word, wishes, random);
    case 'rule':
      return { alsoTests: [], draw: (drawRandom) => drawRule(known, skill.rule, skill.rule.examples, drawRandom) };
  }
}
