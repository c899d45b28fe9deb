import type { BodyOf, Merchant } from '@field-agent/contract';
import { toPoint } from '@field-agent/domain';
import type { Reader } from '../db/database.ts';
import { readPhone } from '../http/typed-values.ts';
import { invalidField, notFound } from '../refusal.ts';
import type { Needs } from '../services.ts';
import { rememberPin } from './pins.ts';

export async function listMerchants(db: Reader): Promise<Merchant[]> {
  const merchants = await db.query.selectFrom('merchants').selectAll().execute();
  return merchants.sort((a, b) => a.name.localeCompare(b.name));
}

/** Changes the merchant with this `id`, or adds one when there is no `id`. */
export async function saveMerchant(
  { db, settings, newId }: Needs<'db' | 'settings' | 'newId'>,
  { name, address, phone, lat = null, lng = null }: BodyOf<'POST /office/merchants'>,
  id?: string,
): Promise<Merchant> {
  if ((lat === null) !== (lng === null)) throw invalidField(lat === null ? 'lat' : 'lng', 'is required for a pin');
  const point = lat || lng ? toPoint(lat, lng) : null;
  const merchant = {
    id: id ?? newId(),
    name: name.trim(),
    address: address.trim(),
    phone: readPhone('phone', phone, settings.current.region) ?? '',
    ...(point ?? { lat: null, lng: null }),
  };
  return db.write(async (tx) => {
    const saved = await (id
      ? tx.query.updateTable('merchants').set(merchant).where('id', '=', id).returningAll().executeTakeFirst()
      : tx.query.insertInto('merchants').values(merchant).returningAll().executeTakeFirst());
    if (!saved) throw notFound('merchant');
    if (point) await rememberPin(tx, { address, ...point });
    tx.announce({ kind: 'office', topic: 'places', id: saved.id });
    return saved;
  });
}

export async function removeMerchant({ db }: Needs<'db'>, id: string): Promise<void> {
  await db.write(async (tx) => {
    await tx.query.deleteFrom('merchants').where('id', '=', id).execute();
    tx.announce({ kind: 'office', topic: 'places', id });
  });
}
