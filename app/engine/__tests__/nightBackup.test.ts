import { allowErrorLog } from 'dev/testing/consoleLog';
import { launchTestRuntime, startTestNight } from 'dev/testing/startTestNight';
import { flushPromises } from 'dev/testing/TestDevice';

const BACKUP_AT = new Date('2027-02-09T07:21Z');

describe('the backup stays after the warbler', () => {
  test.each([0, null])('when media volume was %s at the ramp start', async (mediaVolume) => {
    const { device } = await startTestNight({ now: '2027-02-09T06:58' });
    device.deviceStatus.mediaVolume = mediaVolume;
    await device.advanceClockTo('2027-02-09T07:01');
    device.deviceStatus.mediaVolume = 0.8;

    await device.advanceClockTo('2027-02-09T07:20:30');

    expect(device.alarmScheduler.getPendingTimes()).toEqual([BACKUP_AT]);
  });

  test('when media volume was 0 for part of the warbler', async () => {
    const { device } = await startTestNight({ now: '2027-02-09T06:58' });
    await device.advanceClockTo('2027-02-09T07:20:05');
    device.deviceStatus.mediaVolume = 0;
    await device.advanceClockTo('2027-02-09T07:20:07');
    device.deviceStatus.mediaVolume = 0.8;

    await device.advanceClockTo('2027-02-09T07:20:30');

    expect(device.alarmScheduler.getPendingTimes()).toEqual([BACKUP_AT]);
  });

  test('when reading the media volume rejects', async () => {
    allowErrorLog();
    const { device } = await startTestNight({ now: '2027-02-09T06:58' });
    jest.spyOn(device.deviceStatus, 'getMediaVolume').mockRejectedValue(new Error('unavailable'));

    await device.advanceClockTo('2027-02-09T07:20:30');

    expect(device.alarmScheduler.getPendingTimes()).toEqual([BACKUP_AT]);
  });
});

test('the backup stays until the warbler has finished', async () => {
  const { device } = await startTestNight({ now: '2027-02-09T06:58' });

  await device.advanceClockTo('2027-02-09T07:20:10');

  expect(device.alarmScheduler.getPendingTimes()).toEqual([BACKUP_AT]);
});

test('a ringing backup is not stopped by a later warbler', async () => {
  const { device } = await startTestNight({ now: '2027-02-09T06:58' });
  await device.advanceClockTo('2027-02-09T07:19');
  device.deviceStatus.mediaVolume = 0;
  await device.advanceClockTo('2027-02-09T07:20:50');
  device.deviceStatus.mediaVolume = 0.8;

  await device.advanceClockTo('2027-02-09T07:22:30');

  expect(device.alarmScheduler.listAlarms('delivered')).toHaveLength(1);
});

describe('when the OS does not schedule the backup', () => {
  test('the night still rings', async () => {
    allowErrorLog();
    const { device } = await startTestNight({
      prepareDevice: ({ alarmScheduler }) => (alarmScheduler.isSchedulingRefused = true),
    });

    await device.jumpClockTo('2027-02-09T07:10');

    expect(device.audioOutput.listAudibleSources()).toEqual(['dawnChorus']);
  });

  test('scheduling is retried within a minute', async () => {
    allowErrorLog();
    const { device } = await startTestNight({
      prepareDevice: ({ alarmScheduler }) => (alarmScheduler.isSchedulingRefused = true),
    });
    device.lockScreen();
    device.alarmScheduler.isSchedulingRefused = false;

    await device.advanceClockTo('2027-02-08T23:01');

    expect(device.alarmScheduler.getPendingTimes()).toEqual([BACKUP_AT]);
  });

  test('a scheduler that hangs is recorded as a failure', async () => {
    const { device, runtime } = await launchTestRuntime();
    jest.spyOn(device.alarmScheduler, 'scheduleAlarm').mockReturnValue(new Promise(() => {}));
    runtime.nightStore.getState().startNight(null);

    await device.advanceClockTo('2027-02-08T23:00:10');

    expect(await device.listNights()).toMatchObject([{ backupState: 'failed' }]);
  });

  test('a successful retry replaces the old backup of a resumed night', async () => {
    allowErrorLog();
    const { device } = await startTestNight();
    const runtime = await device.launchRuntime();
    device.alarmScheduler.isSchedulingRefused = true;
    runtime.nightStore.getState().changeWakeTime('08:00');
    await flushPromises();
    device.alarmScheduler.isSchedulingRefused = false;

    await device.advanceClockTo('2027-02-08T23:01');

    expect(device.alarmScheduler.getPendingTimes()).toEqual([new Date('2027-02-09T08:21')]);
  });

  test('a changed wake time keeps the old backup', async () => {
    allowErrorLog();
    const { device, runtime } = await startTestNight();
    device.alarmScheduler.isSchedulingRefused = true;

    runtime.nightStore.getState().changeWakeTime('08:00');
    await flushPromises();

    expect(device.alarmScheduler.getPendingTimes()).toEqual([BACKUP_AT]);
  });
});

test('a backup that was scheduled without permission rings once permission returns', async () => {
  const { device } = await startTestNight({
    prepareDevice: ({ alarmScheduler }) => (alarmScheduler.permission = 'blocked'),
  });
  device.killProcess();
  device.alarmScheduler.permission = 'granted';

  await device.advanceClockTo('2027-02-09T07:22');

  expect(device.alarmScheduler.getFiredTimes()).toEqual([BACKUP_AT]);
});

test.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10])(
  'a crash after %d calls of a wake time change leaves a backup',
  async (callCount) => {
    const { device, runtime } = await startTestNight();
    device.process.remainingCallCount = callCount;

    runtime.nightStore.getState().changeWakeTime('08:00');
    await flushPromises();

    expect(device.alarmScheduler.getPendingTimes()).not.toEqual([]);
  },
);

test('a cold start reschedules a backup that a force stop has removed', async () => {
  const { device } = await startTestNight();
  device.killProcess();
  device.alarmScheduler.markAlarmsStale();

  await device.launchRuntime();

  expect(device.alarmScheduler.getPendingTimes()).toEqual([BACKUP_AT]);
});
