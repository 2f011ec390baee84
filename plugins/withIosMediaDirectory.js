const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const LAUNCH_STATEMENTS = `
    var mediaDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("media", isDirectory: true)
    var mediaResourceValues = URLResourceValues()
    mediaResourceValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: mediaDirectory, withIntermediateDirectories: true)
    try? mediaDirectory.setResourceValues(mediaResourceValues)
`;

/** Excludes downloaded movies and episodes from backups. expo-file-system has no API for it. */
module.exports = function withIosMediaDirectory(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: LAUNCH_STATEMENTS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'media-directory',
      comment: '//',
    }).contents;
    return modConfig;
  });
};
