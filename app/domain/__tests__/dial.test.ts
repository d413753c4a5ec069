import { computeKnobMinutes, computeMarkerMinutes, computeRotationTurns } from 'app/domain/dial';

test('a rotation across the top of the dial is the shortest signed rotation', () => {
  expect(computeRotationTurns(0.95, 0.05)).toBeCloseTo(0.1);
});

test('the knob wraps backwards past midnight', () => {
  expect(computeKnobMinutes(5, -0.25)).toBe(23 * 60 + 50);
});

test('the marker wraps forwards past midnight', () => {
  expect(computeMarkerMinutes(23 * 60, 1 / 12)).toBe(60);
});
