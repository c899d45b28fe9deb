import type { PushData } from '@field-agent/contract';
import type { Needs } from '../../services.ts';
import type { Outcome } from './outcome.ts';

export type Letter = { subject: string; text: string; expiresAt: number };

export type Push = {
  title: string;
  body: string;
  data: PushData;
  /** A push replaces an earlier one with the same id, so a retry never shows twice. */
  collapseId: string;
  expiresAt: number;
};

/** One vendor. `send` rejects when the vendor cannot be reached. */
export type Sender<Message> = {
  send(to: string, message: Message, needs: Needs<'db' | 'settings' | 'publicUrl'>): Promise<Outcome>;
  /** Tries the credentials without reaching anybody, and rejects with what is wrong. */
  check?(): Promise<unknown>;
  close?(): void;
};

/** The app's notification channel on Android, and the sound on both systems. */
export function ringOf({ data }: Push): { channelId: string; sound: string } {
  return data.kind === 'request'
    ? { channelId: 'requests', sound: 'request.wav' }
    : { channelId: 'updates', sound: 'default' };
}
