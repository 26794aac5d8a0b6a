import { arabicText, type CollectionItem } from '@/domain/collections/item';
import { quranShaper } from '../mushaf/shaper';
import { MIDDLE, tablet, TEXT_BOTTOM, TEXT_TOP } from './frames';
import { arabicLine, evenLines, latinLine, loneSign, naskhShaper, widthOf } from './lettering';
import type { Palette } from './palettes';

const BODY = { top: TEXT_TOP + 200, bottom: TEXT_BOTTOM - 70, width: 960 };

function sheet(title: string, palette: Palette, body: readonly string[]): string {
  const heading = latinLine(title, { x: MIDDLE, y: TEXT_TOP + 150, size: 64, fill: palette.gold });
  return tablet(TEXT_TOP, TEXT_BOTTOM, palette) + heading + body.join('');
}

const LETTERS = [...'ابتثجحخدذرزسشصضطظعغفقكلمنهوي'];
const LETTER_NAMES =
  'alif bā’ tā’ thā’ jīm ḥā’ khā’ dāl dhāl rā’ zāy sīn shīn ṣād ḍād ṭā’ ẓā’ ‘ayn ghayn fā’ qāf kāf lām mīm nūn hā’ wāw yā’';

export function alphabet(palette: Palette): string {
  const [columns, rows, names] = [4, 7, LETTER_NAMES.split(' ')];
  const cells = LETTERS.flatMap((letter, index) => {
    const x = MIDDLE + (1.5 - (index % columns)) * (BODY.width / columns);
    const y = BODY.top + Math.floor(index / columns) * ((BODY.bottom - BODY.top) / rows);
    return [
      arabicLine(naskhShaper, letter, { x, y: y + 96, size: 92, fill: palette.ink }),
      latinLine(names[index]!, { x, y: y + 180, size: 40, fill: palette.gold }),
      `<rect x="${x - 112}" y="${y}" width="224" height="196" rx="16" fill="none" stroke="${palette.pattern}" stroke-width="2"/>`,
    ];
  });
  return sheet('The Arabic alphabet', palette, cells);
}

const SIGNS = [
  ['\u06d8', 'Stop', 'Going on could change the meaning'],
  ['\u06d7', 'Better to stop', 'You may also go on'],
  ['\u06da', 'Stop or go on', 'Both are equally good'],
  ['\u06d6', 'Better to go on', 'You may also stop'],
  ['\u06db', 'Stop at one of the pair', 'But not at both'],
  ['\u06e9', 'Sajdah', 'A place of prostration'],
  ['\u06de', 'Quarter of a hizb', 'A new part begins here'],
] as const;

export function stopSigns(palette: Palette): string {
  const rows = SIGNS.flatMap(([sign, name, meaning], index) => {
    const y = BODY.top + (index + 0.5) * ((BODY.bottom - BODY.top) / SIGNS.length);
    return [
      loneSign(quranShaper, sign, { x: 280, y, size: sign === '\u06db' ? 64 : 104, fill: palette.ink }),
      latinLine(name, { x: 420, y: y - 6, size: 60, fill: palette.ink }, 'start'),
      latinLine(meaning, { x: 420, y: y + 52, size: 44, fill: palette.gold }, 'start'),
    ];
  });
  return sheet('Stop signs of the mushaf', palette, rows);
}

const KALMA_NAMES = ['Tayyib', 'Shahadat', 'Tamjeed', 'Tawheed', 'Istighfar', 'Radd-e-Kufr'];

export function kalmas(items: readonly CollectionItem[], size: number, palette: Palette): string {
  const [pitch, headingHeight] = [size * 1.9, 56];
  const blocks = items.map((item) => ({
    heading: `${item.order}. ${KALMA_NAMES[item.order - 1]}`,
    lines: evenLines(arabicText(item), (line) => widthOf(naskhShaper, line, size), BODY.width),
  }));
  const filled = blocks.reduce((sum, { lines }) => sum + headingHeight + lines.length * pitch, 0);
  const gap = (BODY.bottom - BODY.top - filled) / blocks.length;
  if (gap < 0) throw new Error('The Kalmas do not fit on their wallpaper.');

  let top = BODY.top + gap / 2;
  const body = blocks.flatMap(({ heading, lines }) => {
    const y = top;
    top += headingHeight + lines.length * pitch + gap;
    return [
      latinLine(heading, { x: MIDDLE, y: y + 34, size: 42, fill: palette.gold }),
      ...lines.map((line, index) =>
        arabicLine(naskhShaper, line, {
          x: MIDDLE,
          y: y + headingHeight + (index + 0.64) * pitch,
          size,
          fill: palette.ink,
        }),
      ),
    ];
  });
  return sheet('The six Kalmas', palette, body);
}
