import type { Agent, AgentEdit, BodyOf, ReplyOf, Settings } from '@field-agent/contract';
import { recordId } from '@field-agent/domain';
import type { Transaction } from '../db/database.ts';
import { invalidField, Refusal } from '../refusal.ts';
import type { Needs } from '../services.ts';
import { answerOf, checkReplay, findReceipts, newReceipt } from '../tasks/receipts.ts';
import { findUploads, requireUploads } from '../uploads/queries.ts';
import { readAnswers } from './answers.ts';
import { checkOwnEdit } from './fixed-fields.ts';
import { changeAgent, lockAgent } from './locks.ts';
import { getAgent } from './queries.ts';
import type { AgentRow } from './tables.ts';

type OwnChange = BodyOf<'PATCH /me'>;

export async function changeOwnProfile(
  { db, settings }: Needs<'db' | 'settings'>,
  agentId: string,
  change: OwnChange,
): Promise<ReplyOf<'PATCH /me'>> {
  const { actionId } = change;
  const outcome = await db.write(async (tx) => {
    await lockAgent(tx, agentId);
    async function apply(): Promise<void> {
      const stored = await getAgent(tx, agentId);
      checkOwnEdit(change, stored, settings.current.region);
      await editProfile(tx, settings.current, stored, change);
    }
    if (actionId === undefined) return apply().then(() => undefined);

    const [known] = (await findReceipts(tx, [recordId(agentId, actionId)])).values();
    if (known) return checkReplay(known, change);
    // The template may have changed while the edit waited on the phone. Only a receipt lets it leave the queue.
    const refusal = await apply().then(() => undefined, keepIfInvalid);
    const receipt = newReceipt({ agentId, actionId, body: change, refusal, now: tx.now });
    await tx.insertRows('receipts', [receipt]);
    return answerOf(receipt);
  });
  if (outcome instanceof Refusal) throw outcome;
  return { ...(await getAgent(db, agentId)), receipt: outcome };
}

function keepIfInvalid(error: unknown): Refusal {
  if (error instanceof Refusal && error.problem.code === 'invalid_fields') return error;
  throw error;
}

function dutyColumns(
  { available, shiftEndsAt, timeZone, language }: AgentEdit,
  stored: Agent,
  now: number,
): Partial<AgentRow> {
  const columns: Partial<AgentRow> = { timeZone, language };
  if (available !== undefined) {
    Object.assign(columns, { available: available ? 1 : 0, missedRequests: 0 });
    if (available !== stored.available) columns.idleSince = now;
    // The end of a shift goes with that shift. One that the office entered for the coming shift stays.
    if (!available || Date.parse(stored.shiftEndsAt ?? '') <= now) columns.shiftEndsAt = null;
  }
  if (shiftEndsAt !== undefined) columns.shiftEndsAt = shiftEndsAt === null ? null : Date.parse(shiftEndsAt);
  return columns;
}

/** Checks everything before it writes anything. The caller holds the agent's lock. */
export async function editProfile(
  tx: Transaction,
  { signupTemplate, region }: Settings,
  stored: Agent,
  edit: AgentEdit,
): Promise<void> {
  const agentId = stored.id;
  const {
    name,
    photoKey = keyIn(edit.photoUrl),
    vehicleType,
    vehiclePlate,
    vehicleColour,
    templateAnswers: typed,
  } = edit;
  // An answer that stays as it is need not fit a field that has changed since.
  const answered = signupTemplate.fields.filter(
    ({ key }) => typed && key in typed && typed[key] !== stored.templateAnswers[key],
  );
  const answers = readAnswers(answered, typed ?? {}, region);
  const photoAnswers = answered.filter((field) => field.type === 'photo').map((field) => answers[field.key]);
  const keys = [photoKey, ...photoAnswers].filter((key): key is string => Boolean(key));
  requireUploads(await findUploads(tx, keys), agentId, keys);

  const template = typed && {
    templateId: signupTemplate.id,
    templateAnswers: JSON.stringify({ ...stored.templateAnswers, ...answers }),
  };
  const vehicle = { vehicleType, vehiclePlate: vehiclePlate?.trim(), vehicleColour: vehicleColour?.trim() };
  await changeAgent(tx, agentId, { photoKey, ...vehicle, ...template, ...dutyColumns(edit, stored, tx.now) });
  if (name) await tx.query.updateTable('users').set({ name: name.trim() }).where('id', '=', agentId).execute();
}

function keyIn(photoUrl: AgentEdit['photoUrl']): AgentEdit['photoKey'] {
  if (typeof photoUrl !== 'string') return photoUrl;
  const key = /^\/uploads\/(\w+)$/.exec(photoUrl)?.[1];
  if (!key) throw invalidField('photoUrl', 'must be /uploads/ and a key from POST /uploads');
  return key;
}
