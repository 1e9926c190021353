import * as fc from 'fast-check';
import { isMeant, REPEAT_WITHIN_MS, SAME_SPOT_WITHIN, withTouch } from './tapRun';

const control = fc.constantFrom('a', 'b', 'c');
const wobble = fc.integer({ min: 0, max: SAME_SPOT_WITHIN / 2 });
const quickTaps = fc.array(
  fc.record({ x: wobble, y: wobble, gap: fc.integer({ min: 0, max: REPEAT_WITHIN_MS - 1 }), on: fc.option(control) }),
  { minLength: 1 },
);

function play(taps) {
  let run;
  let time = 0;
  const counted = taps.filter(({ x, y, gap, on }) => {
    run = withTouch(run, { x, y, time: (time += gap) }, on ?? undefined);
    return on && isMeant(run, on);
  });
  return { run, counted };
}

test('of quick taps at one spot, just those on the first control touched count', () => {
  fc.assert(
    fc.property(quickTaps, (taps) => {
      const first = taps.find(({ on }) => on)?.on;
      expect(play(taps).counted).toEqual(taps.filter(({ on }) => on && on === first));
    }),
  );
});

test('a tap after a pause, or a quick one elsewhere, always counts', () => {
  fc.assert(
    fc.property(quickTaps, control, (taps, next) => {
      const { run } = play(taps);
      expect(isMeant(withTouch(run, { ...run, time: run.time + REPEAT_WITHIN_MS }, next), next)).toBe(true);
      expect(isMeant(withTouch(run, { ...run, x: run.x + SAME_SPOT_WITHIN }, next), next)).toBe(true);
    }),
  );
});

test.each(['a', undefined])('a touch that began on %s presses no other control', (touched) => {
  expect(isMeant(withTouch(undefined, { x: 0, y: 0, time: 0 }, touched), 'b')).toBe(false);
});
