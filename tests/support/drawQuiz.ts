import { itemsByType } from '../../src/services/catalogue/catalogue';
import { drawAsked, drawQuestion } from '../../src/utils/quiz/drawQuiz';

/** All of a quiz's questions at once. */
export function drawQuiz(type, pool, random, handwritingChance = () => 0) {
  const source = { type, pool, items: itemsByType, handwritingChance };
  return drawAsked(source, random).map((right) => drawQuestion(right, source, random));
}
