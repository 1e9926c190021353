import { answerPlaces, isChecked, isRevealed, turnAt } from '../support/lessons';
import { expect, shown, stored } from './fixtures';

/** Presses as a keyboard does, which the tap guard lets through at any speed. */
export const click = (target) => target.dispatchEvent('click');

/** The step on the screen, once it has been saved. */
export async function currentTurn(page, lessonId: string) {
  const stepsPassed = parseInt(await shown(page, 'lesson-progress').textContent()) - 1;
  await page.waitForFunction(
    ([id, steps]) => (JSON.parse(localStorage.lessons ?? '{}')[id]?.place?.stepsPassed ?? 0) === steps,
    [lessonId, stepsPassed],
  );
  return turnAt(await stored(page, 'lessons'), lessonId);
}

/** `answer` is right or wrong, or gives the places to tap. */
export async function answerStep(page, turn, answer: boolean | ((turn) => number[]), press = click) {
  for (const place of typeof answer === 'function' ? answer(turn) : answerPlaces(turn, answer))
    await press(shown(page, turn.kind === 'build' ? 'lesson-tile' : 'quiz-option').nth(place));
  if (isChecked(turn)) await press(shown(page, 'lesson-next'));
  await expect(shown(page, 'lesson-hear-right')).toBeVisible();
}

/** Plays the open lesson to its finish, or for so many `steps`. `look` is called on each step, and again once it is answered or revealed. */
export async function playLesson(
  page,
  lessonId: string,
  { isRight = true, choose = undefined, steps = Infinity, look = async () => {}, press = click },
) {
  for (let index = 0; index < steps && !(await page.getByTestId('lesson-done').isVisible()); index += 1) {
    const turn = await currentTurn(page, lessonId);
    await look(turn.id);
    if (turn.exercise) await answerStep(page, turn, choose ?? isRight, press);
    if (isRevealed(turn)) await press(shown(page, 'lesson-next'));
    if (turn.exercise || isRevealed(turn)) await look(`${turn.id}, after`);
    const progress = await shown(page, 'lesson-progress').textContent();
    await press(shown(page, 'lesson-next'));
    await expect(page.getByText(progress, { exact: true })).toHaveCount(0);
  }
  await look(`${lessonId}, finished`);
}
