import type { ItemType } from './course';
import { itemRef, type CourseItem, type ItemsByType } from './courseItem';
import { OPTION_COUNT, QUIZ_LENGTH, type Question, type QuizType } from './quiz';
import { choicesFor, type Choice } from './quizChoices';
import { pick, sample, type Random } from './random';

const consonantOf = (choice?: Choice): string | undefined => choice?.option.label?.slice(0, -1);
const vowelOf = (choice?: Choice): string | undefined => choice?.option.label?.slice(-1);

/**
 * Syllable options are two consonants by two vowels (ba, bi, ma, mi), so the learner must read both parts,
 * and the right one can't be spotted as the one most like the others.
 */
function completesSquare(candidate: Choice, [right, sameConsonant, sameVowel]: Choice[]): boolean {
  if (!sameConsonant) return consonantOf(candidate) === consonantOf(right);
  if (!sameVowel) return vowelOf(candidate) === vowelOf(right);
  return consonantOf(candidate) === consonantOf(sameVowel) && vowelOf(candidate) === vowelOf(sameConsonant);
}

function drawQuestion(item: CourseItem, right: Choice, candidates: Choice[], random: Random): Question {
  const chosen = [right];
  while (chosen.length < OPTION_COUNT) {
    const taken = new Set([right.alsoRight, ...chosen.flatMap(({ answers }) => answers)]);
    const fair = candidates.filter(
      (candidate) =>
        !candidate.answers.some((answer) => taken.has(answer)) &&
        (item.itemType !== 'syllable' || completesSquare(candidate, chosen)),
    );
    chosen.push(pick(fair, random));
  }
  const options = sample(chosen, OPTION_COUNT, random).map(({ option }) => option);
  return { ...itemRef(item), prompt: right.prompt, options };
}

/** Questions come from `pool`; wrong options come from all `items` of the question's type. */
export function drawQuiz(type: QuizType, pool: CourseItem[], items: ItemsByType, random: Random): Question[] {
  const candidates: Partial<Record<ItemType, Choice[]>> = {};
  return sample(pool, QUIZ_LENGTH, random).map((item) => {
    const sameType = (candidates[item.itemType] ??= items[item.itemType].flatMap((other) =>
      choicesFor(other, type, items),
    ));
    return drawQuestion(item, pick(choicesFor(item, type, items), random), sameType, random);
  });
}
