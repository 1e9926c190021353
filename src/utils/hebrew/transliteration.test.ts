import { readingParts } from './transliteration';

test.each([
  ['ʃaˈlom', 'shaLOM'],
  ['ˈjeled', 'YEled'],
  ['ˈaʁba', 'ARba'],
  ['taˈpuaχ', "taPU'akh"],
  ['ʃaˈʔon', "sha'ON"],
  ['ɡaʔaˈva', "ga'aVA"],
  ['ˈbokeʁ tov', 'BOker tov'],
  ['ˈtsadi soˈfit', 'TSAdi soFIT'],
  ['ˈpitsa', 'PItsa'],
  ['mits', 'mits'],
])('%s reads %s', (ipa, expected) => {
  expect(
    readingParts(ipa)
      .map(({ text, stressed }) => (stressed ? text.toUpperCase() : text))
      .join(''),
  ).toBe(expected);
});
