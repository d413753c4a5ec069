import type { ParseKeys } from 'i18next';

import type { ScreenState } from './screenState';
import type { PreviewPage } from '../previewPage';

/** Returns the steps that open Settings and press the buttons with these translation keys. */
function createSettingsSteps(...keys: ParseKeys[]) {
  return async (preview: PreviewPage) => {
    await preview.openTab('settings');
    await preview.pressButtonsByKey(...keys);
  };
}

function createScrollSteps(distancePx: number) {
  return async (preview: PreviewPage) => {
    await preview.openTab('settings');
    await preview.scrollBy(distancePx);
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
  { name: 'settings', scenario: 'morning', reachState: createSettingsSteps() },
  { name: 'settings-middle', scenario: 'morning', reachState: createScrollSteps(450) },
  { name: 'settings-end', scenario: 'morning', reachState: createScrollSteps(3000) },
  {
    name: 'settings-wake-sound',
    scenario: 'morning',
    reachState: createSettingsSteps('wakeSound.title'),
  },
  {
    name: 'settings-delete-all',
    scenario: 'morning',
    reachState: createSettingsSteps('settings.deleteAll.label'),
  },
  { name: 'alarm-check', scenario: 'morning', reachState: createSettingsSteps('alarmCheck.title') },
  {
    name: 'alarm-check-problems',
    scenario: 'warnings',
    reachState: createSettingsSteps('alarmCheck.title'),
  },
  {
    name: 'usage-advice',
    scenario: 'morning',
    reachState: createSettingsSteps('usageAdvice.title'),
  },
  {
    name: 'waking-notes',
    scenario: 'morning',
    reachState: createSettingsSteps('wakingNotes.title'),
  },
  { name: 'privacy', scenario: 'morning', reachState: createSettingsSteps('privacy.title') },
  { name: 'credits', scenario: 'morning', reachState: createSettingsSteps('credits.title') },
  { name: 'error-database', scenario: 'databaseError', hasErrorLog: true },
  { name: 'error-render', scenario: 'morning', hasErrorLog: true, reachState: causeRenderError },
];
