export const WALLPAPER_IDS = [
  'hearts-find-rest',
  'with-hardship-ease',
  'ar-rahman',
  'increase-my-knowledge',
  'i-am-near',
  'as-salam',
  'allah-is-enough',
  'al-wadud',
  'good-in-both-worlds',
  'remember-me',
  'alphabet',
  'stop-signs',
  'kalmas-first',
  'kalmas-last',
] as const;
export type WallpaperId = (typeof WALLPAPER_IDS)[number];

/** In pixels: 19.5 to 9, and at least as large as most phones' screens. */
export const WALLPAPER_SIZE = { width: 1290, height: 2796 } as const;
