import {
  daysMoneyLasts,
  DEFAULT_LOW_BALANCE_MINOR,
  describeDaysLeft,
  formatMoney,
  type Instant,
} from '@school-wallet/contract';
import { sql } from 'kysely';
import type { TransactionContext } from '../../platform/context';
import { defineStatement, type Placeholder } from '../../platform/database/statements';
import type { Notice } from '../notification/notify';
import type { SmsAlert } from '../notification/sms-alerts';
import { smsName } from '../notification/sms-text';
import { recordChanges, type Guardian } from './changes';
import { spentByDay } from './spend-rows';
import { lockStanding, type Standing } from './standing';

export async function saveThreshold(
  context: TransactionContext,
  guardian: Guardian,
  wardId: string,
  threshold_minor: number | null,
) {
  const { standing } = await lockStanding(context, guardian, wardId);
  const from_minor = standing.lowBalance.thresholdMinor;
  if (threshold_minor !== from_minor) {
    const row = { threshold_minor, warned_at_credit: null };
    await context.db
      .insertInto('low_balance_alerts')
      .values({ student_id: standing.id, ...row })
      .onConflict((conflict) => conflict.column('student_id').doUpdateSet(row))
      .execute();
    await recordChanges(context, guardian, standing, [
      { kind: 'low_balance', from_minor, to_minor: threshold_minor },
    ]);
  }
  return { threshold_minor };
}

/** For a student who has just paid. Guardians are warned once, until money comes in or the threshold changes. */
export const needsWarning = ({ wallet, lowBalance }: Standing) =>
  !lowBalance.warned && wallet.balance_minor < (lowBalance.thresholdMinor ?? 0);

const notingWarnings = defineStatement(
  (input: Placeholder<{ studentIds: string[]; now: Instant }>) => sql<{
    id: string;
    full_name: string;
    balance_minor: number;
    spent: number[];
  }>`
    with noted as (
      insert into low_balance_alerts (student_id, threshold_minor, warned_at_credit)
      select owner_id, ${DEFAULT_LOW_BALANCE_MINOR}, credits from wallets where owner_id = any(${input.get('studentIds')})
      on conflict (student_id) do update set warned_at_credit = excluded.warned_at_credit)
    select users.id, full_name, balance_minor, ${spentByDay(input.get('now'))} as spent
    from users join wallets on owner_id = users.id where users.id = any(${input.get('studentIds')})`,
);

/** Notes that these students' guardians are being warned, and answers what to tell them. Call it after the debit. */
export async function lowBalanceWarnings(
  { db }: TransactionContext,
  studentIds: string[],
  now: Instant,
): Promise<(Notice & SmsAlert)[]> {
  if (studentIds.length === 0) return [];
  const { rows } = await db.executeQuery(notingWarnings({ studentIds, now }));
  return rows.map(({ id, full_name, balance_minor, spent }) => {
    const days = balance_minor === 0 ? null : daysMoneyLasts(balance_minor, spent);
    const left = balance_minor === 0 ? 'no money left' : `${formatMoney(balance_minor)} left`;
    const lasts = days === null ? [] : [`At the usual rate that lasts ${describeDaysLeft(days)}.`];
    return {
      to: { guardiansOf: id },
      kind: 'low_balance',
      title: `${full_name}'s balance is low`,
      body: [`The wallet has ${left}.`, ...lasts].join(' '),
      subject: { ward_id: id },
      onceADay: true,
      sentences: [`${smsName(full_name)} has ${left}.`, ...lasts, 'Top up the wallet or send lunch money.'],
    };
  });
}
