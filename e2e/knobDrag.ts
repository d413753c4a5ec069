import type { Page } from '@playwright/test';

import { computePolarPoint } from 'app/domain/polar';

/** Drags the knob clockwise with the mouse, in one movement per minute. */
export async function dragKnob(page: Page, minuteCount: number) {
  const box = await page.getByRole('slider', { name: 'Wake time' }).boundingBox();

  function moveToMinute(minute: number) {
    const { x, y } = computePolarPoint(minute / 60, box.width * 0.4);
    return page.mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y);
  }

  await moveToMinute(0);
  await page.mouse.down();
  for (let minute = 1; minute <= minuteCount; minute += 1) await moveToMinute(minute);
  await page.mouse.up();
}
