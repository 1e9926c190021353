import { cardOfSkill } from '../../../tests/support/examiner';
import { optionsLeft, SOUND_GUESSERS, SOUND_READERS } from '../../../tests/support/guessers';
import { figure } from '../../../tests/support/figure';
import { paths, wrongOptions } from '../../../tests/support/playPath';
import { grade } from '../../utils/exercise/grade';
import { madeUp } from '../../utils/exercise/madeUp';
import { signsOf } from '../../utils/exercise/signs';
import { LAST_CHECK_LENGTH, planLastCheck } from '../../utils/lesson/lastCheck';
import { placeAfter, placeOnceAnswered, startOf } from '../../utils/lesson/lessonRun';
import { knownBefore } from '../../utils/lesson/lessonScope';
import { turnsOf } from '../../utils/lesson/lessonTurns';
import { endingOf } from '../../utils/lesson/score';
import { pick, seededRandom } from '../../utils/random';
import { course } from './course';

const RUNS = Number(process.env.CHECK_RUNS ?? 200);
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const known = knownBefore(course, course.lessons.at(-1));

/** `narrow` gives the options that the learner is left to guess among. */
function take(seed, narrow) {
  const random = seededRandom(seed);
  const plan = planLastCheck(known, random);
  const exercises = [];
  for (let place = startOf(plan, seed); ;) {
    const exercise = turnsOf(plan, place)
      .find(({ id }) => id === place.stepId)
      .step.draw?.(random);
    if (exercise) {
      const chosenIds = [pick(narrow(exercise, random), random).id];
      exercises.push(exercise);
      place = placeOnceAnswered(course, place, grade(exercise, chosenIds), chosenIds);
    }
    const next = placeAfter(plan, place);
    if (!next) return { exercises, ...endingOf(plan, place).lastCheck };
    place = next;
  }
}

function passRate(name, narrow) {
  const runs = Array.from({ length: RUNS }, (_, index) => take(FIRST_SEED + index, narrow));
  return figure(`Last check, ${name}`, runs.filter(({ blindSpotIds }) => blindSpotIds.length === 0).length / RUNS);
}

const reader = ({ options }) => options.filter(({ slips }) => slips.length === 0);
const blindTo =
  (...skills) =>
  ({ options }) =>
    options.filter(({ slips }) => slips.every((slip) => skills.includes(slip.skill) && skills.includes(slip.takenFor)));

describe('its words', () => {
  test('end the path and no other lesson, by Say, and no lesson has shown them', () => {
    for (const path of paths) {
      const steps = path.flatMap((run) => run.steps);
      const words = steps.filter(({ checks }) => checks);
      expect([words, steps.at(-LAST_CHECK_LENGTH - 1).kind]).toEqual([steps.slice(-LAST_CHECK_LENGTH), 'lastCheck']);
      for (const { exercise, wasShown } of words)
        expect([exercise.kind, exercise.options.length, wasShown(exercise.said.hebrew)]).toEqual(['say', 4, false]);
    }
  });

  test('are each in one square only', () => {
    const sounds = madeUp.lastCheck.flatMap(({ cells }) => cells.map(({ ipa }) => ipa));
    expect(new Set(sounds).size).toBe(sounds.length);
  });

  test('turn on each dot, the last letters taught, a look-alike and shva, in every run', () => {
    const always = 'c_bet c_vet c_kaf c_khaf c_pe c_fe c_shin c_sin c_ayin c_tet c_kuf c_zayin c_tsadi c_dalet c_resh';
    for (const seed of [1, 2, 3])
      expect(take(seed, reader).exercises.flatMap(({ skills }) => skills)).toEqual(
        expect.arrayContaining([...always.split(' '), 'v_shva', 'r_silent_shva']),
      );
  });
});

test('a miss is asked twice more, on other words, and only a second miss fails the check', () => {
  const missing = (times) => {
    let left = times;
    const onTheDot = ({ slips }) => slips.length === 1 && cardOfSkill(slips[0].skill) === 'l_pe';
    return take(1, (exercise) =>
      exercise.options.some(onTheDot) && (left -= 1) >= 0 ? exercise.options.filter(onTheDot) : reader(exercise),
    );
  };
  const once = missing(1);
  expect(once).toMatchObject({ asked: LAST_CHECK_LENGTH + 2, right: LAST_CHECK_LENGTH + 1, blindSpotIds: [] });
  expect(missing(2)).toMatchObject({ asked: LAST_CHECK_LENGTH, blindSpotIds: ['l_pe'] });
});

describe('who passes', () => {
  test.each([8, 12, 13, 14])('at most 10%% of those who know only the first %i lessons', (count) => {
    const taught = course.lessons.slice(0, count).flatMap(({ teaches }) => teaches);
    const knows = (skill) => taught.includes(cardOfSkill(skill));
    const soundOf = (skill) => signsOf(course).find((sign) => sign.skill === skill)?.sound;
    const knownSounds = signsOf(course).flatMap(({ skill, sound }) => (knows(skill) ? sound : []));
    // An option is ruled out by either sign of a slip. A hataf is guessed from the vowel in it.
    const isGuessed = (skill) => knows(skill) || skill.includes('hataf');
    const byElimination = ({ options }) =>
      options.filter(({ slips }) =>
        slips.every(({ skill, takenFor }) => !isGuessed(skill) && !(takenFor && isGuessed(takenFor))),
      );
    // This one also takes a strange letter for a sound that no known letter makes.
    const byStrangeness = (exercise) => {
      const left = byElimination(exercise);
      const slip = left.flatMap(({ slips }) => slips).find(({ skill }) => skill.startsWith('c_'));
      const sayingIt = ({ slips }) => (slips.some(({ skill }) => skill === slip.skill) ? slip.takenFor : slip.skill);
      const strange = slip ? left.filter((option) => !knownSounds.includes(soundOf(sayingIt(option)))) : [];
      return strange.length > 0 ? strange : left;
    };
    expect(passRate(`knows ${count} lessons`, byElimination)).toBeLessThanOrEqual(0.1);
    expect(passRate('  and favours strange sounds', byStrangeness)).toBeLessThanOrEqual(0.1);
  });

  test('at most 10% of those who read all but the dots', () => {
    const dots = ['c_bet', 'c_vet', 'c_kaf', 'c_khaf', 'c_pe', 'c_fe', 'c_shin', 'c_sin'];
    expect(passRate('blind to the dots', blindTo(...dots))).toBeLessThanOrEqual(0.1);
  });

  test('under half of those who can’t tell one pair apart', () => {
    expect(passRate('blind to one pair', blindTo('c_dalet', 'c_resh'))).toBeLessThan(0.5);
  });

  test.each(Object.entries({ ...SOUND_READERS, ...SOUND_GUESSERS }))('at most 3%% of those who %s', (name, guesser) => {
    expect(passRate(name, (exercise) => optionsLeft(guesser, exercise))).toBeLessThanOrEqual(0.03);
  });

  test('at most 3% of those who only remember the right sounds of all earlier runs', () => {
    const timesRight = new Map();
    const times = ({ said }) => timesRight.get(said.reading) ?? 0;
    const fromMemory = (exercise) => {
      const most = Math.max(...exercise.options.map(times));
      const left = exercise.options.filter((option) => times(option) === most);
      timesRight.set(exercise.said.reading, times(exercise) + 1);
      return left;
    };
    expect(passRate('remembers the sounds', fromMemory)).toBeLessThanOrEqual(0.03);
  });

  test('85% or more of those who read everything, and slip on one answer in twenty', () => {
    const slipping = (exercise, random) => (random() < 0.05 ? wrongOptions(exercise) : reader(exercise));
    expect(passRate('slips now and then', slipping)).toBeGreaterThanOrEqual(0.85);
  });
});
