import type { ReactElement } from 'react';
import type { Step } from '../../utils/lesson/step';
import { useStage } from '../exercise/useStage';
import { ExerciseStep, type ExerciseProps } from './ExerciseStep';
import { LineStep } from './LineStep';
import { MeetStep } from './MeetStep';
import { PairStep } from './PairStep';
import { RowStep } from './RowStep';
import { RuleStep } from './RuleStep';
import { SoundOutStep } from './SoundOutStep';
import { StepFooter } from './StepFooter';

interface Props extends ExerciseProps {
  step: Step;
  /** The learner has come back to it, so it keeps nothing hidden. */
  isPassed: boolean;
  onNext: () => void;
}

export function StepView({ step, seed, givenIds, isPassed, onAnswer, onNext }: Props): ReactElement {
  const common = { stage: useStage({ hasFooter: true }), onNext };
  switch (step.kind) {
    case 'meet':
      return <MeetStep itemId={step.itemId} {...common} />;
    case 'rule':
      return <RuleStep ruleId={step.ruleId} {...common} />;
    case 'soundOut':
      return <SoundOutStep wordId={step.wordId} isPassed={isPassed} {...common} />;
    case 'row':
      return <RowStep syllables={step.syllables} isPassed={isPassed} {...common} />;
    case 'line':
      return <LineStep lineId={step.lineId} {...common} />;
    case 'pair':
      return <PairStep skills={step.skills} {...common} />;
    case 'exercise':
      return <ExerciseStep draw={step.draw} seed={seed} givenIds={givenIds} onAnswer={onAnswer} {...common} />;
    default:
      return <StepFooter onPress={onNext} />;
  }
}
