import { createStore, type StoreApi } from 'zustand/vanilla';

import { openDatabase } from 'app/db/database';
import { createLogger } from 'app/logger';
import type { Services } from 'app/services/services';

import { createAppRuntime, type AppRuntime } from './appRuntime';
import { createLocaleStore, type LocaleState } from './localeStore';

const logger = createLogger('launchStore');

export interface LaunchState {
  localeStore: StoreApi<LocaleState>;
  /** null until the database is open. */
  runtime: AppRuntime | null;
  isLaunching: boolean;
  hasFailed: boolean;
  retryLaunch: () => Promise<void>;
  /** Deletes a database that cannot be opened, with all other data, and launches again. */
  eraseDatabase: () => Promise<void>;
}

async function openRuntime(services: Services, { translator }: LocaleState): Promise<AppRuntime> {
  const database = await openDatabase(services.sqlStorage);
  try {
    return await createAppRuntime(services, database, translator.t);
  } catch (error) {
    await database.closeConnection();
    throw error;
  }
}

/** Stops the alarm whose notification launched the app, when no engine can start to do so. */
function cancelOpenedAlarm({ alarmScheduler }: Services): void {
  const unsubscribe = alarmScheduler.subscribe(({ alarm }) => {
    logger.logRejection(`Cancelling ${alarm.id} failed`, alarmScheduler.cancelAlarm(alarm.id));
  });
  unsubscribe();
}

function createLaunchStore(services: Services): StoreApi<LaunchState> {
  const localeStore = createLocaleStore(services);

  async function launchApp({ isEraseRequested }: { isEraseRequested: boolean }): Promise<void> {
    if (store.getState().isLaunching || store.getState().runtime) return;
    store.setState({ isLaunching: true });
    try {
      if (isEraseRequested) await services.sqlStorage.deleteDatabase();
      const runtime = await openRuntime(services, localeStore.getState());
      store.setState({ runtime, isLaunching: false, hasFailed: false });
      if (isEraseRequested) await runtime.deleteAllData();
    } catch (error) {
      logger.logError('Launch failed', error);
      store.setState({ isLaunching: false, hasFailed: true });
      cancelOpenedAlarm(services);
    }
  }

  const store = createStore<LaunchState>(() => ({
    localeStore,
    runtime: null,
    isLaunching: false,
    hasFailed: false,
    retryLaunch: () => launchApp({ isEraseRequested: false }),
    eraseDatabase: () => launchApp({ isEraseRequested: true }),
  }));
  void launchApp({ isEraseRequested: false });
  return store;
}

const launchStores = new WeakMap<Services, StoreApi<LaunchState>>();

/** Launches once per process: Android can unmount React and mount it again during a night. */
export function getLaunchStore(services: Services): StoreApi<LaunchState> {
  const store = launchStores.get(services) ?? createLaunchStore(services);
  launchStores.set(services, store);
  return store;
}
