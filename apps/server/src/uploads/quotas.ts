import { DAY } from '@field-agent/domain';
import { Refusal } from '../refusal.ts';
import type { Needs } from '../services.ts';

const GIGABYTE = 1e9;
const EACH_DAY = { files: 10_000, bytes: 2 * GIGABYTE };
/** Room for weeks of proof that was still on the phone. */
const AFTER_LEAVING = { files: 2000, bytes: GIGABYTE };
const ALL_UNAPPROVED_BYTES = GIGABYTE;

export async function requireRoom(
  { db, clock, settings }: Needs<'db' | 'clock' | 'settings'>,
  agentId: string,
): Promise<void> {
  const { state, stateSince, wasApproved } = await db.query
    .selectFrom('users')
    .select(['state', 'stateSince', 'wasApproved'])
    .where('id', '=', agentId)
    .executeTakeFirstOrThrow();
  const totals = db.query
    .selectFrom('uploads')
    .select((eb) => [
      eb.fn.countAll<number>().as('files'),
      eb.fn.coalesce(eb.fn.sum<number>('bytes'), eb.lit(0)).as('bytes'),
    ]);
  const own = await totals
    .where('agentId', '=', agentId)
    .where('createdAt', '>=', state === 'approved' ? clock() - DAY : stateSince)
    .executeTakeFirstOrThrow();

  if (wasApproved) {
    const most = state === 'approved' ? EACH_DAY : AFTER_LEAVING;
    if (own.files >= most.files || own.bytes >= most.bytes) throw new Refusal('upload_quota');
    return;
  }

  const photoFields = settings.current.signupTemplate.fields.filter((field) => field.type === 'photo');
  if (state !== 'pending' || own.files >= 10 + 2 * photoFields.length)
    throw new Refusal('upload_quota', 'More photos can be added once the account is approved');
  const waiting = db.query.selectFrom('users').select('id').where('side', '=', 'app').where('state', '=', 'pending');
  const together = await totals.where('agentId', 'in', waiting).executeTakeFirstOrThrow();
  if (together.bytes >= ALL_UNAPPROVED_BYTES)
    throw new Refusal(
      'upload_quota',
      'Too many sign-ups are waiting. Photos can be added once the office has seen to them',
    );
}
