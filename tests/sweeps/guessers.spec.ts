import { course } from '../../src/services/catalogue/course';
import { pick, seededRandom } from '../../src/utils/random';
import { expect, stored, test } from '../browser/fixtures';
import { playLesson } from '../browser/playLesson';
import { optionsLeft, SOUND_GUESSERS, SOUND_READERS } from '../support/guessers';
import { answerPlaces } from '../support/lessons';

const PRAISE = 'You can read Hebrew!';
const GUESSERS = { ...SOUND_READERS, ...SOUND_GUESSERS };
/** The others take only the last lesson. */
const ON_THE_WHOLE_PATH = [
  'reads only the first syllable',
  'reads only the consonants',
  'reads only the vowels',
  'picks at random',
];

/** Goes by what each option says. In Build, a coin decides. */
const choosingAs = (guesser, random) => (turn) =>
  turn.kind === 'build'
    ? answerPlaces(turn, random() < 0.5)
    : [turn.exercise.options.indexOf(pick(optionsLeft(guesser, turn.exercise, 'reading'), random))];

/** Gives the ids of the lessons that were passed. */
async function play(page, lessons, choose) {
  test.setTimeout(900_000);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  // One guesser in fifty is lucky, so each lesson's seed is fixed.
  await page.addInitScript(`Math.random = (${seededRandom})(1)`);
  for (const { id } of lessons) {
    await page.goto(`/lesson/${id}`);
    await playLesson(page, id, { choose });
    await expect.poll(async () => (await stored(page, 'lessons'))[id].place).toBeNull();
  }
  const records = await stored(page, 'lessons');
  return lessons.filter(({ id }) => records[id].finishedAt).map(({ id }) => id);
}

test('a reader passes every lesson, and the last check', async ({ page }) => {
  expect(await play(page, course.lessons, ({ rightPlaces }) => rightPlaces)).toHaveLength(course.lessons.length);
  await expect(page.getByRole('heading', { name: PRAISE })).toBeVisible();
});

for (const [name, guesser] of Object.entries(GUESSERS)) {
  test(`one who ${name} fails the last check`, async ({ page }) => {
    const lessons = ON_THE_WHOLE_PATH.includes(name) ? course.lessons : course.lessons.slice(-1);
    const passed = await play(page, lessons, choosingAs(guesser, seededRandom(1)));
    console.log(`One who ${name} passed ${passed.length} of ${lessons.length}: ${passed.join(' ')}`);
    await expect(page.getByTestId('lesson-done')).toBeVisible();
    await expect(page.getByRole('heading', { name: PRAISE })).toHaveCount(0);
    if (name in SOUND_GUESSERS) expect(passed).toEqual([]);
  });
}
