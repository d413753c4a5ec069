import { defineConfig } from '@playwright/test';
import which from 'which';

const BASE_URL = 'http://localhost:8081';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/buildBundle.ts',
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: BASE_URL,
    timezoneId: 'Asia/Tokyo',
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: which.sync(String(process.env.CHROMIUM_PATH ?? 'chromium')),
      // These draw text as a phone does.
      args: ['--disable-lcd-text', '--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'journeys', testMatch: 'journeys/*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots/*.spec.ts' },
  ],
  webServer: {
    command: 'npm run dev',
    url: BASE_URL,
    reuseExistingServer: !process.env.CI,
    timeout: 120_000,
  },
});
