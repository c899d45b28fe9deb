export { EMPTY_DRAFT } from './drafts.ts';
export { StorageError } from './durable-store.ts';
export { openPhone, type Phone } from './phone.ts';
export type * from './platform.ts';
export { type Draft, filesOf, isStuck, laneOf, type PendingAction, type SentAction } from './queue.ts';
export type { ShownPayLine, ShownTask, View } from './view.ts';
