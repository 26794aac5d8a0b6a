import { useWindowDimensions } from 'react-native';

/** How much larger than usual the user has set the system's text. For layouts that must make room for it. */
export const useFontScale = (): number => useWindowDimensions().fontScale;

/** What a font size has to be multiplied by to follow that setting. Phones do it by themselves. */
export const textScale = (_most?: number | null): number => 1;
