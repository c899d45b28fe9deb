import { lateCashHandler } from '../cash/late-cash.ts';
import { importedTasksHandler } from '../imports/announce.ts';
import { letterHandler } from '../messages/outbox.ts';
import { pushHandler } from '../messages/push.ts';
import { roundPushHandler } from '../messages/task-pushes.ts';
import { expiryHandler } from '../tasks/expiry.ts';
import { removeFileHandler } from '../uploads/removal.ts';
import { deliveryHandler } from '../webhooks/deliver.ts';
import type { JobHandler } from './job.ts';

/** These wait after a restore, since what the backup holds may have gone out already. */
export const OUTGOING: JobHandler<unknown>[] = [pushHandler, roundPushHandler, letterHandler, deliveryHandler];

export const JOB_HANDLERS: JobHandler<unknown>[] = [
  expiryHandler,
  ...OUTGOING,
  removeFileHandler,
  lateCashHandler,
  importedTasksHandler,
];
