import type { LucideIcon } from 'lucide-react-native';
import { create } from 'zustand';

import { useToastStore } from './useToastStore';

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

function openDialog(dialog: Dialog): void {
  // A toast from an earlier action does not apply to this dialog.
  useToastStore.setState({ toast: null });
  useDialogStore.setState({ dialog });
}

/** Opens a sheet of choices. A `false` entry is skipped, so an item can be conditional. */
export function showMenu(title: string, items: (MenuItem | false)[]): void {
  openDialog({ kind: 'menu', title, items: items.filter((item) => !!item) });
}

function waitForDialogChange(): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = useDialogStore.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

/** Opens a menu and returns the pressed item's `value`, or undefined if the menu is dismissed. */
export async function requestChoice<Value>(
  title: string,
  items: (Omit<MenuItem, 'onPress'> & { value: Value })[],
): Promise<Value | undefined> {
  let chosenValue: Value | undefined;
  showMenu(
    title,
    items.map(({ value, ...item }) => ({ ...item, onPress: () => (chosenValue = value) })),
  );
  // A press closes the menu and calls `onPress` synchronously, so both finish before this resumes.
  await waitForDialogChange();
  return chosenValue;
}

export function showConfirmation(confirmation: Confirmation): void {
  openDialog({ kind: 'confirmation', ...confirmation });
}

export function closeDialog(): void {
  useDialogStore.setState({ dialog: null });
}
