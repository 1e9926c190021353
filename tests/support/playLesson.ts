import { screen } from 'expo-router/testing-library';
import { StepPlayer } from '../../src/components/steps/StepPlayer';
import { press, tap, wait } from './app';
import { answerPlaces, drawn, isChecked, isRevealed } from './lessons';

/** The furthest turn of the open lesson or review. */
export function currentTurn() {
  const { turns, index } = screen.UNSAFE_getByType(StepPlayer).props;
  return drawn(turns[index]);
}

/** Lets the step be saved. */
const settle = () => wait(50);

export async function answerStep(correct: boolean) {
  const turn = currentTurn();
  for (const place of answerPlaces(turn, correct))
    await press(screen.getAllByTestId(turn.kind === 'build' ? 'lesson-tile' : 'quiz-option')[place]);
  if (isChecked(turn)) await tap('lesson-next');
  await settle();
}

export async function nextStep() {
  await tap('lesson-next');
  await settle();
}

/** Does the step and moves on from it. */
export async function playStep(correct = true) {
  const turn = currentTurn();
  if (turn.exercise) await answerStep(correct);
  if (isRevealed(turn)) await nextStep();
  await nextStep();
  return turn;
}

/** Plays the open lesson or review to its finish, and gives the ids of the steps that it showed. */
export async function playLesson(correct: boolean | ((turn) => boolean) = true) {
  const shown = [];
  while (!screen.queryByTestId('lesson-done'))
    shown.push((await playStep(typeof correct === 'function' ? correct(currentTurn()) : correct)).id);
  return shown;
}
