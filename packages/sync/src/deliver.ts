import type { BodyOf, ProblemCode, Receipt, Step } from '@field-agent/contract';
import { createClient, type Failure, NO_REPLY, type Result, type WithToken } from '@field-agent/contract/client';
import type { ProofInput } from '@field-agent/domain';
import type { News } from './cache.ts';
import type { Platform } from './platform.ts';
import type { Draft, PendingAction, QueuedProfileEdit } from './queue.ts';

/** How an account's work reaches its server: as the agent, or with what is left of an ended login. */
export type Channel = { server: string; withToken: WithToken; isHandIn: boolean };

export type Delivery = { kind: 'receipted'; receipt: Receipt; refusal: ProblemCode | null; news: News } | Failure;

/** A file's key on the server, or null if it is left out. */
type KeyOf = (name: string) => string | null;

/** Sends an action whose files have all gone up. */
export async function deliver(
  platform: Platform,
  { server, withToken, isHandIn }: Channel,
  action: PendingAction,
): Promise<Delivery> {
  const client = createClient(server, platform);
  const keyOf: KeyOf = (name) => action.uploadKeys[name] ?? null;

  if (action.kind === 'profile') {
    const body = { ...profileBody(action.payload, keyOf), actionId: action.id };
    const result = await withToken((token) => client('PATCH /me', { body, token }));
    // The schema turns an edit away before there is a receipt, and would do so for ever.
    if (result.kind === 'refused' && result.problem.code === 'invalid_fields') {
      result.problem.receipt ??= { actionId: action.id, outcome: 'refused' };
    }
    return toDelivery(result, (agent) => ({ agent }));
  }
  if (action.kind === 'chat') {
    const { serviceCode: _serviceCode, ...message } = action.payload;
    const body = { ...message, actionId: action.id };
    return toDelivery(await withToken((token) => client('POST /chat', { body, token })), (sent) => ({ chat: [sent] }));
  }
  if (action.kind === 'read') {
    // Marking twice is harmless, so the server keeps no receipt.
    const result = await withToken((token) => client('POST /chat/read', { body: action.payload, token }));
    const receipt = { actionId: action.id, outcome: 'applied' } as const;
    return result.kind === 'ok' ? { kind: 'receipted', receipt, refusal: null, news: result.value } : result;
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

export function proofInput({ photos, signature, answerPhotos, ...draft }: Draft, keyOf: KeyOf): ProofInput {
  const { notes, failureReason, recipientName, cash, pin, answers } = draft;
  return {
    photoKeys: photos.flatMap((name) => keyOf(name) ?? []),
    signatureKey: signature && keyOf(signature),
    notes,
    failureReason,
    ...(recipientName && { recipientName }),
    ...(cash?.amount && { cash }),
    ...(pin && { pin }),
    ...(answers && { answers }),
    ...(answerPhotos && { answerPhotos: keysByField(answerPhotos, keyOf) }),
  };
}

function keysByField(photos: Record<string, string>, keyOf: KeyOf): Record<string, string> {
  return Object.fromEntries(
    Object.entries(photos).flatMap(([field, name]) => {
      const key = keyOf(name);
      return key ? [[field, key]] : [];
    }),
  );
}

function profileBody({ edit, photo, answerPhotos }: QueuedProfileEdit, keyOf: KeyOf): BodyOf<'PATCH /me'> {
  const photoKey = photo && keyOf(photo);
  return {
    ...edit,
    ...(photoKey && { photoKey }),
    ...(answerPhotos && { templateAnswers: { ...edit.templateAnswers, ...keysByField(answerPhotos, keyOf) } }),
  };
}
