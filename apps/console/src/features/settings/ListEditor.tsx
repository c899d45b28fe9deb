import { ActionIcon, Box, Button, Group, Stack, Text } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { ArrowDown, ArrowUp, Plus, Trash2 } from 'lucide-react';
import { type ReactNode, useRef } from 'react';
import { flushSync } from 'react-dom';

type Props<Values> = {
  form: UseFormReturnType<Values>;
  path: string;
  /** What one item is called. */
  noun: string;
  most: number;
  whenEmpty: string;
  newItem: () => unknown;
  children: (index: number) => ReactNode;
};

/** A list in a form, whose items can be added, moved and removed. */
export function ListEditor<Values>({ form, path, noun, most, whenEmpty, newItem, children }: Props<Values>): ReactNode {
  const { length } = form.getInputProps(path).value as unknown[];
  const button = { variant: 'subtle', color: 'gray', size: 'input-sm' };
  const list = useRef<HTMLDivElement>(null);
  function add(): void {
    flushSync(() => form.insertListItem(path, newItem() as never));
    list.current?.querySelector<HTMLElement>(':scope > [role=group]:last-of-type input')?.focus();
  }
  /** The focus goes with the item, so that the next press moves it further. */
  function move(from: number, to: number, direction: 'up' | 'down'): void {
    flushSync(() => form.reorderListItem(path, { from, to }));
    const arrows = list.current?.children[to]?.querySelectorAll<HTMLElement>(':scope > * > [data-moves]:enabled') ?? [];
    ([...arrows].find(({ dataset }) => dataset.moves === direction) ?? arrows[0])?.focus();
  }
  return (
    <Stack ref={list} gap="sm" align="start">
      {length === 0 && <Text c="dimmed">{whenEmpty}</Text>}
      {Array.from({ length }, (_, index) => {
        const name = `${noun} ${index + 1}`;
        return (
          <Group
            key={index}
            role="group"
            aria-label={name}
            w="100%"
            align="end"
            gap="xs"
            pb="sm"
            style={{ borderBottom: '1px solid var(--rule)' }}
          >
            <Box flex="1 1 17rem">{children(index)}</Box>
            <Group gap={0}>
              <ActionIcon
                {...button}
                aria-label={`Move ${name} up`}
                disabled={index === 0}
                bg="none"
                data-moves="up"
                onClick={() => move(index, index - 1, 'up')}
              >
                <ArrowUp size={16} />
              </ActionIcon>
              <ActionIcon
                {...button}
                aria-label={`Move ${name} down`}
                disabled={index === length - 1}
                bg="none"
                data-moves="down"
                onClick={() => move(index, index + 1, 'down')}
              >
                <ArrowDown size={16} />
              </ActionIcon>
              <ActionIcon {...button} aria-label={`Remove ${name}`} onClick={() => form.removeListItem(path, index)}>
                <Trash2 size={16} />
              </ActionIcon>
            </Group>
          </Group>
        );
      })}
      <Button variant="default" leftSection={<Plus size={16} />} disabled={length >= most} onClick={add}>
        Add a {noun}
      </Button>
    </Stack>
  );
}
