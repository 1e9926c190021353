import { readdirSync, readFileSync, statSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

interface Export {
  fileMetadata: Record<'ios' | 'android', { bundle: string; assets: { path: string }[] }>;
}

const sum = (sizes: number[]): number => sizes.reduce((total, size) => total + size, 0);

function filesIn(folder: string, extension: string): string[] {
  const names = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((name) => name.endsWith(extension));
  if (names.length === 0) throw new Error(`${folder} has no ${extension} file.`);
  return names.map((name) => `${folder}/${name}`);
}

function phoneSize(platform: 'ios' | 'android'): number {
  const { fileMetadata }: Export = JSON.parse(readFileSync('build/phones/metadata.json', 'utf8'));
  const { bundle, assets } = fileMetadata[platform];
  return sum([bundle, ...assets.map(({ path }) => path)].map((path) => statSync(`build/phones/${path}`).size));
}

const BUDGETS: [string, number, number][] = [
  ['iOS bytecode and assets', phoneSize('ios'), 11_000_000],
  ['Android bytecode and assets', phoneSize('android'), 11_000_000],
  // The app's scripts, which leaves out the service worker.
  [
    'Web JavaScript, gzipped',
    sum(filesIn('dist/_expo', '.js').map((path) => gzipSync(readFileSync(path)).length)),
    750_000,
  ],
  [
    'Audio',
    sum([...filesIn('assets/audio', '.m4a'), ...filesIn('assets/voice', '.qoa')].map((path) => statSync(path).size)),
    5_000_000,
  ],
];

for (const [name, size, limit] of BUDGETS) {
  console.log(`${name}: ${Math.round(size / 1000)} kB of ${limit / 1000} kB${size > limit ? ', over the limit' : ''}`);
  if (size > limit) process.exitCode = 1;
}
