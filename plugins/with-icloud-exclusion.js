const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const EXCLUSION_SWIFT = `    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(resourceValues)`;

/**
 * Excludes the Documents directory, which holds the database, from iCloud backup at each launch.
 */
module.exports = function withIcloudExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'icloud-exclusion',
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SWIFT,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
