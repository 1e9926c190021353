import { parseIpa } from './phonemes';
import { writeScore, type Score } from './score';
import { CONSONANT_SOUNDS } from './sounds';

const scoreOf = (ipa: string): Score => writeScore(parseIpa(ipa, 'w_test'));

/** How far through the score the pitch peaks, from 0 to 1. */
function accentPosition(ipa: string): number {
  const { pitch } = scoreOf(ipa);
  return pitch.indexOf(Math.max(...pitch)) / pitch.length;
}

describe('writeScore', () => {
  const everyPlace = Object.keys(CONSONANT_SOUNDS).flatMap((c) => [`${c}a`, `a${c}`, `ˈa${c}e`, `${c}laˈ${c}i${c}`]);

  it.each(['a', 'ˈbokeʁ tov', ...everyPlace])('gives the model inputs of matching sizes for %s', (ipa) => {
    const { spellings, tokenFrames, pitch, energy, volume } = scoreOf(ipa);
    const frameCount = tokenFrames.reduce((sum, frames) => sum + frames);
    expect(spellings.map((spelling) => spelling.length)).toEqual(spellings.map(() => tokenFrames.length));
    expect(tokenFrames.every((frames) => Number.isInteger(frames) && frames >= 0)).toBe(true);
    expect([pitch.length, energy.length]).toEqual([2 * frameCount, 2 * frameCount]);
    expect([...pitch, ...energy, ...volume].every(Number.isFinite)).toBe(true);
    expect(volume.at(-1)).toBe(0);
  });

  it('moves the pitch accent with the stress mark', () => {
    expect(accentPosition('ˈbokeʁ')).toBeLessThan(0.4);
    expect(accentPosition('boˈkeʁ')).toBeGreaterThan(0.5);
  });
});
