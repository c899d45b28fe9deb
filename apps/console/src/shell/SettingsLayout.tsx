import { NavLink as MenuLink, Text } from '@mantine/core';
import { Fragment, type ReactNode, useEffect, useRef } from 'react';
import { Navigate, NavLink, Outlet } from 'react-router';
import { useMe } from '../api/office.ts';
import { openTo, SETTINGS_GROUPS } from './pages.ts';
import classes from './shell.module.css';

export function SettingsLayout(): ReactNode {
  const me = useMe();
  const nav = useRef<HTMLElement>(null);
  // On a narrow screen the links are one row that scrolls.
  useEffect(() => {
    nav.current?.querySelector('[aria-current]')?.scrollIntoView({ block: 'nearest', inline: 'center' });
  }, []);
  const groups = Object.entries(SETTINGS_GROUPS)
    .map(([title, pages]) => ({ title, pages: openTo(me, pages) }))
    .filter(({ pages }) => pages.length > 0);
  return (
    <div className={classes.settings}>
      <nav ref={nav} aria-label="Settings">
        {groups.map(({ title, pages }) => (
          <Fragment key={title}>
            <Text visibleFrom="md" size="xs" fw={800} c="dimmed" px="sm" pt="sm" pb={2}>
              {title}
            </Text>
            {pages.map(({ path, label, icon: Icon }) => (
              <MenuLink
                key={path}
                component={NavLink}
                to={path}
                label={label}
                variant="filled"
                leftSection={<Icon size={16} />}
              />
            ))}
          </Fragment>
        ))}
      </nav>
      <div>
        <Outlet />
      </div>
    </div>
  );
}

export function FirstSettingsPage(): ReactNode {
  const [first] = openTo(useMe(), Object.values(SETTINGS_GROUPS).flat());
  return <Navigate to={first?.path ?? '/'} replace />;
}
