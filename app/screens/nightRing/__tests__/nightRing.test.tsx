import { screen } from '@testing-library/react-native';

import { allowErrorLog } from 'dev/testing/consoleLog';
import { renderNight } from 'dev/testing/renderApp';
import { renderLog, renderSeededLog } from 'dev/testing/renderLog';

const LAST_NIGHT = { goodNightAt: '2027-02-11T23:00' };
const LAST_NIGHT_ROW = /^Friday 12 February/;

async function openLastNight(nightOptions = [LAST_NIGHT]) {
  const app = await renderLog(nightOptions);
  await app.pressButton(LAST_NIGHT_ROW);
  return app;
}

async function saveUpTime(app, buttonName, time) {
  await app.pressButton(buttonName);
  await app.submitTime(time);
}

describe('stepping', () => {
  test('"Previous night" twice shows the oldest of three nights, and skips a nap', async () => {
    const app = await openLastNight([
      LAST_NIGHT,
      { goodNightAt: '2027-02-11T14:00', napMinutes: 15 },
      { goodNightAt: '2027-02-10T23:00' },
      { goodNightAt: '2027-02-09T22:15' },
    ]);

    await app.pressButton('Previous night');
    await app.pressButton('Previous night');

    expect(screen.getByRole('heading', { name: 'Tue 9 Feb – Wed 10 Feb' })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /In bed: 22:15 – 7:10/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Previous night' })).toBeDisabled();
  });

  test('"Next night" stops at the latest night', async () => {
    const app = await renderLog([LAST_NIGHT, { goodNightAt: '2027-02-10T23:00' }]);
    await app.pressButton(/^Thursday 11 February/);

    await app.pressButton('Next night');

    expect(screen.getByRole('heading', { name: 'Thu 11 Feb – Fri 12 Feb' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next night' })).toBeDisabled();
  });

  test('a step runs three statements', async () => {
    const app = await renderSeededLog(7);
    await app.pressButton(LAST_NIGHT_ROW);
    app.device.sqlStorage.statements = [];

    await app.pressButton('Previous night');

    expect(app.device.sqlStorage.statements).toHaveLength(3);
  });
});

test('"Night sounds" opens the clips of that night only', async () => {
  const app = await renderSeededLog(3);
  await app.pressButton(LAST_NIGHT_ROW);

  await app.pressButton('Night sounds, 3');

  expect(screen.getAllByRole('button', { name: /^Play the clip/ })).toHaveLength(3);
});

describe('correcting the get-up time', () => {
  test('updates the ring and the list', async () => {
    const app = await openLastNight();

    await saveUpTime(app, 'Correct get-up time', '745');

    expect(screen.getByLabelText('In bed, 23:00 – 7:45')).toBeOnTheScreen();
    await app.pressButton('Back');
    expect(
      screen.getByRole('button', { name: /Slept 8 h 45 min, 45 min to get up/ }),
    ).toBeOnTheScreen();
  });

  test.each([
    ['22:30', 'Enter a time after 23:00, when you went to bed.'],
    ['9:30', 'That time hasn’t come yet. Enter an earlier one.'],
  ])('refuses %s and keeps upAt', async (time, expectedMessage) => {
    const app = await openLastNight();

    await saveUpTime(app, 'Correct get-up time', time);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await app.device.listNights()).toMatchObject([{ upAt: new Date('2027-02-12T07:10') }]);
  });

  test('completes an abandoned night', async () => {
    const app = await openLastNight([{ ...LAST_NIGHT, state: 'abandoned', upAt: null }]);

    await saveUpTime(app, 'Add get-up time', '7:30');

    expect(await app.device.listNights()).toMatchObject([
      { state: 'done', upAt: new Date('2027-02-12T07:30') },
    ]);
  });
});

describe('deleting', () => {
  test('states the starred clip count in its confirmation', async () => {
    const app = await renderSeededLog(1);
    await app.pressButton(LAST_NIGHT_ROW);

    await app.pressButton('Delete this night');

    expect(screen.getByText(/including 1 starred clip\./)).toBeOnTheScreen();
  });

  test('removes the night with its clip files', async () => {
    const app = await renderSeededLog(1);
    await app.pressButton(LAST_NIGHT_ROW);

    await app.pressButton('Delete this night');
    await app.pressButton('Delete');

    expect(screen.getByText('Your first morning will appear here.')).toBeOnTheScreen();
    expect(app.device.clipStorage.listFiles()).toEqual([]);
  });

  test('keeps the night on screen and reports a failed write', async () => {
    allowErrorLog();
    const app = await openLastNight();
    app.device.sqlStorage.writeMode = 'failing';

    await app.pressButton('Delete this night');
    await app.pressButton('Delete');

    expect(screen.getByText(/That change couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('In bed, 23:00 – 7:10')).toBeOnTheScreen();
  });
});

describe('from the Morning summary', () => {
  async function completeNightEarly(writeMode = 'normal') {
    const app = await renderNight({ now: '2027-02-08T23:00' });
    await app.jumpClockTo('2027-02-09T06:20');
    app.device.sqlStorage.writeMode = writeMode;
    await app.pressButton('Stop');
    await app.pressButton('I’m up');
    return app;
  }

  test('deleting the night returns to Home', async () => {
    const app = await completeNightEarly();
    await app.pressButton(/^Up before the birds: 6:20/);

    await app.pressButton('Delete this night');
    await app.pressButton('Delete');

    expect(screen.getByRole('button', { name: 'Good night' })).toBeOnTheScreen();
  });

  test('the card shows the backup time when the app was not running at wakeAt', async () => {
    const app = await renderNight({ now: '2027-02-08T23:00' });
    app.killApp();
    await app.device.jumpClockTo('2027-02-09T07:30');
    await app.relaunchApp();

    await app.pressButton('I’m up now');

    expect(
      screen.getByRole('button', {
        name: /^Backup rang: 7:21\. Got up: 7:30\. Time in bed: 8 h 30 min/,
      }),
    ).toBeOnTheScreen();
  });

  test('the card shows the time in bed when the night could not be saved', async () => {
    allowErrorLog();

    await completeNightEarly('failing');

    expect(screen.getByRole('button', { name: /Time in bed: 7 h 20 min/ })).toBeOnTheScreen();
  });
});
