import { useEffectEvent, useLayoutEffect } from 'react';
import type { useSystemBack as native } from './use-system-back';

type Watcher = { onclose: () => void; destroy: () => void };
/** Safari has none, and needs none: only Android has a Back that is meant to close dialogs. */
const { CloseWatcher } = globalThis as { CloseWatcher?: new () => Watcher };

const dialogs = new Set<() => void>();
let watcher: Watcher | undefined;

/** One watcher serves all dialogs, since a browser may close several at one Back. It is spent once it has fired. */
function watch(): void {
  watcher?.destroy();
  if (dialogs.size === 0 || !CloseWatcher) return;
  watcher = new CloseWatcher();
  watcher.onclose = () => {
    [...dialogs].at(-1)?.();
    setTimeout(watch);
  };
}

export const useSystemBack: typeof native = (onBack) => {
  const goBack = useEffectEvent(onBack);
  useLayoutEffect(() => {
    const dialog = (): void => goBack();
    // `Modal` answers Escape, so the watcher must not.
    const keepEscape = (event: KeyboardEvent): unknown => event.key === 'Escape' && event.preventDefault();
    document.addEventListener('keydown', keepEscape, true);
    dialogs.add(dialog);
    watch();
    return () => {
      document.removeEventListener('keydown', keepEscape, true);
      dialogs.delete(dialog);
      watch();
    };
  }, []);
};
