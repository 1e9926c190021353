import { takeOf } from './parts';

const said = (ipa: string): string =>
  takeOf(ipa, 'test')
    .phonemes.map(({ symbol }) => symbol)
    .join('');

describe('takeOf', () => {
  it('leaves a whole item uncut', () => {
    expect(takeOf('ʃaˈlom', 'test').cut).toBeUndefined();
  });

  it('cuts the end off an open syllable that runs on', () => {
    expect(takeOf('ba-', 'test').cut).toEqual({ toMs: 375, runsOn: true });
  });

  it.each([
    ['-ts', 'ets', false],
    ['ʃ-', 'eʃ', true],
    ['-m', 'emm', false],
  ])('takes %s from the end of "%s"', (ipa, carrier, runsOn) => {
    expect(said(ipa)).toBe(carrier);
    expect(takeOf(ipa, 'test').cut).toEqual({ fromMs: 300, runsOn });
  });
});
