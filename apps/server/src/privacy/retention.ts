import { DAY, MINUTE } from '@field-agent/domain';
import { type Loop, startLoop } from '../jobs/loop.ts';
import type { Needs } from '../services.ts';
import { dropOldDeliveries } from '../webhooks/deliveries.ts';
import { eraseCustomers } from './erase.ts';
import { eraseOldPins } from './unused-pins.ts';

const TASKS_PER_BATCH = 100;
const REST = { betweenBatches: 100, whenDone: 10 * MINUTE };

/** Erases customers by age, if the owner has set a retention period. */
export function startRetention(needs: Needs<'db' | 'door' | 'newId' | 'settings' | 'clock' | 'log'>): Loop {
  const { db, settings, clock, log } = needs;
  let pinsErasedUpTo = 0;
  const loop = startLoop(log, 'Erasing old customers', async () => {
    // A webhook that has gone quiet does not tidy its own log.
    await db.write((tx) => dropOldDeliveries(tx, 2000));
    // What cannot be undone must not rest on this node's copy of the setting.
    await settings.reload();
    const { retentionDays } = settings.current;
    if (retentionDays === null) return REST.whenDone;
    const cutoff = clock() - retentionDays * DAY;
    const due = await db.query
      .selectFrom('tasks')
      .select('id')
      .where('erasedAt', 'is', null)
      .where('endedAt', '<=', cutoff)
      .limit(TASKS_PER_BATCH)
      .execute();
    if (due.length > 0)
      await eraseCustomers(
        needs,
        due.map(({ id }) => id),
      );
    if (due.length === TASKS_PER_BATCH) return REST.betweenBatches;
    // It reads every pin, so once a day is enough.
    if (Math.abs(cutoff - pinsErasedUpTo) >= DAY) {
      await eraseOldPins(db, cutoff);
      pinsErasedUpTo = cutoff;
    }
    return REST.whenDone;
  });
  db.signals.on('settings', () => loop.wake());
  return loop;
}
