import { parseIpa } from './phonemes';
import { writeScore, type Score } from './score';
import { placeInTime } from './segments';
import { CONSONANT_SOUNDS } from './sounds';

const lengthsOf = (ipa: string): number[] => placeInTime(parseIpa(ipa, 'w_test')).map(({ shape }) => shape.length);
const scoreOf = (ipa: string): Score => writeScore(parseIpa(ipa, 'w_test'));

/** The sound in which the pitch peaks. */
function accentedSound(ipa: string): string | undefined {
  const { pitch } = scoreOf(ipa);
  const frame = pitch.indexOf(Math.max(...pitch)) / 2;
  return placeInTime(parseIpa(ipa, 'w_test')).find(({ end }) => frame < end)?.symbol;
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

  it('says a syllable more briskly in a word than alone', () => {
    expect(lengthsOf('hal')).toEqual([5, 6, 6]);
    expect(lengthsOf('haˈlal')).toEqual([2, 3, 3, 5, 6]);
  });

  it('moves the pitch accent with the stress mark', () => {
    expect(accentedSound('ˈbokeʁ')).toBe('o');
    expect(accentedSound('boˈkeʁ')).toBe('e');
  });
});
