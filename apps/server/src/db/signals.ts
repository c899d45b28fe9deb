import type { OfficeTopic } from '@field-agent/contract';

/** Word of a commit, to every node. Signals only make things sooner: timers and syncs catch what a lost one misses. */
export type Signal =
  | { kind: 'agent'; agentId: string; taskId?: string; isRequest?: boolean; version?: number }
  | { kind: 'office'; topic: OfficeTopic; id: string }
  /** A user's logins, keys or state changed. */
  | { kind: 'access'; userId: string }
  | { kind: 'settings' }
  | { kind: 'jobs'; runAt: number }
  | { kind: 'dispatch' }
  /** This node could not listen for a while. */
  | { kind: 'missed' };

export type SignalEvents = { [Each in Signal as Each['kind']]: [signal: Each] };
