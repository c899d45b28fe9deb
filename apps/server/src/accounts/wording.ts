import type { Settings } from '@field-agent/contract';
import type { UserRow } from './tables.ts';

type Wording = { subject: string; text: string; smsText: string };

function businessName({ name }: Settings): string {
  return name || 'Field Agent Delivery';
}

export function codeWording(settings: Settings, kind: 'sent' | 'new_address', code: string, minutes: number): Wording {
  const what = `${businessName(settings)} ${kind === 'sent' ? 'sign-in' : 'confirmation'} code`;
  const smsText = `${code} is your ${what}. It works once, for ${minutes} minutes. Never share it.`;
  return { subject: `Your ${what}`, smsText, text: `${smsText}\n\nIf you did not ask for it, you need do nothing.` };
}

export function inviteWording(
  settings: Settings,
  { side, name, email, phone }: UserRow,
  { publicUrl, password, days }: { publicUrl: string; password: string; days: number },
): Wording {
  const subject = `Your invite to ${businessName(settings)}`;
  const steps = [
    side === 'app' ? `Install the app: ${publicUrl}/install` : `Open the console: ${publicUrl}/console`,
    `Log in as: ${email ?? phone}`,
    `Password: ${password}`,
  ].join('\n');
  const expiry = `This invite works for ${days} days.`;
  return {
    subject,
    smsText: `${subject}\n${steps}\n${expiry}`,
    text: `Hello ${name},\n\n${businessName(settings)} has made you an account.\n\n${steps}\n\n${expiry} At your first login you choose your own password.`,
  };
}
