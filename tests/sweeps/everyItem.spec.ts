import { itemsByType } from '../../src/services/catalogue/catalogue';
import { testItems } from '../browser/itemTests';

const { letter, finalForm, vowel, syllable, word } = itemsByType;
// Syllables differ only in a reading of three letters at most, so the widest stand for the rest.
const ITEMS = [...letter, ...finalForm, ...vowel, ...syllable.filter(({ label }) => label.startsWith('sh')), ...word];

testItems(ITEMS, { width: 320, height: 568, scale: 1 });
testItems(ITEMS, { width: 320, height: 568, scale: 2 });
testItems(ITEMS, { width: 568, height: 320, scale: 2 });
