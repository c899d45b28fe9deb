import type { BodyOf, ProblemCode, Receipt, Step } from '@field-agent/contract';
import {
  createClient,
  type Failure,
  NO_REPLY,
  readReply,
  REQUEST_TIMEOUT,
  type Result,
  type WithToken,
} from '@field-agent/contract/client';
import type { ProofInput } from '@field-agent/domain';
import type { News } from './cache.ts';
import type { Platform } from './platform.ts';
import type { Draft, PendingAction } from './queue.ts';

/** How an account's work reaches its server: as the agent, or with what is left of an ended login. */
export type Channel = { server: string; withToken: WithToken; isHandIn: boolean };

export type Delivery = { kind: 'receipted'; receipt: Receipt; refusal: ProblemCode | null; news: News } | Failure;

/** Gives up after ten seconds without progress, however long the whole file takes. */
export function uploadFile(platform: Platform, channel: Channel, name: string): Promise<Result<{ key: string }>> {
  return channel.withToken(async (token) => {
    const abort = new AbortController();
    const startTimeout = (): (() => void) => platform.setTimer(() => abort.abort(), REQUEST_TIMEOUT);
    let cancelTimeout = startTimeout();
    const onProgress = (): void => {
      cancelTimeout();
      cancelTimeout = startTimeout();
    };
    try {
      return readReply(
        await platform.files.upload(name, {
          url: `${channel.server}/uploads`,
          token,
          signal: abort.signal,
          onProgress,
        }),
      );
    } catch {
      return NO_REPLY;
    } finally {
      cancelTimeout();
    }
  });
}

/** Sends an action whose files have all gone up. */
export async function deliver(
  platform: Platform,
  { server, withToken, isHandIn }: Channel,
  action: PendingAction,
): Promise<Delivery> {
  const client = createClient(server, platform);
  const keyOf = (name: string): string => action.uploadKeys[name] ?? name;

  if (action.kind === 'profile') {
    const body = { ...profileBody(action.payload, keyOf), actionId: action.id };
    return toDelivery(await withToken((token) => client('PATCH /me', { body, token })), (agent) => ({ agent }));
  }
  const params = { id: action.payload.taskId };
  const body: Step = { ...action.payload.step, actionId: action.id };
  if (action.kind === 'proof') body.proof = proofInput(action.payload.proof, keyOf);
  return isHandIn
    ? toDelivery(await withToken((token) => client('POST /tasks/{id}/hand-in', { params, body, token })), () => ({}))
    : toDelivery(await withToken((token) => client('POST /tasks/{id}/status', { params, body, token })), (task) => ({
        tasks: [task],
      }));
}

function toDelivery<Reply extends { receipt?: Receipt }>(
  result: Result<Reply>,
  newsOf: (reply: Omit<Reply, 'receipt'>) => News,
): Delivery {
  if (result.kind === 'unreachable') return result;
  if (result.kind === 'refused') {
    const { receipt, code } = result.problem;
    return receipt ? { kind: 'receipted', receipt, refusal: code, news: {} } : result;
  }
  const { receipt, ...reply } = result.value;
  return receipt ? { kind: 'receipted', receipt, refusal: null, news: newsOf(reply) } : NO_REPLY;
}

export function proofInput(
  { photos, signature, notes, failureReason }: Draft,
  keyOf: (name: string) => string,
): ProofInput {
  return { photoKeys: photos.map(keyOf), signatureKey: signature && keyOf(signature), notes, failureReason };
}

function profileBody(
  { edit, photo, answerPhotos }: Extract<PendingAction, { kind: 'profile' }>['payload'],
  keyOf: (name: string) => string,
): BodyOf<'PATCH /me'> {
  const photoAnswers = Object.entries(answerPhotos ?? {}).map(([field, name]) => [field, keyOf(name)] as const);
  return {
    ...edit,
    ...(photo && { photoKey: keyOf(photo) }),
    ...(answerPhotos && { templateAnswers: { ...edit.templateAnswers, ...Object.fromEntries(photoAnswers) } }),
  };
}
