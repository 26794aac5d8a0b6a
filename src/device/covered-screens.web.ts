import type { COVERED_VIEWS_KEEP_SIZE as native } from './covered-screens';

export const COVERED_VIEWS_KEEP_SIZE: typeof native = false;
