import { useState } from 'react';
import { useFeedback } from '../../providers/FeedbackProvider';

export interface ReadAlong {
  /** The part that is being said. */
  lit?: number;
  /** For a Listen button. */
  say: (indices: number[]) => void;
  /** For all other speech. It is silent while the learner can't listen. */
  sayUnasked: ReadAlong['say'];
}

/** Says some of `parts` in turn, each by its clips, and lights each while it sounds. */
export function useReadAlong(parts: string[][]): ReadAlong {
  const { speak, speakUnasked, hush } = useFeedback();
  const [lit, setLit] = useState<number>();
  const unlight = (): void => setLit(undefined);
  const sayWith = (voice: typeof speak, indices: number[]): void => {
    const clips = indices.flatMap((index) => parts[index]?.map((clip) => ({ clip, index })) ?? []);
    // The last sequence puts its light out as it is cancelled, so that must come before this one's is lit.
    hush();
    setLit(clips[0]?.index);
    voice(
      clips.map(({ clip }) => clip),
      { clip: (position) => setLit(clips[position]?.index), end: unlight, cancel: unlight },
    );
  };
  return { lit, say: (indices) => sayWith(speak, indices), sayUnasked: (indices) => sayWith(speakUnasked, indices) };
}
