import { useState, type ReactElement } from 'react';
import { useClipsOnShow, useFeedback } from '../../providers/FeedbackProvider';
import { announce } from '../../services/feedback/screenReader';
import { grade, type Outcome } from '../../utils/exercise/grade';
import { saidBy, withTileMoved, type Exercise } from '../../utils/exercise/exercise';
import { seededRandom, type Random } from '../../utils/random';
import { ChoiceView } from '../exercise/ChoiceView';
import type { Box } from '../exercise/fitText';
import type { StatusLine } from '../exercise/Status';
import { useOnArrival } from '../exercise/useOnArrival';
import { TASK_ICONS, verdictLine } from '../exercise/verdict';
import { AnswerReveal } from '../exercise/AnswerReveal';
import { BuildView } from '../exercise/BuildView';
import { StepFooter, StepHelper, type StepProps } from './StepFooter';

const COMPARE: StatusLine = { text: 'Not quite. Tap each to hear it.', icon: 'lightbulb-on-outline', color: 'ink' };
const INSTRUCTIONS: Record<Exercise['kind'], string> = {
  hear: 'Tap what you hear.',
  read: 'Read it. What does it mean?',
  match: 'Find this letter in print.',
  build: 'Build what you hear.',
};

function statusOf(exercise: Exercise, outcome: Outcome | undefined): StatusLine {
  const { kind } = exercise;
  if (!outcome) return { text: INSTRUCTIONS[kind], icon: TASK_ICONS[kind] };
  // The right Hebrew stands just above, so only a meaning needs saying.
  return outcome.correct || kind === 'read' ? verdictLine(exercise, outcome.correct) : COMPARE;
}

interface Props extends StepProps {
  draw: (random: Random) => Exercise;
  seed: number;
  showsReading: boolean;
  onShowsReading: (shows: boolean) => void;
  onAnswer: (outcome: Outcome) => void;
}

/** Every answer is followed by the Hebrew, spoken, and then waits for the learner. */
export function ExerciseStep({
  draw,
  seed,
  stage,
  showsReading,
  onShowsReading,
  onAnswer,
  onNext,
}: Props): ReactElement {
  const { judge } = useFeedback();
  const [exercise] = useState(() => draw(seededRandom(seed)));
  const [{ chosenIds, isFinal }, setAnswer] = useState({ chosenIds: [] as string[], isFinal: false });
  const outcome = isFinal ? grade(exercise, chosenIds) : undefined;

  const { kind, said } = exercise;
  useClipsOnShow(said.clips);
  useOnArrival(() => announce(INSTRUCTIONS[kind]));

  const answer = (ids: string[]): void => {
    if (isFinal) return;
    const graded = grade(exercise, ids);
    setAnswer({ chosenIds: ids, isFinal: true });
    judge(graded.correct, said.clips);
    announce(verdictLine(exercise, graded.correct).text);
    onAnswer(graded);
  };

  const moveTile = (id: string): void =>
    setAnswer((last) => (last.isFinal ? last : { ...last, chosenIds: withTileMoved(exercise, last.chosenIds, id) }));

  const shared = {
    stage,
    showsReading,
    status: statusOf(exercise, outcome),
    reveal: outcome
      ? (box: Box) => (
          <AnswerReveal
            right={said}
            wrong={outcome.correct ? undefined : saidBy(exercise, chosenIds)}
            isHandwritten={kind === 'match'}
            box={box}
          />
        )
      : undefined,
  };
  const action =
    exercise.kind === 'build' && !outcome
      ? ({
          label: 'Check',
          icon: 'check',
          disabled: chosenIds.length < exercise.rightIds.length,
          onPress: () => answer(chosenIds),
        } as const)
      : { disabled: !outcome, onPress: onNext };
  return (
    <>
      {exercise.kind === 'build' ? (
        <BuildView
          {...shared}
          exercise={exercise}
          placedIds={chosenIds}
          verdict={outcome && (outcome.correct ? 'right' : 'wrong')}
          onMove={moveTile}
        />
      ) : (
        <ChoiceView {...shared} exercise={exercise} chosenId={chosenIds[0]} onChoose={({ id }) => answer([id])} />
      )}
      <StepFooter {...action}>
        {(kind === 'hear' || kind === 'build') && (
          <StepHelper
            icon="ear-hearing-off"
            name="I can’t listen now: show the reading"
            isOn={showsReading}
            onPress={() => onShowsReading(!showsReading)}
          />
        )}
      </StepFooter>
    </>
  );
}
