import { useClipsOnShow, useFeedback } from '../../providers/FeedbackProvider';
import { useOnArrival } from '../exercise/useOnArrival';

/** Says `clips` when a step appears, and tells a screen reader what it is. Returns a function that says them again. */
export function useIntroduction(title: string, clips: string[]): () => void {
  const { speak, speakUnasked, announce } = useFeedback();
  useClipsOnShow(clips);
  useOnArrival(() => {
    announce(title);
    speakUnasked(clips);
  });
  return () => speak(clips);
}
