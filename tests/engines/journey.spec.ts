import { expect, test } from './browsers';

/** Runs in the page: the Hebrew of the card that is drawn in the middle of the pager, whatever the app believes. */
function cardInView() {
  const pager = [...document.querySelectorAll('[data-testid=item-pager]')].at(-1);
  const page = [...pager.querySelectorAll('[data-testid=item-forms]')].find((forms) => {
    const { left, right } = forms.getBoundingClientRect();
    return left >= 0 && right <= innerWidth;
  });
  return page?.textContent.charAt(0);
}

async function expectCard(app, glyph, position) {
  await app.first('item-glyph');
  // The list draws the cards on either side later, and that is when it could slip.
  await app.driver.sleep(1000);
  expect([await app.driver.executeScript(cardInView), await app.text('item-position')]).toEqual([glyph, position]);
}

test('cards open on the right item, turn by one, and play their own clip each time', async ({ app }) => {
  await app.open('/section/alphabet');
  await app.tap('cell-l_lamed');
  await expectCard(app, 'ל', '12 of 22');
  for (const [index, glyph] of [...'מנסע'].entries()) {
    await app.tap('item-next');
    await expectCard(app, glyph, `${13 + index} of 22`);
  }
  for (let plays = 1; plays <= 4; plays += 1) {
    await app.tap('item-play');
    await expect.poll(app.heard).toEqual(Array(plays).fill('l_ayin'));
  }
  await app.tap('item-index');
  await app.tap('cell-l_dalet');
  await expectCard(app, 'ד', '4 of 22');
  // Less than a page, as a swipe is.
  await app.driver.executeScript('arguments[0].scrollBy(innerWidth * 0.7, 0)', await app.first('item-pager'));
  await expectCard(app, 'ה', '5 of 22');
  await app.open('/item/letter/l_resh');
  await expectCard(app, 'ר', '20 of 22');
});

test('Home keeps its columns beside a scroll bar, and a lesson plays to its finish', async ({ app }) => {
  await app.open('/');
  await app.first('continue-card');
  const [first, second] = await Promise.all(['Alphabet', 'Final Letters'].map((name) => app.button(name).getRect()));
  expect(second.y).toBe(first.y);
  await app.tap('continue-card');
  await app.first('lesson-step');
  // Presses as a keyboard does, which need not wait.
  const press = (element) => app.driver.executeScript('arguments[0].click()', element);
  for (let presses = 0; !(await app.has('lesson-done')); presses += 1) {
    expect(presses).toBeLessThan(150);
    for (const choice of [...(await app.all('quiz-option')), ...(await app.all('lesson-tile'))]) await press(choice);
    await press(await app.first('lesson-next'));
  }
  await app.open('/');
  expect(await app.text('continue-card')).toContain('Lesson');
});

test('a quiz is played and saved', async ({ app }) => {
  await app.open('/quiz');
  await app.tap('quiz-type-finals');
  await app.tap('quiz-start');
  for (let question = 1; question <= 5; question += 1) {
    await expect.poll(() => app.text('quiz-progress')).toBe(`${question} / 5`);
    await app.tap('quiz-option');
  }
  expect(await app.text('quiz-score')).toMatch(/^\d \/ 5$/);
  await app.open('/statistics');
  expect(await app.text('stat-quizzes-taken')).toBe('1');
});
