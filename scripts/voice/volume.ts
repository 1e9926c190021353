import { isVowel } from './phonemes';
import type { Segment } from './segments';
import { LIGHT_H } from './sounds';

const SONORANTS = ['m', 'n', 'l', 'j', 'ʁ'];
const SLOW_FADE_FRAMES = 4;
const QUICK_FADE_FRAMES = 1.5;

const SCRAPE_DEPTH = 0.6;
/** 32 Hz, about the rate at which a uvula flaps. */
const SCRAPE_CYCLES_PER_FRAME = 0.8;

const clamp = (share: number): number => Math.min(1, Math.max(0, share));
const ease = (share: number): number => Math.sin((clamp(share) * Math.PI) / 2) ** 2;

/** The model starts an opening vowel with a click, and a light h too suddenly. */
function fadeIn({ symbol, shape, start }: Segment, frame: number): number {
  if (shape === LIGHT_H) return ease((frame - start) / shape.length);
  return isVowel(symbol) ? ease((frame - start) / QUICK_FADE_FRAMES) : 1;
}

/** The model clicks when it is told to fall silent, so it holds the last sound and the waveform is faded. */
function fadeOut({ symbol, end }: Segment, frame: number): number {
  return ease((end - frame) / (isVowel(symbol) || SONORANTS.includes(symbol) ? SLOW_FADE_FRAMES : QUICK_FADE_FRAMES));
}

/** The model's χ is smooth, and before o or u it passes for h. A flutter makes it rough. */
function scrape(frame: number): number {
  return 1 + SCRAPE_DEPTH * Math.sin(2 * Math.PI * SCRAPE_CYCLES_PER_FRAME * frame);
}

function segmentGain({ symbol, gain, start, end }: Segment, frame: number): number {
  // Vowels reach into the edges of the consonants beside them, so a consonant's gain keeps further in.
  const inset = isVowel(symbol) ? -0.5 : 0.4;
  const share = clamp(Math.min(frame - start, end - frame) - inset);
  return 1 + share * (gain * (symbol === 'χ' ? scrape(frame - start) : 1) - 1);
}

/** The gain to apply to the model's waveform. */
export function volumeAt(segments: Segment[], frame: number): number {
  const [first, last] = [segments[0], segments.at(-1)];
  const fades = first && last ? fadeIn(first, frame) * fadeOut(last, frame) : 0;
  return segments.reduce((gain, segment) => gain * segmentGain(segment, frame), fades);
}
