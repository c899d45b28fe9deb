// Part of the service worker. scripts/build.ts generates the rest, which keeps the app's files.

const { scope } = self.registration;

async function appWindows() {
  const windows = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  return windows.filter((each) => `${each.url}/`.startsWith(scope));
}

async function showPush({ title, body, tag, data }) {
  const windows = await appWindows();
  for (const each of windows) each.postMessage({ event: 'arrival', push: data });

  // On screen the app rings by itself, but Safari ends a subscription whose pushes show nothing.
  const onScreen = windows.some((each) => each.visibilityState === 'visible');
  const vibrate = data.kind === 'request' ? [200, 100, 200, 100, 700] : [400];
  const manner = onScreen ? { silent: true } : { vibrate };
  await self.registration.showNotification(title, { body, tag, data, icon: 'icon-192.png', ...manner });
  if (onScreen) for (const shown of await self.registration.getNotifications({ tag })) shown.close();
}

async function openApp(notification) {
  notification.close();
  const [open] = await appWindows();
  const target = open ?? (await self.clients.openWindow(scope));
  target?.postMessage({ event: 'tap', push: notification.data });
  await open?.focus();
}

self.addEventListener('push', (event) => event.waitUntil(showPush(event.data.json())));
self.addEventListener('notificationclick', (event) => event.waitUntil(openApp(event.notification)));
