import type { PreviewPage } from '../previewPage';
import type { ScreenState } from './screenState';

/** Returns the steps that open Settings and press the buttons with these translation keys. */
function openSettings(...keys) {
  return async (preview: PreviewPage) => {
    await preview.openTab('settings');
    await preview.pressButtonsByKey(...keys);
  };
}

function scrollSettings(distance: number) {
  return async (preview: PreviewPage) => {
    await preview.openTab('settings');
    await preview.scrollBy(distance);
  };
}

/** The version is read while Settings renders. */
async function causeRenderError(preview: PreviewPage) {
  await preview.page.evaluate(() => {
    Object.defineProperty(window.previewDevice.system, 'appVersion', {
      get: () => {
        throw new Error('Render failure');
      },
    });
  });
  await preview.openTab('settings');
}

export const SETTINGS_SCREENS: ScreenState[] = [
  { name: 'settings', scenario: 'morning', reachState: openSettings() },
  { name: 'settings-middle', scenario: 'morning', reachState: scrollSettings(450) },
  { name: 'settings-end', scenario: 'morning', reachState: scrollSettings(3000) },
  { name: 'settings-wake-sound', scenario: 'morning', reachState: openSettings('wakeSound.title') },
  {
    name: 'settings-delete-all',
    scenario: 'morning',
    reachState: openSettings('settings.deleteAll.label'),
  },
  { name: 'alarm-check', scenario: 'morning', reachState: openSettings('alarmCheck.title') },
  {
    name: 'alarm-check-problems',
    scenario: 'warnings',
    reachState: openSettings('alarmCheck.title'),
  },
  { name: 'usage-advice', scenario: 'morning', reachState: openSettings('usageAdvice.title') },
  { name: 'waking-notes', scenario: 'morning', reachState: openSettings('wakingNotes.title') },
  { name: 'privacy', scenario: 'morning', reachState: openSettings('privacy.title') },
  { name: 'credits', scenario: 'morning', reachState: openSettings('credits.title') },
  { name: 'error-database', scenario: 'databaseError', hasErrorLog: true },
  { name: 'error-render', scenario: 'morning', hasErrorLog: true, reachState: causeRenderError },
];
