import { createContext, use } from 'react';
import { directionOf, type Direction, type InterfaceLanguage } from '@/domain/language';

const light = {
  /** The ground of a screen, and of a mushaf page. */
  background: '#FAF6EA',
  page: '#FFFDF5',
  /** Cards, bars and sheets; and a quieter fill inside them. */
  surface: '#FFFDF5',
  sunken: '#F0EAD8',
  /** Rules between things, and the edge of a field or control. */
  border: '#E3DAC1',
  outline: '#857C66',
  ink: '#1D1B16',
  quranInk: '#14120E',
  muted: '#5F594A',
  accent: '#14594A',
  accentSoft: '#E0ECE3',
  onAccent: '#FFFDF5',
  /** For ornament. Text in gold takes `goldInk`. */
  gold: '#B08D3F',
  goldInk: '#76590F',
  /** The deep green ground of a leading card, the same way round in every theme. */
  feature: '#14594A',
  onFeature: '#FFFDF5',
  onFeatureGold: '#E9D398',
  /** Bands behind Quran text: selected, and being recited. */
  highlight: '#FAEAB6',
  reciting: '#D9EDDF',
  danger: '#A32B1F',
  dangerSoft: '#F9DFD8',
  pressed: 'rgba(29, 27, 22, 0.08)',
  scrim: 'rgba(20, 18, 14, 0.5)',
};

export type Colors = Readonly<typeof light>;

const sepia: Colors = {
  ...light,
  background: '#EDE0C3',
  page: '#F5EAD0',
  surface: '#F5EAD0',
  sunken: '#E4D4B0',
  border: '#D6C39A',
  outline: '#7D6C4B',
  ink: '#2E2212',
  quranInk: '#291D0E',
  muted: '#5C4C33',
  accentSoft: '#DADFC1',
  gold: '#9E7A2C',
  goldInk: '#694D09',
  highlight: '#EBD391',
  reciting: '#D3DEB9',
  danger: '#94241A',
  dangerSoft: '#EFCDB8',
};

const night: Colors = {
  background: '#0C100F',
  page: '#0C100F',
  surface: '#171D1B',
  sunken: '#222A27',
  border: '#2D3632',
  outline: '#7C8781',
  ink: '#ECE7D9',
  quranInk: '#E9E4D5',
  muted: '#ABAC9F',
  accent: '#7CC7AC',
  accentSoft: '#1A352D',
  onAccent: '#08201A',
  gold: '#B79A55',
  goldInk: '#D9BE7B',
  feature: '#123D33',
  onFeature: '#F3EEDF',
  onFeatureGold: '#E0C885',
  highlight: '#40371A',
  reciting: '#17382E',
  danger: '#F2A196',
  dangerSoft: '#48211C',
  pressed: 'rgba(236, 231, 217, 0.1)',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const PALETTES = { light, sepia, night };
export type ThemeName = keyof typeof PALETTES;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 6, md: 12, lg: 20, round: 999 } as const;

/** The least width and height of anything that can be pressed. */
export const TOUCH_SIZE = 48;
/** The width of the readable column on a wide screen. */
export const COLUMN_WIDTH = 680;

export type Theme = Readonly<{
  name: ThemeName;
  colors: Colors;
  isDark: boolean;
  language: InterfaceLanguage;
  direction: Direction;
}>;

export function themeFor(name: ThemeName, language: InterfaceLanguage): Theme {
  return { name, colors: PALETTES[name], isDark: name === 'night', language, direction: directionOf(language) };
}

export const ThemeContext = createContext(themeFor('light', 'en'));

export const useTheme = (): Theme => use(ThemeContext);
