const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const LAUNCH_STATEMENTS = `
    // React Native and expo-video use the shared cache, which writes request URLs to Cache.db.
    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)

    // URLSession leaves a partial download in the temporary directory when the process is killed.
    let temporaryFiles = try? FileManager.default.contentsOfDirectory(
      at: FileManager.default.temporaryDirectory, includingPropertiesForKeys: nil)
    for file in temporaryFiles ?? [] where file.lastPathComponent.hasPrefix("CFNetworkDownload") {
      try? FileManager.default.removeItem(at: file)
    }
`;

/** Keeps iOS from retaining provider requests and responses, which hold the password. */
module.exports = function withIosNetworkPrivacy(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: LAUNCH_STATEMENTS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'network-privacy',
      comment: '//',
    }).contents;
    return modConfig;
  });
};
