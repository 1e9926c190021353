import type { Settings } from '../../utils/progress/userData';
import { afterPaint } from '../platform/afterPaint';
import type { ClipPlayer, SequenceHandlers } from './audio';
import { CHIMES, isChime } from './soundEffects';
import { playHaptic, type Haptic } from './haptics';
import { announce } from './screenReader';
import { studied } from '../store/events';
import type { OpenStore } from '../store/store';

export interface Message {
  text: string;
  action?: { label: string; onPress: () => void };
}

export interface Feedback {
  /** For a Listen button: plays pronunciations in turn, whatever the settings. Hearing them counts as studying. */
  speak: (clips: string | string[], on?: SequenceHandlers) => void;
  /** For all other speech: on arrival, of a tile, in help. If the learner can't listen now, it ends at once. */
  speakUnasked: Feedback['speak'];
  hush: () => void;
  /** A haptic, a chime and then the Hebrew, each as the settings allow. */
  judge: (correct: boolean, thenSay?: string) => void;
  /** Has a screen reader say `text` once the Hebrew has ended, so that neither talks over the other. */
  announce: (text: string) => void;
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
  const settings = (): Settings => store.getState().settings;

  const haptic = (kind: Haptic): void => {
    if (settings().hapticsOn) playHaptic(kind);
  };

  const unannounced: string[] = [];
  const announceIfQuiet = async (): Promise<void> => {
    // The handler or commit that is running may yet start a clip.
    await Promise.resolve();
    if (!player.isPlaying) for (const text of unannounced.splice(0)) announce(text);
  };

  const play = (clips: string[], on: SequenceHandlers = {}): void =>
    player.play(clips, {
      ...on,
      failure: (index) => {
        if (!isChime(clips[index])) show({ text: 'Sound unavailable for this item' });
        on.failure?.(index);
      },
      end: () => {
        on.end?.();
        void announceIfQuiet();
      },
      cancel: () => {
        on.cancel?.();
        void announceIfQuiet();
      },
    });

  const speak: Feedback['speak'] = (clips, on) => {
    play([clips].flat(), on);
    if (player.isPlaying) afterPaint(() => store.dispatch(studied()));
  };

  return {
    speak,
    speakUnasked: (clips, on) => speak(settings().cannotListen ? [] : clips, on),
    hush: () => player.cancel(),
    judge: (correct, thenSay) => {
      const verdict = correct ? 'right' : 'wrong';
      const { soundsOn, cannotListen } = settings();
      haptic(verdict);
      const chime = soundsOn ? CHIMES[verdict] : undefined;
      play(cannotListen ? [] : [chime, thenSay].filter((clip) => clip !== undefined));
    },
    announce: (text) => {
      unannounced.push(text);
      void announceIfQuiet();
    },
    prepare: (clips) => {
      const { soundsOn, cannotListen } = settings();
      const audible = clips.filter((clip) => !isChime(clip) || (soundsOn && !cannotListen));
      if (audible.length > 0) afterPaint(() => player.prepare(audible));
    },
    tap: () => haptic('tap'),
    tell: (text, action) => show({ text, action }),
  };
}
