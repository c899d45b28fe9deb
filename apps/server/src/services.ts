import type { Clock } from '@field-agent/domain';
import { destination, type Logger, pino } from 'pino';
import { v7 as uuid } from 'uuid';
import { type Callers, createCallers } from './accounts/callers.ts';
import { type Positions, startPositions } from './agents/positions.ts';
import type { Config } from './config.ts';
import { type Database, openDatabase } from './db/database.ts';
import { type Channels, openChannels } from './messages/channels/channels.ts';
import { prepareDataDir } from './operations/data-dir.ts';
import { loadSettings, type SettingsStore } from './settings/store.ts';
import { createDoor, type Door } from './tasks/door.ts';
import type { FileStore } from './uploads/file-store.ts';
import { openFiles } from './uploads/open-files.ts';
import { type LiveWebhooks, watchWebhooks } from './webhooks/webhooks.ts';

/** What tests and the simulation put their own in place of. */
export type Surroundings = {
  clock: Clock;
  /** Ids sort in the order in which they were made. */
  newId: () => string;
  log: Logger;
  publicUrl: () => string;
};

/** A use case names the few of these that it needs, with `Needs`. */
export type Services = Surroundings & {
  config: Config;
  db: Database;
  files: FileStore;
  settings: SettingsStore;
  callers: Callers;
  door: Door;
  positions: Positions;
  channels: Channels;
  webhooks: LiveWebhooks;
  /** What this node's job loop has begun and not ended. */
  jobsUnderWay: Set<Promise<unknown>>;
  close(): Promise<void>;
};

export type Needs<Keys extends keyof Services> = Pick<Services, Keys>;

export async function openServices(
  config: Config,
  surroundings: Partial<Surroundings> & Pick<Surroundings, 'publicUrl'>,
): Promise<Services> {
  const { clock = Date.now, newId = () => uuid(), publicUrl } = surroundings;
  const log = surroundings.log ?? pino({ level: config.logLevel }, destination(process.stderr.fd));
  await prepareDataDir(config.dataDir);
  const channels = openChannels({ config, clock });
  const db = await openDatabase(config, { clock, log });
  const settings = await loadSettings({ db, log, newId, clock });
  const positions = startPositions({ db, clock, log });
  const webhooks = await watchWebhooks({ db, log });
  return {
    clock,
    newId,
    log,
    publicUrl,
    config,
    db,
    settings,
    positions,
    channels,
    webhooks,
    jobsUnderWay: new Set(),
    files: await openFiles(config),
    callers: createCallers({ db, clock, config }),
    door: createDoor({ db, newId, settings, config, publicUrl, webhooks }),
    async close() {
      await positions.stop();
      await channels.close();
      await db.close();
    },
  };
}
