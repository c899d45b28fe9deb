import type { Task, Tracking } from '@field-agent/contract';
import {
  distanceMetres,
  dropOf,
  isUnderWay,
  MINUTE,
  nextStop,
  type Point,
  STATUS_ORDER,
  toIso,
} from '@field-agent/domain';
import { notFound } from '../refusal.ts';
import type { Needs } from '../services.ts';
import { assignmentsOf } from '../tasks/assignments.ts';
import type { TaskRow } from '../tasks/tables.ts';
import { refuseIfExpired } from './links.ts';
import { awaitsPin } from './pin.ts';

const POSITION_FRESH_FOR = 5 * MINUTE;

export async function track(needs: Needs<'db' | 'clock' | 'settings'>, token: string): Promise<Tracking> {
  const { db, clock, settings } = needs;
  const task = await db.query
    .selectFrom('trackingLinks')
    .innerJoin('tasks', 'tasks.id', 'trackingLinks.taskId')
    .selectAll('tasks')
    .where('token', '=', token)
    .executeTakeFirst();
  if (!task) throw notFound('tracking link');
  refuseIfExpired(task, clock());

  const assignment = (await assignmentsOf(db, [task.id]))
    .get(task.id)
    ?.find(({ assignmentId }) => assignmentId === task.assignmentId);
  const template = settings.current.taskTemplates.find(({ id }) => id === task.templateId);
  const serviceVisit = (assignment ?? template)?.serviceVisit ?? false;
  const pin = (assignment && awaitsPin(assignment) && task.pin) || undefined;
  // To its customer, nothing is delivered while the PIN is still being asked for.
  const stage = pin && task.status === 'delivered' ? 'arrived' : stageOf(task, serviceVisit);
  return {
    serviceCode: task.serviceCode,
    serviceVisit,
    stage,
    scheduledStart: toIso(task.scheduledStart),
    scheduledEnd: toIso(task.scheduledEnd),
    doneAt: (stage === 'done' && assignment?.events.find(({ status }) => status === 'delivered')?.at) || null,
    pin,
    ride: stage === 'on_the_way' && assignment ? await rideTo(needs, assignment) : null,
  };
}

function stageOf(task: TaskRow, serviceVisit: boolean): Tracking['stage'] {
  const { status } = task;
  if (status === 'unassigned' || status === 'assigned' || status === 'accepted') return 'booked';
  if (status === 'delivered' || status === 'successful') return 'done';
  if (status === 'failed' || status === 'cancelled') return status;
  if (serviceVisit && status !== 'started') return 'arrived';
  return nextStop({ ...task, status }).kind === 'pickup' ? 'collecting' : 'on_the_way';
}

async function rideTo({ db, clock }: Needs<'db' | 'clock'>, assignment: Task): Promise<Tracking['ride']> {
  const { agentId, assignmentId } = assignment;
  const position = await db.query
    .selectFrom('positions')
    .select(['lat', 'lng'])
    .where('agentId', '=', agentId)
    .where('at', '>', clock() - POSITION_FRESH_FOR)
    .executeTakeFirst();
  const others = await db.query
    .selectFrom('assignments')
    .select('task')
    .where('agentId', '=', agentId)
    .where('endedAt', 'is', null)
    .where('status', 'in', STATUS_ORDER.filter(isUnderWay))
    .where('id', '!=', assignmentId)
    .execute();
  const destination = dropOf(assignment).point;
  if (!others.every(({ task }) => comesLater(JSON.parse(task) as Task, position, destination))) return null;

  const { name } = await db.query
    .selectFrom('users')
    .select('name')
    .where('id', '=', agentId)
    .executeTakeFirstOrThrow();
  return { firstName: firstNameOf(name), position: position ?? null, destination };
}

/**
 * An agent with several tasks under way is taken to ride to the nearest stop. In doubt they are not shown,
 * so that one customer never watches them stand at another's door.
 */
function comesLater(other: Task, position: Point | undefined, destination: Point | null): boolean {
  const stop = nextStop(other).point;
  return Boolean(
    position && destination && stop && distanceMetres(position, stop) >= distanceMetres(position, destination),
  );
}

/** Also of a name written "Family, Given". */
function firstNameOf(name: string): string {
  return /\S+/.exec(name.slice(name.indexOf(',') + 1))?.[0] ?? '';
}
