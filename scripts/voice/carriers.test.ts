import index from '../../assets/voice/index.json';
import { nameOf, piecesOf } from '../../src/utils/voice/pieces';
import { everyPiece } from './carriers';
import { CONSONANTS, VOWELS } from './phonemes';

const names = everyPiece().map(nameOf);

test('the committed pieces are those of the carriers, each once', () => {
  expect(Object.keys(index).sort()).toEqual([...names].sort());
});

test('any two sounds have their pieces, at either edge of a word and inside it', () => {
  const sounds = [...CONSONANTS, ...VOWELS, ...VOWELS.map((vowel) => `ˈ${vowel}`)];
  const pairs = sounds.flatMap((first) => sounds.map((second) => first + second)).filter((pair) => !/ˈ.*ˈ/.test(pair));
  const words = pairs.flatMap((pair) => [`${pair}lala`, `lalal${pair}la`, `lala${pair}`, `lalal${pair}`]);
  const needed = new Set(words.flatMap(piecesOf).map(nameOf));
  names.forEach((name) => needed.delete(name));
  expect([...needed]).toEqual([]);
});
