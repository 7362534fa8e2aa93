import { DAY_MS, MINUTE_MS, plus, SECOND_MS, type Instant } from '@school-wallet/contract';
import { sql, type Selectable, type Updateable } from 'kysely';
import type { Context } from '../../common/context';
import type { Tables } from '../../infrastructure/database/tables';
import type { Job } from '../../infrastructure/jobs';
import { SMS_JOB } from './sms-outbox';

type Message = Selectable<Tables['sms_messages']>;

const BATCH_SIZE = 10;
/** Longer than a gateway call can take, so only a process that died has its messages picked up again. */
const LEASE_MS = 30 * SECOND_MS;
const KEEP_MS = 90 * DAY_MS;
const WAITING = sql<boolean>`status = 'waiting'`;

function backoffMs({ attempts, urgent }: Message): number {
  return Math.min(2 ** attempts * SECOND_MS, urgent ? 30 * SECOND_MS : 10 * MINUTE_MS);
}

const due = ({ db }: Context, now: Instant) =>
  db.selectFrom('sms_messages').select('id').where(WAITING).where('next_attempt_at', '<=', now);

function claimDue(context: Context): Promise<Message[]> {
  const now = context.clock.now();
  const next = due(context, now)
    .orderBy('urgent', 'desc')
    .orderBy('seq')
    .limit(BATCH_SIZE)
    .forUpdate()
    .skipLocked();
  return context.db
    .updateTable('sms_messages')
    .set({ attempts: sql`attempts + 1`, next_attempt_at: plus(now, LEASE_MS) })
    .where('id', '=', sql<string>`any(array(${next}))`)
    .returningAll()
    .execute();
}

async function attempt(
  { clock, secrets, sms }: Context,
  message: Message,
): Promise<Updateable<Tables['sms_messages']>> {
  // Rounded down: the network must not deliver what has stopped being true.
  const validMinutes = Math.floor((Date.parse(message.expires_at) - Date.parse(clock.now())) / MINUTE_MS);
  const text = message.sealed_text && secrets.unseal(message.sealed_text);
  if (validMinutes < 1 || !text || !message.phone) return { status: 'expired', sealed_text: null };

  const outcome = await sms.send({ id: message.id, to: message.phone, text, validMinutes });
  if (outcome.state === 'retry')
    return { detail: outcome.detail, next_attempt_at: plus(clock.now(), backoffMs(message)) };
  return {
    status: outcome.state,
    sealed_text: null,
    detail: outcome.state === 'sent' ? null : outcome.detail,
  };
}

export const smsJob: Job<Context> = {
  name: SMS_JOB,
  isDue: async (context) => (await due(context, context.clock.now()).limit(1).execute()).length > 0,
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

const REPORTED_STATUS: Record<number, Message['status']> = {
  1: 'delivered',
  2: 'undelivered',
  16: 'refused',
};

export async function recordDeliveryReport({ db }: Context, messageId: string, event: number): Promise<void> {
  const status = REPORTED_STATUS[event];
  if (!status) return;
  // A report can overtake our own note that the message was sent.
  await db
    .updateTable('sms_messages')
    .set({ status, sealed_text: null })
    .where('id', '=', messageId)
    .where('status', 'in', ['waiting', 'sent'])
    .execute();
}

export async function pruneSms({ db, clock }: Context): Promise<void> {
  await db.deleteFrom('sms_messages').where('created_at', '<', plus(clock.now(), -KEEP_MS)).execute();
}
