import { itemsByType } from '../../src/services/catalogue/catalogue';
import { course } from '../../src/services/catalogue/course';
import type { CourseItem } from '../../src/utils/course/courseItem';
import { drawAsked, drawQuestion, type QuizSource } from '../../src/utils/quiz/drawQuiz';
import type { QuizQuestion, QuizType } from '../../src/utils/quiz/quiz';
import type { Random } from '../../src/utils/random';

/** All of a quiz's questions at once. */
export function drawQuiz(
  type: QuizType,
  pool: CourseItem[],
  random: Random,
  handwritingChance: QuizSource['handwritingChance'] = () => 0,
): QuizQuestion[] {
  const source = { type, pool, course, items: itemsByType, handwritingChance };
  return drawAsked(source, random).map((right) => drawQuestion(right, source, random));
}
