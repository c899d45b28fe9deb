import type { PushData } from '@field-agent/contract';
import { createPermission } from './permission';
import type * as Native from './push';
import { createReading, type Reading } from './reading';

const STATES = { granted: 'granted', denied: 'denied', default: 'undetermined' } as const;

// A page on plain HTTP has no push, and neither has an iPhone's until it is on the home screen.
const hasPush = 'serviceWorker' in navigator && 'PushManager' in window;

export const notificationPermission: typeof Native.notificationPermission = createPermission({
  check: async () => (hasPush ? STATES[Notification.permission] : 'unavailable'),
  ask: async () => STATES[await Notification.requestPermission()],
});

const messages = {
  arrival: createReading<PushData | undefined>(undefined),
  tap: createReading<PushData | undefined>(undefined),
};

// From public/worker-events.js. The tap that opens the app comes before any screen listens, so it is kept.
if (hasPush) {
  navigator.serviceWorker.addEventListener(
    'message',
    ({ data }: MessageEvent<{ event: keyof typeof messages; push: PushData }>) => messages[data.event].set(data.push),
  );
}

function consume(message: Reading<PushData | undefined>, listener: (data: PushData) => void): () => void {
  function take(): void {
    const data = message.get();
    if (!data) return;
    message.set(undefined);
    listener(data);
  }
  take();
  return message.subscribe(take);
}

export const push: typeof Native.push = {
  async getToken(server) {
    const [{ pushManager }, key] = await Promise.all([navigator.serviceWorker.ready, server('GET /push/web-key', {})]);
    if (key.kind !== 'ok') throw new Error("The server's push key could not be fetched");
    const subscribe = (): Promise<PushSubscription> =>
      pushManager.subscribe({ userVisibleOnly: true, applicationServerKey: key.value.publicKey });
    const subscription = await subscribe().catch(async (error: DOMException) => {
      if (error.name !== 'InvalidStateError') throw error;
      // The present subscription was made with a key that the server no longer has.
      await (await pushManager.getSubscription())?.unsubscribe();
      return subscribe();
    });
    return { platform: 'web', token: JSON.stringify(subscription) };
  },
  async forget() {
    const worker = await navigator.serviceWorker.ready;
    for (const shown of await worker.getNotifications()) shown.close();
    await (await worker.pushManager.getSubscription())?.unsubscribe();
  },
  // A browser tells only its worker, which has no login. The next start registers the new one.
  onNewToken: () => () => {},
  onArrival: (listener) => consume(messages.arrival, listener),
  onTap: (listener) => consume(messages.tap, listener),
};
