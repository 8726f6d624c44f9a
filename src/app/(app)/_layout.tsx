export { SignedInLayout as default } from '@/components/layout/SignedInLayout';

// A screen opened by a link or a notification has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
