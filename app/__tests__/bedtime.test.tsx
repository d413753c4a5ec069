import { screen } from '@testing-library/react-native';

import { loadSettings } from 'app/db/settings';
import { allowErrorLog } from 'dev/testing/consoleLog';
import { renderNight } from 'dev/testing/renderApp';

describe('"Good night" warns', () => {
  const PROBLEMS = [
    [
      'The backup alarm can’t ring',
      ({ alarmScheduler }) => (alarmScheduler.permission = 'blocked'),
    ],
    ['Media volume is off', ({ deviceStatus }) => (deviceStatus.mediaVolume = 0)],
    ['Media volume is only 25%', ({ deviceStatus }) => (deviceStatus.mediaVolume = 0.25)],
    ['Silent mode is on', ({ deviceStatus }) => (deviceStatus.isSilentMode = true)],
    ['The birds are 17 h away', ({ clock }) => clock.setTime(Date.parse('2027-02-08T14:00'))],
  ];

  test.each(PROBLEMS)('"%s"', async (expectedText, prepareDevice) => {
    await renderNight({ prepareDevice });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('without blocking the night', async () => {
    const app = await renderNight({
      prepareDevice: (device) => PROBLEMS.forEach(([, applyProblem]) => applyProblem(device)),
    });

    await app.pressButton('Start anyway');

    expect(await app.device.listNights()).toMatchObject([{ state: 'sleeping' }]);
  });

  test('until the problem is fixed', async () => {
    const app = await renderNight({
      prepareDevice: ({ deviceStatus }) => (deviceStatus.mediaVolume = 0),
    });
    app.device.deviceStatus.mediaVolume = 0.8;

    await app.jumpClockTo('2027-02-08T23:00:01');

    expect(screen.getByText('All set')).toBeOnTheScreen();
  });

  test('after 03:00 with a button that dismisses the weekday alarm', async () => {
    const app = await renderNight({ now: '2027-02-09T03:30', settings: { backupDays: [2] } });

    await app.pressButton('Turn off for today');

    expect(app.device.alarmScheduler.getPendingTimes()[0]).toEqual(new Date('2027-02-16T07:00'));
  });
});

describe('Night mode shows', () => {
  test.each([
    ['Battery is low, at 15%', { battery: { level: 0.15, isCharging: false } }],
    ['Not charging, battery at 90%', { battery: { level: 0.9, isCharging: false } }],
    ['Media volume is only 10%', { mediaVolume: 0.1 }],
  ])('"%s"', async (expectedText, statusChanges) => {
    const app = await renderNight();
    Object.assign(app.device.deviceStatus, statusChanges);

    await app.jumpClockTo('2027-02-08T23:00:01');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('that the OS refused the backup', async () => {
    allowErrorLog();

    await renderNight({
      prepareDevice: ({ alarmScheduler }) => (alarmScheduler.isSchedulingRefused = true),
    });

    expect(screen.getByText('No backup alarm. Don’t close the app')).toBeOnTheScreen();
  });

  test('that the permission was revoked during the night', async () => {
    const app = await renderNight();
    await app.lockScreen();
    app.device.alarmScheduler.permission = 'blocked';

    await app.unlockScreen();

    expect(screen.getByText(/^No backup alarm/)).toBeOnTheScreen();
  });
});

describe('the first "Good night"', () => {
  function renderFirstNight(permissionResponse) {
    return renderNight({
      flags: { hasAskedCapture: false },
      prepareDevice: ({ alarmScheduler, microphone }) => {
        Object.assign(alarmScheduler, { permission: 'undetermined', permissionResponse });
        microphone.permissionResponse = permissionResponse;
      },
    });
  }

  test('explains before it asks for notifications', async () => {
    const app = await renderFirstNight('granted');

    expect(screen.getByText(/^Allow notifications, and/)).toBeOnTheScreen();
    expect(app.device.alarmScheduler.permission).toBe('undetermined');
  });

  test.each([
    ['Keep night sounds', true],
    ['Not now', false],
  ])('after "%s" records: %s', async (answer, expectedIsRecording) => {
    const app = await renderFirstNight('granted');
    await app.pressButton('Continue');

    await app.pressButton(answer);

    expect(app.device.microphone.isRecording()).toBe(expectedIsRecording);
  });

  test('starts with capture off when every permission is refused', async () => {
    const app = await renderFirstNight('denied');
    await app.pressButton('Continue');
    await app.pressButton('Keep night sounds');

    await app.pressButton('Start anyway');

    expect(await app.device.listNights()).toMatchObject([{ state: 'sleeping' }]);
    expect(await loadSettings(app.device.database)).toMatchObject({ captureEnabled: false });
  });
});
