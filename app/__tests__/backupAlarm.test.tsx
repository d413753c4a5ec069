import { screen } from '@testing-library/react-native';

import { allowErrorLog } from 'dev/testing/consoleLog';
import { renderApp, renderNight } from 'dev/testing/renderApp';

const BACKUP_ON_TUESDAY = { backupDays: [2] };

describe('after a force-quit during the night', () => {
  async function ringBackup(settings) {
    const app = await renderNight({ settings });
    app.killApp();
    await app.jumpClockTo('2027-02-09T07:22');
    return app;
  }

  test.each([
    ['gentle', '07:21'],
    ['quicker', '07:16'],
  ])('the backup of the %s style rings at %s', async (style, expectedTime) => {
    const app = await ringBackup({ style });

    expect(app.device.alarmScheduler.getFiredTimes()).toEqual([
      new Date(`2027-02-09T${expectedTime}`),
    ]);
  });

  test('one tap on the notification stops the backup', async () => {
    const app = await ringBackup();
    app.device.alarmScheduler.tapNotification();

    await app.relaunchApp();

    expect(app.device.alarmScheduler.records).toEqual([]);
  });

  test('the app says what happened', async () => {
    const app = await ringBackup();

    await app.relaunchApp();

    expect(screen.getByText(/the backup took over at 7:21/)).toBeOnTheScreen();
  });

  test('one button stops the backup when the app is opened from its icon', async () => {
    const app = await ringBackup();
    await app.relaunchApp();

    await app.pressButton('I’m up now');

    expect(app.device.alarmScheduler.records).toEqual([]);
  });

  test('the next launch sets backupFired although the notification was cleared', async () => {
    const app = await ringBackup({ style: 'quicker' });
    app.device.alarmScheduler.clearNotifications();

    await app.relaunchApp();

    expect(await app.device.listNights()).toMatchObject([{ backupFired: true }]);
  });

  test('an earlier get-up time can be entered', async () => {
    const app = await ringBackup();
    await app.jumpClockTo('2027-02-09T12:00');
    await app.relaunchApp();
    await app.pressButton('I got up earlier');
    await app.submitTime('7:30');

    expect(await app.device.listNights()).toMatchObject([
      { state: 'done', upAt: new Date('2027-02-09T07:30') },
    ]);
  });
});

describe('when the backup rings during the wake sound', () => {
  async function ringMutedNight() {
    const app = await renderNight({ now: '2027-02-09T06:58' });
    app.device.deviceStatus.mediaVolume = 0;
    await app.advanceClockTo('2027-02-09T07:21:05');
    return app;
  }

  test('Ringing says why', async () => {
    await ringMutedNight();

    expect(screen.getByRole('alert')).toHaveTextContent(/The backup alarm rang/);
  });

  test.each(['I’m up', 'Five more minutes'])('"%s" stops it', async (label) => {
    const app = await ringMutedNight();

    await app.pressButton(label);

    expect(app.device.alarmScheduler.listAlarms('delivered')).toEqual([]);
  });
});

describe('when "Good night" is forgotten on a backup day', () => {
  test('the alarm rings at the wake time with the app closed', async () => {
    const app = await renderApp({ settings: BACKUP_ON_TUESDAY });
    app.killApp();

    await app.jumpClockTo('2027-02-09T07:00');

    expect(app.device.alarmScheduler.getFiredTimes()).toEqual([new Date('2027-02-09T07:00')]);
  });

  test('one button stops the alarm while the app is open', async () => {
    const app = await renderApp({ settings: BACKUP_ON_TUESDAY });
    await app.jumpClockTo('2027-02-09T07:00');

    await app.pressButton('Stop alarm');

    expect(app.device.alarmScheduler.listAlarms('delivered')).toEqual([]);
  });

  test('the app says what happened when the notification opens it', async () => {
    const app = await renderApp({ settings: BACKUP_ON_TUESDAY });
    app.killApp();
    await app.jumpClockTo('2027-02-09T07:01');
    app.device.alarmScheduler.tapNotification();

    await app.relaunchApp();

    expect(screen.getByText(/Your backup alarm rang at 7:00/)).toBeOnTheScreen();
  });
});

test('Home says when the weekday alarms cannot ring', async () => {
  await renderApp({
    settings: BACKUP_ON_TUESDAY,
    prepareDevice: ({ alarmScheduler }) => (alarmScheduler.permission = 'blocked'),
  });

  expect(screen.getByText('Backup alarm isn’t set')).toBeOnTheScreen();
});

test('Home can turn off the backup of a night that was never saved', async () => {
  allowErrorLog();
  const app = await renderNight({
    prepareDevice: ({ sqlStorage }) => (sqlStorage.writeMode = 'failing'),
  });
  await app.relaunchApp();

  await app.pressButton('Turn off');

  expect(app.device.alarmScheduler.getPendingTimes()).toEqual([]);
});

describe('after a relaunch that follows an unsaved change to 05:00', () => {
  async function relaunchAfterUnsavedChange() {
    allowErrorLog();
    const app = await renderNight();
    app.device.sqlStorage.writeMode = 'failing';
    await app.pressButton(/Change the wake time/);
    await app.enterText('Time', '5:00');
    await app.pressButton('Save');
    await app.relaunchApp();
    return app;
  }

  test('Night mode shows the earlier backup', async () => {
    await relaunchAfterUnsavedChange();

    expect(screen.getByText('Backup alarm set for 5:21 · Turn off')).toBeOnTheScreen();
  });

  test('the earlier backup rings', async () => {
    const app = await relaunchAfterUnsavedChange();

    await app.jumpClockTo('2027-02-09T05:21');

    expect(screen.getByRole('button', { name: 'Stop alarm' })).toBeOnTheScreen();
  });
});
