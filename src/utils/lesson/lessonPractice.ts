import type { Lesson, Word } from '../course/course';
import { cardOfSkill, hasExercise, isRule, type SkillId } from '../course/skills';
import { firstOf, preferring, shuffled, spreadOut } from '../exercise/choosing';
import { hasRivalThatStartsAlike } from '../exercise/drawRead';
import type { Exercise, Slip } from '../exercise/exercise';
import type { Spot } from '../exercise/grid';
import { knownSigns, type Known } from '../exercise/known';
import { signsOfItem, type Sign } from '../exercise/signs';
import { lessonWordSpots } from '../exercise/spots';
import type { ExercisePlanner, Planned } from './ExercisePlanner';
import { askDrill, askHandwriting, askRule, askSyllable, spotsOfWords } from './lessonAsks';
import { lessonsBefore, listedWords } from './lessonScope';

const TRIES_ON_A_NEW_SIGN = 4;
/** Of a lesson's exercises, for those that turn on what it teaches, and for Say. */
const OWN_SHARE = 0.55;
const SAY_SHARE = 0.4;

const isLong = ({ ipa = '' }: { ipa?: string }): boolean => (ipa.match(/[aeiou]/g) ?? []).length >= 3;
/** Of Say, for words of three syllables or more. It grows with the lessons behind, to a prayer book's. */
const longShare = (lessonsBehind: number): number => Math.min(0.6, 0.04 * lessonsBehind - 0.1);

/** These twins come late and are rare, so each lesson that has a word for them brings them back. */
const DOTS = [
  ['c_pe', 'c_fe'],
  ['c_kaf', 'c_khaf'],
];

const isBetween = (twins: SkillId[], { skill, takenFor = '' }: Slip): boolean =>
  twins.includes(skill) && twins.includes(takenFor);

/** A rule with no exercise is practised on words that need it. */
const carriesMarksOf = ({ teaches }: Lesson, { grid }: Spot): boolean =>
  teaches.some((id) => isRule(id) && grid.needs.includes(id));

type Ask = () => Planned | undefined;

const repeated = (asks: Ask[], times: number): Ask[] => Array.from({ length: times }, () => asks).flat();

/** What a lesson's practice could ask. Each list has the most needed first. */
function asksOf(
  known: Known,
  lesson: Lesson,
  planner: ExercisePlanner,
  room: number,
): Record<'owed' | 'own' | 'says' | 'extras', Ask[]> {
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
  const realWords = lessonWordSpots(lesson.id);
  const ownRules = lesson.teaches.filter(hasExercise);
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

  const drill = (some: Sign[]): Planned | undefined => firstOf(some, (sign) => askDrill(planner, known, sign));
  const isLongDue = (): boolean => {
    const says = planner.count(({ kind }) => kind === 'say');
    return (
      planner.count(({ kind, said }) => kind === 'say' && isLong(said)) < longShare(before.length) * (says + 1) - 0.5
    );
  };
  const realWord = (kind: 'hear' | 'say', suits: (spot: Spot) => boolean = () => true): Planned | undefined => {
    const unseen = realWords.filter((spot) => suits(spot) && !planner.hasShown(spot.cell));
    const wantsLong = isLongDue();
    return planner.ask(
      kind,
      known,
      preferring(shuffled(unseen, random), ({ cell }) => isLong(cell) === wantsLong),
    );
  };
  const wordOrDrill = (sign: Sign): Planned | undefined =>
    realWord('say', ({ row, column, cell }) => [row, column].includes(sign.skill) && (isLongDue() || !isLong(cell))) ??
    drill([sign]);
  const oneMoreTry =
    (sign: Sign): Ask =>
    () =>
      tries(sign) >= TRIES_ON_A_NEW_SIGN
        ? undefined
        : (wordOrDrill(sign) ?? syllable('hear', sign) ?? syllable('say', sign));
  const newSign: Ask = () => firstOf(leastTried(signs), wordOrDrill);
  const withMarks: Ask = () => realWord('say', (spot) => carriesMarksOf(lesson, spot));
  const dot =
    (twins: SkillId[]): Ask =>
    () =>
      planner.count(({ options }) => options.some(({ slips }) => slips.some((slip) => isBetween(twins, slip)))) > 0
        ? undefined
        : realWord('say', ({ grid }) => twins.every((skill) => grid.rows.includes(skill)));
  const earlierDrill: Ask = () => drill(untested(earlier));
  const unshown = (): Word[] => unlisted.filter((word) => !planner.hasShown(word));
  // Say is for print that is new, and longer than a syllable.
  const hasStress = ({ ipa }: Word): boolean => ipa.includes('ˈ');
  const newWord: Ask = () => planner.ask('say', known, spotsOfWords(known, unshown().filter(hasStress)));
  const earlierRule: Ask = () => firstOf(rules, (id) => askRule(planner, known, id));
  const saidSyllable: Ask = () => firstOf([...leastTried(signs), ...earlier], (sign) => syllable('say', sign));
  const earlierSign: Ask = () => firstOf(untested(earlier), (sign) => syllable('hear', sign));
  const recentSign =
    (sign: Sign): Ask =>
    () =>
      tries(sign) > 0 ? undefined : syllable('hear', sign);
  // Any lesson can be opened first, so it asks the meanings of its own words only.
  const hardestToRead = preferring(listed, (word) => hasRivalThatStartsAlike(known, word));
  const read: Ask = () => planner.ask('read', known, hardestToRead);
  const build: Ask = () => planner.ask('build', known, listed);
  const hearWord = (words: Word[]): Planned | undefined =>
    realWord('hear', (spot) => carriesMarksOf(lesson, spot)) ?? planner.ask('hear', known, spotsOfWords(known, words));
  const hearListed: Ask = () => hearWord(listed);
  const hearUnlisted: Ask = () => hearWord(unshown());
  const earlierHandwriting: Ask = () => firstOf(earlier, ({ itemId }) => askHandwriting(planner, known, itemId));

  return {
    owed: [
      ...signs.map((sign) => () => (planner.hasTested(sign.skill) ? undefined : syllable('hear', sign))),
      ...signs.map((sign) => () => askHandwriting(planner, known, sign.itemId)),
      ...repeated(signs.map(oneMoreTry), TRIES_ON_A_NEW_SIGN - 1),
      ...DOTS.map(dot),
    ],
    own: repeated([...ownRules.map((id) => () => askRule(planner, known, id)), withMarks, newSign], room),
    says: [
      ...repeated([() => realWord('say')], room),
      ...repeated([newWord, earlierDrill, earlierRule, newSign], 3),
      ...repeated([saidSyllable], 3),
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
      ...repeated([earlierDrill, earlierSign], room),
    ],
  };
}

/** What the new signs are owed, the lesson's own matter and Say up to their shares, then words and earlier signs. */
export function planPractice(known: Known, lesson: Lesson, planner: ExercisePlanner, room: number): Planned[] {
  const { course } = known;
  const { lastPrompt, random } = planner;
  planner.show(...course.rules.flatMap(({ id, examples }) => (lesson.teaches.includes(id) ? examples : [])));
  const { owed, own, says, extras } = asksOf(known, lesson, planner, room);
  const total = planner.count() + room;
  const ownWords = lessonWordSpots(lesson.id)
    .filter((spot) => carriesMarksOf(lesson, spot))
    .map(({ cell }) => cell.hebrew);
  const isOwn = ({ skills, said }: Exercise): boolean =>
    ownWords.includes(said.hebrew) || skills.some((skill) => lesson.teaches.includes(cardOfSkill(course, skill) ?? ''));
  const practice: Planned[] = [];
  const askWhile = (asks: Ask[], isWanted: () => boolean): void => {
    for (const ask of asks) {
      const planned = practice.length < room && isWanted() ? ask() : undefined;
      if (planned) practice.push(planned);
    }
  };
  askWhile(owed, () => true);
  askWhile(own, () => planner.count(isOwn) < total * OWN_SHARE);
  askWhile(says, () => planner.count(({ kind }) => kind === 'say') < total * SAY_SHARE);
  askWhile(extras, () => true);
  const varied = spreadOut(shuffled(practice, random), ({ asks }) => asks);
  return spreadOut(varied, ({ prompt }) => prompt, lastPrompt);
}
