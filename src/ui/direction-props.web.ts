import type { directionProps as nativeProps, TEXT_ALIGN as nativeAlign } from './direction-props';

// The page already names the interface's language, and React Native Web makes an `Intl.Locale` for each `lang`.
export const directionProps: typeof nativeProps = (dir, lang, ofInterface) => ({
  props: { dir, lang: lang === ofInterface ? undefined : lang },
  style: {},
});

export const TEXT_ALIGN = { start: 'start', center: 'center', end: 'end' } as unknown as typeof nativeAlign;
