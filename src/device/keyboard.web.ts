import type { keyboard as native } from './keyboard';

const TAKES_EVERY_KEY = 'input, textarea, [role=slider]';
const TAKES_PRESSES = 'button, a, [role=button], [role=switch], [role=radio], [role=checkbox], [role=tab]';

function belongsToAControl({ target, key }: KeyboardEvent): boolean {
  if (document.querySelector('[aria-modal=true]')) return true;
  const isPress = key === ' ' || key === 'Enter';
  return target instanceof Element && !!(target.closest(TAKES_EVERY_KEY) ?? (isPress && target.closest(TAKES_PRESSES)));
}

export const keyboard: typeof native = {
  listen: (shortcuts) => {
    function onKeyDown(event: KeyboardEvent): void {
      const action = shortcuts[event.key];
      if (!action || event.ctrlKey || event.metaKey || event.altKey || belongsToAControl(event)) return;
      event.preventDefault();
      action();
    }
    document.addEventListener('keydown', onKeyDown);
    return () => document.removeEventListener('keydown', onKeyDown);
  },
};
