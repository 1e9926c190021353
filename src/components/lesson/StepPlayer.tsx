import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Outcome } from '../../utils/exercise';
import type { Turn } from '../../utils/lessonRun';
import { Button } from '../common/Button';
import { goBack } from '../common/navigation';
import { RunScreen } from '../exercise/RunScreen';
import { useStage } from '../exercise/useStage';
import { ExerciseStep } from './ExerciseStep';
import { LineStep } from './LineStep';
import { MeetStep } from './MeetStep';
import { PairStep } from './PairStep';
import { RuleStep } from './RuleStep';
import { SoundOutStep } from './SoundOutStep';

interface Props {
  title: string;
  turns: Turn[];
  index: number;
  onAnswer: (outcome: Outcome) => void;
  onNext: () => void;
}

/** Shows one step of a lesson or a review. Leaving asks nothing, since every answer is saved as it is given. */
export function StepPlayer({ title, turns, index, onAnswer, onNext }: Props): ReactElement {
  const stage = useStage({ hasFooter: true });
  // It lasts from step to step, as the reason for it does.
  const [showsReading, setShowsReading] = useState(false);
  const turn = turns[index];
  const step = turn?.step;
  const common = { stage, onNext };
  return (
    <RunScreen
      name="lesson"
      title={title}
      index={index}
      length={turns.length}
      leading={<Button testID="lesson-exit" kind="plain" icon="close" aria-label="Close" onPress={goBack} />}
    >
      <View key={turn?.id} testID="lesson-step" style={styles.step}>
        {step?.kind === 'meet' && <MeetStep itemId={step.itemId} {...common} />}
        {step?.kind === 'rule' && <RuleStep ruleId={step.ruleId} {...common} />}
        {step?.kind === 'soundOut' && <SoundOutStep wordId={step.wordId} {...common} />}
        {step?.kind === 'line' && <LineStep lineId={step.lineId} {...common} />}
        {step?.kind === 'pair' && <PairStep skills={step.skills} {...common} />}
        {turn && step?.kind === 'exercise' && (
          <ExerciseStep
            draw={step.draw}
            seed={turn.seed}
            showsReading={showsReading}
            onShowsReading={setShowsReading}
            onAnswer={onAnswer}
            {...common}
          />
        )}
      </View>
    </RunScreen>
  );
}

const styles = StyleSheet.create({ step: { flex: 1 } });
