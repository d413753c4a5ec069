import { format } from 'node:util';

/** The bottom sheet logs this because the test renderer creates no native views. */
const TEST_RENDERER_WARNING = "Couldn't find the scrollable node handle id!";

let messages: string[] = [];
let isErrorLogAllowed = false;

/** Starts collecting console errors and warnings for one test. */
export function captureConsoleLog(): void {
  messages = [];
  isErrorLogAllowed = false;
  for (const level of ['error', 'warn'] as const) {
    jest.spyOn(console, level).mockImplementation((...values: unknown[]) => {
      if (values[0] !== TEST_RENDERER_WARNING) messages.push(format(...values));
    });
  }
}

/** Permits logged errors in the current test, and returns the live list of messages. */
export function allowErrorLog(): string[] {
  isErrorLogAllowed = true;
  return messages;
}

export function assertNoUnexpectedLog(): void {
  if (!isErrorLogAllowed && messages.length > 0) {
    throw new Error(`The test logged without allowErrorLog():\n${messages.slice(0, 3).join('\n')}`);
  }
}
