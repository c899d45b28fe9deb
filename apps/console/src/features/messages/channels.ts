import type { Channel } from '@field-agent/contract';

/** `without` says what happens while the channel is not set up. */
export const CHANNELS: Record<Channel, { name: string; carries: string; settings: string[]; without: string }> = {
  mail: {
    name: 'Mail',
    carries: 'Invites, codes, tracking links',
    settings: ['SMTP_URL', 'MAIL_FROM'],
    without: 'You pass invites and codes on by hand.',
  },
  sms: {
    name: 'SMS',
    carries: 'The same, through Twilio',
    settings: ['TWILIO_ACCOUNT_SID', 'TWILIO_AUTH_TOKEN', 'TWILIO_FROM'],
    without: 'People with only a number get no messages.',
  },
  ios: {
    name: 'iPhone push',
    carries: 'Requests, edits, cancellations',
    settings: ['APNS_KEY_FILE', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_BUNDLE_ID'],
    without: 'The iPhone app shows requests only while it is open.',
  },
  android: {
    name: 'Android push',
    carries: 'The same, through Firebase',
    settings: ['FCM_SERVICE_ACCOUNT_FILE'],
    without: 'The Android app shows requests only while it is open.',
  },
  web: { name: 'Web app push', carries: 'The same, with no account', settings: [], without: '' },
};
