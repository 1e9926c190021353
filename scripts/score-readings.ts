// Scores the reader on a TSV with a header row and three columns: pointed word, its sounds, its stress from the end.
// Usage: tsx scripts/score-readings.ts FILE [--misses]
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { course } from '../src/services/catalogue/course';
import { readWord } from '../src/utils/hebrew/readWord';

const { positionals, values } = parseArgs({ allowPositionals: true, options: { misses: { type: 'boolean' } } });
const [path] = positionals;
if (!path) throw new Error('Usage: tsx scripts/score-readings.ts FILE [--misses]');

const plain = (transliteration: string): string => transliteration.replaceAll("'", '');

const results = readFileSync(path, 'utf8')
  .trim()
  .split(/\r?\n/)
  .slice(1)
  .map((row) => {
    const [pointed = '', sounds = '', stress = ''] = row.split('\t');
    const result = readWord(pointed, course.glossary);
    const reading = result.source === 'unread' ? undefined : result;
    const others = reading?.otherReadings.map(({ transliteration }) => plain(transliteration)) ?? [];
    return {
      line: [pointed, sounds, stress, reading?.transliteration, reading?.stressFromEnd, ...others].join('\t'),
      soundsRight: reading !== undefined && plain(reading.transliteration) === sounds,
      stressShown: typeof reading?.stressFromEnd === 'number',
      stressRight: (reading?.stressFromEnd ?? 1) === Number(stress),
      hasOthers: others.length > 0,
    };
  });
type Result = (typeof results)[number];

function report(label: string, among: Result[], counts: (result: Result) => boolean): void {
  const count = among.filter(counts).length;
  console.log(`${label}: ${((100 * count) / among.length).toFixed(1)}% (${count} of ${among.length})`);
}

if (values.misses) {
  for (const { line, soundsRight, stressRight } of results) {
    if (!soundsRight || !stressRight) console.log(`${soundsRight ? 'stress' : 'sounds'}\t${line}`);
  }
}
const shown = results.filter(({ stressShown }) => stressShown);
report('Every sound right', results, ({ soundsRight }) => soundsRight);
report('With the stress too', results, ({ soundsRight, stressRight }) => soundsRight && stressRight);
report('Stress shown', results, ({ stressShown }) => stressShown);
report('Shown stress right', shown, ({ stressRight }) => stressRight);
report('Given a second reading', results, ({ hasOthers }) => hasOthers);
