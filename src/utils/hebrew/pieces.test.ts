import * as fc from 'fast-check';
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

test('a text with no line ends is cut after sentences, or else after words', () => {
  const sentences = paragraphsOf('הַדָּג בָּא אֶל הַגַּן. '.repeat(800));
  expect(sentences.filter((part) => part.length > 600 || !part.endsWith('. '))).toEqual([]);
  const words = paragraphsOf('הַדָּג '.repeat(800));
  expect(words.filter((part) => part.length > 600 || !part.endsWith(' '))).toEqual([]);
});

test('an endless word stays whole, and what follows it is cut as ever', () => {
  const endless = 'בָּ'.repeat(1000);
  const [first, ...rest] = paragraphsOf(`${endless} ${'דָּג '.repeat(500)}`);
  expect(first).toBe(`${endless} `);
  expect(rest.filter(({ length }) => length > 600)).toEqual([]);
});

test('paragraphs of any length give the text back', () => {
  const part = fc.tuple(fc.constantFrom('דָּג', ' ', '. ', '\r\n', '\n', 'x', '🐟'), fc.nat(400));
  fc.assert(
    fc.property(fc.array(part), (parts) => {
      const text = parts.map(([unit, count]) => unit.repeat(count)).join('');
      expect(paragraphsOf(text).join('')).toBe(text);
    }),
    { seed: 1 },
  );
});
