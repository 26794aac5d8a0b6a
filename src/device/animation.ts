/** Whether `Animated` can run off the JavaScript thread. */
export const CAN_ANIMATE_NATIVELY: boolean = true;
