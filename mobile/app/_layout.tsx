export { CrashScreen as ErrorBoundary } from '../src/screens/shell/CrashScreen';
export { RootLayout as default } from '../src/screens/shell/RootLayout';
