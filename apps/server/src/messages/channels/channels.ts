import type { Channel, PushPlatform } from '@field-agent/contract';
import type { Config } from '../../config.ts';
import type { Needs } from '../../services.ts';
import { apnsSender } from './apns.ts';
import { fcmSender } from './fcm.ts';
import { openOutside, type Outside } from './outside.ts';
import type { Letter, Push, Sender } from './senders.ts';
import { smtpSender } from './smtp.ts';
import { twilioSender } from './twilio.ts';
import { webPushSender } from './web-push.ts';

export type LetterChannel = Exclude<Channel, PushPlatform>;

type Senders = Record<LetterChannel, Sender<Letter> | undefined> & Record<PushPlatform, Sender<Push> | undefined>;

/** Every way out of the server. A channel that is not set up has no sender, and each loads its library at first use. */
export type Channels = Senders & { outside: Outside; close(): Promise<void> };

export function isSetUp({ mail, twilio, apns, fcm }: Config, channel: Channel): boolean {
  return Boolean({ mail, sms: twilio, ios: apns, android: fcm, web: true }[channel]);
}

export function openChannels({ config, clock }: Needs<'config' | 'clock'>): Channels {
  const outside = openOutside(config.allowedPrivateHosts);
  const senders: Senders = {
    mail: config.mail && smtpSender(config.mail),
    sms: config.twilio && twilioSender(config.twilio, clock),
    ios: config.apns && apnsSender(config.apns, clock),
    android: config.fcm && fcmSender(config.fcm, clock),
    web: webPushSender(outside, clock),
  };
  return {
    ...senders,
    outside,
    close() {
      for (const sender of Object.values(senders)) sender?.close?.();
      return outside.close();
    },
  };
}
