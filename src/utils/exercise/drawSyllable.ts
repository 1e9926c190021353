import type { Course, Syllable } from '../course/course';
import type { ChoiceExercise, Option, Slip } from './exercise';
import type { Random } from '../random';
import { firstOf, gather, preferring } from './choosing';
import { knownOfRole, type Known } from './known';
import { choice, spelling } from './options';
import { hardestFirst, hasVav, soundAlike, syllableOf, type Sign } from './signs';

export interface SignPair {
  consonant: Sign;
  vowel: Sign;
}

export function pairOf(sign: Sign, partner: Sign): SignPair {
  return sign.role === 'vowel' ? { consonant: partner, vowel: sign } : { consonant: sign, vowel: partner };
}

/** Those of `candidates` that make a syllable with `sign`. */
export function partnersOf(course: Course, sign: Sign, candidates: Sign[]): Sign[] {
  return candidates.filter((partner) => {
    const { consonant, vowel } = pairOf(sign, partner);
    return syllableOf(course, consonant, vowel);
  });
}

/** The known signs that could be offered in place of `sign`. */
export function rivalsOf(known: Known, sign: Sign): Sign[] {
  return knownOfRole(known, sign.role).filter((other) => !soundAlike(other, sign));
}

function bestRivals(known: Known, sign: Sign, rival: Sign | undefined, random: Random): Sign[] {
  if (rival?.role === sign.role) return [rival];
  const others = hardestFirst(rivalsOf(known, sign), sign, random);
  // A vowel of another length would show in the letters alone.
  return sign.role === 'vowel' ? preferring(others, (other) => hasVav(other) === hasVav(sign)) : others;
}

const slipFor = (right: Sign, chosen: Sign): Slip[] =>
  right === chosen ? [] : [{ skill: right.skill, takenFor: chosen.skill }];

function wrongPairs(known: Known, { consonant, vowel }: SignPair, rival: Sign | undefined, random: Random): SignPair[] {
  const exists = (pair: SignPair): Syllable | undefined => syllableOf(known.course, pair.consonant, pair.vowel);
  const withConsonants = bestRivals(known, consonant, rival, random).map((other) => ({ consonant: other, vowel }));
  const withVowels = bestRivals(known, vowel, rival, random).map((other) => ({ consonant, vowel: other }));
  const [byConsonant, byVowel] = [withConsonants.filter(exists), withVowels.filter(exists)];
  const square = firstOf(byConsonant, (first) =>
    firstOf(byVowel, (second) => {
      const both = { consonant: first.consonant, vowel: second.vowel };
      return exists(both) && [first, second, both];
    }),
  );
  const isDistinct = (pair: SignPair, others: SignPair[]): boolean =>
    others.every((other) => !soundAlike(other.consonant, pair.consonant) || !soundAlike(other.vowel, pair.vowel));
  return square ?? gather([...byVowel.slice(0, 1), ...byConsonant, ...byVowel], 2, isDistinct);
}

/**
 * A spoken syllable among two consonants by two vowels, one of which is `rival`.
 * It counts for both of its signs, even in the first lesson, which has no second vowel sound to offer.
 */
export function drawSyllable(known: Known, right: SignPair, rival: Sign | undefined, random: Random): ChoiceExercise {
  const syllable = ({ consonant, vowel }: SignPair): Syllable => {
    const found = syllableOf(known.course, consonant, vowel);
    if (!found) throw new Error(`The course has no syllable of ${consonant.skill} and ${vowel.skill}.`);
    return found;
  };
  const option = (pair: SignPair): Option => {
    const { text, transliteration, audioAsset } = syllable(pair);
    const slips = [...slipFor(right.consonant, pair.consonant), ...slipFor(right.vowel, pair.vowel)];
    return spelling({ hebrew: text, reading: transliteration, clips: [audioAsset] }, slips);
  };
  const wrong = wrongPairs(known, right, rival, random).map(option);
  const exercise = choice('hear', { itemType: 'syllable', itemId: syllable(right).id }, option(right), wrong, random);
  return { ...exercise, skills: [right.consonant.skill, right.vowel.skill] };
}
