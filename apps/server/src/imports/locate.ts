import { addressKey, distanceMetres } from '@field-agent/domain';
import { lookUp } from '../places/look-up.ts';
import { fillRememberedPins, rememberPin, unpinnedStops } from '../places/pins.ts';
import { Refusal } from '../refusal.ts';
import type { Needs } from '../services.ts';
import type { Findings } from './findings.ts';
import type { Order } from './sheet/read-order.ts';

/** A house often matches more than once: as a building, an entrance and a shop. */
const SAME_PLACE_METRES = 250;

/** Gives orders their remembered or looked-up pins, and lists each address that is left without one. */
export function orderLocator(
  needs: Needs<'db' | 'config'>,
  findings: Findings,
  dryRun: boolean,
): (orders: Order[]) => Promise<void> {
  const tried = new Set<string>();
  let whyNotAsked = dryRun ? 'Will be looked up' : undefined;
  if (!needs.config.geocoderUrl) whyNotAsked = 'No pin is remembered, and address look-up is not set up';

  /** Remembers the pin, or gives the cause of the miss. */
  async function ask(address: string): Promise<string | undefined> {
    try {
      const { matches, foundArea } = await lookUp(needs, address);
      const [best, ...others] = matches;
      if (!best) return foundArea ? 'Only its street or area was found' : 'Not found';
      if (others.some((other) => distanceMetres(best, other) > SAME_PLACE_METRES)) return 'Several places match';
      await needs.db.write((tx) => rememberPin(tx, { ...best, address }));
      return undefined;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      // A service that is down would cost its timeout for every row.
      return (whyNotAsked = error.message);
    }
  }

  return async (orders) => {
    const tasks = orders.map(({ task }) => task);
    await fillRememberedPins(needs.db, tasks);
    let foundAny = false;
    for (const { row, task } of orders) {
      for (const { text: address } of unpinnedStops(task)) {
        const key = addressKey(address);
        if (tried.has(key)) continue;
        tried.add(key);
        const message = whyNotAsked ?? (await ask(address));
        if (message) findings.unlocated.push({ row, address, message });
        else foundAny = true;
      }
    }
    if (foundAny) await fillRememberedPins(needs.db, tasks);
  };
}
