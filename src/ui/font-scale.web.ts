import type { textScale as nativeScale, useFontScale as nativeHook } from './font-scale';

// React Native Web sets text in pixels, which ignore the browser's font size.
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const useFontScale: typeof nativeHook = () => scale;

export const textScale: typeof nativeScale = (most) => Math.min(scale, most || Infinity);
