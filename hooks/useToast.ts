import { useStores } from '@/context/StoresContext';

export const SAVE_FAILURE_MESSAGE = 'Could not save, try again';

/** Returns `showToast`, whose identity is stable. */
export function useToast() {
  return useStores().toastStore.getState().showToast;
}
