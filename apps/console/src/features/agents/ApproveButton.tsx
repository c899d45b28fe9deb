import { Button, type ButtonProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { useWrite } from '../../api/queries.ts';

export function ApproveButton({ id, size }: { id: string } & Pick<ButtonProps, 'size'>): ReactNode {
  const approve = useWrite('POST /office/agents/{id}/approve');
  return (
    <Button size={size} loading={approve.isPending} onClick={() => approve.mutate({ params: { id } })}>
      Approve
    </Button>
  );
}
