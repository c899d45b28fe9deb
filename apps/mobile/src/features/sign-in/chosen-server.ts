import { useReading } from '../../device/reading';
import { builtInServer } from '../../device/server-address';
import { storedPreference } from '../../phone/preference';

const chosen = storedPreference('server');

/** The server that signing in goes to. A sign-out leaves it as it is. */
export function useChosenServer(): string | undefined {
  return useReading(chosen) ?? builtInServer;
}

/** `prepare` readies the phone for that server. If it cannot, nothing changes. */
export async function chooseServer(server: string, prepare: () => Promise<boolean>): Promise<boolean> {
  const found = await prepare();
  if (found) chosen.set(server);
  return found;
}
