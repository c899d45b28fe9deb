import { type Money, parseAmount } from './money.ts';

/** What a customer paid at the door. */
export type CashPaid = Money & { reason?: string };

export type CashTask = { cashToCollect?: string; cashCurrency?: string };

export function cashDue({ cashToCollect: amount, cashCurrency: currency }: CashTask): Money | undefined {
  return amount && currency ? { amount, currency } : undefined;
}

export function isSameMoney(a: Money, b: Money): boolean {
  return a.currency === b.currency && parseAmount(a.amount, a.currency) === parseAmount(b.amount, b.currency);
}
