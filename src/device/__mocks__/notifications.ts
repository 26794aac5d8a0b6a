export const fakeNotifications = { permission: 'askable', agrees: true, pending: new Map(), tap: (_link) => {} };

export const notifications = {
  comeWhenClosed: true,
  permission: async () => fakeNotifications.permission,
  request: async () => {
    fakeNotifications.permission = fakeNotifications.agrees ? 'granted' : 'denied';
    return fakeNotifications.agrees;
  },
  nameChannels: async () => {},
  schedule: async (notification) => void fakeNotifications.pending.set(notification.id, notification),
  cancel: async (id) => void fakeNotifications.pending.delete(id),
  scheduled: async () => [...fakeNotifications.pending.values()],
  onTap: (open) => {
    fakeNotifications.tap = open;
    return () => {};
  },
};
