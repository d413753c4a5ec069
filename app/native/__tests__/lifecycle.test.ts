import { AppState } from 'react-native';

import { createLifecycle } from 'app/native/lifecycle';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('in state %s isForeground returns %s', (state, expectedIsForeground) => {
  AppState.currentState = state;

  expect(createLifecycle().isForeground()).toBe(expectedIsForeground);
});

test.each([
  { states: ['inactive', 'background', 'active'], expectedReports: [false, true] },
  { states: ['inactive', 'active', 'inactive', 'active'], expectedReports: [true, true] },
])('reports the changes $states as $expectedReports', ({ states, expectedReports }) => {
  const reports = [];
  createLifecycle().subscribe((isForeground) => reports.push(isForeground));
  const [eventName, handleChange] = AppState.addEventListener.mock.lastCall;

  states.forEach((state) => handleChange(state));

  expect(eventName).toBe('change');
  expect(reports).toEqual(expectedReports);
});

test('removes the subscription when unsubscribing', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = createLifecycle().subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
