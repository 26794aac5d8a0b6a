import { Resvg } from '@resvg/resvg-js';
import { starPath } from '@/domain/mushaf/ornaments';
import type { Step } from '../step';

const [GREEN, GOLD, PAPER] = ['#14594A', '#DDBF75', '#FFFDF5'];

/** An open book on its stand, inside the star. It fills a circle of radius 50 about the origin. */
function emblem(star: string, book: string, ground = 'none'): string {
  const outline = (radius: number, width: number): string =>
    `<path d="${starPath({ x: 0, y: 0 }, radius)}" fill="${ground}" stroke="${star}" stroke-width="${width}"/>`;
  const half = `<path d="M1.2-8C6-14 13-16 21-16V2C13 2 6 4 1.2 9Z" fill="${book}"/>
    <path d="M24-11V5C15 5 8 7 0 13L-12 22" fill="none" stroke="${star}" stroke-width="2.2" stroke-linecap="round" stroke-linejoin="round"/>`;
  return `${outline(48, 2.6)}${outline(42, 0.9)}<g transform="translate(0 -1) scale(.92)">${half}<g transform="scale(-1 1)">${half}</g></g>`;
}

/** `share` is how much of the picture's side the emblem takes. */
function png(side: number, share: number, drawing: string, background?: string): Uint8Array {
  const reach = 50 / share;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-reach} ${-reach} ${2 * reach} ${2 * reach}">${drawing}</svg>`;
  return new Resvg(svg, { fitTo: { mode: 'width', value: side }, background, font: { loadSystemFonts: false } })
    .render()
    .asPng();
}

export const step: Step = {
  build: (output) => {
    const [colored, white] = [emblem(GOLD, PAPER), emblem('#fff', '#fff')];
    output.file('icon.png', png(1024, 0.82, colored, GREEN));
    output.file('adaptive.png', png(1024, 0.58, colored));
    output.file('monochrome.png', png(1024, 0.58, white));
    output.file('notification.png', png(96, 1, white));
    output.file('splash.png', png(1024, 0.66, emblem(GOLD, PAPER, GREEN)));
    for (const side of [192, 512]) output.file(`icon-${side}.png`, png(side, 0.78, colored, GREEN));
  },
};
