import { Menu, Text, UnstyledButton, useComputedColorScheme, useMantineColorScheme } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { CircleUserRound, KeyRound, LogOut, Moon, Sun } from 'lucide-react';
import type { ReactNode } from 'react';
import { storeTokens } from '../api/client.ts';
import { useMe } from '../api/office.ts';
import { useWrite } from '../api/queries.ts';
import { ChangePasswordDialog } from '../features/sign-in/ChangePasswordDialog.tsx';
import classes from './shell.module.css';

export function AccountMenu(): ReactNode {
  const me = useMe();
  const { toggleColorScheme } = useMantineColorScheme();
  const isDark = useComputedColorScheme() === 'dark';
  const [isChangingPassword, passwordDialog] = useDisclosure();
  const logOut = useWrite('POST /auth/logout');
  return (
    <Menu position="bottom-end" width={220} withInitialFocusPlaceholder={false}>
      <Menu.Target>
        <UnstyledButton className={classes.lane} ms="auto" aria-label={`Account of ${me.name}`}>
          <CircleUserRound size={19} />
          <Text span inherit visibleFrom="sm" maw="10rem" truncate>
            {me.name}
          </Text>
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Label>{me.role === 'owner' ? 'Owner' : 'Dispatcher'}</Menu.Label>
        <Menu.Item leftSection={isDark ? <Sun size={16} /> : <Moon size={16} />} onClick={toggleColorScheme}>
          {isDark ? 'Light mode' : 'Dark mode'}
        </Menu.Item>
        <Menu.Item leftSection={<KeyRound size={16} />} onClick={passwordDialog.open}>
          Change password
        </Menu.Item>
        <Menu.Item
          leftSection={<LogOut size={16} />}
          // A shared desk must not stay logged in because the server is out of reach.
          onClick={() => logOut.mutate({}, { onSettled: () => storeTokens(null) })}
        >
          Log out
        </Menu.Item>
      </Menu.Dropdown>
      {isChangingPassword && <ChangePasswordDialog onClose={passwordDialog.close} />}
    </Menu>
  );
}
