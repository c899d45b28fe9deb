import { openWebSocket, setRealTimer } from '@field-agent/contract/client';
import { openPhone, type Phone } from '@field-agent/sync';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { openDisk } from '../device/disk';
import { files } from '../device/files';
import { newId } from '../device/ids';
import { secrets } from '../device/secrets';
import { reportError } from './errors';
import { firstScreenDrawn } from './first-screen';

let shared: Promise<Phone> | undefined;
let holders = 0;

/** The screens and the background task share one phone, and with it one database connection. The last closes it. */
export async function openOnThisDevice(): Promise<Phone> {
  holders++;
  function letGo(phone?: Phone): void {
    if (--holders > 0) return;
    shared = undefined;
    phone?.close();
  }
  try {
    const phone = await (shared ??= connectToDevice());
    return { ...phone, close: () => letGo(phone) };
  } catch (error) {
    letGo();
    throw error;
  }
}

/** Gives the `sync` package this device's storage, network and clock. */
async function connectToDevice(): Promise<Phone> {
  const [queueDisk, cacheDisk, networkAtStart] = await Promise.all([
    openDisk('queue'),
    openDisk('cache'),
    getNetworkStateAsync(),
  ]);
  let network = networkAtStart;
  const phone = await openPhone(
    {
      now: () => Date.now(),
      timeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
      newId,
      random: Math.random,
      setTimer: setRealTimer,
      isOnline: () => network.isConnected !== false,
      fetch: (url, init) => fetch(url, init),
      openSocket: openWebSocket,
      queueDisk,
      cacheDisk,
      secrets,
      files,
      firstScreenDrawn,
    },
    reportError,
  );

  const subscriptions = [
    addNetworkStateListener((latest) => {
      // Android also reports each change of signal strength.
      const changed = (['type', 'isConnected', 'isInternetReachable'] as const).some(
        (key) => latest[key] !== network[key],
      );
      network = latest;
      if (changed) phone.resume();
    }),
    AppState.addEventListener('change', (state) => state === 'active' && phone.resume()),
  ];
  return {
    ...phone,
    close() {
      subscriptions.forEach((subscription) => subscription.remove());
      phone.close();
    },
  };
}
