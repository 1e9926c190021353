import { createAudioPlayer, setAudioModeAsync, type AudioPlayer, type AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';
import { audioFiles } from '../../assets/audioFiles';

export const EFFECTS = { right: 'effect_right.m4a', wrong: 'effect_wrong.m4a' } as const;

// On the web, play() on a clip that then fails or is replaced is a rejection that nobody can catch.
const WAITS_FOR_LOAD = Platform.OS === 'web';

/** Plays one clip at a time, on one player: Android goes silent after about 40 unreleased ones. */
export class ClipPlayer {
  private player?: AudioPlayer;
  private isWaitingToPlay = false;
  private onFailure?: () => void;
  private audioMode?: Promise<void>;

  async play(audioAsset: string, onFailure?: () => void): Promise<void> {
    this.onFailure = onFailure;
    try {
      // Left to the defaults, iOS is muted in silent mode and Android stops the learner's music.
      await (this.audioMode ??= setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }));
      const source = audioFiles[audioAsset]?.();
      if (source === undefined) throw new Error(`No clip is named ${audioAsset}.`);
      const player = (this.player ??= this.createPlayer());
      player.pause();
      this.isWaitingToPlay = WAITS_FOR_LOAD;
      // Replacing also rewinds, which play() alone does not.
      player.replace(source);
      if (!WAITS_FOR_LOAD) player.play();
    } catch {
      this.fail();
    }
  }

  release(): void {
    this.player?.remove();
    this.player = undefined;
  }

  private createPlayer(): AudioPlayer {
    // Otherwise iOS ends the audio session just after each pause(), while the next clip is still loading.
    const player = createAudioPlayer(null, { keepAudioSessionActive: true });
    player.addListener('playbackStatusUpdate', ({ error, isLoaded }: AudioStatus) => {
      if (error) this.fail();
      else if (isLoaded && this.isWaitingToPlay) {
        this.isWaitingToPlay = false;
        player.play();
      }
    });
    return player;
  }

  private fail(): void {
    this.isWaitingToPlay = false;
    this.onFailure?.();
    this.onFailure = undefined;
  }
}
