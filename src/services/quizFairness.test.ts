import { seeded } from '../../tests/support/seeded';
import { findItem, itemsByType } from './catalogue';
import { drawQuiz } from '../utils/drawQuiz';
import { QUIZ_ITEM_TYPES, QUIZ_TYPES } from '../utils/quiz';
import { sample } from '../utils/random';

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
const MEAN_ALIKE = [['w_shalom', 'w_lehitraot']];

const poolOf = (type) => QUIZ_ITEM_TYPES[type].flatMap((itemType) => itemsByType[itemType]);

function faults(type, { itemId, itemType, options }) {
  const ids = options.map((option) => option.itemId);
  const alike = type === 'sounds' ? SOUND_ALIKE : MEAN_ALIKE;
  const labels = options.map(({ label, hebrew }) => label ?? hebrew);
  return [
    new Set(labels).size !== 4 && 'not four different options',
    ids.filter((id) => id === itemId).length !== 1 && 'not one right option',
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
    const questions = drawQuiz(type, pool, itemsByType, random);
    const asked = new Set(questions.map(({ itemId }) => findItem(itemId)));
    if (questions.length !== Math.min(10, pool.length) || asked.size !== questions.length)
      found.push([seed, 'length or repeat']);
    if (![...asked].every((item) => pool.includes(item))) found.push([seed, 'outside the pool']);
    for (const question of questions) {
      found.push(...faults(type, question).map((fault) => [seed, question.itemId, fault]));
      rightPlaces[question.options.findIndex(({ itemId }) => itemId === question.itemId)] += 1;
    }
  }
  expect(found).toEqual([]);
  expect(Math.min(...rightPlaces) / Math.max(...rightPlaces)).toBeGreaterThan(0.85);
});

test('syllable options are two consonants by two vowels', () => {
  for (const [seed, item] of itemsByType.syllable.entries()) {
    const labels = drawQuiz('syllables', [item], itemsByType, seeded(seed))[0].options.map(({ label }) => label);
    expect([
      new Set(labels.map((label) => label.slice(0, -1))).size,
      new Set(labels.map((label) => label.at(-1))).size,
    ]).toEqual([2, 2]);
  }
});

test('a letter with two sounds is shown as the one that was played', () => {
  const seen = new Set();
  for (let seed = 1; seed <= 30; seed += 1) {
    const [{ prompt, options }] = drawQuiz('sounds', [findItem('l_bet')], itemsByType, seeded(seed));
    seen.add(`${prompt.audioAsset} ${options.find(({ itemId }) => itemId === 'l_bet').hebrew}`);
  }
  expect([...seen].sort()).toEqual(['s_ba.m4a \u05D1\u05BC', 's_va.m4a \u05D1']);
});
