const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const LAUNCH_STATEMENTS = `
    for directoryName in ["media", "playlists"] {
      var directory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent(directoryName, isDirectory: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: directory, withIntermediateDirectories: true)
      try? directory.setResourceValues(resourceValues)
    }
`;

/** Excludes downloaded videos and M3U files from backups. expo-file-system has no API for it. */
module.exports = function withIosBackupExclusions(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: LAUNCH_STATEMENTS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'backup-exclusions',
      comment: '//',
    }).contents;
    return modConfig;
  });
};
