import type { Agent, Staff } from '@field-agent/contract';
import { KeyRound, type LucideIcon, MailPlus, Pencil, Trash2, UserCheck, UserX } from 'lucide-react';
import type { ComponentType } from 'react';
import {
  type AgentDialogProps,
  ApproveDialog,
  DeactivateDialog,
  DeleteDialog,
  InviteAgainDialog,
  SignInCodeDialog,
} from './AgentDialogs.tsx';
import { EditAgentDialog } from './EditAgentDialog.tsx';

export type AgentAction = {
  label: string;
  icon: LucideIcon;
  states: Agent['state'][];
  ownerOnly?: boolean;
  Dialog: ComponentType<AgentDialogProps>;
};

export const REVIEW: AgentAction = { label: 'Review', icon: UserCheck, states: ['pending'], Dialog: ApproveDialog };

const ACTIONS: AgentAction[] = [
  { label: 'Reactivate', icon: UserCheck, states: ['deactivated'], Dialog: ApproveDialog },
  { label: 'Edit', icon: Pencil, states: ['pending', 'approved', 'deactivated'], Dialog: EditAgentDialog },
  { label: 'Sign-in code', icon: KeyRound, states: ['pending', 'approved'], Dialog: SignInCodeDialog },
  {
    label: 'Invite again',
    icon: MailPlus,
    states: ['approved'],
    Dialog: ({ agent, onClose }) => (
      <InviteAgainDialog route="POST /office/agents/{id}/invite" person={agent} onClose={onClose} />
    ),
  },
  { label: 'Deactivate', icon: UserX, states: ['pending', 'approved'], Dialog: DeactivateDialog },
  { label: 'Delete account', icon: Trash2, states: ['deactivated'], ownerOnly: true, Dialog: DeleteDialog },
];

export function actionsFor({ state }: Agent, { role }: Staff): AgentAction[] {
  return ACTIONS.filter(({ states, ownerOnly }) => states.includes(state) && (role === 'owner' || !ownerOnly));
}
