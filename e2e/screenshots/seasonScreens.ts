import type { ScreenState } from './screenState';
import type { PreviewPage } from '../previewPage';

const openBookmarks = (preview: PreviewPage) => preview.openTab('bookmarks');

async function openWinter(preview: PreviewPage) {
  await openBookmarks(preview);
  await preview.pressControl('radio', preview.t('seasons.quarters.winter'));
}

/** A tile shows its Japanese name in every language, so one character of it identifies the tile. */
async function openSeason(preview: PreviewPage, nameCharacter: string) {
  await openBookmarks(preview);
  await preview.page.getByRole('button').filter({ hasText: nameCharacter }).last().click();
}

async function openLargeType(preview: PreviewPage) {
  await openSeason(preview, '鶯');
  await preview.pressControl('switch', preview.t('seasons.largeType'));
  await preview.scrollBy(400);
}

async function openAboutSeasons(preview: PreviewPage) {
  await openBookmarks(preview);
  await preview.pressButtonsByKey('aboutSeasons.title');
}

async function openLocation(preview: PreviewPage) {
  await preview.openTab('settings');
  await preview.pressButton(new RegExp(`^${preview.t('settings.location')}`));
}

async function requestLocation(preview: PreviewPage, providerState: object) {
  await openLocation(preview);
  await preview.page.evaluate((state) => {
    Object.assign(window.previewDevice.locationProvider, state);
  }, providerState);
  await preview.pressButtonsByKey('location.useDevice');
}

async function submitInvalidCoordinates(preview: PreviewPage) {
  await openLocation(preview);
  await preview.getControl('textbox', preview.t('location.latitude.label')).fill('91');
  await preview.getControl('textbox', preview.t('location.longitude.label')).fill('139.7.4');
  await preview.pressButtonsByKey('common.save');
}

async function openSunMethod(preview: PreviewPage) {
  await preview.openTab('settings');
  await preview.pressButtonsByKey('settings.sunMethod');
}

async function openHorizonDiagram(preview: PreviewPage) {
  await openSunMethod(preview);
  await preview.getControl('img', preview.t('sunMethod.diagram.label')).scrollIntoViewIfNeeded();
}

export const SEASON_SCREENS: ScreenState[] = [
  { name: 'bookmarks', scenario: 'morning', reachState: openWinter },
  { name: 'bookmarks-empty', scenario: 'firstEvening', reachState: openBookmarks },
  { name: 'bookmarks-complete', scenario: 'tenYears', reachState: openBookmarks },
  {
    name: 'bookmark-detail',
    scenario: 'morning',
    reachState: (preview) => openSeason(preview, '鶯'),
  },
  {
    name: 'bookmark-detail-uncollected',
    scenario: 'firstEvening',
    now: '2027-02-01T22:00',
    reachState: (preview) => openSeason(preview, '鶏'),
  },
  { name: 'bookmark-detail-large-type', scenario: 'morning', reachState: openLargeType },
  { name: 'about-seasons', scenario: 'morning', reachState: openAboutSeasons },
  { name: 'location', scenario: 'day', reachState: openLocation },
  { name: 'location-empty', scenario: 'firstEvening', reachState: openLocation },
  { name: 'location-invalid', scenario: 'firstEvening', reachState: submitInvalidCoordinates },
  {
    name: 'location-denied',
    scenario: 'firstEvening',
    reachState: (preview) => requestLocation(preview, { permissionResponse: 'denied' }),
  },
  {
    name: 'location-blocked',
    scenario: 'firstEvening',
    reachState: (preview) => requestLocation(preview, { permission: 'blocked' }),
  },
  {
    name: 'location-unavailable',
    scenario: 'firstEvening',
    reachState: (preview) => requestLocation(preview, { coordinates: null }),
  },
  { name: 'sun-method', scenario: 'day', reachState: openSunMethod },
  { name: 'sun-method-diagram', scenario: 'day', reachState: openHorizonDiagram },
  { name: 'sun-method-no-location', scenario: 'firstEvening', reachState: openSunMethod },
  { name: 'sun-method-polar-night', scenario: 'polarNight', reachState: openSunMethod },
];
