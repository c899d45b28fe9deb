import { DAY, MINUTE, SECOND } from '@field-agent/domain';
import type { Device } from './device.ts';
import { DELIVERED, type Fate, LATENCY, PORTAL_PAGE } from './link.ts';
import type { World } from './world.ts';

type Holder = { device: Device; killApp(): void; resume(): void };

class StorageFault extends Error {}

/** Any other error that reaches the agent is the product's own. */
export function isInjected(error: unknown): boolean {
  return error instanceof StorageFault || (error instanceof Error && isInjected(error.cause));
}

/** Makes a phone's network and storage unreliable for as long as the world has faults. */
export function addFaults(world: World, holder: Holder): void {
  const { dice, time } = world;
  const { device } = holder;
  device.link.fateOf = () => (world.hasFaults ? fateOfRequest(world) : DELIVERED);
  device.link.arrivalsOfMessage = () => (world.hasFaults ? arrivalsOfMessage(world) : [LATENCY]);
  device.beforeAccess = async ({ isWrite }) => {
    if (!world.hasFaults) return;
    if (!isWrite) {
      if (dice.oneOf({ 'Storage read failed': 0.004 })) throw new StorageFault('The storage cannot be read');
      return;
    }
    const fault = dice.oneOf({
      'Storage write failed': 0.01,
      'App killed just before a write': 0.004,
      'App killed just after a write': 0.004,
    });
    await time.wait(dice.between(1, 40));
    if (fault === 'Storage write failed') throw new StorageFault('The storage is full');
    if (fault === 'App killed just before a write') holder.killApp();
    if (fault === 'App killed just after a write') time.after(0, () => holder.killApp());
  };
}

/** What may befall a phone in any one minute. */
export function troubleAPhone({ dice, time }: World, holder: Holder): void {
  const { device } = holder;
  if (dice.oneOf({ 'Clock set wrong': 0.03 })) device.clockSkew = dice.between(-3 * DAY, 3 * DAY);
  if (device.link.isOnline && dice.oneOf({ 'Spell without a network': 0.1 })) {
    device.link.isOnline = false;
    time.after(dice.between(10 * SECOND, 6 * MINUTE), () => {
      device.link.isOnline = true;
      holder.resume();
    });
  }
}

/** What may befall the server in any one minute. */
export async function troubleTheServer({ dice, time, server, agents }: World): Promise<void> {
  if (!server.services) return;
  const fault = dice.oneOf({ 'Server restarted': 0.015, 'All access tokens expired': 0.05 });
  if (fault === 'Server restarted') {
    await server.stop();
    time.after(dice.between(SECOND, 2 * MINUTE), () => server.start());
  }
  if (fault === 'All access tokens expired') {
    await server.services.db.write(async (tx) => {
      await tx.query.updateTable('tokens').set({ expiresAt: tx.now }).where('kind', '=', 'access').execute();
      for (const { agent } of agents) tx.announce({ kind: 'access', userId: agent.id });
    });
  }
}

/** A delay can outlast the phone's patience, so a late copy arrives after its retry and after later requests. */
function fateOfRequest({ dice }: World): Fate {
  const late = (): number => dice.between(SECOND, 40 * SECOND);
  const usual = { arrivals: [dice.between(10, 400)], back: dice.between(10, 400) };
  switch (
    dice.oneOf({
      'Request dropped': 0.03,
      'Request delayed': 0.03,
      'Request repeated': 0.03,
      'Reply dropped': 0.03,
      'Reply delayed': 0.03,
      "Reply replaced by a Wi-Fi portal's page": 0.01,
    })
  ) {
    case 'Request dropped':
      return { ...usual, arrivals: [] };
    case 'Request delayed':
      return { ...usual, arrivals: [late()] };
    case 'Request repeated':
      return { ...usual, arrivals: [...usual.arrivals, late()] };
    case 'Reply dropped':
      return { ...usual, back: null };
    case 'Reply delayed':
      return { ...usual, back: late() };
    case "Reply replaced by a Wi-Fi portal's page":
      return { ...usual, instead: PORTAL_PAGE };
    default:
      return usual;
  }
}

function arrivalsOfMessage({ dice }: World): number[] {
  const [soon, late] = [dice.between(10, 400), dice.between(SECOND, 30 * SECOND)];
  const arrivals = {
    'Socket message dropped': [],
    'Socket message delayed': [late],
    'Socket message repeated': [soon, late],
  };
  const fault = dice.oneOf({
    'Socket message dropped': 0.1,
    'Socket message delayed': 0.05,
    'Socket message repeated': 0.03,
  });
  return fault ? arrivals[fault] : [soon];
}
