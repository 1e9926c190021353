import { audioFiles } from '../../../assets/audioFiles';
import { joinedIpaOf } from '../../utils/voice/clips';
import { SAMPLE_RATE } from '../../utils/voice/pieces';
import type { ClipEnding, Speaker } from './speakerContract';
import { Pieces } from './Pieces';
import { readAsset } from './readAsset';
import { RecentSounds } from './RecentSounds';

/** Far below hearing, but not zero: Chromium closes the output after 30 seconds of zeros. */
const AWAKE_LEVEL = 1e-6;
/** An output that won't start, or whose clock stands still, doesn't say so. Bluetooth can take a second or two. */
const LATE_LIMIT_MS = 3000;

interface Request {
  onEnd: (ending: ClipEnding) => void;
  source?: AudioBufferSourceNode;
}

/** Plays through Web Audio. WebKit refuses an audio element that starts over a second after a tap or the last sound. */
export class DeviceSpeaker implements Speaker {
  readonly wakesEarly = true;
  private readonly pieces = new Pieces();
  private readonly sounds = new RecentSounds((clip) => this.make(clip));
  private output?: AudioContext;
  private request?: Request;
  private onInterrupt?: () => void;

  private get context(): AudioContext {
    return (this.output ??= openOutput(() => this.onInterrupt?.()));
  }

  prepare(clips: string[]): void {
    void this.sounds.prepare(clips);
  }

  keepAwake(onInterrupt: () => void): void {
    this.onInterrupt = onInterrupt;
    // This has to happen inside a tap, if there is one. Until then it stays suspended.
    this.context.resume().catch(() => undefined);
  }

  play(clip: string, onEnd: (ending: ClipEnding) => void): void {
    this.stop();
    const request: Request = { onEnd };
    this.request = request;
    this.start(clip, request).catch(() => this.end(request, 'failed'));
  }

  stop(): void {
    this.request?.source?.stop();
    this.request = undefined;
  }

  release(): void {
    this.stop();
    this.drop(this.output);
    setSessionType('auto');
  }

  /** iOS can leave an output frozen for good, so one that has stopped is never resumed. The next tap opens another. */
  private drop(context: AudioContext | undefined): void {
    if (!context || context !== this.output) return;
    this.output = undefined;
    context.onstatechange = null;
    void context.close();
  }

  private giveUp(context: AudioContext, ending: ClipEnding): void {
    if (context !== this.output) return;
    this.drop(context);
    if (this.request) this.end(this.request, ending);
  }

  /** Awaits nothing that is at hand, so that a tap is heard before its screen is redrawn. */
  private async start(clip: string, request: Request): Promise<void> {
    const { context } = this;
    const sound = this.sounds.get(clip);
    setSessionType('playback');
    if (context.state !== 'running') {
      // After a tap, what is lacking is an output device and not permission.
      const ending = navigator.userActivation?.isActive ? 'failed' : 'stopped';
      if (!(await starts(context))) return this.giveUp(context, ending);
    }
    const buffer = sound instanceof Promise ? await sound : sound;
    if (this.request !== request) return;
    request.source = new AudioBufferSourceNode(context, { buffer });
    // A source that is stopped ends too, so tapping again doesn't put this off.
    const late = setTimeout(() => this.giveUp(context, 'failed'), 1000 * buffer.duration + LATE_LIMIT_MS);
    request.source.onended = () => {
      clearTimeout(late);
      this.end(request, 'finished');
    };
    request.source.connect(context.destination);
    request.source.start();
  }

  private end(request: Request, ending: ClipEnding): void {
    if (this.request !== request) return;
    this.request = undefined;
    request.onEnd(ending);
  }

  private make(clip: string): AudioBuffer | Promise<AudioBuffer> {
    const ipa = joinedIpaOf(clip);
    if (ipa === undefined) return this.decode(clip);
    if (this.pieces.has(ipa)) return this.join(ipa);
    return this.pieces.load(ipa).then(() => {
      const buffer = this.join(ipa);
      // The next word could need any of the rest.
      this.pieces.loadAll().catch(() => undefined);
      return buffer;
    });
  }

  private async decode(clip: string): Promise<AudioBuffer> {
    const file = audioFiles[clip];
    if (!file) throw new Error(`There is no clip ${clip}.`);
    const { buffer } = await readAsset(file());
    return new OfflineAudioContext(1, 1, SAMPLE_RATE).decodeAudioData(buffer);
  }

  private join(ipa: string): AudioBuffer {
    const samples = this.pieces.join(ipa);
    const buffer = new AudioBuffer({ length: samples.length, sampleRate: SAMPLE_RATE });
    buffer.getChannelData(0).set(samples);
    return buffer;
  }
}

function openOutput(onInterrupt: () => void): AudioContext {
  // At the voice's own rate, as browsers resample a buffer more crudely than they do the output.
  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  // Safari says "interrupted" for a call, and "suspended" for pulled earbuds or their button.
  context.onstatechange = () => context.state !== 'running' && onInterrupt();
  const silence = new ConstantSourceNode(context, { offset: AWAKE_LEVEL });
  silence.connect(context.destination);
  silence.start();
  return context;
}

function starts(context: AudioContext): Promise<boolean> {
  return new Promise((resolve, reject) => {
    context.resume().then(() => resolve(true), reject);
    setTimeout(() => resolve(false), LATE_LIMIT_MS);
  });
}

/** An iPhone's silent switch mutes Web Audio unless it is "playback", which also pauses other music. Only Safari has this. */
function setSessionType(type: 'playback' | 'auto'): void {
  const { audioSession } = navigator as { audioSession?: { type: string } };
  if (audioSession) audioSession.type = type;
}
