import { expect, test } from './fixtures';

/** Draws text in one of the app's fonts, and gives the box of each separate blot of ink, in ems. */
function inkBlots([text, font]) {
  const [size, width, height] = [200, 1000, 500];
  const pen = new OffscreenCanvas(width, height).getContext('2d');
  Object.assign(pen, { font: `${size}px ${font}`, direction: 'rtl', textAlign: 'right' });
  const { width: advance, fontBoundingBoxAscent: ascent, fontBoundingBoxDescent: descent } = pen.measureText(text);
  const [originX, middleY] = [900 - advance, 300 - (ascent - descent) / 2];
  pen.fillText(text, 900, 300);
  const ink = pen.getImageData(0, 0, width, height).data.filter((_, index) => index % 4 === 3);
  const blots = [];
  ink.forEach((alpha, start) => {
    if (alpha < 128) return;
    const points = [start];
    for (const point of points) {
      for (const next of [point - 1, point + 1, point - width, point + width].filter((index) => ink[index] >= 128)) {
        ink[next] = 0;
        points.push(next);
      }
    }
    const xs = points.map((point) => ((point % width) - originX) / size).sort((a, b) => a - b);
    const ys = points.map((point) => (Math.floor(point / width) - middleY) / size).sort((a, b) => a - b);
    blots.push({ left: xs[0], right: xs.at(-1), top: ys[0], bottom: ys.at(-1), advance: advance / size });
  });
  return blots;
}

const dotsAbove = (blots) =>
  blots.filter(({ top, bottom }) => bottom < -0.2 && bottom - top < 0.2).sort((a, b) => a.left - b.left);

for (const testID of ['item-glyph', 'item-handwriting']) {
  test(`${testID}: each dot is there, on its own side`, async ({ page }) => {
    await page.goto('/item/word/w_simla');
    const font = await page
      .getByTestId(testID)
      .first()
      .evaluate(async (element) => {
        const style = getComputedStyle(element);
        await document.fonts.load(`20px ${style.fontFamily}`, 'א');
        return style.fontFamily;
      });
    const blots = (text: string) => page.evaluate(inkBlots, [text, font]);
    expect((await blots('שֹׂ')).length).toBe((await blots('שׂ')).length + 1);

    // The first letter's dot is the rightmost; this is how far it stands from the word's right edge.
    const inset = async (word) =>
      dotsAbove(await blots(word))
        .map(({ advance, right }) => advance - right)
        .at(-1);
    expect(await inset('שִׂמְלָה')).toBeGreaterThan((await inset('שָׁלוֹם')) + 0.15);

    // The carrier is four corners, so the only dots are the vowel's.
    expect((await blots('◌ֵ')).length).toBe(6);
  });
}

test('Hebrew in an English sentence keeps its place', async ({ page }) => {
  for (const [id, parts] of [
    ['l_bet', ['ב', '(', '2nd', '.']],
    ['l_gimel', ['only', 'ב', 'כ', 'and', 'פ', 'so']],
  ]) {
    await page.goto(`/item/letter/${id}`);
    await page.setViewportSize({ width: 700, height: 1000 });
    const places = await page.getByText(id === 'l_bet' ? /2nd letter/ : /Gimel says/).evaluate((sentence, wanted) => {
      const walker = document.createTreeWalker(sentence, NodeFilter.SHOW_TEXT);
      walker.nextNode();
      return wanted.map((part) => {
        while (!walker.currentNode.textContent.includes(part)) walker.nextNode();
        const range = new Range();
        const start = walker.currentNode.textContent.indexOf(part);
        range.setStart(walker.currentNode, start);
        range.setEnd(walker.currentNode, start + 1);
        const { x, y, height } = range.getBoundingClientRect();
        const line = Math.floor(
          (y + height / 2 - sentence.getBoundingClientRect().y) / parseFloat(getComputedStyle(sentence).lineHeight),
        );
        return line * 10_000 + x;
      });
    }, parts);
    expect(places).toEqual([...new Set(places)].sort((a, b) => a - b));
  }
});
