import { useRef, useState, type ReactElement } from 'react';
import { useClipsOnShow, useFeedback } from '../../providers/FeedbackProvider';
import { getWord } from '../../services/catalogue/catalogue';
import { CHIMES } from '../../services/feedback/clips';
import { rightOptions, saidBy, type Exercise } from '../../utils/exercise/exercise';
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
  return outcome.correct ? verdict : { ...verdict, text: afterMiss ?? verdict.text };
}

export interface ExerciseProps {
  seed: number;
  /** The answer that it has already had, which stands. */
  givenIds?: string[];
  onAnswer: (outcome: Outcome, chosenIds: string[]) => void;
}

interface Props extends StepProps, ExerciseProps {
  draw: (random: Random) => Exercise;
}

/** Every answer is followed by the Hebrew, spoken, and then waits for the learner. */
export function ExerciseStep({ draw, seed, stage, givenIds, onAnswer, onNext }: Props): ReactElement {
  const { judge, announce } = useFeedback();
  const [exercise] = useState(() => draw(seededRandom(seed)));
  const [{ chosenIds, isAnswered }, setAnswer] = useState({
    chosenIds: givenIds ?? [],
    isAnswered: givenIds !== undefined,
  });
  const outcome = isAnswered ? grade(exercise, chosenIds) : undefined;
  const cannotListen = useCannotListen();
  const status = statusOf(exercise, outcome, cannotListen);

  const { kind, said, options, item } = exercise;
  const { withTap, showsWrongHebrew } = KINDS[kind];
  useClipsOnShow([
    ...Object.values(CHIMES),
    ...(kind === 'say' ? options.map((option) => option.said.clip) : []),
    said.clip,
  ]);
  useOnArrival(() => announce(status.text));

  // Not state, so that two fingers at once give one answer, and the options that it leaves alone are not redrawn.
  const isLocked = useRef(isAnswered);
  const answer = (ids: string[]): void => {
    if (isLocked.current) return;
    isLocked.current = true;
    const graded = grade(exercise, ids);
    setAnswer({ chosenIds: ids, isAnswered: true });
    judge(graded.correct, said.clip);
    announce(verdictLine(exercise, graded.correct).text);
    onAnswer(graded, ids);
  };
  const tap = (id: string): void => {
    if (!withTap) return answer([id]);
    setAnswer((last) => (last.isAnswered ? last : { ...last, chosenIds: withTap(exercise, last.chosenIds, id) }));
  };

  const reveal =
    outcome &&
    ((box: Box): ReactElement => (
      <AnswerReveal
        right={said}
        wrong={!outcome.correct && showsWrongHebrew ? saidBy(exercise, chosenIds) : undefined}
        meaning={kind === 'say' && item?.itemType === 'word' ? getWord(item.itemId).meaning : undefined}
        isHandwritten={kind === 'match'}
        box={box}
      />
    ));
  return (
    <>
      <ExerciseView {...{ exercise, stage, status, reveal, chosenIds, isAnswered }} onTap={tap} />
      {withTap && !isAnswered ? (
        <StepFooter
          label="Check"
          icon="check"
          disabled={chosenIds.length < rightOptions(exercise).length}
          onPress={() => answer(chosenIds)}
        />
      ) : (
        <StepFooter disabled={!isAnswered} onPress={onNext} />
      )}
    </>
  );
}
