import type { LucideIcon } from 'lucide-react-native';
import { create } from 'zustand';

export interface MenuItem {
  label: string;
  icon?: LucideIcon;
  isSelected?: boolean;
  isDestructive?: boolean;
  /** Disables the item while offline. */
  requiresNetwork?: boolean;
  onPress: () => void;
}

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Disables the confirm button while offline. */
  requiresNetwork?: boolean;
  onConfirm: () => void;
}

export type Dialog =
  { kind: 'menu'; title: string; items: MenuItem[] } | ({ kind: 'confirmation' } & Confirmation);

export const useDialogStore = create<{ dialog: Dialog | null }>(() => ({ dialog: null }));

/** Opens a sheet of choices. A `false` entry is skipped, so an item can be conditional. */
export function showMenu(title: string, items: (MenuItem | false)[]): void {
  useDialogStore.setState({
    dialog: { kind: 'menu', title, items: items.filter((item) => !!item) },
  });
}

export function showConfirmation(confirmation: Confirmation): void {
  useDialogStore.setState({ dialog: { kind: 'confirmation', ...confirmation } });
}

export function closeDialog(): void {
  useDialogStore.setState({ dialog: null });
}
