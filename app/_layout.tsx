export { RootLayout as default } from '@/modules/composite/navigation/layouts/RootLayout';
export { CrashScreen as ErrorBoundary } from '@/modules/composite/navigation/screens/CrashScreen';
