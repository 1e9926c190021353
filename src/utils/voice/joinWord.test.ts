import * as fc from 'fast-check';
import { readPieceFiles } from '../../../scripts/voice/pieceFiles';
import { readWord } from '../hebrew/readWord';
import { joinWord, wavOf } from './joinWord';
import { pieceFilesOf, SAMPLE_RATE } from './pieces';

const everyFile = readPieceFiles();
const SEEDED = { seed: 22, numRuns: 100 };

/** Joins with no file but those that `pieceFilesOf` names. */
const say = (ipa: string): Float32Array =>
  joinWord(ipa, new Map([...everyFile].filter(([name]) => pieceFilesOf(ipa).includes(name))));

/** The RMS of the loudest 100 ms, in dB. */
function levelOf(samples: Float32Array): number {
  const window = SAMPLE_RATE / 10;
  let [energy, loudest] = [0, 0];
  samples.forEach((sample, index) => {
    energy += sample ** 2 - (samples[index - window] ?? 0) ** 2;
    if (energy > loudest) loudest = energy;
  });
  return 10 * Math.log10(loudest / window);
}

function expectToBeSaid(ipa: string): void {
  const samples = say(ipa);
  const sounds = ipa.replace(/[ˈ ]/g, '').replaceAll('ts', 'c').length;
  expect(samples.length / SAMPLE_RATE).toBeGreaterThan(0.15 + 0.04 * sounds);
  expect(samples.length / SAMPLE_RATE).toBeLessThan(0.35 + 0.16 * sounds);
  expect(Math.abs(levelOf(samples) + 16)).toBeLessThan(1.5);
  expect(samples.every((sample) => sample > -0.8 && sample < 0.8)).toBe(true);
}

test('a word ends in 100 ms of silence, since some players stop early', () => {
  const tail = say('ʃaˈbat').slice(-SAMPLE_RATE / 10);
  expect(tail.some((sample) => sample !== 0)).toBe(false);
});

describe('a sound of a length in proportion, as loud as a card, comes of', () => {
  test('every reading of any pointed letters', () => {
    const letter = fc.constantFrom(...'אבגדהוזחטיכלמנסעפצקרת', 'בּ', 'כּ', 'פּ', 'הּ', 'שׁ', 'שׂ');
    const points = fc.constantFrom(...'ְְְֱֲֳִֵֶַָֹֻ', 'וֹ', 'וּ', 'ִי', 'ֵי');
    const syllable = fc.oneof(
      { arbitrary: fc.tuple(letter, points), weight: 9 },
      fc.tuple(fc.constantFrom(...'גזצ'), fc.constantFrom('ַ׳', 'ִ׳', 'ְ׳')),
    );
    const word = fc.tuple(fc.array(syllable, { minLength: 1, maxLength: 6 }), fc.option(letter, { freq: 2 }));
    const reading = word.map((parts) => readWord(parts.flat(2).join(''), new Map()));
    fc.assert(
      fc.property(reading, (read) => (read.source === 'unread' ? fc.pre(false) : expectToBeSaid(read.ipa))),
      SEEDED,
    );
  });

  test('any run of consonants and vowels, with its stress anywhere or nowhere', () => {
    const run = fc.array(fc.constantFrom('ts', ...'bvɡdhzχtjklmnspfʁʃʤʒʧ'), { maxLength: 3 });
    const syllables = fc.array(fc.tuple(run, fc.constantFrom(...'aeiou')), { minLength: 1, maxLength: 4 });
    fc.assert(
      fc.property(syllables, run, fc.nat(4), (opening, closing, stress) => {
        const marked = opening.map((syllable, index) => [index === stress ? 'ˈ' : '', syllable]);
        expectToBeSaid([marked, closing].flat(4).join(''));
      }),
      SEEDED,
    );
  });
});

test.each([
  ['is missing', undefined],
  ['is cut short', everyFile.get('m.qoa')?.subarray(0, 500)],
  ['is a web page', new TextEncoder().encode('<!doctype html>'.repeat(20_000))],
])('a word fails when one of its files %s', (_, bytes) => {
  const files = new Map([...everyFile].filter(([name]) => name !== 'm.qoa'));
  if (bytes) files.set('m.qoa', bytes);
  expect(() => joinWord('ʃaˈlom', files)).toThrow();
});

test.each(['', 'ˈθoda'])('"%s" has no sound', (ipa) => {
  expect(() => joinWord(ipa, everyFile)).toThrow('no piece');
});

test('a WAV holds the samples as 16-bit mono', () => {
  const wav = Buffer.from(wavOf(Float32Array.of(0, 1, -0.5)));
  expect(wav.toString('ascii', 8, 12)).toBe('WAVE');
  expect([wav.readUInt16LE(22), wav.readUInt32LE(24), wav.readUInt16LE(34)]).toEqual([1, SAMPLE_RATE, 16]);
  expect([44, 46, 48].map((at) => wav.readInt16LE(at))).toEqual([0, 32767, -16384]);
});
