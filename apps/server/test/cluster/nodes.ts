import { onTestFinished } from 'vitest';
import { startLogin } from '../../src/accounts/logins.ts';
import { insertUser } from '../../src/accounts/users.ts';
import { insertAgent } from '../../src/agents/queries.ts';
import { readConfig } from '../../src/config.ts';
import { openServices } from '../../src/services.ts';
import { fleetAt } from '../support/fleet.ts';
import { runCommand } from '../support/process.ts';
import { emptyFolder, emptyInstallation } from '../support/server.ts';

/** The real command three times, started at once on one empty database and bucket. They share no folder. */
export async function givenNodes(settings = {}) {
  const env = { ...(await emptyInstallation()), ...settings };
  return Promise.all([1, 2, 3].map(() => startNode({ ...env, DATA_DIR: emptyFolder() })));
}

async function startNode(env) {
  const command = runCommand(env);
  const kill = () => command.stop('SIGKILL');
  onTestFinished(kill);
  return { ...fleetAt((await command.serving()).url), env, kill };
}

/** Logins of approved agents, written straight to the database, because each sign-up hashes a password. */
export async function givenLogins(env, count, clock = Date.now) {
  const { db, newId, close } = await openServices(readConfig(env), { clock, publicUrl: () => '' });
  async function addAgent(tx) {
    const id = newId();
    const agent = { id, name: 'Sample Rider', email: `${id}@example.com` };
    await insertUser(tx, { ...agent, side: 'app', role: 'agent', state: 'approved', phone: null, passwordHash: null });
    await insertAgent(tx, { id, timeZone: 'UTC', templateId: null, templateAnswers: '{}' });
    return { agent, ...(await startLogin(tx, { userId: id, loginId: newId() })) };
  }
  return db.write((tx) => Array.fromAsync({ length: count }, () => addAgent(tx))).finally(close);
}
