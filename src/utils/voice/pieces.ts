import { transliterate } from '../hebrew/transliteration';

export const SAMPLE_RATE = 24_000;
/** Each piece fades into the next over this many samples. The fades are part of the pieces. */
export const OVERLAP = 480;

export const SILENCE = '_';
export const STRESS = 'ˈ';
const BREAK = 'ʔ';

/**
 * Sounds in turn, from the middle of the first to the middle of the last: `ʃ a`, `l ˈo`, `ˈo m _`.
 * A stressed vowel is a sound of its own.
 */
export type Piece = string[];

export const isVowel = (sound = ''): boolean => /[aeiou]/.test(sound);

/** A word of one vowel is stressed, and a longer one with no mark is level. */
function soundsOfWord(word: string): string[] {
  const marked = /ˈ|[aeiou].*[aeiou]/.test(word) ? word : STRESS + word;
  const spoken = marked.replace(/ˈ([^aeiou]*)/, '$1ˈ').replace(/[hʔ]+$/, '');
  return spoken.match(/ts|ˈ[aeiou]|[^ˈ]/g) ?? [];
}

/** The sounds of a word or phrase, with a break between vowels, and nowhere but on the way into one. */
export function soundsOf(ipa: string): string[] {
  const sounds = ipa.split(' ').flatMap(soundsOfWord);
  return sounds.flatMap((sound, index) => {
    const [before, after] = [sounds[index - 1], sounds[index + 1]];
    if (sound === BREAK) return before && isVowel(after) ? [sound] : [];
    // A last patach that is read before its letter, as in taˈpuaχ, glides out of the vowel before it.
    const glides = /^ˈ?[eiou]aχ?$/.test(before + sounds.slice(index).join(''));
    return isVowel(before) && isVowel(sound) && !glides ? [BREAK, sound] : [sound];
  });
}

/** A word's first and last consonants stay in one piece with their vowels. */
export function piecesOf(ipa: string): Piece[] {
  const sounds = [SILENCE, ...soundsOf(ipa), SILENCE];
  const isCut = (index: number): boolean =>
    isVowel(sounds[index]) ||
    !((index === 1 && isVowel(sounds[2])) || (index === sounds.length - 2 && isVowel(sounds[index - 1])));
  const cuts = [...sounds.keys()].filter(isCut);
  return cuts.slice(1).map((cut, index) => sounds.slice(cuts[index], cut + 1));
}

export const nameOf = (piece: Piece): string => piece.join(' ');

/** Pieces are filed by their first consonant, so that a word needs only a few files. */
export function fileOf(piece: Piece): string {
  const consonant = piece.find((sound) => sound !== SILENCE && !isVowel(sound)) ?? '';
  return `${transliterate(consonant) || 'vowels'}.qoa`;
}

export function pieceFilesOf(ipa: string): string[] {
  return [...new Set(piecesOf(ipa).map(fileOf))];
}
