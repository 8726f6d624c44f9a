import { create } from 'zustand';

export interface Toast {
  message: string;
  kind: 'success' | 'error' | 'info';
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** By the id of each footer, tab bar and sheet in view, its top's distance from the bottom edge. */
export const useToastClearanceStore = create<Record<string, number>>(() => ({}));

export function showToast(message: string, kind: Toast['kind'] = 'success'): void {
  useToastStore.setState({ toast: { message, kind } });
}
