import type { Backup } from '@field-agent/contract';

export type BackupRow = Omit<Backup, 'at'> & { id: string; at: number };

export type BackupTables = { backups: BackupRow };
