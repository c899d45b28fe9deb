import { Button } from '@mantine/core';
import { Construction, Lock } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link, Outlet } from 'react-router';
import { useMe } from '../api/office.ts';
import { Empty } from '../ui/Empty.tsx';

const wayBack = (
  <Button component={Link} to="/">
    Back to the board
  </Button>
);

export function OwnerOnly(): ReactNode {
  if (useMe().role === 'owner') return <Outlet />;
  return (
    <Empty icon={Lock} title="Only an owner can open this page" action={wayBack}>
      Ask an owner to make the change for you.
    </Empty>
  );
}

export function NoSuchPage(): ReactNode {
  return <Empty title="There is no such page" action={wayBack} />;
}

/** Mostly a page's code that could not be fetched: the server was out of reach, or has been upgraded since. */
export function BrokenPage(): ReactNode {
  return (
    <Empty
      icon={Construction}
      title="This page could not be shown"
      action={<Button onClick={() => location.reload()}>Reload</Button>}
    >
      Check your connection, then reload.
    </Empty>
  );
}
