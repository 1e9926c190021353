import * as fc from 'fast-check';
import * as v from 'valibot';
import { right, wrong } from '../../../tests/support/records';
import { daysToNextReview, dueWork, weakSpots } from './dueWork';
import { MAX_GAP_DAYS, strengthened, withMark, withOutcome, withSkillsMet } from './schedule';
import { addDays } from '../progress/studyDays';
import { skillRecordSchema } from './reviewRecords';

const TODAY = '2027-01-05';
const after = (outcomes, today = TODAY, schedule = {}) =>
  outcomes.reduce((next, outcome) => withOutcome(next, outcome, today), schedule);
const due = (schedule, today = TODAY) => dueWork(schedule, [], today).dueSkills;

function rightWhenDue(times) {
  let [today, schedule] = [TODAY, {}];
  const gaps = [];
  for (let review = 0; review < times; review += 1) {
    today = addDays(today, gaps.at(-1) ?? 0);
    schedule = after([right('c_bet')], today, schedule);
    gaps.push(daysToNextReview(schedule, today));
  }
  return { gaps, schedule, today };
}

test('right in five reviews, each on its due day, the gaps grow from days to weeks', () => {
  const { gaps } = rightWhenDue(5);
  expect(gaps[0]).toBeLessThanOrEqual(3);
  expect(gaps.filter((gap, index) => gap <= gaps[index - 1])).toEqual([]);
  expect(gaps[4]).toBeGreaterThanOrEqual(21);
});

test('right ten times in one sitting is put off for days only', () => {
  expect(daysToNextReview(after(Array(10).fill(right('c_bet'))), TODAY)).toBeLessThanOrEqual(3);
});

test('a miss is due at once, however well it was known, and its next gap is short', () => {
  const { schedule, today } = rightWhenDue(5);
  const missed = after([wrong('c_bet')], today, schedule);
  expect(due(missed, today)).toEqual(['c_bet']);
  const mended = after([right('c_bet')], addDays(today, 1), missed);
  expect(daysToNextReview(mended, addDays(today, 1))).toBeLessThan(daysToNextReview(schedule, today));
});

test('after a year away all is due, misses first and then the least practised', () => {
  const { schedule, today } = rightWhenDue(3);
  const left = after([right('c_mem'), wrong('c_he')], today, schedule);
  expect(due(left, addDays(today, 365))).toEqual(['c_he', 'c_mem', 'c_bet']);
  expect(dueWork(left, [], addDays(today, 365)).missedSkills).toEqual(['c_he']);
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
      expect(daysToNextReview(schedule, today)).toBeLessThanOrEqual(MAX_GAP_DAYS);
    }
  });

  test('by one day, as on a flight west, brings back only misses', () => {
    expect(due(after([right('c_bet'), wrong('c_he')]), addDays(TODAY, -1))).toEqual(['c_he']);
  });
});

test('a mark starts a skill, unmarking makes it due, and neither lengthens a gap', () => {
  const marked = withMark({}, ['w_toda'], true, TODAY);
  expect(daysToNextReview(marked, TODAY)).toBeGreaterThan(0);
  const later = addDays(TODAY, 30);
  expect(withMark(marked, ['w_toda'], true, later)).toBe(marked);
  expect(withSkillsMet(marked, ['w_toda'], later)).toBe(marked);
  const unmarked = withMark(marked, ['w_toda'], false, TODAY);
  expect(due(unmarked)).toEqual(['w_toda']);
  expect(daysToNextReview(withMark(unmarked, ['w_toda'], true, later), later)).toBe(daysToNextReview(marked, TODAY));
});

test('only what was recalled, and not missed since or before, has got stronger', () => {
  const before = after([right('c_bet', 'c_he', 'c_mem', 'c_tav'), wrong('c_nun')]);
  const review = [right('c_bet', 'c_nun'), wrong('c_he'), wrong('c_mem'), right('c_mem')];
  expect(strengthened(before, after(review, addDays(TODAY, 3), before))).toEqual(['c_bet', 'c_nun']);
});

test('the five weak spots are mix-ups, then other misses, then what is fading', () => {
  const old = after([right('w_toda')], addDays(TODAY, -9));
  const schedule = after([right('c_bet', 'c_he', 'c_mem'), wrong('c_dalet'), wrong('v_kamatz')], TODAY, old);
  const spots = weakSpots(schedule, [{ skill: 'c_resh', takenFor: 'c_dalet', slips: 2 }], TODAY);
  expect(spots.map(({ skill }) => skill)).toEqual(['c_resh', 'v_kamatz', 'w_toda', 'c_bet', 'c_he']);
});

test('through any answers, marks and dates, a record stays storable and is never out of reach', () => {
  const jump = fc.oneof(fc.constant(0), fc.integer({ min: -2, max: 40 }), fc.integer({ min: -4000, max: 4000 }));
  fc.assert(
    fc.property(fc.array(fc.tuple(jump, fc.boolean(), fc.boolean()), { size: 'large' }), (steps) => {
      let schedule = withSkillsMet({}, ['c_bet'], TODAY);
      for (const [days, isMark, isRight] of steps) {
        const today = addDays(TODAY, days);
        expect(daysToNextReview(schedule, today)).toBeLessThanOrEqual(MAX_GAP_DAYS + 1);
        const outcome = isRight ? right('c_bet') : wrong('c_bet');
        schedule = isMark ? withMark(schedule, ['c_bet'], isRight, today) : withOutcome(schedule, outcome, today);
        expect(v.is(skillRecordSchema, schedule.c_bet)).toBe(true);
        if (!isMark || !isRight) expect(due(schedule, today)).toEqual(isRight ? [] : ['c_bet']);
      }
    }),
  );
});
