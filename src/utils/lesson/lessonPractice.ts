import type { Lesson, Word } from '../course/course';
import { firstOf, preferring, shuffled, spreadOut } from '../exercise/choosing';
import { knownSigns, type Known } from '../exercise/known';
import { signsOfItem, type Sign } from '../exercise/signs';
import { drillSpots, drillSpotsAfter, hasExercise } from '../exercise/spots';
import type { ExercisePlanner, Planned } from './ExercisePlanner';
import { askDrill, askHandwriting, askRule, askSyllable, askWord } from './lessonAsks';
import { lessonsBefore, listedWords } from './lessonScope';

const TRIES_ON_A_NEW_SIGN = 4;
const SAY_SHARE = 0.4;

type Ask = () => Planned | undefined;

/** What a lesson's practice could ask. Each list has the most needed first. */
function asksOf(known: Known, lesson: Lesson, planner: ExercisePlanner): Record<'owed' | 'says' | 'extras', Ask[]> {
  const { course } = known;
  const { random } = planner;
  const before = lessonsBefore(course, lesson);
  const signs = lesson.teaches.flatMap((id) => signsOfItem(course, id));
  const recent = (before.at(-1)?.teaches ?? []).flatMap((id) => signsOfItem(course, id));
  const earlier = preferring(
    shuffled(knownSigns(known), random).filter((sign) => !signs.includes(sign)),
    (sign) => recent.includes(sign),
  );
  const listed = shuffled(listedWords(course, lesson), random);
  // A word that some lesson sounds out is left for that lesson.
  const onThePath = new Set(course.lessons.flatMap(({ wordIds }) => wordIds));
  const unlisted = shuffled(
    course.words.filter(({ id }) => !onThePath.has(id)),
    random,
  );
  // The first lesson's rule is in every closed syllable, and needs no more asking.
  const rules = shuffled(
    before
      .slice(1)
      .flatMap(({ teaches }) => teaches)
      .filter(hasExercise),
    random,
  );

  const tries = ({ itemId }: Sign): number => planner.triesOn(known, itemId);
  const untested = (some: Sign[]): Sign[] => some.filter(({ skill }) => !planner.hasTested(skill));
  const leastTried = (some: Sign[]): Sign[] => [...some].sort((a, b) => tries(a) - tries(b));
  const partners = (): string[] => [...untested(recent), ...leastTried(signs).slice(0, 1)].map(({ skill }) => skill);
  const syllable = (kind: 'hear' | 'say', sign: Sign): Planned | undefined =>
    askSyllable(planner, known, kind, sign, partners());

  const oneMoreTry =
    (sign: Sign): Ask =>
    () =>
      tries(sign) >= TRIES_ON_A_NEW_SIGN
        ? undefined
        : (askDrill(planner, known, drillSpots(known, sign.skill)) ?? syllable('hear', sign) ?? syllable('say', sign));
  const drill = (some: Sign[]): Planned | undefined =>
    firstOf(some, ({ skill }) => askDrill(planner, known, drillSpots(known, skill)));
  const newDrill: Ask = () =>
    drill(leastTried(signs)) ?? askDrill(planner, known, drillSpotsAfter(known, lesson.teaches));
  const earlierDrill: Ask = () => drill(untested(earlier));
  const newWord: Ask = () => askWord(planner, known, 'say', unlisted);
  const earlierRule: Ask = () => firstOf(rules, (id) => askRule(planner, known, id));
  const saidSyllable: Ask = () => firstOf([...leastTried(signs), ...earlier], (sign) => syllable('say', sign));
  const earlierSign: Ask = () => firstOf(untested(earlier), (sign) => syllable('hear', sign));
  const recentSign =
    (sign: Sign): Ask =>
    () =>
      tries(sign) > 0 ? undefined : syllable('hear', sign);
  // Any lesson can be opened first, so it asks the meanings of its own words only.
  const read: Ask = () => planner.ask('read', known, listed, 'word');
  const build: Ask = () => planner.ask('build', known, listed, 'word');
  const hearListed: Ask = () => askWord(planner, known, 'hear', listed);
  const unshown = (): Word[] => unlisted.filter((word) => !planner.hasShown(word));
  const hearUnlisted: Ask = () => askWord(planner, known, 'hear', unshown());
  const earlierHandwriting: Ask = () => firstOf(earlier, ({ itemId }) => askHandwriting(planner, known, itemId));

  return {
    owed: [
      ...signs.map((sign) => () => (planner.hasTested(sign.skill) ? undefined : syllable('hear', sign))),
      ...signs.map(
        ({ itemId }) =>
          () =>
            askHandwriting(planner, known, itemId),
      ),
      ...Array.from({ length: TRIES_ON_A_NEW_SIGN - 1 }, () => signs.map(oneMoreTry)).flat(),
    ],
    says: [
      newWord,
      newDrill,
      earlierDrill,
      newDrill,
      newWord,
      earlierRule,
      newDrill,
      earlierDrill,
      newDrill,
      earlierDrill,
      earlierDrill,
      saidSyllable,
      saidSyllable,
      saidSyllable,
    ],
    extras: [
      read,
      build,
      ...recent.map(recentSign),
      hearListed,
      read,
      earlierHandwriting,
      hearUnlisted,
      earlierSign,
      build,
      read,
      earlierSign,
      hearListed,
    ],
  };
}

/** What the new signs are owed, then Say up to its share, then words and earlier signs until `room` is full. */
export function planPractice(known: Known, lesson: Lesson, planner: ExercisePlanner, room: number): Planned[] {
  const { lastPrompt, random } = planner;
  const { owed, says, extras } = asksOf(known, lesson, planner);
  const wantedSays = Math.ceil((planner.count() + room) * SAY_SHARE);
  const practice: Planned[] = [];
  const askWhile = (asks: Ask[], isWanted: () => boolean): void => {
    for (const ask of asks) {
      const planned = practice.length < room && isWanted() ? ask() : undefined;
      if (planned) practice.push(planned);
    }
  };
  askWhile(owed, () => true);
  askWhile(says, () => planner.count('say') < wantedSays);
  askWhile(extras, () => true);
  const varied = spreadOut(shuffled(practice, random), ({ asks }) => asks);
  return spreadOut(varied, ({ prompt }) => prompt, lastPrompt);
}
