import type { BodyOf, InvitedStaff, StaffMember } from '@field-agent/contract';
import { toIso } from '@field-agent/domain';
import { type InviteNeeds, sendInvite } from '../accounts/invites.ts';
import { endLogins } from '../accounts/logins.ts';
import type { UserRow } from '../accounts/tables.ts';
import { changeUser, findUser, insertUser } from '../accounts/users.ts';
import type { Transaction } from '../db/database.ts';
import { requireEmail } from '../http/typed-values.ts';
import { notFound, Refusal } from '../refusal.ts';
import type { Needs } from '../services.ts';

const ON_STAFF = { side: 'office', state: 'approved' } as const;

export async function listStaff({ db }: Needs<'db'>): Promise<StaffMember[]> {
  const staff = db.query
    .selectFrom('users')
    .selectAll()
    .where((eb) => eb.and(ON_STAFF));
  return (await staff.orderBy('createdAt').execute()).map(toMember);
}

export function inviteStaff(needs: InviteNeeds, form: BodyOf<'POST /office/staff'>): Promise<InvitedStaff> {
  const person = { name: form.name.trim(), email: requireEmail('email', form.email), phone: null, role: form.role };
  return needs.db.write(async (tx) => {
    if (await findUser(tx, 'office', { kind: 'email', value: person.email }))
      throw new Refusal('account_exists', `${person.email} is on the staff already`);
    const user = await insertUser(tx, { id: needs.newId(), ...ON_STAFF, ...person, passwordHash: null });
    tx.announce({ kind: 'office', topic: 'staff', id: user.id });
    return inviteMember(tx, needs, user);
  });
}

export function inviteStaffAgain(needs: InviteNeeds, id: string): Promise<InvitedStaff> {
  return needs.db.write(async (tx) => {
    const user = await lockMember(tx, id, { losesOwnership: true });
    await endLogins(tx, id);
    return inviteMember(tx, needs, user);
  });
}

export function changeStaff(
  { db }: Needs<'db'>,
  id: string,
  edit: BodyOf<'PATCH /office/staff/{id}'>,
): Promise<StaffMember> {
  return db.write(async (tx) => {
    const user = await lockMember(tx, id, { losesOwnership: edit.role === 'dispatcher' });
    const change = { name: edit.name?.trim() ?? user.name, role: edit.role ?? user.role };
    await changeUser(tx, id, change);
    return toMember({ ...user, ...change });
  });
}

/** The name stays for the audit log, and the address is free again. */
export function removeStaff({ db }: Needs<'db'>, id: string): Promise<object> {
  return db.write(async (tx) => {
    await lockMember(tx, id, { losesOwnership: true });
    await changeUser(tx, id, { state: 'deleted', role: 'dispatcher', email: null, passwordHash: null });
    await endLogins(tx, id);
    return {};
  });
}

/** Locks the whole staff, so that two owners cannot remove each other at the same moment. */
async function lockMember(
  tx: Transaction,
  id: string,
  { losesOwnership }: { losesOwnership: boolean },
): Promise<UserRow> {
  const everyone = tx.query
    .selectFrom('users')
    .selectAll()
    .where((eb) => eb.and(ON_STAFF));
  const staff = await tx.lockRows(everyone.orderBy('id')).execute();
  const member = staff.find((user) => user.id === id);
  if (!member) throw notFound('member of staff');
  // An invite may never arrive, so an owner counts once they have a password of their own.
  const owners = staff.filter((user) => user.role === 'owner' && user.inviteExpiresAt === null);
  if (losesOwnership && owners.length === 1 && owners[0] === member) throw new Refusal('last_owner');
  tx.announce({ kind: 'office', topic: 'staff', id });
  return member;
}

async function inviteMember(tx: Transaction, needs: InviteNeeds, user: UserRow): Promise<InvitedStaff> {
  const invite = await sendInvite(tx, needs, user);
  return { ...toMember(user), inviteExpiresAt: invite.expiresAt, invite };
}

function toMember({ id, name, email, role, inviteExpiresAt, createdAt }: UserRow): StaffMember {
  return {
    id,
    name,
    email: email ?? '',
    role: role as StaffMember['role'],
    inviteExpiresAt: toIso(inviteExpiresAt),
    createdAt: toIso(createdAt),
  };
}
