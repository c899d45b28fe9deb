import { hash } from 'node:crypto';
import type { Receipt } from '@field-agent/contract';
import { recordId } from '@field-agent/domain';
import stringify from 'safe-stable-stringify';
import type { Reader } from '../db/database.ts';
import { prepared } from '../db/prepared.ts';
import { Refusal } from '../refusal.ts';
import type { ReceiptRow } from './tables.ts';

const selectReceipts = prepared((db, ids: string[]) =>
  db.query.selectFrom('receipts').selectAll().where(db.isAnyOf('id', ids)),
);

/** Read them only under the agent's lock, or a repeat that is committing just now would be missed. */
export async function findReceipts(db: Reader, ids: string[]): Promise<Map<string, ReceiptRow>> {
  if (ids.length === 0) return new Map();
  const rows = await selectReceipts(db, ids);
  return new Map(rows.map((row) => [row.id, row]));
}

type Decided = { agentId: string; actionId: string; body: object; refusal?: Refusal; kept?: boolean; now: number };

export function newReceipt({ agentId, actionId, body, refusal, kept, now }: Decided): ReceiptRow {
  const refused = kept ? 'late_evidence' : 'refused';
  return {
    id: recordId(agentId, actionId),
    bodyHash: hashBody(body),
    outcome: refusal ? refused : 'applied',
    code: refusal?.problem.code ?? null,
    detail: refusal?.problem.detail ?? null,
    createdAt: now,
  };
}

/** The answer that a receipt stands for, the first time and every time after. */
export function answerOf({ id, outcome, code, detail }: ReceiptRow): Receipt | Refusal {
  const receipt = { actionId: id.slice(id.indexOf(':') + 1), outcome };
  return code ? new Refusal(code, detail ?? undefined, { receipt }) : receipt;
}

export function checkReplay(known: ReceiptRow, body: object): Receipt | Refusal {
  return known.bodyHash === hashBody(body) ? answerOf(known) : new Refusal('action_id_reused');
}

function hashBody(body: object): string {
  return hash('sha256', stringify(body) ?? '', 'base64url').slice(0, 22);
}
