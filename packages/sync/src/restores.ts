// A server that is restored from a backup has a new epoch, and has lost the work, logins and accounts made since.
import type { SyncPage } from '@field-agent/contract';
import type { RowChange } from './durable-store.ts';
import { type Login, type Queue, type QueueTables, sendAgain } from './queue.ts';

type Change = RowChange<QueueTables>;

/** The epoch is kept with the queue, since the cursor that would also tell is gone after a sign-out. */
export function noticeRestore(
  queue: Queue,
  { account, server }: Login,
  { epoch, restored, agent }: SyncPage,
): Change[] {
  const known = queue.get('accounts', account);
  const addresses = agent ? [agent.email, agent.phone].flatMap((each) => each ?? []) : (known?.addresses ?? []);
  const row: Change = ['accounts', account, { account, server, epoch, addresses }];
  if (!restored && known?.epoch === epoch) return String(addresses) === String(known.addresses) ? [] : [row];

  // An agent whose account was lost joins again under a new id, and their work moves to it.
  const lost = queue
    .rows('accounts')
    .filter((other) => !known && other.server === server && (other.mayBeLost || other.epoch !== epoch))
    .find((other) => other.addresses.some((address) => addresses.includes(address)))?.account;
  const moved = { account, uploadKeys: {} };
  const unsent = queue.rows('actions').filter((action) => action.account === lost);
  return [
    row,
    ...sendAgain(queue, (sent) => sent.account === account),
    ...sendAgain(queue, (sent) => sent.account === lost, moved),
    ...unsent.map((action): Change => ['actions', action.id, { ...action, ...moved }]),
  ];
}

/** For accounts that cannot sync, being signed out or unknown. Back in the queue, their work waits as long as it takes. */
export function reviveAfterRestore(queue: Queue, server: string, epoch: string): Change[] {
  const behind = queue.rows('accounts').filter((each) => each.server === server && each.epoch !== epoch);
  return behind.flatMap((row) => [
    ['accounts', row.account, { ...row, epoch, mayBeLost: true }],
    ...sendAgain(queue, (sent) => sent.account === row.account),
  ]);
}
