import { act, screen } from 'expo-router/testing-library';
import { course } from '../../src/services/catalogue/course';
import { withMixUps } from '../../src/utils/review/mixUps';
import { withOutcome } from '../../src/utils/review/schedule';
import { launch, press, relaunch, tap, text, textOf, wait } from '../support/app';
import { device } from '../support/device';
import { playLesson } from '../support/playLesson';
import { attempt, right, TIME, wrong } from '../support/records';

const HOUR_MS = 3_600_000;
const january = (day, hour = 12) => new Date(2027, 0, day, hour);

test('a learner with lessons but no quiz sees them, and only what was missed, which opens its card', async () => {
  jest.useFakeTimers({ now: january(5) });
  const [{ id }] = course.lessons;
  const slip = wrong('c_dalet', 'c_resh');
  const outcomes = [right('c_bet', 'c_vet', 'v_kamatz', 'c_mem'), slip, wrong('h_l_bet')];
  await launch('/statistics', {
    lessons: { [id]: { lessonId: id, finishedAt: TIME, place: null } },
    schedule: outcomes.reduce((schedule, outcome) => withOutcome(schedule, outcome, '2027-01-05'), {}),
    mixUps: withMixUps([], slip, '2027-01-05'),
  });
  expect(text('stat-lessons-finished')).toBe('1');
  const rows = screen.getAllByTestId('stat-needs-practice');
  expect(rows.map(textOf)).toEqual(
    ['Mixed up with Resh', 'Handwritten Bet'].map((name) => expect.stringContaining(name)),
  );
  await press(rows[0]);
  expect(screen).toHavePathname('/item/letter/l_dalet');
});

test('a lesson’s answers and a quiz’s both count, and right ones leave nothing to practise', async () => {
  await launch(`/lesson/${course.lessons[0].id}`, { quizAttempts: [attempt('letters', 10)] });
  await playLesson();
  const [, asked] = /\d+ of (\d+) right/.exec(text('lesson-done'));
  await relaunch('/statistics');
  expect(text('stat-total-answers')).toBe(String(10 + Number(asked)));
  expect(screen.queryByText('Needs practice')).toBeNull();
});

test('a new learner has nothing to practise', async () => {
  await launch('/statistics');
  expect(screen.queryByText('Needs practice')).toBeNull();
});

describe('a run of days that has ended shows as ended', () => {
  beforeEach(async () => {
    jest.useFakeTimers({ now: january(5, 23) });
    await launch('/statistics', { studyDays: ['2027-01-03', '2027-01-04'] });
    expect(text('stat-days-in-a-row')).toBe('2');
  });

  test('at midnight', async () => {
    await wait(HOUR_MS);
    expect(text('stat-days-in-a-row')).toBe('0');
  });

  test('when the app resumes', async () => {
    act(() => device.moveApp('background'));
    jest.setSystemTime(january(8));
    act(() => device.moveApp('active'));
    expect(text('stat-days-in-a-row')).toBe('0');
  });
});

test.each([
  ['listening', () => tap('item-play')],
  ['marking', () => tap('item-learned')],
  ['starring', () => tap('item-star')],
])('%s on a card left open overnight keeps the run going', async (_, study) => {
  jest.useFakeTimers({ now: january(4) });
  await launch('/item/letter/l_bet', { studyDays: ['2027-01-03'] });
  await wait(1000);
  jest.setSystemTime(january(5));
  await study();
  await wait(1000);
  jest.setSystemTime(january(6));
  await relaunch('/statistics');
  expect(text('stat-days-in-a-row')).toBe('3');
});
