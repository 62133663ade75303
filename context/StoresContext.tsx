import { createContext } from 'react';
import { useStore } from 'zustand';

import type { AppStores } from '@/context/app-stores';
import { useRequiredContext } from '@/context/useRequiredContext';
import type { Settings } from '@/domain/settings/settings';

export const StoresContext = createContext<AppStores | null>(null);

export function useStores(): AppStores {
  return useRequiredContext(StoresContext, 'StoresContext');
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useStores().settingsStore, (settings) => settings[key]);
}
