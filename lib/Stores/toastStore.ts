import {create} from 'zustand';

const DEFAULT_DURATION_MS = 5000;

interface ToastOptions {
  message: string;
  action?: {label: string; onPress(): void};
  durationMs?: number;
}

export interface ToastEntry extends ToastOptions {
  id: number;
  durationMs: number;
}

export const useToastStore = create<{toasts: ToastEntry[]}>(() => ({
  toasts: [],
}));

let lastToastId = 0;

/** A repeated message replaces its earlier toast, unless that toast has an action such as Undo. */
export const showToast = ({
  message,
  action,
  durationMs = DEFAULT_DURATION_MS,
}: ToastOptions): void => {
  const id = ++lastToastId;
  useToastStore.setState(({toasts}) => ({
    toasts: [
      ...toasts.filter(toast => toast.action || toast.message !== message),
      {id, message, action, durationMs},
    ],
  }));
};

export const dismissToast = (id: number): void =>
  useToastStore.setState(({toasts}) => ({
    toasts: toasts.filter(toast => toast.id !== id),
  }));

export const clearToasts = (): void => useToastStore.setState({toasts: []});
