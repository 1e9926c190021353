import { nameOf, pieceFilesOf, piecesOf, soundsOf } from './pieces';

describe('soundsOf', () => {
  it.each([
    ['ʃaˈlom', 'ʃ a l ˈo m'],
    ['mits', 'm ˈi ts'],
    ['baomeʁ', 'b a ʔ o m e ʁ'],
    ['jeʃuˈa', 'j e ʃ u ʔ ˈa'],
    ['ˈnoam', 'n ˈo ʔ a m'],
    ['taˈpuaχ', 't a p ˈu a χ'],
    ['ʃoˈmea', 'ʃ o m ˈe a'],
    ['niʃˈʔaʁ', 'n i ʃ ʔ ˈa ʁ'],
    ['ʔaʁ', 'ˈa ʁ'],
    ['jihˈje', 'j i h j ˈe'],
    ['ɡaˈvoah', 'ɡ a v ˈo a'],
    ['ma ˈele', 'm ˈa ʔ ˈe l e'],
  ])('hears %s as %s', (ipa, sounds) => {
    expect(soundsOf(ipa).join(' ')).toBe(sounds);
  });
});

describe('piecesOf', () => {
  it.each([
    ['ʃaˈlom', '_ ʃ a, a l, l ˈo, ˈo m _'],
    ['a', '_ ˈa, ˈa _'],
    ['ˈima', '_ ˈi, ˈi m, m a, a _'],
    ['ktavt', '_ k, k t, t ˈa, ˈa v, v t, t _'],
  ])('cuts %s into %s', (ipa, pieces) => {
    expect(piecesOf(ipa).map(nameOf).join(', ')).toBe(pieces);
  });
});

test('a word needs only the files of its own consonants', () => {
  expect(pieceFilesOf('ʃaˈlom')).toEqual(['sh.qoa', 'l.qoa', 'm.qoa']);
  expect(pieceFilesOf('ˈima')).toEqual(['vowels.qoa', 'm.qoa']);
});
