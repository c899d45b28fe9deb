import type { OfficeTask } from '@field-agent/contract';
import type { FastifyReply } from 'fastify';
import type { Router } from '../../http/router.ts';
import { editWithRememberedPins } from '../../places/pins.ts';
import type { Services } from '../../services.ts';
import { readMembership } from '../../teams/membership.ts';
import type { Change } from '../door.ts';
import { assignTask, cancelTask, unassignTask } from './assign.ts';
import { actOnMany } from './bulk.ts';
import { officeActor } from './change.ts';
import { closeTask } from './close.ts';
import { type Creation } from './create.ts';
import { editTask } from './edit.ts';
import { dismissFailure, retryTask } from './retry.ts';
import { createTask } from './take-order.ts';
import { getOfficeTask, listOfficeTasks } from './view.ts';

export function officeTaskRoutes(route: Router, services: Services): void {
  const { db, door } = services;

  async function submit(change: Change<undefined>): Promise<OfficeTask> {
    await door.submit(change);
    return getOfficeTask(db, change.taskId);
  }

  function answer(reply: FastifyReply, { id, isNew }: Creation): Promise<OfficeTask> {
    if (!isNew) void reply.code(200);
    return getOfficeTask(db, id);
  }

  route('POST /office/tasks', async ({ caller, body, reply }) =>
    answer(reply, await createTask(services, body, officeActor(caller))),
  );
  route('GET /office/tasks', ({ query }) => listOfficeTasks(db, query));
  route('GET /office/tasks/{id}', ({ params }) => getOfficeTask(db, params.id));
  route('PATCH /office/tasks/{id}', async ({ params, body }) =>
    submit(editTask(params.id, await editWithRememberedPins(db, params.id, body))),
  );
  route('POST /office/tasks/{id}/assign', async ({ caller, params, body }) =>
    submit(assignTask(params.id, body, officeActor(caller), await readMembership(db, 'agentId', [body.agentId]))),
  );
  route('POST /office/tasks/{id}/cancel', ({ caller, params, body }) =>
    submit(cancelTask(params.id, body, officeActor(caller))),
  );
  route('POST /office/tasks/{id}/unassign', ({ caller, params, body }) =>
    submit(unassignTask(params.id, body, officeActor(caller))),
  );
  route('POST /office/tasks/{id}/close', ({ caller, params, body }) =>
    submit(closeTask(params.id, body, officeActor(caller))),
  );
  route('POST /office/tasks/{id}/retry', async ({ caller, params, body, reply }) =>
    answer(reply, await retryTask(services, params.id, body, officeActor(caller))),
  );
  route('POST /office/tasks/{id}/dismiss-failure', ({ params }) => submit(dismissFailure(params.id)));
  route('POST /office/tasks/bulk', ({ caller, body }) => actOnMany(services, body, officeActor(caller)));
}
