import type { Connection } from '@/domain/audio/download';
import type { network as native } from './network';

// Only Chromium tells the kind of link, or that the user wants to save data.
const { connection: link } = navigator as { connection?: EventTarget & { type?: string; saveData?: boolean } };

function connection(): Connection {
  if (!navigator.onLine) return 'offline';
  return link?.type === 'cellular' || link?.saveData ? 'mobile' : 'unmetered';
}

export const network: typeof native = {
  connection: async () => connection(),
  watch: (onChange) => {
    const watching = new AbortController();
    const [tell, options] = [() => onChange(connection()), { signal: watching.signal }];
    addEventListener('online', tell, options);
    addEventListener('offline', tell, options);
    link?.addEventListener('change', tell, options);
    return () => watching.abort();
  },
};
