import type { CashEntry } from '@field-agent/contract';
import { formatAmount, minorUnits, type Money, recordId } from '@field-agent/domain';
import type { PendingAction, SentAction } from './queue.ts';

export type ShownCashEntry = Omit<CashEntry, 'version'> & { unsent?: boolean };

/** The entries are newest first, and `held` has one amount for each currency. */
export type Cash = { entries: readonly ShownCashEntry[]; held: Money[] };

/** Adds the entry that the server will write for each proof with cash that has none yet. */
export function withExpectedCash(
  cached: readonly CashEntry[],
  sent: readonly SentAction[],
  unsent: readonly PendingAction[],
  agentId = '',
): Cash {
  const entries: ShownCashEntry[] = [...cached].sort((a, b) => a.version - b.version);
  const balances = new Map(entries.map(({ currency, balance }) => [currency, balance]));
  const proofs = [...sent.filter(({ outcome }) => outcome !== 'refused'), ...unsent].flatMap((action) =>
    action.kind === 'proof' && action.payload.proof.cash
      ? { ...action.payload, action, paid: action.payload.proof.cash }
      : [],
  );

  for (const { taskId, serviceCode, step, action, paid } of new Map(
    proofs.map((each) => [each.taskId, each]),
  ).values()) {
    const { currency } = paid;
    const id = recordId(agentId, action.id);
    const earlier = entries.filter((entry) => entry.taskId === taskId && entry.currency === currency);
    const units = earlier.reduce((left, entry) => left - minorUnits(entry), minorUnits(paid));
    if (units === 0 || earlier.some((entry) => entry.id === id)) continue;
    const balance = formatAmount(minorUnits({ amount: balances.get(currency) ?? '0', currency }) + units, currency);
    balances.set(currency, balance);
    const money = { amount: formatAmount(units, currency), currency, balance };
    entries.push({
      id,
      kind: 'collected',
      ...money,
      taskId,
      serviceCode,
      byName: null,
      note: '',
      at: step.at,
      unsent: unsent.includes(action),
    });
  }
  const held = [...balances].map(([currency, amount]) => ({ currency, amount }));
  return { entries: entries.reverse(), held: held.sort((a, b) => (a.currency < b.currency ? -1 : 1)) };
}
