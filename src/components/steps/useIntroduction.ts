import { useClipsOnShow, useFeedback } from '../../providers/FeedbackProvider';
import { useReadAlong } from '../common/useReadAlong';
import { useOnArrival } from '../exercise/useOnArrival';

/** Says `clips` when a step appears, and tells a screen reader what it is. `lit` is the clip that is being said. */
export function useIntroduction(title: string, clips: string[]): { listen: () => void; lit?: number } {
  const { announce } = useFeedback();
  const { lit, say, sayUnasked } = useReadAlong(clips);
  const all = clips.map((_, index) => index);
  useClipsOnShow(clips);
  useOnArrival(() => {
    announce(title);
    sayUnasked(all);
  });
  return { lit, listen: () => say(all) };
}
