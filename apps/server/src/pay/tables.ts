import type { PayLine } from '@field-agent/domain';
import { type RawBuilder, sql } from 'kysely';

export type PayLineRow = Omit<PayLine, 'amount' | 'at'> & {
  agentId: string;
  amount: number;
  at: number;
  version: number;
  paydayId: string | null;
};

export type PaydayRow = { id: string; lastDay: string; closedAt: number };

export type StatementRow = {
  id: string;
  paydayId: string;
  agentId: string;
  /** JSON. */
  totals: string;
  paidAt: number | null;
  version: number;
};

export type PayTables = { payLines: PayLineRow; paydays: PaydayRow; statements: StatementRow };

/** Spelt as in the index `assignmentsWithoutFee`: a planner matches a partial index only against literal values. */
export const ENDED_WITHOUT_FEE: RawBuilder<boolean> = sql`status in ('failed', 'cancelled')`;
