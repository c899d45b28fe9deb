import type { OfficeTask } from '@field-agent/contract';
import { stopsOf } from '@field-agent/domain';
import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { STOP_LETTERS } from './route.ts';
import classes from './task.module.css';

/** Where the task goes, on a direction sign. */
export function Stops({ task }: { task: OfficeTask }): ReactNode {
  return (
    <div className={classes.sign}>
      <ol className={classes.lane} aria-label="Stops">
        {stopsOf(task).map(({ kind, name, phone, address, point }) => (
          <li key={kind}>
            <span className={classes.letter} role="img" aria-label={kind}>
              {STOP_LETTERS[kind]}
            </span>
            <div>
              <Text fw={800} size="lg">
                {address || (point ? `${point.lat}, ${point.lng}` : 'Customer erased')}
              </Text>
              <Group gap="0 1rem" fz="sm">
                {name && <span>{name}</span>}
                {phone && <a href={`tel:${phone}`}>{phone}</a>}
                {address && !point && <span>No pin</span>}
              </Group>
            </div>
          </li>
        ))}
      </ol>
    </div>
  );
}
