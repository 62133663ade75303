import { useServices } from '@/context/ServicesContext';
import { useStores } from '@/context/StoresContext';
import type { Settings } from '@/domain/settings/settings';
import { SAVE_FAILURE_MESSAGE, useToast } from '@/hooks/useToast';
import { saveSettings } from '@/services/settings-storage';

/** Applies `changes` at once, and reverts them with a toast if they cannot be stored. */
export function useUpdateSettings(failureMessage = SAVE_FAILURE_MESSAGE) {
  const { settingsStorage } = useServices();
  const { settingsStore } = useStores();
  const showToast = useToast();

  return async function updateSettings(changes: Partial<Settings>) {
    const previousSettings = settingsStore.getState();
    settingsStore.setState(changes);
    try {
      await saveSettings(settingsStorage, changes);
    } catch {
      settingsStore.setState(previousSettings);
      showToast(failureMessage);
    }
  };
}
