import { browserPermission } from './browser-permission';
import type { Notification as Scheduled, notifications as native } from './notifications';

/** A hidden tab's timers run once a minute. Anything later than this was slept through, and stays quiet. */
const GRACE_MS = 120_000;
/** A long timer stands still while the computer sleeps, so the clock is read again this often. */
const CHECK_MS = 20_000;

const pending = new Map<string, Scheduled>();
let timer: ReturnType<typeof setTimeout> | undefined;
let openLink: ((link: string) => void) | undefined;

async function show({ id, title, body, link, sound }: Scheduled): Promise<void> {
  const options = { body, tag: id, silent: sound === 'silent' };
  try {
    new Notification(title, options).onclick = () => {
      window.focus();
      openLink?.(link);
    };
  } catch {
    // Phones' browsers show notifications only through the service worker.
    await (await navigator.serviceWorker.ready).showNotification(title, { ...options, data: link });
  }
}

function showDue(): void {
  clearTimeout(timer);
  for (const notification of pending.values()) {
    const lateMs = Date.now() - notification.at;
    if (lateMs >= 0) pending.delete(notification.id);
    if (lateMs >= 0 && lateMs < GRACE_MS) void show(notification);
  }
  const waits = [...pending.values()].map(({ at }) => at - Date.now());
  if (waits.length > 0) timer = setTimeout(showDue, Math.min(CHECK_MS, ...waits));
}

export const notifications: typeof native = {
  comeWhenClosed: false,
  permission: async () => ('Notification' in window ? browserPermission('notifications') : 'denied'),
  request: async () => (await Notification.requestPermission()) === 'granted',
  nameChannels: async () => {},
  schedule: async (notification) => {
    pending.set(notification.id, notification);
    showDue();
  },
  cancel: async (id) => void pending.delete(id),
  scheduled: async () => {
    showDue();
    return [...pending.values()];
  },
  onTap: (open) => {
    openLink = open;
    return () => (openLink = undefined);
  },
};
