import { useIsFocused } from 'expo-router';
import { createContext, useContext, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AppState, Platform, StyleSheet, View } from 'react-native';
import { ClipPlayer } from '../services/feedback/audio';
import { createFeedback, type Feedback, type Message } from '../services/feedback/feedback';
import { DeviceSpeaker } from '../services/feedback/speaker';
import { MessageBar } from './MessageBar';
import { useAppStore } from './storeHooks';

const FeedbackContext = createContext<Feedback | undefined>(undefined);

export function useFeedback(): Feedback {
  const feedback = useContext(FeedbackContext);
  if (!feedback) throw new Error('useFeedback needs a FeedbackProvider.');
  return feedback;
}

/** Names the clips that a tap on this screen can play, likeliest first, so that they start at once and whole. */
export function useClipsOnShow(clips: string[]): void {
  const { prepare } = useFeedback();
  const names = clips.join();
  const isFocused = useIsFocused();
  // Not useFocusEffect, which draws its component a second time on mounting.
  useEffect(() => {
    if (isFocused && names) prepare(names.split(','));
  }, [isFocused, names, prepare]);
}

export function FeedbackProvider({ children }: PropsWithChildren): ReactElement {
  const store = useAppStore();
  const [message, setMessage] = useState<Message & { count: number }>();
  const [player] = useState(() => new ClipPlayer(new DeviceSpeaker()));
  const [feedback] = useState(() =>
    createFeedback(store, player, (next) => setMessage((last) => ({ ...next, count: (last?.count ?? 0) + 1 }))),
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'background' && player.release());
    return () => {
      subscription.remove();
      player.release();
    };
  }, [player]);

  return (
    <FeedbackContext value={feedback}>
      {children}
      <View aria-live={Platform.OS === 'web' ? 'polite' : 'off'} style={styles.messages}>
        {message && (
          <MessageBar
            key={message.count}
            text={message.text}
            action={message.action}
            onDismiss={() => setMessage(undefined)}
          />
        )}
      </View>
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({
  messages: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
