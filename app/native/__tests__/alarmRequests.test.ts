import { Platform } from 'react-native';

import { createNightAlarm, createTestAlarm, createWeekdayAlarm } from 'app/domain/alarm';
import { buildAlarmRequests, parseAlarmNotification } from 'app/native/alarmRequests';

jest.mock(
  'expo-notifications',
  () => jest.requireActual('./expoNotificationsMock').notificationsMock,
);

const TEXT = { title: 'Backup alarm', body: 'Tap to stop' };
const FIRE_AT = new Date('2027-02-09T07:21Z');
const NIGHT_ALARM = createNightAlarm('n1', FIRE_AT);
const NIGHT_DATA = {
  id: NIGHT_ALARM.id,
  kind: 'night',
  fireAt: '2027-02-09T07:21:00.000Z',
  chainIndex: 0,
};

function buildTriggers(alarm) {
  return buildAlarmRequests(alarm, TEXT).map(({ trigger }) => trigger);
}

function createDateTrigger(timestamp) {
  return { type: 'date', date: Date.parse(timestamp) };
}

test('builds one notification for a test alarm', () => {
  expect(buildTriggers(createTestAlarm(FIRE_AT))).toMatchObject([
    createDateTrigger('2027-02-09T07:21Z'),
  ]);
});

test('parses the alarm from content.data', () => {
  expect(parseAlarmNotification({ content: { data: NIGHT_DATA } })).toEqual({
    alarm: NIGHT_ALARM,
    chainIndex: 0,
  });
});

test.each([
  ['no data', null],
  ['no id', { ...NIGHT_DATA, id: undefined }],
  ['an unknown kind', { ...NIGHT_DATA, kind: 'reminder' }],
  ['a fireAt that is not a timestamp', { ...NIGHT_DATA, fireAt: '07:21' }],
  ['a chainIndex out of range', { ...NIGHT_DATA, chainIndex: 6 }],
])('parses a notification with %s as null', (_description, data) => {
  expect(parseAlarmNotification({ content: { data } })).toBeNull();
});

if (Platform.OS === 'ios') {
  test('makes all six notifications Time Sensitive, with the alarm sound', () => {
    expect(buildAlarmRequests(NIGHT_ALARM, TEXT).map(({ content }) => content)).toEqual(
      [0, 1, 2, 3, 4, 5].map((chainIndex) => ({
        ...TEXT,
        sound: 'backup_alarm_ios.wav',
        interruptionLevel: 'timeSensitive',
        data: { ...NIGHT_DATA, chainIndex },
      })),
    );
  });

  test('uses absolute instants 30 s apart for a night alarm', () => {
    expect(buildTriggers(NIGHT_ALARM)).toEqual([
      createDateTrigger('2027-02-09T07:21:00Z'),
      createDateTrigger('2027-02-09T07:21:30Z'),
      createDateTrigger('2027-02-09T07:22:00Z'),
      createDateTrigger('2027-02-09T07:22:30Z'),
      createDateTrigger('2027-02-09T07:23:00Z'),
      createDateTrigger('2027-02-09T07:23:30Z'),
    ]);
  });

  test('rounds a fractional second up', () => {
    const alarm = createTestAlarm(new Date('2027-02-09T07:21:00.200Z'));

    expect(buildTriggers(alarm)).toEqual([createDateTrigger('2027-02-09T07:21:01Z')]);
  });

  test('uses local calendar triggers without a year or zone for a weekday alarm', () => {
    setTimeZone('Asia/Tokyo');
    const alarm = createWeekdayAlarm('2027-12-31', new Date('2027-12-31T23:59+09:00'));

    expect(buildTriggers(alarm).slice(0, 3)).toEqual([
      { type: 'calendar', repeats: false, month: 12, day: 31, hour: 23, minute: 59, second: 0 },
      { type: 'calendar', repeats: false, month: 12, day: 31, hour: 23, minute: 59, second: 30 },
      { type: 'calendar', repeats: false, month: 1, day: 1, hour: 0, minute: 0, second: 0 },
    ]);
  });

  test('uses instants for the part of a weekday chain that runs into a repeated hour', () => {
    setTimeZone('America/New_York');
    const alarm = createWeekdayAlarm('2027-11-07', new Date('2027-11-07T01:59-04:00'));

    expect(buildTriggers(alarm).slice(1, 3)).toMatchObject([
      { type: 'calendar', hour: 1, minute: 59, second: 30 },
      createDateTrigger('2027-11-07T01:00-05:00'),
    ]);
  });
}

if (Platform.OS === 'android') {
  test.each([NIGHT_ALARM, createWeekdayAlarm('2027-02-09', FIRE_AT)])(
    'builds one date trigger on the alarm channel for a $kind alarm',
    (alarm) => {
      expect(buildTriggers(alarm)).toEqual([
        { ...createDateTrigger('2027-02-09T07:21Z'), channelId: 'backup_alarm_v1' },
      ]);
    },
  );

  test('repeats the sound, vibration and priority in the content', () => {
    expect(buildAlarmRequests(NIGHT_ALARM, TEXT)[0].content).toEqual({
      ...TEXT,
      sound: 'backup_alarm_android.ogg',
      vibrate: [0, ...Array(180).fill(1000)],
      priority: 'max',
      data: NIGHT_DATA,
    });
  });
}
