import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';

import { allowErrorLog } from 'dev/testing/consoleLog';
import { renderApp } from 'dev/testing/renderApp';
import { renderLog, renderSeededLog } from 'dev/testing/renderLog';

const LAST_NIGHT = { goodNightAt: '2027-02-11T23:00' };

function getButton(name) {
  return screen.getByRole('button', { name });
}

describe('a fresh install', () => {
  test('has no mornings', async () => {
    await renderLog([]);

    expect(screen.getByText('Your first morning will appear here.')).toBeOnTheScreen();
  });

  test('has no clips', async () => {
    const app = await renderLog([]);

    await app.pressControl('radio', 'Night sounds');

    expect(getButton('Turn on night sounds')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Play the clip/ })).toBeNull();
  });

  test('has no bookmarks', async () => {
    const app = await renderLog([]);

    await app.openTab('Bookmarks');

    expect(screen.getByLabelText(/0 of 72/)).toBeOnTheScreen();
  });
});

test('lists each kind of night with its figures and marks', async () => {
  await renderLog([
    { ...LAST_NIGHT, minutesToUp: 13 },
    { goodNightAt: '2027-02-11T14:00', napMinutes: 15 },
    { goodNightAt: '2027-02-09T23:00', minutesToUp: -30 },
    {
      goodNightAt: '2027-02-08T23:00',
      minutesToUp: 25,
      ringStartAt: null,
      backupFired: true,
      motionSampledSec: 0,
    },
    { goodNightAt: '2027-02-07T23:00', state: 'abandoned', upAt: null },
  ]);

  const rows = screen.getAllByRole('button', { name: /^\w+,? \d+ February/ });

  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
    'Friday 12 February, Birds 7:00, Slept 8\u00a0h 13\u00a0min, 13\u00a0min to get up',
    'Thursday 11 February, Nap, Birds 14:15, Rested 25\u00a0min, 10\u00a0min to get up',
    'Wednesday 10 February, Up before the birds, Slept 7\u00a0h 30\u00a0min',
    'Tuesday 9 February, Backup rang, The birds didn’t start, In bed 8\u00a0h 25\u00a0min',
    'Monday 8 February, Not finished, To bed at 23:00',
  ]);
});

test('groups nights by month, with the year when it is not the current one', async () => {
  await renderLog([
    LAST_NIGHT,
    { goodNightAt: '2027-01-31T23:00' },
    { goodNightAt: '2026-12-30T23:00' },
  ]);

  const headings = screen.getAllByRole('heading', { name: /February|January|December/ });

  expect(headings.map((heading) => heading.props.children)).toEqual(['February', 'December 2026']);
});

test('a shorter period removes older mornings from the weekday chart', async () => {
  const app = await renderLog([LAST_NIGHT, { goodNightAt: '2027-01-28T23:00', minutesToUp: 20 }]);
  expect(getButton('Wake time by weekday. Friday: 7:15.')).toBeOnTheScreen();

  await app.pressButton('Period: 30 days');
  await app.pressControl('radio', '7 days');

  expect(getButton('Wake time by weekday. Friday: 7:10.')).toBeOnTheScreen();
});

test('the sleep chart opens and steps through the mornings that have a value', async () => {
  const app = await renderLog([LAST_NIGHT, { goodNightAt: '2027-02-08T22:00' }]);

  await app.pressButton('Rough sleep: 8 h 40 min on average over 2 mornings.');
  expect(screen.getByLabelText('Friday 12 February: 8 h 10 min')).toBeOnTheScreen();
  await app.pressButton('Earlier');

  expect(screen.getByLabelText('Tuesday 9 February: 9 h 10 min')).toBeOnTheScreen();
  expect(getButton('Earlier')).toBeDisabled();
});

test('the sound with the shortest time to get up opens the other sounds', async () => {
  const app = await renderLog([
    { ...LAST_NIGHT, wakeSound: 'quietGrove', minutesToUp: 6 },
    { goodNightAt: '2027-02-10T23:00', wakeSound: 'dawnChorus', minutesToUp: 14 },
  ]);

  await app.pressButton('Wakes you most easily: Quiet grove · up in 6 min, from 1 morning.');

  expect(screen.getByLabelText('Dawn chorus, 14 min, 1 morning')).toBeOnTheScreen();
});

test('the sunrise chart leads to the location screen when no location is set', async () => {
  const app = await renderLog([LAST_NIGHT]);

  await app.pressButton('Set a place for sunrise');

  expect(screen.getByLabelText('Latitude')).toBeOnTheScreen();
});

test('a Tokyo morning keeps its weekday, time and sunrise difference in Los Angeles', async () => {
  const night = { goodNightAt: '2027-02-08T23:00', settings: { lat: 35.6581, lon: 139.7414 } };
  const app = await renderLog([night], { timeZone: 'Asia/Tokyo', now: '2027-02-09T12:00' });

  setTimeZone('America/Los_Angeles');
  await app.relaunchApp();
  await app.openTab('Log');

  expect(getButton('Wake time by weekday. Tuesday: 7:10.')).toBeOnTheScreen();
  expect(getButton('Against sunrise: 35 min after, from 1 morning.')).toBeOnTheScreen();
  expect(getButton(/^Tuesday 9 February, Birds 7:00/)).toBeOnTheScreen();
});

test('opens a long history with two statements and one page', async () => {
  const app = await renderSeededLog(100);

  expect(app.device.sqlStorage.statements).toHaveLength(2);
  expect(screen.UNSAFE_getByType(FlashList).props.data).toHaveLength(30);
});

test('loads the next page at the end of the list', async () => {
  // The seeded history also has one nap.
  const app = await renderSeededLog(40);
  const nativeEvent = {
    contentOffset: { x: 0, y: 1800 },
    contentSize: { width: 390, height: 2400 },
    layoutMeasurement: { width: 390, height: 600 },
  };

  await app.runAction(() => fireEvent.scroll(getButton(/^Friday 12 February/), { nativeEvent }));

  expect(screen.UNSAFE_getByType(FlashList).props.data).toHaveLength(41);
});

test('recovers from a failed read with Retry', async () => {
  allowErrorLog();
  const app = await renderApp();
  app.device.sqlStorage.isReadFailing = true;
  await app.openTab('Log');
  app.device.sqlStorage.isReadFailing = false;

  await app.pressButton('Retry');

  expect(screen.getByText('Your first morning will appear here.')).toBeOnTheScreen();
});
