import { fireEvent, screen } from '@testing-library/react-native';

import { saveNight } from 'app/db/nights';
import { createNightFixture } from 'dev/seeds/nightFixture';
import { seedClips } from 'dev/seeds/seedClips';
import { allowErrorLog } from 'dev/testing/consoleLog';
import { renderApp } from 'dev/testing/renderApp';

const DREAM_TEXT = 'I dreamed of a library where every book was a bird.';
const MAKE_TEXT_LABEL = 'Make text from the clip at 4:00';

let app;

/** Stores clips at 2:27 (starred, with text), 4:00 (speech) and 5:32 (no speech). */
async function seedLastNight({ database, clipStorage, clock }) {
  const night = createNightFixture({ goodNightAt: '2027-02-08T23:00', captureState: 'finished' });
  await saveNight(database, night);
  await seedClips({ database, clipStorage, nights: [night], now: clock.getNow() });
}

async function openNightSounds() {
  await app.openTab('Log');
  await app.pressControl('radio', 'Night sounds');
}

async function relaunchAppAt(time) {
  app.killApp();
  await app.device.jumpClockTo(time);
  await app.mountApp();
  await openNightSounds();
}

function listClipTimes() {
  return screen
    .queryAllByText(/^\d+:\d\d$/)
    .map((text) => text.props.children)
    .sort();
}

beforeEach(async () => {
  app = await renderApp({
    now: '2027-02-09T08:00',
    timeZone: 'Asia/Tokyo',
    settings: { captureEnabled: true },
    prepareDevice: seedLastNight,
  });
  await openNightSounds();
});

test('lists the clips under their night, with length and expiry', () => {
  expect(screen.getByRole('heading', { name: 'Last night' })).toBeOnTheScreen();
  expect(screen.getByText('2:27 · 15 s · kept')).toBeOnTheScreen();
  expect(screen.getByText('4:00 · 11 s · deleted in 14 days')).toBeOnTheScreen();
});

test('shows the same times in another zone', async () => {
  setTimeZone('America/Los_Angeles');

  await relaunchAppAt('2027-02-10T08:00');

  expect(listClipTimes()).toEqual(['2:27', '4:00', '5:32']);
});

test('only the starred clip remains at a launch 15 days later', async () => {
  await relaunchAppAt('2027-02-24T08:00');

  expect(listClipTimes()).toEqual(['2:27']);
  expect(app.device.clipStorage.listFiles()).toHaveLength(1);
});

test('removing the star of an expired clip asks before it deletes the clip', async () => {
  await relaunchAppAt('2027-02-24T08:00');

  await app.pressControl('checkbox', 'Star the clip from 2:27');
  expect(app.device.clipStorage.listFiles()).toHaveLength(1);
  await app.pressButton('Remove star and delete');

  expect(screen.getByText('Your night sounds will appear here.')).toBeOnTheScreen();
});

test('a tap on the waveform plays from that point', async () => {
  const waveform = screen.getByLabelText('Position in the clip from 2:27');
  fireEvent(waveform, 'layout', { nativeEvent: { layout: { width: 200, height: 44 } } });

  fireEvent(waveform, 'pressIn', { nativeEvent: { locationX: 100 } });
  await app.runAction(() => fireEvent.press(waveform));

  const [player] = app.device.audioOutput.listActivePlayers();
  expect(player.positionSec).toBeCloseTo(7.6, 0);
});

test('playback stops when another tab opens', async () => {
  await app.pressButton('Play the clip from 2:27');
  expect(screen.getByRole('button', { name: 'Pause the clip from 2:27' })).toBeOnTheScreen();

  await app.openTab('Clock');

  expect(app.device.audioOutput.players).toHaveLength(0);
});

test('deleting a playing clip stops it and removes its row and file', async () => {
  await app.pressButton('Play the clip from 4:00');

  await app.pressButton('Delete the clip from 4:00');
  await app.pressButton('Delete clip');

  expect(listClipTimes()).toEqual(['2:27', '5:32']);
  expect(app.device.clipStorage.listFiles()).toHaveLength(2);
  expect(app.device.audioOutput.players).toHaveLength(0);
});

test('the starred filter includes a newly starred clip', async () => {
  await app.pressControl('checkbox', 'Star the clip from 5:32');

  await app.pressControl('checkbox', 'Starred only');

  expect(listClipTimes()).toEqual(['2:27', '5:32']);
});

test('a star that cannot be saved is reported and not shown', async () => {
  allowErrorLog();
  app.device.sqlStorage.writeMode = 'failing';

  await app.pressControl('checkbox', 'Star the clip from 4:00');

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Star the clip from 4:00' })).not.toBeChecked();
});

test('makes text in the device language', async () => {
  app.device.localization.languageTags = ['it-IT', 'en-GB'];

  await app.pressButton(MAKE_TEXT_LABEL);

  expect(screen.getByText(DREAM_TEXT)).toBeOnTheScreen();
  expect(app.device.speech.requests).toMatchObject([
    { languageTag: 'it-IT', sampleRateHz: 16_000 },
  ]);
});

test('search finds a new transcript', async () => {
  await app.pressButton(MAKE_TEXT_LABEL);

  await app.enterText('Search your notes', ' ＬＩＢＲＡＲＹ ');

  expect(listClipTimes()).toEqual(['4:00']);
});

test('a search without a match offers to show all clips', async () => {
  await app.enterText('Search your notes', '%');
  expect(screen.getByText('No notes match.')).toBeOnTheScreen();

  await app.pressButton('Show all clips');

  expect(listClipTimes()).toHaveLength(3);
});

describe('a pending transcription', () => {
  beforeEach(async () => {
    app.device.speech.waitForRecognizer = () => new Promise(() => {});
    await app.pressButton(MAKE_TEXT_LABEL);
  });

  test('disables the transcription of other clips', () => {
    expect(screen.getByText('Making text on this phone…')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /make text from the clip at 5:32/ })).toBeDisabled();
  });

  test('can be requested again after a relaunch', async () => {
    await relaunchAppAt('2027-02-09T08:05');

    expect(screen.getByRole('button', { name: MAKE_TEXT_LABEL })).toBeEnabled();
  });
});

describe('a failed transcription', () => {
  beforeEach(async () => {
    app.device.speech.failure = 'timeout';
    await app.pressButton(MAKE_TEXT_LABEL);
  });

  test('names its cause', () => {
    expect(screen.getByText(/took too long/)).toBeOnTheScreen();
  });

  test('can be retried', async () => {
    app.device.speech.failure = null;

    await app.pressButton('Try again to make text from the clip at 4:00');

    expect(screen.getByText(DREAM_TEXT)).toBeOnTheScreen();
  });
});

test('a transcription without microphone permission starts no recognizer', async () => {
  app.device.microphone.permission = 'blocked';

  await app.pressButton(MAKE_TEXT_LABEL);

  expect(screen.getByText(/needs microphone access/)).toBeOnTheScreen();
  expect(app.device.speech.requests).toEqual([]);
});

test('a clip without its file keeps its text and cannot be played', async () => {
  app.device.clipStorage.deleteFile(app.device.clipStorage.listFiles()[0]);

  await relaunchAppAt('2027-02-09T08:05');

  expect(screen.getByText('The sound is no longer on this phone')).toBeOnTheScreen();
  expect(screen.getByText(/buy plum tea/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Play the clip from 2:27' })).toBeDisabled();
});
