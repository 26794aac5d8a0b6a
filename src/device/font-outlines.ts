import { parse } from 'opentype.js';
import type { Outline, Outlines } from './paint-canvas';

/** Outlines are read from the font as they are needed. Its licence does not let them be shipped apart from it. */
export function outlinesOf(file: Uint8Array): Outlines {
  const font = parse(file.buffer as ArrayBuffer, { lowMemory: true });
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
