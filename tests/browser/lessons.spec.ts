import { course } from '../../src/services/catalogue/course';
import { stoppedAt, wholePath } from '../support/lessons';
import { expect, look, seed, shown, stored, tap, test } from './fixtures';
import { testLessons } from './lessonTests';
import { answerStep, click, currentTurn, playLesson } from './playLesson';

const [FIRST] = course.lessons;

test('a newcomer plays the first lesson by touch, through a reload', async ({ page }) => {
  // Next waits longer than the rest, on a step that is only shown and once it has revealed something.
  const press = (target) => look(page).then(() => tap(target));
  await page.goto('/');
  await tap(page.getByText('Start with Aleph'));
  await expect(shown(page, 'item-glyph')).toHaveText('א');
  await press(shown(page, 'lesson-next'));
  await currentTurn(page, FIRST.id);
  await page.reload();
  await expect(page.getByTestId('lesson-progress')).toHaveText(/^2 \//);
  await tap(shown(page, 'lesson-back'));
  await expect(shown(page, 'item-glyph')).toHaveText('א');
  await press(shown(page, 'lesson-next'));
  await playLesson(page, FIRST.id, { press });
  await tap(page.getByRole('button', { name: 'Home' }));
  await expect(page.getByTestId('continue-card')).toContainText('Lesson 2');
});

test('a stale tab takes no place back, and its answer does not count again', async ({ page, context }) => {
  const turn = wholePath().find(({ exercise }) => exercise);
  await seed(page, stoppedAt(turn));
  const stale = await context.newPage();
  for (const tab of [stale, page]) {
    await tab.goto(`/lesson/${FIRST.id}`);
    await shown(tab, 'lesson-step').waitFor();
  }
  await playLesson(page, FIRST.id, { steps: 8 });
  await currentTurn(page, FIRST.id);
  const saved = () => Promise.all(['lessons', 'practice'].map((key) => stored(page, key)));
  const [before, pointer] = [await saved(), await stored(page, 'continue')];

  await stale.bringToFront();
  await answerStep(stale, turn, false);
  await click(shown(stale, 'lesson-next'));
  await expect.poll(() => stored(page, 'continue')).not.toEqual(pointer);
  expect(await saved()).toEqual(before);
});

// The sweeps play the whole path.
testLessons(course.lessons.slice(0, 2), { width: 320, height: 568, scale: 2, isRight: false });
testLessons(course.lessons.slice(-2), { width: 568, height: 320, scale: 2, isRight: true });

test('Learn lists the whole path, and is where it was left after a lesson', async ({ page }) => {
  await page.goto('/learn');
  await expect(page.getByTestId(/^path-/)).toHaveCount(course.lessons.length);
  const row = page.getByTestId(`path-${course.lessons.at(-2).id}`);
  await row.scrollIntoViewIfNeeded();
  await look(page);
  const place = await row.boundingBox();
  await tap(row);
  await tap(page.getByTestId('lesson-exit'));
  await look(page);
  expect(await row.boundingBox()).toEqual(place);
});
