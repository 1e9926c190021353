import { createAudioPlayer, setAudioModeAsync, type AudioPlayer, type AudioSource, type AudioStatus } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { audioFiles } from '../../../assets/audioFiles';
import { joinedIpaOf } from '../../utils/voice/clips';
import { wavOf } from '../../utils/voice/joinWord';
import { afterPaint } from '../platform/afterPaint';
import { SILENT_CLIP } from './soundEffects';
import type { ClipEnding, Speaker } from './speakerContract';
import { Pieces } from './Pieces';
import { RecentSounds } from './RecentSounds';

// Otherwise iOS ends the audio session just after each pause(), while the next clip is still loading.
const OPTIONS = { keepAudioSessionActive: true };

/** Joined words take turns in this many files, so that none is overwritten while a player may still have it open. */
export const WORD_FILES = 4;

interface Request {
  onEnd: (ending: ClipEnding) => void;
  hasStarted: boolean;
}

/** Only Android says "ready". There an earbud's button pauses one player, which may be this one and not the silence. */
const isPausedInClip = ({ playbackState, playing }: AudioStatus): boolean => playbackState === 'ready' && !playing;

/** Plays every clip on one player: Android goes silent after about 40 unreleased ones. */
export class DeviceSpeaker implements Speaker {
  readonly wakesEarly = false;
  private readonly pieces = new Pieces();
  /** Joined words as WAV files, by their `ipa`. */
  private readonly words = new RecentSounds(async (ipa) => {
    await this.pieces.load(ipa);
    return wavOf(this.pieces.join(ipa));
  });
  private wordFile = 0;
  private player?: AudioPlayer;
  private silence?: AudioPlayer;
  private request?: Request;
  private staysAwake = false;
  private hasAudioMode = false;

  prepare(clips: string[]): void {
    void this.words.prepare(clips.flatMap((clip) => joinedIpaOf(clip) ?? []));
  }

  keepAwake(onInterrupt: () => void): void {
    this.staysAwake = true;
    this.whenReady(() => {
      // Without the audio mode, this silence would stop the learner's music.
      if (!this.staysAwake || !this.hasAudioMode) return;
      this.silence ??= this.createSilence(onInterrupt);
      this.silence.play();
    });
  }

  play(clip: string, onEnd: (ending: ClipEnding) => void): void {
    const request: Request = { onEnd, hasStarted: false };
    this.request = request;
    this.whenReady(
      async () => {
        const ipa = joinedIpaOf(clip);
        const wav = ipa === undefined ? undefined : await this.words.get(ipa);
        if (this.request !== request) return;
        this.start(wav ? this.write(wav) : audioFiles[clip]?.());
        request.hasStarted = true;
      },
      () => this.request === request && this.end('failed'),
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
  private whenReady(work: () => void | Promise<void>, onError: () => void = () => undefined): void {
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

  private write(wav: Uint8Array): AudioSource {
    this.wordFile = (this.wordFile + 1) % WORD_FILES;
    const file = new File(Paths.cache, `word-${this.wordFile}.wav`);
    file.write(wav);
    return { uri: file.uri };
  }

  private start(source: AudioSource | undefined): void {
    if (!source) throw new Error('There is no such clip.');
    const player = (this.player ??= this.createPlayer());
    player.pause();
    // Replacing also rewinds, which play() alone does not.
    player.replace(source);
    player.play();
  }

  private createPlayer(): AudioPlayer {
    const player = createAudioPlayer(null, OPTIONS);
    player.addListener('playbackStatusUpdate', (status: AudioStatus) => {
      if (!this.request?.hasStarted) return;
      if (status.error || status.didJustFinish) this.end(status.error ? 'failed' : 'finished');
      // The event may be a late one, of the app's own pause before this clip.
      else if (isPausedInClip(status) && isPausedInClip(player.currentStatus)) this.end('stopped');
    });
    return player;
  }

  /** For a call or pulled earbuds, iOS pauses every player and sends no other sign. The app never pauses this one. */
  private createSilence(onInterrupt: () => void): AudioPlayer {
    const silence = Object.assign(createAudioPlayer(audioFiles[SILENT_CLIP]?.(), OPTIONS), { loop: true });
    let hasPlayed = false;
    silence.addListener('playbackStatusUpdate', ({ playing, timeControlStatus }: AudioStatus) => {
      if (hasPlayed && timeControlStatus === 'paused' && this.silence === silence) onInterrupt();
      hasPlayed ||= playing;
    });
    return silence;
  }

  private end(ending: ClipEnding): void {
    const { request } = this;
    this.request = undefined;
    request?.onEnd(ending);
  }
}
