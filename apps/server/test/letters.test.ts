import { MINUTE, SECOND } from '@field-agent/domain';
import { expect, onTestFinished, test } from 'vitest';
import { readConfig } from '../src/config.ts';
import { tlsRules } from '../src/messages/channels/smtp.ts';
import { queueMessage } from '../src/messages/outbox.ts';
import { channelState, failures, waitingJobs } from './support/outgoing.ts';
import { givenServer } from './support/server.ts';
import { startMailServer } from './support/smtp.ts';
import { startTwilio } from './support/twilio.ts';

const EMAIL = 'rider@example.com';
const PHONE = '+4915112345678';
const CODE = 'sample-code-4711';

async function givenVendor(starting, settings = {}) {
  const vendor = await starting;
  onTestFinished(() => vendor.stop());
  return { vendor, server: await givenServer({ ...vendor.env, ...settings }) };
}

async function sendCode(server, to) {
  const services = server.services();
  const message = {
    to,
    purpose: 'code',
    subject: 'Ihr Code für heute',
    text: `Mail ${CODE}`,
    smsText: `SMS ${CODE} & more`,
  };
  const channel = await services.db.write((tx) =>
    queueMessage(tx, services, { ...message, expiresAt: tx.now + 10 * MINUTE }),
  );
  await server.passTime(0);
  return channel;
}

test.each([
  ['starttls', true],
  ['implicit', true],
  ['none', false],
])('a mail reaches a loopback server whose TLS is %s, and leaves no copy', async (tls, secure) => {
  const { vendor, server } = await givenVendor(startMailServer({ tls }));
  expect(await channelState(server, 'mail')).toBe('untried');

  expect(await sendCode(server, { email: EMAIL, phone: PHONE })).toBe('mail');

  expect(await vendor.next()).toEqual({
    to: EMAIL,
    from: 'dispatch@example.com',
    subject: 'Ihr Code für heute',
    text: `Mail ${CODE}\n`,
    secure,
  });
  expect(await channelState(server, 'mail')).toBe('working');
  expect(await waitingJobs(server, 'send_letter')).toEqual([]);
  expect(server.logs.join()).not.toContain(CODE);
});

test('mail needs checked TLS to any host but this machine', () => {
  for (const host of [
    'smtp.example.com',
    '10.0.0.5',
    '127.0.0.1.example.com',
    'localhost.example.com',
    '[2001:db8::1]',
  ]) {
    expect(tlsRules(`smtp://${host}:587`), host).toEqual({ requireTLS: true, tls: { rejectUnauthorized: true } });
  }
  for (const host of ['LOCALHOST', '127.0.0.1', '[::1]']) expect(tlsRules(`smtp://${host}`).requireTLS).toBe(false);
});

test('a mail that is put off goes out after a restart, and its failure is withdrawn', async () => {
  const { vendor, server } = await givenVendor(startMailServer());
  vendor.refuseNext(451);
  await sendCode(server, { email: EMAIL });
  expect(await failures(server)).toMatchObject([
    { cause: expect.stringContaining('451'), retryAt: expect.any(String) },
  ]);

  await server.restart({ downFor: 15 * SECOND });
  await server.passTime(0);

  expect(vendor.mails).toHaveLength(1);
  expect(await failures(server)).toEqual([]);
});

test('a refused mail is not tried again, and its failure shows neither the code nor the address', async () => {
  const { vendor, server } = await givenVendor(startMailServer());
  vendor.refuseNext(550);
  await sendCode(server, { email: EMAIL });

  const shown = await failures(server);
  expect(shown).toMatchObject([
    {
      channel: 'mail',
      purpose: 'code',
      recipient: 'ri…@example.com',
      cause: expect.stringContaining('550'),
      retryAt: null,
    },
  ]);
  expect(JSON.stringify([shown, server.logs])).not.toMatch(new RegExp(`${CODE}|${EMAIL}`));
  expect(await channelState(server, 'mail')).toBe('failing');
  expect(await waitingJobs(server, 'send_letter')).toEqual([]);
});

test('a code is given up once it has expired', async () => {
  const { vendor, server } = await givenVendor(startMailServer());
  vendor.refuseNext(451);
  await sendCode(server, { email: EMAIL });

  await server.passTime(11 * MINUTE);

  expect(vendor.mails).toEqual([]);
  expect(await waitingJobs(server, 'send_letter')).toEqual([]);
  expect(await failures(server)).toMatchObject([{ cause: 'It expired before it could be sent', retryAt: null }]);
});

test('with nothing set up, nothing is queued or reported as sent', async () => {
  const server = await givenServer();
  expect(await sendCode(server, { email: EMAIL, phone: PHONE })).toBeUndefined();
  expect(await channelState(server, 'sms')).toBe('not_set_up');
  expect((await server.office.post('/office/channels/test', { channel: 'mail', to: EMAIL })).body.code).toBe(
    'channel_not_set_up',
  );
});

test('without mail a code goes by SMS, valid as long as the code', async () => {
  const { vendor, server } = await givenVendor(startTwilio());
  expect(await sendCode(server, { email: EMAIL, phone: PHONE })).toBe('sms');
  expect(await vendor.next()).toEqual({
    to: PHONE,
    from: '+15005550006',
    text: `SMS ${CODE} & more`,
    validFor: expect.closeTo(600, -2),
  });
});

test('a test SMS takes a number typed the local way, and can come from a messaging service', async () => {
  const service = `MG${'0'.repeat(32)}`;
  const { vendor, server } = await givenVendor(startTwilio(), { TWILIO_FROM: service });
  await server.office.patch('/office/settings', { region: 'DE' });

  expect((await server.office.post('/office/channels/test', { channel: 'sms', to: 'soon' })).body.detail).toBe(
    'to is not a phone number',
  );
  expect((await server.office.post('/office/channels/test', { channel: 'sms', to: '0151 1234 5678' })).status).toBe(
    202,
  );
  expect(await vendor.next()).toMatchObject({ to: PHONE, service });
});

test("Twilio's final errors end an SMS, and only its passing ones are tried again", async () => {
  const { vendor, server } = await givenVendor(startTwilio());
  for (const [status, code] of [
    [400, 21_211],
    [400, 21_610],
    [400, 21_608],
    [401, 20_003],
    [429, 20_429],
    [503, 20_503],
  ]) {
    vendor.answerNext({ status, body: { code, message: `Not to ${PHONE}` } });
    await sendCode(server, { phone: PHONE });
    expect(await failures(server)).toContainEqual(
      expect.objectContaining({
        recipient: '+49…678',
        cause: `Twilio ${code}: Not to …`,
        retryAt: status < 429 ? null : expect.any(String),
      }),
    );
  }
  await server.passTime(15 * SECOND);
  expect(vendor.received).toHaveLength(8);
});

test('half a set-up is refused at start, with what is missing', () => {
  expect(() => readConfig({ TWILIO_ACCOUNT_SID: 'AC1' })).toThrow('TWILIO_AUTH_TOKEN, TWILIO_FROM must be set');
  expect(() => readConfig({ SMTP_URL: 'smtp://user:12#4@smtp.example.com' })).toThrow(/^SMTP_URL .*percent-encoded/);
  expect(() => readConfig({ ALLOWED_PRIVATE_HOSTS: 'http://erp.lan/' })).toThrow('ALLOWED_PRIVATE_HOSTS must be hosts');
});
