import type { matchSystemChrome as native } from './system-chrome';

export const matchSystemChrome: typeof native = ({ background, isDark, language, direction }) => {
  Object.assign(document.documentElement, { lang: language, dir: direction });
  Object.assign(document.documentElement.style, { background, colorScheme: isDark ? 'dark' : 'light' });
  for (const meta of document.querySelectorAll('meta[name=theme-color]')) meta.setAttribute('content', background);
};
