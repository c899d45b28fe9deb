import { randomBytes } from 'node:crypto';
import type { BodyOf, Webhook } from '@field-agent/contract';
import { DAY } from '@field-agent/domain';
import pLimit from 'p-limit';
import type { Config } from '../config.ts';
import type { Reader, Transaction } from '../db/database.ts';
import { addressFault } from '../messages/channels/outside.ts';
import { invalidField, notFound, Refusal } from '../refusal.ts';
import type { Needs } from '../services.ts';
import type { WebhookRow } from './tables.ts';

const MOST_WEBHOOKS = 10;

/** This node's list of the webhooks that are on, so that a status step needs no query to learn that there are none. */
export type LiveWebhooks = { ids: string[]; reload(): Promise<void> };

export async function watchWebhooks({ db, log }: Needs<'db' | 'log'>): Promise<LiveWebhooks> {
  // An earlier read must not overtake a later one.
  const inTurn = pLimit(1);
  const live: LiveWebhooks = {
    ids: [],
    reload: () =>
      inTurn(async () => {
        live.ids = (await listWebhooks(db)).filter(({ enabled }) => enabled).map(({ id }) => id);
      }),
  };
  const reload = (): void =>
    void live.reload().catch((err: unknown) => log.error({ err }, 'Could not reload webhooks'));
  db.signals.on('office', ({ topic }) => topic === 'webhooks' && reload()).on('missed', reload);
  await live.reload();
  return live;
}

export async function listWebhooks(db: Reader): Promise<Webhook[]> {
  return (await db.query.selectFrom('webhooks').selectAll().orderBy('id').execute()).map(toWebhook);
}

export async function getWebhook(db: Reader, id: string): Promise<WebhookRow> {
  const row = await db.query.selectFrom('webhooks').selectAll().where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound('webhook');
  return row;
}

export function addWebhook(needs: Needs<'db' | 'webhooks' | 'config' | 'newId'>, url: string): Promise<Webhook> {
  const id = needs.newId();
  const row: WebhookRow = {
    id,
    url: readUrl(needs.config, url),
    enabled: 1,
    secret: newSecret(),
    oldSecret: '',
    oldSecretExpiresAt: 0,
  };
  return writeWebhook(needs, id, async (tx) => {
    if ((await listWebhooks(tx)).length >= MOST_WEBHOOKS) {
      throw new Refusal('too_many_webhooks', `There can be ${MOST_WEBHOOKS} webhooks at most`);
    }
    await tx.insertRows('webhooks', [row]);
    return toWebhook(row);
  });
}

export function editWebhook(
  needs: Needs<'db' | 'webhooks' | 'config'>,
  id: string,
  { url, enabled }: BodyOf<'PATCH /office/webhooks/{id}'>,
): Promise<Webhook> {
  return changeWebhook(needs, id, (row) => ({
    url: url === undefined ? row.url : readUrl(needs.config, url),
    enabled: (enabled ?? row.enabled) ? 1 : 0,
  }));
}

export function replaceSecret(needs: Needs<'db' | 'webhooks' | 'clock'>, id: string): Promise<Webhook> {
  return changeWebhook(needs, id, (row) => ({
    secret: newSecret(),
    oldSecret: row.secret,
    oldSecretExpiresAt: needs.clock() + DAY,
  }));
}

export function removeWebhook(needs: Needs<'db' | 'webhooks'>, id: string): Promise<object> {
  return writeWebhook(needs, id, async (tx) => {
    await getWebhook(tx, id);
    await tx.query.deleteFrom('webhookDeliveries').where('webhookId', '=', id).execute();
    await tx.query.deleteFrom('webhooks').where('id', '=', id).execute();
    return {};
  });
}

function changeWebhook(
  needs: Needs<'db' | 'webhooks'>,
  id: string,
  change: (row: WebhookRow) => Partial<WebhookRow>,
): Promise<Webhook> {
  return writeWebhook(needs, id, async (tx) => {
    await tx.updateRows('webhooks', [{ id, ...change(await getWebhook(tx, id)) }]);
    return toWebhook(await getWebhook(tx, id));
  });
}

async function writeWebhook<Result>(
  { db, webhooks }: Needs<'db' | 'webhooks'>,
  id: string,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const result = await db.write((tx) => {
    tx.announce({ kind: 'office', topic: 'webhooks', id });
    return work(tx);
  });
  await webhooks.reload();
  return result;
}

function readUrl({ allowedPrivateHosts }: Config, typed: string): string {
  const fault = addressFault(typed, allowedPrivateHosts);
  if (fault) throw invalidField('url', fault);
  return new URL(typed).href;
}

function newSecret(): string {
  return `whsec_${randomBytes(32).toString('base64')}`;
}

function toWebhook({ id, url, enabled, secret }: WebhookRow): Webhook {
  return { id, url, secret, enabled: enabled === 1 };
}
