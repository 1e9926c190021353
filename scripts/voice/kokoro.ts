import { onnx } from 'onnx-proto';
import { InferenceSession, Tensor } from 'onnxruntime-node';

import { applyVolume } from './mastering';
import { readModelFile, readVoiceFile } from './modelFiles';
import type { Score } from './score';
import { extractSubgraph } from './subgraph';

/** Names of tensors inside the model's graph. */
const TOKEN_FEATURES = '/encoder/text_encoder/Transpose_2_output_0';
const FRAME_FEATURES = '/encoder/MatMul_1_output_0';
const PITCH = '/encoder/F0_proj/Conv_output_0';
const ENERGY = '/encoder/N_proj/Conv_output_0';

/** The average of a Portuguese, a French and an Italian voice. */
const COURSE_VOICE = 'pf_dora+ff_siwis+if_sara';

const FEATURE_COUNT = 512;
const STYLE_SIZE = 256;
/** A voice file has one style for each length of text. Those for long texts give the steadiest vowels. */
const STYLE_ROW = 150;
const LOWEST_VOICED_HERTZ = 60;

/** "Hello, I am learning to read Hebrew. The boy eats a big apple, and his book is at home." */
const REFERENCE_PASSAGE =
  '$ʃalˈom, anˈi lomˈed likʁˈo ivʁˈit. hajˈeled oxˈel tapˈuax ɡadˈol, vehasˈefeʁ ʃelˈo nimʦˈa babˈajit.$';

export type Speaker = (score: Score) => Promise<Float32Array>;

const floats = (values: ArrayLike<number>, shape: number[]): Tensor => new Tensor(Float32Array.from(values), shape);
const valuesOf = (tensor: Tensor | undefined): Float32Array => tensor?.data as Float32Array;

function average(arrays: Float32Array[]): Float32Array {
  const [first = new Float32Array()] = arrays;
  return first.map((_, index) => arrays.reduce((sum, array) => sum + (array[index] ?? 0), 0) / arrays.length);
}

/** `voice` is one of Kokoro's voices, or several joined by "+" for their average. */
async function loadStyle(voice: string): Promise<Tensor> {
  const files = await Promise.all(voice.split('+').map(readVoiceFile));
  const styles = files.map((file) =>
    Float32Array.from({ length: STYLE_SIZE }, (_, index) => file.readFloatLE(4 * (STYLE_ROW * STYLE_SIZE + index))),
  );
  return floats(average(styles), [1, STYLE_SIZE]);
}

async function loadTokenizer(): Promise<(text: string) => Tensor> {
  const vocabulary: Record<string, number> = JSON.parse(String(await readModelFile('tokenizer.json'))).model.vocab;
  return (text) => {
    const ids = BigInt64Array.from(text, (token) => {
      const id = vocabulary[token];
      if (id === undefined) throw new Error(`Kokoro has no token "${token}"`);
      return BigInt(id);
    });
    return new Tensor(ids, [1, ids.length]);
  };
}

/** The means and variances over time by which the decoder normalises its layers. */
function statisticNames(model: onnx.ModelProto): string[] {
  return (model.graph?.node ?? [])
    .filter(({ opType, name }) => opType === 'ReduceMean' && name?.startsWith('/decoder/'))
    .flatMap(({ output }) => output ?? []);
}

function medianPitch(contour: Float32Array): number {
  const voiced = contour.filter((hertz) => hertz > LOWEST_VOICED_HERTZ).sort();
  return voiced[Math.floor(voiced.length / 2)] ?? LOWEST_VOICED_HERTZ;
}

/** Holds each token's features for its number of frames. */
function spreadOverFrames(features: Float32Array, tokenFrames: number[]): Tensor {
  const tokenOfFrame = tokenFrames.flatMap((frames, token) => Array<number>(frames).fill(token));
  const rows = Array.from({ length: FEATURE_COUNT }, (_, row) =>
    tokenOfFrame.map((token) => features[row * tokenFrames.length + token] ?? 0),
  );
  return floats(rows.flat(), [1, FEATURE_COUNT, tokenOfFrame.length]);
}

/**
 * Kokoro's text encoder and decoder, driven by a score in place of the model's own timing, pitch and energy.
 *
 * The decoder normalises each layer over the whole utterance. A lone syllable is too short for that, and comes out
 * distorted, with stray sounds around it. So the statistics are taken once from a full passage, and then held fixed.
 */
export async function loadSpeaker(voice = COURSE_VOICE): Promise<Speaker> {
  const model = onnx.ModelProto.decode(await readModelFile('onnx/model.onnx'));
  const [style, tokenize] = await Promise.all([loadStyle(voice), loadTokenizer()]);
  const open = (inputs: string[], outputs: string[]): Promise<InferenceSession> =>
    // The thread count is fixed because it can change the order of sums, and so the samples.
    InferenceSession.create(extractSubgraph(model, inputs, outputs), { intraOpNumThreads: 2, logSeverityLevel: 3 });

  const names = statisticNames(model);
  const reader = await open([], [PITCH, ...names]);
  const passage = { input_ids: tokenize(REFERENCE_PASSAGE), style, speed: floats([1], [1]) };
  const { [PITCH]: passagePitch, ...statistics } = await reader.run(passage);
  await reader.release();
  const baseHertz = medianPitch(valuesOf(passagePitch));

  const encoder = await open([], [TOKEN_FEATURES]);
  const decoder = await open([FRAME_FEATURES, PITCH, ENERGY, ...names], ['waveform']);

  return async ({ spellings, tokenFrames, pitch, energy, volume }) => {
    const encoded = await Promise.all(spellings.map((text) => encoder.run({ input_ids: tokenize(text) })));
    const features = average(encoded.map((outputs) => valuesOf(outputs[TOKEN_FEATURES])));
    const hertz = pitch.map((ratio) => ratio * baseHertz);
    const { waveform } = await decoder.run({
      ...statistics,
      style,
      [FRAME_FEATURES]: spreadOverFrames(features, tokenFrames),
      [PITCH]: floats(hertz, [1, 1, hertz.length]),
      [ENERGY]: floats(energy, [1, 1, energy.length]),
    });
    return applyVolume(valuesOf(waveform), volume);
  };
}
