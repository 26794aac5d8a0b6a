import { useAtomValue } from 'jotai';
import { maxValue, minValue, number, pipe } from 'valibot';
import { storedValue, type StoredValue } from './db/stored-value';

export type SizeRange = Readonly<{ min: number; max: number; initial: number }>;

/** In dp. A page on a phone has Arabic of about 21, so the largest is over three times that. */
export const ARABIC_SIZES: SizeRange = { min: 18, max: 80, initial: 28 };
export const TRANSLATION_SIZES: SizeRange = { min: 12, max: 40, initial: 17 };

function sizeAtom(key: string, { min, max, initial }: SizeRange): StoredValue<number> {
  return storedValue({ key, schema: pipe(number(), minValue(min), maxValue(max)), initial });
}

export const arabicSizeAtom = sizeAtom('arabic-size', ARABIC_SIZES);
export const translationSizeAtom = sizeAtom('translation-size', TRANSLATION_SIZES);

/** Arabic grows with the system's text, or its translation would outgrow it, but never past the largest size. */
export function scaledArabicSize(size: number, fontScale: number): number {
  const growth = Math.min(Math.max(fontScale - 1, 0), 1);
  return Math.round(size + 0.3 * growth * (ARABIC_SIZES.max - size));
}

/**
 * The props that size a translation's `Text`. The system's text size may double the usual size, but adds less to a
 * larger one: twice the largest would break words on a phone.
 */
export function useTranslationType(): Readonly<{ size: number; maxFontSizeMultiplier: number }> {
  const size = useAtomValue(translationSizeAtom);
  return { size, maxFontSizeMultiplier: (29 + 0.3 * size) / size };
}
