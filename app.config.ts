import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.ginti';

// The light and dark `primary` and the dark `background` of constants/colors.ts.
const ACCENT_COLORS = { light: '#2563eb', dark: '#60a5fa' };
const DARK_BACKGROUND = '#020617';

const config: ExpoConfig = {
  name: 'Ginti',
  slug: 'ginti',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: ACCENT_COLORS.light,
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: ACCENT_COLORS.light,
    },
    // The system pickers and the share sheet need no storage permission.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        // The system theme picks the splash screen. A white one would flash before a dark app.
        backgroundColor: ACCENT_COLORS.light,
        dark: { image: './assets/splash-icon.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      '@react-native-community/datetimepicker',
      { android: { datePicker: { colorAccent: ACCENT_COLORS } } },
    ],
    './plugins/with-offline-release',
    './plugins/with-icloud-exclusion',
  ],
};

export default config;
