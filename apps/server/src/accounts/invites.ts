import type { Invite } from '@field-agent/contract';
import { DAY, toIso } from '@field-agent/domain';
import type { Transaction } from '../db/database.ts';
import { queueMessage } from '../messages/outbox.ts';
import type { Needs } from '../services.ts';
import { hashToken, newInvitePassword } from './secrets.ts';
import type { UserRow } from './tables.ts';
import { changeUser } from './users.ts';
import { inviteWording } from './wording.ts';

export const INVITE_DAYS = 7;

export type InviteNeeds = Needs<'db' | 'config' | 'newId' | 'settings' | 'publicUrl'>;

export async function setInvitePassword(
  tx: Transaction,
  userId: string,
): Promise<{ password: string; expiresAt: number }> {
  const password = newInvitePassword();
  const expiresAt = tx.now + INVITE_DAYS * DAY;
  await changeUser(tx, userId, { passwordHash: hashToken(password), inviteExpiresAt: expiresAt });
  return { password, expiresAt };
}

/** A phone's keyboard adds a capital, and copying adds spaces. */
export function isInvitePassword(typed: string, { passwordHash }: UserRow): boolean {
  return hashToken(typed.trim().toLowerCase()) === passwordHash;
}

/** The office sees the password only when it has to pass it on itself. */
export async function sendInvite(tx: Transaction, needs: InviteNeeds, user: UserRow): Promise<Invite> {
  const { password, expiresAt } = await setInvitePassword(tx, user.id);
  const wording = inviteWording(needs.settings.current, user, {
    publicUrl: needs.publicUrl(),
    password,
    days: INVITE_DAYS,
  });
  const channel = await queueMessage(tx, needs, { to: user, purpose: 'invite', expiresAt, ...wording });
  const delivery = channel ? { channel, password: null, text: null } : { channel: null, password, text: wording.text };
  return { ...delivery, expiresAt: toIso(expiresAt) };
}
