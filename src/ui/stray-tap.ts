/** Where a tap landed. A browser also says what made it, and how many clicks in a row it counts. */
export type Tap = Readonly<{ pageX?: number; pageY?: number; pointerType?: string; detail?: number }>;

const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_DP = 16;

let last = { control: '', x: 0, y: 0, at: -Infinity };

/**
 * Whether a tap is the second half of a double tap, landing on what the first half brought under the finger: the next
 * row's Delete, a dialog's button, the shade that closes a sheet. One control may be tapped as fast as anyone likes.
 */
export function isStrayTap(control: string, { pageX: x, pageY: y, pointerType, detail }: Tap = {}): boolean {
  // Keys and screen readers press at no point.
  if (!x || !y) return false;
  const at = performance.now();
  const isSingleClick = pointerType === 'mouse' && detail === 1;
  const isSecond = !isSingleClick && at - last.at < DOUBLE_TAP_MS && Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP_DP;
  if (isSecond && control !== last.control) return true;
  last = { control, x, y, at };
  return false;
}
