import type { systemTheme as native } from './system-theme';

const DARK = '(prefers-color-scheme: dark)';
// Chromium sends no event for a change that was first read from the same list, so the one that is watched is never read.
const [read, watched] = [matchMedia(DARK), matchMedia(DARK)];

export const systemTheme: typeof native = {
  isDark: () => read.matches,
  watch: (onChange) => {
    watched.addEventListener('change', onChange);
    return () => watched.removeEventListener('change', onChange);
  },
};
