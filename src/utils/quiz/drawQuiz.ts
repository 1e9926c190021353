import { itemRef, type CourseItem, type ItemsByType } from '../course/courseItem';
import type { Slip } from '../exercise/exercise';
import { perRecord } from '../perRecord';
import { OPTION_COUNT, QUIZ_LENGTH, type QuizQuestion, type QuizType } from './quiz';
import { candidatesFor, type Candidate, type Part } from './candidates';
import { drawOptions } from './quizOptions';
import { pick, sample, type Random } from '../random';
import { handwritingSkill } from '../course/skills';

export interface QuizSource {
  type: QuizType;
  pool: CourseItem[];
  items: ItemsByType;
  /** The chance, from 0 to 1, that a letter or a final is asked in handwriting. */
  handwritingChance: (item: CourseItem) => number;
}

/** One choice for each item, such that no two play one clip. */
function withoutEchoes([first, ...rest]: Candidate[][], taken: Candidate[] = []): Candidate[] | undefined {
  if (!first) return taken;
  for (const choice of first.filter(({ said }) => taken.every((other) => other.said.clips[0] !== said.clips[0]))) {
    const found = withoutEchoes(rest, [...taken, choice]);
    if (found) return found;
  }
  return undefined;
}

function drawSounds(pool: Candidate[][], random: Random): Candidate[] {
  const kept: Candidate[][] = [];
  const echoes: Candidate[] = [];
  for (const forms of sample(pool, pool.length, random).map((own) => sample(own, own.length, random))) {
    if (kept.length === QUIZ_LENGTH) break;
    if (withoutEchoes([...kept, forms])) kept.push(forms);
    else echoes.push(pick(forms, random));
  }
  // A small pool is asked in full, echoes and all.
  return sample([...(withoutEchoes(kept) ?? []), ...echoes].slice(0, QUIZ_LENGTH), QUIZ_LENGTH, random);
}

function toQuestion(kind: QuizQuestion['kind'], right: Candidate, choices: Candidate[]): QuizQuestion {
  const partsOf = ({ item, parts }: Candidate): Part[] =>
    kind === 'match' ? [{ skill: handwritingSkill(item.itemId), value: item.itemId }] : parts;
  const slipsOf = (choice: Candidate): Slip[] =>
    partsOf(right).flatMap(({ skill, value }, index) => {
      const other = partsOf(choice)[index];
      if (other?.value === value) return [];
      // A word taken for another was not read; the two are not mixed up.
      return right.item.itemType === 'word' ? { skill } : { skill, takenFor: other?.skill };
    });
  const options = choices.map((choice) => ({
    id: choice.id,
    said: choice.said,
    shows: choice.shows,
    slips: slipsOf(choice),
  }));
  const skills = [...new Set(options.flatMap(({ slips }) => slips.map(({ skill }) => skill)))];
  return { kind, item: itemRef(right.item), skills, said: right.said, options, rightId: right.id };
}

/** What a quiz asks, in order. */
export function drawAsked({ type, pool, items }: QuizSource, random: Random): Candidate[] {
  const forms = (item: CourseItem): Candidate[] => candidatesFor(item, type, items);
  return type === 'sounds' ? drawSounds(pool.map(forms), random) : sample(pool, QUIZ_LENGTH, random).flatMap(forms);
}

const choicesByQuizType = perRecord<CourseItem[], Partial<Record<QuizType, Candidate[]>>>(() => ({}));

/** Questions are drawn as their turns come, so that Start waits for only one. */
export function drawQuestion(right: Candidate, source: QuizSource, random: Random): QuizQuestion {
  const { type, pool, items, handwritingChance } = source;
  const deck = items[right.item.itemType];
  const sameType = (choicesByQuizType(deck)[type] ??= deck.flatMap((item) => candidatesFor(item, type, items)));
  const inPool = new Set(pool);
  const own = sameType.filter(({ item }) => inPool.has(item));
  const choices = sample(drawOptions(right, own, sameType, random), OPTION_COUNT, random);
  const isHandwritten = (type === 'letters' || type === 'finals') && random() < handwritingChance(right.item);
  return toQuestion(type === 'sounds' ? 'hear' : isHandwritten ? 'match' : 'read', right, choices);
}
