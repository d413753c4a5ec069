import { expect, test, type Page } from '@playwright/test';

import { PreviewPage } from '../previewPage';

/** Records each audio element that the page creates in window.audioElements. */
function trackAudioElements(page: Page) {
  return page.addInitScript(() => {
    window.audioElements = [];
    window.Audio = class extends Audio {
      constructor(source) {
        super(source);
        window.audioElements.push(this);
      }
    };
  });
}

/** Returns the volume of the file that matches filePattern once it is audibly playing, or null. */
function getPlayingVolume(page: Page, filePattern: RegExp) {
  return page.evaluate(
    (pattern) =>
      window.audioElements.find(
        (audio) => pattern.test(audio.src) && !audio.paused && audio.currentTime > 0,
      )?.volume ?? null,
    filePattern,
  );
}

/** Starts the first night of a fresh install at 22:48, with the wake time two minutes ahead. */
test.beforeEach(async ({ page }) => {
  await trackAudioElements(page);
  const preview = new PreviewPage(page);
  await preview.openScenario('firstEvening');
  await preview.pressControl('slider', 'Wake time');
  await preview.getControl('textbox', 'Time').fill('22:50');
  await preview.pressButtons('Save', 'Good night', 'Continue', 'Not now');
  await page.getByText('Backup alarm set for 23:11').waitFor();
});

test('the sleep sound plays at the night volume', async ({ page }) => {
  await expect.poll(() => getPlayingVolume(page, /midnight_forest/)).toBe(0.3);
});

test('the ramp starts at 1%', async ({ page }) => {
  await new PreviewPage(page).jumpToNextEvent();

  await expect
    .poll(() => getPlayingVolume(page, /dawn_chorus|spring_forest|quiet_grove/))
    .toBeCloseTo(0.01, 3);
});

test('the warbler sounds and then cancels the backup', async ({ page }) => {
  await new PreviewPage(page).jumpToNextEvent();
  await page.getByText('Good morning').waitFor();

  await new PreviewPage(page).jumpToNextEvent();

  await expect.poll(() => getPlayingVolume(page, /bush_warbler/)).toBe(1);
  await expect
    .poll(() => page.evaluate(() => window.previewDevice.alarmScheduler.records))
    .toEqual([]);
});

test('the night survives a reload', async ({ page }) => {
  await page.waitForFunction(() => window.previewDevice.getNightState().storedBackupAt);

  await page.reload();
  await page.getByText('Backup alarm set for 23:11').click();

  await expect.poll(() => getPlayingVolume(page, /midnight_forest/)).toBe(0.3);
});

test('a pause during a pending play is not an error', async ({ page }) => {
  const playResult = page.evaluate(() => {
    const audio = new Audio(window.audioElements[0].src);
    const pendingPlay = audio.play();
    audio.pause();
    return pendingPlay;
  });

  await expect(playResult).resolves.toBeUndefined();
});
