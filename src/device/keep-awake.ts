import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

/** Keeps the screen on until the returned function is called. A refusal, as in battery saving, does no harm. */
export function keepAwake(tag: string): () => void {
  const activate = (): void => void activateKeepAwakeAsync(tag).catch(() => {});
  activate();
  // A browser drops the lock whenever its tab is hidden.
  const watch = AppState.addEventListener('change', (state) => state === 'active' && activate());
  return () => {
    watch.remove();
    deactivateKeepAwake(tag).catch(() => {});
  };
}
