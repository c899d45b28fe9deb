import type { Money } from './money.ts';
import { localDate } from './time.ts';

export const PAY_LINE_KINDS = ['fee', 'adjustment'] as const;

export type PayLine = Money & {
  id: string;
  kind: (typeof PAY_LINE_KINDS)[number];
  taskId: string | null;
  serviceCode: string | null;
  /** The agent's local date, fixed when the line is written. */
  date: string;
  at: string;
  reason: string | null;
};

type PaidTask = { id: string; agentId: string; serviceCode: string; fee: string; currency: string };

/** One id for each task and agent, so no path can pay a fee twice. */
export function feeLineId(task: Pick<PaidTask, 'id' | 'agentId'>): string {
  return `${task.id}:${task.agentId}`;
}

export function feeLine(task: PaidTask, at: string, timeZone: string): PayLine {
  return {
    id: feeLineId(task),
    kind: 'fee',
    taskId: task.id,
    serviceCode: task.serviceCode,
    amount: task.fee,
    currency: task.currency,
    date: localDate(Date.parse(at), timeZone),
    at,
    reason: null,
  };
}
