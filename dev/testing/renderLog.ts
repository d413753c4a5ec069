import { nights } from 'app/db/schema';
import { insertRows } from 'dev/seeds/insertRows';
import { createNightFixture } from 'dev/seeds/nightFixture';

import { renderApp } from './renderApp';
import { seedTestHistory } from './seedTestHistory';
import type { TestDeviceOptions } from './TestDevice';

const TODAY = '2027-02-12';
const NOW = `${TODAY}T09:00`;

type NightOptions = Parameters<typeof createNightFixture>[0];

/** Stores a night fixture per element of nightOptions, and opens the Log on Friday 2027-02-12. */
export async function renderLog(
  nightOptions: NightOptions[],
  options: Omit<TestDeviceOptions, 'prepareDevice'> = {},
): ReturnType<typeof renderApp> {
  const app = await renderApp({
    now: NOW,
    ...options,
    prepareDevice: ({ database }) =>
      insertRows(database, nights, nightOptions.map(createNightFixture)),
  });
  await app.openTab('Log');
  return app;
}

/** Opens the Log on Friday 2027-02-12 after nightCount seeded nights with motion and clips. */
export async function renderSeededLog(nightCount: number): ReturnType<typeof renderApp> {
  const app = await renderApp({
    now: NOW,
    prepareDevice: (device) => seedTestHistory(device, TODAY, nightCount),
  });
  // The remaining statements are those that opening the Log runs.
  app.device.sqlStorage.statements = [];
  await app.openTab('Log');
  return app;
}
