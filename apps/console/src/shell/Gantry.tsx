import { Burger, Drawer, Group, Image, NavLink as MenuLink, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { NavLink } from 'react-router';
import { useMe, useSettings } from '../api/office.ts';
import { UnreadBadge } from '../features/chat/UnreadBadge.tsx';
import { AccountMenu } from './AccountMenu.tsx';
import { MAIN_PAGES, openTo, SETTINGS_LINK } from './pages.ts';
import classes from './shell.module.css';

export function Gantry(): ReactNode {
  const { name, chatEnabled } = useSettings();
  const links = [...openTo(useMe(), MAIN_PAGES), SETTINGS_LINK].filter(({ path }) => chatEnabled || path !== 'chat');
  const [isMenuOpen, menu] = useDisclosure();
  return (
    <header className={classes.gantry}>
      <a href="#main" className={`${classes.lane} ${classes.skip}`}>
        Skip to the page
      </a>
      <Burger hiddenFrom="md" color="white" size="sm" aria-label="Menu" opened={isMenuOpen} onClick={menu.open} />
      <Group gap={6} wrap="nowrap" miw={0}>
        <Image src={`${import.meta.env.BASE_URL}icon.svg`} alt="" w={34} />
        <Text fw={800} size="lg" pt={3} maw="16rem" truncate>
          {name}
        </Text>
      </Group>
      <Group component="nav" aria-label="Main" visibleFrom="md" gap={4} wrap="nowrap">
        {links.map(({ path, label, icon: Icon }) => (
          <NavLink key={path} to={`/${path}`} className={classes.lane}>
            <Icon size={17} />
            <span>{label}</span>
            {path === 'chat' && <UnreadBadge />}
          </NavLink>
        ))}
      </Group>
      <AccountMenu />
      <Drawer opened={isMenuOpen} onClose={menu.close} position="left" size="17rem" title="Menu">
        <nav aria-label="Main">
          {links.map(({ path, label, icon: Icon }) => (
            <MenuLink
              key={path}
              component={NavLink}
              to={`/${path}`}
              label={label}
              leftSection={<Icon size={20} />}
              rightSection={path === 'chat' && <UnreadBadge />}
              py="sm"
              fw={700}
              onClick={menu.close}
            />
          ))}
        </nav>
      </Drawer>
    </header>
  );
}
