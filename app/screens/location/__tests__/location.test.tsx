import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { loadSettings } from 'app/db/settings';
import { createTranslator } from 'app/i18n/translator';
import { allowErrorLog } from 'dev/testing/consoleLog';
import { renderApp, renderNight } from 'dev/testing/renderApp';

const TOKYO = { lat: 35.6581, lon: 139.7414, tz: 'Asia/Tokyo' };
const TROMSO = { lat: 69.6492, lon: 18.9553, tz: 'Europe/Oslo' };

async function openSettingsPage(rowName, options) {
  const app = await renderApp({ timeZone: 'Asia/Tokyo', now: '2026-06-21T12:00', ...options });
  await app.openTab('Settings');
  await app.pressButton(rowName);
  return app;
}

function openLocation(options) {
  return openSettingsPage(/^Location/, options);
}

async function saveCoordinates(app, latitudeText, longitudeText) {
  await app.enterText('Latitude', latitudeText);
  await app.enterText('Longitude', longitudeText);
  await app.pressButton('Save');
}

async function expectStoredSettings(app, expectedSettings) {
  expect(await loadSettings(app.device.database)).toMatchObject(expectedSettings);
}

describe('the device location', () => {
  test('is stored with the zone', async () => {
    const app = await openLocation();

    await app.pressButton('Use my location');

    await expectStoredSettings(app, TOKYO);
  });

  test('is confirmed by the sun times of the current date', async () => {
    const app = await openLocation();

    await app.pressButton('Use my location');

    expect(screen.getByText('4:25:30')).toBeOnTheScreen();
    expect(screen.getByText('19:00:02')).toBeOnTheScreen();
  });

  test('explains a denied permission', async () => {
    const app = await openLocation();
    app.device.locationProvider.permissionResponse = 'denied';

    await app.pressButton('Use my location');

    expect(screen.getByText('Location wasn’t allowed')).toBeOnTheScreen();
  });

  test('offers the system settings for a blocked permission', async () => {
    const app = await openLocation();
    app.device.locationProvider.permission = 'blocked';

    await app.pressButton('Use my location');
    await app.pressButton('Open system settings');

    expect(app.device.system.openedPages).toEqual(['app']);
  });

  test('keeps the previous location when no fix is available', async () => {
    const app = await openLocation({ settings: TROMSO });
    app.device.locationProvider.coordinates = null;

    await app.pressButton('Use my location');

    expect(screen.getByText('Your location couldn’t be found')).toBeOnTheScreen();
    await expectStoredSettings(app, TROMSO);
  });

  test('shows an OS error as an unavailable location', async () => {
    allowErrorLog();
    const app = await openLocation();
    app.device.locationProvider.waitForFix = () => Promise.reject(new Error('Provider failed'));

    await app.pressButton('Use my location');

    expect(screen.getByText('Your location couldn’t be found')).toBeOnTheScreen();
  });

  test('does not replace text typed while the fix was pending', async () => {
    const app = await openLocation();
    let resolveFix;
    app.device.locationProvider.waitForFix = () => new Promise((resolve) => (resolveFix = resolve));
    await app.pressButton('Use my location');
    expect(screen.getByRole('button', { name: 'Finding your location…' })).toBeDisabled();

    await app.enterText('Latitude', '52.5');
    await app.runAction(resolveFix);

    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('52.5');
    await expectStoredSettings(app, { lat: null, lon: null });
  });
});

describe('typed coordinates', () => {
  test('with decimal commas are unchanged by a second save under pt-BR', async () => {
    const { t } = createTranslator('pt');
    const rowName = new RegExp(`^${t('settings.location')}`);
    const app = await renderApp({
      prepareDevice: ({ localization }) => {
        localization.languageTags = ['pt-BR'];
      },
    });
    await app.openTab(t('tabs.settings'));
    await app.pressButton(rowName);
    await app.enterText(t('location.latitude.label'), '-23,55');
    await app.enterText(t('location.longitude.label'), '-46,63');
    await app.pressButton(t('common.save'));
    await expectStoredSettings(app, { lat: -23.55, lon: -46.63 });

    await app.pressButton(t('common.back'));
    await app.pressButton(rowName);
    await app.pressButton(t('common.save'));

    expect(screen.getByDisplayValue('-23,55')).toBeOnTheScreen();
    expect(screen.getByText(t('location.saved'))).toBeOnTheScreen();
    await expectStoredSettings(app, { lat: -23.55, lon: -46.63 });
  });

  test.each([
    ['91', 'Latitude runs from −90 to 90.'],
    ['', 'Enter a latitude.'],
    ['Kyoto', 'Enter one number, such as 35.66 or 23.55 S.'],
  ])('with the latitude %j are refused and kept in the form', async (text, expectedMessage) => {
    const app = await openLocation({ settings: TOKYO });

    await saveCoordinates(app, text, '10');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue(text);
    await expectStoredSettings(app, TOKYO);
  });

  test('fill both fields when a pair is pasted', async () => {
    const app = await openLocation({ settings: TOKYO });

    await app.enterText('Longitude', '52.52, 13.405');

    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('52.52');
    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('13.405');
  });

  test('are not split while a pair is being typed', async () => {
    const app = await openLocation();
    await app.enterText('Latitude', '52.52, ');

    await app.enterText('Latitude', '52.52, 1');

    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('52.52, 1');
  });

  test('use a keyboard that has a minus sign', async () => {
    await openLocation();

    const expectedType = { ios: 'numbers-and-punctuation', android: 'numeric' }[Platform.OS];
    expect(screen.getByLabelText('Latitude')).toHaveProp('keyboardType', expectedType);
  });

  test('are kept when the confirmation after Back is cancelled', async () => {
    const app = await openLocation();
    await app.enterText('Latitude', '52.52');

    await app.pressButton('Back');
    await app.pressButton('Cancel');

    expect(screen.getByDisplayValue('52.52')).toBeOnTheScreen();
  });

  test('are discarded when a later Back is confirmed', async () => {
    const app = await openLocation();
    await app.enterText('Latitude', '52.52');
    await app.pressButton('Back');
    await app.pressButton('Cancel');

    await app.pressButton('Back');
    await app.pressButton('Discard');

    expect(screen.queryByLabelText('Latitude')).toBeNull();
  });
});

test('"Remove location" clears the coordinates and the zone', async () => {
  const app = await openLocation({ settings: TOKYO });

  await app.pressButton('Remove location');
  await app.pressButton('Remove');

  await expectStoredSettings(app, { lat: null, lon: null, tz: null });
});

describe.each([
  ['day', '2027-06-21T23:00', 'The sun stays up all day and all night.'],
  ['night', '2027-12-21T23:00', 'The sun stays below the horizon all day.'],
])('polar %s', (polarState, now, expectedExplanation) => {
  const options = { timeZone: 'Europe/Oslo', now, settings: TROMSO };

  test('is explained on the Location screen', async () => {
    await openLocation(options);

    expect(screen.getByText('No sunrise today')).toBeOnTheScreen();
    expect(screen.getByText(expectedExplanation)).toBeOnTheScreen();
  });

  test('is stored on a night, with null sun times', async () => {
    const app = await renderNight(options);

    expect(await app.device.listNights()).toMatchObject([
      { sunsetAt: null, sunriseAt: null, polarState },
    ]);
  });
});

describe('the sun method page', () => {
  test("shows today's figures", async () => {
    await openSettingsPage('How sun times are worked out', { settings: TOKYO });

    expect(screen.getByLabelText('Directly overhead at, 23.4° N')).toBeOnTheScreen();
    expect(screen.getByLabelText('Daylight, 14 h 35 min')).toBeOnTheScreen();
  });

  test('leads to the Location screen when no location is set', async () => {
    const app = await openSettingsPage('How sun times are worked out');

    await app.pressButton('Set a place for sunrise');

    expect(screen.getByRole('button', { name: 'Use my location' })).toBeOnTheScreen();
  });
});
