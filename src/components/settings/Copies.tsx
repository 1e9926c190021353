import { useState, type ReactElement } from 'react';
import { useFeedback } from '../../providers/FeedbackProvider';
import { useAppDispatch, useAppSelector } from '../../providers/storeHooks';
import { useNow } from '../../providers/useNow';
import { pickCopy, readUndoCopy, restoreCopy, saveCopy } from '../../services/store/backupThunks';
import { daysBetween, studyDay } from '../../utils/progress/studyDays';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { REFUSALS, type Refusal } from './backupText';
import { RestoreDialog, type RestoreOffer } from './RestoreDialog';

/** Any later, an Undo would be likelier to lose work than to save it. */
const UNDO_DAYS = 7;

const DONE = {
  restore: 'The copy has been restored. You can undo this here for a week.',
  undo: 'Your progress is as it was before the restore.',
};

/** Undo is a button that stays and asks: a stray tap could lose or press one in a passing message. */
export function Copies(): ReactElement {
  const dispatch = useAppDispatch();
  const { tell } = useFeedback();
  const isPaused = useAppSelector((state) => state.storageStatus.saving === 'paused');
  const restoredAt = useAppSelector((state) => state.lastRestore.restoredAt);
  const today = studyDay(useNow());
  const [offer, setOffer] = useState<RestoreOffer>();
  const [failure, setFailure] = useState<string>();

  // The message is seen however the page is scrolled, and the line under the buttons stays to be read.
  const fail = (text: string): void => {
    setFailure(text);
    tell(text);
  };
  const refuse = (refusal: Refusal): void => fail(`${REFUSALS[refusal]} Nothing has changed.`);

  const save = (): void => {
    setFailure(undefined);
    dispatch(saveCopy()).then(
      (name) => tell(`The copy is called ${name}.${isPaused ? ' It lacks whatever the app could not read.' : ''}`),
      () => fail('The copy could not be made. Check that this device has free space, and try again.'),
    );
  };

  const pick = async (): Promise<void> => {
    setFailure(undefined);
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
    setFailure(undefined);
    const outcome = await dispatch(restoreCopy(backup, kind));
    if (outcome === 'done') tell(DONE[kind]);
    else refuse(outcome);
  };

  return (
    <>
      <Button testID="backup-save" icon="content-save-outline" label="Save a copy" onPress={save} />
      <Button testID="backup-restore" icon="folder-open-outline" label="Restore a copy" onPress={() => void pick()} />
      {failure !== undefined && (
        <AppText testID="backup-failure" color="wrong">
          {failure}
        </AppText>
      )}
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
