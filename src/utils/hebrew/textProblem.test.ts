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
