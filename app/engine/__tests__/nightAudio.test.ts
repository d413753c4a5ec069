import { allowErrorLog } from 'dev/testing/consoleLog';
import { startTestNight } from 'dev/testing/startTestNight';
import { flushPromises } from 'dev/testing/TestDevice';

describe('the mix', () => {
  test('plays only the sleep sound, at the night volume, before the ramp', async () => {
    const { device } = await startTestNight({
      settings: { sleepSound: 'rainyNight', nightVolume: 0.4 },
    });

    expect(device.audioOutput.listAudibleSources()).toEqual(['rainyNight']);
    expect(device.audioOutput.getVolume('rainyNight')).toBe(0.4);
  });

  test.each([
    ['07:01:30', 0.15],
    ['07:03:00', 0],
  ])('fades the sleep sound at %s to %d', async (time, expectedVolume) => {
    const { device } = await startTestNight();

    await device.jumpClockTo(`2027-02-09T${time}`);

    expect(device.audioOutput.getVolume('midnightForest')).toBeCloseTo(expectedVolume);
  });

  test.each([
    ['07:20:05', 0.5],
    ['07:20:30', 1],
  ])('sets the wake sound at %s, around the warbler, to %d', async (time, expectedVolume) => {
    const { device } = await startTestNight({ now: '2027-02-09T06:58' });

    await device.advanceClockTo(`2027-02-09T${time}`);

    expect(device.audioOutput.getVolume('dawnChorus')).toBe(expectedVolume);
  });

  test('repeats the warbler every 60 s', async () => {
    const { device } = await startTestNight({ now: '2027-02-09T06:58' });

    await device.advanceClockTo('2027-02-09T07:22:30');

    expect(device.audioOutput.listStarts('bushWarbler').map(({ at }) => at)).toEqual([
      new Date('2027-02-09T07:20'),
      new Date('2027-02-09T07:21'),
      new Date('2027-02-09T07:22'),
    ]);
  });

  test('restores a volume that a media services reset has changed', async () => {
    const { device } = await startTestNight({ platform: 'ios' });
    device.audioOutput.players.forEach((player) => player.setVolume(1));

    await device.advanceClockTo('2027-02-08T23:00:01');

    expect(device.audioOutput.getVolume('midnightForest')).toBe(0.3);
  });

  test('releases every player when the night ends', async () => {
    const { device, runtime } = await startTestNight();
    await device.jumpClockTo('2027-02-09T07:20:05');

    runtime.nightStore.getState().completeNight();

    expect(device.audioOutput.players).toEqual([]);
  });
});

describe('a call on a locked iPhone', () => {
  async function startCallAt(time) {
    const { device } = await startTestNight({ platform: 'ios' });
    device.lockScreen();
    await device.jumpClockTo(`2027-02-09T${time}`);
    device.audioOutput.startInterruption();
    allowErrorLog();
    return device;
  }

  test('is followed by the sleep sound', async () => {
    const device = await startCallAt('02:10');
    await device.advanceClockTo('2027-02-09T02:15');

    device.audioOutput.endInterruption({ isPlaybackResumed: false });
    device.lifecycle.setForeground(true);

    expect(device.audioOutput.getVolume('midnightForest')).toBe(0.3);
  });

  test('does not delay the ramp once playback has resumed', async () => {
    const device = await startCallAt('02:10');
    await device.advanceClockTo('2027-02-09T02:15');
    device.audioOutput.endInterruption({ isPlaybackResumed: true });

    await device.advanceClockTo('2027-02-09T07:01');

    expect(device.audioOutput.listStarts('dawnChorus')).toEqual([
      { at: new Date('2027-02-09T07:00'), volume: 0.01 },
    ]);
  });

  test('leaves the backup to ring when playback never resumes', async () => {
    const device = await startCallAt('02:10');

    await device.jumpClockTo('2027-02-09T07:22');

    expect(device.alarmScheduler.getFiredTimes()).toEqual([new Date('2027-02-09T07:21')]);
  });

  test('from 06:58 to 07:12 is followed by the wake sound at 0.286', async () => {
    const device = await startCallAt('06:58');
    await device.advanceClockTo('2027-02-09T07:12');

    device.audioOutput.endInterruption({ isPlaybackResumed: true });
    await flushPromises();

    expect(device.audioOutput.getVolume('dawnChorus')).toBeCloseTo(0.286, 3);
  });

  test('from 06:58 to 07:12 does not move the warbler', async () => {
    const device = await startCallAt('06:58');
    await device.advanceClockTo('2027-02-09T07:12');
    device.audioOutput.endInterruption({ isPlaybackResumed: true });

    await device.advanceClockTo('2027-02-09T07:20:30');

    expect(device.audioOutput.listStarts('bushWarbler')).toEqual([
      { at: new Date('2027-02-09T07:20'), volume: 1 },
    ]);
  });

  test('that interrupts the warbler and lasts past 07:21 leaves the backup to ring', async () => {
    const device = await startCallAt('07:20:05');

    await device.advanceClockTo('2027-02-09T07:22');

    expect(device.alarmScheduler.getFiredTimes()).toEqual([new Date('2027-02-09T07:21')]);
  });
});

describe('lock-screen controls', () => {
  test.each([
    ['android', ['keepAlive']],
    ['ios', []],
  ])('on %s are held by %j', async (platform, expectedSources) => {
    const { device } = await startTestNight({ platform });
    await device.jumpClockTo('2027-02-09T07:01');

    const holders = device.audioOutput.players.filter((player) => player.options.lockScreenText);

    expect(holders.map((player) => player.sourceName)).toEqual(expectedSources);
  });

  async function pauseLockedNight() {
    const night = await startTestNight({ platform: 'android', now: '2027-02-09T06:50' });
    night.device.lockScreen();
    night.device.audioOutput.pressLockScreenPause();
    await flushPromises();
    return night;
  }

  test('mute the sleep sound on Pause', async () => {
    const { device } = await pauseLockedNight();

    expect(device.audioOutput.listAudibleSources()).toEqual([]);
  });

  test('let the user resume the muted sleep sound', async () => {
    const { device, runtime } = await pauseLockedNight();

    runtime.nightStore.getState().unmuteSleepSound();

    expect(device.audioOutput.listAudibleSources()).toEqual(['midnightForest']);
  });

  test('do not stop the ramp after two presses of Pause within a second', async () => {
    const { device } = await pauseLockedNight();
    device.audioOutput.pressLockScreenPause();

    await device.advanceClockTo('2027-02-09T07:00');

    expect(device.audioOutput.listAudibleSources()).toEqual(['dawnChorus']);
  });
});

describe('a sound that fails to load', () => {
  async function startNightWithFailure(...failingSources) {
    allowErrorLog();
    const night = await startTestNight({
      now: '2027-02-09T06:58',
      prepareDevice: ({ audioOutput }) => (audioOutput.failingSources = failingSources),
    });
    night.device.lockScreen();
    return night;
  }

  test('is replaced by another wake sound', async () => {
    const { device } = await startNightWithFailure('dawnChorus');

    await device.advanceClockTo('2027-02-09T07:00:01');

    expect(device.audioOutput.listAudibleSources()).toContain('springForest');
  });

  test('is replaced by another sleep sound', async () => {
    const { device } = await startNightWithFailure('midnightForest');

    await device.advanceClockTo('2027-02-09T06:58:01');

    expect(device.audioOutput.listAudibleSources()).toEqual(['rainyNight']);
  });

  test('does not stop the ramp when it is the keep-alive loop', async () => {
    const { device } = await startNightWithFailure('keepAlive');

    await device.advanceClockTo('2027-02-09T07:10');

    expect(device.audioOutput.getVolume('dawnChorus')).toBeCloseTo(0.185, 3);
  });

  test('leaves the backup to ring when it is the warbler', async () => {
    const { device } = await startNightWithFailure('bushWarbler');

    await device.advanceClockTo('2027-02-09T07:22');

    expect(device.alarmScheduler.getFiredTimes()).toEqual([new Date('2027-02-09T07:21')]);
  });

  test('is reported when no sleep sound loads', async () => {
    const { device, runtime } = await startNightWithFailure(
      'midnightForest',
      'rainyNight',
      'bellCrickets',
    );

    await device.advanceClockTo('2027-02-09T06:58:10');

    expect(runtime.nightStore.getState().hasAudioFailure).toBe(true);
  });
});

test('the ramp starts after the only player of a locked phone has failed twice', async () => {
  allowErrorLog();
  const { device } = await startTestNight({ settings: { sleepTimerMinutes: 30 } });
  device.lockScreen();
  for (const time of ['2027-02-09T01:00', '2027-02-09T04:00']) {
    await device.jumpClockTo(time);
    device.audioOutput.players.forEach((player) => player.failPlayback('Decoder error'));
  }

  await device.jumpClockTo('2027-02-09T07:10');

  expect(device.audioOutput.listAudibleSources()).toEqual(['dawnChorus']);
});
