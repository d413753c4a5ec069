import { screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as sunPosition from 'app/astronomy/sunPosition';
import { loadSettings } from 'app/db/settings';
import * as sunSchedule from 'app/domain/sunSchedule';
import { setDraftMinutes } from 'app/screens/home/wakeTimeDraft';
import { performAccessibilityAction } from 'dev/testing/accessibilityActions';
import { allowErrorLog } from 'dev/testing/consoleLog';
import { dragKnob, dragMarker, longPressKnob, tapKnob } from 'dev/testing/knobGestures';
import { renderApp } from 'dev/testing/renderApp';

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
    const app = await renderApp({ settings: { lat: 51.5, lon: 0 } });
    const computeAltitude = jest.spyOn(sunPosition, 'computeSunAltitudeDeg');

    await app.runAction(() => dragKnob(0.25));

    expect(computeAltitude).not.toHaveBeenCalled();
  });

  test('updates its text during a drag without rendering the screen', async () => {
    const app = await renderApp({ settings: { lat: 51.5, lon: 0 } });
    const getNextSunEvents = jest.spyOn(sunSchedule, 'getNextSunEvents');

    await app.runAction(() => setDraftMinutes(7 * 60 + 12));

    expect(screen.getByText('7:12')).toBeOnTheScreen();
    expect(getNextSunEvents).not.toHaveBeenCalled();
  });

  test('follows the ring marker in 5-minute steps', async () => {
    const app = await renderApp();

    await app.runAction(() => dragMarker(7 * 60, 93));

    expect(getKnob()).toHaveAccessibilityValue({ text: '8:35' });
  });

  test('accepts a typed time', async () => {
    const app = await renderApp();
    await app.runAction(tapKnob);
    await app.submitTime(' ６４５ ');

    expect(await loadSettings(app.device.database)).toMatchObject({ wakeTime: '06:45' });
  });

  test('keeps an invalid typed time beside its error', async () => {
    const app = await renderApp();
    await app.runAction(tapKnob);
    await app.submitTime('25:00');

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
