export { SignedOutLayout as default } from '@/components/layout/SignedOutLayout';

export const unstable_settings = { anchor: 'welcome' };
