import type { Lesson } from '../../utils/course/course';
import { FINALE_PASS, isPass } from '../../utils/lesson/score';
import type { Ending } from './useLessonRun';

/** Kind, but no praise. Review says it too. */
export const NOT_YET = 'This takes practice';

interface Standing extends Ending {
  next: Lesson | undefined;
  /** Every other lesson is finished. */
  completesPath: boolean;
}

export function finishWords({ score, finale, next, completesPath }: Standing): { title: string; message: string } {
  const newWords = finale.asked > 0 && `You read ${finale.right} of ${finale.asked} words that you had never seen.`;
  const sentences = (...all: (string | false)[]): string => all.filter(Boolean).join(' ');
  if (!isPass(score)) return { title: NOT_YET, message: sentences(newWords, 'It gets easier each time.') };
  return {
    title: finale.right >= FINALE_PASS ? 'You can read Hebrew!' : 'Well done!',
    message: sentences(
      newWords,
      completesPath && 'You have finished the whole path.',
      next ? `Next comes “${next.title}”.` : 'Next come the stories.',
    ),
  };
}
