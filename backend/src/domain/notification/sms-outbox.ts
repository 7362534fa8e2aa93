import { randomUUID } from 'node:crypto';
import { HOUR_MS, plus, type Instant } from '@school-wallet/contract';
import type { Context } from '../../platform/context';
import { toSmsText } from './sms-text';

export const SMS_JOB = 'send-sms';
export const SMS_LIFE_MS = 12 * HOUR_MS;
export const NO_PHONE = 'The account has no phone number.';

export interface SmsDraft {
  userId: string | null;
  phone: string | null;
  /** What staff see in place of the text. */
  kind: string;
  text: string;
  /** Goes ahead of other messages. */
  urgent?: boolean;
  expiresAt?: Instant;
  /** Why it is recorded but not sent. */
  withheld?: string;
}

function toRow({ clock, secrets }: Context, draft: SmsDraft) {
  const now = clock.now();
  const withheld = draft.phone === null ? NO_PHONE : draft.withheld;
  const sealed = secrets.seal(toSmsText(draft.text));
  return {
    id: randomUUID(),
    user_id: draft.userId,
    phone: draft.phone,
    kind: draft.kind,
    urgent: draft.urgent ?? false,
    sealed_text: withheld ? null : sealed,
    status: withheld ? 'withheld' : 'waiting',
    detail: withheld ?? null,
    next_attempt_at: now,
    expires_at: draft.expiresAt ?? plus(now, SMS_LIFE_MS),
    created_at: now,
  } as const;
}

/** Stores messages, encrypted, in the caller's transaction, and answers their ids. A job sends them. */
export async function queueSms(context: Context, ...drafts: SmsDraft[]): Promise<string[]> {
  const rows = drafts.map((draft) => toRow(context, draft));
  await context.db.insertInto('sms_messages').values(rows).execute();
  context.afterCommit(({ wakeJob }) => wakeJob(SMS_JOB));
  return rows.map(({ id }) => id);
}

/** Drops a user's waiting messages of one kind, or else all but the warning that their number was changed. */
export async function cancelWaitingSms({ db }: Context, userId: string, kind?: string): Promise<void> {
  const all = db
    .updateTable('sms_messages')
    .set({ status: 'cancelled', sealed_text: null })
    .where('user_id', '=', userId)
    .where('status', '=', 'waiting');
  await (kind ? all.where('kind', '=', kind) : all.where('kind', '<>', 'phone_changed')).execute();
}
