import { createBrowserRouter, type RouteObject } from 'react-router';
import { Loading } from '../ui/Loaded.tsx';
import { BrokenPage, NoSuchPage, OwnerOnly } from './dead-ends.tsx';
import { type ConsolePage, MAIN_PAGES, SETTINGS_GROUPS } from './pages.ts';
import { FirstSettingsPage, SettingsLayout } from './SettingsLayout.tsx';
import { Shell } from './Shell.tsx';

type Destination = Pick<ConsolePage, 'path' | 'load' | 'ownerOnly'>;

const PAGES_OFF_THE_MENU: Destination[] = [
  { path: 'tasks/:id', load: async () => (await import('../features/task/TaskPage.tsx')).TaskPage },
  {
    path: 'tasks/:id/proof',
    load: async () => (await import('../features/task/PrintableProofPage.tsx')).PrintableProofPage,
  },
  { path: 'agents/:id', load: async () => (await import('../features/agents/AgentPage.tsx')).AgentPage },
];

function toRoute({ path, load, ownerOnly }: Destination): RouteObject {
  const route = { path, lazy: { Component: load } };
  return ownerOnly ? { Component: OwnerOnly, children: [route] } : route;
}

const insideTheShell: RouteObject = {
  ErrorBoundary: BrokenPage,
  HydrateFallback: Loading,
  children: [
    ...[...MAIN_PAGES, ...PAGES_OFF_THE_MENU].map(toRoute),
    {
      path: 'settings',
      Component: SettingsLayout,
      children: [{ index: true, Component: FirstSettingsPage }, ...Object.values(SETTINGS_GROUPS).flat().map(toRoute)],
    },
    { path: '*', Component: NoSuchPage },
  ],
};

export const router = createBrowserRouter(
  [
    {
      ErrorBoundary: BrokenPage,
      HydrateFallback: Loading,
      children: [
        toRoute({ path: 'setup', load: async () => (await import('../features/sign-in/SetupPage.tsx')).SetupPage }),
        { Component: Shell, children: [insideTheShell] },
      ],
    },
  ],
  { basename: '/console' },
);
