import * as fc from 'fast-check';
import { FRESH_MS, TapRegion } from './TapRegion';

test('a touch counts once its region and all around it have stood for half a second', () => {
  const time = fc.integer({ min: 0, max: 2000 });
  fc.assert(
    fc.property(time, time, time, (screenAt, stepAt, touchAt) => {
      const screen = new TapRegion();
      const step = new TapRegion(screen);
      screen.renew(screenAt);
      step.renew(stepAt);
      expect(step.takesTouchAt(touchAt)).toBe(touchAt >= Math.max(screenAt, stepAt) + 500);
      expect(screen.takesTouchAt(touchAt)).toBe(touchAt >= screenAt + 500);
    }),
  );
});

test('a dialog that closes renews the regions beside its own', () => {
  const app = new TapRegion();
  const [dialog, tabs] = [new TapRegion(new TapRegion(app)), new TapRegion(app)];
  dialog.renewOutermost(1000);
  expect([FRESH_MS - 1, FRESH_MS].map((later) => tabs.takesTouchAt(1000 + later))).toEqual([false, true]);
});
