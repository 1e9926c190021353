import { clipName } from '../hebrew/transliteration';

// A clip is named by its file in assets/audio, or else by the ipa that is joined from pieces to say it.

const JOINED = 'joined:';
const SYLLABLE_WITH_A_CARD = /^(?:ts|[bvɡdhzχtjklmnspfʁʃ])?[aeiou]$/;

export const joinedClip = (ipa: string): string => JOINED + ipa;

/** Undefined for a file. */
export const joinedIpaOf = (clip: string): string | undefined =>
  clip.startsWith(JOINED) ? clip.slice(JOINED.length) : undefined;

/** Only a card has a file of its own. */
export const clipOf = ({ ipa, audioAsset }: { ipa: string; audioAsset?: string }): string =>
  audioAsset ?? joinedClip(ipa);

export const syllableClip = (ipa: string): string => (SYLLABLE_WITH_A_CARD.test(ipa) ? clipName(ipa) : joinedClip(ipa));
