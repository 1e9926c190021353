import { findText } from '../../src/services/catalogue/catalogue';
import { course } from '../../src/services/catalogue/course';
import { CLIP_LIMIT_MS } from '../../src/services/feedback/speakerContract';
import { linesOf } from '../../src/utils/course/buildTexts';
import { BLESSING, lengthOf } from '../support/joinedWords';
import { imitateOldSafari } from '../support/oldSafari';
import { ownText } from '../support/texts';
import { watchSound } from '../support/watchSound';
import { expect, seed, tap, test } from './fixtures';
import { playLesson } from './playLesson';

const LENGTHS = BLESSING.ipa.map(lengthOf);

const heard = (page) => page.evaluate(() => window.sound.heard);
const listen = (page) => page.getByTestId('text-listen');
const word = (page) => page.getByTestId('text-word').first();
const unavailable = (page) => page.getByText('Sound unavailable for this item').first();

test.beforeEach(async ({ page }) => {
  await seed(page, { ownTexts: [ownText('a', BLESSING.hebrew)] });
  await page.addInitScript(imitateOldSafari);
  await page.addInitScript(watchSound);
});

async function hearFirstWord(page) {
  await page.goto('/read/a');
  await tap(word(page));
  await expect.poll(() => heard(page)).toEqual([LENGTHS[0]]);
}

test('lesson 1, a story and a pasted text play to their ends without what Safari 15.4 lacks', async ({ page }) => {
  await page.goto(`/lesson/${course.lessons[0].id}`);
  await playLesson(page, course.lessons[0].id, {});
  await expect(page.getByRole('heading', { name: 'Well done!' })).toBeVisible();

  await page.goto('/read/t_drink');
  await tap(listen(page));
  const storyWords = linesOf(findText('t_drink')).flatMap(({ words }) => words);
  await expect.poll(() => heard(page), { timeout: 60_000 }).toHaveLength(storyWords.length);

  await page.goto('/read/new');
  await page.getByTestId('text-input').fill(`${BLESSING.hebrew} אֱ-לֹהֵינוּ`);
  await tap(page.getByTestId('text-save'));
  await tap(listen(page));
  await expect.poll(() => heard(page)).toEqual([...LENGTHS, lengthOf('eloˈhejnu')]);
});

for (const state of ['running', 'interrupted'])
  test(`after a locked screen the next tap plays, though the output froze as "${state}"`, async ({ page }) => {
    await hearFirstWord(page);
    await page.evaluate(async (frozen) => {
      await window.safari.freeze(frozen);
      window.safari.lock();
      window.safari.unlock();
    }, state);
    await tap(word(page));
    await expect.poll(() => heard(page)).toEqual([LENGTHS[0], LENGTHS[0]]);
    await expect(unavailable(page)).toBeHidden();
  });

test('an output that freezes with no sign is dropped, however often the learner taps', async ({ page }) => {
  await hearFirstWord(page);
  await page.evaluate(() => window.safari.freeze('running'));
  await expect(async () => {
    await tap(word(page));
    await expect.poll(() => heard(page), { timeout: 2000 }).toHaveLength(2);
  }).toPass({ timeout: CLIP_LIMIT_MS });
});

for (const [when, playing] of Object.entries({ 'in a word': 1, 'between words': 0 }))
  test(`pulled earbuds pause Listen ${when}, and it reads on at the next tap`, async ({ page }) => {
    await page.goto('/read/a');
    await tap(listen(page));
    await page.waitForFunction(
      (size) => window.sound.started.length > 0 && window.sound.playing.size === size && window.safari.pullEarbuds(),
      playing,
    );
    await expect(listen(page)).toHaveText(/Listen/, { timeout: 2000 });
    expect(await page.evaluate(() => window.sound.started)).toEqual([LENGTHS[0]]);
    await tap(listen(page));
    await expect.poll(async () => (await heard(page)).slice(-LENGTHS.length)).toEqual(LENGTHS);
    await expect(unavailable(page)).toBeHidden();
  });

for (const [what, files, path, control, sound] of [
  ['a clip', /\.m4a$/, '/item/letter/l_bet', 'item-play', 'l_bet'],
  ['a file of pieces', /\.qoa$/, '/read/a', 'text-word', LENGTHS[0]],
])
  test(`${what} whose download stalled is fetched again at the next tap`, async ({ page }) => {
    let isStalled = true;
    await page.route(files, (route) => (isStalled ? undefined : route.continue()));
    await page.goto(path);
    await tap(page.getByTestId(control).first());
    await expect(unavailable(page)).toBeVisible({ timeout: 2 * CLIP_LIMIT_MS });
    isStalled = false;
    await tap(page.getByTestId(control).first());
    await expect.poll(() => heard(page)).toEqual([sound]);
  });
