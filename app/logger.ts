export interface Logger {
  logError: (message: string, error: unknown) => void;
  /** Logs the rejection of a task that the caller must not wait for. */
  logRejection: (message: string, task: Promise<unknown>) => void;
}

/** Returns a logger that writes to the device log. Never pass it transcripts or coordinates. */
export function createLogger(scope: string): Logger {
  function logError(message: string, error: unknown): void {
    console.error(`[${scope}] ${message}`, error);
  }

  function logRejection(message: string, task: Promise<unknown>): void {
    task.catch((error: unknown) => logError(message, error));
  }

  return { logError, logRejection };
}
