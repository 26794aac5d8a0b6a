import { useEffectEvent, useLayoutEffect } from 'react';
import type { useSystemBack as native } from './use-system-back';

type Watcher = { onclose: () => void; destroy: () => void };
/** For Android's Back key. Safari has none. */
const { CloseWatcher } = globalThis as { CloseWatcher?: new () => Watcher };

type Traversal = Event & { navigationType: string; userInitiated: boolean; destination: { index: number } };
const { navigation } = globalThis as { navigation?: EventTarget & { currentEntry: { index: number } } };

const dialogs = new Set<() => void>();
const closeTopmost = (): void => [...dialogs].at(-1)?.();
let watcher: Watcher | undefined;

/** One watcher serves all dialogs, since a browser may close several at one Back. It is spent once it has fired. */
function watch(): void {
  watcher?.destroy();
  if (dialogs.size === 0 || !CloseWatcher) return;
  watcher = new CloseWatcher();
  watcher.onclose = () => {
    closeTopmost();
    setTimeout(watch);
  };
}

// The browser's own Back would take a form away with what was typed in it. It can be held up once for each touch or key.
navigation?.addEventListener('navigate', (event) => {
  const { navigationType, userInitiated, destination, cancelable } = event as Traversal;
  const isBack = navigationType === 'traverse' && userInitiated && destination.index < navigation.currentEntry.index;
  if (dialogs.size === 0 || !isBack || !cancelable) return;
  event.preventDefault();
  closeTopmost();
});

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
