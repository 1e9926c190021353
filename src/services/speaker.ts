import { createAudioPlayer, setAudioModeAsync, type AudioPlayer, type AudioStatus } from 'expo-audio';
import { afterPaint } from './afterPaint';
import { sourceOf, type ClipEnding, type Speaker } from './clips';

/** Plays on one player: Android goes silent after about 40 unreleased ones. */
export class DeviceSpeaker implements Speaker {
  private player?: AudioPlayer;
  private hasAudioMode = false;
  private request?: { onEnd: (ending: ClipEnding) => void; hasStarted: boolean };

  prepare(_clips: string[]): void {
    void this.setAudioMode();
  }

  play(clip: string, onEnd: (ending: ClipEnding) => void): void {
    const request = (this.request = { onEnd, hasStarted: false as boolean });
    // On Android each call to the player waits for the UI thread, so none is made in a tap's frame.
    afterPaint(async () => {
      await this.setAudioMode();
      if (this.request !== request) return;
      request.hasStarted = true;
      this.start(clip);
    });
  }

  stop(): void {
    this.request = undefined;
    afterPaint(() => this.request?.hasStarted || this.player?.pause());
  }

  release(): void {
    this.request = undefined;
    // A player that was only paused resumes when the app comes back to the front.
    this.player?.pause();
    this.player?.release();
    this.player = undefined;
  }

  /** Left to the defaults, iOS is muted in silent mode and Android stops the learner's music. */
  private async setAudioMode(): Promise<void> {
    // Clips play without it, and the next one asks again.
    this.hasAudioMode ||= await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).then(
      () => true,
      () => false,
    );
  }

  private start(clip: string): void {
    try {
      const player = (this.player ??= this.createPlayer());
      player.pause();
      const source = sourceOf(clip);
      if (source === undefined) return this.end('failed');
      // Replacing also rewinds, which play() alone does not.
      player.replace(source);
      player.play();
    } catch {
      this.end('failed');
    }
  }

  private createPlayer(): AudioPlayer {
    // Otherwise iOS ends the audio session just after each pause(), while the next clip is still loading.
    const player = createAudioPlayer(null, { keepAudioSessionActive: true });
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
