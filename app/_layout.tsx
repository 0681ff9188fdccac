export { RootLayout as default } from '@/modules/navigation/RootLayout';
export { CrashScreen as ErrorBoundary } from '@/modules/navigation/CrashScreen';
