import { parseIpa } from './phonemes';

const spell = (ipa: string): string =>
  parseIpa(ipa, 'w_test')
    .map(({ symbol, stressed }) => (stressed ? symbol.toUpperCase() : symbol))
    .join(' ');

describe('parseIpa', () => {
  it.each([
    ['ʃaˈlom', 'ʃ a l O m'],
    ['ˈjeled', 'j E l e d'],
    ['taˈpuaχ', 't a p U a χ'],
    ['mits', 'm I ts'],
    ['a', 'A'],
    ['bejt ˈsefeʁ', 'b E j t s E f e ʁ'],
  ])('reads %s', (ipa, expected) => {
    expect(spell(ipa)).toBe(expected);
  });

  it('names the item and the phoneme that it does not know', () => {
    expect(() => parseIpa('ˈθoda', 'w_toda')).toThrow('w_toda: unknown phoneme "θ"');
  });

  it('points out the look-alike g', () => {
    expect(() => parseIpa('dag', 'w_dag')).toThrow('U+0261');
  });

  it.each(['ʃalom', 'ˈʃaˈlom', 'ʃalomˈ', 'ʃ', ''])('refuses "%s", which lacks one clear stress', (ipa) => {
    expect(() => parseIpa(ipa, 'w_shalom')).toThrow('w_shalom: each word needs exactly one stressed vowel');
  });
});
