import type { ImportOptions } from '@field-agent/contract';
import { NativeSelect, SimpleGrid, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useSettings } from '../../api/office.ts';
import { AmountInput } from '../../ui/AmountInput.tsx';
import { Section } from '../../ui/Page.tsx';
import { MerchantField } from '../places/MerchantField.tsx';
import { type Place, PlaceField } from '../places/PlaceField.tsx';

type Props = {
  options: ImportOptions;
  errors: Record<string, string>;
  onChange: (change: ImportOptions) => void;
};

function asPickup({ address, lat, lng }: Place): ImportOptions {
  return { pickupAddress: address, pickupLat: lat ?? undefined, pickupLng: lng ?? undefined };
}

export function ForAllRows({ options, errors, onChange }: Props): ReactNode {
  const { taskTemplates } = useSettings();
  const typed = (name: 'day' | 'templateId' | 'merchantName' | 'merchantPhone'): object => ({
    value: options[name] ?? '',
    error: errors[name],
    onChange: (event: { currentTarget: { value: string } }) => onChange({ [name]: event.currentTarget.value }),
  });
  const { pickupAddress: address = '', pickupLat: lat = null, pickupLng: lng = null } = options;

  return (
    <Section title="For all rows" description="Used where the sheet has no value.">
      <SimpleGrid cols={{ base: 1, xs: 2, md: 1 }} verticalSpacing="sm">
        <TextInput label="Day" type="date" {...typed('day')} />
        {taskTemplates.length > 0 && (
          <NativeSelect
            label="Template"
            data={[{ value: '', label: 'None' }, ...taskTemplates.map(({ id, name }) => ({ value: id, label: name }))]}
            {...typed('templateId')}
          />
        )}
        <AmountInput
          label="Agent's fee"
          placeholder={options.templateId ? "The template's fee" : '0'}
          value={options.fee}
          error={errors.fee}
          onChange={(fee) => onChange({ fee })}
        />
        <MerchantField
          onPick={(saved) => onChange({ merchantName: saved.name, merchantPhone: saved.phone, ...asPickup(saved) })}
        />
        <TextInput label="Merchant name" {...typed('merchantName')} />
        <PlaceField
          label="Pickup address"
          placeholder="No pickup"
          value={{ address, lat, lng }}
          error={errors.pickupAddress}
          onChange={(place) => onChange(asPickup(place))}
        />
        <TextInput label="Merchant phone" type="tel" {...typed('merchantPhone')} />
      </SimpleGrid>
    </Section>
  );
}
