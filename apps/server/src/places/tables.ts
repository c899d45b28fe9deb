import type { Merchant, AddressPin } from '@field-agent/contract';

export type PlaceTables = { merchants: Merchant; addressPins: AddressPin & { key: string } };
