import type { ImportOptions } from '@field-agent/contract';
import { Group, NativeSelect } from '@mantine/core';
import type { ReactNode } from 'react';
import type { ImportReply } from './use-import.ts';

type Props = { reply: ImportReply; options: ImportOptions; onChange: (change: ImportOptions) => void };

/** Answers the reader's questions, or overrules what it found. */
export function Spelling({ reply: { sheets, questions }, options, onChange }: Props): ReactNode {
  function choice(name: 'sheet' | 'dateOrder' | 'decimalMark', label: string, answers: string[][]): ReactNode {
    const isAsked = questions.some(({ field }) => field === name);
    const choices = [['', isAsked ? 'Choose one' : 'As the file shows'], ...answers];
    return (
      <NativeSelect
        label={label}
        data={choices.map(([value = '', text = value]) => ({ value, label: text }))}
        value={options[name] ?? ''}
        error={isAsked}
        onChange={({ currentTarget }) => onChange({ [name]: currentTarget.value })}
      />
    );
  }

  return (
    <Group grow>
      {sheets.length > 1 &&
        choice(
          'sheet',
          'Sheet',
          sheets.map((name) => [name]),
        )}
      {choice('dateOrder', '03/04/2027 means', [
        ['dmy', '3 April'],
        ['mdy', 'March 4'],
      ])}
      {choice('decimalMark', 'Amounts are written', [
        ['point', '1,234.50'],
        ['comma', '1.234,50'],
      ])}
    </Group>
  );
}
