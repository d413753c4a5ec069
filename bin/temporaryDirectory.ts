import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** Returns the path of a new, empty directory that is deleted when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(os.tmpdir(), 'asatori-'));
  process.once('exit', () => rmSync(directory, { recursive: true }));
  return directory;
}
