import type { Merchant } from '@field-agent/contract';
import { Select } from '@mantine/core';
import { Store } from 'lucide-react';
import type { ReactNode } from 'react';
import { useMerchants } from './useMerchants.ts';

/** Fills a pickup from a saved merchant. Shows nothing while none is saved. */
export function MerchantField({ onPick }: { onPick: (merchant: Merchant) => void }): ReactNode {
  const merchants = useMerchants();
  if (merchants.length === 0) return null;
  return (
    <Select
      label="Saved merchant"
      placeholder="Choose one to fill in the pickup"
      searchable
      selectFirstOptionOnChange
      leftSection={<Store size={16} />}
      nothingFoundMessage="No saved merchant matches"
      data={merchants.map(({ id, name, address }) => ({ value: id, label: `${name}, ${address}` }))}
      onOptionSubmit={(id) => merchants.filter((merchant) => merchant.id === id).forEach(onPick)}
    />
  );
}
