import { useState, type ReactElement } from 'react';
import { useFeedback } from '../../providers/FeedbackProvider';
import { useAppDispatch, useAppSelector } from '../../providers/storeHooks';
import { useNow } from '../../providers/useNow';
import { FILE_SAVERS, type FileSaver } from '../../services/platform/files';
import { undoableRestore } from '../../services/storage/undoCopy';
import {
  copyName,
  pickCopy,
  readEarlierWork,
  readUndoCopy,
  restoreCopy,
  saveCopy,
} from '../../services/store/backupThunks';
import { studyDay } from '../../utils/progress/studyDays';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { REFUSALS, type Refusal } from './backupText';
import { RestoreDialog, type RestoreOffer } from './RestoreDialog';

const DONE = {
  restore: 'The copy has been restored. You can undo this here for a week.',
  undo: 'Your progress is as it was before the restore.',
};

/** Undo is a button that stays and asks: a stray tap could lose or press one in a passing message. */
export function Copies(): ReactElement {
  const dispatch = useAppDispatch();
  const { tell } = useFeedback();
  const isPaused = useAppSelector((state) => state.storageStatus.saving === 'paused');
  const today = studyDay(useNow());
  const canUndo = useAppSelector((state) => undoableRestore(state, today) !== null);
  const { save, send, asksForFolder } = FILE_SAVERS;
  const [offer, setOffer] = useState<RestoreOffer>();
  const [failure, setFailure] = useState<string>();

  // The message is seen however the page is scrolled, and the line under the buttons stays to be read.
  const fail = (text: string): void => {
    setFailure(text);
    tell(text);
  };
  const refuse = (refusal: Refusal): void => fail(`${REFUSALS[refusal]} Nothing has changed.`);

  const copyBy = (saver: FileSaver): void => {
    setFailure(undefined);
    dispatch(saveCopy(saver)).then(
      (handover) => {
        if (handover === 'cancelled') return;
        const news =
          handover === 'saved'
            ? 'The copy is in the folder that you chose.'
            : `If you saved or sent a copy, its name is ${copyName()}.`;
        tell(isPaused ? `${news} It lacks whatever the app could not read.` : news);
      },
      () => fail('The copy could not be made. Check that this device has free space, and try again.'),
    );
  };

  const pick = async (): Promise<void> => {
    setFailure(undefined);
    const backup = await pickCopy();
    if (typeof backup === 'string') refuse(backup);
    else if (backup) setOffer({ kind: 'restore', backup, earlier: await dispatch(readEarlierWork()) });
  };

  const offerUndo = async (): Promise<void> => {
    const backup = await dispatch(readUndoCopy());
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
      <Button
        testID="backup-save"
        icon="content-save-outline"
        label={asksForFolder ? 'Save a copy: choose or make a folder' : 'Save a copy'}
        onPress={() => copyBy(save)}
      />
      {send && <Button testID="backup-send" icon="arrow-right" label="Send a copy" onPress={() => copyBy(send)} />}
      <Button testID="backup-restore" icon="folder-open-outline" label="Restore a copy" onPress={() => void pick()} />
      {failure !== undefined && (
        <AppText testID="backup-failure" color="wrong">
          {failure}
        </AppText>
      )}
      {canUndo && (
        <Button testID="backup-undo" icon="history" label="Undo the restore" onPress={() => void offerUndo()} />
      )}
      {offer && <RestoreDialog {...offer} onCancel={() => setOffer(undefined)} onConfirm={() => void restore(offer)} />}
    </>
  );
}
