import { type Point, SECOND } from '@field-agent/domain';
import { startLoop } from '../jobs/loop.ts';
import type { Needs } from '../services.ts';
import type { PositionRow } from './tables.ts';

const ROWS_PER_STATEMENT = 500;

export type Positions = {
  report(agentId: string, point: Point): void;
  /** Writes what is waiting, for a reader that cannot be a second behind. */
  flush(): Promise<void>;
  stop(): Promise<void>;
};

/** Positions are written in batches. A crash may lose a second of them, which the next report makes good. */
export function startPositions({ db, clock, log }: Needs<'db' | 'clock' | 'log'>): Positions {
  const waiting = new Map<string, PositionRow>();

  async function flush(): Promise<void> {
    if (waiting.size === 0) return;
    const rows = [...waiting.values()].sort((a, b) => (a.agentId < b.agentId ? -1 : 1));
    waiting.clear();
    await db.write(async (tx) => {
      for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
        await tx.query
          .insertInto('positions')
          .values(rows.slice(start, start + ROWS_PER_STATEMENT))
          .onConflict((conflict) =>
            conflict
              .column('agentId')
              .doUpdateSet((eb) => ({
                lat: eb.ref('excluded.lat'),
                lng: eb.ref('excluded.lng'),
                at: eb.ref('excluded.at'),
              }))
              .whereRef('excluded.at', '>=', 'positions.at'),
          )
          .execute();
      }
      tx.announce({ kind: 'office', topic: 'positions', id: '' });
    });
  }

  const loop = startLoop(log, 'Writing positions', async () => flush().then(() => SECOND));
  return {
    report: (agentId, { lat, lng }) => void waiting.set(agentId, { agentId, lat, lng, at: clock() }),
    flush,
    stop: () => loop.stop().then(flush),
  };
}
