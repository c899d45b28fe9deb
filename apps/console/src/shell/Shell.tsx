import { type ReactNode, useEffect } from 'react';
import { Outlet, ScrollRestoration } from 'react-router';
import { useIsLoggedIn } from '../api/client.ts';
import { useLiveUpdates } from '../api/live.ts';
import { MeContext, SettingsContext } from '../api/office.ts';
import { queryClient, useApi } from '../api/queries.ts';
import { BackupBanner } from '../features/backups/BackupBanner.tsx';
import { LogInPage } from '../features/sign-in/LogInPage.tsx';
import { Loaded } from '../ui/Loaded.tsx';
import { Gantry } from './Gantry.tsx';
import classes from './shell.module.css';

export function Shell(): ReactNode {
  return useIsLoggedIn() ? <Office /> : <LogInPage />;
}

function Office(): ReactNode {
  const live = useLiveUpdates();
  const me = useApi('GET /office/me', {}, ['staff']);
  const settings = useApi('GET /office/settings', {}, ['settings']);
  useEffect(() => () => queryClient.clear(), []);

  if (!me.data || !settings.data) return <Loaded<unknown> query={me.data ? settings : me}>{() => null}</Loaded>;
  return (
    <MeContext value={me.data}>
      <SettingsContext value={settings.data}>
        <Gantry />
        <main id="main" tabIndex={-1} style={{ outline: 0 }}>
          <BackupBanner />
          <Outlet />
        </main>
        {!live && (
          <div role="alert" className={classes.offline}>
            Reconnecting. What you see may be out of date.
          </div>
        )}
        <ScrollRestoration />
      </SettingsContext>
    </MeContext>
  );
}
