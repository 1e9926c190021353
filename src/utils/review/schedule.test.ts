import * as fc from 'fast-check';
import * as v from 'valibot';
import { right, wrong } from '../../../tests/support/records';
import { addDays } from '../progress/studyDays';
import { daysToNextReview, dueWork, weakSpots } from './dueWork';
import { MAX_GAP_DAYS } from './memory';
import { skillRecordSchema } from './reviewRecords';
import { isMissed, withMark, withOutcome, withoutMark, withSkillPutOff, withSkillsMet } from './schedule';

const TODAY = '2027-01-05';
const after = (outcomes, today = TODAY, schedule = {}) =>
  outcomes.reduce((next, outcome) => withOutcome(next, outcome, today), schedule);
const due = (schedule, today = TODAY) => dueWork({ schedule, mixUps: [] }, today).dueSkills;
const gap = (schedule, today = TODAY) => daysToNextReview({ schedule, mixUps: [] }, today);
const weak = (schedule, mixUps = []) => weakSpots({ schedule, mixUps }, TODAY).map(({ skill }) => skill);

function rightWhenDue(times, schedule = {}) {
  let today = TODAY;
  const gaps = [];
  for (let review = 0; review < times; review += 1) {
    today = addDays(today, gap(schedule, today) ?? 0);
    schedule = after([right('c_bet')], today, schedule);
    gaps.push(gap(schedule, today));
  }
  return { gaps, schedule, today };
}

test('right in three reviews, each on its due day, the gaps grow from days to weeks', () => {
  const { gaps } = rightWhenDue(3);
  expect(gaps[0]).toBeLessThanOrEqual(4);
  expect(gaps.filter((days, index) => days <= gaps[index - 1])).toEqual([]);
  expect(gaps[2]).toBeGreaterThanOrEqual(21);
});

test('right ten times in one sitting is right once', () => {
  expect(after(Array(10).fill(right('c_bet')))).toEqual(after([right('c_bet')]));
});

test('a miss is due at once, however well it was known, and its next gap is short', () => {
  const { schedule, today } = rightWhenDue(5);
  const missed = after([wrong('c_bet')], today, schedule);
  expect(due(missed, today)).toEqual(['c_bet']);
  expect(gap(after([right('c_bet')], today, missed), today)).toBeLessThan(gap(schedule, today) / 10);
});

test('one day’s misses are one lapse, so three in lesson 1 reach a 30-day gap as soon as one', () => {
  const [miss, pass] = [wrong('c_bet'), right('c_bet')];
  const once = rightWhenDue(7, after([miss])).gaps;
  expect(rightWhenDue(7, after([miss, miss, miss])).gaps).toEqual(once);
  expect(rightWhenDue(7, after([miss, pass, miss, pass, miss])).gaps).toEqual(once);
  expect(once.at(-1)).toBeGreaterThanOrEqual(30);
  expect(after([miss], addDays(TODAY, 1), after([miss])).c_bet.stability).toBeLessThan(after([miss]).c_bet.stability);
});

test('what has waited longest is first, and a miss has two weeks’ start', () => {
  const schedule = {
    ...after([right('c_mem')], addDays(TODAY, -10)),
    ...after([wrong('c_he')]),
    ...after([right('c_bet')], addDays(TODAY, -30)),
  };
  expect(due(schedule)).toEqual(['c_bet', 'c_he', 'c_mem']);
  expect(due(schedule, addDays(TODAY, 365))).toEqual(['c_bet', 'c_he', 'c_mem']);
});

describe('a clock that jumps', () => {
  test.each([
    ['back a year', [-365]],
    ['forward ten years and back', [3650, 0]],
  ])('%s hides nothing', (_, jumps) => {
    let schedule = after([right('c_bet')]);
    for (const today of jumps.map((jump) => addDays(TODAY, jump))) {
      expect(due(schedule, today)).toEqual(['c_bet']);
      schedule = after([right('c_bet')], today, schedule);
      expect(due(schedule, today)).toEqual([]);
      expect(gap(schedule, today)).toBeLessThanOrEqual(MAX_GAP_DAYS);
    }
  });

  test('by one day, as on a flight west, brings back only misses', () => {
    expect(due(after([right('c_bet'), wrong('c_he')]), addDays(TODAY, -1))).toEqual(['c_he']);
  });
});

test('what a lesson taught and never asked is due the next day, or at once without a pass', () => {
  const taught = ['c_bet', 'h_l_bet'];
  expect(withSkillsMet(after([right('c_bet')]), taught, TODAY).h_l_bet.dueOn).toBe(addDays(TODAY, 1));
  const failed = withSkillsMet(after([wrong('c_bet')]), taught, TODAY, false);
  expect([due(failed), weak(failed)]).toEqual([taught, ['c_bet']]);
});

describe('a mark', () => {
  const mark = (schedule, itemId = 'l_bet', today = TODAY) => withMark(schedule, itemId, ['c_bet'], today);
  const unmark = (schedule, itemId = 'l_bet') => withoutMark(schedule, itemId, ['c_bet'], TODAY);

  test('starts a skill, and lengthens no gap', () => {
    const answered = after([right('c_bet')]);
    expect(gap(mark({}))).toBe(gap(answered));
    expect(mark(answered, 'l_bet', addDays(TODAY, 30))).toBe(answered);
  });

  test('takes back a miss, and strengthens nothing', () => {
    const missed = after([wrong('c_bet')]);
    const marked = mark(missed, 'l_bet', addDays(TODAY, 30));
    expect([weak(marked), marked.c_bet.stability]).toEqual([[], missed.c_bet.stability]);
  });

  test('that is taken back leaves a skill in while another mark holds it', () => {
    const one = unmark(mark(mark({}), 's_bet_kamatz'));
    expect(one).toEqual(mark({}, 's_bet_kamatz'));
    expect(unmark(one, 's_bet_kamatz')).toEqual({});
  });

  test.each([
    ['an answer', (schedule) => after([right('c_bet')], TODAY, schedule)],
    ['a lesson', (schedule) => withSkillsMet(schedule, ['c_bet'], TODAY)],
  ])('that is taken back after %s makes the skill due, but not missed', (_, study) => {
    const unmarked = unmark(study(mark({})));
    expect([due(unmarked), weak(unmarked)]).toEqual([['c_bet'], []]);
  });
});

test('a skill that is put off each time it is due is soon out of the way, and stays missed', () => {
  let [today, schedule] = [TODAY, after([wrong('w_toda')])];
  const gaps = [];
  while (gaps.length < 7) {
    schedule = withSkillPutOff(schedule, 'w_toda', today);
    expect(withSkillPutOff(schedule, 'w_toda', today)).toBe(schedule);
    gaps.push(gap(schedule, today));
    today = addDays(today, gaps.at(-1));
  }
  expect(gaps).toEqual([1, 2, 6, 18, 54, 162, 180]);
  expect(schedule.w_toda).toEqual({ ...after([wrong('w_toda')]).w_toda, dueOn: today });
});

test('the weak spots are mix-ups, then other misses, and nothing that is only fading or was put right', () => {
  const old = after([right('w_toda')], addDays(TODAY, -90));
  const answers = [wrong('c_he'), right('c_bet', 'c_he'), wrong('c_dalet'), wrong('v_kamatz')];
  const mixUps = [{ skill: 'c_resh', takenFor: 'c_dalet', slips: 2, timesToldApart: 0 }];
  expect(weak(after(answers, TODAY, old), mixUps)).toEqual(['c_resh', 'v_kamatz']);
  expect(weak(after([...'abcdefg'].map((skill) => wrong(skill))))).toHaveLength(5);
});

test('in format 2, a record that is due on the day of its practice is a miss', () => {
  const record = { stability: 1, difficulty: 5, practisedOn: TODAY };
  expect([TODAY, addDays(TODAY, 1)].map((dueOn) => isMissed({ ...record, dueOn }))).toEqual([true, false]);
});

test('through any answers, marks and dates, a record stays storable and is never out of reach', () => {
  const jump = fc.oneof(fc.constant(0), fc.integer({ min: -2, max: 40 }), fc.integer({ min: -4000, max: 4000 }));
  // Each event, and whether the skill must be due after it.
  const events = {
    right: [(schedule, today) => after([right('c_bet')], today, schedule), false],
    wrong: [(schedule, today) => after([wrong('c_bet')], today, schedule), true],
    unmark: [(schedule, today) => withoutMark(schedule, 'l_bet', ['c_bet'], today), true],
    putOff: [(schedule, today) => withSkillPutOff(schedule, 'c_bet', today), false],
    mark: [(schedule, today) => withMark(schedule, 'l_bet', ['c_bet'], today), undefined],
  };
  fc.assert(
    fc.property(fc.array(fc.tuple(jump, fc.constantFrom(...Object.keys(events))), { size: 'large' }), (steps) => {
      let schedule = withSkillsMet({}, ['c_bet'], TODAY);
      for (const [days, name] of steps) {
        const today = addDays(TODAY, days);
        const [apply, isDue] = events[name];
        expect(gap(schedule, today)).toBeLessThanOrEqual(MAX_GAP_DAYS + 1);
        schedule = apply(schedule, today);
        expect(v.is(skillRecordSchema, schedule.c_bet)).toBe(true);
        if (isDue !== undefined) expect(due(schedule, today)).toEqual(isDue ? ['c_bet'] : []);
      }
    }),
  );
});
