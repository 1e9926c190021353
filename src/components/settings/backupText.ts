import moment from 'moment';
import { findItem, findLesson } from '../../services/catalogue/catalogue';
import type { Backup } from '../../services/storage/backup';
import { MAX_FILE_MB, type FileFault, type RestoreOutcome } from '../../services/store/backupThunks';
import { now } from '../../services/store/clock';
import type { OwnText } from '../../utils/progress/textRecords';
import type { Tables } from '../../utils/progress/userData';
import { sumAttempts } from '../../utils/quiz/scoring';
import { titleOf } from '../../utils/reader/title';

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

function listOf(parts: string[]): string {
  return [parts.slice(0, -1).join(', '), ...parts.slice(-1)].filter(Boolean).join(' and ');
}

function countsOf(counts: Count[]): string {
  return listOf(
    counts.filter(([count]) => count > 0).map(([count, one, many]) => `${count} ${count > 1 ? many : one}`),
  );
}

export const nameTexts = (texts: OwnText[]): string => listOf(texts.map((text) => `“${titleOf(text)}”`));

/** What was done at the times that count, or empty if nothing was. Like the other screens, it counts no unknown id. */
function describeWork(
  { lessons, progress, quizAttempts, studyDays, favorites, ownTexts }: Tables,
  counts: (time: string) => boolean,
): string {
  const isCounted = (time?: string | null): boolean => counts(time ?? '');
  const finished = Object.values(lessons).filter(({ lessonId, finishedAt }) => finishedAt && findLesson(lessonId));
  const learned = Object.values(progress).filter((record) => record.learned && findItem(record.itemId));
  const starred = favorites.filter(({ itemId, addedAt }) => findItem(itemId) && isCounted(addedAt));
  const texts = ownTexts.filter(({ addedAt }) => isCounted(addedAt));
  return countsOf([
    [finished.filter(({ finishedAt }) => isCounted(finishedAt)).length, 'finished lesson', 'finished lessons'],
    [learned.filter(({ learnedAt }) => isCounted(learnedAt)).length, 'learned card', 'learned cards'],
    [sumAttempts(quizAttempts.filter(({ finishedAt }) => isCounted(finishedAt))).quizzes, 'quiz', 'quizzes'],
    [starred.length, 'favorite', 'favorites'],
    [texts.length, `text of your own (${nameTexts(texts)})`, `texts of your own (${nameTexts(texts)})`],
    [studyDays.filter(isCounted).length, 'study day', 'study days'],
  ]);
}

export const describeProgress = (tables: Tables): string => describeWork(tables, () => true) || 'no progress';

/** For a step that keeps nothing of what is here. Edits and reviews have no time to count them by. */
export function describeLoss(tables: Tables): string {
  const work = describeWork(tables, (time) => time >= (tables.lastRestore.restoredAt ?? '') && time <= now());
  return `Anything done since the last restore will be lost for good${work && `, including ${work}`}.`;
}

export function describeDamage({ damagedRecords, damagedTables }: Backup): string | undefined {
  const list = countsOf([
    [damagedRecords, 'record', 'records'],
    [damagedTables, 'whole list', 'whole lists'],
  ]);
  return list ? `The copy is damaged: ${list} can’t be read, and will be left out.` : undefined;
}
