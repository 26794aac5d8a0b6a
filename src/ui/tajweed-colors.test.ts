import { TAJWEED_COLORS } from './tajweed-colors';
import { PALETTES } from './theme';

/** Machado, Oliveira and Fernandes (2009), at full severity, on linear RGB. */
const SIGHTS = {
  'full colour vision': [1, 0, 0, 0, 1, 0, 0, 0, 1],
  protanopia: [0.152286, 1.052583, -0.204868, 0.114503, 0.786281, 0.099216, -0.003882, -0.048116, 1.051998],
  deuteranopia: [0.367322, 0.860646, -0.227968, 0.280085, 0.672501, 0.047413, -0.01182, 0.04294, 0.968881],
  tritanopia: [1.255528, -0.076749, -0.178779, -0.078411, 0.930809, 0.147602, 0.004733, 0.691367, 0.3039],
};
const TO_CONES = [0.412221, 0.536333, 0.051446, 0.211903, 0.6807, 0.107397, 0.088302, 0.281719, 0.629979];
const TO_OKLAB = [0.210454, 0.793618, -0.004072, 1.977998, -2.428592, 0.450594, 0.025904, 0.782772, -0.808676];
/** Three times the 0.02 that is just noticeable in Oklab. */
const LEAST_DISTANCE = 0.06;

const dot = (row, vector) => vector.reduce((sum, value, index) => sum + value * row[index], 0);
const times = (matrix, vector) => [0, 3, 6].map((row) => dot(matrix.slice(row), vector));
const linear = (hex) =>
  [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
const seen = (hex, sight) =>
  times(
    TO_OKLAB,
    times(
      TO_CONES,
      times(sight, linear(hex)).map((value) => Math.min(1, Math.max(0, value))),
    ).map(Math.cbrt),
  );
const luminance = (hex) => dot([0.2126, 0.7152, 0.0722], linear(hex)) + 0.05;

describe.each(Object.keys(PALETTES))('in the %s theme', (theme) => {
  const colors = Object.values(TAJWEED_COLORS[theme]);

  test('every colour has a contrast of 4.5 with the page', () => {
    const ratios = colors.map((color) => luminance(color) / luminance(PALETTES[theme].page));
    expect(Math.min(...ratios.map((ratio) => Math.max(ratio, 1 / ratio)))).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.keys(SIGHTS))('the colours stay apart from each other and from the ink with %s', (sight) => {
    const points = [...colors, PALETTES[theme].quranInk].map((color) => seen(color, SIGHTS[sight]));
    const distances = points.flatMap((one, index) =>
      points.slice(index + 1).map((other) => Math.hypot(...one.map((value, axis) => value - other[axis]))),
    );
    expect(Math.min(...distances)).toBeGreaterThan(LEAST_DISTANCE);
  });
});
