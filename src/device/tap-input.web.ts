import type { ViewProps } from 'react-native';
import type { tapInput as native } from './tap-input';

/** A screen reader may send a pointer event and a click for one activation, at the same moment. */
const SAME_TAP_MS = 30;
let lastPointerAt = -Infinity;

export const tapInput: typeof native = {
  props: (onTap) =>
    ({
      onPointerDown: ({ button, timeStamp }: PointerEvent) => {
        if (button !== 0) return;
        lastPointerAt = timeStamp;
        onTap();
      },
      // A click with no count of presses comes from the keyboard or a screen reader.
      onClick: ({ detail, timeStamp }: MouseEvent) =>
        detail === 0 && timeStamp - lastPointerAt > SAME_TAP_MS && onTap(),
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
