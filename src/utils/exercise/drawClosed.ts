import type { Spoken } from '../course/course';
import type { ChoiceExercise } from './exercise';
import type { Random } from '../random';
import type { SkillId } from '../course/skills';
import { transliterate } from '../hebrew/transliteration';
import { firstOf, shuffled } from './choosing';
import { isDecent } from './decency';
import { drawHear } from './drawHear';
import { canRead, knownOfRole, type Known, type Text } from './known';
import type { Sign } from './signs';
import { takesDageshFirst } from './swaps';
import { spellingOf } from './syllableParts';

const CLOSED = /^([^aeiou]*)([aeiou])([^aeiou]+)$/;
const FULL_VOWEL = /^[\u05B4-\u05BBו]/;

/** Spells a clip's sound in known signs, ending in `coda`. */
function spelled(known: Known, { ipa, audioAsset }: Spoken, coda: Sign, random: Random): Text | undefined {
  const [, opening, vowelSound = '', closing] = CLOSED.exec(ipa) ?? [];
  if (closing !== coda.sound) return undefined;
  const onset = knownOfRole(known, 'consonant').find(({ sound, text }) => sound === opening && !/^[בוכפ]$/.test(text));
  const vowels = knownOfRole(known, 'vowel').filter(({ sound, text }) => sound === vowelSound && FULL_VOWEL.test(text));
  const [vowel] = shuffled(vowels, random);
  if (!onset || !vowel) return undefined;
  const hebrew = spellingOf({
    lead: '',
    leadSound: '',
    rest: '',
    restSound: '',
    onset,
    hasPlainDagesh: takesDageshFirst(onset),
    vowel,
    vowelSound,
    coda,
    codaHasShva: coda.text === 'ך',
  });
  const text = { hebrew, ipa, audioAsset, transliteration: transliterate(ipa) };
  return isDecent(hebrew, text.transliteration) && canRead(known, text) ? text : undefined;
}

/** A spoken syllable that ends in `coda`, among near misses. This is how a final form is heard. */
export function drawClosed(
  known: Known,
  coda: Sign,
  rival: SkillId | undefined,
  random: Random,
): ChoiceExercise | undefined {
  const sounds = known.course.tiles.filter(({ ipa }) => ipa.endsWith(coda.sound));
  let best: ChoiceExercise | undefined;
  const square = firstOf(shuffled(sounds, random), (sound) => {
    const text = spelled(known, sound, coda, random);
    const exercise = text && drawHear(known, { text, skills: [] }, { signs: [coda.skill], rival }, random);
    best ??= exercise;
    return exercise?.options.length === 4 ? exercise : undefined;
  });
  return square ?? best;
}
