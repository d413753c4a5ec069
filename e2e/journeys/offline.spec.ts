import { expect, test } from '@playwright/test';

import { collectConsoleProblems } from '../consoleProblems';
import { PreviewPage } from '../previewPage';

const SETTINGS_PAGES = [
  'Alarm check',
  'Location',
  'How sun times',
  'Usage advice',
  'Notes on waking',
  'Privacy',
  'Credits',
];

async function visitEveryScreen(preview: PreviewPage) {
  await preview.openScenario('missedAlarm');
  await preview.openScenario('weekdayAlarm');
  await preview.pressButtons('Stop alarm', 'Morning birds', 'Close', 'Nap', 'Start nap');
  await preview.page.getByText('You can lock your phone now').waitFor();
  await preview.jumpToNextEvent();
  await preview.pressButtons('I’m up', 'Keep morning birds playing', 'Close', 'Done');

  await preview.openTab('log');
  await preview.pressButtons(
    /Thursday 11 February/,
    'Previous night',
    'Next night',
    'Night sounds',
    /^Back$/,
    /^Back$/,
  );
  await preview.pressControl('radio', 'Night sounds');
  await preview.pressButtons(/^Play the clip/, /^Make text/);

  await preview.openTab('bookmarks');
  await preview.pressButtons('About the 72 seasons', /^Back$/, /bush warbler/, /^Back$/);

  await preview.openTab('settings');
  for (const title of SETTINGS_PAGES) await preview.pressButtons(title, /^Back$/);
}

test('no screen makes a request beyond the dev server', async ({ page, context, baseURL }) => {
  const requestedOrigins = new Set();
  context.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));
  page.on('websocket', (socket) => requestedOrigins.add(socket.url()));

  await visitEveryScreen(new PreviewPage(page));

  expect([...requestedOrigins]).toEqual([baseURL]);
});

test('no screen logs an error or a warning', async ({ page }) => {
  const consoleProblems = collectConsoleProblems(page);

  await visitEveryScreen(new PreviewPage(page));

  expect(consoleProblems).toEqual([]);
});
