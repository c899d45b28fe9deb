import type { Secrets } from '@field-agent/sync';
import * as SecureStore from 'expo-secure-store';

// The default cannot be read on a locked iPhone, and positions are sent with the screen off.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: Secrets = {
  get: (key) => SecureStore.getItemAsync(key, options),
  set: (key, value) => SecureStore.setItemAsync(key, value, options),
  remove: (key) => SecureStore.deleteItemAsync(key, options),
};
