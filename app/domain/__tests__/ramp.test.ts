import fc from 'fast-check';

import { computeRampVolume, WAKE_STYLES } from 'app/domain/ramp';
import { MINUTE_MS } from 'app/domain/units';

test.each([
  ['gentle', 0, 0.01],
  ['gentle', 5, 0.041],
  ['gentle', 10, 0.185],
  ['gentle', 15, 0.492],
  ['gentle', 20, 1],
  ['quicker', 5, 0.181],
  ['quicker', 10, 0.527],
  ['quicker', 15, 1],
])('the %s volume at %d min is %d', (style, elapsedMinutes, expectedVolume) => {
  expect(computeRampVolume(style, elapsedMinutes * MINUTE_MS)).toBeCloseTo(expectedVolume, 3);
});

test('the volume is 0.01 for a negative elapsedMs', () => {
  expect(computeRampVolume('gentle', -MINUTE_MS)).toBe(0.01);
});

test('the volume stays at 1 after the ramp', () => {
  expect(computeRampVolume('quicker', 90 * MINUTE_MS)).toBe(1);
});

test('the volume never decreases', () => {
  const durationMs = fc.nat(30 * MINUTE_MS);
  const property = fc.property(
    fc.constantFrom(...WAKE_STYLES),
    durationMs,
    durationMs,
    (style, elapsedMs, stepMs) =>
      computeRampVolume(style, elapsedMs + stepMs) >= computeRampVolume(style, elapsedMs),
  );

  fc.assert(property, { seed: 1 });
});
