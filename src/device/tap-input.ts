import type { ViewProps } from 'react-native';

/** For counting. A button's press is lost when the finger slides, or lands before the last one has lifted. */
export const tapInput = {
  /** Props for a view that reports each finger as it lands, and a screen reader's activation. */
  props: (onTap: () => void): ViewProps => ({
    onTouchStart: onTap,
    // VoiceOver sends the first of these, and TalkBack the second.
    onAccessibilityTap: onTap,
    onAccessibilityAction: onTap,
    accessibilityActions: [{ name: 'activate' }],
  }),
};
