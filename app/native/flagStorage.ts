import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { createLogger } from 'app/logger';
import type { FlagStorage } from 'app/services/flagStorage';

const logger = createLogger('flagStorage');

const STORAGE_KEY = 'flags';

const jsonObjectSchema = v.pipe(v.string(), v.parseJson(), v.looseObject({}));

async function readFlags(): Promise<object> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  if (json === null) return {};

  const result = v.safeParse(jsonObjectSchema, json);
  if (result.success) return result.output;
  logger.logError('The stored flags are not a JSON object', v.summarize(result.issues));
  return {};
}

export function createFlagStorage(): FlagStorage {
  return {
    readFlags,
    writeFlags: (flags) => AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(flags)),
    deleteFlags: () => AsyncStorage.removeItem(STORAGE_KEY),
  };
}
