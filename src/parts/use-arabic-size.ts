import { useAtomValue } from 'jotai';
import { arabicSizeAtom, scaledArabicSize } from '@/services/text-size';
import { useFontScale } from '@/ui/font-scale';

/** The size at which to draw Arabic that reflows, in dp. */
export const useArabicSize = (): number => scaledArabicSize(useAtomValue(arabicSizeAtom), useFontScale());
