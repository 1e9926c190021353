import { SAMPLE_RATE } from '../../src/utils/voice/pieces';

interface Note {
  hertz: number;
  startSeconds: number;
}

const LENGTH_SECONDS = 0.45;
const ATTACK_SECONDS = 0.012;
const DECAY_SECONDS = 0.08;
const AMPLITUDE = 0.11;
const SILENCE_SECONDS = 5;

function bell({ hertz, startSeconds }: Note, seconds: number): number {
  const age = seconds - startSeconds;
  if (age < 0) return 0;
  const phase = 2 * Math.PI * hertz * age;
  // The overtone carries low notes on a phone's small speaker.
  const tone = Math.sin(phase) + 0.3 * Math.sin(2 * phase);
  return tone * Math.min(1, age / ATTACK_SECONDS) * Math.exp(-age / DECAY_SECONDS);
}

function chime(firstHertz: number, secondHertz: number): Float32Array {
  const notes: Note[] = [
    { hertz: firstHertz, startSeconds: 0.01 },
    { hertz: secondHertz, startSeconds: 0.12 },
  ];
  return Float32Array.from({ length: LENGTH_SECONDS * SAMPLE_RATE }, (_, index) => {
    const seconds = index / SAMPLE_RATE;
    const fadeOut = Math.min(1, (LENGTH_SECONDS - seconds) / DECAY_SECONDS);
    return AMPLITUDE * fadeOut * notes.reduce((sum, note) => sum + bell(note, seconds), 0);
  });
}

export const EFFECTS: Record<string, Float32Array> = {
  // A bright step up, and a low step down that doesn't scold.
  'effect_right.m4a': chime(659.25, 987.77),
  'effect_wrong.m4a': chime(392, 329.63),
  // Looped on a phone, to keep Bluetooth earbuds awake.
  'effect_silence.m4a': new Float32Array(SILENCE_SECONDS * SAMPLE_RATE),
};
