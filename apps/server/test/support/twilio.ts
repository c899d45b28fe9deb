import assert from 'node:assert/strict';
import { startStandIn } from './inbox.ts';

const ACCOUNT = { TWILIO_ACCOUNT_SID: 'ACsample', TWILIO_AUTH_TOKEN: 'sample-auth-token', TWILIO_FROM: '+15005550006' };

/** Stands in for Twilio's Messages API. */
export async function startTwilio() {
  const standIn = await startStandIn(({ method, url, headers }, body) => {
    assert.equal(`${method} ${url}`, 'POST /2010-04-01/Accounts/ACsample/Messages.json');
    assert.equal(headers.authorization, `Basic ${Buffer.from('ACsample:sample-auth-token').toString('base64')}`);
    assert.match(headers['content-type'], /^application\/x-www-form-urlencoded/);
    const { To, From, MessagingServiceSid, Body, ValidityPeriod } = Object.fromEntries(
      new URLSearchParams(body.toString()),
    );
    assert.match(To, /^\+\d+$/);
    assert.ok(Boolean(From) !== Boolean(MessagingServiceSid));
    assert.ok(Body.length > 0 && Body.length <= 1600);
    const validFor = Number(ValidityPeriod);
    assert.ok(Number.isInteger(validFor) && validFor >= 1 && validFor <= 36_000);
    return {
      message: { to: To, from: From, service: MessagingServiceSid, text: Body, validFor },
      reply: { status: 201, body: { sid: 'SMsample', status: 'queued' } },
    };
  });
  return { ...standIn, env: { ...ACCOUNT, TWILIO_URL: standIn.url } };
}
