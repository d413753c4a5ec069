import { expect, test } from '@playwright/test';

import { collectConsoleProblems } from '../consoleProblems';
import { PreviewPage } from '../previewPage';
import { LOG_SCREENS } from './logScreens';
import { NIGHT_SCREENS } from './nightScreens';
import { NIGHT_SOUND_SCREENS } from './nightSoundScreens';
import { SEASON_SCREENS } from './seasonScreens';
import { SETTINGS_SCREENS } from './settingsScreens';

const SCREEN_STATES = [
  ...NIGHT_SCREENS,
  ...LOG_SCREENS,
  ...NIGHT_SOUND_SCREENS,
  ...SEASON_SCREENS,
  ...SETTINGS_SCREENS,
];
const ANIMATION_DURATION_MS = 1600;
const SAFE_AREA_INSETS = {
  '390x844': { top: 47, bottom: 34 },
  '844x390': { left: 47, right: 47, bottom: 21 },
};
const STATUS_BAR_INSETS = { top: 20 };

const LOCALE = process.env.LOCALE ?? 'en-GB';
const VIEWPORT = process.env.VIEWPORT ?? '390x844';
const CLOCK = process.env.CLOCK ?? '24';
const [width, height] = VIEWPORT.split('x').map(Number);

test.use({ viewport: { width, height }, deviceScaleFactor: 2 });

for (const { name, scenario, now, hasErrorLog = false, reachState } of SCREEN_STATES) {
  test(name, async ({ page, context }) => {
    const consoleProblems = collectConsoleProblems(page);
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: SAFE_AREA_INSETS[VIEWPORT] ?? STATUS_BAR_INSETS,
    });
    const preview = new PreviewPage(page, LOCALE);
    await preview.openScenario(scenario, { clock: CLOCK, ...(now && { now }) });

    await reachState?.(preview);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: `screenshots/${LOCALE}-${VIEWPORT}/${name}.png` });

    expect(consoleProblems.length > 0, consoleProblems.join('\n')).toBe(hasErrorLog);
  });
}
