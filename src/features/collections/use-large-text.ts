import { useFontScale } from '@/ui/font-scale';

/** Whether the system's text is so large that what usually shares a line needs one of its own. */
export const useLargeText = (): boolean => useFontScale() > 1.3;
