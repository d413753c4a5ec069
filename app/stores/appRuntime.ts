import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';

import type { Database } from 'app/db/database';
import { loadSettings, saveSettings } from 'app/db/settings';
import { DEFAULT_FLAGS, parseFlags, type Flags } from 'app/domain/flags';
import { DEFAULT_SETTINGS, type Settings } from 'app/domain/settings';
import { startEngine } from 'app/engine/engine';
import { createRetryingWriter } from 'app/engine/retryingWriter';
import type { Translate } from 'app/i18n/translator';
import { createLogger } from 'app/logger';
import type { Services } from 'app/services/services';

import { createAlarmStore, type AlarmState } from './alarmStore';
import { createNightStore, type NightStoreState } from './nightStore';
import { createPersistedStore, type PersistedState } from './persistedStore';
import { createPlaybackStore, type PlaybackState } from './playbackStore';
import { createQueryClient } from './queryClient';
import { createToastStore, type ToastState } from './toastStore';

const logger = createLogger('appRuntime');

/** Everything that exists once the database is open. It lives as long as the process. */
export interface AppRuntime {
  services: Services;
  database: Database;
  queryClient: QueryClient;
  settingsStore: StoreApi<PersistedState<Settings>>;
  flagsStore: StoreApi<PersistedState<Flags>>;
  nightStore: StoreApi<NightStoreState>;
  alarmStore: StoreApi<AlarmState>;
  playbackStore: StoreApi<PlaybackState>;
  toastStore: StoreApi<ToastState>;
  deleteAllData: () => Promise<void>;
}

/** The flags are only preferences, so a failed read must not prevent the launch. */
async function loadFlags({ flagStorage }: Services): Promise<Flags> {
  try {
    return parseFlags(await flagStorage.readFlags());
  } catch (error) {
    logger.logError('readFlags failed', error);
    return DEFAULT_FLAGS;
  }
}

export async function createAppRuntime(
  services: Services,
  database: Database,
  t: Translate,
): Promise<AppRuntime> {
  const [settings, flags] = await Promise.all([loadSettings(database), loadFlags(services)]);
  const toastStore = createToastStore();
  const { showToast } = toastStore.getState();
  const writer = createRetryingWriter();

  const settingsStore = createPersistedStore(settings, (values) => {
    writer.startWrite('settings', () => saveSettings(database, values));
  });
  const flagsStore = createPersistedStore(flags, (values) => {
    writer.startWrite('flags', () => services.flagStorage.writeFlags(values));
  });
  const getSettings = (): Settings => settingsStore.getState().values;
  const engine = await startEngine({ services, database, writer, t, getSettings });
  const queryClient = createQueryClient(database, () => showToast(t('errors.saveFailed')));
  const playbackStore = createPlaybackStore(services.audioOutput, () =>
    showToast(t('errors.playbackFailed')),
  );
  const { stopPlayback } = playbackStore.getState();
  const nightStore = createNightStore(engine, services, stopPlayback);
  const alarmStore = createAlarmStore(engine, services);
  settingsStore.subscribe((_, previous) => engine.handleSettingsChange(previous.values));
  writer.subscribe((hasWriteFailure) => {
    nightStore.setState({ hasWriteFailure });
    // Night mode shows the failure without a toast, which would be too bright.
    if (hasWriteFailure && !nightStore.getState().openNight) showToast(t('errors.saveFailed'));
  });

  /** Every step runs, also when another one fails. */
  async function deleteAllData(): Promise<void> {
    stopPlayback();
    writer.discardFailedWrites();
    settingsStore.setState({ values: DEFAULT_SETTINGS });
    flagsStore.setState({ values: DEFAULT_FLAGS });
    await Promise.all([
      engine.alarmController.cancelAllAlarms(),
      services.clipStorage.deleteAllFiles(),
      services.flagStorage.deleteFlags(),
      database.resetTables().then(() => queryClient.resetQueries()),
    ]);
  }

  return {
    services,
    database,
    queryClient,
    settingsStore,
    flagsStore,
    nightStore,
    alarmStore,
    playbackStore,
    toastStore,
    deleteAllData,
  };
}
