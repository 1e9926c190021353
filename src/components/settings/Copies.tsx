import { useState, type ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../providers/storeHooks';
import { useNow } from '../../providers/useNow';
import { announce } from '../../services/feedback/screenReader';
import { pickCopy, readUndoCopy, restoreCopy, saveCopy } from '../../services/store/backupThunks';
import { daysBetween, studyDay } from '../../utils/progress/studyDays';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { REFUSALS, type Refusal } from './backupText';
import { RestoreDialog, type RestoreOffer } from './RestoreDialog';

/** Any later, an Undo would be likelier to lose work than to save it. */
const UNDO_DAYS = 7;

const DONE = { restore: 'The copy has been restored.', undo: 'Your progress is as it was before the restore.' };

interface Report {
  text: string;
  isFailure: boolean;
}

/** Saves a copy and restores one. What came of it stays on the page, since a passing message could take Undo with it. */
export function Copies(): ReactElement {
  const dispatch = useAppDispatch();
  const isPaused = useAppSelector((state) => state.storageStatus.saving === 'paused');
  const restoredAt = useAppSelector((state) => state.lastRestore.restoredAt);
  const today = studyDay(useNow());
  const [offer, setOffer] = useState<RestoreOffer>();
  const [report, setReport] = useState<Report>();

  const say = (text: string, isFailure = false): void => {
    setReport({ text, isFailure });
    announce(text);
  };
  const refuse = (refusal: Refusal): void => say(`${REFUSALS[refusal]} Nothing has changed.`, true);

  const save = (): void =>
    void dispatch(saveCopy()).then(
      (name) => say(`The copy is called ${name}.${isPaused ? ' It lacks whatever the app could not read.' : ''}`),
      () => say('The copy could not be made. Check that this device has free space, and try again.', true),
    );

  const pick = async (): Promise<void> => {
    setReport(undefined);
    const backup = await pickCopy();
    if (typeof backup === 'string') refuse(backup);
    else if (backup) setOffer({ kind: 'restore', backup });
  };

  const offerUndo = async (time: string): Promise<void> => {
    const backup = await dispatch(readUndoCopy(time));
    if (backup) setOffer({ kind: 'undo', backup });
    else refuse('undoLost');
  };

  const restore = async ({ kind, backup }: RestoreOffer): Promise<void> => {
    setOffer(undefined);
    const outcome = await dispatch(restoreCopy(backup, kind));
    if (outcome === 'done') say(DONE[kind]);
    else refuse(outcome);
  };

  return (
    <>
      <Button testID="backup-save" icon="content-save-outline" label="Save a copy" onPress={save} />
      <Button testID="backup-restore" icon="folder-open-outline" label="Restore a copy" onPress={() => void pick()} />
      {report && <AppText color={report.isFailure ? 'wrong' : 'ink'}>{report.text}</AppText>}
      {restoredAt !== null && daysBetween(studyDay(new Date(restoredAt)), today) <= UNDO_DAYS && (
        <Button
          testID="backup-undo"
          icon="history"
          label="Undo the restore"
          onPress={() => void offerUndo(restoredAt)}
        />
      )}
      {offer && <RestoreDialog {...offer} onCancel={() => setOffer(undefined)} onConfirm={() => void restore(offer)} />}
    </>
  );
}
