import * as fc from 'fast-check';
import { turnsOf } from './lessonTurns';

const ask = (id, prompt = id) => ({ id, kind: 'exercise', prompt });
const ROW = { id: 'row', kind: 'row' };
const LINES = ['line:1', 'line:2'].map((id) => ({ id, kind: 'line' }));
const CHECK = ['check:1', 'check:2'].map((id) => ({ ...ask(id), checks: [] }));

/** `misses` gives the cards that each missed turn got wrong. */
const placeWith = (misses) => ({
  seed: 1,
  missedStepIds: Object.keys(misses),
  answers: Object.fromEntries(Object.entries(misses).map(([id, missedCardIds]) => [id, { missedCardIds }])),
});
const idsOf = (plan, misses) =>
  turnsOf(plan, placeWith(misses))
    .map(({ id }) => id)
    .join(' ');

test('a miss comes back three steps later, with a seed of its own', () => {
  const plan = [...'abcde'].map((id) => ask(id));
  expect(idsOf(plan, { a: [] })).toBe('a b c d a:again e');
  expect(new Set(turnsOf(plan, placeWith({ a: [] })).map(({ seed }) => seed)).size).toBe(6);
});

test('the last misses come back after the row, and before the lines', () => {
  expect(idsOf([ask('a'), ask('b'), ROW, ...LINES], { a: [], b: [] })).toBe('a b row a:again b:again line:1 line:2');
});

test('a retry waits for a step that asks something else', () => {
  const plan = [ask('a'), ask('b'), ask('c'), ask('d'), ask('twin', 'a'), ask('e'), ROW];
  expect(idsOf(plan, { a: [] })).toBe('a b c d twin e a:again row');
});

test('a second miss on a sign or a rule shows its card, once', () => {
  const plan = [ask('a'), ask('b'), ask('c'), ROW];
  const misses = { a: ['l_bet', 'r_maqaf'], b: ['l_bet'], c: ['l_bet'], 'a:again': ['r_maqaf'] };
  expect(idsOf(plan, misses)).toBe('a b card:l_bet c row a:again card:r_maqaf b:again c:again');
  const cards = turnsOf(plan, placeWith(misses)).filter(({ id }) => id.startsWith('card:'));
  expect(cards.map(({ step }) => step)).toMatchObject([
    { kind: 'meet', itemId: 'l_bet' },
    { kind: 'rule', ruleId: 'r_maqaf' },
  ]);
});

test('the words that end the path are asked once, with no card between', () => {
  const misses = { 'check:1': ['l_bet'], 'check:2': ['l_bet'] };
  expect(idsOf([ROW, ...LINES, ...CHECK], misses)).toBe('row line:1 line:2 check:1 check:2');
});

test('whatever is missed, no answer moves an earlier turn, and no retry stands beside its prompt or after a line', () => {
  const prompts = fc.array(fc.constantFrom(...'pqrs'), { minLength: 1, maxLength: 15 });
  const slips = fc.infiniteStream(fc.option(fc.subarray(['l_bet', 'v_kamatz', 'r_maqaf'])));
  const check = (asked, answers) => {
    const plan = [...asked.map((prompt, index) => ask(`ask:${index}`, prompt)), ROW, ...LINES, ...CHECK];
    const [misses, seen] = [{}, []];
    for (let turn; (turn = turnsOf(plan, placeWith(misses))[seen.length]);) {
      seen.push(turn);
      const cards = turn.step.kind === 'exercise' ? answers.next().value : null;
      if (cards) misses[turn.id] = cards;
    }
    expect(turnsOf(plan, placeWith(misses))).toEqual(seen);
    expect(new Set(seen.map(({ id }) => id)).size).toBe(seen.length);
    expect(seen.slice(-4).map(({ step }) => step)).toEqual([...LINES, ...CHECK]);
    seen.forEach(({ id, step }, index) => {
      if (id.endsWith(':again'))
        expect([seen[index - 1].step.prompt, seen[index + 1].step.prompt]).not.toContain(step.prompt);
    });
  };
  fc.assert(fc.property(prompts, slips, check), { seed: 1 });
});
