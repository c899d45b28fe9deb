// A remembered pin holds a customer's address. One that a task or a saved merchant still has is stored anyway, and stays.
import { addressKey } from '@field-agent/domain';
import type { Database, Reader, Transaction } from '../db/database.ts';
import { forgetPins } from '../places/pins.ts';
import type { Ledger } from '../tasks/ledger.ts';

const pinsOfNoDrop = ({ query }: Reader) =>
  query
    .selectFrom('addressPins')
    .select('key')
    .where((eb) =>
      eb.not(eb.exists(eb.selectFrom('tasks').select('id').whereRef('addressKey', '=', 'addressPins.key'))),
    );

/** So that erasing a task also finds the addresses that it had earlier. */
export async function notePinsLeftBehind(tx: Transaction, { happenings }: Ledger): Promise<void> {
  for (const happening of happenings) {
    const move = happening.kind === 'edited' && happening.edits.find(({ field }) => field === 'customerAddress');
    if (!move) continue;
    await tx.query
      .updateTable('addressPins')
      .set({ formerTaskId: happening.task.id })
      .where('key', '=', addressKey(String(move.from)))
      .execute();
  }
}

export async function erasePins(tx: Transaction, taskIds: string[], addresses: string[]): Promise<void> {
  const pins = await pinsOfNoDrop(tx)
    .where((eb) => eb.or([tx.isAnyOf('key', addresses.map(addressKey)), tx.isAnyOf('formerTaskId', taskIds)]))
    .execute();
  await forgetPins(tx, [...keysOf(pins).difference(await merchantKeys(tx))]);
}

/** Those that no erasure comes to: set for an order that was never made, or for a merchant who has been removed. */
export async function eraseOldPins(db: Database, savedBefore: number): Promise<void> {
  const pins = await pinsOfNoDrop(db).where('savedAt', '<=', savedBefore).execute();
  const old = keysOf(pins).difference(await merchantKeys(db));
  if (old.size === 0) return;
  const kept = db.query.selectFrom('tasks').where('erasedAt', 'is', null);
  for (const { pickupAddress } of await kept.select('pickupAddress').distinct().execute())
    old.delete(addressKey(pickupAddress));
  await db.write((tx) => forgetPins(tx, [...old]));
}

function keysOf(pins: { key: string }[]): Set<string> {
  return new Set(pins.map(({ key }) => key));
}

async function merchantKeys(db: Reader): Promise<Set<string>> {
  const merchants = await db.query.selectFrom('merchants').select('address').execute();
  return new Set(merchants.map(({ address }) => addressKey(address)));
}
