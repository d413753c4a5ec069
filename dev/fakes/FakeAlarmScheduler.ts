import type { Alarm } from 'app/domain/alarm';
import type { PermissionState } from 'app/domain/permission';
import type { AlarmEvent, AlarmScheduler, AlarmText } from 'app/services/alarmScheduler';
import type { Unsubscribe } from 'app/services/subscription';

import type { FakeClock } from './FakeClock';
import type { FakeLifecycle } from './FakeLifecycle';
import { resolvePermissionPrompt } from './permissionPrompt';

interface AlarmRecord {
  alarm: Alarm;
  text: AlarmText;
  /** 'stale' is listed as scheduled but never rings, as after a force stop on Android. */
  state: 'pending' | 'stale' | 'delivered';
}

/** The OS's alarm list, kept in memory. An alarm fires when the fake clock passes its time. */
export class FakeAlarmScheduler implements AlarmScheduler {
  permission: PermissionState = 'undetermined';
  /** The user's answer to the permission prompt. */
  permissionResponse: PermissionState = 'granted';
  isSchedulingRefused = false;
  records: AlarmRecord[] = [];
  /** Every alarm that has rung, in order. */
  readonly firedAlarms: Alarm[] = [];
  /** A notification tap that the next process receives. */
  private launchEvent: AlarmEvent | null = null;
  private listener: ((event: AlarmEvent) => void) | null = null;

  constructor(
    private readonly clock: FakeClock,
    private readonly lifecycle: FakeLifecycle,
  ) {
    clock.subscribeToAdvances(() => this.deliverDueAlarms());
  }

  async configureChannel(): Promise<void> {}

  async getPermission(): Promise<PermissionState> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionState> {
    this.permission = resolvePermissionPrompt(this.permission, this.permissionResponse);
    return this.permission;
  }

  async scheduleAlarm(alarm: Alarm, text: AlarmText): Promise<void> {
    if (this.isSchedulingRefused || alarm.fireAt.getTime() <= this.clock.nowMs) {
      throw new Error(`Refused to schedule ${alarm.id} at ${alarm.fireAt.toISOString()}`);
    }
    this.removeRecord(alarm.id);
    this.records.push({ alarm, text, state: 'pending' });
    this.records.sort(
      (first, second) => first.alarm.fireAt.getTime() - second.alarm.fireAt.getTime(),
    );
  }

  async cancelAlarm(alarmId: string): Promise<void> {
    this.removeRecord(alarmId);
  }

  async getScheduledAlarms(): Promise<Alarm[]> {
    return [...this.listAlarms('pending'), ...this.listAlarms('stale')];
  }

  async getFiredAlarmsSince(since: Date): Promise<Alarm[]> {
    return this.listAlarms('delivered').filter((alarm) => alarm.fireAt >= since);
  }

  subscribe(listener: (event: AlarmEvent) => void): Unsubscribe {
    this.listener = listener;
    if (this.launchEvent) listener(this.launchEvent);
    this.launchEvent = null;
    return () => this.handleProcessExit();
  }

  listAlarms(state: AlarmRecord['state']): Alarm[] {
    return this.records.filter((record) => record.state === state).map((record) => record.alarm);
  }

  getPendingTimes(): Date[] {
    return this.listAlarms('pending').map((alarm) => alarm.fireAt);
  }

  getFiredTimes(): Date[] {
    return this.firedAlarms.map((alarm) => alarm.fireAt);
  }

  /** Reports a tap on the delivered alarm. As on iOS, it rings until the app cancels it. */
  tapNotification(): void {
    const [alarm] = this.listAlarms('delivered');
    if (!alarm) throw new Error('No alarm is delivered');
    if (this.listener) this.listener({ type: 'opened', alarm });
    else this.launchEvent = { type: 'opened', alarm };
  }

  clearNotifications(): void {
    this.records = this.records.filter((record) => record.state !== 'delivered');
  }

  markAlarmsStale(): void {
    this.records.forEach((record) => (record.state = 'stale'));
  }

  handleProcessExit(): void {
    this.listener = null;
  }

  private removeRecord(alarmId: string): void {
    this.records = this.records.filter((record) => record.alarm.id !== alarmId);
  }

  private deliverDueAlarms(): void {
    for (const record of this.records) {
      if (record.alarm.fireAt.getTime() > this.clock.nowMs) return;
      if (record.state === 'pending') this.deliverAlarm(record);
    }
  }

  private deliverAlarm(record: AlarmRecord): void {
    if (this.permission !== 'granted') return this.removeRecord(record.alarm.id);
    record.state = 'delivered';
    this.firedAlarms.push(record.alarm);
    if (this.lifecycle.isForeground()) this.listener?.({ type: 'fired', alarm: record.alarm });
  }
}
