import { describeWait, shortName } from '@school-wallet/contract';
import type { TransactionContext } from '../../../platform/context';
import { ApiError } from '../../../platform/errors';
import { queueSms } from '../../notification/sms-outbox';
import { SMS_LENGTH, smsName } from '../../notification/sms-text';
import { idTextWaitsOf, withSend } from './caps';
import { lockCounts, saveRecovery } from './records';

const MOST_MESSAGES = 3;
/** More than three messages can hold, however short the names. */
const MOST_ACCOUNTS = 40;
const LEFT_OUT = ' Ask the school for the rest.';

/** No name or ID is ever cut off. With no accounts there is still one message, so that the work is the same. */
function messagesFor(accounts: { full_name: string; account_id: string }[]): string[] {
  const names = accounts.map(({ full_name }) => full_name);
  const lines = accounts.map(
    ({ full_name, account_id }) => ` ${smsName(shortName(full_name, names))}: ${account_id}.`,
  );
  const messages: string[] = [];
  do {
    let text = `School Wallet account ${accounts.length === 1 ? 'ID' : 'IDs'}.`;
    const overflows = messages.length === MOST_MESSAGES - 1 && (text + lines.join('')).length > SMS_LENGTH;
    const ending = overflows ? LEFT_OUT : '';
    while (lines[0] && (text + lines[0] + ending).length <= SMS_LENGTH) text += lines.shift();
    messages.push(text + ending);
  } while (lines.length > 0 && messages.length < MOST_MESSAGES);
  return messages;
}

/** Texts a phone the IDs of its guardians or, if it has none, of its students. Any number gets the same answer. */
export async function textAccountIds(context: TransactionContext, phone: string) {
  const counts = await lockCounts(context, context.secrets.digest('account IDs', phone));
  const { gap, sendCap } = idTextWaitsOf(counts.state, counts.now);
  if (sendCap > 0) {
    const wait = Math.max(gap, sendCap);
    const message = `IDs were asked for three times for this number. Look for an earlier SMS, try again in ${describeWait(wait)}, or ask your school.`;
    throw new ApiError('too_many_codes', message, { retry_after_s: wait });
  }
  if (gap > 0)
    throw new ApiError('too_soon', 'IDs were asked for a moment ago for this number.', {
      retry_after_s: gap,
    });
  const state = withSend(counts.state, counts.now);
  await saveRecovery(context, counts, state);

  const guardiansFirst = await context.db
    .selectFrom('users')
    .select(['id', 'role', 'full_name', 'account_id'])
    .where('phone', '=', phone)
    .where('closed_at', 'is', null)
    .orderBy('role')
    .orderBy('full_name')
    .limit(MOST_ACCOUNTS)
    .execute();
  const [first] = guardiansFirst;
  const to = { userId: first?.id ?? null, phone: first ? phone : null, kind: 'account_ids', urgent: true };
  const texts = messagesFor(guardiansFirst.filter(({ role }) => role === first?.role));
  await queueSms(context, ...texts.map((text) => ({ ...to, text })));
  return { resend_in_s: idTextWaitsOf(state, counts.now).gap };
}
