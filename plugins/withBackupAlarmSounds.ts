import { cpSync } from 'node:fs';
import path from 'node:path';

import {
  type ConfigPlugin,
  IOSConfig,
  withDangerousMod,
  withXcodeProject,
} from 'expo/config-plugins';

/** Paths relative to the project root. */
interface SoundPaths {
  ios: string;
  android: string;
}

const withIosSound: ConfigPlugin<string> = (config, soundPath) =>
  withXcodeProject(config, (modConfig) => {
    const { projectRoot, platformProjectRoot } = modConfig.modRequest;
    const groupName = IOSConfig.XcodeUtils.getProjectName(projectRoot);
    const resourcePath = `${groupName}/${path.basename(soundPath)}`;
    cpSync(path.join(projectRoot, soundPath), path.join(platformProjectRoot, resourcePath));
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath: resourcePath,
      groupName,
      isBuildFile: true,
      // eslint-disable-next-line @typescript-eslint/no-unsafe-assignment -- xcode has no types.
      project: modConfig.modResults,
    });
    return modConfig;
  });

const withAndroidSound: ConfigPlugin<string> = (config, soundPath) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const resourcePath = `app/src/main/res/raw/${path.basename(soundPath)}`;
      cpSync(path.join(projectRoot, soundPath), path.join(platformProjectRoot, resourcePath));
      return modConfig;
    },
  ]);

/** Adds one sound to each platform. The sounds option of expo-notifications adds both to both. */
const withBackupAlarmSounds: ConfigPlugin<SoundPaths> = (config, { ios, android }) =>
  withAndroidSound(withIosSound(config, ios), android);

export default withBackupAlarmSounds;
