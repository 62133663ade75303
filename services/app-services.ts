import type { ComponentType } from 'react';

import type { Colors, ColorScheme } from '@/constants/colors';
import type { SqlConnection } from '@/database/connection';
import type { Clock, IsoDate } from '@/domain/dates/iso-date';
import type { StoredSetting, ThemePreference } from '@/domain/settings/settings';
import type { FileService, StoredFile } from '@/services/file-service';

/** The subset of AsyncStorage that the app calls. */
export type KeyValueStorage = {
  multiGet: (keys: string[]) => Promise<readonly StoredSetting[]>;
  multiSet: (entries: [string, string][]) => Promise<void>;
};

/** The picker is open for as long as it is mounted. */
export type DatePickerProps = {
  date: IsoDate;
  maximumDate: IsoDate;
  colors: Colors;
  colorScheme: ColorScheme;
  onSelect: (date: IsoDate) => void;
  onDismiss: () => void;
};

/** Everything that the app needs from its platform. Each entry point supplies one. */
export type AppServices = {
  appVersion: string;
  openDatabase: (file: StoredFile) => Promise<SqlConnection>;
  settingsStorage: KeyValueStorage;
  files: FileService;
  clipboard: { readText: () => Promise<string>; writeText: (text: string) => Promise<void> };
  playKeyHaptic: () => void;
  /** Themes what the system draws: the keyboard, the date picker and the navigation bar. */
  setNativeTheme: (theme: ThemePreference) => void;
  clock: Clock;
  generateId: () => string;
  DatePicker: ComponentType<DatePickerProps>;
};
