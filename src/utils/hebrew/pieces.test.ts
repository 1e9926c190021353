import { paragraphsOf, piecesOf } from './pieces';

const cut = (text) =>
  piecesOf(text)
    .filter(({ kind }) => kind !== 'space')
    .map(({ kind, text: piece }) => (kind === 'word' ? piece : `<${piece}>`));

test.each([
  ['עַל־הַגַּג, כֵּן׃', ['עַל־', 'הַגַּג,', 'כֵּן׃']],
  ['עַל-הַגַּג כֵּן:', ['עַל-', 'הַגַּג', 'כֵּן:']],
  ['"מִי?" (דָּן) [דָּג]', ['"מִי?"', '(דָּן)', '[דָּג]']],
  ['12 דָּג ׀ גָּדוֹל', ['<12>', 'דָּג', '<׀>', 'גָּדוֹל']],
  ['דָּג\u00A0גָּדוֹל\u2009בָּא\u200F \u200Fאֵלַי', ['דָּג', 'גָּדוֹל', 'בָּא\u200F', 'אֵלַי']],
  ['דָּג is a big fish 🐟 בָּא', ['דָּג', '<is a big fish 🐟>', 'בָּא']],
  ['<b>דָּג</b>&nbsp;בָּא', ['<<b>>', 'דָּג', '<</b>&nbsp;>', 'בָּא']],
  ['צה"ל גִּ\'ירָפָה', ['צה"ל', "גִּ'ירָפָה"]],
])('cuts %s', (text, pieces) => expect(cut(text)).toEqual(pieces));

test('words joined by a maqaf have no space between them', () => {
  expect(piecesOf('עַל־הַגַּג').map(({ kind }) => kind)).toEqual(['word', 'word']);
});

test('a paragraph keeps the line ends after it, of any kind', () => {
  expect(paragraphsOf('דָּג\r\n\r\nדֹּב\nגַּן\rסוּס')).toEqual(['דָּג\r\n\r\n', 'דֹּב\n', 'גַּן\r', 'סוּס']);
});
