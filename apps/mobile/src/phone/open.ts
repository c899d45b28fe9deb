import { openWebSocket, setRealTimer } from '@field-agent/contract/client';
import { openPhone, type Phone } from '@field-agent/sync';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { openDisk } from '../device/disk';
import { files } from '../device/files';
import { newId } from '../device/ids';
import { secrets } from '../device/secrets';
import { reportError } from './errors';

/** Gives the `sync` package this device's storage, network and clock. */
export async function openOnThisDevice(): Promise<Phone> {
  const [queueDisk, cacheDisk, network] = await Promise.all([
    openDisk('queue'),
    openDisk('cache'),
    getNetworkStateAsync(),
  ]);
  let online = network.isConnected !== false;
  const phone = await openPhone(
    {
      now: () => Date.now(),
      timeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
      newId,
      random: Math.random,
      setTimer: setRealTimer,
      isOnline: () => online,
      fetch: (url, init) => fetch(url, init),
      openSocket: openWebSocket,
      queueDisk,
      cacheDisk,
      secrets,
      files,
    },
    reportError,
  );

  const subscriptions = [
    addNetworkStateListener(({ isConnected }) => {
      online = isConnected !== false;
      phone.resume();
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
