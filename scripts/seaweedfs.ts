import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, openSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { openBucket } from '../apps/server/src/uploads/bucket.ts';
import { atExit, fail, findOrFetch, freePort } from './programs.ts';

const LONGEST_START = 120_000;

/** A throw-away S3 store on loopback, which ends with this process. Gives the server's settings for it. */
export async function startSeaweedFs(): Promise<Record<string, string>> {
  const weed = await findOrFetch('weed', 'seaweedfs');
  const folder = mkdtempSync(join(tmpdir(), 'field-agent-s3-'));
  const [accessKey, secretKey] = ['tests', randomUUID()];
  const identity = { name: 'tests', credentials: [{ accessKey, secretKey }], actions: ['Admin'] };
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));

  const ports: Record<string, number> = {};
  for (const name of ['master', 'volume', 'filer', 's3'].flatMap((part) => [`${part}.port`, `${part}.port.grpc`])) {
    const taken = Object.values(ports);
    do ports[name] = await freePort();
    while (taken.includes(ports[name]));
  }
  const options = {
    ...ports,
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.peers': 'none',
    'master.volumeSizeLimitMB': 200,
    'volume.max': 30,
    'volume.minFreeSpace': '100MiB',
    'filer.localSocket': join(folder, 'filer.sock'),
    s3: true,
    's3.config': join(folder, 's3.json'),
    's3.localSocket': join(folder, 's3.sock'),
    's3.port.iceberg': 0,
  };
  const log = openSync(join(folder, 'log'), 'a');
  const args = Object.entries(options).map(([name, value]) => `-${name}=${value}`);
  const child = spawn(weed, ['server', ...args], {
    cwd: folder,
    env: { HOME: folder, TMPDIR: folder },
    stdio: ['ignore', log, log],
  });
  child.unref();
  atExit(() => {
    child.kill('SIGKILL');
    rmSync(folder, { recursive: true, maxRetries: 3 });
  });

  // SeaweedFS makes the bucket at an administrator's first write.
  const url = `http://127.0.0.1:${ports['s3.port']}/tests`;
  const bucket = openBucket({ url, accessKeyId: accessKey, secretAccessKey: secretKey, region: undefined });
  for (const deadline = Date.now() + LONGEST_START; Date.now() < deadline && child.exitCode === null;) {
    const [{ status }] = await Promise.allSettled([bucket.put('ready', Buffer.from('ready'))]);
    if (status === 'fulfilled') return { S3_URL: url, S3_ACCESS_KEY_ID: accessKey, S3_SECRET_ACCESS_KEY: secretKey };
    await setTimeout(200);
  }
  return fail(`${readFileSync(join(folder, 'log'), 'utf8')}SeaweedFS did not start.`);
}
