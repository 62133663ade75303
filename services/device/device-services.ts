import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { openDatabaseAsync } from 'expo-sqlite';
import { Appearance, Platform } from 'react-native';

import type { AppServices } from '@/services/app-services';
import { AndroidDatePicker } from '@/services/device/AndroidDatePicker';
import { deviceClipboard } from '@/services/device/device-clipboard';
import { deviceFiles, openDirectory } from '@/services/device/device-files';
import { IosDatePicker } from '@/services/device/IosDatePicker';

function playKeyHaptic(): void {
  const feedback =
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Keyboard_Tap)
      : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
  // A phone without a haptics engine rejects, which must not affect the key press.
  feedback.catch(() => undefined);
}

export function createDeviceServices(): AppServices {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    // A cached connection would outlive a restore that replaces the file at the same path.
    openDatabase: ({ directory, name }) =>
      openDatabaseAsync(name, { useNewConnection: true }, openDirectory(directory).uri),
    settingsStorage: AsyncStorage,
    files: deviceFiles,
    clipboard: deviceClipboard,
    playKeyHaptic,
    setNativeTheme: (theme) =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    clock: { getTimestamp: Date.now },
    generateId: randomUUID,
    DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
  };
}
