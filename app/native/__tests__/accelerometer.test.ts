import { Accelerometer } from 'expo-sensors';

import { createAccelerometer } from 'app/native/accelerometer';

jest.mock('expo-sensors', () => ({
  Accelerometer: { addListener: jest.fn(), setUpdateInterval: jest.fn() },
}));

beforeEach(() => {
  jest.clearAllMocks();
});

test('sets a 1000 ms interval before it starts the sensor', () => {
  createAccelerometer().subscribe(jest.fn());

  expect(Accelerometer.setUpdateInterval).toHaveBeenCalledWith(1000);
  expect(Accelerometer.setUpdateInterval.mock.invocationCallOrder[0]).toBeLessThan(
    Accelerometer.addListener.mock.invocationCallOrder[0],
  );
});

test('delivers the three axes of a sample', () => {
  const listener = jest.fn();
  createAccelerometer().subscribe(listener);
  const [handleSample] = Accelerometer.addListener.mock.lastCall;

  handleSample({ x: 0.01, y: -0.02, z: 0.98, timestamp: 12.5 });

  expect(listener).toHaveBeenCalledWith({ x: 0.01, y: -0.02, z: 0.98 });
});

test('removes the subscription when unsubscribing', () => {
  const remove = jest.fn();
  Accelerometer.addListener.mockReturnValueOnce({ remove });
  const unsubscribe = createAccelerometer().subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
