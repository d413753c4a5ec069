import { cpSync } from 'node:fs';
import path from 'node:path';

import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

/** Copies the source sets in plugins/android/ into android/app/src/. */
const withAndroidSources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const sourceDirectory = path.join(projectRoot, 'plugins/android');
      cpSync(sourceDirectory, path.join(platformProjectRoot, 'app/src'), { recursive: true });
      return modConfig;
    },
  ]);

export default withAndroidSources;
