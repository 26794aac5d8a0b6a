import type { ViewProps } from 'react-native';
import type { tapInput as native } from './tap-input';

/** Whether the next click has been counted, as when a screen reader sends a pointer event before it. */
let isCounted = false;

export const tapInput: typeof native = {
  props: (onTap) =>
    ({
      onPointerDown: ({ button }: PointerEvent) => {
        isCounted = button === 0;
        if (isCounted) onTap();
      },
      // A finger that slides away leaves no click.
      onKeyDown: () => (isCounted = false),
      // A click with no count of presses comes from the keyboard or a screen reader.
      onClick: ({ detail }: MouseEvent) => {
        if (detail === 0 && !isCounted) onTap();
        isCounted = false;
      },
      // Quick taps must not zoom the page.
      style: { touchAction: 'none', cursor: 'pointer' },
    }) as unknown as ViewProps,
};
