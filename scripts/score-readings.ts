// Scores the reader on TSV files with a header row. The header says what a file holds:
//   pointed, sounds, stress_from_end   a dictionary's readings
//   pointed, count                     running words, with an optional column `source`
// Usage: tsx scripts/score-readings.ts FILE... [--misses]
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import { course } from '../src/services/catalogue/course';
import { MARK } from '../src/utils/hebrew/hebrewText';
import { readWord, type WordReading } from '../src/utils/hebrew/readWord';

type TsvRow = Partial<Record<string, string>>;

interface Word {
  pointed: string;
  count: number;
  row: TsvRow;
  reading?: WordReading;
}

const { positionals, values } = parseArgs({ allowPositionals: true, options: { misses: { type: 'boolean' } } });
if (positionals.length === 0) throw new Error('Usage: tsx scripts/score-readings.ts FILE... [--misses]');

function read(pointed: string, lacksHolam: boolean): WordReading | undefined {
  const reading = readWord(pointed, course.glossary, lacksHolam ? { holam: 'lacking' } : {});
  return reading.source === 'unread' ? undefined : reading;
}

function wordsOf(path: string): Word[] {
  const [header = [], ...lines] = readFileSync(path, 'utf8')
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split('\t'));
  const rows = lines.map((cells): TsvRow => Object.fromEntries(header.map((name, index) => [name, cells[index]])));
  // A list has no running text to go by, so a whole source either has holam or lacks it.
  const withHolam = new Set(rows.filter(({ pointed }) => pointed?.includes(MARK.holam)).map(({ source }) => source));
  return rows.map((row) => {
    const { pointed = '', count = '1' } = row;
    return { pointed, count: Number(count), row, reading: read(pointed, !withHolam.has(row.source)) };
  });
}

const total = (words: Word[]): number => words.reduce((sum, { count }) => sum + count, 0);

function report(label: string, among: Word[], passes: (word: Word) => boolean): void {
  const misses = among.filter((word) => !passes(word));
  const passed = total(among) - total(misses);
  console.log(`  ${label}: ${((100 * passed) / total(among)).toFixed(2)}% (${passed} of ${total(among)})`);
  if (!values.misses) return;
  for (const { row, reading } of misses) console.log(['   ', ...Object.values(row), reading?.ipa].join('\t'));
}

const showsStress = ({ reading }: Word): boolean => typeof reading?.stressFromEnd === 'number';
const hasSeveralVowels = ({ reading }: Word): boolean => /[aeiou].*[aeiou]/.test(reading?.ipa ?? '');

function scoreDictionary(words: Word[]): void {
  report('Every sound right', words, ({ row, reading }) => reading?.transliteration.replaceAll("'", '') === row.sounds);
  report(
    'Shown stress right',
    words.filter(showsStress),
    ({ row, reading }) => reading?.stressFromEnd === Number(row.stress_from_end),
  );
}

const withoutDots = (pointed: string): string => pointed.replace(/[\u05B9\u05BA\u05C2]/g, '');
const readsTheSame = ({ pointed, reading }: Word): boolean =>
  read(withoutDots(pointed), true)?.transliteration === reading?.transliteration;

function scoreRunningWords(words: Word[]): void {
  const readable = words.filter(({ reading }) => reading);
  report('Given a reading', words, ({ reading }) => reading !== undefined);
  report('The same without holam and sin’s dot', readable, readsTheSame);
}

for (const path of positionals) {
  const all = wordsOf(path);
  for (const source of new Set(all.map(({ row }) => row.source))) {
    const words = all.filter(({ row }) => row.source === source);
    console.log(source ?? basename(path));
    (words[0]?.row.sounds === undefined ? scoreRunningWords : scoreDictionary)(words);
    report('Stress shown, of two syllables or more', words.filter(hasSeveralVowels), showsStress);
  }
}
