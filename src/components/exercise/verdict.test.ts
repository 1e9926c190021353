import { course } from '../../services/catalogue/course';
import { onDottedCircle } from '../../utils/hebrew/hebrewText';
import { verdictLine } from './verdict';

const answerIs = (hebrew: string) =>
  verdictLine({ kind: 'hear', rightId: 'right', options: [{ id: 'right', shows: { hebrew } }] }, false).text;

test('a sentence names a vowel, and shows a letter', () => {
  for (const { mark, name } of course.vowels)
    expect(answerIs(onDottedCircle(mark))).toBe(`The answer is ${name.toLowerCase()}.`);
  expect(answerIs('ב')).toBe('The answer is ב.');
});
