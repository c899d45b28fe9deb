import type { Staff } from '@field-agent/contract';
import { Radio, type RadioGroupProps, Stack } from '@mantine/core';
import type { ReactNode } from 'react';

const ROLES: { value: Staff['role']; label: string; description: string }[] = [
  { value: 'dispatcher', label: 'Dispatcher', description: 'Works with tasks and agents.' },
  { value: 'owner', label: 'Owner', description: 'Also changes settings, staff and keys, and reads the audit log.' },
];

export function RoleInput(props: Omit<RadioGroupProps, 'children'>): ReactNode {
  return (
    <Radio.Group label="Role" {...props}>
      <Stack gap="xs" mt={6}>
        {ROLES.map((role) => (
          <Radio key={role.value} {...role} />
        ))}
      </Stack>
    </Radio.Group>
  );
}
