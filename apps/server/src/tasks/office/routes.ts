import type { OfficeTask } from '@field-agent/contract';
import type { Router } from '../../http/router.ts';
import type { Services } from '../../services.ts';
import type { Change } from '../door.ts';
import { assignTask, cancelTask } from './assign.ts';
import { officeActor } from './change.ts';
import { createTask } from './create.ts';
import { editTask } from './edit.ts';
import { getOfficeTask, listOfficeTasks } from './view.ts';

export function officeTaskRoutes(route: Router, services: Services): void {
  const { db, door } = services;

  async function submit(change: Change<undefined>): Promise<OfficeTask> {
    await door.submit(change);
    return getOfficeTask(db, change.taskId);
  }

  route('POST /office/tasks', async ({ caller, body, reply }) => {
    const { id, isNew } = await createTask(services, body, officeActor(caller));
    if (!isNew) void reply.code(200);
    return getOfficeTask(db, id);
  });
  route('GET /office/tasks', ({ query }) => listOfficeTasks(db, query));
  route('GET /office/tasks/{id}', ({ params }) => getOfficeTask(db, params.id));
  route('PATCH /office/tasks/{id}', ({ params, body }) => submit(editTask(params.id, body)));
  route('POST /office/tasks/{id}/assign', ({ caller, params, body }) =>
    submit(assignTask(params.id, body, officeActor(caller))),
  );
  route('POST /office/tasks/{id}/cancel', ({ caller, params, body }) =>
    submit(cancelTask(params.id, body, officeActor(caller))),
  );
}
