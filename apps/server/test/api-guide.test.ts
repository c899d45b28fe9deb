import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { OFFICE_API_KEY, sampleImage } from './support/fleet.ts';
import { givenServer } from './support/server.ts';

test("the API guide's commands lead from a key to a delivered task", async () => {
  const { url, env } = await givenServer();
  const guide = readFileSync(new URL('../../../docs/api.md', import.meta.url), 'utf8');
  const script = [...guide.matchAll(/```sh\n(.*?)```/gs)].map(([, commands]) => commands).join('');
  await sampleImage().toFile(join(env.DATA_DIR, 'door.jpg'));

  const { stdout } = await promisify(execFile)('bash', ['-eo', 'pipefail', '-c', script], {
    cwd: env.DATA_DIR,
    env: { PATH: process.env.PATH, URL: url, KEY: OFFICE_API_KEY },
  });

  expect(stdout).toMatch(/successful\n$/);
  expect((await sharp(readFileSync(join(env.DATA_DIR, 'proof.jpg'))).metadata()).format).toBe('jpeg');
});
