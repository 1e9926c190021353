import { Activity, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Fresh } from '../../providers/TapGuard';
import type { Outcome } from '../../utils/exercise/grade';
import type { Turn } from '../../utils/lesson/lessonRun';
import { Button } from '../common/Button';
import { goBack } from '../navigation/navigation';
import { useHushOnLeaving } from '../common/useHushOnLeaving';
import { RunScreen } from '../exercise/RunScreen';
import { StepView } from './StepView';

interface Props {
  title: string;
  turns: Turn[];
  index: number;
  onAnswer: (outcome: Outcome) => void;
  onNext: () => void;
}

const CLOSE = <Button testID="lesson-exit" kind="plain" icon="close" aria-label="Close" onPress={goBack} />;

/**
 * Shows one step of a lesson or a review, with the next drawn unseen behind it, so that Next has only to uncover it.
 * Leaving asks nothing, since every answer is saved as it is given.
 */
export function StepPlayer({ title, turns, index, onAnswer, onNext }: Props): ReactElement {
  // It lasts from step to step, as the reason for it does.
  const [showsReading, setShowsReading] = useState(false);

  useHushOnLeaving(index);

  return (
    <RunScreen name="lesson" title={title} index={index} length={turns.length} leading={CLOSE}>
      {turns.slice(index, index + 2).map(({ id, step, seed }, ahead) => (
        <Activity key={id} mode={ahead > 0 ? 'hidden' : 'visible'}>
          <View testID="lesson-step" collapsable={false} aria-hidden={ahead > 0} style={styles.step}>
            <Fresh>
              <StepView
                step={step}
                seed={seed}
                showsReading={showsReading}
                onShowsReading={setShowsReading}
                onAnswer={onAnswer}
                onNext={onNext}
              />
            </Fresh>
          </View>
        </Activity>
      ))}
    </RunScreen>
  );
}

const styles = StyleSheet.create({ step: { flex: 1 } });
