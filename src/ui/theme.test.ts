import { PALETTES } from './theme';

/** WCAG 2.2's contrast ratio. */
function contrast(...colors) {
  const [dark, light] = colors
    .map((color) => color.match(/\w\w/g).map((hex) => parseInt(hex, 16) / 255))
    .map((rgb) => rgb.map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)))
    .map(([red, green, blue]) => 0.2126 * red + 0.7152 * green + 0.0722 * blue)
    .sort((one, other) => one - other);
  return (light + 0.05) / (dark + 0.05);
}

const NEEDS = [
  [['quranInk'], ['page', 'highlight', 'reciting', 'dangerSoft'], 7],
  [['ink', 'muted', 'accent', 'goldInk', 'danger'], ['background', 'surface', 'sunken', 'accentSoft'], 4.5],
  [['onAccent'], ['accent'], 4.5],
  [['onFeature', 'onFeatureGold'], ['feature'], 4.5],
  [['background', 'highlight'], ['ink'], 4.5],
  [['danger'], ['dangerSoft'], 4.5],
];

test.each(Object.keys(PALETTES))('all text in the %s theme stands out from its ground', (name) => {
  const colors = PALETTES[name];
  const weak = NEEDS.flatMap(([inks, grounds, least]) =>
    inks.flatMap((ink) =>
      grounds.filter((ground) => contrast(colors[ink], colors[ground]) < least).map((ground) => `${ink} on ${ground}`),
    ),
  );
  expect(weak).toEqual([]);
});
