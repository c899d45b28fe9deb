// Each page that navigation leads to. The menus and the router both come from these lists.
import type { Staff } from '@field-agent/contract';
import {
  FileUp,
  KeyRound,
  type LucideIcon,
  Mail,
  MapPin,
  Route,
  ScrollText,
  Settings,
  ShieldCheck,
  Signpost,
  UserCog,
  Users,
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
  { path: 'pay', label: 'Pay', icon: Wallet, load: async () => (await import('../features/pay/PayPage.tsx')).PayPage },
];

export const SETTINGS_LINK: PageLink = { path: 'settings', label: 'Settings', icon: Settings };

export const SETTINGS_GROUPS: Record<string, ConsolePage[]> = {
  Work: [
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
