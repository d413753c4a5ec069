import { deleteDismissal, saveDismissal } from 'app/db/dismissals';
import { createTestAlarm, getAlarmSubject, isSameAlarm, type Alarm } from 'app/domain/alarm';
import { getNightBackup, isAlarmExpired, type AlarmPlanInputs } from 'app/domain/alarmPlan';
import { createDismissal, type Dismissal } from 'app/domain/dismissal';
import type { LocalDate } from 'app/domain/localDate';
import { SECOND_MS } from 'app/domain/units';
import { createEmitter } from 'app/emitter';
import { createLogger } from 'app/logger';

import {
  createAlarmReconciler,
  type AlarmReconciler,
  type ReconciliationResult,
} from './alarmReconciler';
import type { EngineContext } from './engineContext';
import type { NightController } from './nightController';
import { addTickSource } from './timeout';

const logger = createLogger('alarmController');

const TEST_ALARM_DELAY_MS = 10 * SECOND_MS;

export interface AlarmSnapshot extends ReconciliationResult {
  dismissals: Dismissal[];
  /** An alarm that rang and awaits acknowledgement. The open night's own backup is not included. */
  firedAlarm: Alarm | null;
  /** True when a tap on the notification has already stopped firedAlarm. */
  isFiredAlarmStopped: boolean;
}

const EMPTY_ALARM_SNAPSHOT: AlarmSnapshot = {
  dismissals: [],
  firedAlarm: null,
  isFiredAlarmStopped: false,
  hasWeekdayAlarmFailure: false,
  orphanAlarm: null,
};

/** Owns the backup alarms: which dates are dismissed, and what happens when one rings. */
export class AlarmController {
  private readonly emitter = createEmitter<AlarmSnapshot>();
  readonly subscribe = this.emitter.subscribe;
  private snapshot: AlarmSnapshot;
  private readonly knownNightIds: Set<string>;
  private readonly reconciler: AlarmReconciler;
  /** The backup of the latest night, not nap, that the user has planned since the launch. */
  private plannedBackupId: string | null = null;
  private hasNewBackup = false;
  private lastStoppedAlarm: Alarm | null = null;

  constructor(
    private readonly context: EngineContext,
    private readonly nightController: NightController,
    storedState: { dismissals: Dismissal[]; recentNightIds: string[] },
  ) {
    this.snapshot = { ...EMPTY_ALARM_SNAPSHOT, dismissals: storedState.dismissals };
    this.knownNightIds = new Set(storedState.recentNightIds);
    this.reconciler = createAlarmReconciler(context, {
      clock: addTickSource(context.services.clock, nightController.subscribeToTicks),
      getInputs: () => this.getPlanInputs(),
      onBackupResult: (backup, isScheduled) => this.handleBackupResult(backup, isScheduled),
      onAlarmFired: (alarm) => this.handleAlarmFired(alarm),
      onResult: (result) => this.updateSnapshot(result),
    });
  }

  getSnapshot(): AlarmSnapshot {
    return this.snapshot;
  }

  subscribeToAlarmEvents(): void {
    this.context.services.alarmScheduler.subscribe(({ type, alarm }) => {
      this.handleAlarmFired(alarm);
      if (type === 'opened')
        logger.logRejection(`Stopping ${alarm.id} failed`, this.stopAlarm(alarm));
    });
  }

  reconcileAlarms(): void {
    const openNight = this.nightController.getSnapshot().openNight;
    if (openNight) this.knownNightIds.add(openNight.id);
    if (openNight?.backupState === 'pending' && !openNight.isNap) {
      this.plannedBackupId = getNightBackup(openNight).id;
    }
    void this.reconciler.reconcileAlarms();
  }

  dismissWeekdayAlarm(date: LocalDate): void {
    const { database, writer } = this.context;
    const dismissal = createDismissal(date);
    writer.startWrite(`dismissal ${date}`, () => saveDismissal(database, dismissal));
    this.replaceDismissals(date, [dismissal]);
  }

  restoreWeekdayAlarm(date: LocalDate): void {
    const { database, writer } = this.context;
    writer.startWrite(`dismissal ${date}`, () => deleteDismissal(database, date));
    this.replaceDismissals(date, []);
  }

  /** Closes the screen of an alarm that rang long ago and was never acknowledged. */
  handleForeground(): void {
    const { firedAlarm } = this.snapshot;
    if (firedAlarm && isAlarmExpired(firedAlarm, this.context.services.clock.getNow())) {
      this.updateSnapshot({ firedAlarm: null });
    }
  }

  /** Stops a ringing alarm, or cancels an orphan. A weekday alarm does not ring again that day. */
  async stopAlarm(alarm: Alarm): Promise<void> {
    this.lastStoppedAlarm = alarm;
    const cancellation = this.reconciler.cancelAlarm(alarm);
    if (alarm.kind === 'weekday') this.dismissWeekdayAlarm(getAlarmSubject(alarm));
    else this.reconcileAlarms();
    await cancellation;
    if (this.snapshot.firedAlarm?.id === alarm.id)
      this.updateSnapshot({ isFiredAlarmStopped: true });
  }

  async acknowledgeFiredAlarm(): Promise<void> {
    const { firedAlarm } = this.snapshot;
    this.updateSnapshot({ firedAlarm: null });
    if (firedAlarm) await this.stopAlarm(firedAlarm);
  }

  async scheduleTestAlarm(): Promise<Alarm> {
    const nowMs = this.context.services.clock.getNow().getTime();
    const alarm = createTestAlarm(new Date(nowMs + TEST_ALARM_DELAY_MS));
    await this.reconciler.scheduleAlarm(alarm);
    return alarm;
  }

  async cancelAllAlarms(): Promise<void> {
    await this.reconciler.cancelAllAlarms();
    this.updateSnapshot(EMPTY_ALARM_SNAPSHOT);
  }

  private replaceDismissals(date: LocalDate, replacements: Dismissal[]): void {
    const otherDismissals = this.snapshot.dismissals.filter((dismissal) => dismissal.date !== date);
    this.updateSnapshot({ dismissals: [...otherDismissals, ...replacements] });
    this.reconcileAlarms();
  }

  private handleBackupResult(backup: Alarm, isScheduled: boolean): void {
    const night = this.nightController.getSnapshot().openNight;
    // The night can change while the OS answers.
    if (!night || getNightBackup(night).id !== backup.id || night.backupState === 'cancelled')
      return;
    if (isScheduled && backup.id === this.plannedBackupId) this.hasNewBackup = true;
    const backupState = isScheduled ? 'scheduled' : 'failed';
    if (night.backupState !== backupState) this.nightController.updateNight({ backupState });
  }

  private handleAlarmFired(alarm: Alarm): void {
    // A reconciliation that was already running can report an alarm after the user stopped it.
    if (this.lastStoppedAlarm && isSameAlarm(alarm, this.lastStoppedAlarm)) return;
    const night = this.nightController.getSnapshot().openNight;
    if (!night || getNightBackup(night).id !== alarm.id) {
      this.updateSnapshot({ firedAlarm: alarm, isFiredAlarmStopped: false });
    } else if (!night.backupFired) {
      this.nightController.updateNight({ backupFired: true });
    }
  }

  private getPlanInputs(): AlarmPlanInputs {
    const { services, getSettings } = this.context;
    const { openNight, storedBackupAt } = this.nightController.getSnapshot();
    return {
      settings: getSettings(),
      openNight,
      storedBackupAt,
      dismissals: this.snapshot.dismissals,
      now: services.clock.getNow(),
      platform: services.system.platform,
      hasNewBackup: this.hasNewBackup,
      knownNightIds: [...this.knownNightIds],
    };
  }

  private updateSnapshot(changes: Partial<AlarmSnapshot>): void {
    this.snapshot = { ...this.snapshot, ...changes };
    this.emitter.emit(this.snapshot);
  }
}
