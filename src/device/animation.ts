/** Whether `Animated` can run off the JavaScript thread. */
export const CAN_ANIMATE_NATIVELY: boolean = true;

/** The style of a view that slides, and whose content must be ready before it comes into sight. */
export const MOVING_LAYER: object = {};
