// The toast on screen.

import { createStore } from 'zustand/vanilla';
import type { Toast, ToastService } from './types';

export function createToastService(): ToastService {
  const store = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
  return {
    store,
    showToast: toast => store.setState({ toast }),
    dismissToast: () => store.setState({ toast: null }),
  };
}
