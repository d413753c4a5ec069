import type { Alarm } from 'app/domain/alarm';
import type { PermissionState } from 'app/domain/permission';

import type { Unsubscribe } from './subscription';

export interface AlarmText {
  title: string;
  body: string;
}

export interface AlarmEvent {
  /** 'fired': it rang with the app in the foreground. 'opened': the user tapped its notification. */
  type: 'fired' | 'opened';
  alarm: Alarm;
}

/** Alarms that the OS rings with sound and vibration, also when the app is not running. */
export interface AlarmScheduler {
  /** Creates or renames the Android alarm channel. Call it before any other method. */
  configureChannel: (channelName: string) => Promise<void>;
  /** Reports 'granted' only when an alarm would make a sound. */
  getPermission: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
  /** Replaces a scheduled alarm with the same id. Rejects when the OS refuses. */
  scheduleAlarm: (alarm: Alarm, text: AlarmText) => Promise<void>;
  /** Removes the alarm whether it is scheduled or delivered, which also ends its sound. */
  cancelAlarm: (alarmId: string) => Promise<void>;
  /** On Android the result can include alarms that a force stop has removed. */
  getScheduledAlarms: () => Promise<Alarm[]>;
  /** Returns the delivered alarms with fireAt >= since whose notification has not been removed. */
  getFiredAlarmsSince: (since: Date) => Promise<Alarm[]>;
  /** The first call synchronously reports the notification tap that launched the app. */
  subscribe: (listener: (event: AlarmEvent) => void) => Unsubscribe;
}
