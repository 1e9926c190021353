import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { encode } from 'qoa-format';

import { fileOf, nameOf, OVERLAP, SAMPLE_RATE, STRESS, type Piece } from '../../src/utils/voice/pieces';
import { CARRIERS, pieceAt } from './carriers';
import { pieceMelody } from './intonation';
import { fitJoints, gainNear, type Cut, type Joint, type Kind } from './joints';
import type { Speaker } from './kokoro';
import { findSpeech, limitPeaks, samplesIn, type Speech } from './mastering';
import { phonemesOf } from './phonemes';
import { writeScore } from './score';
import { jointOf, placeInTime, type Segment } from './segments';

const FRAME_MS = 25;
const MODEL_LEAD_MS = 17.5;
/** A level word is turned up, which one high peak would prevent. */
const HIGHEST_UNSTRESSED_PEAK = 0.4;
const CLOSURES = ['p', 't', 'k', 'ts', 'ʧ', 'ʔ'];

interface SoundCut extends Cut {
  segment: Segment;
}

/** A piece in its carrier. It has no cut where it runs to silence. */
interface Take {
  piece: Piece;
  speech: Speech;
  from?: SoundCut;
  to?: SoundCut;
}

/** The model speaks a little ahead of its score, but follows the pitch on time, so a cut in the accent stays put. */
const cutMs = (segment: Segment): number => jointOf(segment) * FRAME_MS - (segment.stressed ? 0 : MODEL_LEAD_MS);

async function sayCarriers(speak: Speaker): Promise<Take[]> {
  const takes: Take[] = [];
  for (const carrier of CARRIERS) {
    const phonemes = phonemesOf(carrier.sounds);
    const segments = placeInTime(phonemes);
    const speech = findSpeech(await speak(writeScore(phonemes, pieceMelody)));
    const cutIn = (segment?: Segment): SoundCut | undefined =>
      segment && { segment, samples: speech.samples, at: samplesIn(cutMs(segment)) };
    for (const cut of carrier.cuts) {
      takes.push({ piece: pieceAt(carrier, cut), speech, from: cutIn(segments[cut[0]]), to: cutIn(segments[cut[1]]) });
    }
  }
  return takes;
}

function kindOf({ symbol, voiced }: Segment): Kind {
  if (CLOSURES.includes(symbol)) return 'closure';
  return voiced ? 'voiced' : 'noise';
}

function groupBy<T>(items: T[], keyOf: (item: T) => string): Map<string, [T, ...T[]]> {
  const groups = new Map<string, [T, ...T[]]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return groups;
}

function jointsOf(takes: Take[]): Map<Cut | undefined, Joint | undefined> {
  const cuts = takes.flatMap(({ from, to }) => [from ?? [], to ?? []].flat());
  const bySound = groupBy(cuts, ({ segment }) => `${segment.symbol} ${segment.stressed}`);
  return new Map(
    [...bySound.values()].flatMap((alike) => {
      const joints = fitJoints(alike, kindOf(alike[0].segment));
      return alike.map((cut, index) => [cut, joints[index]] as const);
    }),
  );
}

function cutOut({ samples, start, end }: Speech, from?: Joint, to?: Joint): Float32Array {
  const first = from ? from.at - OVERLAP / 2 : Math.min(start, (to?.at ?? start) - OVERLAP / 2);
  const last = to ? to.at + OVERLAP / 2 : end;
  return samples.slice(first, last).map((sample, index) => {
    const at = first + index;
    return sample * (from ? gainNear(from, at - from.at) : 1) * (to ? gainNear(to, to.at - at) : 1);
  });
}

/** Writes every piece into `folder`, with an index of where each lies in its file. */
export async function makePieces(speak: Speaker, folder: string): Promise<void> {
  const takes = await sayCarriers(speak);
  const joints = jointsOf(takes);
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  const lines: string[] = [];
  for (const [file, filed] of groupBy(takes, ({ piece }) => fileOf(piece))) {
    let bytes = Buffer.alloc(0);
    for (const { piece, speech, from, to } of filed) {
      const start = bytes.length;
      const ceiling = piece.some((sound) => sound.startsWith(STRESS)) ? 1 : HIGHEST_UNSTRESSED_PEAK;
      const samples = limitPeaks(cutOut(speech, joints.get(from), joints.get(to)), ceiling);
      bytes = Buffer.concat([bytes, encode({ sampleRate: SAMPLE_RATE, channelData: [samples] })]);
      lines.push(`  "${nameOf(piece)}": [${start}, ${bytes.length}]`);
    }
    writeFileSync(join(folder, file), bytes);
  }
  writeFileSync(join(folder, 'index.json'), `{\n${lines.join(',\n')}\n}\n`);
}
