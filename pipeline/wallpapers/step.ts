import { renderAsync } from '@resvg/resvg-js';
import { WALLPAPER_IDS, WALLPAPER_SIZE, type WallpaperId } from '@/domain/wallpapers';
import type { Step } from '../step';
import { DESIGNS } from './designs';
import { picture } from './frames';
import { indexedPng } from './indexed-png';
import { AMIRI } from './lettering';

const MOST_BYTES = 3_000_000;

/** The grid shows small copies, as fourteen whole pictures would take 200 MB of memory. */
const WIDTHS = { '': WALLPAPER_SIZE.width, '-small': WALLPAPER_SIZE.width / 3 };

function render(id: WallpaperId): Promise<{ name: string; png: Buffer }>[] {
  const [palette, pattern, repeats, draw] = DESIGNS[id];
  const svg = picture(palette, pattern, repeats, draw(palette));
  const font = { fontFiles: [AMIRI], loadSystemFonts: false };
  return Object.entries(WIDTHS).map(async ([suffix, value]) => ({
    name: `${id}${suffix}.png`,
    png: indexedPng(await renderAsync(svg, { font, fitTo: { mode: 'width', value } }), Object.values(palette)),
  }));
}

export const step: Step = {
  build: async (output) => {
    const files = await Promise.all(WALLPAPER_IDS.flatMap(render));
    const bytes = files.reduce((sum, { png }) => sum + png.length, 0);
    if (bytes > MOST_BYTES) throw new Error(`The wallpapers take ${bytes} bytes, and may take ${MOST_BYTES}.`);
    for (const { name, png } of files) output.asset(name, png);
  },
};
