import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

const SWIFT_SOURCE = `    do {
      var documentDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to exclude the document directory from backup: %@", error.localizedDescription)
    }`;

/** Excludes the document directory, which holds the database and the clips, at every launch. */
const withICloudBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      tag: 'icloud-backup-exclusion',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions:/,
      offset: 0,
      comment: '    //',
    }).contents;
    return modConfig;
  });

export default withICloudBackupExclusion;
