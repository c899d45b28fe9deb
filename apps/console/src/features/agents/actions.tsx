import type { Agent } from '@field-agent/contract';
import { KeyRound, type LucideIcon, MailPlus, Pencil, UserCheck, UserX } from 'lucide-react';
import type { ComponentType } from 'react';
import {
  type AgentDialogProps,
  ApproveDialog,
  DeactivateDialog,
  InviteAgainDialog,
  SignInCodeDialog,
} from './AgentDialogs.tsx';
import { EditAgentDialog } from './EditAgentDialog.tsx';

export type AgentAction = {
  label: string;
  icon: LucideIcon;
  states: Agent['state'][];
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
];

export function actionsFor({ state }: Agent): AgentAction[] {
  return ACTIONS.filter(({ states }) => states.includes(state));
}
