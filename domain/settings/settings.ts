import { acceptField, rejectField, type FieldResult } from '@/domain/field-result';
import { RUPEE_SYMBOL } from '@/domain/numbers/format-number';
import { parseRate } from '@/domain/numbers/parse-number';
import { countCharacters } from '@/domain/text';
import {
  isBoolean,
  isNumber,
  isOneOf,
  isString,
  parseJson,
  type Guard,
} from '@/domain/type-guards';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const ANGLE_MODES = ['deg', 'rad'] as const;
export type AngleMode = (typeof ANGLE_MODES)[number];

export const ANGLE_MODE_LABELS: Record<AngleMode, string> = { deg: 'Degrees', rad: 'Radians' };

export const DECIMALS_OPTIONS = [0, 1, 2, 3, 4];

export type Settings = {
  theme: ThemePreference;
  currencySymbol: string;
  decimals: number;
  defaultGstPct: number;
  angleMode: AngleMode;
  isKeyVibrationEnabled: boolean;
};

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  currencySymbol: RUPEE_SYMBOL,
  decimals: 2,
  defaultGstPct: 18,
  angleMode: 'deg',
  isKeyVibrationEnabled: true,
};

/** The stored form of one setting: its key and its value as JSON, or null when it is unset. */
export type StoredSetting = readonly [key: string, jsonValue: string | null];

const MAX_CURRENCY_SYMBOL_LENGTH = 4;

export function parseCurrencySymbol(text: string): FieldResult<string> {
  const symbol = text.trim();
  if (symbol === '' || countCharacters(symbol) > MAX_CURRENCY_SYMBOL_LENGTH) {
    return rejectField(`Enter 1 to ${MAX_CURRENCY_SYMBOL_LENGTH} characters`);
  }
  return /[\d+−-]/.test(symbol)
    ? rejectField('Leave out digits, plus and minus')
    : acceptField(symbol);
}

function isCurrencySymbol(value: unknown): value is string {
  return isString(value) && parseCurrencySymbol(value).ok;
}

function isRate(value: unknown): value is number {
  return isNumber(value) && parseRate(String(value)).ok;
}

export function serializeSettings(settings: Partial<Settings>): [string, string][] {
  return Object.entries(settings).map(([key, value]) => [key, JSON.stringify(value)]);
}

/** A missing or invalid value falls back to its default without affecting the other settings. */
export function deserializeSettings(storedSettings: readonly StoredSetting[]): Settings {
  const jsonValues = new Map(storedSettings);

  function readSetting<Key extends keyof Settings>(key: Key, guard: Guard<Settings[Key]>) {
    return parseJson(jsonValues.get(key) ?? 'null', guard) ?? DEFAULT_SETTINGS[key];
  }

  return {
    theme: readSetting('theme', isOneOf(THEME_PREFERENCES)),
    currencySymbol: readSetting('currencySymbol', isCurrencySymbol),
    decimals: readSetting('decimals', isOneOf(DECIMALS_OPTIONS)),
    defaultGstPct: readSetting('defaultGstPct', isRate),
    angleMode: readSetting('angleMode', isOneOf(ANGLE_MODES)),
    isKeyVibrationEnabled: readSetting('isKeyVibrationEnabled', isBoolean),
  };
}
