import { drawQuiz } from '../../../tests/support/drawQuiz';
import { grade } from '../../utils/exercise/grade';
import { QUIZ_ITEM_TYPES, QUIZ_TYPES } from '../../utils/quiz/quiz';
import { sample, seededRandom } from '../../utils/random';
import { findCategoryDeck, findItem, itemsByType } from './catalogue';

const QUESTIONS = 10_000;
// Written out here, so that the check does not depend on the data that the engine uses.
const LOOK_ALIKES = ['דר', 'הח', 'בכ', 'וז', 'גנ'];
const TWINS = { b: 'v', v: 'b', k: 'kh', kh: 'k', p: 'f', f: 'p', sh: 's', s: 'sh' };

const poolOf = (type) => QUIZ_ITEM_TYPES[type].flatMap((itemType) => itemsByType[itemType]);
const ALEPH_TO_DALET = itemsByType.letter.slice(0, 4);
const FAMILY = findCategoryDeck('family').items.slice(0, 10);

function quizzes(type, pool = poolOf(type), count = QUESTIONS, ...rest) {
  const length = Math.ceil(count / Math.min(10, pool.length));
  return Array.from({ length }, (_, seed) => drawQuiz(type, pool, seededRandom(seed), ...rest));
}
const drawn = Object.fromEntries(QUIZ_TYPES.map((type) => [type, quizzes(type)]));

function share(name, values) {
  const mean = values.reduce((sum, value) => sum + Number(value), 0) / values.length;
  if (process.env.FIGURES) process.stdout.write(`${name}: ${(100 * mean).toFixed(1)}%\n`);
  return mean;
}

/** The score of a learner who guesses among the options that `rate` puts highest. */
const guessing = (name, questions, rate) =>
  share(
    name,
    questions.map((question) => {
      const rates = question.options.map((option) => Number(rate(option, question)));
      const best = question.options.filter((_, index) => rates[index] === Math.max(...rates));
      return best.filter(({ id }) => id === question.rightId).length / best.length;
    }),
  );

const first = ({ said }) => said.hebrew[0];
const lookAlike = (a, b) =>
  first(a) !== first(b) && LOOK_ALIKES.some((pair) => pair.includes(first(a)) && pair.includes(first(b)));
const sharedLetters = (a, b) => [...new Set(a)].filter((letter) => b.includes(letter)).length;
const LIKENESS = {
  shape: (a, b) => Number(first(a) === first(b) || lookAlike(a, b)),
  spelling: (a, b) => sharedLetters(a.said.hebrew, b.said.hebrew),
  label: (a, b) => sharedLetters(a.shows.label ?? '', b.shows.label ?? ''),
};

test.each([
  ['letters', ALEPH_TO_DALET],
  ['sounds', ALEPH_TO_DALET],
  ['vocabulary', FAMILY],
  ['favorites', [...ALEPH_TO_DALET, ...FAMILY]],
])('in a small %s quiz, a familiar option is no likelier to be right', (type, pool) => {
  const isStudied = ({ said }) =>
    pool.some(
      ({ hebrew }) =>
        said.hebrew.startsWith(hebrew[0]) && (hebrew.length < 3 || hebrew === said.hebrew || said.hebrew.length < 3),
    );
  expect(guessing(`${type}, familiar`, quizzes(type, pool).flat(), isStudied)).toBeLessThanOrEqual(0.35);
});

test('a word’s first letter does not give its meaning', () => {
  const startsRight = (option, question) => first(option) === first(question);
  expect(guessing('first letter', drawn.vocabulary.flat(), startsRight)).toBeLessThanOrEqual(0.5);
});

test.each(['letters', 'sounds'])('in the %s quiz, a letter meets its look-alike', (type) => {
  const asked = drawn[type].flat().filter((question) => LOOK_ALIKES.join('').includes(first(question)));
  const offered = asked.map((question) => question.options.some((option) => lookAlike(option, question)));
  expect(share(`${type}, look-alike`, offered)).toBeGreaterThanOrEqual(0.7);
});

test('a syllable of a letter with two sounds meets its twin', () => {
  const offered = drawn.syllables
    .flat()
    .filter((question) => 'בכפש'.includes(first(question)))
    .map(({ said: { reading }, options }) =>
      options.some(({ shows }) => shows.label === TWINS[reading.slice(0, -1)] + reading.at(-1)),
    );
  expect(share('twin', offered)).toBeGreaterThanOrEqual(0.5);
});

test('no sounds quiz plays one clip twice', () => {
  const small = ['l_bet', 'l_vav', 'l_kaf', 'l_kuf', 'l_shin', 'l_samekh'].map(findItem);
  const echoing = [...drawn.sounds, ...quizzes('sounds', small, 1000)].filter(
    (questions) => new Set(questions.map(({ said }) => said.clip)).size < questions.length,
  );
  expect(echoing).toEqual([]);
});

describe.each(Object.keys(LIKENESS))('the option most like the others in %s', (likeness) => {
  const centrality = (option, { options }) =>
    options.reduce((sum, other) => sum + (other === option ? 0 : LIKENESS[likeness](option, other)), 0);
  test.each(QUIZ_TYPES)('is no clue in the %s quiz', (type) => {
    expect(guessing(`${type}, ${likeness}`, drawn[type].flat(), centrality)).toBeLessThanOrEqual(0.35);
  });
});

test('handwriting is asked by its chance, in the letters and finals quizzes only', () => {
  const handwritten = QUIZ_TYPES.map((type) => {
    const questions = quizzes(type, poolOf(type), 1000, () => 0.5).flat();
    return Math.round((10 * questions.filter(({ kind }) => kind === 'match').length) / questions.length);
  });
  expect(handwritten).toEqual([5, 0, 0, 5, 0, 0]);
});

test('“bi” for בָּ is a slip of the kamatz alone', () => {
  const question = quizzes('syllables', [findItem('s_bet_kamatz')], 30)
    .flat()
    .find(({ options }) => options.some(({ shows }) => shows.label === 'bi'));
  const chosen = question.options.find(({ shows }) => shows.label === 'bi');
  expect(grade(question, [chosen.id])).toMatchObject({
    correct: false,

    slips: [{ skill: 'v_kamatz', takenFor: 'v_hirik' }],
  });
});

test('no sounds quiz plays one sound twice running, however small its pool', () => {
  const signs = poolOf('sounds');
  const pools = [
    ['l_aleph', 'l_bet', 'v_kamatz', 'v_patach'].map(findItem),
    ['l_aleph', 'l_ayin', 'v_kamatz', 'v_patach', 'v_hataf_patach'].map(findItem),
    ['v_tsere', 'v_segol', 'v_shva', 'v_hataf_segol'].map(findItem),
    ...Array.from({ length: 60 }, (_, seed) => sample(signs, 4 + (seed % 9), seededRandom(seed))),
  ];
  for (const pool of pools) {
    for (const questions of quizzes('sounds', pool, 100)) {
      const clips = questions.map(({ said }) => said.clip);
      expect(clips.filter((clip, index) => clip === clips[index - 1])).toEqual([]);
      expect(questions).toHaveLength(Math.min(10, pool.length));
    }
  }
});
