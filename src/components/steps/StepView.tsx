import type { ReactElement } from 'react';
import { getLine, getWord } from '../../services/catalogue/catalogue';
import type { Step } from '../../utils/lesson/step';
import { useStage } from '../exercise/useStage';
import { PassageStep } from './PassageStep';
import { ExerciseStep, type ExerciseProps } from './ExerciseStep';
import { LastCheckStep } from './LastCheckStep';
import { MeetStep } from './MeetStep';
import { PairStep } from './PairStep';
import { RowStep } from './RowStep';
import { RuleStep } from './RuleStep';
import { SoundOutStep } from './SoundOutStep';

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
    case 'soundOut': {
      const word = getWord(step.wordId);
      return <SoundOutStep word={{ ...word, hebrew: step.printed ?? word.hebrew }} isPassed={isPassed} {...common} />;
    }
    case 'row':
      return <RowStep syllables={step.syllables} isPassed={isPassed} {...common} />;
    case 'wordRow':
      return <PassageStep hebrew={step.hebrew} instruction="Read each word aloud. Tap one for help." onNext={onNext} />;
    case 'line': {
      const { hebrew, words, meaning } = getLine(step.lineId);
      const ipa = words.map((word) => word.ipa).join(' ');
      return <PassageStep hebrew={hebrew} translation={meaning} ipa={ipa} onNext={onNext} />;
    }
    case 'passage':
      return <PassageStep {...step.passage} onNext={onNext} />;
    case 'pair':
      return <PairStep skills={step.skills} {...common} />;
    case 'lastCheck':
      return <LastCheckStep {...common} />;
    case 'exercise':
      return (
        <ExerciseStep
          draw={step.draw}
          showsHow={step.showsHow}
          seed={seed}
          givenIds={givenIds}
          onAnswer={onAnswer}
          {...common}
        />
      );
  }
}
