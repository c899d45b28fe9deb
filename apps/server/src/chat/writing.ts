import { setImmediate } from 'node:timers/promises';
import type { BodyOf, ChatMessage, ReplyOf } from '@field-agent/contract';
import { DAY, localDate, recordId } from '@field-agent/domain';
import { spend } from '../accounts/limits.ts';
import { lockAgent, lockAgents, type LockedAgent } from '../agents/locks.ts';
import { dayBounds } from '../days.ts';
import type { Transaction } from '../db/database.ts';
import { newJob, scheduleJobs } from '../jobs/job.ts';
import { PUSH_TEXTS } from '../messages/push-texts.ts';
import { phonesOf, PUSH } from '../messages/push.ts';
import { invalidField, Refusal } from '../refusal.ts';
import type { Needs } from '../services.ts';
import { readMembership } from '../teams/membership.ts';
import { chatForAgent, toChatMessage } from './queries.ts';
import type { ChatRow } from './tables.ts';
import { type Content, post } from './threads.ts';

/** An announcement to a large fleet holds nobody's lock for long. */
const AGENTS_PER_COMMIT = 200;
const NO_TASK = { taskId: null, serviceCode: null };

type ChatNeeds = Needs<'db' | 'settings' | 'newId' | 'clock'>;

/** It may have waited in a queue, so neither a task that a restore lost nor chat being turned off since refuses it. */
export function writeToDispatch(
  { db, newId }: ChatNeeds,
  agentId: string,
  { text, taskId, at, actionId = newId() }: BodyOf<'POST /chat'>,
): Promise<ReplyOf<'POST /chat'>> {
  return db.write(async (tx) => {
    const agent = await lockApproved(tx, agentId);
    await spend(tx, 'chatByAgent', agentId);
    const { added, known } = await post(tx, [agent], () => recordId(agentId, actionId), {
      ...((await aboutTask(tx, agentId, taskId, text)) ?? { ...NO_TASK, text: text.trim() }),
      by: 'agent',
      byName: null,
      announcement: 0,
      at: at ? Math.min(Date.parse(at), tx.now) : tx.now,
    });
    const [message] = await chatForAgent(tx, agentId, [...added, ...known].map(toChatMessage), tx.now);
    return { ...(message as ChatMessage), receipt: { actionId, outcome: 'applied' } };
  });
}

export function writeToAgent(
  needs: ChatNeeds,
  agentId: string,
  { text, taskId, actionId = needs.newId() }: BodyOf<'POST /office/agents/{id}/chat'>,
  byName: string,
): Promise<ChatMessage> {
  if (!needs.settings.current.chatEnabled) throw new Refusal('chat_off');
  return needs.db.write(async (tx) => {
    const agent = await lockApproved(tx, agentId);
    const about = await aboutTask(tx, agentId, taskId, text);
    if (taskId && !about?.text)
      throw invalidField('taskId', 'names no task that this agent has or had, or one that is erased');
    const content = { ...NO_TASK, text: text.trim(), ...about, byName, announcement: 0 } as const;
    const [row] = await postAndPush(tx, needs, [agent], actionId, content);
    return toChatMessage(row as ChatRow);
  });
}

export async function announce(
  needs: ChatNeeds,
  { text, teamId = null, actionId = needs.newId() }: BodyOf<'POST /office/announcements'>,
  byName: string,
): Promise<{ recipients: number }> {
  const { chatEnabled, teams } = needs.settings.current;
  if (!chatEnabled) throw new Refusal('chat_off');
  if (teamId && !teams.some(({ id }) => id === teamId)) throw invalidField('teamId', 'names no team');
  const isInTeam = await readMembership(needs.db, 'teamId', teamId ? [teamId] : []);
  const ids = (await agentsOnDuty(needs)).filter((id) => isInTeam({ teamId }, id));
  const content = { ...NO_TASK, text: text.trim(), byName, announcement: 1 } as const;
  for (let first = 0; first < ids.length; first += AGENTS_PER_COMMIT) {
    await needs.db.write(async (tx) => {
      const agents = await lockAgents(tx, ids.slice(first, first + AGENTS_PER_COMMIT));
      await postAndPush(tx, needs, [...agents.values()], actionId, content);
    });
    await setImmediate();
  }
  return { recipients: ids.length };
}

async function agentsOnDuty({ db, settings, clock }: ChatNeeds): Promise<string[]> {
  const { timeZone } = settings.current;
  const { from, until } = dayBounds(localDate(clock(), timeZone), timeZone);
  const working = db.query
    .selectFrom('tasks')
    .select('agentId')
    .where('endedAt', 'is', null)
    .where('status', 'not in', ['unassigned', 'assigned'])
    .where((eb) =>
      eb.or([eb('status', '!=', 'accepted'), eb('scheduledStart', '<', until).and('scheduledEnd', '>=', from)]),
    );
  const rows = await db.query
    .selectFrom('agents')
    .innerJoin('users', 'users.id', 'agents.id')
    .select('agents.id')
    .where('state', '=', 'approved')
    .where((eb) => eb.or([eb('available', '=', 1), eb('agents.id', 'in', working)]))
    .execute();
  return rows.map(({ id }) => id);
}

async function postAndPush(
  tx: Transaction,
  { newId }: ChatNeeds,
  agents: LockedAgent[],
  actionId: string,
  content: Omit<Content, 'by' | 'at'>,
): Promise<ChatRow[]> {
  const idOf = (agentId: string): string => `office:${recordId(agentId, actionId)}`;
  const { added, known } = await post(tx, agents, idOf, { ...content, by: 'office', at: tx.now });
  const phones = await phonesOf(
    tx,
    added.map(({ agentId }) => agentId),
  );
  const jobs = phones.map((phone) => {
    const data = { kind: 'chat', agentId: phone.agentId } as const;
    const push = { ...PUSH_TEXTS[phone.language].chat(), data, collapseId: newId(), expiresAt: tx.now + DAY };
    return newJob(PUSH, push.collapseId, { phone, push }, tx.now);
  });
  await scheduleJobs(tx, jobs);
  return [...added, ...known];
}

async function lockApproved(tx: Transaction, agentId: string): Promise<LockedAgent> {
  const agent = await lockAgent(tx, agentId);
  if (agent.state !== 'approved') throw new Refusal('agent_not_approved');
  return agent;
}

/** Nothing, unless the task is or was this agent's. */
async function aboutTask(
  tx: Transaction,
  agentId: string,
  taskId: string | null | undefined,
  text: string,
): Promise<Pick<Content, 'taskId' | 'serviceCode' | 'text'> | undefined> {
  if (!taskId) return undefined;
  const offers = await tx.query
    .selectFrom('tasks')
    .innerJoin('assignments', 'assignments.taskId', 'tasks.id')
    .select(['serviceCode', 'erasedAt', 'assignments.agentId'])
    .where('tasks.id', '=', taskId)
    .execute();
  const task = offers.find((offer) => offer.agentId === agentId);
  return task && { taskId, serviceCode: task.serviceCode, text: task.erasedAt ? '' : text.trim() };
}
