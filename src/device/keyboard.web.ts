import type { keyboard as native } from './keyboard';

const TAKES_EVERY_KEY = 'input, textarea, [role=slider]';
const TAKES_PRESSES = 'button, a, [role=button], [role=switch], [role=radio], [role=checkbox], [role=tab]';

const isChord = ({ ctrlKey, metaKey, altKey }: KeyboardEvent): boolean => ctrlKey || metaKey || altKey;

/** A control that was clicked keeps the focus, but only one reached by the Tab key is meant to get presses. */
let hasTabbed = false;
document.addEventListener('keydown', (event) => (hasTabbed ||= event.key === 'Tab' && !isChord(event)), true);
document.addEventListener('pointerdown', () => (hasTabbed = false), true);

const isPress = ({ key }: KeyboardEvent): boolean => key === ' ' || key === 'Enter';

function belongsToAControl(event: KeyboardEvent): boolean {
  if (document.querySelector('[aria-modal=true]')) return true;
  const controls = isPress(event) && hasTabbed ? `${TAKES_EVERY_KEY}, ${TAKES_PRESSES}` : TAKES_EVERY_KEY;
  return event.target instanceof Element && !!event.target.closest(controls);
}

export const keyboard: typeof native = {
  listen: (shortcuts) => {
    function onKey(event: KeyboardEvent): void {
      const action = shortcuts[event.key];
      if (!action || isChord(event) || belongsToAControl(event)) return;
      event.preventDefault();
      if (isPress(event)) event.stopPropagation();
      // A held arrow goes on turning pages, but a held space bar counts once.
      if (event.type === 'keydown' && !(event.repeat && isPress(event))) action();
    }
    const stopper = new AbortController();
    for (const type of ['keydown', 'keyup'] as const)
      document.addEventListener(type, onKey, { capture: true, signal: stopper.signal });
    return () => stopper.abort();
  },
};
