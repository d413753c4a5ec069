import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFlagStorage } from 'app/native/flagStorage';
import { allowErrorLog } from 'dev/testing/consoleLog';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => AsyncStorage.clear());

test('returns an empty object on a fresh install', async () => {
  expect(await createFlagStorage().readFlags()).toEqual({});
});

test('reads the flags that an earlier instance wrote', async () => {
  await createFlagStorage().writeFlags({ isLargeType: true, playerVolume: 0.4 });

  expect(await createFlagStorage().readFlags()).toEqual({ isLargeType: true, playerVolume: 0.4 });
});

test('leaves no key after deleteFlags', async () => {
  const flagStorage = createFlagStorage();
  await flagStorage.writeFlags({ isLargeType: true });

  await flagStorage.deleteFlags();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test.each(['{"isLargeType":', 'null', '3'])('logs and ignores the stored text %s', async (text) => {
  const messages = allowErrorLog();
  await AsyncStorage.setItem('flags', text);

  expect(await createFlagStorage().readFlags()).toEqual({});
  expect(messages).toEqual([expect.stringContaining('not a JSON object')]);
});
