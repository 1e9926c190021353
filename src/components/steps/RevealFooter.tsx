import type { ReactElement } from 'react';
import { useCannotListen } from '../exercise/useCannotListen';
import { StepFooter, StepHelper } from './StepFooter';

interface Props {
  isRevealed: boolean;
  /** In silence, for a learner who can't listen. */
  onReveal: () => void;
  onListen: () => void;
  onNext: () => void;
}

/** For a step where the learner has a go first, and then finds out. */
export function RevealFooter({ isRevealed, onReveal, onListen, onNext }: Props): ReactElement {
  const cannotListen = useCannotListen();
  if (isRevealed)
    return (
      <StepFooter isAsking onPress={onNext}>
        <StepHelper icon="volume-high" name="Listen" onPress={onListen} />
      </StepFooter>
    );
  return cannotListen ? (
    <StepFooter isAsking label="Show it" icon="eye-outline" onPress={onReveal} />
  ) : (
    <StepFooter isAsking label="Hear it" icon="volume-high" onPress={onReveal} />
  );
}
