import type { Lesson } from '../../utils/course/course';
import { FINALE_PASS, isPass, missesCheck, type Ending } from '../../utils/lesson/score';

/** Kind, but no praise. Review says it too. */
export const NOT_YET = 'This takes practice';
export const GETS_EASIER = 'It gets easier each time.';

interface Standing extends Ending {
  next: Lesson | undefined;
  /** Every other lesson is finished. */
  completesPath: boolean;
}

/** How the last check went, and what is still needed to pass it. */
function checkWords({ score, finale, isUnseen }: Ending): string[] {
  const { right, asked } = finale;
  if (asked === 0) return [];
  const read = `You read ${right} of ${isUnseen ? `${asked} words that you had never seen` : `the last ${asked} words`}.`;
  if (right < FINALE_PASS) return [read, `You need ${FINALE_PASS} to pass this check.`];
  return isPass(score) ? [read] : [read, 'That is enough, but too much was missed before them.'];
}

export function finishWords({ next, completesPath, ...ending }: Standing): { title: string; message: string } {
  const { score, finale } = ending;
  const say = (title: string, ...more: string[]): { title: string; message: string } => ({
    title,
    message: [...checkWords(ending), ...more].join(' '),
  });
  if (!isPass(score)) return say(NOT_YET, GETS_EASIER);
  if (missesCheck(ending)) return say('Nearly there', GETS_EASIER);
  return say(
    finale.asked > 0 ? 'You can read Hebrew!' : 'Well done!',
    ...(completesPath ? ['You have finished the whole path.'] : []),
    next ? `Next comes “${next.title}”.` : 'Next come the stories.',
  );
}
