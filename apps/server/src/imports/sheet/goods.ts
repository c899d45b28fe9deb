import { keyword } from './cells.ts';
import type { Row } from './row.ts';

const ITEMS_LISTED = 40;

const ENDINGS: [status: RegExp, reason: string][] = [
  [/^(wc)?(cancell?ed|refunded|voided|restocked|trash|checkoutdraft)$/, 'Cancelled'],
  [/^(wc)?(fulfilled|completed?|delivered|successful)$/, 'Already fulfilled'],
  [/^(wc)?failed$/, 'Marked as failed'],
];

function endingOf(statuses: string[]): string | undefined {
  return ENDINGS.find(([pattern]) => statuses.some((status) => pattern.test(keyword(status))))?.[1];
}

function isToShip(row: Row): boolean {
  return !/^(false|no|0)$/i.test(row.text('itemShips')) && !endingOf(row.texts('itemStatus'));
}

/** Why an order needs no task, if it needs none. */
export function reasonToSkip(rows: Row[]): string | undefined {
  if (rows.some((row) => row.text('cancelledAt'))) return 'Cancelled';
  const endings = rows.filter((row) => row.text('status')).map((row) => endingOf(row.texts('status')));
  if (endings.length > 0 && endings.every(Boolean)) return endings[0];
  return rows.some(isToShip) ? undefined : 'Nothing to ship';
}

/** Such as "Items: 2 × Sourdough; 1 × Apple pie". */
export function describeGoods(rows: Row[]): string {
  const items = rows.filter((row) => isToShip(row) && !endingOf(row.texts('status'))).flatMap(itemsIn);
  const quantity = rows[0]?.text('quantity');
  if (items.length === 0) return quantity ? `Quantity: ${quantity}` : '';
  const rest = items.length > ITEMS_LISTED ? `; and ${items.length - ITEMS_LISTED} more` : '';
  return `Items: ${items.slice(0, ITEMS_LISTED).join('; ')}${rest}`;
}

function itemsIn(row: Row): string[] {
  const items = row.texts('item');
  const quantities = items.length > 1 ? row.texts('quantity') : [row.text('quantity')];
  return items.flatMap((text, index) => {
    // WooCommerce packs an item into one cell: name:Sourdough|product_id:7|quantity:2
    const packed = (key: string): string | undefined =>
      text.includes('|') ? new RegExp(`(?:^|\\|)${key}:([^|]*)`).exec(text)?.[1] : undefined;
    const [name, quantity] = [packed('name') ?? text, packed('quantity') ?? quantities[index]];
    if (!name) return [];
    return quantity ? `${quantity.replace(/\.0$/, '')} × ${name}` : name;
  });
}
