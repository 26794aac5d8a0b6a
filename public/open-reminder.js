// Part of the service worker. A phone's browser shows reminders through it, so the tap on one arrives here.
self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(self.clients.openWindow(event.notification.data));
});
