import { useState } from 'react';
import { useFeedback } from '../../providers/FeedbackProvider';

export interface ReadAlong {
  /** The part that is being said. */
  lit?: number;
  say: (indices: number[]) => void;
}

/** Says some of `parts` in turn, each by its clips, and lights each while it sounds. */
export function useReadAlong(parts: string[][]): ReadAlong {
  const { speak } = useFeedback();
  const [lit, setLit] = useState<number>();
  const unlight = (): void => setLit(undefined);
  return {
    lit,
    say: (indices) => {
      const clips = indices.flatMap((index) => parts[index]?.map((clip) => ({ clip, index })) ?? []);
      speak(
        clips.map(({ clip }) => clip),
        { clip: (position) => setLit(clips[position]?.index), end: unlight, cancel: unlight },
      );
      setLit(indices[0]);
    },
  };
}
