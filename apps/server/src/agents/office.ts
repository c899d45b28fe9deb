import { setImmediate } from 'node:timers/promises';
import type { Agent, BodyOf, InvitedAgent, ReplyOf } from '@field-agent/contract';
import { issueOfficeCode } from '../accounts/codes.ts';
import { type InviteNeeds, sendInvite } from '../accounts/invites.ts';
import { endLogins } from '../accounts/logins.ts';
import { insertUser, mayLogIn } from '../accounts/users.ts';
import { readAddresses } from '../http/typed-values.ts';
import { invalidField, Refusal } from '../refusal.ts';
import type { Needs } from '../services.ts';
import { freeAddresses, moveToAddresses } from './addresses.ts';
import { checkOfficeEdit } from './fixed-fields.ts';
import { changeAgent } from './locks.ts';
import { readPastedList } from './pasted-list.ts';
import { editProfile } from './profile.ts';
import { getAgentForOffice, insertAgent } from './queries.ts';
import { lockAgentUser } from './standing.ts';

const LONGEST_LIST = 1000;

export async function inviteAgent(needs: InviteNeeds, form: BodyOf<'POST /office/agents'>): Promise<InvitedAgent> {
  const { region, timeZone, signupTemplate } = needs.settings.current;
  const addresses = readAddresses(form, region);
  return needs.db.write(async (tx) => {
    const id = needs.newId();
    const name = form.name.trim();
    await freeAddresses(tx, id, addresses);
    const user = await insertUser(tx, {
      id,
      side: 'app',
      role: 'agent',
      state: 'approved',
      name,
      ...addresses,
      passwordHash: null,
    });
    await insertAgent(tx, { id, timeZone, templateId: signupTemplate.id, templateAnswers: '{}' });
    const invite = await sendInvite(tx, needs, user);
    return { ...(await getAgentForOffice(tx, id)), invite };
  });
}

/** A bad line holds up no other, and pasting the list again invites nobody twice. */
export async function inviteList(needs: InviteNeeds, list: string): Promise<ReplyOf<'POST /office/invites'>> {
  const entries = readPastedList(list);
  if (entries.length === 0) throw invalidField('list', 'names nobody');
  if (entries.length > LONGEST_LIST) throw invalidField('list', `names more than ${LONGEST_LIST} people`);

  const reply: ReplyOf<'POST /office/invites'> = { agents: [], rejected: [] };
  for (const entry of entries) {
    const outcome = entry.kind === 'person' ? await inviteAgent(needs, entry).catch(keepRefusal) : entry;
    if ('invite' in outcome) reply.agents.push(outcome);
    else reply.rejected.push({ line: entry.line, text: entry.text, message: outcome.message });
    // SQLite never waits, so other requests get their turn only here.
    await setImmediate();
  }
  return reply;
}

function keepRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  throw error;
}

export function inviteAgain(needs: InviteNeeds, agentId: string): Promise<InvitedAgent> {
  return needs.db.write(async (tx) => {
    const user = await lockAgentUser(tx, agentId);
    if (user.state !== 'approved') throw new Refusal('agent_not_approved', 'Approve this agent first');
    const invite = await sendInvite(tx, needs, user);
    await endLogins(tx, agentId);
    await changeAgent(tx, agentId, { available: 0 });
    return { ...(await getAgentForOffice(tx, agentId)), invite };
  });
}

export function makeSignInCode(
  { db }: Needs<'db'>,
  agentId: string,
): Promise<ReplyOf<'POST /office/agents/{id}/code'>> {
  return db.write(async (tx) => {
    if (!mayLogIn(await lockAgentUser(tx, agentId)))
      throw new Refusal('agent_deactivated', 'This agent is deactivated');
    return issueOfficeCode(tx, agentId);
  });
}

export function editAgent(
  { db, settings }: Needs<'db' | 'settings'>,
  agentId: string,
  edit: BodyOf<'PATCH /office/agents/{id}'>,
): Promise<Agent> {
  return db.write(async (tx) => {
    const user = await lockAgentUser(tx, agentId);
    const stored = await getAgentForOffice(tx, agentId);
    checkOfficeEdit(edit, stored);
    await editProfile(tx, settings.current, stored, { ...edit, available: undefined });
    const { email = user.email, phone = user.phone } = edit;
    if (email !== user.email || phone !== user.phone)
      await moveToAddresses(tx, user, readAddresses({ email, phone }, settings.current.region));
    return getAgentForOffice(tx, agentId);
  });
}
