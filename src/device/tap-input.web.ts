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

  listenToSpaceBar: (onTap) => {
    // A button that was clicked keeps the focus, but only one reached by the Tab key is meant to get the space bar.
    let hasTabbed = false;
    function onKey(event: KeyboardEvent): void {
      if (event.key === 'Tab') hasTabbed = true;
      const isForControl = hasTabbed && document.activeElement !== document.body;
      if (event.key !== ' ' || isForControl || document.querySelector('[aria-modal=true]')) return;
      event.preventDefault();
      event.stopPropagation();
      if (event.type === 'keydown' && !event.repeat) onTap();
    }
    const stopper = new AbortController();
    const options = { capture: true, signal: stopper.signal };
    document.addEventListener('keydown', onKey, options);
    document.addEventListener('keyup', onKey, options);
    document.addEventListener('pointerdown', () => (hasTabbed = false), options);
    return () => stopper.abort();
  },
};
