import type { ReactElement } from 'react';
import { useAppSelector } from '../../providers/storeHooks';
import type { Backup } from '../../services/storage/backup';
import type { RestoreKind } from '../../services/store/backupThunks';
import { AppText } from '../common/AppText';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { dayAndTime, describeDamage, describeProgress } from './backupText';

export interface RestoreOffer {
  kind: RestoreKind;
  backup: Backup;
}

const WORDING = {
  restore: { title: 'Restore this copy?', action: 'Restore', source: 'The copy', after: 'You can undo this.' },
  undo: {
    title: 'Undo the restore?',
    action: 'Undo',
    source: 'Your progress',
    after: 'Anything done since the restore will be lost.',
  },
};

interface Props extends RestoreOffer {
  onCancel: () => void;
  onConfirm: () => void;
}

export function RestoreDialog({ kind, backup, onCancel, onConfirm }: Props): ReactElement {
  const { title, action, source, after } = WORDING[kind];
  const here = useAppSelector(describeProgress);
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
      <AppText>{`It will replace your settings and what is here now: ${here}. ${after}`}</AppText>
    </ConfirmDialog>
  );
}
