import { useRef, useState, type ReactElement } from 'react';
import { useClipsOnShow, useFeedback } from '../../providers/FeedbackProvider';
import { getWord } from '../../services/catalogue/catalogue';
import { CHIMES } from '../../services/feedback/soundEffects';
import { optionsOf, rightOptions, type Exercise } from '../../utils/exercise/exercise';
import { grade, type Outcome } from '../../utils/exercise/grade';
import { seededRandom, type Random } from '../../utils/random';
import { AnswerReveal } from '../exercise/AnswerReveal';
import { ExerciseView } from '../exercise/ExerciseView';
import type { Box } from '../exercise/fitText';
import { KINDS } from '../exercise/kinds';
import type { StatusLine } from '../exercise/Status';
import { useCannotListen } from '../exercise/useCannotListen';
import { useOnArrival } from '../exercise/useOnArrival';
import { verdictLine } from '../exercise/verdict';
import { StepFooter, type StepProps } from './StepFooter';

function statusOf(exercise: Exercise, outcome: Outcome | undefined, cannotListen: boolean): StatusLine {
  const { instruction, silentInstruction, icon, afterMiss } = KINDS[exercise.kind];
  if (!outcome)
    return cannotListen && silentInstruction
      ? { text: silentInstruction, icon: 'eye-outline' }
      : { text: instruction, icon };
  const verdict = verdictLine(exercise, outcome.correct);
  if (outcome.correct || !afterMiss) return verdict;
  return { ...verdict, text: cannotListen ? 'Not quite. Look again.' : afterMiss };
}

export interface ExerciseProps {
  seed: number;
  /** The answer that it has already had, which stands. */
  givenIds?: string[];
  onAnswer: (outcome: Outcome, chosenIds: string[]) => void;
}

interface Props extends StepProps, ExerciseProps {
  draw: (random: Random) => Exercise;
  showsHow?: boolean;
}

/** Every answer is followed by the Hebrew, spoken, and then waits for the learner. */
export function ExerciseStep({ draw, showsHow, seed, stage, givenIds, onAnswer, onNext }: Props): ReactElement {
  const { judge, announce } = useFeedback();
  const cannotListen = useCannotListen();
  const [exercise] = useState(() => draw(seededRandom(seed)));
  const [chosenIds, setChosenIds] = useState(givenIds ?? []);
  const [outcome, setOutcome] = useState(() => givenIds && grade(exercise, givenIds));
  // Not state, so that two fingers at once give one answer, and the options that it leaves alone are not redrawn.
  const isLocked = useRef(outcome !== undefined);

  const { kind, said, options, item } = exercise;
  const { withTap, playsOptions, isHandwritten, showsWrongHebrew, showsMeaning } = KINDS[kind];
  useClipsOnShow([...Object.values(CHIMES), ...(playsOptions ? options.map((each) => each.said.clip) : []), said.clip]);
  useOnArrival(() => announce(statusOf(exercise, outcome, cannotListen).text));

  const answer = (ids: string[]): void => {
    if (isLocked.current) return;
    isLocked.current = true;
    const graded = grade(exercise, ids);
    setChosenIds(ids);
    setOutcome(graded);
    judge(graded.correct, said.clip);
    announce(verdictLine(exercise, graded.correct).text);
    onAnswer(graded, ids);
  };
  const tap = (id: string): void => {
    if (!withTap) answer([id]);
    else if (!isLocked.current) setChosenIds((last) => withTap(exercise, last, id));
  };

  const reveal =
    outcome &&
    ((box: Box): ReactElement => (
      <AnswerReveal
        right={said}
        wrong={!outcome.correct && showsWrongHebrew ? optionsOf(exercise, chosenIds)[0]?.said : undefined}
        meaning={showsMeaning && item?.itemType === 'word' ? getWord(item.itemId).meaning : undefined}
        isHandwritten={isHandwritten}
        box={box}
      />
    ));
  return (
    <>
      <ExerciseView
        {...{ exercise, stage, reveal, chosenIds, showsHow }}
        status={statusOf(exercise, outcome, cannotListen)}
        isAnswered={outcome !== undefined}
        onTap={tap}
      />
      {withTap && !outcome ? (
        <StepFooter
          isAsking
          label="Check"
          icon="check"
          disabled={chosenIds.length < rightOptions(exercise).length}
          onPress={() => answer(chosenIds)}
        />
      ) : (
        <StepFooter isAsking disabled={!outcome} onPress={onNext} />
      )}
    </>
  );
}
