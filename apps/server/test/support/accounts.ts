import { onTestFinished } from 'vitest';
import { callerAt, PASSWORD, succeeded } from './fleet.ts';
import { givenServer } from './server.ts';
import { startMailServer } from './smtp.ts';
import { startTwilio } from './twilio.ts';

export const NEW_PASSWORD = 'another-password-2';

export const codeIn = ({ text }) => /\b\d{6}\b/.exec(text)[0];
export const passwordIn = ({ text }) => /Password: (\S+)/.exec(text)[1];
export const refusal = (status, code) => ({ status, body: { code } });
export const times = (count, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index)));

export async function givenServerWithChannels() {
  const [mail, sms] = await Promise.all([startMailServer({ tls: 'none' }), startTwilio()]);
  onTestFinished(() => Promise.all([mail.stop(), sms.stop()]));
  return { ...(await givenServer({ ...mail.env, ...sms.env })), mail, sms };
}

/** Logged in, with a password of their own. The server must have no mail set up. */
export async function givenStaff({ url, office, stranger }, role, email = `${role}@example.com`) {
  const { id, invite } = await succeeded(office.post('/office/staff', { name: `Sample ${role}`, email, role }));
  const login = await succeeded(stranger.post('/office/login', { identifier: email, password: invite.password }));
  const caller = callerAt(url, login.accessToken, login.refreshToken);
  await succeeded(caller.post('/auth/password', { newPassword: PASSWORD }));
  return { ...caller, id, email, login };
}
