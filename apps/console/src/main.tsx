import '@fontsource-variable/overpass/index.css';
import '@mantine/core/styles.css';
import '@mantine/notifications/styles.css';
import './ui/theme.css';
import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';
import { queryClient } from './api/queries.ts';
import { router } from './shell/routes.tsx';
import { keepFocusOnBusyButtons } from './ui/focus.ts';
import { cssVariables, theme } from './ui/theme.ts';

keepFocusOnBusyButtons();

createRoot(document.querySelector('#root') as HTMLElement).render(
  <MantineProvider theme={theme} cssVariablesResolver={cssVariables} defaultColorScheme="auto">
    <QueryClientProvider client={queryClient}>
      <Notifications position="bottom-left" containerWidth={400} />
      <RouterProvider router={router} />
    </QueryClientProvider>
  </MantineProvider>,
);
