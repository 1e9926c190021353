import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFeedback } from '../../providers/FeedbackProvider';
import { useAppDispatch, useAppSelector } from '../../providers/storeHooks';
import { SPACE } from '../../providers/theme';
import { useColors } from '../../providers/ThemeProvider';
import type { Backup } from '../../services/storage/backup';
import { readEarlierWork } from '../../services/store/backupThunks';
import { resetProgress, type ResetOutcome } from '../../services/store/resetProgress';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import Icon from '../common/Icon';
import { Tappable } from '../common/Tappable';
import { describeProgress, nameTexts } from './backupText';

const OUTCOMES: Record<ResetOutcome, string> = {
  done: 'Your progress has been reset.',
  unfinished: 'The reset could not be saved yet. The app will keep trying.',
  refused: 'Nothing was erased, because the app can’t save for now. See the notice at the top.',
};

export function ResetProgress(): ReactElement {
  const colors = useColors();
  const dispatch = useAppDispatch();
  const { tell } = useFeedback();
  const [step, setStep] = useState<'closed' | 'choose' | 'confirm'>('closed');
  const [includeFavorites, setIncludeFavorites] = useState(false);
  const ownTexts = useAppSelector((state) => state.ownTexts);
  const [earlier, setEarlier] = useState<Backup>();
  const open = async (): Promise<void> => {
    setEarlier(await dispatch(readEarlierWork()));
    setStep('choose');
  };
  const collections = earlier ? 'The favorites and texts that are here now' : 'Your favorites and your own texts';
  const fate = includeFavorites
    ? `erased too${ownTexts.length > 0 ? `, including ${nameTexts(ownTexts)}` : ''}`
    : 'kept';
  const close = (): void => {
    setStep('closed');
    setIncludeFavorites(false);
  };

  const steps = {
    choose: {
      title: 'Reset progress?',
      message: `This clears your lessons, reviews, learned marks, quiz results, study days and the places where you stopped. ${collections} are kept, unless you erase them too.`,
      cancelLabel: 'Cancel',
      confirmLabel: 'Continue',
      onConfirm: () => setStep('confirm'),
    },
    confirm: {
      title: 'Are you sure?',
      message: `This can’t be undone. ${collections} will be ${fate}.`,
      cancelLabel: 'Cancel',
      confirmLabel: 'Reset',
      onConfirm: () => {
        close();
        void dispatch(resetProgress(includeFavorites)).then((outcome) => tell(OUTCOMES[outcome]));
      },
    },
  };

  return (
    <>
      <Button kind="danger" icon="trash-can-outline" label="Reset progress" onPress={() => void open()} />
      {step !== 'closed' && (
        <ConfirmDialog {...steps[step]} onCancel={close}>
          {earlier && (
            <AppText color="wrong">
              {`What was here before the restore will be lost for good: ${describeProgress(earlier.tables)}. To get it back, choose “Undo the restore” first.`}
            </AppText>
          )}
          {step === 'choose' && (
            <Tappable
              role="checkbox"
              aria-checked={includeFavorites}
              onPress={() => setIncludeFavorites(!includeFavorites)}
              style={styles.checkbox}
            >
              <Icon name={includeFavorites ? 'checkbox-marked' : 'checkbox-blank-outline'} color={colors.accent} />
              <AppText style={styles.label}>Also erase favorites and my own texts</AppText>
            </Tappable>
          )}
        </ConfirmDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  label: { flex: 1 },
});
