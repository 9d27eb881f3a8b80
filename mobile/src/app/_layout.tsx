export { RootLayout as default } from '../features/shell/root-layout';
export { Crashed as ErrorBoundary } from '../features/shell/crashed';
