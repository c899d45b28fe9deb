import { Button, CopyButton, Group, PasswordInput } from '@mantine/core';
import type { ReactNode } from 'react';

export function Secret({ secret }: { secret: string }): ReactNode {
  return (
    <Group gap="xs" align="end">
      <PasswordInput
        label="Signing secret (Standard Webhooks)"
        size="xs"
        w={440}
        value={secret}
        readOnly
        autoComplete="off"
        visibilityToggleButtonProps={{ 'aria-label': 'Show the secret' }}
      />
      <CopyButton value={secret}>
        {({ copied, copy }) => (
          <Button variant="default" size="xs" onClick={copy}>
            {copied ? 'Copied' : 'Copy'}
          </Button>
        )}
      </CopyButton>
    </Group>
  );
}
