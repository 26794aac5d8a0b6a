import { encode } from 'fast-png';

type Image = Readonly<{ width: number; height: number; /** RGBA, and opaque. */ pixels: Buffer }>;

/** Enough for smooth edges. Five colours then give a palette of 160. */
const BLENDS = 16;

function blendsOf(colors: readonly string[]): number[][] {
  const rgbs = colors.map((color) => [...Buffer.from(color.slice(1), 'hex')]);
  const pairs = rgbs.flatMap((from, index) => rgbs.slice(index + 1).map((to) => ({ from, to })));
  return pairs.flatMap(({ from, to }) =>
    Array.from({ length: BLENDS }, (_, step) =>
      from.map((level, at) => Math.round(level + ((to[at]! - level) * step) / (BLENDS - 1))),
    ),
  );
}

/** A picture drawn in a few flat colours, as a PNG with a palette. The renderer's own PNG is several times larger. */
export function indexedPng({ width, height, pixels }: Image, colors: readonly string[]): Buffer {
  const palette = blendsOf(colors);
  const known = new Map<number, number>();
  const data = new Uint8Array(width * height);
  for (let pixel = 0; pixel < data.length; pixel++) {
    const rgb = pixels.readUIntBE(pixel * 4, 3);
    let index = known.get(rgb);
    if (index === undefined) {
      const distances = palette.map((entry) =>
        Math.hypot(...entry.map((level, at) => level - pixels[pixel * 4 + at]!)),
      );
      known.set(rgb, (index = distances.indexOf(Math.min(...distances))));
    }
    data[pixel] = index;
  }
  return Buffer.from(encode({ width, height, data, channels: 1, palette }, { zlib: { level: 6 } }));
}
