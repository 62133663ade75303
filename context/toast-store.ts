import { createStore } from 'zustand';

type ToastAction = { label: string; onPress: () => void };
export type ToastMessage = { id: number; text: string; action?: ToastAction };

type ToastState = {
  toast: ToastMessage | null;
  /** The mounted toast hosts, in mount order. The last one displays the toast. */
  hostIds: string[];
  showToast: (text: string, action?: ToastAction) => void;
  dismissToast: () => void;
  /** Returns the function that unregisters `hostId`. */
  registerHost: (hostId: string) => () => void;
};

export function createToastStore() {
  let toastCount = 0;

  return createStore<ToastState>((set) => ({
    toast: null,
    hostIds: [],
    showToast: (text, action) => set({ toast: { id: ++toastCount, text, action } }),
    dismissToast: () => set({ toast: null }),
    registerHost(hostId) {
      set(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
      return () => set(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
    },
  }));
}
