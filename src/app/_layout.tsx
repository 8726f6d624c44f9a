export { RootLayout as default } from '@/components/layout/RootLayout';
export { CrashScreen as ErrorBoundary } from '@/components/layout/CrashScreen';
