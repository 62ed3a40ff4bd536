export { RootLayout as default } from '@/screens/root/root-layout';
export { RenderErrorScreen as ErrorBoundary } from '@/screens/root/failure-screen';

// Puts the tabs under any screen opened by a link, so that going back leads to Home.
export const unstable_settings = { anchor: '(tabs)' };
