import { Anchor, CopyButton, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useApi } from '../../api/queries.ts';

export function TrackingLink({ taskId }: { taskId: string }): ReactNode {
  const { data, error } = useApi('GET /office/tasks/{id}/tracking-link', { params: { id: taskId } }, []);
  if (!data) return error?.message;
  return (
    <Group gap="0 1rem">
      <Anchor href={data.url} target="_blank">
        The customer's page
      </Anchor>
      {isSecureContext && (
        <CopyButton value={data.url}>
          {({ copied, copy }) => (
            <Anchor component="button" aria-live="polite" onClick={copy}>
              {copied ? 'Copied' : 'Copy link'}
            </Anchor>
          )}
        </CopyButton>
      )}
    </Group>
  );
}
