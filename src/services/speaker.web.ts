import { Asset } from 'expo-asset';
import { afterPaint } from './afterPaint';
import { sourceOf, type ClipEnding, type Speaker } from './clips';

/** Far below hearing, but not zero: Chromium closes the output after 30 seconds of zeros. */
const AWAKE_LEVEL = 1e-6;

function addressOf(clip: string | undefined): string | undefined {
  const source = clip === undefined ? undefined : sourceOf(clip);
  return source === undefined ? undefined : Asset.fromModule(source).uri;
}

/**
 * Plays every clip on one element, as Safari allows sound element by element. expo-audio's web player makes a new one
 * for each clip, and drops the promise of play(), so that a refusal is an error that nobody can catch.
 */
export class DeviceSpeaker implements Speaker {
  private element?: HTMLAudioElement;
  private silence?: AudioContext;
  private staysAwake = false;
  private onEnd?: (ending: ClipEnding) => void;
  private nextAddress?: string;
  private readonly fetched = new Set<string>();

  /** The first clip waits in the element, and the others in the browser's cache. */
  prepare(clips: string[]): void {
    this.nextAddress = addressOf(clips[0]);
    this.cueNext();
    for (const address of clips.slice(1).map(addressOf)) {
      if (address === undefined || this.fetched.has(address)) continue;
      this.fetched.add(address);
      // A failure is reported if the clip is ever played.
      fetch(address)
        .then((response) => response.blob())
        .catch(() => undefined);
    }
  }

  keepAwake(): void {
    this.staysAwake = true;
    afterPaint(() => {
      if (!this.staysAwake) return;
      // It stays suspended until the page has been touched.
      void (this.silence ??= createSilence()).resume();
    });
  }

  play(clip: string, onEnd: (ending: ClipEnding) => void): void {
    this.stop();
    const address = addressOf(clip);
    if (address === undefined) return onEnd('failed');
    this.onEnd = onEnd;
    const end = (ending: ClipEnding): void => {
      if (this.onEnd !== onEnd) return;
      this.onEnd = undefined;
      afterPaint(() => this.cueNext());
      onEnd(ending);
    };
    const element = this.load(address);
    element.onended = () => end('finished');
    element.onerror = () => end('failed');
    element.play().catch(({ name }: DOMException) => end(name === 'NotAllowedError' ? 'refused' : 'failed'));
  }

  stop(): void {
    this.onEnd = undefined;
    this.element?.pause();
  }

  release(): void {
    this.stop();
    this.staysAwake = false;
    void this.silence?.suspend();
  }

  private cueNext(): void {
    if (this.onEnd || this.nextAddress === undefined) return;
    this.load(this.nextAddress);
    this.nextAddress = undefined;
  }

  private load(address: string): HTMLAudioElement {
    const element = (this.element ??= new Audio());
    if (element.getAttribute('src') !== address || element.error) element.src = address;
    else if (element.currentTime > 0) element.currentTime = 0;
    return element;
  }
}

function createSilence(): AudioContext {
  const context = new AudioContext({ latencyHint: 'playback' });
  const source = new ConstantSourceNode(context, { offset: AWAKE_LEVEL });
  source.connect(context.destination);
  source.start();
  return context;
}
