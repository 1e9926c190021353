import { Activity, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Fresh } from '../../providers/TapGuard';
import type { Turn } from '../../utils/lesson/lessonTurns';
import { Button } from '../common/Button';
import { useHushOnLeaving } from '../common/useHushOnLeaving';
import { CannotListenSwitch } from '../exercise/CannotListenSwitch';
import { RunScreen } from '../exercise/RunScreen';
import { goBack } from '../navigation/navigation';
import type { ExerciseProps } from './ExerciseStep';
import { BackContext } from './StepFooter';
import { StepView } from './StepView';

export interface Run {
  turns: Turn[];
  /** The furthest turn that has been reached. */
  index: number;
  /** By the id of their turn. */
  answers: Record<string, { chosenIds: string[] }>;
  /** Called once at most for each turn, and only for the furthest. */
  onAnswer: ExerciseProps['onAnswer'];
  onNext: () => void;
}

const CLOSE = <Button testID="lesson-exit" kind="plain" icon="close" aria-label="Close" onPress={goBack} />;
const SWITCH = <CannotListenSwitch />;

/**
 * Shows one step of a lesson or a review, with the next drawn unseen behind it, so that Next has only to uncover it.
 * Going back is only looking, and moves no place. Leaving asks nothing, since every answer is saved as it is given.
 */
export function StepPlayer({ title, turns, index, answers, onAnswer, onNext }: Run & { title: string }): ReactElement {
  const [stepsBack, setStepsBack] = useState(0);
  const shown = Math.max(0, index - stepsBack);
  useHushOnLeaving(shown);

  const back = (): void => setStepsBack((steps) => steps + 1);
  const forward = (): void => setStepsBack((steps) => Math.max(0, steps - 1));
  return (
    <RunScreen name="lesson" title={title} index={shown} length={turns.length} leading={CLOSE} trailing={SWITCH}>
      {turns.slice(shown, shown + 2).map(({ id, step, seed }, ahead) => {
        const isPassed = shown + ahead < index;
        return (
          <Activity key={id} mode={ahead > 0 ? 'hidden' : 'visible'}>
            <View testID="lesson-step" collapsable={false} aria-hidden={ahead > 0} style={styles.step}>
              <Fresh>
                <BackContext value={shown + ahead > 0 ? back : undefined}>
                  <StepView
                    step={step}
                    seed={seed}
                    givenIds={answers[id]?.chosenIds}
                    isPassed={isPassed}
                    onAnswer={onAnswer}
                    onNext={isPassed ? forward : onNext}
                  />
                </BackContext>
              </Fresh>
            </View>
          </Activity>
        );
      })}
    </RunScreen>
  );
}

const styles = StyleSheet.create({ step: { flex: 1 } });
