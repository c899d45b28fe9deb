import type { Agent } from '@field-agent/contract';
import { type Action, uploadKeysOf } from '@field-agent/domain';
import { changeUser } from '../accounts/users.ts';
import { deleteThread } from '../chat/threads.ts';
import type { Transaction } from '../db/database.ts';
import { forgetDevices } from '../messages/devices.ts';
import { Refusal } from '../refusal.ts';
import type { Needs } from '../services.ts';
import { parseAssignment } from '../tasks/assignments.ts';
import { SYSTEM } from '../tasks/moves.ts';
import { removeFromStorage } from '../uploads/removal.ts';
import { changeAgent } from './locks.ts';
import { getAgent } from './queries.ts';
import { afterReleasingTasks, shutOut } from './standing.ts';

/** Erases the person. Their tasks, proofs, pay lines and cash entries stay, under an account with no name. */
export async function deleteAccount(
  needs: Needs<'db' | 'door' | 'newId' | 'positions'>,
  agentId: string,
): Promise<Agent> {
  await needs.positions.flush();
  return afterReleasingTasks(needs, agentId, SYSTEM, async (tx, startedTaskIds) => {
    // The office could no longer reach whoever has the goods or the money.
    if (startedTaskIds.length > 0) throw new Refusal('task_under_way');
    const balances = await tx.query
      .selectFrom('cashBalances')
      .select('amount')
      .where('agentId', '=', agentId)
      .execute();
    if (balances.some(({ amount }) => amount > 0)) throw new Refusal('cash_held');
    await shutOut(tx, agentId, 'deleted');
    await changeUser(tx, agentId, { name: 'Deleted agent', email: null, phone: null, passwordHash: null });
    await changeAgent(tx, agentId, { photoKey: null, vehiclePlate: '', vehicleColour: '', templateAnswers: '{}' });
    await forgetDevices(tx, agentId);
    await deleteThread(tx, agentId);
    await tx.query.deleteFrom('teamMembers').where('agentId', '=', agentId).execute();
    await tx.query.deleteFrom('positions').where('agentId', '=', agentId).execute();
    await removeFromStorage(tx, await dropUploadsButProof(tx, agentId), needs.newId);
    return getAgent(tx, agentId);
  });
}

/** That also finds the profile pictures and licence photos that were replaced long ago. */
async function dropUploadsButProof(tx: Transaction, agentId: string): Promise<{ key: string }[]> {
  const assignments = await tx.query.selectFrom('assignments').select('task').where('agentId', '=', agentId).execute();
  const late = await tx.query.selectFrom('lateEvidence').select('action').where('agentId', '=', agentId).execute();
  const recorded = [...assignments.map(parseAssignment), ...late.map(({ action }) => JSON.parse(action) as Action)];
  const proofKeys = recorded.flatMap(({ proof }) => uploadKeysOf(proof ?? undefined));
  return tx.query
    .deleteFrom('uploads')
    .where('agentId', '=', agentId)
    .where((eb) => eb.not(eb.parens(tx.isAnyOf('key', proofKeys))))
    .returning('key')
    .execute();
}
