import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { request } from 'node:https';
import { join } from 'node:path';
import { getCACertificates, setDefaultCACertificates } from 'node:tls';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { freePort, ROOT } from '../../../../scripts/programs.ts';
import { fleetAt, PASSWORD } from '../support/fleet.ts';
import { runCommand, watchCommand } from '../support/process.ts';
import { emptyFolder } from '../support/server.ts';
import { givenNodes } from './nodes.ts';

/** Keeps Caddy on loopback, away from certificate authorities and out of the system's trust store. */
const LOCAL_ONLY = `{
  admin off
  default_bind 127.0.0.1
  auto_https disable_redirects
  local_certs
  skip_install_trust
  ocsp_stapling off
}`;

/** The shipped Caddyfile in front of the nodes. Only this process trusts its certificate. */
async function givenCaddy(nodes) {
  const HOME = emptyFolder();
  const DOMAIN = `127.0.0.1:${await freePort()}`;
  const NODES = nodes.map(({ url }) => new URL(url).host).join(' ');
  writeFileSync(join(HOME, 'Caddyfile'), `${LOCAL_ONLY}\nimport "${join(ROOT, 'deploy/Caddyfile')}"\n`);
  const env = { HOME, XDG_DATA_HOME: HOME, DOMAIN, NODES };
  const caddy = watchCommand(spawn(process.env.TEST_CADDY, ['run', '--config', 'Caddyfile'], { cwd: HOME, env }));
  onTestFinished(() => caddy.stop('SIGKILL'));

  await expect.poll(() => caddy.output.stderr).toContain('serving initial configuration');
  const usual = getCACertificates();
  const rootCertificate = join(HOME, 'caddy/pki/authorities/local/root.crt');
  setDefaultCACertificates([readFileSync(rootCertificate)]);
  onTestFinished(() => setDefaultCACertificates(usual));
  const fleet = fleetAt(`https://${DOMAIN}`);
  await expect.poll(() => fleet.stranger.get('/ready')).toMatchObject({ status: 200 });
  return { ...fleet, rootCertificate };
}

/** Linux answers on all of 127.0.0.0/8, so two clients can have addresses of their own. */
async function logInFrom(localAddress, url, form, claimedAddress) {
  const headers = { 'content-type': 'application/json', 'x-forwarded-for': claimedAddress };
  const sending = request(`${url}/auth/login`, { method: 'POST', localAddress, headers }).end(JSON.stringify(form));
  const [response] = await once(sending, 'response');
  return response.resume().statusCode;
}

test('the doctor passes the HTTPS address only with a trusted certificate and a server behind it', async () => {
  const nodes = await givenNodes();
  const { url: PUBLIC_URL, rootCertificate } = await givenCaddy(nodes);
  const doctor = async (env) => (await runCommand({ PUBLIC_URL, ...env }, ['doctor'], emptyFolder()).exited).stdout;
  const trusting = { NODE_EXTRA_CA_CERTS: rootCertificate };

  expect(await doctor(trusting)).toMatch(/^ok +Address .*valid certificate/m);
  expect(await doctor({})).toMatch(/^FIX +Address .*certificate.*PUBLIC_URL/m);
  await Promise.all(nodes.map((node) => node.kill()));
  expect(await doctor(trusting)).toMatch(/^FIX +Address .*PUBLIC_URL/m);
});

test("behind Caddy, the socket, large uploads and clients' addresses work, and so does losing a node", async () => {
  const nodes = await givenNodes();
  const { url, office, givenAgent, givenTask } = await givenCaddy(nodes);
  const agent = await givenAgent();

  const { messages } = await agent.listen();
  const task = await givenTask({ agent });
  await expect.poll(() => JSON.stringify(messages)).toContain(task.id);

  const noise = { type: 'gaussian', mean: 128, sigma: 60 };
  const photo = await sharp({ create: { width: 2000, height: 1500, channels: 3, noise } })
    .jpeg({ quality: 100 })
    .toBuffer();
  expect(photo.length).toBeGreaterThan(3_000_000);
  const stored = await office.get(`/uploads/${await agent.upload(photo)}`);
  expect(await sharp(stored.body).metadata()).toMatchObject({ format: 'jpeg', width: 1600 });

  const form = { identifier: agent.email, password: PASSWORD };
  for (let guess = 0; guess < 10; guess++)
    expect(await logInFrom('127.0.0.2', url, { ...form, password: 'wrong' }, `192.0.2.${guess}`)).toBe(401);
  expect(await logInFrom('127.0.0.2', url, form, '192.0.2.99')).toBe(429);
  expect(await logInFrom('127.0.0.3', url, form, '127.0.0.2')).toBe(200);

  await nodes[0].kill();
  expect(await agent.workUntil(task, 'successful')).toMatchObject({ status: 'successful' });
});
