import { createPermission } from './permission';
import type * as Native from './push';

const STATES = { granted: 'granted', denied: 'denied', default: 'undetermined' } as const;

// A page on plain HTTP has no push, and neither has an iPhone's until it is on the home screen.
const hasPush = 'serviceWorker' in navigator && 'PushManager' in window;

export const notificationPermission: typeof Native.notificationPermission = createPermission({
  check: async () => (hasPush ? STATES[Notification.permission] : 'unavailable'),
  ask: async () => STATES[await Notification.requestPermission()],
});
