import { overlap, samplesOf, type PieceFiles } from '../../src/utils/voice/joinWord';
import { isVowel, nameOf, OVERLAP, SILENCE } from '../../src/utils/voice/pieces';
import { everyPiece } from './carriers';
import { samplesIn } from './mastering';

/** How much of each piece is looked at, from its end or its start. */
const REACH = OVERLAP + samplesIn(15);
const LEVEL_WINDOW = samplesIn(15);
/** Levels are compared this far apart, so that three of them span the join. */
const LEVEL_HOP = OVERLAP / 2;
const MILLISECOND = samplesIn(1);

/** A vowel is at about -18 dB. */
const AUDIBLE_DB = -45;
const CLICK_DB = 15;
/** The level moves in unbroken speech too: by up to 10 dB in the model's own f, 13 in its χ and 21 in its stops. */
const VOWEL_STEP_DB = 5;
const HELD_STEP_DB = 8;
const SHUT_OR_ROLLED_STEP_DB = 15;
const SHUT_OR_ROLLED = ['b', 'd', 'ɡ', 'p', 't', 'k', 'ʔ', 'ts', 'ʧ', 'ʤ', 'χ', 'ʁ'];

const decibels = (power: number): number => Math.max(AUDIBLE_DB, 10 * Math.log10(power));
const HANN = Array.from({ length: LEVEL_WINDOW }, (_, index) => Math.sin((Math.PI * index) / LEVEL_WINDOW) ** 2);

function levelAt(samples: Float32Array, middle: number): number {
  const start = middle - LEVEL_WINDOW / 2;
  const energy = HANN.reduce((sum, weight, index) => sum + weight * (samples[start + index] ?? 0) ** 2, 0);
  return decibels(energy / (LEVEL_WINDOW / 2));
}

/** The largest change of level in 10 ms, into the middle of a join or out of it. */
function stepDb(joined: Float32Array): number {
  const [before = 0, at = 0, after = 0] = [-1, 0, 1].map((hop) => levelAt(joined, joined.length / 2 + hop * LEVEL_HOP));
  return Math.max(Math.abs(at - before), Math.abs(after - at));
}

/** How far one millisecond of treble in the join stands above all of the others around it. */
function clickDb(joined: Float32Array): number {
  const treble = Array.from({ length: joined.length / MILLISECOND }, (_, block) => {
    let energy = 0;
    for (let at = Math.max(1, block * MILLISECOND); at < (block + 1) * MILLISECOND; at += 1) {
      energy += ((joined[at] ?? 0) - (joined[at - 1] ?? 0)) ** 2;
    }
    return 10 * Math.log10(Math.max(energy / MILLISECOND, 1e-6));
  });
  const margin = (REACH - OVERLAP) / MILLISECOND - 1;
  const loudest = Math.max(...treble.slice(margin, -margin));
  const at = treble.indexOf(loudest, margin);
  return loudest - Math.max(...treble.filter((_, block) => Math.abs(block - at) > 2));
}

function allowedStepDb(sound: string): number {
  if (isVowel(sound)) return VOWEL_STEP_DB;
  return SHUT_OR_ROLLED.includes(sound) ? SHUT_OR_ROLLED_STEP_DB : HELD_STEP_DB;
}

/** What is wrong where two pieces meet in `sound`, if anything. */
export function joinFault(sound: string, ending: Float32Array, beginning: Float32Array): string | undefined {
  const joined = overlap([ending.subarray(-REACH), beginning.subarray(0, REACH)]);
  const [step, click] = [stepDb(joined), clickDb(joined)];
  if (click > CLICK_DB) return `a click of ${click.toFixed(1)} dB`;
  return step > allowedStepDb(sound) ? `a step of ${step.toFixed(1)} dB` : undefined;
}

/** Tries every pair of pieces that can meet. */
export function checkJoins(files: PieceFiles): { pairs: number; faults: string[] } {
  const pieces = everyPiece().map((piece) => ({ piece, samples: samplesOf(piece, files) }));
  const verdicts = pieces.flatMap((first) => {
    const sound = first.piece.at(-1) ?? SILENCE;
    return pieces
      .filter(({ piece }) => sound !== SILENCE && piece[0] === sound)
      .map(({ piece, samples }) => {
        const fault = joinFault(sound, first.samples, samples);
        return fault && `"${nameOf(first.piece)}" meets "${nameOf(piece)}" with ${fault}`;
      });
  });
  return { pairs: verdicts.length, faults: verdicts.filter((fault) => fault !== undefined) };
}
