import { afterPaint } from '../platform/afterPaint';
import type { ClipPlayer, SequenceHandlers } from './audio';
import { CHIMES } from './clips';
import { playHaptic, type Haptic } from './haptics';
import { studied } from '../store/events';
import type { OpenStore } from '../store/store';

export interface Message {
  text: string;
  action?: { label: string; onPress: () => void };
}

export interface Feedback {
  /** Plays pronunciations in turn, whatever the settings. Hearing them counts as studying. */
  speak: (clips: string | string[], on?: SequenceHandlers) => void;
  hush: () => void;
  /** A haptic and a chime, as the settings allow, and then the Hebrew. `on` hears nothing of the chime. */
  judge: (correct: boolean, thenSay?: string[], on?: SequenceHandlers) => void;
  /** Gets ready for clips that may be asked for soon. */
  prepare: (clips: string[]) => void;
  tap: () => void;
  tell: (text: string, action?: Message['action']) => void;
}

export function createFeedback(
  store: OpenStore['store'],
  player: ClipPlayer,
  show: (message: Message) => void,
): Feedback {
  const haptic = (kind: Haptic): void => {
    if (store.getState().settings.hapticsOn) afterPaint(() => playHaptic(kind));
  };

  const play = (chimes: string[], speech: string[], on: SequenceHandlers = {}): void =>
    player.play([...chimes, ...speech], {
      clip: (index) => index >= chimes.length && on.clip?.(index - chimes.length),
      failure: (index) => {
        if (index < chimes.length) return;
        show({ text: 'Sound unavailable for this item' });
        on.failure?.(index - chimes.length);
      },
      end: on.end,
      cancel: on.cancel,
    });

  return {
    speak: (clips, on) => {
      play([], [clips].flat(), on);
      afterPaint(() => store.dispatch(studied()));
    },
    hush: () => player.cancel(),
    judge: (correct, thenSay = [], on) => {
      const verdict = correct ? 'right' : 'wrong';
      haptic(verdict);
      play(store.getState().settings.soundsOn ? [CHIMES[verdict]] : [], thenSay, on);
    },
    prepare: (clips) => afterPaint(() => player.prepare(clips)),
    tap: () => haptic('tap'),
    tell: (text, action) => show({ text, action }),
  };
}
