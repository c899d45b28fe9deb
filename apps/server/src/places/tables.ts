import type { Merchant, AddressPin } from '@field-agent/contract';

type AddressPinRow = AddressPin & {
  key: string;
  savedAt: number;
  /** The last task that an edit moved away from this address. */
  formerTaskId: string | null;
};

export type PlaceTables = { merchants: Merchant; addressPins: AddressPinRow };
