const LIGHT_COLORS = {
  background: '#f8fafc',
  surface: '#ffffff',
  surfaceContainer: '#f1f5f9',
  surfaceContainerHigh: '#e2e8f0',
  onSurface: '#0f172a',
  onSurfaceVariant: '#556478',
  outline: '#7c8ba1',
  outlineVariant: '#e2e8f0',
  primary: '#2563eb',
  onPrimary: '#ffffff',
  primaryContainer: '#dbeafe',
  onPrimaryContainer: '#1e40af',
  error: '#c81e1e',
  errorContainer: '#fee2e2',
  success: '#15803d',
  successContainer: '#dcfce7',
  tertiary: '#b45309',
  tertiaryContainer: '#fef3c7',
  inverseSurface: '#1e293b',
  inverseOnSurface: '#f1f5f9',
  inversePrimary: '#93c5fd',
  selection: 'rgba(37, 99, 235, 0.1)',
  ripple: 'rgba(15, 23, 42, 0.12)',
  scrim: 'rgba(15, 23, 42, 0.45)',
  shadow: 'rgba(15, 23, 42, 0.1)',
};

export type ColorRole = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorRole, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  background: '#020617',
  surface: '#0f172a',
  surfaceContainer: '#1e293b',
  surfaceContainerHigh: '#283548',
  onSurface: '#f1f5f9',
  onSurfaceVariant: '#94a3b8',
  outline: '#64748b',
  outlineVariant: '#1e293b',
  primary: '#60a5fa',
  onPrimary: '#020617',
  primaryContainer: '#172f5c',
  onPrimaryContainer: '#bfdbfe',
  error: '#f87171',
  errorContainer: '#3b1620',
  success: '#4ade80',
  successContainer: '#10301f',
  tertiary: '#fbbf24',
  tertiaryContainer: '#35280f',
  inverseSurface: '#e2e8f0',
  inverseOnSurface: '#0f172a',
  inversePrimary: '#1d4ed8',
  selection: 'rgba(96, 165, 250, 0.16)',
  ripple: 'rgba(241, 245, 249, 0.14)',
  scrim: 'rgba(0, 0, 0, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.4)',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** The foreground and background roles of a tinted element. */
export const TONES = {
  primary: { foreground: 'primary', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  tertiary: { foreground: 'tertiary', background: 'tertiaryContainer' },
  neutral: { foreground: 'onSurfaceVariant', background: 'surfaceContainer' },
} as const;

export type Tone = keyof typeof TONES;
