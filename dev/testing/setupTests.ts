import { assertNoUnexpectedLog, captureConsoleLog } from './consoleLog';

declare global {
  function setTimeZone(timeZone: string): void;
}

beforeEach(() => {
  setTimeZone('UTC');
  captureConsoleLog();
});

afterEach(assertNoUnexpectedLog);
