import { useQueryClient } from '@tanstack/react-query';

import { useStores } from '@/context/StoresContext';
import { EMPTY_INPUT } from '@/domain/calculator/input-reducer';

/** Returns a function that drops everything in memory that refers to rows that were replaced. */
export function useResetCaches() {
  const queryClient = useQueryClient();
  const { calculatorStore, businessStore, historyStore } = useStores();

  return function resetCaches() {
    calculatorStore.setState({ input: EMPTY_INPUT });
    businessStore.setState(businessStore.getInitialState());
    historyStore.setState(historyStore.getInitialState());
    void queryClient.resetQueries();
  };
}
