import type { CAN_ANIMATE_NATIVELY as native } from './animation';

export const CAN_ANIMATE_NATIVELY: typeof native = false;
