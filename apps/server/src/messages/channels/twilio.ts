import { type Clock, SECOND } from '@field-agent/domain';
import type { Config } from '../../config.ts';
import { ACCEPTED, errorBody, failureByStatus, VENDOR_TIMEOUT } from './outcome.ts';
import type { Letter, Sender } from './senders.ts';

const LONGEST_VALIDITY_SECONDS = 36_000;

export function twilioSender(
  { accountSid, authToken, from, url }: NonNullable<Config['twilio']>,
  clock: Clock,
): Sender<Letter> {
  const messages = `${url}/2010-04-01/Accounts/${accountSid}/Messages.json`;
  const headers = { authorization: `Basic ${btoa(`${accountSid}:${authToken}`)}` };
  return {
    async check() {
      const response = await fetch(`${messages}?PageSize=1`, { headers, signal: AbortSignal.timeout(VENDOR_TIMEOUT) });
      const { message = response.statusText } = await errorBody<{ message: string }>(response.json());
      if (!response.ok) throw new Error(`Twilio ${response.status}: ${message}`);
    },
    async send(to, { text, expiresAt }) {
      const response = await fetch(messages, {
        method: 'POST',
        headers,
        body: new URLSearchParams({
          To: to,
          [/^MG[0-9a-f]{32}$/i.test(from) ? 'MessagingServiceSid' : 'From']: from,
          Body: text,
          ValidityPeriod: String(Math.min(Math.ceil((expiresAt - clock()) / SECOND), LONGEST_VALIDITY_SECONDS)),
        }),
        signal: AbortSignal.timeout(VENDOR_TIMEOUT),
      });
      const { code = response.status, message = response.statusText } = await errorBody<{
        code: number;
        message: string;
      }>(response.json());
      return response.ok ? ACCEPTED : failureByStatus(response.status, `Twilio ${code}: ${message}`);
    },
  };
}
