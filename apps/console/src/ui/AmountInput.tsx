import { readTypedAmount } from '@field-agent/domain';
import { Text, TextInput, type TextInputProps } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { useSettings } from '../api/office.ts';

type Props = Omit<TextInputProps, 'value' | 'onChange'> & {
  /** A decimal string as the API takes it, or empty. */
  value?: string;
  onChange: (amount: string) => void;
  /** The business's when left out. */
  currency?: string;
};

/** Takes an amount as people type it. While it cannot be read, its form does not submit. */
export function AmountInput({ value = '', onChange, currency, error, ...props }: Props): ReactNode {
  const settings = useSettings();
  const unit = currency ?? settings.currency;
  const [typed, setTyped] = useState({ text: value, value, isFinished: true });
  const text = typed.value === value ? typed.text : value;
  const { fault } = readTypedAmount(text, unit);

  return (
    <TextInput
      {...props}
      ref={(input) => input?.setCustomValidity(fault ?? '')}
      inputMode="decimal"
      autoComplete="off"
      value={text}
      error={(typed.isFinished && fault) || error}
      rightSectionWidth={48}
      rightSectionPointerEvents="none"
      rightSection={
        <Text size="xs" fw={700} c="dimmed" pt={2}>
          {unit}
        </Text>
      }
      onChange={({ currentTarget }) => {
        const amount = readTypedAmount(currentTarget.value, unit).amount ?? '';
        setTyped({ text: currentTarget.value, value: amount, isFinished: false });
        onChange(amount);
      }}
      onBlur={() => setTyped({ text: fault ? text : value, value, isFinished: true })}
    />
  );
}
