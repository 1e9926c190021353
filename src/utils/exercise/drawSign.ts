import type { Word } from '../course/course';
import type { Exercise } from './exercise';
import type { Random } from '../random';
import { borrowing } from './borrowing';
import { firstOf, shuffled } from './choosing';
import { drawBuild } from './drawBuild';
import { drawClosed } from './drawClosed';
import { drawHear } from './drawHear';
import { drawMatch } from './drawMatch';
import { drawSyllable, pairOf, partnersOf, rivalsOf } from './drawSyllable';
import { drawWord } from './drawWord';
import { canRead, knownSigns, prerequisitesIn, type Known } from './known';
import { wordSubject } from './options';
import { signsOfItem, type Sign } from './signs';

/** A sign outside any word. A final is matched until the learner can close a syllable with it. */
export function drawSignAlone(known: Known, sign: Sign, random: Random): Exercise {
  return borrowing(known, [], (wider) => {
    if (sign.role === 'final') {
      const final = wider.course.finalForms.find(({ id }) => id === sign.itemId);
      return drawClosed(wider, sign, undefined, random) ?? (final && drawMatch(wider, final, undefined, random));
    }
    const [partner] = shuffled(partnersOf(wider.course, sign, knownSigns(wider)), random);
    return partner && drawSyllable(wider, pairOf(sign, partner), undefined, random);
  });
}

/** The first of `words` in which the sign, or its twin on the same card, can vary. Failing that, the sign alone. */
export function drawSignInWord(
  known: Known,
  sign: Sign,
  words: Word[],
  form: 'hear' | 'build',
  random: Random,
): Exercise {
  const aim = { signs: signsOfItem(known.course, sign.itemId).map(({ skill }) => skill) };
  const inFirstWord = (draw: (word: Word) => Exercise | undefined): Exercise | undefined =>
    firstOf(words, (word) =>
      canRead(known, word) && prerequisitesIn(word).includes(sign.itemId) ? draw(word) : undefined,
    );
  // The first lesson has no second vowel sound to offer, so there a word counts for the vowel that it has.
  const unopposed = (word: Word): Exercise => {
    const exercise = drawWord(known, word, form, {}, random);
    return { ...exercise, skills: [...exercise.skills, sign.skill] };
  };
  return (
    (sign.role === 'vowel' && rivalsOf(known, sign).length === 0 ? inFirstWord(unopposed) : undefined) ??
    (form === 'build' ? inFirstWord((word) => drawBuild(known, word, aim, random)) : undefined) ??
    inFirstWord((word) => drawHear(known, wordSubject(word), aim, random)) ??
    drawSignAlone(known, sign, random)
  );
}
