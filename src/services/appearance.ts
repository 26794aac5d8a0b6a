import { picklist } from 'valibot';
import { storedValue } from './db/stored-value';

const THEME_CHOICES = ['system', 'light', 'sepia', 'night'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export const themeChoiceAtom = storedValue<ThemeChoice>({
  key: 'theme',
  schema: picklist(THEME_CHOICES),
  initial: 'system',
});
