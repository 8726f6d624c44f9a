import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { queryClient } from '@/http/queryClient';
import { useAppVersionStore } from '@/stores/useAppVersionStore';
import { useConnectionStore } from '@/stores/useConnectionStore';
import { useDialogStore } from '@/stores/useDialogStore';
import { usePreferencesStore } from '@/stores/usePreferencesStore';
import { useServerClockStore } from '@/stores/useServerClockStore';
import { useSessionStore } from '@/stores/useSessionStore';
import { useSignInStore } from '@/stores/useSignInStore';
import { useToastStore } from '@/stores/useToastStore';
import { useUploadStore } from '@/stores/useUploadStore';

import { resetApi } from './mockApi';

const cleanupFunctions: (() => void)[] = [];

export function registerCleanup(cleanup: () => void): void {
  cleanupFunctions.push(cleanup);
}

/** Runs after each test, so that the last test of a file leaves no timer running either. */
export function runCleanupFunctions(): void {
  cleanupFunctions.splice(0).forEach((cleanup) => cleanup());
}

/** Returns the app's module-level state to that of a fresh install, in English. */
export async function resetApp(): Promise<void> {
  jest.useRealTimers();
  queryClient.clear();
  onlineManager.setOnline(true);
  resetApi();
  useAppVersionStore.setState({ isUpdateRequired: false });
  useConnectionStore.setState(useConnectionStore.getInitialState());
  useDialogStore.setState({ dialog: null });
  useServerClockStore.setState({ offsetMs: 0 });
  useSessionStore.setState(useSessionStore.getInitialState());
  useSignInStore.setState(useSignInStore.getInitialState());
  useToastStore.setState({ toast: null });
  useUploadStore.setState({}, true);
  await AsyncStorage.clear();
  usePreferencesStore.setState({ ...usePreferencesStore.getInitialState(), language: 'en' });
}
