import type { ReactElement } from 'react';
import { useAppSelector } from '../../providers/storeHooks';
import { AppText } from '../common/AppText';

const STATUSES = {
  working: 'It is saved on this device.',
  failing: 'Your latest progress is not saved yet. The app keeps trying.',
  paused: 'What you do now is not being saved. The notice at the top says what to do.',
};

export function SavingStatus(): ReactElement {
  const saving = useAppSelector((state) => state.storageStatus.saving);
  return (
    <AppText variant="caption" color={saving === 'working' ? 'fadedInk' : 'wrong'}>
      {`${STATUSES[saving]} The app has no account and collects nothing. A copy in a file keeps your progress safe, and can move it to another device.`}
    </AppText>
  );
}
