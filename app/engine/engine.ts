import { listDismissedDates } from 'app/db/dismissedDates';
import { findOpenNight, listRecentNightIds } from 'app/db/nights';
import { addLocalDays, getLocalDate } from 'app/domain/localDate';
import type { Night } from 'app/domain/night';
import type { Settings } from 'app/domain/settings';
import { getDateToDismiss } from 'app/domain/weekdayAlarms';
import { createLogger } from 'app/logger';

import { AlarmController } from './alarmController';
import { cleanUpClips, recoverClipsAtLaunch } from './clipCleanup';
import type { EngineContext } from './engineContext';
import { NightController } from './nightController';

const logger = createLogger('engine');

const RECENT_NIGHT_COUNT = 20;
/** A zone change can move the local date back by up to two days. */
const DISMISSAL_LOOKBACK_DAYS = 2;

/** What runs with the screen off. */
export interface Engine {
  nightController: NightController;
  alarmController: AlarmController;
  /** Closes the open night at upAt, which defaults to now. Returns null when none is open. */
  completeNight: (upAt?: Date) => Night | null;
  handleSettingsChange: (previousSettings: Settings) => void;
}

/** Restores the stored state, resumes an open night and reconciles the OS alarms. */
export async function startEngine(context: EngineContext): Promise<Engine> {
  const { services, database, writer, getSettings } = context;
  const { clock, lifecycle, audioOutput } = services;
  const firstDate = addLocalDays(getLocalDate(clock.getNow()), -DISMISSAL_LOOKBACK_DAYS);
  const [openNight, recentNightIds, dismissedDates] = await Promise.all([
    findOpenNight(database),
    listRecentNightIds(database, RECENT_NIGHT_COUNT),
    listDismissedDates(database, firstDate),
  ]);
  const nightController = new NightController(context, () => alarmController.reconcileAlarms());
  const alarmController: AlarmController = new AlarmController(context, nightController, {
    recentNightIds,
    dismissedDates,
  });

  function completeNight(upAt: Date = clock.getNow()): Night | null {
    const night = nightController.getSnapshot().openNight;
    if (!night) return null;
    const dismissedDate = night.isNap ? null : getDateToDismiss(getSettings(), upAt);
    if (dismissedDate) alarmController.setDateDismissed(dismissedDate, true);
    return nightController.endNight(upAt);
  }

  function handleSettingsChange(previousSettings: Settings): void {
    const { wakeTime, backupDays } = getSettings();
    nightController.applySettings();
    if (wakeTime !== previousSettings.wakeTime || backupDays !== previousSettings.backupDays) {
      alarmController.reconcileAlarms();
    }
  }

  function runMaintenance(): void {
    alarmController.reconcileAlarms();
    writer.retryFailedWrites();
    logger.logRejection('cleanUpClips failed', cleanUpClips(context));
  }

  logger.logRejection("setMode('playback') failed", audioOutput.setMode('playback'));
  logger.logRejection('recoverClipsAtLaunch failed', recoverClipsAtLaunch(context));
  if (openNight) nightController.resumeNight(openNight);
  alarmController.subscribeToAlarmEvents();
  runMaintenance();
  lifecycle.subscribe((isForeground) => {
    if (!isForeground) return;
    nightController.handleForeground();
    runMaintenance();
  });
  return { nightController, alarmController, completeNight, handleSettingsChange };
}
