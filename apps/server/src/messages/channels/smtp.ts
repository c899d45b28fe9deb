import ipaddr from 'ipaddr.js';
import type { Transporter } from 'nodemailer';
import type { Config } from '../../config.ts';
import { ACCEPTED, VENDOR_TIMEOUT } from './outcome.ts';
import type { Letter, Sender } from './senders.ts';

/** Mail to this machine crosses no network, and a local relay rarely has a certificate that could be checked. */
export function tlsRules(smtpUrl: string): { requireTLS: boolean; tls: { rejectUnauthorized: boolean } } {
  const host = new URL(smtpUrl).hostname.replace(/[[\]]/g, '').toLowerCase();
  const isLoopback = host === 'localhost' || (ipaddr.isValid(host) && ipaddr.process(host).range() === 'loopback');
  return { requireTLS: !isLoopback, tls: { rejectUnauthorized: !isLoopback } };
}

export function smtpSender({ url, from }: NonNullable<Config['mail']>): Sender<Letter> {
  const options = {
    // Options in the query could turn TLS off.
    url: url.replace(/\?.*/, ''),
    ...tlsRules(url),
    dnsTimeout: VENDOR_TIMEOUT,
    connectionTimeout: VENDOR_TIMEOUT,
    greetingTimeout: VENDOR_TIMEOUT,
    socketTimeout: VENDOR_TIMEOUT,
  };
  const transport = async (): Promise<Transporter> => (await import('nodemailer')).createTransport(options);

  return {
    check: async () => (await transport()).verify(),
    async send(to, { subject, text }, { settings, publicUrl }) {
      try {
        const mailer = await transport();
        // With one recipient, a refusal rejects: it is never partial.
        await mailer.sendMail({
          from: from ?? { name: settings.current.name, address: `no-reply@${new URL(publicUrl()).hostname}` },
          to: { name: '', address: to },
          subject,
          text,
          headers: { 'Auto-Submitted': 'auto-generated' },
        });
        return ACCEPTED;
      } catch (error) {
        if (error instanceof Error && 'permanent' in error && error.permanent)
          return { kind: 'refused', cause: error.message };
        throw error;
      }
    },
  };
}
