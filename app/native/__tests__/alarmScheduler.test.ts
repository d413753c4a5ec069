import { Platform } from 'react-native';

import { createNightAlarm, createTestAlarm, createWeekdayAlarm } from 'app/domain/alarm';
import { createAlarmScheduler } from 'app/native/alarmScheduler';
import { allowErrorLog } from 'dev/testing/consoleLog';

import {
  deliverNotification,
  getPendingRequests,
  notificationsMock,
  rejectAfterCalls,
  resetNotificationsMock,
  tapNotification,
} from './expoNotificationsMock';

jest.mock(
  'expo-notifications',
  () => jest.requireActual('./expoNotificationsMock').notificationsMock,
);

const NOW = new Date('2027-02-08T23:00Z');
const TEXT = { title: 'Backup alarm', body: 'Tap to stop' };
const NIGHT_ALARM = createNightAlarm('n1', new Date('2027-02-09T07:21Z'));
const WEEKDAY_ALARM = createWeekdayAlarm('2027-02-10', new Date('2027-02-10T07:00Z'));
const LATER_WEEKDAY_ALARM = createWeekdayAlarm('2027-02-10', new Date('2027-02-10T08:00Z'));
const PLAYBACK_REQUEST = { identifier: 'playback', content: { data: { 'android.title': 'Rain' } } };

function setNow(at) {
  jest.spyOn(Date, 'now').mockReturnValue(new Date(at).getTime());
}

async function createSchedulerWithAlarms(...alarms) {
  const scheduler = createAlarmScheduler();
  await scheduler.configureChannel('Backup alarm');
  for (const alarm of alarms) await scheduler.scheduleAlarm(alarm, TEXT);
  return scheduler;
}

function collectEvents(scheduler) {
  const events = [];
  scheduler.subscribe((event) => events.push(event));
  return events;
}

beforeEach(() => {
  resetNotificationsMock();
  setNow(NOW);
});

describe('foreground handler', () => {
  test('is registered at creation and presents with banner, list and sound', async () => {
    createAlarmScheduler();
    const [handler] = notificationsMock.setNotificationHandler.mock.lastCall;

    expect(await handler.handleNotification()).toEqual({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    });
  });

  test('logs a notification that could not be presented', () => {
    const messages = allowErrorLog();
    createAlarmScheduler();
    const [handler] = notificationsMock.setNotificationHandler.mock.lastCall;

    handler.handleError('test.0', new Error('Timed out'));

    expect(messages).toEqual([expect.stringContaining('Failed to present notification test.0')]);
  });
});

describe('scheduleAlarm', () => {
  test('lists each alarm once, also after a relaunch', async () => {
    await createSchedulerWithAlarms(NIGHT_ALARM, WEEKDAY_ALARM);

    expect(await createAlarmScheduler().getScheduledAlarms()).toEqual([NIGHT_ALARM, WEEKDAY_ALARM]);
  });

  test('replaces an alarm with the same id without cancelling it first', async () => {
    const scheduler = await createSchedulerWithAlarms(WEEKDAY_ALARM, LATER_WEEKDAY_ALARM);

    expect(await scheduler.getScheduledAlarms()).toEqual([LATER_WEEKDAY_ALARM]);
    expect(notificationsMock.cancelScheduledNotificationAsync).not.toHaveBeenCalled();
  });

  test('keeps the existing alarm when the OS refuses to schedule it again', async () => {
    const scheduler = await createSchedulerWithAlarms(NIGHT_ALARM);
    rejectAfterCalls('scheduleNotificationAsync', 0);

    await expect(scheduler.scheduleAlarm(NIGHT_ALARM, TEXT)).rejects.toThrow('Refused');

    expect(await scheduler.getScheduledAlarms()).toEqual([NIGHT_ALARM]);
  });

  test('rejects a due alarm without calling the OS', async () => {
    const scheduler = await createSchedulerWithAlarms();
    setNow(NIGHT_ALARM.fireAt);

    await expect(scheduler.scheduleAlarm(NIGHT_ALARM, TEXT)).rejects.toThrow(RangeError);

    expect(notificationsMock.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});

describe('cancelAlarm', () => {
  test('removes only the named alarm', async () => {
    const scheduler = await createSchedulerWithAlarms(NIGHT_ALARM, WEEKDAY_ALARM);

    await scheduler.cancelAlarm(NIGHT_ALARM.id);

    expect(await scheduler.getScheduledAlarms()).toEqual([WEEKDAY_ALARM]);
  });

  test('dismisses a notification that is delivered during the cancellation', async () => {
    const scheduler = await createSchedulerWithAlarms(NIGHT_ALARM);
    notificationsMock.cancelScheduledNotificationAsync.mockImplementationOnce(async () =>
      deliverNotification(),
    );

    await scheduler.cancelAlarm(NIGHT_ALARM.id);

    expect(await scheduler.getFiredAlarmsSince(NOW)).toEqual([]);
  });

  test('dismisses a ringing notification even when the cancellation is refused', async () => {
    const scheduler = await createSchedulerWithAlarms(NIGHT_ALARM);
    deliverNotification();
    rejectAfterCalls('cancelScheduledNotificationAsync', 0);

    await expect(scheduler.cancelAlarm(NIGHT_ALARM.id)).rejects.toThrow('Refused');

    expect(await scheduler.getFiredAlarmsSince(NOW)).toEqual([]);
  });
});

describe('getFiredAlarmsSince', () => {
  test.each([
    ['2027-02-09T07:21:00.000Z', [NIGHT_ALARM]],
    ['2027-02-09T07:21:00.001Z', []],
  ])('filters the delivered alarms by fireAt >= %s', async (since, expectedAlarms) => {
    const scheduler = await createSchedulerWithAlarms(NIGHT_ALARM, WEEKDAY_ALARM);
    deliverNotification();

    expect(await scheduler.getFiredAlarmsSince(new Date(since))).toEqual(expectedAlarms);
  });

  test('ignores a notification that is not an alarm', async () => {
    deliverNotification(PLAYBACK_REQUEST);

    expect(await createAlarmScheduler().getFiredAlarmsSince(NOW)).toEqual([]);
  });
});

describe('subscribe', () => {
  test('reports one fired event for all notifications of an alarm', async () => {
    const events = collectEvents(await createSchedulerWithAlarms(NIGHT_ALARM));

    getPendingRequests().forEach((request) => deliverNotification(request));

    expect(events).toEqual([{ type: 'fired', alarm: NIGHT_ALARM }]);
  });

  test('reports a second test alarm, which has the same id as the first', async () => {
    const scheduler = await createSchedulerWithAlarms();
    const events = collectEvents(scheduler);

    for (const fireAt of ['2027-02-08T23:01Z', '2027-02-08T23:02Z']) {
      await scheduler.scheduleAlarm(createTestAlarm(new Date(fireAt)), TEXT);
      deliverNotification();
    }

    expect(events.map(({ type }) => type)).toEqual(['fired', 'fired']);
  });

  test('reports a tap once', async () => {
    const scheduler = await createSchedulerWithAlarms(NIGHT_ALARM);
    const request = deliverNotification();
    const events = collectEvents(scheduler);

    tapNotification(request);

    expect(events).toEqual([{ type: 'opened', alarm: NIGHT_ALARM }]);
    expect(collectEvents(scheduler)).toEqual([]);
  });

  test('reports the tap that launched the app to the first subscriber only', async () => {
    await createSchedulerWithAlarms(NIGHT_ALARM);
    tapNotification(deliverNotification());
    const scheduler = createAlarmScheduler();

    expect(collectEvents(scheduler)).toEqual([{ type: 'opened', alarm: NIGHT_ALARM }]);
    expect(collectEvents(scheduler)).toEqual([]);
  });

  test('ignores a notification that is not an alarm', () => {
    const events = collectEvents(createAlarmScheduler());

    tapNotification(deliverNotification(PLAYBACK_REQUEST));

    expect(events).toEqual([]);
  });

  test('reports nothing after unsubscribing', async () => {
    const scheduler = await createSchedulerWithAlarms(NIGHT_ALARM);
    const listener = jest.fn();
    const unsubscribe = scheduler.subscribe(listener);

    unsubscribe();
    tapNotification(deliverNotification());

    expect(listener).not.toHaveBeenCalled();
  });
});

if (Platform.OS === 'ios') {
  describe('an incomplete chain', () => {
    test('is listed at its first remaining notification after a refusal', async () => {
      const scheduler = await createSchedulerWithAlarms();
      rejectAfterCalls('scheduleNotificationAsync', 2);

      await expect(scheduler.scheduleAlarm(NIGHT_ALARM, TEXT)).rejects.toThrow('Refused');

      expect(await scheduler.getScheduledAlarms()).toEqual([
        { ...NIGHT_ALARM, fireAt: new Date('2027-02-09T07:23Z') },
      ]);
    });

    test('is listed at its first remaining notification after a partial cancellation', async () => {
      const scheduler = await createSchedulerWithAlarms(NIGHT_ALARM);
      rejectAfterCalls('cancelScheduledNotificationAsync', 1);

      await expect(scheduler.cancelAlarm(NIGHT_ALARM.id)).rejects.toThrow('Refused');

      expect(await scheduler.getScheduledAlarms()).toEqual([
        { ...NIGHT_ALARM, fireAt: new Date('2027-02-09T07:21:30Z') },
      ]);
    });

    test('keeps its old fireAt until a replacement is complete', async () => {
      const scheduler = await createSchedulerWithAlarms(WEEKDAY_ALARM);
      rejectAfterCalls('scheduleNotificationAsync', 5);

      await expect(scheduler.scheduleAlarm(LATER_WEEKDAY_ALARM, TEXT)).rejects.toThrow('Refused');

      expect(await scheduler.getScheduledAlarms()).toEqual([WEEKDAY_ALARM]);
    });

    test('keeps its fireAt while it rings', async () => {
      const scheduler = await createSchedulerWithAlarms(NIGHT_ALARM);
      setNow('2027-02-09T07:21:10Z');
      deliverNotification();

      expect(await scheduler.getScheduledAlarms()).toEqual([NIGHT_ALARM]);
    });
  });
}
