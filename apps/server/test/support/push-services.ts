// Stand-ins for APNs, FCM and a browser's push service. Each checks a request as its vendor documents it.
import assert from 'node:assert/strict';
import { createECDH, createPublicKey, generateKeyPairSync, randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer as createHttp2Server } from 'node:http2';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import ece from 'http_ece';
import { compactVerify } from 'jose';
import { onTestFinished } from 'vitest';
import { startStandIn } from './inbox.ts';

const LARGEST_PAYLOAD = 4096;
const APPLE_KEYS = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const GOOGLE_KEYS = generateKeyPairSync('rsa', { modulusLength: 2048 });

const pem = ({ privateKey }) => privateKey.export({ type: 'pkcs8', format: 'pem' });

function givenFile(content) {
  const folder = mkdtempSync(join(tmpdir(), 'field-agent-key-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'key'), content);
  return join(folder, 'key');
}

async function givenStandIn(read, create) {
  const standIn = await startStandIn(read, create);
  onTestFinished(() => standIn.stop());
  return standIn;
}

async function verified(jwt, key, algorithm) {
  const { payload, protectedHeader } = await compactVerify(jwt, key, { algorithms: [algorithm] });
  return { ...JSON.parse(Buffer.from(payload).toString()), kid: protectedHeader.kid };
}

export async function givenApns() {
  const standIn = await givenStandIn(async ({ method, url, headers }, body) => {
    assert.equal(method, 'POST');
    const { iss, kid, iat } = await verified(
      /^bearer (.+)/.exec(headers.authorization)[1],
      APPLE_KEYS.publicKey,
      'ES256',
    );
    assert.deepEqual([iss, kid], ['SAMPLETEAM', 'SAMPLEKEY1']);
    assert.deepEqual(
      [headers['apns-topic'], headers['apns-push-type'], headers['apns-priority']],
      ['com.example.fieldagent', 'alert', '10'],
    );
    assert.ok(headers['apns-collapse-id'].length <= 64 && body.length <= LARGEST_PAYLOAD);
    const message = {
      token: /^\/3\/device\/(\w+)$/.exec(url)[1],
      issuedAt: iat,
      expiration: Number(headers['apns-expiration']),
      collapseId: headers['apns-collapse-id'],
      payload: JSON.parse(body),
    };
    return { message, reply: { status: 200 } };
  }, createHttp2Server);

  const env = {
    APNS_URL: standIn.url,
    APNS_KEY_FILE: givenFile(pem(APPLE_KEYS)),
    APNS_KEY_ID: 'SAMPLEKEY1',
    APNS_TEAM_ID: 'SAMPLETEAM',
    APNS_BUNDLE_ID: 'com.example.fieldagent',
  };
  return { ...standIn, env, registration: { platform: 'ios', token: 'ab'.repeat(32) } };
}

export async function givenFcm() {
  let grants = 0;

  async function grant(form) {
    assert.equal(form.get('grant_type'), 'urn:ietf:params:oauth:grant-type:jwt-bearer');
    const { iss, aud, scope, iat, exp } = await verified(form.get('assertion'), GOOGLE_KEYS.publicKey, 'RS256');
    assert.deepEqual(
      [iss, aud, scope],
      [account.client_email, account.token_uri, 'https://www.googleapis.com/auth/firebase.messaging'],
    );
    assert.ok(exp > iat && exp - iat <= 3600);
    return { status: 200, body: { access_token: `grant-${++grants}`, expires_in: 3599, token_type: 'Bearer' } };
  }

  const standIn = await givenStandIn(async ({ method, url, headers }, body) => {
    if (url === '/token') return { reply: await grant(new URLSearchParams(body.toString())) };
    assert.equal(`${method} ${url}`, 'POST /v1/projects/sample-project/messages:send');
    assert.equal(headers.authorization, `Bearer grant-${grants}`);
    assert.ok(body.length <= LARGEST_PAYLOAD);
    const { message } = JSON.parse(body);
    assert.match(message.android.ttl, /^\d+s$/);
    for (const [key, value] of Object.entries(message.data)) {
      assert.doesNotMatch(key, /^(from$|body$|message_type$|notification$|gcm|google)/);
      assert.equal(typeof value, 'string');
    }
    return { message, reply: { status: 200, body: { name: 'projects/sample-project/messages/1' } } };
  });

  const account = {
    project_id: 'sample-project',
    client_email: 'push@example.com',
    private_key: pem(GOOGLE_KEYS),
    token_uri: `${standIn.url}/token`,
  };
  const env = { FCM_URL: standIn.url, FCM_SERVICE_ACCOUNT_FILE: givenFile(JSON.stringify(account)) };
  return { ...standIn, env, grants: () => grants, registration: { platform: 'android', token: 'sample:fcm-token' } };
}

export async function givenWebPush() {
  const browserKeys = createECDH('prime256v1');
  const keys = { p256dh: browserKeys.generateKeys('base64url'), auth: randomBytes(16).toString('base64url') };

  const standIn = await givenStandIn(async ({ method, url, headers }, body) => {
    assert.equal(`${method} ${url}`, 'POST /sample-subscription');
    const [, jwt, serverKey] = /^vapid t=(.+), k=(.+)$/.exec(headers.authorization);
    const point = Buffer.from(serverKey, 'base64url');
    const key = { kty: 'EC', crv: 'P-256', x: point.toString('base64url', 1, 33), y: point.toString('base64url', 33) };
    const { aud, sub, exp } = await verified(jwt, createPublicKey({ key, format: 'jwk' }), 'ES256');
    assert.equal(aud, standIn.url);
    assert.match(sub, /^(mailto|https):/);
    assert.ok(exp > Date.now() / 1000 && exp <= Date.now() / 1000 + 86_400);
    assert.equal(headers['content-encoding'], 'aes128gcm');
    assert.ok(Number(headers.ttl) > 0);
    assert.ok(body.length <= LARGEST_PAYLOAD);
    const payload = JSON.parse(
      ece.decrypt(body, { version: 'aes128gcm', privateKey: browserKeys, authSecret: keys.auth }),
    );
    return {
      message: { serverKey, jwt, topic: headers.topic, ttl: Number(headers.ttl), urgency: headers.urgency, payload },
      reply: { status: 201 },
    };
  });

  const subscription = { endpoint: `${standIn.url}/sample-subscription`, expirationTime: null, keys };
  const env = { ALLOWED_PRIVATE_HOSTS: new URL(standIn.url).host };
  return { ...standIn, env, subscription, registration: { platform: 'web', token: JSON.stringify(subscription) } };
}
