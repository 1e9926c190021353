import { launch, wait } from './app';
import { device } from './device';
import { stoppedAt, wholePath } from './lessons';

export const PATH = wholePath();
export const SPEECH_MS = 4000;

/** Launches the app on the first step of the path that `isWanted`, and lets it speak. */
export async function openStep(isWanted, tables = {}) {
  const turn = PATH.find(isWanted);
  await launch(`/lesson/${turn.lesson.id}`, { ...stoppedAt(turn), ...tables });
  await wait(SPEECH_MS);
  return turn;
}

export const ofKind = (wanted) => (turn) => turn.kind === wanted;

/** What has been said since the last call, less the chimes. */
export const speech = () => device.heard.splice(0).filter((clip) => !clip.startsWith('effect_'));
