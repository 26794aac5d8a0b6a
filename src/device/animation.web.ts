import type { CAN_ANIMATE_NATIVELY as native } from './animation';

export const CAN_ANIMATE_NATIVELY: typeof native = false;

// A browser otherwise puts off painting a canvas until the frame in which it comes into sight.
export const MOVING_LAYER: object = { willChange: 'transform' };
