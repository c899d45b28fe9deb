import { resume } from '../backups/resume.ts';
import { backupStatus } from '../backups/status.ts';
import type { Router } from '../http/router.ts';
import { Refusal } from '../refusal.ts';
import type { Needs, Services } from '../services.ts';

const OK = { status: 'ok' } as const;

export function operationRoutes(route: Router, services: Services): void {
  route('GET /health', () => OK);
  route('GET /ready', () => requireDatabase(services).then(() => OK));
  route('GET /office/backups', () => backupStatus(services.db.query, services.config, services.clock()));
  route('POST /office/resume', () => resume(services));
}

/** Not the file store: without it a node still takes status steps, and phones keep their photos. */
async function requireDatabase({ db }: Needs<'db'>): Promise<void> {
  try {
    await db.query.selectFrom('settings').select('id').execute();
  } catch {
    throw new Refusal('unavailable', 'The database does not answer');
  }
}
