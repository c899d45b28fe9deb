import type * as Native from './offline-start';
import { publicUrl } from './public-url';

export const prepareOfflineStart: typeof Native.prepareOfflineStart = async () => {
  // A page on plain HTTP has neither a worker nor a say in its storage.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // Or the browser may clear unsent work when space runs short.
  void navigator.storage.persist();
  // A new version downloads in the background, and takes over only once the app has been closed.
  await navigator.serviceWorker.register(publicUrl('sw.js'));
};
