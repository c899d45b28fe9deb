import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './ui.module.css';

/** A form's last row, which stays in view on a short screen. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Group className={classes.buttonRow} justify="end" gap="xs">
      {children}
    </Group>
  );
}
