import BottomSheet from '@gorhom/bottom-sheet';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import * as moonPhaseName from 'app/domain/moonPhaseName';
import fr from 'app/i18n/locales/fr.json';
import { performAccessibilityAction } from 'dev/testing/accessibilityActions';
import { allowErrorLog } from 'dev/testing/consoleLog';
import { renderApp, renderNight } from 'dev/testing/renderApp';

describe('a database that does not open', () => {
  function renderDatabaseError() {
    allowErrorLog();
    return renderApp({
      settings: { wakeTime: '05:55' },
      prepareDevice: ({ sqlStorage }) => (sqlStorage.isOpenFailing = true),
    });
  }

  test('opens with its data on Retry', async () => {
    const app = await renderDatabaseError();
    app.device.sqlStorage.isOpenFailing = false;

    await app.pressButton('Retry');

    expect(screen.getByText('5:55')).toBeOnTheScreen();
  });

  test('is replaced after the user confirms', async () => {
    const app = await renderDatabaseError();
    await app.pressButton('Delete all data');

    await app.pressButton('Delete everything');

    expect(screen.getByText('7:00')).toBeOnTheScreen();
  });

  test('does not keep a tap from stopping the backup', async () => {
    allowErrorLog();
    const app = await renderNight();
    app.killApp();
    await app.jumpClockTo('2027-02-09T07:21');
    app.device.sqlStorage.isOpenFailing = true;
    app.device.alarmScheduler.tapNotification();

    await app.relaunchApp();

    expect(app.device.alarmScheduler.records).toEqual([]);
  });

  test('leaves the backup of an open night scheduled', async () => {
    allowErrorLog();
    const app = await renderNight();
    app.device.sqlStorage.isOpenFailing = true;

    await app.relaunchApp();

    expect(app.device.alarmScheduler.getPendingTimes()).toEqual([new Date('2027-02-09T07:21')]);
  });
});

describe('a render error in Night mode', () => {
  let phaseNameSpy;

  async function renderFailingNight() {
    allowErrorLog();
    const app = await renderNight();
    phaseNameSpy = jest.spyOn(moonPhaseName, 'getMoonPhaseName').mockImplementation(() => {
      throw new Error('Render failure');
    });
    await app.jumpClockTo('2027-02-09T00:00');
    return app;
  }

  afterEach(() => phaseNameSpy.mockRestore());

  test('says that the alarm is still running', async () => {
    await renderFailingNight();

    expect(screen.getByText(/your alarm for 7:00 is still running/)).toBeOnTheScreen();
  });

  test('does not stop the ramp', async () => {
    const app = await renderFailingNight();

    await app.jumpClockTo('2027-02-09T07:10');

    expect(app.device.audioOutput.listAudibleSources()).toEqual(['dawnChorus']);
  });

  test('returns to Night mode on Retry', async () => {
    const app = await renderFailingNight();
    phaseNameSpy.mockRestore();

    await app.pressButton('Retry');

    expect(screen.getByText('Birds begin at 7:00')).toBeOnTheScreen();
  });
});

describe('with a screen reader in French', () => {
  async function setAndLockWakeTime() {
    const app = await renderApp({
      prepareDevice: ({ localization }) => (localization.languageTags = ['fr-FR']),
    });
    for (const actionName of ['decrement', 'decrement', 'decrement', 'toggleLock']) {
      await app.runAction(() => performAccessibilityAction(fr.knob.label, actionName));
    }
    return app;
  }

  async function ringAlarm() {
    const app = await setAndLockWakeTime();
    await app.pressButton('Bonne nuit');
    await app.jumpClockTo('2027-02-09T06:45');
    return app;
  }

  test('the wake time is set and locked without a gesture', async () => {
    await setAndLockWakeTime();

    expect(screen.getByRole('adjustable', { name: fr.knob.label })).toHaveAccessibilityValue({
      text: /^6:45, verrouill/,
    });
  });

  test('focus lands on the button that stops the alarm', async () => {
    const app = await ringAlarm();

    await app.runAction(() => jest.advanceTimersByTime(1000));

    const [view, eventType] = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall;
    expect([view.props.accessibilityLabel, eventType]).toEqual([fr.ringing.up, 'focus']);
  });

  test('one button stops the alarm', async () => {
    const app = await ringAlarm();

    await app.pressButton(fr.ringing.up);

    expect(app.device.audioOutput.players).toEqual([]);
  });
});

test.each(['Clock', 'Log', 'Bookmarks', 'Settings'])(
  'every control of the %s tab has a name',
  async (tab) => {
    const app = await renderApp();

    await app.openTab(tab);

    const controls = screen.getAllByRole(/button|tab$|radio$|checkbox|switch|adjustable/);
    controls.forEach((control) => expect(control).toHaveAccessibleName());
  },
);

test.each([
  [false, true],
  [true, false],
])(
  'after Reduce Motion changes to %s, a sheet slides in: %s',
  async (isEnabled, expectedIsSliding) => {
    const app = await renderApp();
    const { calls } = jest.mocked(AccessibilityInfo.addEventListener).mock;
    const [, handleChange] = calls.findLast(([eventName]) => eventName === 'reduceMotionChanged');
    await app.runAction(() => handleChange(isEnabled));

    await app.pressButton('Nap');

    expect(screen.UNSAFE_getByType(BottomSheet.type).props.animateOnMount).toBe(expectedIsSliding);
  },
);
