import { clipName } from './transliteration';

/** The clips that say one syllable, in turn. */
export function syllableClips(ipa: string): string[] {
  return [clipName(ipa)];
}
