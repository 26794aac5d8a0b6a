import { Appearance } from 'react-native';

export const systemTheme = {
  isDark: (): boolean => Appearance.getColorScheme() === 'dark',
  /** Returns the function that stops watching. */
  watch: (onChange: () => void): (() => void) => {
    const subscription = Appearance.addChangeListener(onChange);
    return () => subscription.remove();
  },
};
