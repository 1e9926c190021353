import * as fc from 'fast-check';
import { entriesOf } from '../../../scripts/made-up/entries';
import { cardOfSkill, soundAlikesIn, unmetIn } from '../../../tests/support/examiner';
import { madeUp } from '../../utils/exercise/madeUp';
import { prerequisitesOf } from '../../utils/hebrew/prerequisites';
import { skillsTaughtBy } from '../../utils/lesson/lessonScope';
import { seededRandom } from '../../utils/random';
import { askSkill, canAsk, canTellApart } from '../../utils/review/askSkill';
import { course } from './course';

const taughtBy = (lessons) => lessons.flatMap((lesson) => skillsTaughtBy(course, lesson));
const cardsOf = (lessons) => lessons.flatMap(({ teaches, wordIds }) => [...teaches, ...wordIds]);
const everySkill = [...new Set([...taughtBy(course.lessons), ...course.words.map(({ id }) => id)])];
const everyCard = [...cardsOf(course.lessons), ...course.words.map(({ id }) => id)];
const wordOf = (skill) => course.words.find(({ id }) => id === skill);

const ask = (cards, skill, seed, wishes = {}) =>
  askSkill({ course, ids: new Set(cards) }, skill, { wanted: [], ...wishes }, seededRandom(seed));
const serves = ({ kind, skills, item }, skill) =>
  wordOf(skill) && !wordOf(skill).picture
    ? kind === 'say' && item.itemId === skill && !skills.includes(skill)
    : skills.includes(skill);
const borrowedBy = (exercise, cards) =>
  new Set(unmetIn(exercise, new Set(cards)).map((fault) => fault.split(' ').at(-1)));

it('asks whatever a lesson hands over, fairly and from known signs', () => {
  for (const [index, lesson] of course.lessons.entries()) {
    const cards = cardsOf(course.lessons.slice(0, index + 1));
    for (const skill of skillsTaughtBy(course, lesson)) {
      for (const seed of [1, 2, 3]) {
        const exercise = ask(cards, skill, seed);
        const unfair = [...borrowedBy(exercise, cards), ...soundAlikesIn(exercise)];
        expect([skill, serves(exercise, skill), ...unfair]).toEqual([skill, true]);
      }
    }
  }
});

it('asks a skill that is all that the learner has, and borrows few signs to do so', () => {
  for (const skill of everySkill) {
    const exercise = ask([], skill, 1);
    const word = wordOf(skill);
    // Read shows its other words only after a miss.
    const shown = exercise.kind === 'read' ? { ...exercise, options: [] } : exercise;
    const borrowed = borrowedBy(shown, word ? prerequisitesOf(word) : [cardOfSkill(skill)]);
    // A final is heard only in a closed syllable, and a rule or a shva only in a word.
    const most = { c: 2, v: 2, h: 1, w: 5, f: 6, r: 12 }[skill === 'v_shva' ? 'r' : skill[0]];
    expect([skill, serves(exercise, skill), Math.max(borrowed.size, most)]).toEqual([skill, true, most]);
    expect(soundAlikesIn(exercise)).toEqual([]);
  }
});

it('needs no English, and shows nothing made up that is not on the list, whatever the progress', () => {
  const listed = new Set([
    ...entriesOf(madeUp),
    ...[...course.words, ...course.rules.flatMap(({ examples }) => examples)].map(
      (word) => `${word.hebrew}\t${word.transliteration}`,
    ),
  ]);
  fc.assert(
    fc.property(fc.subarray(everyCard), fc.constantFrom(...everySkill), fc.nat(), (cards, skill, seed) => {
      const exercise = ask(cards, skill, seed);
      const texts =
        exercise.kind === 'match' ? [] : exercise.options.map(({ said }) => `${said.hebrew}\t${said.reading}`);
      expect(serves(exercise, skill)).toBe(true);
      expect(exercise.options.filter(({ shows }) => shows.label && !shows.picture)).toEqual([]);
      expect(texts.filter((text) => !listed.has(text))).toEqual([]);
    }),
    { numRuns: 500 },
  );
});

it('asks a word with a picture by its meaning', () => {
  const kinds = course.words.filter(({ picture }) => picture).map(({ id }) => ask(everyCard, id, 1).kind);
  expect(new Set(kinds)).toEqual(new Set(['read']));
});

it('asks a due consonant and a due vowel in one question', () => {
  expect(ask(everyCard, 'c_dalet', 1, { wanted: ['w_aba', 'v_segol'] }).said.hebrew).toBe('דֶ');
});

it('puts the rival on offer with nothing else to rule it out, for every pair that can be told apart', () => {
  const signs = everySkill.filter((skill) => /^[cfhv]_/.test(skill));
  const pairs = signs.flatMap((skill) =>
    signs.filter((other) => canTellApart(course, skill, other)).map((other) => [skill, other]),
  );
  expect(pairs.map(String)).toEqual(
    expect.arrayContaining(['c_resh,c_dalet', 'c_samekh,f_mem', 'f_kaf,f_nun', 'h_l_vav,h_f_nun']),
  );
  for (const cards of [[], everyCard]) {
    const unoffered = pairs.filter(([skill, rival], seed) => {
      const slips = ask(cards, skill, seed, { rival }).options.flatMap((option) =>
        option.slips.length === 1 ? option.slips : [],
      );
      return !slips.some((slip) => slip.skill === skill && slip.takenFor === rival);
    });
    expect(unoffered).toEqual([]);
  }
});

it.each([
  ['c_tet', 'c_tav'],
  ['v_kamatz', 'v_holam'],
  ['f_mem', 'c_mem'],
  ['c_bet', 'v_hirik'],
  ['c_bet', 'c_gone'],
])('can’t tell %s from %s', (skill, takenFor) => {
  expect(canTellApart(course, skill, takenFor)).toBe(false);
});

it('can ask no rule without an exercise, and no skill that the course lacks', () => {
  expect(
    ['r_kamatz_o', 'r_stress', 'r_name', 'w_gone', 'w_yisrael', 'c_vet'].filter((skill) => canAsk(course, skill)),
  ).toEqual(['r_kamatz_o', 'r_name', 'w_yisrael', 'c_vet']);
});
