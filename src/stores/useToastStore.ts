import { create } from 'zustand';

export interface Toast {
  message: string;
  kind: 'success' | 'error' | 'info';
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, kind: Toast['kind'] = 'success'): void {
  useToastStore.setState({ toast: { message, kind } });
}
