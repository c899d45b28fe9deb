// Matching is done here and not in SQL, where the two engines disagree about letter case and know nothing of accents.
import { setImmediate } from 'node:timers/promises';
import type { QueryOf, ReplyOf } from '@field-agent/contract';
import { sql } from 'kysely';
import type { Reader } from '../db/database.ts';
import { nameKey, plain } from '../plain-text.ts';
import { briefTasks, toBoardTask } from './tasks.ts';

type Search = QueryOf<'GET /office/board/search'>;

const TASKS_PER_READ = 1000;
const READS_PER_PAGE = 10;
const MOST_MATCHES = 200;

const SEARCHED_TEXT = sql<string>`"serviceCode" || ' ' || coalesce("externalId", '') || ' ' || "customerName" || ' '
  || "customerAddress" || ' ' || "customerPhone" || ' ' || "customerEmail" || ' ' || "merchantName" || ' '
  || "pickupAddress"`;

export async function searchTasks(db: Reader, search: Search): Promise<ReplyOf<'GET /office/board/search'>> {
  const { ids, next } = await scan(db, search);
  if (!search.after && !search.ids) ids.push(...(await idsByCode(db, search.text.trim())));
  return { tasks: (await briefTasks(db, ids).orderBy('id', 'desc').execute()).map(toBoardTask), next };
}

async function scan(db: Reader, search: Search): Promise<{ ids: string[]; next: string | null }> {
  const matches = matcherFor(search.text);
  const all = db.query
    .selectFrom('tasks')
    .select(['id', SEARCHED_TEXT.as('text')])
    .orderBy('id', 'desc')
    .limit(TASKS_PER_READ);
  const candidates = search.ids ? all.where(db.isAnyOf('id', search.ids.split(','))) : all;
  const ids: string[] = [];
  let next = search.after ?? null;

  for (let read = 0; read < READS_PER_PAGE; read++) {
    const rows = await (next ? candidates.where('id', '<', next) : candidates).execute();
    for (const { id, text } of rows) {
      if (ids.length === MOST_MATCHES) return { ids, next };
      if (matches(text)) ids.push(id);
      next = id;
    }
    if (rows.length < TASKS_PER_READ) return { ids, next: null };
    // Lets agents' requests in.
    await setImmediate();
  }
  return { ids, next };
}

/** Each word must occur. A number typed the local way, such as 030 2312, also finds +49302312. */
function matcherFor(typed: string): (text: string) => boolean {
  const words = plain(typed).split(/[\s,]+/);
  const number = /^[\d\s()+./-]{6,}$/.test(typed) ? typed.replace(/\(0\)|\D/g, '').replace(/^0{1,2}/, '') : '';
  return (text) => {
    const candidate = plain(text);
    return words.every((word) => candidate.includes(word)) || (number !== '' && text.includes(number));
  };
}

async function idsByCode(db: Reader, text: string): Promise<string[]> {
  const codes = [text, text.replace(/^(SRV[\s-]*)?/i, 'SRV-')].map(nameKey);
  const rows = await db.query
    .selectFrom('tasks')
    .select('id')
    .where((eb) => eb.or([eb('serviceKey', 'in', codes), eb('externalId', '=', text)]))
    .execute();
  return rows.map(({ id }) => id);
}
