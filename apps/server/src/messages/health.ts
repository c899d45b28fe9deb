import type { BodyOf, Channel, ChannelState, ReplyOf } from '@field-agent/contract';
import { MINUTE, normaliseEmail, normalisePhone, toIso } from '@field-agent/domain';
import type { Config } from '../config.ts';
import { newJob, scheduleJobs } from '../jobs/job.ts';
import { invalidField, notFound, Refusal } from '../refusal.ts';
import type { Needs } from '../services.ts';
import { FAILURES_KEPT_FOR } from './attempt.ts';
import { isSetUp } from './channels/channels.ts';
import type { Push } from './channels/senders.ts';
import { queueMessage } from './outbox.ts';
import { PUSH_TEXTS } from './push-texts.ts';
import { type Phone, phonesOf, PUSH } from './push.ts';
import type { LastTry } from './tables.ts';
import { LETTER_TEXTS } from './texts.ts';

const CHANNELS: Channel[] = ['mail', 'sms', 'ios', 'android', 'web'];
const UNTRIED: LastTry = { lastTriedAt: null, cause: null };
const TEST_LIFETIME = 2 * MINUTE;

export async function messageHealth({
  db,
  config,
  clock,
}: Needs<'db' | 'config' | 'clock'>): Promise<ReplyOf<'GET /office/channels'>> {
  const states = await db.query.selectFrom('channelStates').selectAll().execute();
  const failures = await db.query
    .selectFrom('messageFailures')
    .leftJoin('users', 'users.id', 'messageFailures.recipient')
    .selectAll('messageFailures')
    .select('users.name')
    .where('at', '>', clock() - FAILURES_KEPT_FOR)
    .orderBy('at', 'desc')
    .limit(100)
    .execute();
  const tries = new Map(states.map((state) => [state.channel, state]));
  return {
    channels: CHANNELS.map((channel) => stateOf(config, channel, tries.get(channel))),
    failures: failures.map(({ name, ...row }) => ({
      ...row,
      recipient: name ?? row.recipient,
      at: toIso(row.at),
      // A push that was no longer needed ends without another try.
      retryAt: row.retryAt && row.retryAt > clock() - MINUTE ? toIso(row.retryAt) : null,
    })),
  };
}

export async function agentDevice(
  { db, config }: Needs<'db' | 'config'>,
  agentId: string,
): Promise<ReplyOf<'GET /office/agents/{id}/device'>> {
  const agent = await db.query
    .selectFrom('agents')
    .leftJoin('devicePermissions', 'devicePermissions.agentId', 'agents.id')
    .leftJoin('positions', 'positions.agentId', 'agents.id')
    .select(['notifications', 'location', 'positions.at'])
    .where('agents.id', '=', agentId)
    .executeTakeFirst();
  if (!agent) throw notFound('agent');
  const tokens = await db.query
    .selectFrom('pushTokens')
    .selectAll()
    .where('agentId', '=', agentId)
    .orderBy('registeredAt', 'desc')
    .execute();
  return {
    notifications: agent.notifications ?? 'undetermined',
    location: agent.location ?? 'undetermined',
    lastPositionAt: toIso(agent.at),
    push: tokens.map((token) => stateOf(config, token.platform, token)),
  };
}

function stateOf(config: Config, channel: Channel, { lastTriedAt, cause }: LastTry = UNTRIED): ChannelState {
  if (!isSetUp(config, channel)) return { channel, state: 'not_set_up', lastTriedAt: null, cause: null };
  if (lastTriedAt === null) return { channel, state: 'untried', lastTriedAt, cause };
  return { channel, state: cause === null ? 'working' : 'failing', lastTriedAt: toIso(lastTriedAt), cause };
}

export function sendTestLetter(
  needs: Needs<'db' | 'config' | 'newId' | 'settings'>,
  { channel, to }: BodyOf<'POST /office/channels/test'>,
): Promise<object> {
  const isMail = channel === 'mail';
  const address = isMail ? normaliseEmail(to) : normalisePhone(to, needs.settings.current.region);
  if (!address) throw invalidField('to', isMail ? 'is not an email address' : 'is not a phone number');
  return needs.db.write(async (tx) => {
    const queued = await queueMessage(tx, needs, {
      ...LETTER_TEXTS.test(),
      to: isMail ? { email: address } : { phone: address },
      purpose: 'test',
      expiresAt: tx.now + TEST_LIFETIME,
    });
    if (!queued) throw new Refusal('channel_not_set_up', `${isMail ? 'Mail' : 'SMS'} is not set up`);
    return {};
  });
}

export function sendTestPush(
  { db, config, newId }: Needs<'db' | 'config' | 'newId'>,
  agentId: string,
): Promise<object> {
  return db.write(async (tx) => {
    const phones = await phonesOf(tx, [agentId]);
    if (phones.length === 0) throw new Refusal('no_push_token');
    if (!phones.some(({ platform }) => isSetUp(config, platform))) {
      throw new Refusal('channel_not_set_up', 'Push to this kind of phone is not set up');
    }
    const pushTo = ({ language }: Phone): Push => ({
      ...PUSH_TEXTS[language].test(),
      data: { kind: 'test', agentId },
      collapseId: newId(),
      expiresAt: tx.now + TEST_LIFETIME,
    });
    await scheduleJobs(
      tx,
      phones.map((phone) => newJob(PUSH, newId(), { phone, push: pushTo(phone) }, tx.now)),
    );
    return {};
  });
}
