import { afterPaint } from '../platform/afterPaint';
import { type ClipEnding, type Speaker } from './clips';

/** A browser allows a page only so many players. */
const MAX_PREPARED = 10;
/** Far below hearing, but not zero: Chromium closes the output after 30 seconds of zeros. */
const AWAKE_LEVEL = 1e-6;

/** Where Metro serves a clip, and the build puts it. As modules, their hashed names would add 38 kB to the script. */
const addressOf = (clip: string): string => `${process.env.EXPO_BASE_URL ?? ''}/assets/assets/audio/${clip}`;

/** expo-audio's web player drops the promise of play(), so that a refusal is an error that nobody can catch. */
export class DeviceSpeaker implements Speaker {
  private readonly prepared = new Map<string, HTMLAudioElement>();
  /** Plays whatever is not loaded yet. It is kept, as Safari allows sound element by element. */
  private spare?: HTMLAudioElement;
  private playing?: HTMLAudioElement;
  private onEnd?: (ending: ClipEnding) => void;
  private silence?: AudioContext;
  private staysAwake = false;

  prepare(clips: string[]): void {
    const addresses = [...new Set(clips.map(addressOf))].slice(0, MAX_PREPARED);
    for (const [address, element] of this.prepared) {
      if (addresses.includes(address) || element === this.playing) continue;
      element.removeAttribute('src');
      element.load();
      this.prepared.delete(address);
    }
    for (const address of addresses) if (!this.prepared.has(address)) this.prepared.set(address, new Audio(address));
  }

  keepAwake(): void {
    this.staysAwake = true;
    afterPaint(() => {
      // It stays suspended until the page has been touched.
      if (this.staysAwake) void (this.silence ??= createSilence()).resume();
    });
  }

  play(clip: string, onEnd: (ending: ClipEnding) => void): void {
    this.stop();

    const end = (ending: ClipEnding): void => {
      if (this.onEnd !== onEnd) return;
      this.onEnd = this.playing = undefined;
      onEnd(ending);
    };
    const element = this.elementFor(addressOf(clip));
    this.playing = element;
    this.onEnd = onEnd;
    element.onended = () => end('finished');
    element.onerror = () => end('failed');
    element.play().catch(({ name }: DOMException) => end(name === 'NotAllowedError' ? 'refused' : 'failed'));
  }

  stop(): void {
    this.playing?.pause();
    this.onEnd = this.playing = undefined;
  }

  release(): void {
    this.stop();
    this.staysAwake = false;
    void this.silence?.suspend();
  }

  private elementFor(address: string): HTMLAudioElement {
    const element = this.prepared.get(address);
    if (element && element.readyState >= element.HAVE_CURRENT_DATA && !element.error) {
      if (element.currentTime > 0) element.currentTime = 0;
      return element;
    }
    this.spare ??= new Audio();
    this.spare.src = address;
    return this.spare;
  }
}

function createSilence(): AudioContext {
  const context = new AudioContext({ latencyHint: 'playback' });
  const source = new ConstantSourceNode(context, { offset: AWAKE_LEVEL });
  source.connect(context.destination);
  source.start();
  return context;
}
