declare module 'qoa-format' {
  interface MonoAudio {
    sampleRate: number;
    channelData: [Float32Array];
  }
  export function encode(audio: MonoAudio): Uint8Array;
  export function decode(bytes: Uint8Array): MonoAudio;
}
