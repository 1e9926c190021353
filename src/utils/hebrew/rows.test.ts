import { KAMATZ_ROWS, LISTED_KAMATZ_ROWS } from './kamatz';
import { wordsIn } from './listedWords';
import { ORIGIN_ROWS } from './loanwords';
import { MISSING_VOWEL_ROWS } from './missingMarks';
import { readWord } from './readWord';
import { SHVA_ROWS } from './shva';
import { LISTED_STRESS_ROWS, LOANWORD_STRESS_ROWS, STRESS_ROWS } from './stressPatterns';
import { SILENT_YOD_ROWS } from './tsereYod';

const FITS_NOTHING = '(?!)';
const read = (word) => [{}, { holam: 'lacking' }].map((setting) => readWord(word, new Map(), setting));

// Only the first row that fits has a say. So a row decides a word if the word reads otherwise without it.
describe.each([
  ['missing vowels', MISSING_VOWEL_ROWS],
  ['origin', ORIGIN_ROWS],
  ['listed kamatz', LISTED_KAMATZ_ROWS],
  ['kamatz', KAMATZ_ROWS],
  ['shva', SHVA_ROWS],
  ['silent yod', SILENT_YOD_ROWS],
  ['listed stress', LISTED_STRESS_ROWS],
  ['stress', STRESS_ROWS],
  ['stress of loanwords', LOANWORD_STRESS_ROWS],
])('%s', (_, rows) => {
  test.each(rows.map((row) => [row[0], row]))('"%s" decides its examples', (_name, row) => {
    const [, pattern, , examples] = row;
    const words = wordsIn(examples);
    const readings = words.map((word) => JSON.stringify(read(word)));
    row[1] = FITS_NOTHING;
    const unchanged = words.filter((word, index) => JSON.stringify(read(word)) === readings[index]);
    row[1] = pattern;
    expect(unchanged).toEqual([]);
  });
});
