import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';

import { renderApp, renderRinging } from 'dev/testing/renderApp';

test.each([
  ['Back', () => DeviceEventEmitter.emit('hardwareBackPress')],
  ['lock-screen Pause', ({ audioOutput }) => audioOutput.pressLockScreenPause()],
  [
    'the notification shade',
    ({ lifecycle }) => [false, true].forEach((state) => lifecycle.setForeground(state)),
  ],
  [
    'rotation',
    () => {
      const window = Dimensions.get('window');
      Dimensions.set({ window: { ...window, width: 844, height: 390 } });
    },
  ],
])('the wake sound continues after %s', async (_, interruptApp) => {
  const app = await renderRinging('07:05');

  await app.runAction(() => interruptApp(app.device));

  expect(app.device.audioOutput.listAudibleSources()).toEqual(['dawnChorus']);
  expect(await app.device.listNights()).toMatchObject([{ state: 'ringing', upAt: null }]);
});

describe('"Five more minutes"', () => {
  async function snoozeAlarmAt(time) {
    const app = await renderRinging(time);
    await app.pressButton('Five more minutes');
    return app;
  }

  test.each([
    ['07:14:59', 0],
    ['07:15:30', 0.267],
    ['07:16:00', 0.577],
  ])('at 07:10 gives a volume at %s of %d', async (time, expectedVolume) => {
    const app = await snoozeAlarmAt('07:10');

    await app.advanceClockTo(`2027-02-09T${time}`);

    expect(app.device.audioOutput.getVolume('dawnChorus')).toBeCloseTo(expectedVolume, 3);
  });

  test.each([
    ['07:10:00', '07:21:00'],
    ['07:18:00', '07:26:00'],
    ['07:20:30', '07:28:30'],
  ])('at %s sets the backup for %s', async (time, expectedTime) => {
    const app = await snoozeAlarmAt(time);

    expect(app.device.alarmScheduler.getPendingTimes()).toEqual([
      new Date(`2027-02-09T${expectedTime}`),
    ]);
  });

  test('cancels its backup when the warbler has sounded again', async () => {
    const app = await snoozeAlarmAt('07:20:30');

    await app.advanceClockTo('2027-02-09T07:27');

    expect(app.device.alarmScheduler.getPendingTimes()).toEqual([]);
  });

  test('continues after a relaunch', async () => {
    const app = await snoozeAlarmAt('07:20:30');
    app.killApp();
    await app.jumpClockTo('2027-02-09T07:23');

    await app.relaunchApp();

    expect(screen.getByText('The birds return in 2 min 30 s')).toBeOnTheScreen();
  });
});

describe('"I’m up"', () => {
  test('stores the get-up time', async () => {
    const app = await renderRinging('07:08');

    await app.pressButton('I’m up');

    expect(await app.device.listNights()).toMatchObject([
      { state: 'done', upAt: new Date('2027-02-09T07:08') },
    ]);
  });

  test.each([
    ['07:05', 0.3],
    ['07:15', 0.492],
  ])('at %s can continue the wake sound at %d', async (time, expectedVolume) => {
    const app = await renderRinging(time);
    await app.pressButton('I’m up');

    await app.pressButton('Keep morning birds playing');

    expect(app.device.audioOutput.getVolume('dawnChorus')).toBeCloseTo(expectedVolume, 3);
  });

  test('leads to Home when the app is next opened in the evening', async () => {
    const app = await renderRinging('07:08');
    await app.pressButton('I’m up');
    await app.lockScreen();
    await app.jumpClockTo('2027-02-09T23:00');

    await app.unlockScreen();

    expect(screen.getByRole('button', { name: 'Good night' })).toBeOnTheScreen();
  });

  test('leads from the Player to the summary', async () => {
    const app = await renderRinging('07:08');
    await app.pressButton('I’m up');
    await app.pressButton('Keep morning birds playing');

    await app.pressButton('Close');

    expect(screen.getByText('8 min')).toBeOnTheScreen();
  });
});

describe('the Player', () => {
  test('loops while the phone is locked', async () => {
    const app = await renderApp();
    await app.pressButton('Morning birds');
    await app.lockScreen();

    await app.advanceClockTo('2027-02-08T23:10');

    expect(app.device.audioOutput.listAudibleSources()).toEqual(['dawnChorus']);
  });

  test('offers Play after lock-screen Pause', async () => {
    const app = await renderApp();
    await app.pressButton('Morning birds');

    await app.runAction(() => app.device.audioOutput.pressLockScreenPause());

    expect(screen.getByRole('button', { name: 'Play Dawn chorus' })).toBeOnTheScreen();
  });

  test('stops when it is closed', async () => {
    const app = await renderApp();
    await app.pressButton('Morning birds');

    await app.pressButton('Close');

    expect(app.device.audioOutput.players).toEqual([]);
  });
});
