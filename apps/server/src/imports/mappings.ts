import { isSheetField, type SheetField } from '@field-agent/contract';
import type { Reader, Transaction } from '../db/database.ts';
import { invalidField } from '../refusal.ts';
import type { Mapping } from './sheet/layout.ts';

const LAYOUTS_REMEMBERED = 1000;

/** Reads "B:address,F:ignore". */
export function readCorrections(columns = ''): Map<string, SheetField> {
  return new Map(
    columns
      .split(',')
      .filter((pair) => pair.trim())
      .map((pair) => {
        const [letter = '', field = ''] = pair.split(/[:=]/).map((part) => part.trim());
        if (/^[a-z]{1,3}$/i.test(letter) && isSheetField(field)) return [letter.toUpperCase(), field];
        throw invalidField('columns', `holds "${pair}", which is not a column letter and a field, such as B:address`);
      }),
  );
}

export async function rememberedMappings(db: Reader): Promise<Mapping[]> {
  const rows = await db.query
    .selectFrom('importMappings')
    .select(['signature', 'fields'])
    .orderBy('savedAt', 'desc')
    .limit(LAYOUTS_REMEMBERED)
    .execute();
  return rows.map(({ signature, fields }) => ({ signature, fields: JSON.parse(fields) as SheetField[] }));
}

export async function rememberMapping(tx: Transaction, { signature, fields }: Mapping): Promise<void> {
  const saved = { fields: JSON.stringify(fields), savedAt: tx.now };
  await tx.query
    .insertInto('importMappings')
    .values({ signature, ...saved })
    .onConflict((conflict) => conflict.column('signature').doUpdateSet(saved))
    .execute();
}
