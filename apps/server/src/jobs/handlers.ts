import { expiryHandler } from '../tasks/expiry.ts';
import type { JobHandler } from './job.ts';

export const JOB_HANDLERS: JobHandler<unknown>[] = [expiryHandler];
