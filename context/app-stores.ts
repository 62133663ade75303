import { createStore } from 'zustand';

import { createBusinessStore } from '@/context/business-store';
import { createCalculatorStore } from '@/context/calculator-store';
import { createHistoryStore } from '@/context/history-store';
import { createToastStore } from '@/context/toast-store';
import type { Settings } from '@/domain/settings/settings';

export type AppStores = ReturnType<typeof createAppStores>;

export function createAppStores(settings: Settings) {
  const settingsStore = createStore(() => settings);
  const calculatorStore = createCalculatorStore(settings.angleMode);

  settingsStore.subscribe(({ angleMode }, previous) => {
    if (angleMode !== previous.angleMode) calculatorStore.setState({ angleMode });
  });

  return {
    settingsStore,
    calculatorStore,
    businessStore: createBusinessStore(),
    historyStore: createHistoryStore(),
    toastStore: createToastStore(),
  };
}
