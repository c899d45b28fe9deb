// Each page that navigation leads to. The menus and the router both come from these lists.
import type { Staff } from '@field-agent/contract';
import {
  Building2,
  CircleX,
  ClipboardList,
  DatabaseBackup,
  FileUp,
  Flag,
  KeyRound,
  type LucideIcon,
  Mail,
  MapPin,
  MessagesSquare,
  Route,
  ScrollText,
  Settings,
  Shapes,
  ShieldCheck,
  Signpost,
  Split,
  UserCog,
  Users,
  UsersRound,
  Wallet,
  Webhook,
} from 'lucide-react';
import type { ComponentType } from 'react';

type PageLink = { path: string; label: string; icon: LucideIcon };

export type ConsolePage = PageLink & { ownerOnly?: boolean; load(): Promise<ComponentType> };

export const MAIN_PAGES: ConsolePage[] = [
  {
    path: '',
    label: 'Today',
    icon: Signpost,
    load: async () => (await import('../features/today/TodayPage.tsx')).TodayPage,
  },
  {
    path: 'plan',
    label: 'Plan',
    icon: Route,
    load: async () => (await import('../features/plan/PlanPage.tsx')).PlanPage,
  },
  {
    path: 'import',
    label: 'Import',
    icon: FileUp,
    load: async () => (await import('../features/import/ImportPage.tsx')).ImportPage,
  },
  {
    path: 'agents',
    label: 'Agents',
    icon: Users,
    load: async () => (await import('../features/agents/AgentsPage.tsx')).AgentsPage,
  },
  {
    path: 'chat',
    label: 'Chat',
    icon: MessagesSquare,
    load: async () => (await import('../features/chat/ChatPage.tsx')).ChatPage,
  },
  { path: 'pay', label: 'Pay', icon: Wallet, load: async () => (await import('../features/pay/PayPage.tsx')).PayPage },
];

export const SETTINGS_LINK: PageLink = { path: 'settings', label: 'Settings', icon: Settings };

export const SETTINGS_GROUPS: Record<string, ConsolePage[]> = {
  General: [
    {
      path: 'business',
      label: 'Business',
      icon: Building2,
      ownerOnly: true,
      load: async () => (await import('../features/settings/BusinessPage.tsx')).BusinessPage,
    },
    {
      path: 'sign-up',
      label: 'Sign-up template',
      icon: ClipboardList,
      ownerOnly: true,
      load: async () => (await import('../features/settings/SignUpPage.tsx')).SignUpPage,
    },
    {
      path: 'backups',
      label: 'Backups',
      icon: DatabaseBackup,
      ownerOnly: true,
      load: async () => (await import('../features/backups/BackupsPage.tsx')).BackupsPage,
    },
    {
      path: 'start',
      label: 'Get started',
      icon: Flag,
      ownerOnly: true,
      load: async () => (await import('../features/first-run/FirstRunPage.tsx')).FirstRunPage,
    },
  ],
  Work: [
    {
      path: 'dispatch',
      label: 'Dispatch',
      icon: Split,
      ownerOnly: true,
      load: async () => (await import('../features/settings/DispatchPage.tsx')).DispatchPage,
    },
    {
      path: 'templates',
      label: 'Task templates',
      icon: Shapes,
      ownerOnly: true,
      load: async () => (await import('../features/settings/TaskTemplatesPage.tsx')).TaskTemplatesPage,
    },
    {
      path: 'teams',
      label: 'Teams',
      icon: UsersRound,
      load: async () => (await import('../features/teams/TeamsPage.tsx')).TeamsPage,
    },
    {
      path: 'reasons',
      label: 'Failure reasons',
      icon: CircleX,
      ownerOnly: true,
      load: async () => (await import('../features/settings/FailureReasonsPage.tsx')).FailureReasonsPage,
    },
    {
      path: 'places',
      label: 'Places',
      icon: MapPin,
      load: async () => (await import('../features/places/PlacesPage.tsx')).PlacesPage,
    },
  ],
  Connections: [
    {
      path: 'messages',
      label: 'Messages',
      icon: Mail,
      load: async () => (await import('../features/messages/MessagesPage.tsx')).MessagesPage,
    },
    {
      path: 'webhooks',
      label: 'Webhooks',
      icon: Webhook,
      ownerOnly: true,
      load: async () => (await import('../features/webhooks/WebhooksPage.tsx')).WebhooksPage,
    },
    {
      path: 'keys',
      label: 'API keys',
      icon: KeyRound,
      ownerOnly: true,
      load: async () => (await import('../features/staff/KeysPage.tsx')).KeysPage,
    },
  ],
  Access: [
    {
      path: 'staff',
      label: 'Staff',
      icon: UserCog,
      ownerOnly: true,
      load: async () => (await import('../features/staff/StaffPage.tsx')).StaffPage,
    },
    {
      path: 'privacy',
      label: 'Privacy',
      icon: ShieldCheck,
      ownerOnly: true,
      load: async () => (await import('../features/privacy/PrivacyPage.tsx')).PrivacyPage,
    },
    {
      path: 'audit',
      label: 'Audit log',
      icon: ScrollText,
      ownerOnly: true,
      load: async () => (await import('../features/staff/AuditPage.tsx')).AuditPage,
    },
  ],
};

export function openTo({ role }: Staff, pages: ConsolePage[]): ConsolePage[] {
  return pages.filter(({ ownerOnly }) => role === 'owner' || !ownerOnly);
}
