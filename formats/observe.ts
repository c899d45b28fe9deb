// What a kept installation and its phone show of themselves. Later versions must show all of it again.
import { MINUTE } from '@field-agent/domain';
import { DELIVERED } from '../simulation/link.ts';
import { OFFICE_API_KEY, type SimulatedServer } from '../simulation/server.ts';
import type { Stage } from './business.ts';

/** By path. A photo is its bytes, read as text. */
export async function askOffice(server: SimulatedServer, paths: string[]): Promise<Record<string, unknown>> {
  const replies: Record<string, unknown> = {};
  for (const path of paths) {
    const headers = { authorization: `Bearer ${OFFICE_API_KEY}` };
    const { status, header, text } = await server.answer({ method: 'GET', path, headers });
    if (status !== 200) throw new Error(`${path} answered ${status}: ${text}`);
    replies[path] = header('content-type')?.includes('json') ? JSON.parse(text) : text;
  }
  return replies;
}

/** Opens the app with a network, and gives the bodies that it sends for its queued actions, in the order of their ids. */
export async function sendQueue({ time, device }: Stage): Promise<{ sent: unknown[]; left: unknown[] }> {
  const bodies = new Map<string, unknown>();
  device.link.isOnline = true;
  device.link.fateOf = ({ path, body }) => {
    const action = typeof body === 'string' ? (JSON.parse(body) as { actionId?: string; ids?: string[] }) : {};
    const id = action.actionId ?? action.ids?.join();
    if (id) bodies.set(id, { path, body: action });
    return DELIVERED;
  };
  const app = await device.openApp();
  await time.pass(MINUTE / 2);
  return { sent: [...bodies.keys()].sort().map((id) => bodies.get(id)), left: [...app.view.unsent()] };
}
