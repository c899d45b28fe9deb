import { type Point, SECOND } from '@field-agent/domain';
import { startLoop } from '../jobs/loop.ts';
import type { Needs } from '../services.ts';
import type { PositionRow } from './tables.ts';

const KEEP_THE_NEWER = `on conflict ("agentId")
  do update set lat = excluded.lat, lng = excluded.lng, at = excluded.at where excluded.at >= positions.at`;

export type Positions = {
  report(agentId: string, point: Point): void;
  /** Writes what is waiting, for a reader that cannot be a second behind. */
  flush(): Promise<void>;
  stop(): Promise<void>;
};

/** Positions are written in batches. A crash may lose a second of them, which the next report makes good. */
export function startPositions({ db, clock, log }: Needs<'db' | 'clock' | 'log'>): Positions {
  const waiting = new Map<string, PositionRow>();
  let writing = Promise.resolve();
  // In turn, so that a flush also waits for the rows that the one before it took.
  const flush = (): Promise<void> => (writing = writing.then(write, write));

  async function write(): Promise<void> {
    if (waiting.size === 0) return;
    const rows = [...waiting.values()].sort((a, b) => (a.agentId < b.agentId ? -1 : 1));
    waiting.clear();
    await db.write(async (tx) => {
      await tx.insertRows('positions', rows, KEEP_THE_NEWER);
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
