import { isDecent } from './decency';

it.each([
  ['יָה', 'ya'],
  ['יִיָּה', 'yiya'],
  ['כָּל־יֶה', 'kol ye'],
  ['זַיִן', 'zayin'],
  ['זַאִן', "za'in"],
  ['קוּס', 'kus'],
  ['תַּחַת', 'takhat'],
  ['שִׁיט', 'shit'],
])('never makes up %s', (hebrew, transliteration) => {
  expect(isDecent(hebrew, transliteration)).toBe(false);
});

it.each([
  ['כּוֹס', 'kos'],
  ['אַרְיָה', 'arya'],
  ['דִּג', 'dig'],
])('allows %s', (hebrew, transliteration) => {
  expect(isDecent(hebrew, transliteration)).toBe(true);
});
