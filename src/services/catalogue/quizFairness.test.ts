import { drawQuiz } from '../../../tests/support/drawQuiz';
import { findItem, itemsByType } from './catalogue';
import { QUIZ_ITEM_TYPES, QUIZ_TYPES } from '../../utils/quiz/quiz';
import { sample, seededRandom as seeded } from '../../utils/random';

// Written out here, so that the check does not depend on the data that the engine uses.
const SOUND_ALIKE = [
  'l_tet l_tav',
  'l_kaf l_kuf',
  'l_kaf l_khet',
  'l_bet l_vav',
  'l_samekh l_shin',
  'l_aleph l_ayin l_he',
  'v_kamatz v_patach v_hataf_patach',
  'v_tsere v_segol v_shva v_hataf_segol',
  'v_kubutz v_shuruk',
  'v_holam v_holam_male v_hataf_kamatz v_kamatz',
].map((group) => group.split(' '));
const MEAN_ALIKE = [
  ['w_shalom', 'w_lehitraot'],
  ['w_varod', 'w_vered'],
  ['w_aba', 'w_av'],
];

const poolOf = (type) => QUIZ_ITEM_TYPES[type].flatMap((itemType) => itemsByType[itemType]);

// A consonant's option stands for its letter.
const itemIdOf = ({ id, shows }) =>
  id.startsWith('c_') ? itemsByType.letter.find(({ record }) => record.glyph === shows.hebrew[0]).itemId : id;

function faults(type, { item: { itemId, itemType }, options, rightId }) {
  const ids = [...new Set(options.map(itemIdOf))];
  const alike = type === 'sounds' ? SOUND_ALIKE : MEAN_ALIKE;
  const labels = options.map(({ shows }) => shows.label ?? shows.hebrew);
  return [
    new Set(labels).size !== 4 && 'not four different options',
    options
      .filter(({ id }) => id === rightId)
      .map(itemIdOf)
      .join() !== itemId && 'not one right option',
    ids.some((id) => findItem(id).itemType !== itemType) && 'mixed types',
    alike.some((group) => ids.filter((id) => group.includes(id)).length > 1) && 'two alike',
    /^s_(?!.*hataf).*_kamatz$/.test(itemId) &&
      labels.includes(findItem(itemId).label.replace(/a$/, 'o')) &&
      'kamatz can be o',
    itemId === 's_vav_holam' && labels.includes('o') && 'looks like holam male',
  ].filter(Boolean);
}

test.each(QUIZ_TYPES)('1,000 %s quizzes are fair and have no repeats', (type) => {
  const rightPlaces = [0, 0, 0, 0];
  const found = [];
  for (let seed = 1; seed <= 1000; seed += 1) {
    const random = seeded(seed);
    const pool = seed % 2 ? poolOf(type) : sample(poolOf(type), 4 + (seed % 9), random);
    const questions = drawQuiz(type, pool, random);
    const asked = new Set(questions.map(({ item }) => findItem(item.itemId)));
    if (questions.length !== Math.min(10, pool.length) || asked.size !== questions.length)
      found.push([seed, 'length or repeat']);
    if (![...asked].every((item) => pool.includes(item))) found.push([seed, 'outside the pool']);
    for (const question of questions) {
      found.push(...faults(type, question).map((fault) => [seed, question.rightId, fault]));
      rightPlaces[question.options.findIndex(({ id }) => id === question.rightId)] += 1;
    }
  }
  expect(found).toEqual([]);
  expect(Math.min(...rightPlaces) / Math.max(...rightPlaces)).toBeGreaterThan(0.85);
});

test('syllable options are two consonants by two vowels', () => {
  for (const [seed, item] of itemsByType.syllable.entries()) {
    const labels = drawQuiz('syllables', [item], seeded(seed))[0].options.map(({ shows }) => shows.label);
    expect([
      new Set(labels.map((label) => label.slice(0, -1))).size,
      new Set(labels.map((label) => label.at(-1))).size,
    ]).toEqual([2, 2]);
  }
});

test('a letter with two sounds is shown as the one that was played', () => {
  const seen = new Set();
  for (let seed = 1; seed <= 30; seed += 1) {
    const [{ said, options, rightId }] = drawQuiz('sounds', [findItem('l_bet')], seeded(seed));
    seen.add(`${said.clip} ${options.find(({ id }) => id === rightId).shows.hebrew}`);
  }
  expect([...seen].sort()).toEqual(['s_ba.m4a \u05D1\u05BC', 's_va.m4a \u05D1']);
});
