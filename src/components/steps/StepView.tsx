import type { ComponentProps, ReactElement } from 'react';
import type { Step } from '../../utils/lesson/step';
import { useStage } from '../exercise/useStage';
import { ExerciseStep } from './ExerciseStep';
import { LineStep } from './LineStep';
import { MeetStep } from './MeetStep';
import { PairStep } from './PairStep';
import { RuleStep } from './RuleStep';
import { SoundOutStep } from './SoundOutStep';

type Props = { step: Step } & Omit<ComponentProps<typeof ExerciseStep>, 'draw' | 'stage'>;

export function StepView({ step, seed, showsReading, onShowsReading, onAnswer, onNext }: Props): ReactElement {
  const common = { stage: useStage({ hasFooter: true }), onNext };
  switch (step.kind) {
    case 'meet':
      return <MeetStep itemId={step.itemId} {...common} />;
    case 'rule':
      return <RuleStep ruleId={step.ruleId} {...common} />;
    case 'soundOut':
      return <SoundOutStep wordId={step.wordId} {...common} />;
    case 'line':
      return <LineStep lineId={step.lineId} {...common} />;
    case 'pair':
      return <PairStep skills={step.skills} {...common} />;
    case 'exercise':
      return <ExerciseStep draw={step.draw} {...{ seed, showsReading, onShowsReading, onAnswer }} {...common} />;
  }
}
