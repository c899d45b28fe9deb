import type { Transaction } from '../db/database.ts';
import { scheduleExpiries } from './expiry.ts';
import type { Ledger } from './ledger.ts';

/** Turns what happened into jobs, inside the same transaction, whichever path the change came by. */
type FollowUp = (tx: Transaction, ledger: Ledger) => Promise<void>;

export const FOLLOW_UPS: FollowUp[] = [scheduleExpiries];
