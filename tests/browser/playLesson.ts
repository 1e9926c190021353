import { answerPlaces, turnAt } from '../support/lessons';
import { expect, stored } from './fixtures';

/** Presses as a keyboard does, which the tap guard lets through at any speed. */
export const click = (target) => target.dispatchEvent('click');

/** The step on the screen, once it has been saved. */
export async function currentTurn(page, lessonId: string, lastId?: string) {
  await page.waitForFunction(
    ([id, last]) => ![undefined, last].includes(JSON.parse(localStorage.lessons ?? '{}')[id]?.place?.stepId),
    [lessonId, lastId ?? ''],
  );
  return turnAt(await stored(page, 'lessons'), lessonId);
}

export async function answerStep(page, turn, correct: boolean, press = click) {
  const isBuild = turn.kind === 'build';
  for (const place of answerPlaces(turn, correct))
    await press(page.getByTestId(isBuild ? 'lesson-tile' : 'quiz-option').nth(place));
  if (isBuild) await press(page.getByTestId('lesson-next'));
  await expect(page.getByTestId('lesson-hear-right')).toBeVisible();
}

/** Plays the open lesson to its finish. `look` is called on each step, and again once it is answered or revealed. */
export async function playLesson(
  page,
  lessonId: string,
  { isRight = () => true, look = async () => {}, press = click },
) {
  let turn;
  for (let index = 0; !(await page.getByTestId('lesson-done').isVisible()); index += 1) {
    turn = await currentTurn(page, lessonId, turn?.id);
    await look(turn.id);
    if (turn.exercise) await answerStep(page, turn, isRight(index), press);
    if (turn.kind === 'soundOut') await press(page.getByTestId('lesson-next'));
    if (turn.exercise || turn.kind === 'soundOut') await look(`${turn.id}, after`);
    const progress = await page.getByTestId('lesson-progress').textContent();
    await press(page.getByTestId('lesson-next'));
    await expect(page.getByText(progress, { exact: true })).toHaveCount(0);
  }
  await look(`${lessonId}, finished`);
}
