import type { appSettings as native } from './app-settings';

// A page cannot open the browser's site settings.
export const appSettings: typeof native = { canOpen: false, open: () => {} };
