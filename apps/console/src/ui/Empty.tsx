import { Group, Stack, Text } from '@mantine/core';
import { type LucideIcon, Signpost } from 'lucide-react';
import type { ReactNode } from 'react';
import classes from './ui.module.css';

type Props = { icon?: LucideIcon; title: string; action?: ReactNode; children?: ReactNode };

/** Stands in for a list with nothing in it. The children say what to do next. */
export function Empty({ icon: Icon = Signpost, title, action, children }: Props): ReactNode {
  return (
    <Stack align="center" ta="center" gap={4} px="md" py={48}>
      <div className={classes.emptySign}>
        <Icon size={24} />
      </div>
      <Text fw={800} size="lg">
        {title}
      </Text>
      <Text c="dimmed" maw="26rem">
        {children}
      </Text>
      {action && (
        <Group mt="sm" gap="xs" justify="center">
          {action}
        </Group>
      )}
    </Stack>
  );
}
