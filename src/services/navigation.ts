import { router } from 'expo-router';

/** Goes back, or to Home if the screen was opened by a link or a notification. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
