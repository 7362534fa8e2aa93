import { DAY_MS, MINUTE_MS, plus, SECOND_MS } from '@school-wallet/contract';
import { sql, type Selectable, type Updateable } from 'kysely';
import type { Context } from '../../platform/context';
import type { Tables } from '../../platform/database/tables';
import type { Job } from '../../platform/jobs';
import { countAlert, isStillDue, MAX_ALERTS_A_DAY } from './sms-alerts';
import { SMS_JOB } from './sms-outbox';

const MESSAGE_COLUMNS = [
  'id',
  'user_id',
  'phone',
  'sealed_text',
  'urgent',
  'is_alert',
  'attempts',
  'hand_overs',
  'expires_at',
] as const;
type Message = Pick<Selectable<Tables['sms_messages']>, (typeof MESSAGE_COLUMNS)[number]>;

const BATCH_SIZE = 10;
/** Each time that the gateway's reply is lost, the message may have gone out. */
const MAX_HAND_OVERS = 3;
/** A message being sent is left alone for this long. Only if its process has died is it picked up again. */
const LEASE_MS = 30 * SECOND_MS;
const KEEP_MS = 90 * DAY_MS;
const WAITING = sql<boolean>`status = 'waiting'`;

function backoffMs({ attempts, urgent }: Message): number {
  return Math.min(2 ** attempts * SECOND_MS, urgent ? 30 * SECOND_MS : 10 * MINUTE_MS);
}

function claimDue(context: Context): Promise<Message[]> {
  const now = context.clock.now();
  const next = context.db
    .selectFrom('sms_messages')
    .select('id')
    .where(WAITING)
    .where('next_attempt_at', '<=', now)
    .orderBy('urgent', 'desc')
    .orderBy('seq')
    .limit(BATCH_SIZE)
    .forUpdate()
    .skipLocked();
  // The hand-over is counted first, in case this process dies during it.
  return context.db
    .updateTable('sms_messages')
    .set({
      attempts: sql`attempts + 1`,
      hand_overs: sql`hand_overs + 1`,
      next_attempt_at: plus(now, LEASE_MS),
    })
    .where('id', '=', sql<string>`any(array(${next}))`)
    .returning(MESSAGE_COLUMNS)
    .execute();
}

async function attempt(context: Context, message: Message): Promise<Updateable<Tables['sms_messages']>> {
  const { clock, secrets, sms } = context;
  // Rounded down, so that the network gives up before the message has expired.
  const validMinutes = Math.floor((Date.parse(message.expires_at) - Date.parse(clock.now())) / MINUTE_MS);
  const text = message.sealed_text && secrets.unseal(message.sealed_text);
  if (validMinutes < 1 || !text || !message.phone || message.hand_overs > MAX_HAND_OVERS)
    return { status: message.hand_overs > 1 ? 'unconfirmed' : 'expired', sealed_text: null };
  if (message.is_alert && !(await isStillDue(context, message.id)))
    return { status: 'cancelled', sealed_text: null };
  if (message.is_alert && !(await countAlert(context, message)))
    return {
      status: 'withheld',
      sealed_text: null,
      detail: `${MAX_ALERTS_A_DAY} alerts were already sent today.`,
    };

  const outcome = await sms.send({ id: message.id, to: message.phone, text, validMinutes });
  if (outcome.state === 'retry' || outcome.state === 'unknown') {
    const surelyNotTaken = outcome.state === 'retry';
    return {
      detail: outcome.detail,
      hand_overs: message.hand_overs - (surelyNotTaken ? 1 : 0),
      // If the message was taken after all, this leaves time for its delivery report, which stops a second copy.
      next_attempt_at: plus(clock.now(), Math.max(backoffMs(message), surelyNotTaken ? 0 : LEASE_MS)),
    };
  }
  return {
    status: outcome.state,
    sealed_text: null,
    detail: outcome.state === 'sent' ? null : outcome.detail,
  };
}

export const smsJob: Job = {
  name: SMS_JOB,
  async run(context) {
    for (let batch = await claimDue(context); batch.length > 0; batch = await claimDue(context)) {
      await Promise.all(
        batch.map(async (message) => {
          const result = await attempt(context, message);
          await context.db
            .updateTable('sms_messages')
            .set(result)
            .where('id', '=', message.id)
            .where(WAITING)
            .execute();
        }),
      );
    }
  },
};

/** An event is a sum of these. An expired message is reported as 34: expired, and not delivered. */
const REPORTS = [
  [1, 'delivered'],
  [32, 'expired'],
  [2, 'undelivered'],
  [16, 'refused'],
] as const;

export async function recordDeliveryReport({ db }: Context, messageId: string, event: number): Promise<void> {
  const [, status] = REPORTS.find(([bit]) => event & bit) ?? [];
  if (!status) return;
  // A report can arrive before we have marked the message as sent, so a waiting one is updated too.
  await db
    .updateTable('sms_messages')
    .set({ status, sealed_text: null })
    .where('id', '=', messageId)
    .where('status', 'in', ['waiting', 'sent', 'unconfirmed'])
    .execute();
}

export async function pruneSms({ db, clock }: Context): Promise<void> {
  await db.deleteFrom('sms_messages').where('created_at', '<', plus(clock.now(), -KEEP_MS)).execute();
}
