import type { Agent } from '@field-agent/contract';
import type { Identifier } from '@field-agent/domain';
import { type CodeNeeds, redeemCode, sendCode, voidCodes } from '../accounts/codes.ts';
import { spend } from '../accounts/limits.ts';
import { voidInvite } from '../accounts/sign-in.ts';
import type { UserRow } from '../accounts/tables.ts';
import { changeUser, findUser, lockUser } from '../accounts/users.ts';
import type { Transaction } from '../db/database.ts';
import { type Addresses, readIdentifier } from '../http/typed-values.ts';
import { Refusal } from '../refusal.ts';
import { changeAgent } from './locks.ts';
import { getAgent } from './queries.ts';
import { lockAgentUser, shutOut } from './standing.ts';

const KINDS = ['email', 'phone'] as const;

export function requestAddressChange(needs: CodeNeeds, agentId: string, typed: string): Promise<object> {
  const address = readIdentifier(typed, needs.settings.current.region);
  return needs.db.write(async (tx) => {
    const user = await lockAgentUser(tx, agentId);
    refuseIfKept(await findUser(tx, 'app', address), address);
    await spend(tx, 'addressChanges', agentId);
    const refusal = await sendCode(tx, needs, user, 'new_address', address);
    if (refusal) throw refusal;
    return {};
  });
}

export function confirmAddressChange(needs: CodeNeeds, agentId: string, code: string): Promise<Agent> {
  return redeemCode(needs, { userId: agentId, guesser: agentId, kind: 'new_address', code }, async (tx, user, sent) => {
    const { kind, value } = readIdentifier(sent.address, needs.settings.current.region);
    await moveToAddresses(tx, user, { email: user.email, phone: user.phone, [kind]: value });
    return getAgent(tx, agentId);
  });
}

/** What was sent to the old address stops working. */
export async function moveToAddresses(tx: Transaction, user: UserRow, addresses: Addresses): Promise<void> {
  if (KINDS.every((kind) => addresses[kind] === user[kind])) return;
  await freeAddresses(tx, user.id, addresses);
  await changeUser(tx, user.id, addresses);
  await voidCodes(tx, user.id);
  await voidInvite(tx, user);
  // They have still not joined, and the office must see that they need a new invite.
  if (user.inviteExpiresAt !== null) await changeUser(tx, user.id, { inviteExpiresAt: tx.now });
  await changeAgent(tx, user.id, {});
}

/**
 * Anybody can sign up with any address, so an unapproved account gives way to the office's word or to a code.
 * It loses the address and is never merged, since whoever made it still has its password.
 */
export async function freeAddresses(tx: Transaction, forUserId: string, addresses: Addresses): Promise<void> {
  for (const kind of KINDS) {
    const value = addresses[kind];
    const found = value ? await findUser(tx, 'app', { kind, value }) : undefined;
    const holder = found && found.id !== forUserId ? await lockUser(tx, found.id) : undefined;
    if (!value || holder?.[kind] !== value) continue;
    refuseIfKept(holder, { kind, value });
    await changeUser(tx, holder.id, { [kind]: null });
    await (holder.email && holder.phone ? changeAgent(tx, holder.id, {}) : shutOut(tx, holder.id, 'deactivated'));
  }
}

function refuseIfKept(holder: UserRow | undefined, { kind, value }: Identifier): void {
  if (!holder?.wasApproved) return;
  const message = `belongs to ${holder.state === 'deactivated' ? 'a deactivated agent' : 'an agent already'}`;
  throw new Refusal('account_exists', `${value} ${message}`, { fields: [{ field: kind, message }] });
}
