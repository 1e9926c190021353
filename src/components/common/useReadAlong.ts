import { useState } from 'react';
import { useFeedback } from '../../providers/FeedbackProvider';
import type { Spoken } from '../../utils/course/course';

export interface ReadAlong {
  /** The part that is being said. */
  lit?: number;
  say: (indices: number[]) => void;
}

/** Says some of `parts` in turn, and lights each while it sounds. */
export function useReadAlong(parts: Spoken[]): ReadAlong {
  const { speak } = useFeedback();
  const [lit, setLit] = useState<number>();
  const unlight = (): void => setLit(undefined);
  return {
    lit,
    say: (indices) => {
      speak(
        indices.flatMap((index) => parts[index]?.audioAsset ?? []),
        { clip: (position) => setLit(indices[position]), end: unlight, cancel: unlight },
      );
      setLit(indices[0]);
    },
  };
}
