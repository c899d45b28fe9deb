import { type Static, Type } from 'typebox';
import { type Endpoints, OFFICE, OWNER } from './endpoint.ts';
import { Done, Nullable, OneOf, Time } from './fields.ts';

const Up = Type.Object({ status: OneOf(['ok']) });

const Backup = Type.Object({
  at: Time,
  kind: OneOf(['nightly', 'manual']),
  place: Type.String(),
  name: Type.String(),
  bytes: Type.Integer(),
  lostFiles: Type.Integer({ description: 'Files that the database names and the storage lacked.' }),
  failure: Nullable(Type.String()),
});
export type Backup = Static<typeof Backup>;

const BackupStatus = Type.Object({
  place: Type.String({ description: 'The folder or bucket for nightly backups.' }),
  nightsKept: Type.Integer({ description: '0 when nightly backups are off.' }),
  sharesDiskWithData: Type.Boolean(),
  lastAt: Nullable(Time),
  overdue: Type.Boolean({ description: 'No backup has succeeded for 30 hours.' }),
  restoredFrom: Nullable(
    Type.String({ ...Time, description: "The restored backup's time, while offers and messages are paused." }),
  ),
  backups: Type.Array(Backup, { description: 'The latest 30, newest first.' }),
});
export type BackupStatus = Static<typeof BackupStatus>;

export const operationEndpoints = {
  'GET /health': { summary: 'Whether the server is up', access: 'public', reply: Up },
  'GET /ready': {
    summary: 'Whether this node can reach its database',
    access: 'public',
    reply: Up,
    problems: ['unavailable'],
  },
  'GET /office/backups': { summary: 'How backups are going', access: OFFICE, reply: BackupStatus },
  'POST /office/resume': { summary: 'Resume offers and messages after a restore', access: OWNER, reply: Done },
} as const satisfies Endpoints;
