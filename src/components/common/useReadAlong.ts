import { useState } from 'react';
import { useFeedback } from '../../providers/FeedbackProvider';

export interface ReadAlong {
  /** The clip that is being said. */
  lit?: number;
  /** For a Listen button. */
  say: (indices: number[]) => void;
  /** For all other speech. It is silent while the learner can't listen. */
  sayUnasked: ReadAlong['say'];
}

/** Says some of `clips` in turn, and lights each while it sounds. */
export function useReadAlong(clips: string[]): ReadAlong {
  const { speak, speakUnasked, hush } = useFeedback();
  const [lit, setLit] = useState<number>();
  const unlight = (): void => setLit(undefined);
  const sayWith = (voice: typeof speak, indices: number[]): void => {
    // The last sequence puts its light out as it is cancelled, so that must come before this one's is lit.
    hush();
    setLit(indices[0]);
    voice(
      indices.flatMap((index) => clips[index] ?? []),
      { clip: (position) => setLit(indices[position]), end: unlight, cancel: unlight },
    );
  };
  return { lit, say: (indices) => sayWith(speak, indices), sayUnasked: (indices) => sayWith(speakUnasked, indices) };
}
