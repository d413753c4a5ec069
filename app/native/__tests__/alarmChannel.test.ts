import {
  AndroidAudioContentType,
  AndroidAudioUsage,
  AndroidImportance,
  AndroidNotificationVisibility,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { createTestAlarm } from 'app/domain/alarm';
import { HOUR_MS } from 'app/domain/units';
import { createAlarmScheduler } from 'app/native/alarmScheduler';

import {
  getPendingRequests,
  notificationsMock,
  rejectAfterCalls,
  resetNotificationsMock,
} from './expoNotificationsMock';

jest.mock(
  'expo-notifications',
  () => jest.requireActual('./expoNotificationsMock').notificationsMock,
);

const TEXT = { title: 'Backup alarm', body: 'Tap to stop' };
const ALARM = createTestAlarm(new Date(Date.now() + HOUR_MS));

function getChannel() {
  return notificationsMock.getNotificationChannelAsync('backup_alarm_v1');
}

beforeEach(resetNotificationsMock);

if (Platform.OS === 'ios') {
  test('schedules without creating a channel', async () => {
    const scheduler = createAlarmScheduler();

    await scheduler.configureChannel('Backup alarm');
    await scheduler.scheduleAlarm(ALARM, TEXT);

    expect(getPendingRequests()).toHaveLength(1);
    expect(notificationsMock.setNotificationChannelAsync).not.toHaveBeenCalled();
  });
}

if (Platform.OS === 'android') {
  test('creates a channel on the alarm stream that vibrates for 3 minutes', async () => {
    await createAlarmScheduler().configureChannel('Réveil de secours');

    expect(await getChannel()).toEqual({
      id: 'backup_alarm_v1',
      name: 'Réveil de secours',
      importance: AndroidImportance.MAX,
      lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
      sound: 'backup_alarm_android.ogg',
      audioAttributes: {
        usage: AndroidAudioUsage.ALARM,
        contentType: AndroidAudioContentType.SONIFICATION,
      },
      enableVibrate: true,
      vibrationPattern: [0, ...Array(180).fill(1000)],
    });
  });

  test('schedules nothing before the channel is configured', async () => {
    await expect(createAlarmScheduler().scheduleAlarm(ALARM, TEXT)).rejects.toThrow(
      'configureChannel must precede scheduleAlarm',
    );

    expect(getPendingRequests()).toEqual([]);
  });

  test('retries a failed channel creation when it schedules', async () => {
    const scheduler = createAlarmScheduler();
    rejectAfterCalls('setNotificationChannelAsync', 0);
    await expect(scheduler.configureChannel('Backup alarm')).rejects.toThrow('Refused');

    await scheduler.scheduleAlarm(ALARM, TEXT);

    expect(await getChannel()).toMatchObject({ name: 'Backup alarm' });
  });

  test('schedules nothing while channel creation fails', async () => {
    const scheduler = createAlarmScheduler();
    notificationsMock.setNotificationChannelAsync.mockRejectedValue(new Error('Refused'));
    await expect(scheduler.configureChannel('Backup alarm')).rejects.toThrow('Refused');

    await expect(scheduler.scheduleAlarm(ALARM, TEXT)).rejects.toThrow('Refused');

    expect(getPendingRequests()).toEqual([]);
  });

  test('schedules on Android 7, which has no channels', async () => {
    const scheduler = createAlarmScheduler();
    notificationsMock.setNotificationChannelAsync.mockResolvedValue(null);
    await scheduler.configureChannel('Backup alarm');

    await scheduler.scheduleAlarm(ALARM, TEXT);

    expect(getPendingRequests()).toHaveLength(1);
  });
}
