import { isolatedRuns, pointConsonant } from './hebrewText';

const drawn = (sentence: string) =>
  isolatedRuns(sentence)
    .map(({ text }) => text)
    .join('')
    .replace(/\u2067/g, '<')
    .replace(/\u2069/g, '>')
    .replace(/\u200E/g, '^');

test.each([
  ['ב (bet) is the 2nd letter.', '^<ב> (bet) is the 2nd letter.'],
  ['First ד, ר', 'First <ד>, <ר>'],
  ['Say בֹּקֶר טוֹב!', 'Say <בֹּקֶר\u00A0טוֹב>!'],
  ['and ◌וֹ says', 'and <◌וֹ> says'],
  ['ג׳ says j', '^<ג׳> says j'],
  ['In כָּל־הָאָֽרֶץ׃ and בְּרֵאשִׁ֖ית.', 'In <כָּל־הָאָֽרֶץ׃> and <בְּרֵאשִׁ֖ית>.'],
  ['Say לֹ and לוֹ', 'Say <לֹ\u00A0> and <לוֹ>'],
  ['No Hebrew', 'No Hebrew'],
  ['', ''],
])('isolates the Hebrew in “%s”', (sentence, expected) => expect(drawn(sentence)).toBe(expected));

test('marks are put in NFC order', () => {
  expect(pointConsonant('\u05D1\u05BC', '\u05B8')).toBe('\u05D1\u05B8\u05BC');
  expect(pointConsonant('\u05E9\u05C2', '\u05B9')).toBe('\u05E9\u05B9\u05C2');
});
