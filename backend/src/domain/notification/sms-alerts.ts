import {
  dayOf,
  MINUTE_MS,
  periodsAt,
  plus,
  type Instant,
  type NotificationKind,
} from '@school-wallet/contract';
import { sql } from 'kysely';
import { inTransaction, type Context } from '../../platform/context';
import { asJson, lockName } from '../../platform/database/sql';
import { NO_PHONE, SMS_JOB, SMS_LIFE_MS } from './sms-outbox';
import { fitSms } from './sms-text';

export const MAX_ALERTS_A_DAY = 10;

export interface SmsAlert {
  to: { user?: string; guardiansOf?: string };
  kind: NotificationKind | 'band_needs_pin';
  /** The first must make sense alone, to someone who will not open the app. Any others that do not fit are left out. */
  sentences: string[];
  /** At most one of this kind for a ward in a day. The caller must have locked the ward's wallet. */
  onceADay?: boolean;
  expiresAt?: Instant;
}

/** Texts guardians who have alerts turned on, in the caller's transaction. */
export async function queueSmsAlerts(context: Context, ...alerts: SmsAlert[]): Promise<void> {
  if (alerts.length === 0) return;
  const now = context.clock.now();
  const rows = alerts.map(
    ({ to, kind, sentences: [first, ...more], onceADay = false, expiresAt }, position) => ({
      position,
      kind,
      user_id: to.user,
      ward_id: to.guardiansOf,
      once: onceADay,
      sealed_text: context.secrets.seal(fitSms(`School Wallet: ${first}`, more)),
      expires_at: expiresAt ?? plus(now, SMS_LIFE_MS),
    }),
  );
  await sql`
    insert into sms_messages (id, user_id, phone, kind, ward_id, urgent, is_alert, sealed_text, status, detail,
      next_attempt_at, expires_at, created_at)
    select distinct on (users.id, kind, ward_id) gen_random_uuid(), users.id, phone, kind, ward_id, false, true,
      case when phone is not null then sealed_text end, case when phone is null then 'withheld' else 'waiting' end,
      case when phone is null then ${NO_PHONE} end, ${now}::timestamptz, expires_at, ${now}::timestamptz
    from json_to_recordset(${asJson(rows)}) as alert(
      position integer, kind text, user_id uuid, ward_id uuid, once boolean, sealed_text text, expires_at timestamptz)
    join users on users.id = any(
      alert.user_id || array(select guardian_id from guardian_links where student_id = alert.ward_id and active))
    where sms_alerts and closed_at is null and (kind <> 'purchase_over_half_daily' or sms_over_half)
      and not (once and exists (
        select from sms_messages sent where sent.ward_id = alert.ward_id and sent.user_id = users.id
          and sent.kind = alert.kind and sent.status <> 'cancelled' and sent.created_at >= ${periodsAt(now).daily.startsAt}))
    order by users.id, kind, ward_id, position`.execute(context.db);
  context.afterCommit(({ wakeJob }) => wakeJob(SMS_JOB));
}

/**
 * Counts an alert toward its reader's day, or answers false if the day is full. This is done when it is sent rather
 * than when it is queued, so that no sale ever waits for a guardian's count.
 */
export function countAlert(
  outer: Context,
  { id, user_id }: { id: string; user_id: string | null },
): Promise<boolean> {
  return inTransaction(outer, async ({ db, clock }) => {
    await lockName(db, `alerts to ${user_id}`);
    const today = dayOf(clock.now());
    const { rows } = await sql`
      update sms_messages set counted_on = ${today} where id = ${id} and ${MAX_ALERTS_A_DAY} > (
        select count(*) from sms_messages where user_id = ${user_id} and counted_on = ${today} and id <> ${id})
      returning id`.execute(db);
    return rows.length > 0;
  });
}

/** False if the reader has been unlinked, or if the alert was held up and what it says has changed meanwhile. */
export async function isStillDue({ db, clock }: Context, messageId: string): Promise<boolean> {
  const bandIs = (condition: string) =>
    sql`exists (select from wristbands where student_id = ward_id and ${sql.raw(condition)})`;
  const { rows } = await sql`
    select from sms_messages where id = ${messageId} and (ward_id is null or (
      exists (select from guardian_links where guardian_id = user_id and student_id = ward_id and active)
      and (created_at > ${plus(clock.now(), -MINUTE_MS)} or case kind
        when 'extra_requested' then exists (
          select from matters where student_id = ward_id and day = ${dayOf(clock.now())} and not paid
            and asked_at is not null and answer is null)
        when 'low_balance' then exists (
          select from low_balance_alerts join wallets on owner_id = student_id
          where student_id = ward_id and warned_at_credit = credits)
        when 'band_reported_missing' then ${bandIs('reported_missing')}
        when 'band_suspended' then ${bandIs("status = 'suspended'")}
        when 'band_needs_pin' then ${bandIs("pin_hash is null and status <> 'lost'")}
        else true end)))`.execute(db);
  return rows.length > 0;
}
