import type { ReactElement } from 'react';
import { useAppSelector } from '../../providers/storeHooks';
import type { Backup } from '../../services/storage/backup';
import type { RestoreKind } from '../../services/store/backupThunks';
import { AppText } from '../common/AppText';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { dayAndTime, describeDamage, describeLoss, describeProgress } from './backupText';

export interface RestoreOffer {
  kind: RestoreKind;
  backup: Backup;
  /** What an earlier restore replaced, which Undo will still bring back. */
  earlier?: Backup;
}

const WORDING = {
  restore: { title: 'Restore this copy?', action: 'Restore', source: 'The copy' },
  undo: { title: 'Undo the restore?', action: 'Undo', source: 'Your progress' },
};

interface Props extends RestoreOffer {
  onCancel: () => void;
  onConfirm: () => void;
}

export function RestoreDialog({ kind, backup, earlier, onCancel, onConfirm }: Props): ReactElement {
  const { title, action, source } = WORDING[kind];
  const here = useAppSelector(describeProgress);
  const loss = useAppSelector(describeLoss);
  const date = backup.savedAt ? ` from ${dayAndTime(backup.savedAt)}` : '';
  const damage = describeDamage(backup);
  return (
    <ConfirmDialog
      title={title}
      message={`${source}${date} holds ${describeProgress(backup.tables)}.`}
      cancelLabel="Cancel"
      confirmLabel={action}
      confirmTestID="backup-confirm"
      onCancel={onCancel}
      onConfirm={onConfirm}
    >
      {damage !== undefined && <AppText color="wrong">{damage}</AppText>}
      <AppText>{`It will replace your settings and what is here now: ${here}.`}</AppText>
      {kind === 'undo' || earlier ? <AppText color="wrong">{loss}</AppText> : <AppText>You can undo this.</AppText>}
      {earlier && (
        <AppText>{`Undo will bring back what was here before your first restore: ${describeProgress(earlier.tables)}.`}</AppText>
      )}
    </ConfirmDialog>
  );
}
