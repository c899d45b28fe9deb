import { Alert, AppShell, Button, Group, Image, NavLink as MenuLink, Text } from '@mantine/core';
import { LogOut, Signpost, Users } from 'lucide-react';
import { type ReactNode, useEffect } from 'react';
import { NavLink, Outlet } from 'react-router';
import { storeTokens, useIsLoggedIn } from '../api/client.ts';
import { queryClient, useApi, useLiveUpdates, useWrite } from '../api/queries.ts';
import { LogInPage } from '../features/sign-in/LogInPage.tsx';

export function Shell(): ReactNode {
  return useIsLoggedIn() ? <Office /> : <LogInPage />;
}

function Office(): ReactNode {
  const live = useLiveUpdates();
  const me = useApi('GET /office/me', {}, ['staff']);
  const settings = useApi('GET /office/settings', {}, ['settings']);
  const logOut = useWrite('POST /auth/logout', { onSuccess: () => storeTokens(null) });
  useEffect(() => () => queryClient.clear(), []);

  return (
    <AppShell navbar={{ width: 220, breakpoint: 0 }} padding="lg">
      <AppShell.Navbar p="sm">
        <Group gap="xs" p="xs" mb="sm" wrap="nowrap">
          <Image src={`${import.meta.env.BASE_URL}icon.svg`} alt="" w={32} />
          <Text fw={800}>{settings.data?.name}</Text>
        </Group>
        <MenuLink component={NavLink} to="/" end label="Today" leftSection={<Signpost size={18} />} />
        <MenuLink component={NavLink} to="/agents" label="Agents" leftSection={<Users size={18} />} />
        <Text mt="auto" p="xs" size="sm" c="dimmed">
          {me.data?.name}
        </Text>
        <Button variant="default" leftSection={<LogOut size={16} />} onClick={() => logOut.mutate({})}>
          Log out
        </Button>
      </AppShell.Navbar>
      <AppShell.Main>
        {!live && <Alert color="yellow" mb="md" title="Reconnecting. What you see may be out of date." />}
        <Outlet />
      </AppShell.Main>
    </AppShell>
  );
}
