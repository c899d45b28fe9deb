import type { Merchant, AddressPin } from '@field-agent/contract';
import { primary, required, type SchemaTools } from '../db/schema.ts';

export type PlaceTables = { merchants: Merchant; addressPins: AddressPin & { key: string } };

export async function createPlaceTables({ schema, key }: SchemaTools): Promise<void> {
  await schema
    .createTable('merchants')
    .addColumn('id', key, primary)
    .addColumn('name', 'text', required)
    .addColumn('address', 'text', required)
    .addColumn('phone', 'text', required)
    .addColumn('lat', 'double precision')
    .addColumn('lng', 'double precision')
    .execute();

  await schema
    .createTable('addressPins')
    .addColumn('key', key, primary)
    .addColumn('address', 'text', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .execute();
}
