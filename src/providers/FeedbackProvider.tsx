import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { afterPaint } from '../services/afterPaint';
import { ClipPlayer, EFFECTS } from '../services/audio';
import { playHaptic, type Haptic } from '../services/haptics';
import { useAppStore } from './storeHooks';
import { TARGET } from './theme';

const MESSAGE_MS = 3500;

export interface Feedback {
  /** Plays a pronunciation, whatever the settings. */
  speak: (audioAsset: string) => void;
  tap: () => void;
  judge: (correct: boolean) => void;
  tell: (message: string) => void;
}

const FeedbackContext = createContext<Feedback | undefined>(undefined);

export function useFeedback(): Feedback {
  const feedback = useContext(FeedbackContext);
  if (!feedback) throw new Error('useFeedback needs a FeedbackProvider.');
  return feedback;
}

export function FeedbackProvider({ children }: PropsWithChildren): ReactElement {
  const store = useAppStore();
  const { top } = useSafeAreaInsets();
  const [player] = useState(() => new ClipPlayer());
  const [message, setMessage] = useState<string>();
  useEffect(() => () => player.release(), [player]);

  const feedback = useMemo((): Feedback => {
    const haptic = (kind: Haptic): void => {
      if (store.getState().settings.hapticsOn) playHaptic(kind);
    };
    return {
      speak: (audioAsset) => void player.play(audioAsset, () => setMessage('Sound unavailable for this item')),
      tap: () => haptic('tap'),
      judge: (correct) =>
        afterPaint(() => {
          const verdict = correct ? 'right' : 'wrong';
          haptic(verdict);
          if (store.getState().settings.soundsOn) void player.play(EFFECTS[verdict]);
        }),
      tell: setMessage,
    };
  }, [player, store]);

  return (
    <FeedbackContext value={feedback}>
      {children}
      {message !== undefined && (
        <Snackbar
          visible
          key={message}
          duration={MESSAGE_MS}
          onDismiss={() => setMessage(undefined)}
          wrapperStyle={[styles.snackbar, { top: top + TARGET }]}
        >
          {message}
        </Snackbar>
      )}
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({
  // At the top, because the controls and a quiz's options are at the bottom.
  snackbar: { bottom: 'auto', maxWidth: 480, alignSelf: 'center', pointerEvents: 'none' },
});
