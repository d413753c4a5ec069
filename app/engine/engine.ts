import { listActiveDismissals } from 'app/db/dismissals';
import { findOpenNight, listRecentNightIds } from 'app/db/nights';
import type { Night } from 'app/domain/night';
import type { Settings } from 'app/domain/settings';
import { listDatesToDismiss } from 'app/domain/weekdayAlarms';
import { createLogger } from 'app/logger';

import { AlarmController } from './alarmController';
import { cleanUpClips, recoverClipsAtLaunch } from './clipCleanup';
import type { EngineContext } from './engineContext';
import { NightController } from './nightController';

const logger = createLogger('engine');

const RECENT_NIGHT_COUNT = 20;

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
  const [openNight, recentNightIds, dismissals] = await Promise.all([
    findOpenNight(database),
    listRecentNightIds(database, RECENT_NIGHT_COUNT),
    listActiveDismissals(database, clock.getNow()),
  ]);
  const nightController = new NightController(context, () => alarmController.reconcileAlarms());
  const alarmController: AlarmController = new AlarmController(context, nightController, {
    recentNightIds,
    dismissals,
  });

  function completeNight(upAt: Date = clock.getNow()): Night | null {
    const night = nightController.getSnapshot().openNight;
    if (!night) return null;
    const dates = night.isNap ? [] : listDatesToDismiss(getSettings(), upAt);
    dates.forEach((date) => alarmController.dismissWeekdayAlarm(date));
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
    logger.logRejection('cleanUpClips failed', cleanUpClips(context));
  }

  logger.logRejection("setMode('playback') failed", audioOutput.setMode('playback'));
  logger.logRejection('recoverClipsAtLaunch failed', recoverClipsAtLaunch(context));
  if (openNight) nightController.resumeNight(openNight);
  alarmController.subscribeToAlarmEvents();
  runMaintenance();
  lifecycle.subscribe((isForeground) => {
    writer.retryFailedWrites();
    if (!isForeground) return;
    alarmController.handleForeground();
    nightController.handleForeground();
    runMaintenance();
  });
  return { nightController, alarmController, completeNight, handleSettingsChange };
}
