import { screen } from '@testing-library/react-native';

import { renderApp } from 'dev/testing/renderApp';

const TOKYO = {
  timeZone: 'Asia/Tokyo',
  now: '2027-02-11T22:48',
  settings: { lat: 35.6581, lon: 139.7414, tz: 'Asia/Tokyo' },
};

describe('the time until the ramp', () => {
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
  'with is24HourClock %s, en-US shows the wake time 00:05 as %s',
  async (is24HourClock, expectedText) => {
    await renderApp({
      settings: { wakeTime: '00:05' },
      prepareDevice: ({ localization }) =>
        Object.assign(localization, { languageTags: ['en-US'], is24HourClock }),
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
