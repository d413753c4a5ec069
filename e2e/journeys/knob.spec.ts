import { expect, test } from '@playwright/test';

import { dragKnob } from '../knobDrag';
import { PreviewPage } from '../previewPage';

test.beforeEach(({ page }) => new PreviewPage(page).openScenario('firstEvening'));

test('a quarter turn adds 15 minutes', async ({ page }) => {
  const knob = page.getByRole('slider', { name: 'Wake time' });
  await knob.hover();

  await dragKnob(page, 15);

  await expect(knob).toHaveAttribute('aria-valuetext', '7:15');
});

test('a long press locks the knob against a drag', async ({ page }) => {
  const knob = page.getByRole('slider', { name: 'Wake time' });
  await knob.hover();
  await page.mouse.down();
  await page.getByTestId('knobLockIcon').waitFor();
  await page.mouse.up();

  await dragKnob(page, 15);

  await expect(knob).toHaveAttribute('aria-valuetext', '7:00, locked');
});
