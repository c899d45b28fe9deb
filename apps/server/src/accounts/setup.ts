import type { BodyOf } from '@field-agent/contract';
import { requireEmail } from '../http/typed-values.ts';
import { Refusal } from '../refusal.ts';
import type { Needs } from '../services.ts';
import { writeSettings } from '../settings/store.ts';
import { type NewLogin, startLogin } from './logins.ts';
import { hashNewPassword, hashToken, newToken } from './secrets.ts';
import { insertUser } from './users.ts';

/** Whoever can read the server's output may become its owner. Gives nothing once there is one. */
export async function issueSetupToken({ db }: Needs<'db'>): Promise<string | undefined> {
  const owner = await db.query
    .selectFrom('users')
    .select('id')
    .where('side', '=', 'office')
    .where('role', '=', 'owner')
    .limit(1)
    .executeTakeFirst();
  if (owner) return undefined;
  const token = newToken();
  await db.query
    .insertInto('setupTokens')
    .values({ hash: hashToken(token) })
    .execute();
  return token;
}

export async function setUp(
  { db, settings, newId }: Needs<'db' | 'settings' | 'newId'>,
  form: BodyOf<'POST /office/setup'>,
): Promise<NewLogin> {
  const email = requireEmail('email', form.email);
  const link = db.query.selectFrom('setupTokens').select('hash').where('hash', '=', hashToken(form.token));
  // Before the slow hash, which a stranger could otherwise keep busy.
  if (!(await link.executeTakeFirst())) throw new Refusal('setup_link_invalid');
  const passwordHash = await hashNewPassword('password', form.password);

  const tokens = await db.write(async (tx) => {
    const issued = await tx.query.deleteFrom('setupTokens').returning('hash').execute();
    if (!issued.some(({ hash }) => hash === hashToken(form.token))) throw new Refusal('setup_link_invalid');
    const id = newId();
    const name = form.name.trim();
    await insertUser(tx, {
      id,
      side: 'office',
      role: 'owner',
      state: 'approved',
      name,
      email,
      phone: null,
      passwordHash,
    });
    await writeSettings(tx, () => form.business);
    return startLogin(tx, { userId: id, loginId: newId() });
  });
  await settings.reload();
  return tokens;
}
