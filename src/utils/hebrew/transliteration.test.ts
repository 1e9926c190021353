import { readingParts } from './transliteration';

test.each([
  ['ʃaˈlom', 'shalOm'],
  ['ˈjeled', 'yEled'],
  ['ˈaʁba', 'Arba'],
  ['taˈpuaχ', "tapU'akh"],
  ['ʃaˈʔon', "sha'On"],
  ['ɡaʔaˈva', "ga'avA"],
  ['ˈbokeʁ tov', 'bOker tov'],
  ['ˈtsadi soˈfit', 'tsAdi sofIt'],
  ['ˈpitsa', 'pItsa'],
  ['beʁeˈʃit', 'bereshIt'],
  ['ˈnaʔaʁ', "nA'ar"],
  ['mits', 'mits'],
])('%s reads %s', (ipa, expected) => {
  expect(
    readingParts(ipa)
      .map(({ text, stressed }) => (stressed ? text.toUpperCase() : text))
      .join(''),
  ).toBe(expected);
});
