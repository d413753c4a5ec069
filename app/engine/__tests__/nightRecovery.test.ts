import { allowErrorLog } from 'dev/testing/consoleLog';
import { launchTestRuntime, startTestNight } from 'dev/testing/startTestNight';
import { flushPromises } from 'dev/testing/TestDevice';

async function relaunchAppAt(device, time) {
  device.killProcess();
  await device.advanceClockTo(time);
  return device.launchRuntime();
}

describe('a relaunch', () => {
  test('before the wake time resumes the sleep sound', async () => {
    const { device } = await startTestNight();

    await relaunchAppAt(device, '2027-02-09T03:00');

    expect(device.audioOutput.listAudibleSources()).toEqual(['midnightForest']);
  });

  test('during the ramp joins it at the elapsed time', async () => {
    const { device } = await startTestNight();

    await relaunchAppAt(device, '2027-02-09T07:10');

    expect(device.audioOutput.getVolume('dawnChorus')).toBeCloseTo(0.185, 3);
  });

  test('after the backup came due plays nothing', async () => {
    const { device } = await startTestNight();

    await relaunchAppAt(device, '2027-02-09T07:21');

    expect(device.audioOutput.players).toEqual([]);
  });

  test.each([
    ['08:20:00', false],
    ['08:20:01', true],
  ])('at %s after a confirmed warbler has isMissed %s', async (time, expectedIsMissed) => {
    const { device } = await startTestNight({ now: '2027-02-09T06:58' });
    await device.advanceClockTo('2027-02-09T07:20:30');

    const runtime = await relaunchAppAt(device, `2027-02-09T${time}`);

    expect(runtime.nightStore.getState().isMissed).toBe(expectedIsMissed);
  });

  test('12 hours after the wake time abandons the night', async () => {
    const { device } = await startTestNight();

    await relaunchAppAt(device, '2027-02-09T19:00');

    expect(await device.listNights()).toMatchObject([
      { state: 'abandoned', upAt: null, backupFired: true },
    ]);
  });
});

test('a night that rings for 12 hours is abandoned', async () => {
  const { device } = await startTestNight();
  await device.jumpClockTo('2027-02-09T18:59:58');

  await device.advanceClockTo('2027-02-09T19:00');

  expect(await device.listNights()).toMatchObject([{ state: 'abandoned' }]);
});

test.each([
  ['the foreground event', ({ lifecycle }) => lifecycle.setForeground(true)],
  [
    'a timer tick',
    ({ clock }) => {
      clock.hasRunningTimers = () => true;
      clock.setTime(clock.nowMs + 1000);
    },
  ],
])('an app that iOS suspended past the backup plays nothing on %s', async (_, resumeApp) => {
  allowErrorLog();
  const { device } = await startTestNight({ platform: 'ios' });
  device.lockScreen();
  device.audioOutput.startInterruption();
  await device.jumpClockTo('2027-02-09T07:40');
  device.audioOutput.endInterruption({ isPlaybackResumed: false });

  resumeApp(device);

  expect(device.audioOutput.players).toEqual([]);
});

describe('a change of the clock or the zone', () => {
  test('keeps the instant of an open night when the zone changes', async () => {
    const { device } = await startTestNight({ timeZone: 'Europe/Paris' });
    setTimeZone('Europe/London');
    device.lifecycle.setForeground(true);
    await device.jumpClockTo('2027-02-09T05:59Z');

    await device.advanceClockTo('2027-02-09T06:01Z');

    expect(await device.listNights()).toMatchObject([
      { ringStartAt: new Date('2027-02-09T06:00Z') },
    ]);
  });

  test('schedules the backup again when the clock is set back after the warbler', async () => {
    const { device } = await startTestNight({ now: '2027-02-09T06:58' });
    await device.advanceClockTo('2027-02-09T07:20:40');

    await device.jumpClockTo('2027-02-09T06:21');

    expect(device.alarmScheduler.getPendingTimes()).toEqual([new Date('2027-02-09T07:21')]);
  });

  test('starts the ramp on time after the clock was set back', async () => {
    const { device } = await startTestNight({ now: '2027-02-09T06:58' });
    await device.jumpClockTo('2027-02-09T06:50');

    await device.advanceClockTo('2027-02-09T07:01');

    expect(await device.listNights()).toMatchObject([
      { ringStartAt: new Date('2027-02-09T07:00') },
    ]);
  });
});

describe('when database writes do not succeed', () => {
  async function startUnsavedNight(writeMode) {
    allowErrorLog();
    const { device, runtime } = await launchTestRuntime({ now: '2027-02-09T06:50' });
    device.sqlStorage.writeMode = writeMode;
    runtime.nightStore.getState().startNight(null);
    await flushPromises();
    return { device, runtime };
  }

  describe.each(['failing', 'hanging'])('%s', (writeMode) => {
    test('the backup is scheduled', async () => {
      const { device } = await startUnsavedNight(writeMode);

      expect(device.alarmScheduler.getPendingTimes()).toEqual([new Date('2027-02-09T07:21')]);
    });

    test('the warbler plays on time', async () => {
      const { device } = await startUnsavedNight(writeMode);

      await device.advanceClockTo('2027-02-09T07:20');

      expect(device.audioOutput.listAudibleSources()).toContain('bushWarbler');
    });

    test('the warbler cancels the backup on a locked Android phone', async () => {
      const { device } = await startUnsavedNight(writeMode);
      device.lockScreen();

      await device.advanceClockTo('2027-02-09T07:20:30');

      expect(device.alarmScheduler.getPendingTimes()).toEqual([]);
    });

    test('completeNight cancels the backup within 2 s', async () => {
      const { device, runtime } = await startUnsavedNight(writeMode);

      runtime.nightStore.getState().completeNight();
      for (const second of ['01', '02']) await device.jumpClockTo(`2027-02-09T06:50:${second}`);

      expect(device.alarmScheduler.getPendingTimes()).toEqual([]);
    });
  });

  test('the night is written within a minute of recovery', async () => {
    const { device } = await startUnsavedNight('failing');
    device.sqlStorage.writeMode = 'normal';

    await device.advanceClockTo('2027-02-09T06:51');

    expect(await device.listNights()).toMatchObject([{ state: 'sleeping' }]);
  });

  test('a relaunch keeps the backup of the unsaved night', async () => {
    const { device } = await startUnsavedNight('failing');

    await relaunchAppAt(device, '2027-02-09T06:55');

    expect(device.alarmScheduler.getPendingTimes()).toEqual([new Date('2027-02-09T07:21')]);
  });

  test('a new night replaces the backup of the unsaved night', async () => {
    const { device } = await startUnsavedNight('failing');
    const runtime = await relaunchAppAt(device, '2027-02-09T06:55');
    runtime.settingsStore.getState().updateValues({ wakeTime: '08:00' });

    runtime.nightStore.getState().startNight(null);
    await flushPromises();

    expect(device.alarmScheduler.getPendingTimes()).toEqual([new Date('2027-02-09T08:21')]);
  });
});

test('an accelerometer that throws does not stop the ramp', async () => {
  allowErrorLog();
  const { device } = await startTestNight({
    prepareDevice: ({ accelerometer }) => {
      jest.spyOn(accelerometer, 'subscribe').mockImplementation(() => {
        throw new Error('No sensor');
      });
    },
  });

  await device.jumpClockTo('2027-02-09T07:10');

  expect(device.audioOutput.listAudibleSources()).toEqual(['dawnChorus']);
});
