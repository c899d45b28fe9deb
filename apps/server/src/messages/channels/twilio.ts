import { type Clock, SECOND } from '@field-agent/domain';
import type { Config } from '../../config.ts';
import { ACCEPTED, errorBody, failureByStatus, VENDOR_TIMEOUT } from './outcome.ts';
import type { Letter, Sender } from './senders.ts';

const LONGEST_VALIDITY_SECONDS = 36_000;

export function twilioSender(
  { accountSid, authToken, from, url }: NonNullable<Config['twilio']>,
  clock: Clock,
): Sender<Letter> {
  return {
    async send(to, { text, expiresAt }) {
      const response = await fetch(`${url}/2010-04-01/Accounts/${accountSid}/Messages.json`, {
        method: 'POST',
        headers: { authorization: `Basic ${btoa(`${accountSid}:${authToken}`)}` },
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
