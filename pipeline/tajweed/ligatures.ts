import { SMALL_ALIF } from '@/domain/tajweed/letters';

type Strip = readonly [left: number, right: number, bottom?: number];

const FINAL_ALIF: Strip = [-100, 340];

/**
 * Where a letter stands inside a glyph of several letters, by glyph id, in font units. The font has no carets, so
 * these were read off its outlines. The build fails if a rule falls on a letter of such a glyph that is not here.
 */
export const LETTER_STRIPS: Readonly<Record<number, Readonly<Record<string, Strip>>>> = {
  583: { [SMALL_ALIF]: [-100, 470] }, // ءَٰٓ
  584: { [SMALL_ALIF]: [-100, 270] }, // ءَٰ
  585: { [SMALL_ALIF]: [-100, 330, 300] }, // ـَٰٔ
  610: { [SMALL_ALIF]: [1100, 1370, 400] }, // حۡمَٰنِ
  613: { [SMALL_ALIF]: [100, 520] }, // رَٰءۡ
  // Words under a sajdah overline are one glyph each.
  909: { و: [1130, 1820] },
  914: { د: [400, 1200] },
  915: { ا: FINAL_ALIF },
  916: { '\u06e5': [-100, 560] },
  917: { ٱ: [4180, 4900], ا: FINAL_ALIF },
  919: { ا: FINAL_ALIF },
  921: { ع: [400, 1150] },
  922: { ٱ: [4180, 4520], ا: FINAL_ALIF },
  923: { ٱ: [3300, 3900], د: [-100, 820] },
};
