export type { ShownCashEntry } from './cash.ts';
export { isUnread, type ShownMessage } from './chat.ts';
export { EMPTY_DRAFT } from './drafts.ts';
export { StorageError } from './durable-store.ts';
export { openPhone, type Phone } from './phone.ts';
export type * from './platform.ts';
export {
  type Draft,
  filesOf,
  isStep,
  isStuck,
  laneOf,
  NewerQueueError,
  type PendingAction,
  type SentAction,
} from './queue.ts';
export { gapsInDraft } from './record.ts';
export type { ShownPayLine, ShownTask, View } from './view.ts';
