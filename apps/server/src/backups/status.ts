import type { BackupStatus } from '@field-agent/contract';
import { HOUR, toIso } from '@field-agent/domain';
import type { Config } from '../config.ts';
import type { Query } from '../db/engine.ts';
import { addressOf, sharesDiskWithData } from './places.ts';
import type { BackupRow } from './tables.ts';

/** A day, and time for the night's backup to end or be tried again. */
const RECENT_FOR = 30 * HOUR;
const MOST_SHOWN = 30;

type History = { /** Newest first. */ backups: BackupRow[]; installedAt: number; restoredFrom: number | null };

export function archiveName(kind: BackupRow['kind'], at: number): string {
  return `field-agent-${toIso(at).replace(/:|\.\d+/g, '')}-${kind}.jsonl.gz`;
}

export async function readHistory(query: Query): Promise<History> {
  const { createdAt, restoredAt, restoredFrom } = await query
    .selectFrom('settings')
    .selectAll()
    .executeTakeFirstOrThrow();
  return {
    installedAt: restoredAt ?? createdAt,
    restoredFrom,
    backups: await query.selectFrom('backups').selectAll().orderBy('at', 'desc').execute(),
  };
}

export async function backupStatus(query: Query, config: Config, now: number): Promise<BackupStatus> {
  const { backups, installedAt, restoredFrom } = await readHistory(query);
  const lastAt = backups.find(({ failure }) => !failure)?.at ?? null;
  return {
    place: addressOf(config.backups.to),
    nightsKept: config.backups.nightsKept,
    sharesDiskWithData: await sharesDiskWithData(config),
    lastAt: toIso(lastAt),
    overdue: now - (lastAt ?? installedAt) > RECENT_FOR,
    restoredFrom: toIso(restoredFrom),
    backups: backups.slice(0, MOST_SHOWN).map((backup) => ({ ...backup, at: toIso(backup.at) })),
  };
}
