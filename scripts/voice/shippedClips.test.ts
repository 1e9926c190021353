import { readdirSync, readFileSync } from 'node:fs';

import { listClips, planClips, type Manifest } from './clipPlan';
import { EFFECTS } from './effects';

// Left untyped, since this folder's own type check can't follow the app's assets.
const { course } = jest.requireActual('../../src/services/catalogue/course');
const { audioFiles } = jest.requireActual('../../assets/audioFiles');

const clips = listClips(course);
const files = readdirSync('assets/audio').filter((name) => name.endsWith('.m4a'));

test('`npm run voice` has nothing to make or delete', () => {
  const manifest: Manifest = JSON.parse(readFileSync('assets/audio/clips.json', 'utf8'));
  expect(planClips(clips, manifest, new Set(files))).toEqual({ make: [], remove: [], warnings: [] });
});

test('whatever sounds alike shares a clip', () => {
  expect(new Set(clips.map(({ ipa }) => ipa)).size).toBe(clips.length);
});

test('every file is bundled, and none is spare', () => {
  const needed = [...clips.map(({ file }) => file), ...Object.keys(EFFECTS)].sort();
  expect(files.sort()).toEqual(needed);
  expect(Object.keys(audioFiles).sort()).toEqual(needed);
});
