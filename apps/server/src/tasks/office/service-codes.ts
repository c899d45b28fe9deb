import type { Transaction } from '../../db/database.ts';
import { nameKey } from '../../plain-text.ts';
import { Refusal } from '../../refusal.ts';

const FIRST_SERVICE_NUMBER = 10_001;

/** Gives the next number. Creations take turns under this lock. */
export async function lockServiceNumber(tx: Transaction): Promise<number> {
  const { value } = await tx.query
    .insertInto('counters')
    .values({ name: 'serviceCode', value: FIRST_SERVICE_NUMBER })
    .onConflict((conflict) => conflict.column('name').doUpdateSet((eb) => ({ value: eb.ref('counters.value') })))
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}

/** A row keeps the code that it brings. The others are numbered from `next`, past the codes that are taken. */
export async function withServiceCodes<Row extends { serviceCode: string | undefined }>(
  tx: Transaction,
  rows: Row[],
  next: number,
): Promise<(Row & { serviceCode: string; serviceKey: string })[]> {
  const brought = rows.flatMap(({ serviceCode }) => serviceCode ?? []);
  const [clash] = await findTaken(tx, brought);
  if (clash) throw new Refusal('service_code_taken', `Another task is ${clash} already`);

  const free: string[] = [];
  for (let lacking = rows.length - brought.length; lacking > 0; lacking = rows.length - brought.length - free.length) {
    const codes = Array.from({ length: lacking }, () => `SRV-${next++}`);
    const taken = new Set([...brought, ...(await findTaken(tx, codes))].map(nameKey));
    free.push(...codes.filter((code) => !taken.has(code)));
  }
  await tx.query.updateTable('counters').set({ value: next }).where('name', '=', 'serviceCode').execute();
  return rows.map((row) => {
    const serviceCode = row.serviceCode ?? (free.shift() as string);
    return { ...row, serviceCode, serviceKey: nameKey(serviceCode) };
  });
}

async function findTaken(tx: Transaction, codes: string[]): Promise<string[]> {
  if (codes.length === 0) return [];
  const rows = await tx.query
    .selectFrom('tasks')
    .select('serviceCode')
    .where(tx.isAnyOf('serviceKey', codes.map(nameKey)))
    .execute();
  return rows.map(({ serviceCode }) => serviceCode);
}
