import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { loadSettings } from 'app/db/settings';
import { DEFAULT_SETTINGS } from 'app/domain/settings';
import { renderApp } from 'dev/testing/renderApp';
import { seedTestHistory } from 'dev/testing/seedTestHistory';

async function renderSettings(options) {
  const app = await renderApp(options);
  await app.openTab('Settings');
  return app;
}

test('the wake style is stored', async () => {
  const app = await renderSettings();

  await app.pressControl('radio', 'Quicker · 15 min');

  expect(await loadSettings(app.device.database)).toMatchObject({ style: 'quicker' });
});

test('a chosen wake sound is stored', async () => {
  const app = await renderSettings();
  await app.pressButton(/^Wake sound/);

  await app.pressControl('radio', 'Quiet grove');

  expect(await loadSettings(app.device.database)).toMatchObject({ wakeSound: 'quietGrove' });
});

test('the ramp preview stops when another tab opens', async () => {
  const app = await renderSettings();
  await app.pressButton('Hear the rise');

  await app.openTab('Clock');

  expect(app.device.audioOutput.players).toEqual([]);
});

test('the device is not polled while another tab is open', async () => {
  const app = await renderApp();
  await app.openTab('Settings');
  await app.openTab('Clock');
  const getMediaVolume = jest.spyOn(app.device.deviceStatus, 'getMediaVolume');

  await app.jumpClockTo('2027-02-08T23:00:01');

  expect(getMediaVolume).not.toHaveBeenCalled();
});

test('the language row opens the system settings', async () => {
  const app = await renderSettings();

  await app.pressButton(/^Language, English/);

  expect(app.device.system.openedPages).toEqual(['app']);
});

test.each([
  ['Usage advice', 'Charging, battery at 82%'],
  ['Notes on waking', 'Asatori is not a medical device'],
  ['Privacy', 'No account, no network'],
  ['Credits', /alex36917, CC BY 4.0/],
])('the page "%s" shows %s', async (title, expectedText) => {
  const app = await renderSettings();

  await app.pressButton(title);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('backup days', () => {
  async function selectThursdayThenSwitchToGerman() {
    const app = await renderSettings({
      prepareDevice: ({ localization }) =>
        Object.assign(localization, { languageTags: ['en-US'], firstWeekday: 0 }),
    });
    await app.pressControl('checkbox', 'Thursday');
    Object.assign(app.device.localization, { languageTags: ['de-DE'], firstWeekday: 1 });
    await app.unlockScreen();
    return app;
  }

  test('keep their numbers when the locale changes', async () => {
    const app = await selectThursdayThenSwitchToGerman();

    expect(await loadSettings(app.device.database)).toMatchObject({ backupDays: [4] });
    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Donnerstag');
  });

  test('start on the locale’s first day of the week', async () => {
    await selectThursdayThenSwitchToGerman();

    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Montag');
  });

  test('ask for notifications when the first one is chosen', async () => {
    const app = await renderSettings({
      prepareDevice: ({ alarmScheduler }) => (alarmScheduler.permission = 'undetermined'),
    });

    await app.pressControl('checkbox', 'Thursday');

    expect(screen.getByText(/Next: Thursday 11 February/)).toBeOnTheScreen();
  });
});

describe('Alarm check', () => {
  async function renderAlarmCheck(permission) {
    const app = await renderSettings({
      prepareDevice: ({ alarmScheduler }) => (alarmScheduler.permission = permission),
    });
    await app.pressButton(/^Alarm check/);
    return app;
  }

  test('opens the system settings for a blocked permission', async () => {
    const app = await renderAlarmCheck('blocked');

    await app.pressButton('Allow notifications');

    expect(app.device.system.openedPages).toEqual(['app']);
  });

  test('reports readiness once the permission is granted', async () => {
    const app = await renderAlarmCheck('denied');
    await app.pressButton('Allow notifications');

    await app.jumpClockTo('2027-02-08T23:00:01');

    expect(screen.getByText('Ready to wake you')).toBeOnTheScreen();
  });

  test('rings a test backup after 10 seconds', async () => {
    const app = await renderAlarmCheck('granted');
    await app.pressButton('Ring a test backup in 10 seconds');

    await app.jumpClockTo('2027-02-08T23:00:10');

    expect(screen.getByText('The test alarm rang')).toBeOnTheScreen();
  });

  test('lists the limits of this platform', async () => {
    await renderAlarmCheck('granted');

    const expectedTitle = Platform.select({
      ios: 'Focus and Do Not Disturb',
      android: 'Restart and Force stop',
    });
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});

describe('"Delete all data"', () => {
  async function openConfirmation() {
    const app = await renderApp({
      settings: { backupDays: [1, 2, 3, 4, 5], wakeTime: '08:00' },
      prepareDevice: (device) => seedTestHistory(device, '2027-02-08', 3),
    });
    for (const tab of ['Log', 'Bookmarks', 'Settings']) await app.openTab(tab);
    await app.pressButton('Delete all data');
    return app;
  }

  async function deleteAllData() {
    const app = await openConfirmation();
    await app.pressButton('Delete everything');
    return app;
  }

  test('deletes nothing when it is cancelled', async () => {
    const app = await openConfirmation();

    await app.pressButton('Cancel');

    expect(await app.device.listNights()).toHaveLength(3);
  });

  test('cancels every alarm', async () => {
    const app = await deleteAllData();

    expect(app.device.alarmScheduler.records).toEqual([]);
  });

  test('leaves the storage as on first launch', async () => {
    const { device } = await deleteAllData();

    expect(await loadSettings(device.database)).toEqual(DEFAULT_SETTINGS);
    expect(device.clipStorage.listFiles()).toEqual([]);
    expect(device.flagStorage.flags).toEqual({});
  });

  test.each([
    ['Log', 'Your first morning will appear here.'],
    ['Bookmarks', '0/72'],
  ])('empties the %s tab without a restart', async (tab, expectedText) => {
    const app = await deleteAllData();

    await app.openTab(tab);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
