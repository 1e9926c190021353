import * as fc from 'fast-check';
import { readdirSync } from 'node:fs';
import { paragraphsOf, tokensOf } from '../../utils/hebrew/tokens';
import { readWord } from '../../utils/hebrew/readWord';
import { printedWords, spellsTheName } from '../../utils/hebrew/spelling';
import { textProblem } from '../../utils/hebrew/textProblem';
import { joinedClip } from '../../utils/voice/clips';
import { course } from './course';

const CLIPS = new Set(readdirSync('assets/audio'));
const RULES = new Set(course.rules.map(({ id }) => id));

function expectFairReading(word) {
  const reading = readWord(word, course.glossary);
  if (reading.source === 'unread') return expect(reading.message).toMatch(/^[A-Z].+\.$/);
  const { source, ipa, transliteration, stressFromEnd, tiles, clip, ruleIds } = reading;
  const vowelCount = transliteration.replace(/[^aeiou]/g, '').length;
  expect(transliteration).toMatch(/^[a-z']+$/);
  expect(stressFromEnd ?? 1).toBeLessThanOrEqual(vowelCount);
  expect(tiles).toHaveLength(source === 'name' ? 0 : vowelCount);
  expect(spellsTheName(tiles.map(({ hebrew }) => hebrew).join(''))).toBe(false);
  const spoken = [{ ipa, clip }, ...tiles];
  expect(spoken.filter((one) => !CLIPS.has(one.clip) && one.clip !== joinedClip(one.ipa))).toEqual([]);
  expect(ruleIds.filter((id) => !RULES.has(id))).toEqual([]);
}

function checkText(text) {
  expect(textProblem(text) ?? 'Pointed text').toMatch(/Pointed text|from a web page/);
  const tokens = paragraphsOf(text).flatMap(tokensOf);
  expect(tokens.map((token) => token.text).join('')).toBe(text);
  tokens.filter(({ kind }) => kind === 'word').forEach((token) => expectFairReading(token.text));
}

const between = (min, max) => fc.integer({ min, max }).map((code) => String.fromCharCode(code));
const letter = between(0x5d0, 0x5ea);
const pointedLetter = fc
  .tuple(
    letter,
    fc.oneof(between(0x5b0, 0x5bb), fc.constantFrom('', '\u05B0', '\u05B8', '\u05C7', 'וֹ', 'וּ', '\u05B4י')),
    fc.constantFrom('', '', '', '\u05BC', '\u05BD', '\u05C1', '\u0591', '\u0599', '׳'),
  )
  .map((parts) => parts.join(''));
const anything = fc.oneof(
  pointedLetter,
  between(0x591, 0x5f4),
  between(0xfb1d, 0xfb4f),
  between(0, 0xffff),
  fc.constantFrom(' ', '\r\n', '-', '"', "'", ':', '(', '\u200F', '\u034F', '<b>', '🐟'),
);

test('any string gives a page or a clear message, and its tokens give it back', () => {
  fc.assert(fc.property(fc.string({ unit: anything, size: 'medium' }), checkText), { seed: 1, numRuns: 300 });
});

test('any pointed letters can be heard, or their help says why not', () => {
  fc.assert(fc.property(fc.string({ unit: pointedLetter, minLength: 1, maxLength: 7 }), expectFairReading), {
    seed: 2,
    numRuns: 2000,
  });
});

// Listing every reading of these, or going back over them, would never end.
test.each([
  ['one endless word', 'בָּ'.repeat(6000)],
  ['thousands of marks', `ב${'\u05BC\u0591\u05B8'.repeat(6000)}`],
  ['many shvas and kamatzes', `${'לְמָ'.repeat(12)} `.repeat(50)],
  ['brackets', '('.repeat(20_000)],
  ['spaces', `${' '.repeat(20_000)}דָּג`],
])('%s', (_, text) => checkText(text));

test('each of the course’s words is read as the course reads it', () => {
  const words = [...course.glossary.values()].filter(({ hebrew }) => printedWords(hebrew).length === 1);
  const misread = words.filter(({ hebrew, ipa, audioAsset }) => {
    const reading = readWord(hebrew, course.glossary);
    return reading.ipa !== ipa || reading.clip !== (audioAsset ?? joinedClip(ipa));
  });
  expect(words.length).toBeGreaterThan(400);
  expect(misread).toEqual([]);
});
