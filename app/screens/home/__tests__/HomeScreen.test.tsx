import { screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as sunPosition from 'app/astronomy/sunPosition';
import { loadSettings } from 'app/db/settings';
import { allowErrorLog } from 'dev/testing/consoleLog';
import {
  dragKnob,
  dragMarker,
  longPressKnob,
  performAccessibilityAction,
  tapKnob,
} from 'dev/testing/knobGestures';
import { renderApp } from 'dev/testing/renderApp';

const TOKYO = {
  timeZone: 'Asia/Tokyo',
  now: '2027-02-11T22:48',
  settings: { lat: 35.6581, lon: 139.7414, tz: 'Asia/Tokyo' },
};

function getKnob() {
  return screen.getByRole('adjustable', { name: 'Wake time' });
}

describe('the knob', () => {
  test.each([
    [1 / 60, '7:01'],
    [-0.25, '6:45'],
    [1.5, '8:30'],
  ])('turned by %d from 7:00 shows %s', async (sweepTurns, expectedTime) => {
    const app = await renderApp();

    await app.runAction(() => dragKnob(sweepTurns));

    expect(getKnob()).toHaveAccessibilityValue({ text: expectedTime });
  });

  test('writes to the database once for a drag', async () => {
    const app = await renderApp();
    app.device.sqlStorage.statements = [];

    await app.runAction(() => dragKnob(0.25));

    expect(app.device.sqlStorage.listWriteStatements()).toHaveLength(1);
  });

  test('plays a haptic tick for each minute', async () => {
    const app = await renderApp();

    await app.runAction(() => dragKnob(10 / 60));

    expect(app.device.system.hapticCount).toBe(10);
  });

  test('computes no sun position during a drag', async () => {
    const app = await renderApp(TOKYO);
    const computeAltitude = jest.spyOn(sunPosition, 'computeSunAltitudeDeg');

    await app.runAction(() => dragKnob(0.25));

    expect(computeAltitude).not.toHaveBeenCalled();
  });

  test('follows the ring marker in 5-minute steps', async () => {
    const app = await renderApp();

    await app.runAction(() => dragMarker(7 * 60, 93));

    expect(getKnob()).toHaveAccessibilityValue({ text: '8:35' });
  });

  test('accepts a typed time', async () => {
    const app = await renderApp();
    await app.runAction(tapKnob);
    await app.enterText('Time', ' ６４５ ');

    await app.pressButton('Save');

    expect(await loadSettings(app.device.database)).toMatchObject({ wakeTime: '06:45' });
  });

  test('names the fault of a typed time and keeps the text', async () => {
    const app = await renderApp();
    await app.runAction(tapKnob);
    await app.enterText('Time', '25:00');

    await app.pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Hours go up to 23 and minutes up to 59.');
    expect(screen.getByLabelText('Time')).toHaveDisplayValue('25:00');
  });

  test('reports a failed save', async () => {
    allowErrorLog();
    const app = await renderApp();
    app.device.sqlStorage.writeMode = 'failing';

    await app.runAction(() => dragKnob(0.25));

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
  });
});

describe('the knob lock', () => {
  test('takes a press of 1.5 s that moves at most 10 pt', async () => {
    await renderApp();

    expect(getByGestureTestId('knobLongPress').config).toMatchObject({
      minDurationMs: 1500,
      maxDist: 10,
    });
  });

  test('shows its icon', async () => {
    const app = await renderApp();

    await app.runAction(longPressKnob);

    expect(screen.getByTestId('knobLockIcon')).toBeOnTheScreen();
  });

  test.each([
    ['a knob drag', () => dragKnob(0.25)],
    ['a marker drag', () => dragMarker(7 * 60, 90)],
    ['a screen reader increment', () => performAccessibilityAction('Wake time', 'increment')],
  ])('ignores %s', async (_, changeTime) => {
    const app = await renderApp();
    await app.runAction(longPressKnob);

    await app.runAction(changeTime);

    expect(getKnob()).toHaveAccessibilityValue({ text: '7:00, locked' });
  });

  test('answers a tap with a hint instead of the time field', async () => {
    const app = await renderApp({ settings: { knobLocked: true } });

    await app.runAction(tapKnob);

    expect(screen.getByText('Hold to unlock')).toBeOnTheScreen();
  });

  test('is released by a second long press', async () => {
    const app = await renderApp({ settings: { knobLocked: true } });
    await app.runAction(longPressKnob);

    await app.runAction(() => dragKnob(0.25));

    expect(getKnob()).toHaveAccessibilityValue({ text: '7:15' });
  });
});

describe('the time until the birds', () => {
  test('is an hour shorter in the night when daylight saving starts', async () => {
    await renderApp({ timeZone: 'Europe/Berlin', now: '2027-03-27T23:00' });

    expect(screen.getByText('in 7 h')).toBeOnTheScreen();
  });

  test('is current after the app spent midnight in the background', async () => {
    const app = await renderApp({ now: '2027-02-08T23:50' });
    await app.lockScreen();
    await app.jumpClockTo('2027-02-09T00:30');

    await app.unlockScreen();

    expect(screen.getByText('in 6 h 30 min')).toBeOnTheScreen();
  });
});

test.each([
  [true, '00:05'],
  [false, '12:05 AM'],
])(
  'with uses24HourClock %s, en-US shows the wake time 00:05 as %s',
  async (uses24HourClock, expectedText) => {
    await renderApp({
      settings: { wakeTime: '00:05' },
      prepareDevice: ({ localization }) =>
        Object.assign(localization, { languageTags: ['en-US'], uses24HourClock }),
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

describe('the sun times', () => {
  test('show the next sunrise to the second, with the time left', async () => {
    await renderApp(TOKYO);

    expect(screen.getByText('6:31:46')).toBeOnTheScreen();
    expect(screen.getByText('Sunrise in 7 h 44 min')).toBeOnTheScreen();
  });

  test('lead to the Location screen when no location is set', async () => {
    const app = await renderApp();

    await app.pressButton('Set a place for sunrise');

    expect(screen.getByRole('heading', { name: 'Location' })).toBeOnTheScreen();
  });

  test.each(['2027-06-21T12:00', '2027-12-21T12:00'])(
    'report no sunrise in Tromsø at %s',
    async (now) => {
      await renderApp({ timeZone: 'Europe/Oslo', now, settings: { lat: 69.6492, lon: 18.9553 } });

      expect(screen.getByText('No sunrise today')).toBeOnTheScreen();
    },
  );

  test('offer to update the location in another zone', async () => {
    await renderApp({ ...TOKYO, timeZone: 'Europe/Paris' });

    expect(screen.getByRole('button', { name: /Update your place/ })).toBeOnTheScreen();
  });
});

describe('Skip', () => {
  const options = { settings: { backupDays: [2, 3, 4] } };

  test('cancels only the next weekday alarm', async () => {
    const app = await renderApp(options);

    await app.pressButton('Skip the alarm on Tuesday 9 February');

    expect(app.device.alarmScheduler.getPendingTimes().slice(0, 3)).toEqual([
      new Date('2027-02-10T07:00'),
      new Date('2027-02-11T07:00'),
      new Date('2027-02-16T07:00'),
    ]);
  });

  test('can be undone after a relaunch', async () => {
    const app = await renderApp(options);
    await app.pressButton(/^Skip/);
    await app.relaunchApp();

    await app.pressButton('Undo skipping Tuesday 9 February');

    expect(app.device.alarmScheduler.getPendingTimes()[0]).toEqual(new Date('2027-02-09T07:00'));
  });
});

describe('the sleep sound sheet', () => {
  test('previews a sound at the night volume without choosing it', async () => {
    const app = await renderApp();
    await app.pressButton(/^Sleep sound/);

    await app.pressButton('Play Rainy night');

    expect(app.device.audioOutput.getVolume('rainyNight')).toBe(0.3);
    expect(screen.getByRole('radio', { name: 'Midnight forest' })).toBeChecked();
  });

  test('stops the preview when it closes', async () => {
    const app = await renderApp();
    await app.pressButton(/^Sleep sound/);
    await app.pressButton('Play Rainy night');

    await app.pressButton('Done');

    expect(app.device.audioOutput.players).toEqual([]);
  });
});

describe('the ramp preview', () => {
  async function startPreview() {
    const app = await renderApp({ settings: { wakeSound: 'dawnChorus' } });
    await app.pressButton(/^Wake style/);
    await app.pressButton('Hear the rise');
    return app;
  }

  test('reaches the middle of the curve after 10 s', async () => {
    const app = await startPreview();

    await app.advanceClockTo('2027-02-08T23:00:10');

    expect(app.device.audioOutput.getVolume('dawnChorus')).toBeCloseTo(0.185, 3);
  });

  test('moves a marker up the graph', async () => {
    const app = await startPreview();
    const initialY = screen.getByTestId('rampPreviewMarker').props.cy;

    await app.advanceClockTo('2027-02-08T23:00:15');

    expect(screen.getByTestId('rampPreviewMarker').props.cy).toBeLessThan(initialY - 50);
  });

  test('plays the warbler after 20 s', async () => {
    const app = await startPreview();

    await app.advanceClockTo('2027-02-08T23:00:21');

    expect(app.device.audioOutput.listAudibleSources()).toContain('bushWarbler');
  });

  test('ends after the warbler', async () => {
    const app = await startPreview();

    await app.advanceClockTo('2027-02-08T23:00:40');

    expect(app.device.audioOutput.players).toEqual([]);
  });
});
