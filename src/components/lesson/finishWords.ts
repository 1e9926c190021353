import type { Lesson } from '../../utils/course/course';
import { isPass, type Ending } from '../../utils/lesson/score';
import { quoted } from '../../utils/quoted';

/** Kind, but no praise. Review says it too. */
export const NOT_YET = 'This takes practice';
export const GETS_EASIER = 'It gets easier each time.';

interface Standing extends Ending {
  next: Lesson | undefined;
  /** Every other lesson is finished. */
  completesPath: boolean;
}

/** How the last check went, and what is still needed to pass it. */
function lastCheckReport({ score, lastCheck }: Ending): string[] {
  if (!lastCheck) return [];
  const read = `You read ${lastCheck.right} of ${lastCheck.asked} made-up words.`;
  if (lastCheck.blindSpotIds.length > 0) return [read, 'To pass, miss no sign twice.'];
  return isPass(score) ? [read] : [read, 'That is enough, but too much was missed before them.'];
}

export function finishWords({ next, completesPath, ...ending }: Standing): { title: string; message: string } {
  const { score, lastCheck } = ending;
  const say = (title: string, ...more: string[]): { title: string; message: string } => ({
    title,
    message: [...lastCheckReport(ending), ...more].join(' '),
  });
  if (!isPass(score)) return say(NOT_YET, GETS_EASIER);
  if (lastCheck?.blindSpotIds.length) return say('Nearly there');
  return say(
    lastCheck ? 'You can read Hebrew!' : 'Well done!',
    ...(completesPath ? ['You have finished the whole path.'] : []),
    next ? `Next comes ${quoted(next.title)}.` : 'Next come the stories.',
  );
}
