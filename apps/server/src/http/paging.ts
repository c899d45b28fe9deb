import { USUAL_PAGE_SIZE } from '@field-agent/contract';
import { invalidField, type Refusal } from '../refusal.ts';

export type Paging = { limit?: number; after?: string };
type OrderedQuery<Row> = { limit(most: number): { execute(): Promise<Row[]> } };

export async function readPage<Row>(
  query: OrderedQuery<Row>,
  { limit = USUAL_PAGE_SIZE }: Paging,
  cursorOf: (row: Row) => string | number,
): Promise<{ rows: Row[]; next: string | null }> {
  const found = await query.limit(limit + 1).execute();
  const last = found.length > limit ? found[limit - 1] : undefined;
  return { rows: found.slice(0, limit), next: last ? String(cursorOf(last)) : null };
}

/** For a list that falls along a counter. */
export function readNumberCursor({ after }: Paging): number {
  if (!after) return Number.MAX_SAFE_INTEGER;
  if (!/^\d{1,15}$/.test(after)) throw unknownCursor();
  return Number(after);
}

export function unknownCursor(): Refusal {
  return invalidField('after', 'is not a cursor that this server gave');
}
