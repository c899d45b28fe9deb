import { CURRENCIES, REGIONS } from '@field-agent/domain';
import { Select, TextInput } from '@mantine/core';
import type { GetInputPropsReturnType } from '@mantine/form';
import type { ReactNode } from 'react';

const regions = named(REGIONS, 'region');
const currencies = named(CURRENCIES, 'currency');

function named(codes: string[], type: 'region' | 'currency'): { value: string; label: string }[] {
  const names = new Intl.DisplayNames('en', { type });
  return codes
    .map((value) => ({ value, label: `${names.of(value)} (${value})` }))
    .sort((a, b) => a.label.localeCompare(b.label));
}

type Props = { inputOf: (field: 'name' | 'timeZone' | 'region' | 'currency') => GetInputPropsReturnType };

export function BusinessFields({ inputOf }: Props): ReactNode {
  const timeZone = inputOf('timeZone');
  // The browser's list lacks aliases such as UTC.
  const timeZones = [...new Set([timeZone.value as string, ...Intl.supportedValuesOf('timeZone')])];
  const choice = { searchable: true, required: true, selectFirstOptionOnChange: true };
  return (
    <>
      <TextInput label="Business name" required {...inputOf('name')} />
      <Select label="Time zone" data={timeZones} {...choice} {...timeZone} />
      <Select
        label="Region"
        description="Phone numbers without a country code are read as this country's."
        data={regions}
        {...choice}
        {...inputOf('region')}
      />
      <Select label="Currency" data={currencies} {...choice} {...inputOf('currency')} />
    </>
  );
}
