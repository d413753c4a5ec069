import type { Page } from '@playwright/test';

/** The bottom sheet library logs this for every text field in a browser. */
const LIBRARY_WARNING = 'could not find scrollable ref!';

/** Returns a live list of the page's uncaught errors and its console errors and warnings. */
export function collectConsoleProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(String(error)));
  page.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && message.text() !== LIBRARY_WARNING) problems.push(message.text());
  });
  return problems;
}
