import type { AddressPin, TaskEdit } from '@field-agent/contract';
import { addressKey, isNowhere, type Point } from '@field-agent/domain';
import type { Reader, Transaction } from '../db/database.ts';

const STOPS = [
  { address: 'customerAddress', lat: 'dropLat', lng: 'dropLng' },
  { address: 'pickupAddress', lat: 'pickupLat', lng: 'pickupLng' },
] as const;
type StopFields = (typeof STOPS)[number];

const PINS_LISTED = 50;

export async function rememberPin(tx: Transaction, { address, lat, lng }: AddressPin): Promise<void> {
  const pin = { address: address.trim(), lat, lng, savedAt: tx.now };
  await tx.query
    .insertInto('addressPins')
    .values({ key: addressKey(address), ...pin })
    .onConflict((conflict) => conflict.column('key').doUpdateSet(pin))
    .execute();
  tx.announce({ kind: 'office', topic: 'places', id: 'pins' });
}

export async function forgetPins(tx: Transaction, addresses: string[]): Promise<void> {
  await tx.query
    .deleteFrom('addressPins')
    .where(tx.isAnyOf('key', addresses.map(addressKey)))
    .execute();
  tx.announce({ kind: 'office', topic: 'places', id: 'pins' });
}

export async function findPins(db: Reader, addresses: string[]): Promise<(address: string) => Point | undefined> {
  const keys = [...new Set(addresses)].map(addressKey);
  const rows =
    keys.length > 0
      ? await db.query.selectFrom('addressPins').selectAll().where(db.isAnyOf('key', keys)).execute()
      : [];
  const points = new Map(rows.map(({ key, lat, lng }) => [key, { lat, lng }]));
  return (address) => (points.size > 0 ? points.get(addressKey(address)) : undefined);
}

export async function listPins(db: Reader, startsWith = ''): Promise<{ pins: AddressPin[]; more: boolean }> {
  const prefix = addressKey(startsWith);
  const pins = await db.query
    .selectFrom('addressPins')
    .select(['address', 'lat', 'lng'])
    .where('key', '>=', prefix)
    .where('key', '<', `${prefix}\u{10FFFF}`)
    .orderBy('key')
    .limit(PINS_LISTED + 1)
    .execute();
  return { pins: pins.slice(0, PINS_LISTED), more: pins.length > PINS_LISTED };
}

export function unpinnedStops(task: TaskEdit): (StopFields & { text: string })[] {
  return STOPS.flatMap((stop) => {
    const text = task[stop.address]?.trim();
    return text && isNowhere(task[stop.lat], task[stop.lng]) ? [{ ...stop, text }] : [];
  });
}

/** Gives each stop that has an address and no coordinates the pin remembered for it. Changes `tasks` in place. */
export async function fillRememberedPins(db: Reader, tasks: TaskEdit[]): Promise<void> {
  const gaps = tasks.flatMap((task) => unpinnedStops(task).map((stop) => ({ task, stop })));
  const pinOf = await findPins(
    db,
    gaps.map(({ stop }) => stop.text),
  );
  for (const { task, stop } of gaps) {
    const pin = pinOf(stop.text);
    if (pin) Object.assign(task, { [stop.lat]: pin.lat, [stop.lng]: pin.lng });
  }
}

/** The same for an edit. A stop whose address stays keeps its own pin, or loses it if the edit says so. */
export async function editWithRememberedPins<Edit extends TaskEdit>(db: Reader, id: string, edit: Edit): Promise<Edit> {
  const stops = unpinnedStops(edit);
  if (stops.length === 0) return edit;
  const stored = await db.query
    .selectFrom('tasks')
    .select(['customerAddress', 'pickupAddress'])
    .where('id', '=', id)
    .executeTakeFirst();
  const moved: TaskEdit = {};
  for (const { address, text } of stops) if (text !== stored?.[address]) moved[address] = text;
  await fillRememberedPins(db, [moved]);
  return { ...edit, ...moved };
}
