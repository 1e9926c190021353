import { createAudioPlayer, setAudioModeAsync, type AudioPlayer, type AudioStatus } from 'expo-audio';
import { audioFiles } from '../../../assets/audioFiles';
import { afterPaint } from '../platform/afterPaint';
import { joinedIpaOf } from '../../utils/voice/clips';
import { SILENCE, type ClipEnding, type Speaker } from './clips';

// Otherwise iOS ends the audio session just after each pause(), while the next clip is still loading.
const OPTIONS = { keepAudioSessionActive: true };

const sourceOf = (clip: string): number | undefined => audioFiles[clip]?.();

interface Request {
  onEnd: (ending: ClipEnding) => void;
  hasStarted: boolean;
}

/** Plays every clip on one player: Android goes silent after about 40 unreleased ones. */
export class DeviceSpeaker implements Speaker {
  private player?: AudioPlayer;
  private silence?: AudioPlayer;
  private request?: Request;
  private staysAwake = false;
  private hasAudioMode = false;

  keepAwake(): void {
    this.staysAwake = true;
    this.whenReady(() => {
      // Without the audio mode, this silence would stop the learner's music.
      if (!this.staysAwake || !this.hasAudioMode) return;
      this.silence ??= Object.assign(createAudioPlayer(sourceOf(SILENCE), OPTIONS), { loop: true });
      this.silence.play();
    });
  }

  play(clip: string, onEnd: (ending: ClipEnding) => void): void {
    const request: Request = { onEnd, hasStarted: false };
    this.request = request;
    this.whenReady(
      () => {
        if (this.request !== request) return;
        request.hasStarted = true;
        this.start(clip);
      },
      () => this.end('failed'),
    );
  }

  stop(): void {
    this.request = undefined;
    afterPaint(() => this.request?.hasStarted || this.player?.pause());
  }

  release(): void {
    // A player that is only paused resumes when the app comes back to the front.
    for (const player of [this.player, this.silence]) {
      player?.pause();
      // Android keeps a released player on its list, and tells it to play when the app returns.
      player?.remove();
      player?.release();
    }
    this.player = this.silence = this.request = undefined;
    this.staysAwake = false;
  }

  /** On Android each call to a player waits for the UI thread, so none is made in a tap's frame. */
  private whenReady(work: () => void, onError: () => void = () => undefined): void {
    afterPaint(() => this.setAudioMode().then(work).catch(onError));
  }

  /** Left to the defaults, iOS is muted in silent mode and Android stops the learner's music. */
  private async setAudioMode(): Promise<void> {
    // If it is refused, the clip plays without it and the next one asks again.
    this.hasAudioMode ||= await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).then(
      () => true,
      () => false,
    );
  }

  private start(clip: string): void {
    const player = (this.player ??= this.createPlayer());
    player.pause();
    const source = joinedIpaOf(clip) === undefined ? sourceOf(clip) : { uri: clip };
    if (source === undefined) return this.end('failed');
    // Replacing also rewinds, which play() alone does not.
    player.replace(source);
    player.play();
  }

  private createPlayer(): AudioPlayer {
    const player = createAudioPlayer(null, OPTIONS);
    player.addListener('playbackStatusUpdate', ({ error, didJustFinish }: AudioStatus) => {
      if (error || didJustFinish) this.end(error ? 'failed' : 'finished');
    });
    return player;
  }

  private end(ending: ClipEnding): void {
    const { request } = this;
    if (!request?.hasStarted) return;
    this.request = undefined;
    request.onEnd(ending);
  }
}
