import { expect, test } from '@playwright/test';

test.use({ viewport: { width: 1280, height: 900 } });

test('the backup rings after a force-quit, and its notification opens the app', async ({
  page,
}) => {
  const phone = page.frameLocator('iframe');
  await page.goto('/?scenario=oneNight&now=2027-02-12T23:00');
  await phone.getByRole('button', { name: 'Good night' }).click();
  await page.waitForFunction(() => window.frames[0].previewDevice.getNightState().storedBackupAt);
  await page.getByRole('button', { name: 'Force-quit' }).click();
  await phone.getByText('Asatori is not running.').waitFor();

  await page.getByRole('button', { name: 'Jump to next event' }).click();
  await phone.getByRole('button', { name: 'Time to get up' }).click();

  await expect(phone.getByRole('heading', { name: 'The backup alarm rang' })).toBeVisible();
});
