import { createBrowserRouter, Navigate } from 'react-router';
import { AgentPage } from '../features/agents/AgentPage.tsx';
import { AgentsPage } from '../features/agents/AgentsPage.tsx';
import { ImportPage } from '../features/import/ImportPage.tsx';
import { MessagesPage } from '../features/messages/MessagesPage.tsx';
import { PayPage } from '../features/pay/PayPage.tsx';
import { PlacesPage } from '../features/places/PlacesPage.tsx';
import { PlanPage } from '../features/plan/PlanPage.tsx';
import { PrivacyPage } from '../features/privacy/PrivacyPage.tsx';
import { SetupPage } from '../features/sign-in/SetupPage.tsx';
import { AuditPage } from '../features/staff/AuditPage.tsx';
import { KeysPage } from '../features/staff/KeysPage.tsx';
import { StaffPage } from '../features/staff/StaffPage.tsx';
import { TaskPage } from '../features/task/TaskPage.tsx';
import { TodayPage } from '../features/today/TodayPage.tsx';
import { WebhooksPage } from '../features/webhooks/WebhooksPage.tsx';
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
        { path: 'agents/:id', Component: AgentPage },
        { path: 'import', Component: ImportPage },
        { path: 'plan', Component: PlanPage },
        { path: 'pay', Component: PayPage },
        {
          path: 'settings',
          children: [
            { path: 'places', Component: PlacesPage },
            { path: 'staff', Component: StaffPage },
            { path: 'keys', Component: KeysPage },
            { path: 'audit', Component: AuditPage },
            { path: 'messages', Component: MessagesPage },
            { path: 'webhooks', Component: WebhooksPage },
            { path: 'privacy', Component: PrivacyPage },
          ],
        },
        { path: '*', element: <Navigate to="/" replace /> },
      ],
    },
  ],
  { basename: '/console' },
);
