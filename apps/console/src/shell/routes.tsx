import { createBrowserRouter, Navigate } from 'react-router';
import { AgentsPage } from '../features/agents/AgentsPage.tsx';
import { SetupPage } from '../features/sign-in/SetupPage.tsx';
import { TaskPage } from '../features/task/TaskPage.tsx';
import { TodayPage } from '../features/today/TodayPage.tsx';
import { Shell } from './Shell.tsx';

export const router = createBrowserRouter(
  [
    { path: 'setup', Component: SetupPage },
    {
      Component: Shell,
      children: [
        { index: true, Component: TodayPage },
        { path: 'tasks/:id', Component: TaskPage },
        { path: 'agents', Component: AgentsPage },
        { path: '*', element: <Navigate to="/" replace /> },
      ],
    },
  ],
  { basename: '/console' },
);
