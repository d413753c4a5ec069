import type { ScreenState } from './screenState';
import type { PreviewPage } from '../previewPage';

async function pressLogButton(preview: PreviewPage, buttonName: string) {
  await preview.openTab('log');
  await preview.pressButton(buttonName);
}

export async function openLatestNight(preview: PreviewPage) {
  await preview.openTab('log');
  await pressText(preview, preview.t('log.row.toGetUp'));
}

function pressText(preview: PreviewPage, text: string) {
  const textLocator = preview.page.getByText(text, { exact: true });
  return preview.page.getByRole('button').filter({ has: textLocator }).first().click();
}

async function scrollLog(preview: PreviewPage) {
  await preview.openTab('log');
  await preview.getControl('heading', preview.t('log.weekdays.title')).waitFor();
  await preview.scrollBy(850);
}

async function openTaggedNight(preview: PreviewPage, tag: string) {
  await scrollLog(preview);
  await pressText(preview, tag);
}

function openRangeSheet(preview: PreviewPage) {
  return pressLogButton(
    preview,
    preview.t('log.range.button', { range: preview.t('log.range.month') }),
  );
}

const openLog = (preview: PreviewPage) => preview.openTab('log');

export const LOG_SCREENS: ScreenState[] = [
  { name: 'log', scenario: 'morning', reachState: openLog },
  { name: 'log-empty', scenario: 'firstEvening', reachState: openLog },
  { name: 'log-one-night', scenario: 'oneNight', reachState: openLog },
  { name: 'log-polar-night', scenario: 'polarNight', reachState: openLog },
  { name: 'log-nights', scenario: 'morning', reachState: scrollLog },
  { name: 'log-period', scenario: 'morning', reachState: openRangeSheet },
  {
    name: 'log-weekday-values',
    scenario: 'morning',
    reachState: (preview) => pressLogButton(preview, preview.t('log.weekdays.title')),
  },
  {
    name: 'log-sunrise-values',
    scenario: 'morning',
    reachState: (preview) => pressLogButton(preview, preview.t('log.sunrise.title')),
  },
  {
    name: 'log-wake-sounds',
    scenario: 'morning',
    reachState: (preview) => pressLogButton(preview, preview.t('log.wakeSounds.title')),
  },
  {
    name: 'log-sleep-year',
    scenario: 'morning',
    reachState: async (preview) => {
      await openRangeSheet(preview);
      await preview.pressControl('radio', preview.t('log.range.year'));
      await preview.pressButtonsByKey('nightFigures.sleepLabel.sleep');
    },
  },
  { name: 'night-ring', scenario: 'morning', reachState: openLatestNight },
  { name: 'night-ring-no-place', scenario: 'oneNight', reachState: openLatestNight },
  { name: 'night-ring-polar-night', scenario: 'polarNight', reachState: openLatestNight },
  {
    name: 'night-ring-nap',
    scenario: 'morning',
    reachState: (preview) => openTaggedNight(preview, preview.t('log.row.nap')),
  },
  {
    name: 'night-ring-abandoned',
    scenario: 'morning',
    reachState: (preview) => openTaggedNight(preview, preview.t('nightFigures.outcome.abandoned')),
  },
  {
    name: 'night-ring-up-time',
    scenario: 'morning',
    reachState: async (preview) => {
      await openLatestNight(preview);
      await preview.pressButtonsByKey('nightRing.correctUpTime');
    },
  },
  {
    name: 'night-ring-delete',
    scenario: 'morning',
    reachState: async (preview) => {
      await openLatestNight(preview);
      await preview.pressButtonsByKey('nightRing.delete.night.action');
    },
  },
];
