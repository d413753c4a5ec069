import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ToastState {
  /** A failure message in the user's language. A new object restarts the display time. */
  toast: { message: string } | null;
  showToast: (message: string) => void;
  hideToast: () => void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast: (message) => set({ toast: { message } }),
    hideToast: () => set({ toast: null }),
  }));
}
