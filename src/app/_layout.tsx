export { RootLayout as default } from '../features/shell/root-layout';

/** A screen that a link opens has the tabs behind it, so that Back leads home. */
export const unstable_settings = { anchor: '(tabs)' };
