import { itemRef, type CourseItem } from '../course/courseItem';
import { handwritingSkill } from '../course/skills';
import type { Option, Slip } from '../exercise/exercise';
import { soundAlike } from '../exercise/fairness';
import { oneAmong } from '../exercise/options';
import { perRecord } from '../perRecord';
import { sample, type Random } from '../random';
import { candidatesFor, type Candidate, type Catalogue } from './candidates';
import { drawSounds } from './drawSounds';
import { QUIZ_LENGTH, type QuizQuestion, type QuizType } from './quiz';
import { drawWrongOptions } from './quizOptions';

export interface QuizSource extends Catalogue {
  pool: CourseItem[];
  /** The chance, from 0 to 1, that a letter or a final is asked in handwriting. */
  handwritingChance: (item: CourseItem) => number;
}

function slipsOf(kind: QuizQuestion['kind'], right: Candidate, wrong: Candidate): Slip[] {
  const { itemId, itemType } = right.item;
  if (kind === 'match') return [{ skill: handwritingSkill(itemId), takenFor: handwritingSkill(wrong.item.itemId) }];
  // A word taken for another was not read; the two are not mixed up.
  if (itemType === 'word') return [{ skill: itemId }];
  return right.signs.flatMap((sign, index) => {
    const other = wrong.signs[index];
    // A syllable's options are readings, which can't tell kamatz from patach.
    return !other || (itemType === 'syllable' && soundAlike(sign, other))
      ? []
      : { skill: sign.skill, takenFor: other.skill };
  });
}

const optionOf = ({ id, said, shows }: Candidate, slips: Slip[]): Option => ({ id, said, shows, slips });

/** What a quiz asks, in order. */
export function drawAsked(source: QuizSource, random: Random): Candidate[] {
  const { type, course, pool } = source;
  const candidates = (item: CourseItem): Candidate[] => candidatesFor(item, source);
  return type === 'sounds'
    ? drawSounds(course, pool.map(candidates), random)
    : sample(pool, QUIZ_LENGTH, random).flatMap(candidates);
}

const candidatesByQuizType = perRecord<CourseItem[], Partial<Record<QuizType, Candidate[]>>>(() => ({}));

/** Questions are drawn as their turns come, so that Start waits for only one. */
export function drawQuestion(right: Candidate, source: QuizSource, random: Random): QuizQuestion {
  const { type, pool, items, handwritingChance } = source;
  const deck = items[right.item.itemType];
  const sameType = (candidatesByQuizType(deck)[type] ??= deck.flatMap((item) => candidatesFor(item, source)));
  const inPool = new Set(pool);
  const own = sameType.filter(({ item }) => inPool.has(item));
  const isHandwritten = (type === 'letters' || type === 'finals') && random() < handwritingChance(right.item);
  const kind = type === 'sounds' ? 'hear' : isHandwritten ? 'match' : 'read';
  const wrong = drawWrongOptions(right, own, sameType, random).map((each) =>
    optionOf(each, slipsOf(kind, right, each)),
  );
  return { kind, item: itemRef(right.item), ...oneAmong(optionOf(right, []), wrong, random) };
}
