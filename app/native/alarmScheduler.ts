import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPresentedNotificationsAsync,
  type Notification,
  scheduleNotificationAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { type Alarm, isSameAlarm } from 'app/domain/alarm';
import { createLogger } from 'app/logger';
import type { AlarmEvent, AlarmScheduler, AlarmText } from 'app/services/alarmScheduler';
import type { Unsubscribe } from 'app/services/subscription';

import { createAlarmChannel, hasAlarmChannel } from './alarmChannel';
import { getAlarmPermission, requestAlarmPermission } from './alarmPermission';
import {
  type AlarmNotification,
  buildAlarmRequests,
  computeDeliveryAt,
  findChainHeads,
  listChainIdentifiers,
  parseAlarmNotification,
} from './alarmRequests';

const logger = createLogger('alarmScheduler');

function registerForegroundHandler(): void {
  setNotificationHandler({
    // Await nothing here: without an answer in 3 s the library drops the notification.
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
    handleError: (identifier, error) =>
      logger.logError(`Failed to present notification ${identifier}`, error),
  });
}

function isDue(alarm: Alarm): boolean {
  return alarm.fireAt.getTime() <= Date.now();
}

/**
 * A chain's first notification is scheduled last and cancelled first, so a chain left incomplete
 * lacks it. Such a chain is reported at the later time at which it would ring: the caller can
 * still cancel it, and sees from the different fireAt that it must be scheduled again.
 */
function convertPendingChain(head: AlarmNotification): Alarm {
  // A due chain lacks its first notifications because they were delivered.
  if (isDue(head.alarm)) return head.alarm;
  return { ...head.alarm, fireAt: computeDeliveryAt(head) };
}

async function getScheduledAlarms(): Promise<Alarm[]> {
  const requests = await getAllScheduledNotificationsAsync();
  return findChainHeads(requests).map(convertPendingChain);
}

async function getFiredAlarmsSince(since: Date): Promise<Alarm[]> {
  const notifications = await getPresentedNotificationsAsync();
  return findChainHeads(notifications.map(({ request }) => request))
    .map(({ alarm }) => alarm)
    .filter(({ fireAt }) => fireAt >= since);
}

async function cancelAlarm(alarmId: string): Promise<void> {
  const identifiers = listChainIdentifiers(alarmId);
  try {
    for (const identifier of identifiers) await cancelScheduledNotificationAsync(identifier);
  } finally {
    // Dismissal comes last, so that it also removes a notification delivered in the meantime.
    await Promise.all(identifiers.map((identifier) => dismissNotificationAsync(identifier)));
  }
}

/** The OS reports a delivery only in the foreground, so 'fired' never comes on a locked phone. */
function subscribe(listener: (event: AlarmEvent) => void): Unsubscribe {
  let lastFiredAlarm: Alarm | null = null;

  function reportDelivery(notification: Notification): void {
    const alarm = parseAlarmNotification(notification.request)?.alarm;
    if (!alarm || (lastFiredAlarm && isSameAlarm(alarm, lastFiredAlarm))) return;
    lastFiredAlarm = alarm;
    listener({ type: 'fired', alarm });
  }

  // The library stores every tap before it emits the event, the tap that launched the app included.
  // Consuming the stored tap reports each one exactly once.
  function reportStoredTap(): void {
    const response = getLastNotificationResponse();
    if (!response) return;
    clearLastNotificationResponse();
    const alarm = parseAlarmNotification(response.notification.request)?.alarm;
    if (alarm) listener({ type: 'opened', alarm });
  }

  const subscriptions = [
    addNotificationReceivedListener(reportDelivery),
    addNotificationResponseReceivedListener(reportStoredTap),
  ];
  reportStoredTap();
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function createAlarmScheduler(): AlarmScheduler {
  let channelName: string | null = null;
  registerForegroundHandler();

  async function configureChannel(name: string): Promise<void> {
    channelName = name;
    if (Platform.OS === 'android') await createAlarmChannel(name);
  }

  /** Without the channel, the library would post to a fallback with a short notification sound. */
  async function ensureChannel(): Promise<void> {
    if (Platform.OS !== 'android' || (await hasAlarmChannel())) return;
    if (channelName === null) throw new Error('configureChannel must precede scheduleAlarm');
    await createAlarmChannel(channelName);
  }

  async function scheduleAlarm(alarm: Alarm, text: AlarmText): Promise<void> {
    await ensureChannel();
    // For a past time Android reports success, and removes the pending alarm with the same id.
    if (isDue(alarm)) {
      throw new RangeError(`fireAt must be in the future, received ${alarm.fireAt.toISOString()}`);
    }
    // convertPendingChain depends on this order.
    for (const request of buildAlarmRequests(alarm, text).reverse()) {
      await scheduleNotificationAsync(request);
    }
  }

  return {
    configureChannel,
    getPermission: getAlarmPermission,
    requestPermission: requestAlarmPermission,
    scheduleAlarm,
    cancelAlarm,
    getScheduledAlarms,
    getFiredAlarmsSince,
    subscribe,
  };
}
