import { ScreenCrashFallback } from '@/components/layout/ScreenCrashFallback';

export { SignedInLayout as default } from '@/components/layout/SignedInLayout';
export { ScreenCrashFallback as ErrorBoundary };

export const unstable_settings = {
  // A screen opened by a link or a notification has the tabs below it in the stack.
  anchor: '(tabs)',
  screenErrorBoundary: ScreenCrashFallback,
};
