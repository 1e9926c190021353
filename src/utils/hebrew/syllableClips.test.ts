import * as fc from 'fast-check';
import { everySyllableClip, runsOn, syllableClips, voicedAlike } from './syllableClips';

const names = (clips: string[]) => clips.join(' ').replaceAll('.m4a', '');
const soundOf = new Map(everySyllableClip().map(({ ipa, audioAsset }) => [audioAsset, ipa.replace('-', '')]));

const consonant = fc.constantFrom('ts', ...'bvɡdzχtjklmnspfʁʃʤʒʧ');
const cluster = fc.array(consonant, { maxLength: 2 }).map((consonants) => consonants.join(''));
const syllable = fc
  .tuple(cluster, fc.constantFrom('', 'h'), fc.constantFrom(...'aeiou'), cluster)
  .map((parts) => parts.join(''));

test.each([
  ['ba', 's_ba'],
  ['ˈʔa', 's_a'],
  ['ʧu', 's_chu'],
  ['daɡ', 's_dag'],
  ['ʃma', 's_shma'],
  ['nej', 's_ney'],
  ['ɡuʃ', 'p_gu c_sh'],
  ['tsits', 'p_tsi c_ts'],
  ['luj', 'p_lu c_y'],
  ['zʁo', 'p_z s_ro'],
  ['ktov', 'p_k s_tov'],
  ['zχut', 'p_z p_khu c_t'],
  ['maʁt', 'p_ma p_r c_t'],
  ['lah', 's_la'],
  ['ʃ', 'c_sh'],
  ['', ''],
])('"%s" is said by %s', (ipa, expected) => {
  expect(names(syllableClips(ipa))).toBe(expected);
});

test('any syllable is said whole, by clips that are made, and only its last is followed by a pause', () => {
  fc.assert(
    fc.property(syllable, (ipa) => {
      for (const clips of [syllableClips(ipa), voicedAlike([[ipa], ['ɡuʃ']])[0]]) {
        expect(clips.map((clip) => soundOf.get(clip) ?? '?').join('')).toBe(ipa);
        expect(clips.map(runsOn)).toEqual(clips.map((_, index) => index < clips.length - 1));
      }
    }),
    { numRuns: 1000 },
  );
});

test('rival sounds are whole only if all of them can be', () => {
  expect(voicedAlike([['ba', 'daɡ'], ['dam']]).map(names)).toEqual(['s_ba s_dag', 's_dam']);
  expect(voicedAlike([['ba', 'daɡ'], ['duɡ']]).map(names)).toEqual(['s_ba p_da c_g', 'p_du c_g']);
});
