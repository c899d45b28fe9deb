import type { AgentLogin, BodyOf, ReplyOf } from '@field-agent/contract';
import { readAnswers } from '../agents/answers.ts';
import { changeAgent } from '../agents/locks.ts';
import { getAgent, insertAgent } from '../agents/queries.ts';
import type { Transaction } from '../db/database.ts';
import { readAddresses } from '../http/typed-values.ts';
import { invalidField, Refusal } from '../refusal.ts';
import type { Needs } from '../services.ts';
import { auditWithin } from '../staff/audit.ts';
import { redeemCode } from './codes.ts';
import type { Origin } from './known-devices.ts';
import { spend } from './limits.ts';
import { endLogins, issueToken, type NewLogin, startLogin } from './logins.ts';
import { claimTo, withPassword } from './passwords.ts';
import { hashNewPassword } from './secrets.ts';
import type { UserRow } from './tables.ts';
import { changeUser, insertUser } from './users.ts';

type SignInNeeds = Needs<'db' | 'settings' | 'newId' | 'clock'>;

export async function signUp(
  { db, settings, newId }: SignInNeeds,
  form: BodyOf<'POST /auth/signup'>,
  network: string,
): Promise<AgentLogin & NewLogin> {
  const { region, timeZone, signupTemplate } = settings.current;
  const addresses = readAddresses(form, region);
  // An upload needs an account, so photo answers follow as a profile edit.
  const typedFields = signupTemplate.fields.filter((field) => field.type !== 'photo');
  const answers = readAnswers(typedFields, form.templateAnswers ?? {}, region);
  await db.write((tx) => spend(tx, 'signUpsFromNetwork', network));
  const passwordHash = await hashNewPassword('password', form.password);

  return db.write(async (tx) => {
    const id = newId();
    const name = form.name.trim();
    await insertUser(tx, { id, side: 'app', role: 'agent', state: 'pending', name, ...addresses, passwordHash });
    await insertAgent(tx, { id, timeZone, templateId: signupTemplate.id, templateAnswers: JSON.stringify(answers) });
    return startAgentLogin(tx, id, newId());
  });
}

export async function logInAgent(
  needs: SignInNeeds,
  { identifier, password, code }: BodyOf<'POST /auth/login'>,
  origin: Origin,
): Promise<AgentLogin & NewLogin> {
  const claim = await claimTo(needs, 'app', identifier, origin);
  if (code !== undefined) {
    return redeemCode(
      needs,
      { userId: claim.user?.id, guesser: claim.guesser, kind: 'sent', code },
      async (tx, user, { kind }) => {
        // Anybody can sign up with this address, but only its holder gets the code.
        const mayBeSquatted = kind === 'sent' && !user.wasApproved;
        await (mayBeSquatted ? voidPassword(tx, user.id) : voidInvite(tx, user));
        return startAgentLogin(tx, user.id, needs.newId());
      },
    );
  }
  if (password === undefined) throw invalidField('password', 'or code is required');
  const login = await withPassword(needs, claim, password, (tx, { id }) => startAgentLogin(tx, id, needs.newId()));
  if (!login) throw new Refusal('wrong_credentials');
  return login;
}

export async function logInStaff(
  needs: SignInNeeds,
  { identifier, password }: BodyOf<'POST /office/login'>,
  origin: Origin,
): Promise<ReplyOf<'POST /office/login'> & NewLogin> {
  const claim = await claimTo(needs, 'office', identifier, origin);
  const login = await withPassword(needs, claim, password, async (tx, user) => {
    await auditWithin(tx, needs, user, 'POST /office/login', null);
    const tokens = await startLogin(tx, { userId: user.id, loginId: needs.newId() });
    return { ...tokens, mustChangePassword: user.inviteExpiresAt !== null };
  });
  if (!login) throw new Refusal('wrong_credentials');
  return login;
}

/** Ends an agent's open invite, with any login that was made with its password. */
export async function voidInvite(tx: Transaction, { id, inviteExpiresAt }: UserRow): Promise<void> {
  if (inviteExpiresAt !== null) await voidPassword(tx, id);
}

async function voidPassword(tx: Transaction, id: string): Promise<void> {
  await changeUser(tx, id, { passwordHash: null, inviteExpiresAt: null });
  await endLogins(tx, id);
  await changeAgent(tx, id, {});
}

async function startAgentLogin(tx: Transaction, userId: string, loginId: string): Promise<AgentLogin & NewLogin> {
  return {
    ...(await startLogin(tx, { userId, loginId })),
    handInToken: await issueToken(tx, { userId, loginId }, 'hand_in'),
    agent: await getAgent(tx, userId),
  };
}
