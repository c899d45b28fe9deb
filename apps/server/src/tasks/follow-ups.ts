import { recordCollections } from '../cash/collections.ts';
import type { Transaction } from '../db/database.ts';
import { queuePushes } from '../messages/task-pushes.ts';
import { eraseLatecomers } from '../privacy/evidence.ts';
import { recordProofFiles } from '../privacy/proof-files.ts';
import { notePinsLeftBehind } from '../privacy/unused-pins.ts';
import type { Needs } from '../services.ts';
import { sendTrackingLinks } from '../tracking/links.ts';
import { queueTaskEvents } from '../webhooks/events.ts';
import { scheduleExpiries } from './expiry.ts';
import { settleMendedProofs } from './late-evidence.ts';
import type { Ledger } from './ledger.ts';

export type FollowUpNeeds = Needs<'config' | 'newId' | 'publicUrl' | 'webhooks'>;

/**
 * Turns what happened into jobs, inside the same transaction, whichever path the change came by.
 * Every status step passes here, so none of these makes a query unless it has something to write.
 */
export async function followUp(tx: Transaction, ledger: Ledger, needs: FollowUpNeeds): Promise<void> {
  await scheduleExpiries(tx, ledger);
  await recordProofFiles(tx, ledger);
  await recordCollections(tx, ledger);
  await settleMendedProofs(tx, ledger);
  await eraseLatecomers(tx, ledger);
  await notePinsLeftBehind(tx, ledger);
  await queuePushes(tx, ledger);
  await sendTrackingLinks(tx, ledger, needs);
  await queueTaskEvents(tx, ledger, needs);
}
