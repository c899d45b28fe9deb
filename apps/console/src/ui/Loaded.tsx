import { Alert, Button, Center, Loader } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

/** A query's data, or its loading or failed state. Data that is already here stays through a failed refresh. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <Loading />;
  return (
    <Alert color="red" m="md" title={query.error.message}>
      <Button variant="default" onClick={() => void query.refetch()}>
        Try again
      </Button>
    </Alert>
  );
}

export function Loading(): ReactNode {
  return (
    <Center p="xl">
      <Loader role="status" aria-label="Loading" />
    </Center>
  );
}
