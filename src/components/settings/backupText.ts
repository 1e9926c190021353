import moment from 'moment';
import { findItem, findLesson } from '../../services/catalogue/catalogue';
import type { Backup } from '../../services/storage/backup';
import { MAX_FILE_MB, type FileFault, type RestoreOutcome } from '../../services/store/backupThunks';
import type { Tables } from '../../utils/progress/userData';
import { sumAttempts } from '../../utils/quiz/scoring';

export type Refusal = FileFault | Exclude<RestoreOutcome, 'done'> | 'undoLost';

const CHOOSE = 'Choose a file made with “Save a copy”.';

export const REFUSALS: Record<Refusal, string> = {
  empty: `That file is empty. ${CHOOSE}`,
  notText: `That file is a picture, or something else that is not UTF-8 text. ${CHOOSE}`,
  broken: 'That file is cut short or damaged. Get it again from where you keep it, or choose another copy.',
  foreign: `That file is not a copy from this app. ${CHOOSE}`,
  tooLarge: `That file is over ${MAX_FILE_MB} MB, too large to be a copy. ${CHOOSE}`,
  holdsTooMuch: 'That copy holds more than the app has room for.',
  unreadable: 'That file could not be opened. Download it to this device, and try again.',
  noRoom: 'The app could not store it. Check that this device has free space, and try again.',
  paused: 'The app can’t save for now. See the notice at the top.',
  undoLost: 'What was here before the restore can no longer be read.',
};

export const dayAndTime = (time: string): string => moment(time).format('D MMMM YYYY [at] HH:mm');

type Count = [count: number, one: string, many: string];

function listOf(counts: Count[]): string {
  const parts = counts.filter(([count]) => count > 0).map(([count, one, many]) => `${count} ${count > 1 ? many : one}`);
  return [parts.slice(0, -1).join(', '), ...parts.slice(-1)].filter(Boolean).join(' and ');
}

/** Like the other screens, it counts no record whose id is unknown. */
export function describeProgress({ lessons, progress, quizAttempts, studyDays, favorites, ownTexts }: Tables): string {
  const finished = Object.values(lessons).filter(({ lessonId, finishedAt }) => finishedAt && findLesson(lessonId));
  const learned = Object.values(progress).filter((record) => record.learned && findItem(record.itemId));
  const list = listOf([
    [finished.length, 'finished lesson', 'finished lessons'],
    [learned.length, 'learned card', 'learned cards'],
    [sumAttempts(quizAttempts).quizzes, 'quiz', 'quizzes'],
    [favorites.filter(({ itemId }) => findItem(itemId)).length, 'favorite', 'favorites'],
    [ownTexts.length, 'text of your own', 'texts of your own'],
    [studyDays.length, 'study day', 'study days'],
  ]);
  return list || 'no progress';
}

export function describeDamage({ damagedRecords, damagedTables }: Backup): string | undefined {
  const list = listOf([
    [damagedRecords, 'record', 'records'],
    [damagedTables, 'whole list', 'whole lists'],
  ]);
  return list ? `The copy is damaged: ${list} can’t be read, and will be left out.` : undefined;
}
