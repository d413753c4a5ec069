import { getMoonPhaseName } from 'app/domain/moonPhaseName';

test.each([
  [0, 'new'],
  [0.138, 'waxingCrescent'],
  [0.24, 'firstQuarter'],
  [0.47, 'waxingGibbous'],
  [0.51, 'full'],
  [0.6, 'waningGibbous'],
  [0.75, 'lastQuarter'],
  [0.97, 'waningCrescent'],
  [0.99, 'new'],
])('moonPhase %d is %s', (moonPhase, expectedName) => {
  expect(getMoonPhaseName(moonPhase)).toBe(expectedName);
});
