import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { describe } from 'node:test';

import { ROOT_DIRECTORY } from '../paths';
import { createTemporaryDirectory } from '../temporaryDirectory';
import { defineAndroidChecks } from './androidChecks';
import { defineIosChecks } from './iosChecks';
import { runExpo } from './runExpo';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'plugins',
  'app/assets',
  'app/i18n/locales',
];

/** Returns the directory of a prebuilt copy. Prebuild edits package.json, so it never runs in place. */
function prebuildProjectCopy(): string {
  const directory = createTemporaryDirectory();
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, input), path.join(directory, input), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  runExpo(directory, ['prebuild', '--no-install']);
  return directory;
}

const projectDirectory = prebuildProjectCopy();
void describe('Android', () => defineAndroidChecks(path.join(projectDirectory, 'android')));
void describe('iOS', () => defineIosChecks(path.join(projectDirectory, 'ios')));
