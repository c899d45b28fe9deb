// An agent may be sent back whole. What the caller cannot set must then be as it was, or their change would be lost.
import type { Agent, AgentEdit } from '@field-agent/contract';
import { readEmail, readPhone } from '../http/typed-values.ts';
import { invalidFields, Refusal } from '../refusal.ts';

type Field = keyof Agent & keyof AgentEdit;

/** The server's other fields, such as the position, move between a read and a write, so they are passed over. */
const FIXED: Field[] = ['id', 'authUserId', 'state', 'mustChangePassword', 'pushToken'];

export function checkOwnEdit(edit: AgentEdit, stored: Agent, region: string): void {
  const { email, phone } = edit;
  const addresses = {
    email: email === undefined ? email : readEmail('email', email),
    phone: phone === undefined ? phone : readPhone('phone', phone, region),
  };
  refuseChanges(
    { ...edit, ...addresses },
    stored,
    ['email', 'phone'],
    'is changed with a code. Ask for one at POST /me/identifier',
  );
  refuseChanges(edit, stored, FIXED, 'cannot be changed here');
}

export function checkOfficeEdit(edit: AgentEdit, stored: Agent): void {
  refuseChanges(edit, stored, ['available', 'timeZone', 'language'], 'is changed only by the agent');
  refuseChanges(edit, stored, FIXED, 'cannot be changed here');
}

function refuseChanges(edit: AgentEdit, stored: Agent, fields: Field[], message: string): void {
  const changed = fields.filter((field) => edit[field] !== undefined && edit[field] !== stored[field]);
  if (changed.length === 0) return;
  if (isOutOfDate(edit, stored))
    throw new Refusal('stale_edit', 'This agent has changed since you read them. Read again, or send only your change');
  throw invalidFields(changed.map((field) => ({ field, message })));
}

/** The push token is the one fixed field that changes under the same version. */
function isOutOfDate({ version, pushToken }: AgentEdit, stored: Agent): boolean {
  if (version === undefined) return false;
  return version !== stored.version || (pushToken !== undefined && pushToken !== stored.pushToken);
}
