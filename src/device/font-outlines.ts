import { parse } from 'opentype.js';
import type { Outline, Outlines } from './paint-canvas';

const SHAPING_TABLES = ['GDEF', 'GPOS', 'GSUB'];

/** Text is shaped at build time. opentype.js would parse the shaping tables all the same, unless it cannot see them. */
function withoutShaping(file: Uint8Array): ArrayBuffer {
  const copy = file.slice();
  const tableCount = new DataView(copy.buffer).getUint16(4);
  for (let record = 12; record < 12 + 16 * tableCount; record += 16) {
    if (SHAPING_TABLES.includes(String.fromCharCode(...copy.subarray(record, record + 4))))
      copy.fill(0x20, record, record + 4);
  }
  return copy.buffer;
}

/** Outlines are read from the font as they are needed. Its licence does not let them be shipped apart from it. */
export function outlinesOf(file: Uint8Array): Outlines {
  const font = parse(withoutShaping(file), { lowMemory: true });
  const known = new Map<number, Outline>();

  function read(id: number): Outline {
    const glyph = font.glyphs.get(id);
    const path = new Path2D();
    for (const command of glyph.path.commands) {
      if (command.type === 'M') path.moveTo(command.x, command.y);
      else if (command.type === 'L') path.lineTo(command.x, command.y);
      else if (command.type === 'Q') path.quadraticCurveTo(command.x1, command.y1, command.x, command.y);
    }
    const outline = {
      path,
      left: glyph.xMin ?? 0,
      right: glyph.xMax ?? 0,
      top: glyph.yMax ?? 0,
      bottom: glyph.yMin ?? 0,
    };
    known.set(id, outline);
    return outline;
  }
  return (id) => known.get(id) ?? read(id);
}
