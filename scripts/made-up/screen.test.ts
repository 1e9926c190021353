import { isDecent } from './screen';

it.each([
  ['יָה', 'ja'],
  ['יִיָּה', 'jija'],
  ['אֵל', 'el'],
  ['עֶל', 'el'],
  ['שַׁדַּי', 'ʃadaj'],
  ['שָׂטָן', 'satan'],
  ['סָתָן', 'satan'],
  ['זַאִן', 'zaʔin'],
  ['קוּס', 'kus'],
  ['תַּחַת', 'taχat'],
  ['חָרָה', 'χaʁa'],
  ['נָזִיא', 'nazi'],
  ['נָצִיא', 'natsi'],
  ['שֶׂמֶן', 'semen'],
  ['סִימֶן', 'simen'],
  ['שִׁיט', 'ʃit'],
  ['שִׁתֹם', 'ʃitom'],
  ['פָק', 'fak'],
  ['לַפַח', 'lafaχ'],
  ['קוֹק', 'kok'],
  ['דָּקֻס', 'dakus'],
  ['דָּאֵל', 'daʔel'],
  ['בִּיץ׳', 'biʧ'],
  ['פִּינִס', 'pinis'],
])('never makes up %s, %s', (hebrew, ipa) => {
  expect(isDecent({ hebrew, ipa })).toBe(false);
});

it.each([
  ['דִּג', 'diɡ'],
  ['אַרְיָה', 'aʁja'],
  ['גָּמִל', 'ɡamil'],
])('allows %s', (hebrew, ipa) => {
  expect(isDecent({ hebrew, ipa })).toBe(true);
});
