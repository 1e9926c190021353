import { use, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IsUpcomingContext, UNSEEN } from '../../providers/upcoming';
import { View } from '../../services/elements';
import type { Outcome } from '../../utils/exercise/exercise';
import type { Turn } from '../../utils/lesson/lessonRun';
import { Button } from '../common/Button';
import { goBack } from '../navigation/navigation';
import { useAfterPaint } from '../common/useAfterPaint';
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
  const isRehearsed = use(IsUpcomingContext);
  const arrivedAt = useAfterPaint(index);
  const drawsAheadOf = useAfterPaint(arrivedAt, -1);
  useHushOnLeaving(index);
  const drawn = turns.slice(index, index + (drawsAheadOf === index ? 2 : 1));
  return (
    <RunScreen name="lesson" title={title} index={index} length={turns.length} leading={CLOSE}>
      <View style={styles.steps}>
        {drawn.map(({ id, step, seed }, ahead) => {
          const isUpcoming = isRehearsed || index + ahead !== arrivedAt;
          return (
            <View
              key={id}
              testID={isUpcoming ? undefined : 'lesson-step'}
              collapsable={false}
              aria-hidden={ahead > 0}
              style={[StyleSheet.absoluteFill, ahead > 0 && UNSEEN]}
            >
              <IsUpcomingContext value={isUpcoming}>
                <StepView
                  step={step}
                  seed={seed}
                  showsReading={showsReading}
                  onShowsReading={setShowsReading}
                  onAnswer={onAnswer}
                  onNext={onNext}
                />
              </IsUpcomingContext>
            </View>
          );
        })}
      </View>
    </RunScreen>
  );
}

const styles = StyleSheet.create({ steps: { flex: 1 } });
