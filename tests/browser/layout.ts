/** The web build has no system text size, so this makes it report one. `resize` can change it later. */
export async function reportTextScale(page, scale: number) {
  await page.route('**/*.js', async (route) => {
    const script = await (await route.fetch()).text();
    if (!script.includes('fontScale:1')) throw new Error('The bundle no longer sets fontScale in the expected way.');
    await route.fulfill({
      contentType: 'text/javascript',
      body: script.replaceAll('fontScale:1', `fontScale:window.textScale??${scale}`),
    });
  });
}

/** Waits until nothing has been drawn for a while: lists have filled, and whatever moves has come to rest. */
export const settle = (page) =>
  page.evaluate(async () => {
    const QUIET_FRAMES = 8;
    let frames = 0;
    const watcher = new MutationObserver(() => (frames = 0));
    watcher.observe(document, { subtree: true, childList: true, attributes: true, characterData: true });
    while ((frames += 1) <= QUIET_FRAMES) await new Promise(requestAnimationFrame);
    watcher.disconnect();
  });

/** Gives a page that reports a text size another screen and another text size. */
export async function resize(page, [width, height]: number[], scale: number) {
  await page.evaluate((setting) => {
    window.undoScaleText?.();
    Object.assign(window, { undoScaleText: undefined, textScale: setting });
    visualViewport.dispatchEvent(new Event('resize'));
  }, scale);
  await page.setViewportSize({ width, height });
  await settle(page);
  await page.evaluate(scaleText, scale);
  // Parts that fit themselves to their box have yet to hear that the text around them grew.
  await settle(page);
}

// The rest run in the page.

/**
 * Scales text as a phone's setting does, up to the limit that each piece of text asks the phone for.
 * Call it again after the page changes.
 */
export function scaleText(setting: number) {
  window.undoScaleText?.();
  // react-native-web leaves the limit out of the page, so it is read from the props of the components around the text.
  const limits = new Map();
  const visit = (first, outerLimit) => {
    for (let part = first; part; part = part.sibling) {
      const limit = part.memoizedProps?.maxFontSizeMultiplier ?? outerLimit;
      limits.set(part.stateNode, limit);
      visit(part.child, limit);
    }
  };
  const root = document.getElementById('root');
  visit(root[Object.keys(root).find((key) => key.startsWith('__reactContainer'))].stateNode.current, setting);
  const texts = [...document.querySelectorAll<HTMLElement>('#root [dir], [role=dialog] [dir], [dir] > span')]
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scale = Math.min(setting, limits.get(element) ?? setting);
      const { style } = element;
      return { style, fontSize, lineHeight, scale, own: { fontSize: style.fontSize, lineHeight: style.lineHeight } };
    })
    .filter(({ scale }) => scale > 1);
  for (const { style, fontSize, lineHeight, scale } of texts) {
    Object.assign(style, {
      fontSize: `${parseFloat(fontSize) * scale}px`,
      lineHeight: `${parseFloat(lineHeight) * scale}px`,
    });
  }
  window.undoScaleText = () => texts.forEach(({ style, own }) => Object.assign(style, own));
}

/** Small targets, text that spills from its box or breaks inside a word, and controls out of reach. */
export function layoutFaults() {
  const scope = document.querySelector('[role=dialog]') ?? document;
  const all = (selector) =>
    [...scope.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility({ visibilityProperty: true }) && !element.closest('[inert]'),
    );
  const scrolls = (element) =>
    element && (/auto|scroll/.test(getComputedStyle(element).overflowY) || scrolls(element.parentElement));
  const CONTROLS = 'button, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';
  const faults = [];

  for (const control of all(CONTROLS)) {
    const { width, height, bottom } = control.getBoundingClientRect();
    const name = control.ariaLabel ?? control.textContent;
    // A word in a line of print is as wide as the word.
    if (width < (control.matches('[lang=he]') ? 23.5 : 47.5) || height < 47.5) faults.push(`small target: ${name}`);
    if (bottom > innerHeight + 1 && !scrolls(control)) faults.push(`out of reach: ${name}`);
  }
  for (const { clientHeight, scrollHeight } of all('div').filter((box) => getComputedStyle(box).overflowY === 'auto'))
    if (clientHeight < Math.min(scrollHeight, 64)) faults.push(`a list is only ${clientHeight} px tall`);
  for (const text of all('body [dir]')) {
    const box = text.getBoundingClientRect();
    const outer = (text.closest(CONTROLS) ?? text.parentElement).getBoundingClientRect();
    const spills =
      box.left < Math.max(0, outer.left) - 1 ||
      box.right > Math.min(innerWidth, outer.right) + 1 ||
      box.bottom > outer.bottom + 4;
    if (spills || text.scrollWidth > text.clientWidth + 1) faults.push(`spills: ${text.textContent}`);

    for (const node of [...text.childNodes].filter((child) => child instanceof Text)) {
      for (const { 0: word, index } of node.data.matchAll(/[A-Za-z]+/g)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        if (range.getClientRects().length > 1) faults.push(`broken word: ${word}`);
      }
    }
  }
  return faults;
}

/** Options and tiles that can't all be seen without scrolling. */
export function hiddenChoices() {
  const footer = [...document.querySelectorAll('[data-testid=footer]')].find((element) =>
    element.checkVisibility({ visibilityProperty: true }),
  );
  const floor = footer?.getBoundingClientRect().top ?? innerHeight;
  return [...document.querySelectorAll('[data-testid=quiz-option], [data-testid=lesson-tile]')]
    .filter((choice) => choice.getBoundingClientRect().bottom > floor + 1)
    .map((choice) => `out of view: ${choice.textContent}`);
}
