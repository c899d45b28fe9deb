import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import { useApi } from '../../api/queries.ts';

export function Unread({ count }: { count: number }): ReactNode {
  return (
    count > 0 && (
      <Badge role="status" aria-label={`${count} unread`} variant="filled" color="yellow.4" c="black" px={6}>
        {count}
      </Badge>
    )
  );
}

export function UnreadBadge(): ReactNode {
  const threads = useApi('GET /office/chat', {}, ['chat']).data?.threads ?? [];
  return <Unread count={threads.reduce((sum, { unread }) => sum + unread, 0)} />;
}
