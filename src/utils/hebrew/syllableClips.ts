import { once } from '../once';
import { clipName, transliterate } from './transliteration';
import { WHOLE_SYLLABLES } from './wholeSyllables';

const VOWELS = [...'aeiou'];
const CONSONANTS = ['ts', ...'bvɡdhzχtjklmnspfʁʃʤʒʧ'];

const CONSONANT = CONSONANTS.join('|');
/** An open syllable, or a consonant with no vowel after it. An h with none is silent, as are ˈ and ʔ. */
const PIECE = new RegExp(`(?:${CONSONANT})?[aeiou]|(?!h)(?:${CONSONANT})`, 'g');

const openSyllables = (): string[] => ['', ...CONSONANTS].flatMap((first) => VOWELS.map((vowel) => first + vowel));
const withOwnClip = once(() => new Set([...openSyllables(), ...WHOLE_SYLLABLES.trim().split(/\s+/)]));

const piecesOf = (ipa: string): string[] => ipa.match(PIECE) ?? [];
const isOpen = (piece: string): boolean => /[aeiou]$/.test(piece);
/** A part that is cut short, with no silence after it. */
const leadingClip = (piece: string): string => `p_${transliterate(piece)}.m4a`;
const closingClip = (consonant: string): string => `c_${transliterate(consonant)}.m4a`;

/** Whether the next clip belongs to the same syllable, and so must follow at once. */
export function runsOn(clip: string): boolean {
  return clip.startsWith('p_');
}

function inParts(pieces: string[]): string[] {
  return pieces.map((piece, index) => {
    if (index < pieces.length - 1) return leadingClip(piece);
    return isOpen(piece) ? clipName(piece) : closingClip(piece);
  });
}

/** The clips that say one syllable, in turn: its own, or parts that lead into the longest ending that has one. */
export function syllableClips(ipa: string): string[] {
  const pieces = piecesOf(ipa);
  const endingFrom = (index: number): string => pieces.slice(index).join('');
  const start = pieces.findIndex((_, index) => withOwnClip().has(endingFrom(index)));
  return start < 0 ? inParts(pieces) : [...pieces.slice(0, start).map(leadingClip), clipName(endingFrom(start))];
}

/** The clips of rival sounds, each given as its syllables. All are whole or all are in parts, so that none stands out. */
export function voicedAlike(sounds: string[][]): string[][] {
  const areWhole = sounds.flat().every((ipa) => syllableClips(ipa).length === 1);
  return sounds.map((syllables) =>
    syllables.flatMap((ipa) => (areWhole ? syllableClips(ipa) : inParts(piecesOf(ipa)))),
  );
}

/** Every clip that a syllable can need. In the `ipa` of a part, a hyphen stands for the rest of the syllable. */
export function everySyllableClip(): { ipa: string; audioAsset: string }[] {
  const bare = CONSONANTS.filter((consonant) => consonant !== 'h');
  return [
    ...[...withOwnClip()].map((ipa) => ({ ipa, audioAsset: clipName(ipa) })),
    ...[...openSyllables(), ...bare].map((piece) => ({ ipa: `${piece}-`, audioAsset: leadingClip(piece) })),
    ...bare.map((consonant) => ({ ipa: `-${consonant}`, audioAsset: closingClip(consonant) })),
  ];
}
