import type { AgentLogin, BodyOf, Tokens } from '@field-agent/contract';
import { parseIdentifier } from '@field-agent/domain';
import { readAnswers } from '../agents/answers.ts';
import { getAgent, insertAgent } from '../agents/queries.ts';
import type { Transaction } from '../db/database.ts';
import { readEmail, readPhone } from '../http/typed-values.ts';
import { invalidField, Refusal } from '../refusal.ts';
import type { Needs } from '../services.ts';
import { issueToken, startLogin } from './logins.ts';
import { hashNewPassword, isPassword } from './secrets.ts';
import type { UserRow } from './tables.ts';

type SignInNeeds = Needs<'db' | 'settings' | 'newId'>;
type Credentials = BodyOf<'POST /auth/login'>;

export async function signUp(
  { db, settings, newId }: SignInNeeds,
  form: BodyOf<'POST /auth/signup'>,
): Promise<AgentLogin> {
  const { region, timeZone, signupTemplate } = settings.current;
  const email = readEmail('email', form.email);
  const phone = readPhone('phone', form.phone, region);
  if (!email && !phone) throw invalidField('email', 'or phone is required');
  // An upload needs an account, so photo answers follow as a profile edit.
  const typedFields = signupTemplate.fields.filter((field) => field.type !== 'photo');
  const answers = readAnswers(typedFields, form.templateAnswers ?? {}, region);
  const passwordHash = await hashNewPassword('password', form.password);

  return db.write(async (tx) => {
    const id = newId();
    const name = form.name.trim();
    await insertUser(tx, { id, side: 'app', role: 'agent', state: 'pending', name, email, phone, passwordHash });
    await insertAgent(tx, { id, timeZone, templateId: signupTemplate.id, templateAnswers: JSON.stringify(answers) });
    return startAgentLogin(tx, id, newId());
  });
}

export async function logInAgent(needs: SignInNeeds, credentials: Credentials): Promise<AgentLogin> {
  const userId = await checkCredentials(needs, 'app', credentials);
  return needs.db.write((tx) => startAgentLogin(tx, userId, needs.newId()));
}

export async function logInStaff(needs: SignInNeeds, credentials: Credentials): Promise<Tokens> {
  const userId = await checkCredentials(needs, 'office', credentials);
  return needs.db.write((tx) => startLogin(tx, { userId, loginId: needs.newId() }));
}

export async function insertUser(tx: Transaction, user: Omit<UserRow, 'createdAt'>): Promise<void> {
  const inserted = await tx.query
    .insertInto('users')
    .values({ ...user, createdAt: tx.now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!inserted) throw new Refusal('account_exists');
}

async function startAgentLogin(tx: Transaction, userId: string, loginId: string): Promise<AgentLogin> {
  return {
    ...(await startLogin(tx, { userId, loginId })),
    handInToken: await issueToken(tx, { userId, loginId }, 'hand_in'),
    agent: await getAgent(tx, userId),
  };
}

async function checkCredentials(
  { db, settings }: SignInNeeds,
  side: UserRow['side'],
  credentials: Credentials,
): Promise<string> {
  const identifier = parseIdentifier(credentials.identifier, settings.current.region);
  const user =
    identifier &&
    (await db.query
      .selectFrom('users')
      .select(['id', 'passwordHash'])
      .where(identifier.kind, '=', identifier.value)
      .where('side', '=', side)
      .where('state', 'in', ['pending', 'approved'])
      .executeTakeFirst());
  const matches = await isPassword(credentials.password, user?.passwordHash);
  if (!user || !matches) throw new Refusal('wrong_credentials');
  return user.id;
}
