import type { offlineCache as native } from './offline-cache';
import { rabbanaClips } from './rabbana-clips';

async function install(): Promise<boolean> {
  // Browsers give service workers only to HTTPS and localhost.
  if (!('serviceWorker' in navigator)) return false;
  void navigator.storage.persist();
  const { serviceWorker } = navigator;
  if (!serviceWorker.controller) {
    const { active, installing } = await serviceWorker.register('/sw.js');
    const isInstalled = await new Promise<boolean>((settle) => {
      if (active) settle(true);
      serviceWorker.addEventListener('controllerchange', () => settle(true));
      installing?.addEventListener('statechange', () => installing.state === 'redundant' && settle(false));
    });
    if (!isInstalled) return false;
  }
  await rabbanaClips.keepOffline();
  return true;
}

let preparing: Promise<boolean> | undefined;

export const offlineCache: typeof native = {
  prepare: () =>
    (preparing ??= install()
      .catch(() => false)
      .then((isReady) => {
        if (!isReady) preparing = undefined;
        return isReady;
      })),
};
