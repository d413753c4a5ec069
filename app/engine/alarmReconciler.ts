import { isSameAlarm, type Alarm } from 'app/domain/alarm';
import { computeAlarmPlan, getNightBackup, type AlarmPlanInputs } from 'app/domain/alarmPlan';
import { createLogger } from 'app/logger';
import { createSerialQueue, type EnqueueTask } from 'app/serialQueue';
import type { AlarmText } from 'app/services/alarmScheduler';
import type { Clock } from 'app/services/clock';

import type { EngineContext } from './engineContext';
import { rejectOnTimeout } from './timeout';

const logger = createLogger('alarmReconciler');

/** A call that the OS never answers must not block the later ones. */
const TASK_TIMEOUT_SEC = 15;
const WRITE_TIMEOUT_SEC = 1;

export interface ReconciliationResult {
  hasWeekdayAlarmFailure: boolean;
  orphanAlarm: Alarm | null;
}

interface AlarmReconcilerOptions {
  /** Drives the timeouts, which must also expire on a locked Android phone. */
  clock: Clock;
  getInputs: () => AlarmPlanInputs;
  onBackupResult: (backup: Alarm, isScheduled: boolean) => void;
  /** Reports a delivered alarm that the user has not yet stopped. */
  onAlarmFired: (alarm: Alarm) => void;
  onResult: (result: Partial<ReconciliationResult>) => void;
}

/** The only caller of scheduleAlarm and cancelAlarm. Its operations run one at a time. */
export interface AlarmReconciler {
  /** Makes the OS alarms match the plan. It reports failure through the listeners. */
  reconcileAlarms: () => Promise<void>;
  scheduleAlarm: (alarm: Alarm) => Promise<void>;
  cancelAlarm: (alarm: Alarm) => Promise<void>;
  cancelAllAlarms: () => Promise<void>;
}

export function createAlarmReconciler(
  { services, writer, t }: EngineContext,
  { clock, getInputs, onBackupResult, onAlarmFired, onResult }: AlarmReconcilerOptions,
): AlarmReconciler {
  const { alarmScheduler } = services;
  const enqueueSerially = createSerialQueue();
  const enqueueTask: EnqueueTask = (task) =>
    enqueueSerially(() => rejectOnTimeout(clock, task(), TASK_TIMEOUT_SEC));
  /** The notification body of each alarm that this process has scheduled. */
  const bodiesByAlarmId = new Map<string, string>();

  function getAlarmText({ kind }: Alarm): AlarmText {
    return { title: t(`notifications.${kind}.title`), body: t(`notifications.${kind}.body`) };
  }

  async function scheduleAlarm(alarm: Alarm): Promise<void> {
    const text = getAlarmText(alarm);
    bodiesByAlarmId.delete(alarm.id);
    await alarmScheduler.scheduleAlarm(alarm, text);
    bodiesByAlarmId.set(alarm.id, text.body);
  }

  /** Schedules those of alarms that the OS lacks, and resolves to whether all will ring. */
  async function ensureAlarms(alarms: Alarm[]): Promise<boolean> {
    if (alarms.length === 0) return true;
    try {
      const scheduledAlarms = await alarmScheduler.getScheduledAlarms();
      for (const alarm of alarms) {
        // Android lists alarms that a force stop has removed, so each process schedules them again.
        const isFromThisProcess = bodiesByAlarmId.get(alarm.id) === getAlarmText(alarm).body;
        const isListed = scheduledAlarms.some((scheduled) => isSameAlarm(scheduled, alarm));
        if (!isFromThisProcess || !isListed) await scheduleAlarm(alarm);
      }
      // The OS accepts an alarm that it may not ring. It stays, in case permission returns.
      return (await alarmScheduler.getPermission()) === 'granted';
    } catch (error) {
      logger.logError(`Scheduling ${alarms.length} alarms from ${alarms[0]?.id} failed`, error);
      return false;
    }
  }

  async function ensureNightBackup(): Promise<void> {
    const { openNight, now } = getInputs();
    if (!openNight || openNight.backupState === 'cancelled' || openNight.backupAt <= now) return;
    const backup = getNightBackup(openNight);
    onBackupResult(backup, await ensureAlarms([backup]));
  }

  async function listExistingAlarms(): Promise<{ alarms: Alarm[]; firedAlarms: Alarm[] }> {
    const scheduledAlarms = await alarmScheduler.getScheduledAlarms();
    const firedAlarms = await alarmScheduler.getFiredAlarmsSince(new Date(0));
    const firedIds = firedAlarms.map((alarm) => alarm.id);
    const pendingAlarms = scheduledAlarms.filter((alarm) => !firedIds.includes(alarm.id));
    return { alarms: [...firedAlarms, ...pendingAlarms], firedAlarms };
  }

  /** Cancelling after the write means that a crash cannot leave an open row without its backup. */
  function waitForWrites(): Promise<void> {
    return rejectOnTimeout(clock, writer.waitForWrites(), WRITE_TIMEOUT_SEC).catch(
      (error: unknown) => logger.logError('waitForWrites failed', error),
    );
  }

  async function reconcileAlarms(): Promise<void> {
    // The backup precedes the cancellation of what it replaces. Cancellations precede the weekday
    // alarms, which keeps iOS within its limit of 64 requests.
    await ensureNightBackup();
    const { alarms, firedAlarms } = await listExistingAlarms();
    const { weekdayAlarms, obsoleteAlarms, orphanAlarm } = computeAlarmPlan(getInputs(), alarms);
    firedAlarms.filter((alarm) => !obsoleteAlarms.includes(alarm)).forEach(onAlarmFired);
    if (obsoleteAlarms.length > 0) await waitForWrites();
    for (const alarm of obsoleteAlarms) await alarmScheduler.cancelAlarm(alarm.id);
    onResult({ orphanAlarm, hasWeekdayAlarmFailure: !(await ensureAlarms(weekdayAlarms)) });
  }

  function handleReconciliationError(error: unknown): void {
    logger.logError('reconcileAlarms failed', error);
    onResult({ hasWeekdayAlarmFailure: true });
  }

  async function cancelAllAlarms(): Promise<void> {
    const { alarms } = await listExistingAlarms();
    for (const alarm of alarms) await alarmScheduler.cancelAlarm(alarm.id);
  }

  logger.logRejection(
    'configureChannel failed',
    enqueueTask(() => alarmScheduler.configureChannel(t('notifications.channelName'))),
  );
  return {
    reconcileAlarms: () => enqueueTask(reconcileAlarms).catch(handleReconciliationError),
    scheduleAlarm: (alarm) => enqueueTask(() => scheduleAlarm(alarm)),
    cancelAlarm: (alarm) => enqueueTask(() => alarmScheduler.cancelAlarm(alarm.id)),
    cancelAllAlarms: () => enqueueTask(cancelAllAlarms),
  };
}
