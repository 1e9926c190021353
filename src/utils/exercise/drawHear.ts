import type { ChoiceExercise } from './exercise';
import type { Random } from '../random';
import type { Aim } from './aim';
import { changesTo, type Changed, type Changes } from './changes';
import { firstOf, gather } from './choosing';
import { lettersOf } from './decency';
import type { Known, Text } from './known';
import { layoutOf, nearMiss, type Layout, type NearMiss, type Place } from './nearMisses';
import { choice, spelling, utteranceOf, type Subject } from './options';
import { soundAlike } from './signs';

const isVowel = ({ slot }: Place): boolean => slot === 'vowel';

/**
 * Best first. With a consonant against a vowel, neither alone gives the answer. A vowel that brings or drops a letter
 * (מָ, מוֹ) comes second, since the letters alone then show it.
 */
const SQUARES = [
  { isMixed: true, keepsLetters: true },
  { isMixed: true, keepsLetters: false },
  { isMixed: false, keepsLetters: false },
];

/** Two places, two ways each, so that the right one is no more like the others than they are. */
function square(known: Known, text: Text, layout: Layout, changes: Changes, aim: Aim): NearMiss[] | undefined {
  return firstOf(SQUARES, ({ isMixed, keepsLetters }) => {
    const fits = ({ change, miss }: Changed): boolean =>
      !keepsLetters || !isVowel(change.place) || lettersOf(miss.said.hebrew) === lettersOf(text.hebrew);
    const completed = (first: Changed): NearMiss[] | undefined => {
      const { place } = first.change;
      const others = changes.places.filter(
        (other) => other !== place && isMixed === (isVowel(other) !== isVowel(place)),
      );
      return firstOf(others, (other) =>
        firstOf(changes.at(other), (second) => {
          const both = fits(second) ? nearMiss(known, layout, [first.change, second.change]) : undefined;
          return both && [first.miss, second.miss, both];
        }),
      );
    };
    return firstOf(changes.aimed, (place) =>
      firstOf(changes.at(place), (first) => (fits(first) && meets(aim, first) ? completed(first) : undefined)),
    );
  });
}

const meets = ({ rival }: Aim, { change }: Changed): boolean => !rival || change.to.skill === rival;

/** Where few signs are known: one place, two or three ways. */
function row(changes: Changes, aim: Aim): NearMiss[] | undefined {
  const rows = changes.aimed.flatMap((place) => {
    const first = firstOf(changes.at(place), (changed) => (meets(aim, changed) ? changed : undefined));
    if (!first) return [];
    const more = gather(changes.at(place), 1, ({ change }) => !soundAlike(change.to, first.change.to));
    return [[first, ...more].map(({ miss }) => miss)];
  });
  return rows.find(({ length }) => length > 1) ?? rows[0];
}

/** A spoken word among near misses. Undefined if known signs make none that meets the aim. */
export function drawHear(known: Known, subject: Subject, aim: Aim, random: Random): ChoiceExercise | undefined {
  const { text, item, skills } = subject;
  const layout = layoutOf(known.course, text);
  const changes = changesTo(known, layout, aim, random);
  const misses = square(known, text, layout, changes, aim) ?? row(changes, aim);
  if (!misses) return undefined;
  const ownSlips = skills.map((skill) => ({ skill }));
  const wrong = misses.map(({ said, slips }) => spelling(said, [...slips, ...ownSlips]));
  return choice('hear', item, spelling(utteranceOf(text), []), wrong, random);
}
