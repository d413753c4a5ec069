import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

/** Registers a named assertion. The runner reports a failure and sets the exit code. */
export function defineCheck(name: string, assertion: () => void): void {
  void test(name, assertion);
}

/** Returns a file's text without the whitespace between XML tags. */
export function readCompactText(...pathSegments: string[]): string {
  return readFileSync(path.join(...pathSegments), 'utf8').replace(/>\s+</g, '><');
}

/** Returns the first capture group of every match of pattern, which must have the g flag. */
export function listMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap((match) => match.slice(1, 2));
}

export function assertIncludes(text: string, expectedText: string): void {
  assert.ok(text.includes(expectedText), `Expected the file to include: ${expectedText}`);
}
