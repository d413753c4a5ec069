import { allowErrorLog } from 'dev/testing/consoleLog';
import { launchTestRuntime, startTestNight } from 'dev/testing/startTestNight';
import { flushPromises } from 'dev/testing/TestDevice';

const settings = { backupDays: [1, 2, 3, 4, 5] };
const TUESDAY_ALARM_AT = new Date('2027-02-09T07:00Z');
const WEDNESDAY_ALARM_AT = new Date('2027-02-10T07:00Z');

function getNextAlarmAt(device) {
  return device.alarmScheduler.getPendingTimes()[0];
}

test.each([
  ['ios', 8],
  ['android', 30],
])('a launch on %s schedules %d weekday alarms', async (platform, expectedCount) => {
  const { device } = await launchTestRuntime({ platform, settings });

  expect(device.alarmScheduler.getPendingTimes()).toHaveLength(expectedCount);
});

test('a new wake time and three relaunches leave one alarm per date, at the new time', async () => {
  const { device, runtime } = await launchTestRuntime({ platform: 'ios', settings });
  runtime.settingsStore.getState().updateValues({ wakeTime: '08:00' });
  await flushPromises();

  for (let launchCount = 0; launchCount < 3; launchCount += 1) await device.launchRuntime();

  const expectedDays = ['09', '10', '11', '12', '15', '16', '17', '18'];
  expect(device.alarmScheduler.getPendingTimes()).toEqual(
    expectedDays.map((day) => new Date(`2027-02-${day}T08:00`)),
  );
});

test('a return to the foreground in another zone moves every alarm to 07:00 there', async () => {
  const { device } = await launchTestRuntime({ timeZone: 'Europe/Paris', settings });
  setTimeZone('Europe/London');

  device.lifecycle.setForeground(true);
  await flushPromises();

  const utcHours = device.alarmScheduler.getPendingTimes().map((at) => at.getUTCHours());
  expect(utcHours).toEqual(Array(30).fill(7));
});

test('a return to the foreground without a change schedules nothing', async () => {
  const { device } = await launchTestRuntime({ settings });
  const scheduleAlarm = jest.spyOn(device.alarmScheduler, 'scheduleAlarm');

  device.lifecycle.setForeground(true);
  await flushPromises();

  expect(scheduleAlarm).not.toHaveBeenCalled();
});

test('a cold start reschedules the alarms that a force stop has removed', async () => {
  const { device } = await launchTestRuntime({ settings });
  device.killProcess();
  device.alarmScheduler.markAlarmsStale();

  await device.launchRuntime();

  expect(device.alarmScheduler.getPendingTimes()).toHaveLength(30);
});

test('a launch does not cancel a ringing alarm', async () => {
  const { device } = await launchTestRuntime({ settings });
  device.killProcess();
  await device.advanceClockTo('2027-02-09T07:01');

  await device.launchRuntime();

  expect(device.alarmScheduler.listAlarms('delivered')).toHaveLength(1);
});

describe('an open night', () => {
  test.each([
    ['03:00:00', false],
    ['03:00:01', true],
  ])('started at %s keeps the weekday alarm: %s', async (time, expectedIsKept) => {
    const { device } = await startTestNight({ now: `2027-02-09T${time}`, settings });

    expect(getNextAlarmAt(device).getTime() === TUESDAY_ALARM_AT.getTime()).toBe(expectedIsKept);
  });

  test('whose backup is refused keeps the weekday alarm', async () => {
    allowErrorLog();
    const { device, runtime } = await launchTestRuntime({ settings });
    device.alarmScheduler.isSchedulingRefused = true;

    runtime.nightStore.getState().startNight(null);
    await flushPromises();

    expect(getNextAlarmAt(device)).toEqual(TUESDAY_ALARM_AT);
  });

  test('restores the weekday alarm when it is cancelled', async () => {
    const { device, runtime } = await startTestNight({ settings });

    runtime.nightStore.getState().cancelNight();
    await flushPromises();

    expect(getNextAlarmAt(device)).toEqual(TUESDAY_ALARM_AT);
  });
});

describe('completeNight', () => {
  async function completeNightAt(time, wakeTime = '07:00') {
    const { device, runtime } = await startTestNight({ settings: { ...settings, wakeTime } });
    await device.jumpClockTo(`2027-02-09T${time}`);
    runtime.nightStore.getState().completeNight();
    await flushPromises();
    return { device, runtime };
  }

  test.each(['03:00', '06:30', '07:08'])(
    'at %s leaves no alarm that day after a relaunch',
    async (time) => {
      const { device } = await completeNightAt(time);

      await device.launchRuntime();

      expect(getNextAlarmAt(device)).toEqual(WEDNESDAY_ALARM_AT);
    },
  );

  test('leaves no alarm that day after a later wake time is set', async () => {
    const { device, runtime } = await completeNightAt('07:08');

    runtime.settingsStore.getState().updateValues({ wakeTime: '09:00' });
    await flushPromises();

    expect(getNextAlarmAt(device)).toEqual(new Date('2027-02-10T09:00'));
  });

  test('before 03:00 restores an alarm that is more than 3 hours away', async () => {
    const { device } = await completeNightAt('02:00');

    expect(getNextAlarmAt(device)).toEqual(TUESDAY_ALARM_AT);
  });

  test('before 03:00 dismisses an alarm that is due within 3 hours', async () => {
    const { device } = await completeNightAt('02:00', '05:00');

    expect(getNextAlarmAt(device)).toEqual(new Date('2027-02-10T05:00'));
  });

  test('of a nap leaves the weekday alarm', async () => {
    const { device, runtime } = await launchTestRuntime({ now: '2027-02-09T05:00', settings });
    runtime.nightStore.getState().startNight(15);
    await device.jumpClockTo('2027-02-09T05:20');

    runtime.nightStore.getState().completeNight();
    await flushPromises();

    expect(getNextAlarmAt(device)).toEqual(TUESDAY_ALARM_AT);
  });
});

describe('a wake time that daylight saving repeats', () => {
  async function ringAlarmInNewYork() {
    const night = await startTestNight({
      timeZone: 'America/New_York',
      now: '2027-11-06T23:00',
      settings: { wakeTime: '01:30', backupDays: [0] },
    });
    await night.device.advanceClockTo('2027-11-07T05:35Z');
    return night;
  }

  test('starts the ramp at its first occurrence', async () => {
    const { device } = await ringAlarmInNewYork();

    expect(await device.listNights()).toMatchObject([
      { ringStartAt: new Date('2027-11-07T05:30Z') },
    ]);
  });

  test('rings nothing at its second occurrence', async () => {
    const { device, runtime } = await ringAlarmInNewYork();
    runtime.nightStore.getState().completeNight();

    await device.advanceClockTo('2027-11-07T08:00Z');

    expect(device.alarmScheduler.getFiredTimes()).toEqual([]);
  });
});

test('getting up just before midnight dismisses an alarm that is due just after it', async () => {
  const { device, runtime } = await startTestNight({
    settings: { ...settings, wakeTime: '00:30' },
  });

  runtime.nightStore.getState().completeNight();
  await flushPromises();

  expect(getNextAlarmAt(device)).toEqual(new Date('2027-02-10T00:30'));
});

test('a date that was dismissed in Tokyo rings again across the date line', async () => {
  const { device, runtime } = await startTestNight({ timeZone: 'Asia/Tokyo', settings });
  await device.jumpClockTo('2027-02-09T07:10');
  runtime.nightStore.getState().completeNight();
  await device.jumpClockTo('2027-02-09T18:30');
  setTimeZone('Pacific/Honolulu');

  await device.launchRuntime();

  expect(getNextAlarmAt(device)).toEqual(new Date('2027-02-09T07:00-10:00'));
});

test('a scheduler call that hangs does not block later changes', async () => {
  allowErrorLog();
  const { device, runtime } = await launchTestRuntime({ settings });
  jest
    .spyOn(device.alarmScheduler, 'getFiredAlarmsSince')
    .mockReturnValueOnce(new Promise(() => {}));
  device.lifecycle.setForeground(true);
  runtime.nightStore.getState().startNight(null);

  await device.advanceClockTo('2027-02-08T23:00:20');

  expect(getNextAlarmAt(device)).toEqual(new Date('2027-02-09T07:21'));
});
