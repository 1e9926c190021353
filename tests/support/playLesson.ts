import { screen } from 'expo-router/testing-library';
import { press, tap, wait } from './app';
import { device } from './device';
import { answerPlaces, turnAt } from './lessons';

export const currentTurn = () => turnAt(device.storage.json('lessons'), device.storage.json('continue').itemId);

/** Lets the step be saved. */
const settle = () => wait(50);

export async function answerStep(correct: boolean) {
  const turn = currentTurn();
  const isBuild = turn.kind === 'build';
  for (const place of answerPlaces(turn, correct))
    await press(screen.getAllByTestId(isBuild ? 'lesson-tile' : 'quiz-option')[place]);
  if (isBuild || turn.kind === 'say') await tap('lesson-next');
  await settle();
}

export async function nextStep() {
  await tap('lesson-next');
  await settle();
}

/** Plays the open lesson to its finish, and gives the ids of the steps that it showed. */
export async function playLesson(correct = true) {
  const shown = [];
  await settle();
  while (!screen.queryByTestId('lesson-done')) {
    const { id, kind, exercise } = currentTurn();
    shown.push(id);
    if (exercise) await answerStep(correct);
    if (kind === 'soundOut' || kind === 'row') await nextStep();
    await nextStep();
  }
  return shown;
}
