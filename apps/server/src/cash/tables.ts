import type { CashEntry } from '@field-agent/contract';

export type CashEntryRow = Omit<CashEntry, 'amount' | 'balance' | 'at'> & {
  agentId: string;
  amount: number;
  balance: number;
  at: number;
};

export type CashTables = {
  cashEntries: CashEntryRow;
  cashBalances: { agentId: string; currency: string; amount: number };
};
