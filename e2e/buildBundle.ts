import { chromium, type FullConfig } from '@playwright/test';

const FIRST_BUILD_TIMEOUT_MS = 600_000;

/** Loads the preview once, so that no test waits for Metro's first build. */
export default async function buildBundle({ projects }: FullConfig) {
  const { baseURL, launchOptions } = projects[0].use;
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  page.setDefaultTimeout(FIRST_BUILD_TIMEOUT_MS);
  await page.goto(`${baseURL}/?panel=off`);
  await page.getByRole('button', { name: 'Good night' }).waitFor();
  await browser.close();
}
