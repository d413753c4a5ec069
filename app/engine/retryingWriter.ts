import { createEmitter } from 'app/emitter';
import { createLogger } from 'app/logger';
import type { Unsubscribe } from 'app/services/subscription';

const logger = createLogger('retryingWriter');

type WriteOperation = () => Promise<void>;

/** Persists state whose in-memory copy is already in effect, and keeps failed writes for a retry. */
export interface RetryingWriter {
  /** A later write with the same key supersedes a failed one. */
  startWrite: (key: string, operation: WriteOperation) => void;
  /** Resolves once every write started so far has succeeded or failed. */
  waitForWrites: () => Promise<void>;
  retryFailedWrites: () => void;
  discardFailedWrites: () => void;
  /** After each write, reports whether any write awaits a retry. */
  subscribe: (listener: (hasFailure: boolean) => void) => Unsubscribe;
}

export function createRetryingWriter(): RetryingWriter {
  const emitter = createEmitter<boolean>();
  const latestOperations = new Map<string, WriteOperation>();
  const failedKeys = new Set<string>();
  let startedWrites = Promise.resolve();

  async function runWrite(key: string, operation: WriteOperation): Promise<void> {
    latestOperations.set(key, operation);
    try {
      await operation();
      failedKeys.delete(key);
      if (latestOperations.get(key) === operation) latestOperations.delete(key);
    } catch (error) {
      logger.logError(`Write of ${key} failed`, error);
      failedKeys.add(key);
    }
    emitter.emit(failedKeys.size > 0);
  }

  function startWrite(key: string, operation: WriteOperation): void {
    const write = runWrite(key, operation);
    startedWrites = startedWrites.then(() => write);
  }

  return {
    startWrite,
    waitForWrites: () => startedWrites,
    subscribe: emitter.subscribe,
    retryFailedWrites: () => {
      for (const [key, operation] of latestOperations) {
        if (failedKeys.has(key)) startWrite(key, operation);
      }
    },
    discardFailedWrites: () => {
      latestOperations.clear();
      failedKeys.clear();
      emitter.emit(false);
    },
  };
}
