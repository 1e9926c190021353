import type { ReactElement } from 'react';
import type { Option } from '../../utils/exercise/exercise';
import type { AnswerViewProps } from './ExerciseStage';
import { ExerciseView } from './ExerciseView';

interface Props extends Pick<AnswerViewProps, 'exercise' | 'stage' | 'status'> {
  chosenId?: string;
  onChoose: (option: Pick<Option, 'id'> & Option) => void;
}

export function ChoiceView({ chosenId, onChoose, ...framed }: Props): ReactElement {
  return (
    <ExerciseView
      {...framed}
      chosenIds={chosenId === undefined ? [] : [chosenId]}
      isAnswered={chosenId !== undefined}
      onTap={(id) => framed.exercise.options.filter((option) => option.id === id).forEach(onChoose)}
    />
  );
}
