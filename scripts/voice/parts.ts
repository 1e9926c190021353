import type { Cut } from './mastering';
import { isVowel,parseIpa,type Phoneme } from './phonemes';
import { placeInTime } from './segments';

/** What the model says, and the stretch of it that becomes the clip. */
export interface Take {
  phonemes: Phoneme[];
  cut?: Cut;
}

const FRAME_MS = 25;
/** As long as the vowel of a closed syllable. */
const SHORT_VOWEL_FRAMES = 7;
/** The model can't say a consonant alone, so it says one after this vowel. */
const CARRIER = 'e';
/** A vowel rings on into the start of the consonant after it. */
const CARRIER_RING_FRAMES = 1;
/** These fade as they end a word, which leaves too little to hear alone. So they are held twice as long. */
const HELD = ['v', 'z', 'ʒ', 'm', 'n', 'l', 'j', 'ʁ'];

const startOf = (phonemes: Phoneme[], index: number): number => placeInTime(phonemes).at(index)?.start ?? 0;

/** A hyphen marks a part of a syllable: "ba-" and "ʃ-" lead into another clip, and "-t" closes. */
export function takeOf(ipa: string, itemId: string): Take {
  const sounds = ipa.replace(/^-|-$/, '');
  if (sounds === ipa) return { phonemes: parseIpa(ipa, itemId) };
  const runsOn = ipa.endsWith('-');
  if (isVowel(sounds.slice(-1))) {
    const phonemes = parseIpa(sounds, itemId);
    return { phonemes, cut: { toMs: (startOf(phonemes, -1) + SHORT_VOWEL_FRAMES) * FRAME_MS, runsOn } };
  }
  const phonemes = parseIpa(CARRIER + sounds.repeat(HELD.includes(sounds) ? 2 : 1), itemId);
  return { phonemes, cut: { fromMs: (startOf(phonemes, 1) + CARRIER_RING_FRAMES) * FRAME_MS, runsOn } };
}
