import { selectWakeSound } from 'app/domain/sound';

test('the rotation uses each wake sound once in three consecutive mornings', () => {
  const mornings = ['2027-12-30T07:00', '2027-12-31T23:00', '2028-01-01T00:30'];

  const soundIds = mornings.map((wakeAt) => selectWakeSound('rotation', new Date(wakeAt)));

  expect(soundIds.sort()).toEqual(['dawnChorus', 'quietGrove', 'springForest']);
});

test('a chosen wake sound does not rotate', () => {
  expect(selectWakeSound('quietGrove', new Date('2027-02-09T07:00'))).toBe('quietGrove');
});
