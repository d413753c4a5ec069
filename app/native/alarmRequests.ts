import {
  AndroidNotificationPriority,
  type NotificationRequest,
  type NotificationRequestInput,
  type NotificationTriggerInput,
  SchedulableTriggerInputTypes,
} from 'expo-notifications';
import { Platform } from 'react-native';
import * as v from 'valibot';

import { type Alarm, ALARM_KINDS } from 'app/domain/alarm';
import { SECOND_MS } from 'app/domain/units';
import type { AlarmText } from 'app/services/alarmScheduler';

import { ALARM_CHANNEL_ID, ANDROID_SOUND_FILE, VIBRATION_PATTERN_MS } from './alarmChannel';

const IOS_SOUND_FILE = 'backup_alarm_ios.wav';

/** An iOS sound must be under 30 s, so one alarm there is a chain of notifications. */
const CHAIN_LENGTH = Platform.OS === 'ios' ? 6 : 1;
const CHAIN_INTERVAL_MS = 30 * SECOND_MS;
const CHAIN_INDEXES = Array.from({ length: CHAIN_LENGTH }, (_, chainIndex) => chainIndex);

/** One notification of an alarm's chain. */
export interface AlarmNotification {
  alarm: Alarm;
  chainIndex: number;
}

const dataSchema = v.object({
  id: v.string(),
  kind: v.picklist(ALARM_KINDS),
  fireAt: v.pipe(v.string(), v.isoTimestamp(), v.toDate()),
  chainIndex: v.picklist(CHAIN_INDEXES),
});

function serializeData({ alarm, chainIndex }: AlarmNotification): v.InferInput<typeof dataSchema> {
  return { id: alarm.id, kind: alarm.kind, fireAt: alarm.fireAt.toISOString(), chainIndex };
}

/** Returns null for a notification that is not an alarm, such as Android's playback controls. */
export function parseAlarmNotification(request: NotificationRequest): AlarmNotification | null {
  const result = v.safeParse(dataSchema, request.content.data);
  if (!result.success) return null;
  const { chainIndex, ...alarm } = result.output;
  return { alarm, chainIndex };
}

/** Returns, for each alarm in requests, its notification with the lowest chainIndex. */
export function findChainHeads(requests: NotificationRequest[]): AlarmNotification[] {
  const headsByAlarmId = new Map<string, AlarmNotification>();
  for (const request of requests) {
    const notification = parseAlarmNotification(request);
    if (!notification) continue;
    const head = headsByAlarmId.get(notification.alarm.id);
    if (!head || notification.chainIndex < head.chainIndex) {
      headsByAlarmId.set(notification.alarm.id, notification);
    }
  }
  return [...headsByAlarmId.values()];
}

export function computeDeliveryAt({ alarm, chainIndex }: AlarmNotification): Date {
  return new Date(alarm.fireAt.getTime() + chainIndex * CHAIN_INTERVAL_MS);
}

function formatIdentifier(alarmId: string, chainIndex: number): string {
  return `${alarmId}.${chainIndex}`;
}

/** Returns every identifier that the alarm can occupy, in delivery order. */
export function listChainIdentifiers(alarmId: string): string[] {
  return CHAIN_INDEXES.map((chainIndex) => formatIdentifier(alarmId, chainIndex));
}

/** Returns true in the second occurrence of a local time that daylight saving repeats. */
function isRepeatedLocalTime(at: Date): boolean {
  // A local-time setter resolves an ambiguous time to its first occurrence.
  const firstOccurrenceMs = new Date(at).setHours(at.getHours());
  return firstOccurrenceMs !== at.getTime();
}

function buildIosTrigger(notification: AlarmNotification): NotificationTriggerInput {
  const deliveryAt = computeDeliveryAt(notification);
  if (notification.alarm.kind !== 'weekday' || isRepeatedLocalTime(deliveryAt)) {
    // The library truncates to seconds, which would deliver before fireAt.
    const date = Math.ceil(deliveryAt.getTime() / SECOND_MS) * SECOND_MS;
    return { type: SchedulableTriggerInputTypes.DATE, date };
  }
  // With no timezone the trigger follows the device zone. With no year it names the same day in
  // the Gregorian, Japanese and Buddhist calendars.
  return {
    type: SchedulableTriggerInputTypes.CALENDAR,
    month: deliveryAt.getMonth() + 1,
    day: deliveryAt.getDate(),
    hour: deliveryAt.getHours(),
    minute: deliveryAt.getMinutes(),
    second: deliveryAt.getSeconds(),
    repeats: false,
  };
}

function buildRequest(notification: AlarmNotification, text: AlarmText): NotificationRequestInput {
  const identifier = formatIdentifier(notification.alarm.id, notification.chainIndex);
  const content = { title: text.title, body: text.body, data: serializeData(notification) };
  if (Platform.OS === 'ios') {
    return {
      identifier,
      content: { ...content, sound: IOS_SOUND_FILE, interruptionLevel: 'timeSensitive' },
      trigger: buildIosTrigger(notification),
    };
  }
  return {
    identifier,
    // Android 7 has no channels and reads these settings from the content.
    content: {
      ...content,
      sound: ANDROID_SOUND_FILE,
      vibrate: VIBRATION_PATTERN_MS,
      priority: AndroidNotificationPriority.MAX,
    },
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      date: notification.alarm.fireAt.getTime(),
      channelId: ALARM_CHANNEL_ID,
    },
  };
}

/** Returns the notification requests that make up alarm, in delivery order. */
export function buildAlarmRequests(alarm: Alarm, text: AlarmText): NotificationRequestInput[] {
  const chainIndexes = alarm.kind === 'test' ? [0] : CHAIN_INDEXES;
  return chainIndexes.map((chainIndex) => buildRequest({ alarm, chainIndex }, text));
}
