import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Ginti',
  slug: 'ginti',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { supportsTablet: true },
};

export default config;
