import type { BodyOf, Channel, MessagePurpose, PushPlatform } from '@field-agent/contract';

/** How the latest message went. `cause` is null when it was accepted. */
export type LastTry = { lastTriedAt: number | null; cause: string | null };

export type PushTokenRow = LastTry & {
  /** A hash of the phone's address, so that one phone has one row, whoever logs in on it. */
  id: string;
  agentId: string;
  loginId: string;
  platform: PushPlatform;
  token: string;
  registeredAt: number;
};

type MessageFailureRow = {
  /** The job's, so that its tries share a row. */
  id: string;
  at: number;
  channel: Channel;
  purpose: MessagePurpose;
  /** An agent's id, a service code or a masked address: nothing that an erasure has to find. */
  recipient: string;
  cause: string;
  retryAt: number | null;
};

export type MessageTables = {
  pushTokens: PushTokenRow;
  devicePermissions: BodyOf<'PUT /me/device'> & { agentId: string };
  /** One row. */
  webPushKeys: { id: number; publicKey: string; privateKey: string };
  channelStates: LastTry & { channel: Channel };
  messageFailures: MessageFailureRow;
};
