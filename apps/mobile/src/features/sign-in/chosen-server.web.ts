import { builtInServer } from '../../device/server-address';
import type * as Native from './chosen-server';

export const useChosenServer: typeof Native.useChosenServer = () => builtInServer;

/** Each server has a web app of its own, and the browser keeps their data apart. */
export const chooseServer: typeof Native.chooseServer = async (server) => {
  if (server === builtInServer) return true;
  window.location.assign(`${server}/app`);
  // A change of route now would cancel the browser's leaving.
  await new Promise((resolve) => window.addEventListener('pageshow', resolve, { once: true }));
  return true;
};
