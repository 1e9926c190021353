import { textProblem } from './textProblem';

test.each([
  ['', 'no text yet'],
  [' \r\n', 'no text yet'],
  ['Hello, 123 🐟', 'no Hebrew'],
  ['הדג בא אל הגן', 'no vowel marks'],
  ['הד֣ג ב֑א', 'no vowel marks'],
  [`${'הדג בא אל הגן '.repeat(40)}דָּג`, 'Hardly any'],
  ['{\\rtf1\\ansi \\u1491?\\u1464?}', 'RTF'],
  [Buffer.from('דָּג גָּדוֹל').toString('latin1'), 'wrong encoding'],
  ['ãÌÈâ âÌÈãåÉì', 'wrong encoding'],
  ['\uFFFD\uFFFD \uFFFD', 'wrong encoding'],
])('%j is refused with "%s", and with an example of pointed text', (text, cause) => {
  expect(textProblem(text)).toContain(cause);
  expect(textProblem(text)).toContain('שָׁלוֹם');
});

test.each(['דָּג', 'סוּס', 'Read הדג and דָּג', 'ט\uFB4Bב', 'ד\u05BC\u0591\u05B8ג'])('%s makes a page', (text) => {
  expect(textProblem(text)).toBeUndefined();
});

describe('text from a PDF', () => {
  const CLEAN = 'הַיְּלָדִים קוֹרְאִים סִפּוּר טוֹב עַל דֹּב גָּדוֹל שֶׁאוֹהֵב דְּבַשׁ';
  const clusters = (word) => word.match(/[א-ת][^א-ת]*/g);
  const eachWord = (change) => CLEAN.split(' ').map(change).join(' ');

  test.each([
    ['a vav ahead of its letter', CLEAN.replace(/([א-ת])([\u05BC\u05C1]*)ו\u05B9/g, 'ו$1\u05B9$2')],
    ['marks before their letters', CLEAN.replace(/([א-ת])([^א-ת ]+)/g, '$2$1')],
    ['a space before each mark', CLEAN.replace(/([א-ת])(?=[^א-ת ])/g, '$1 ')],
    ['words that run backwards', eachWord((word) => clusters(word).reverse().join(''))],
  ])('with %s is refused, with its cause and a better source', (_, text) => {
    expect(textProblem(text)).toMatch(/PDF.*web page/);
  });

  test.each([
    ['a clean text', CLEAN],
    ['unpointed rubrics', `ואומרים בקול רם: ${CLEAN} (ויש מוסיפים) ${CLEAN}`],
    ['no holam', CLEAN.replaceAll('\u05B9', '')],
    ['one slip', `${CLEAN} וטֹב`],
  ])('is not seen in %s', (_, text) => expect(textProblem(text)).toBeUndefined());
});
