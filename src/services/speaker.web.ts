import { Asset } from 'expo-asset';
import { sourceOf, type ClipEnding, type Speaker } from './clips';

/** expo-audio's web player drops the promise of play(), so a browser's refusal would be an error that nobody can catch. */
export class DeviceSpeaker implements Speaker {
  private element?: HTMLAudioElement;
  private onEnd?: (ending: ClipEnding) => void;

  prepare(_clips: string[]): void {
    this.element ??= new Audio();
  }

  play(clip: string, onEnd: (ending: ClipEnding) => void): void {
    this.stop();
    this.onEnd = onEnd;
    const end = (ending: ClipEnding): void => {
      if (this.onEnd !== onEnd) return;
      this.onEnd = undefined;
      onEnd(ending);
    };
    const source = sourceOf(clip);
    if (source === undefined) return end('failed');
    const element = (this.element ??= new Audio());
    element.src = Asset.fromModule(source).uri;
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
  }
}
