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

/** A hyphen marks a part of a syllable: "ba-" and "ʃ-" lead into another clip, and "-t" closes. */
export function takeOf(ipa: string, itemId: string): Take {
  const sounds = ipa.replace(/^-|-$/, '');
  if (sounds === ipa) return { phonemes: parseIpa(ipa, itemId) };
  const isBare = !isVowel(sounds.slice(-1));
  const phonemes = parseIpa(isBare ? CARRIER + sounds : sounds, itemId);
  const lastStart = placeInTime(phonemes).at(-1)?.start ?? 0;
  const cut: Cut = isBare
    ? { fromMs: (lastStart + CARRIER_RING_FRAMES) * FRAME_MS }
    : { toMs: (lastStart + SHORT_VOWEL_FRAMES) * FRAME_MS };
  return { phonemes, cut: { ...cut, runsOn: ipa.endsWith('-') } };
}
