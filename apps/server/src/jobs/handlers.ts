import { letterHandler } from '../messages/outbox.ts';
import { pushHandler } from '../messages/push.ts';
import { expiryHandler } from '../tasks/expiry.ts';
import type { JobHandler } from './job.ts';

export const JOB_HANDLERS: JobHandler<unknown>[] = [expiryHandler, pushHandler, letterHandler];
