const { withDangerousMod } = require('expo/config-plugins');
const fs = require('node:fs');
const path = require('node:path');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
  <uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove"/>
</manifest>
`;

/**
 * Removes the network and overlay permissions from Android release builds. `blockedPermissions`
 * would also remove them from debug builds, which need them to reach Metro.
 */
module.exports = function withOfflineRelease(config) {
  return withDangerousMod(config, [
    'android',
    (modConfig) => {
      const releaseDirectory = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/release',
      );
      fs.mkdirSync(releaseDirectory, { recursive: true });
      fs.writeFileSync(path.join(releaseDirectory, 'AndroidManifest.xml'), RELEASE_MANIFEST);
      return modConfig;
    },
  ]);
};
