import { crc32, deflateSync } from 'node:zlib';

type Image = Readonly<{ width: number; height: number; /** RGBA, and opaque. */ pixels: Buffer }>;

/** Enough for smooth edges. Five colours then give a palette of 160. */
const BLENDS = 16;

function chunk(type: string, data: Uint8Array): Buffer {
  const framed = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  framed.writeUInt32BE(data.length);
  framed.writeUInt32BE(crc32(framed.subarray(4, -4)), framed.length - 4);
  return framed;
}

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
  // Each row starts with a zero, for "no filter".
  const rows = Buffer.alloc((width + 1) * height);
  for (let pixel = 0; pixel < width * height; pixel++) {
    const rgb = pixels.readUIntBE(pixel * 4, 3);
    let index = known.get(rgb);
    if (index === undefined) {
      const distances = palette.map((entry) =>
        Math.hypot(...entry.map((level, at) => level - pixels[pixel * 4 + at]!)),
      );
      known.set(rgb, (index = distances.indexOf(Math.min(...distances))));
    }
    rows[pixel + Math.floor(pixel / width) + 1] = index;
  }
  // The size, then 8 bits a pixel and colour type 3, which is "indexed".
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 8, 3, 0, 0, 0]);
  header.writeUInt32BE(width, 0);
  header.writeUInt32BE(height, 4);
  return Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    chunk('IHDR', header),
    chunk('PLTE', Buffer.from(palette.flat())),
    chunk('IDAT', deflateSync(rows)),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}
