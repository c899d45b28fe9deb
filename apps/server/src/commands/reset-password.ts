import { normaliseEmail } from '@field-agent/domain';
import { INVITE_DAYS, setInvitePassword } from '../accounts/invites.ts';
import { endLogins } from '../accounts/logins.ts';
import { findUser } from '../accounts/users.ts';
import { checkStoredData, NO_DATA } from '../operations/stored-data.ts';
import { OperatorError } from '../operator-error.ts';
import { openServices } from '../services.ts';
import { auditWithin } from '../staff/audit.ts';
import { listStaff } from '../staff/members.ts';
import { readSettings } from './settings.ts';

const COMMAND_LINE = { id: 'command-line', name: 'Command line' };

export async function run([typed = '', ...rest]: string[]): Promise<void> {
  const email = normaliseEmail(typed);
  if (!email || rest.length > 0) throw new OperatorError('Usage: field-agent reset-password EMAIL');
  const config = readSettings();
  if ((await checkStoredData(config)) === 'none') throw new OperatorError(NO_DATA);
  const services = await openServices(config, { publicUrl: () => '' });
  try {
    const user = await findUser(services.db, 'office', { kind: 'email', value: email });
    if (!user) {
      const known = (await listStaff(services)).map((member) => member.email).join(', ');
      const hint = known ? `The staff are ${known}.` : 'There is no staff here: check DATA_DIR and DATABASE_URL.';
      throw new OperatorError(`No owner or dispatcher has the address ${email}. ${hint}`);
    }
    const { password } = await services.db.write(async (tx) => {
      const invite = await setInvitePassword(tx, user.id);
      await endLogins(tx, user.id);
      await auditWithin(tx, services, COMMAND_LINE, 'POST /auth/password', user.id);
      return invite;
    });
    console.log(
      `Log in as: ${email}\nPassword: ${password}\n\nIt works for ${INVITE_DAYS} days. The console then asks for a new one.`,
    );
  } finally {
    await services.close();
  }
}
