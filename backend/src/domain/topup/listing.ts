import {
  DAY_MS,
  plus,
  type Page,
  type ParsedInputOf,
  type TopUp,
  type topUpApi,
} from '@school-wallet/contract';
import { sql } from 'kysely';
import { shareRead } from '../../platform/batcher';
import type { Context } from '../../platform/context';
import { defineStatement, type Placeholder } from '../../platform/database/statements';
import { mapPage, pageBySeq, wholeList } from '../../platform/paging';
import { topUpsOf, toTopUp } from './records';
import { FOLLOW_UP_MS } from './schedule';

type Filter = ParsedInputOf<typeof topUpApi.list>['query'];

/** A failure that nobody has dismissed stops being news after this long. */
const FAILURE_SHOWN_MS = 7 * DAY_MS;

const UNDISMISSED = sql<boolean>`status <> 'success' and not dismissed`;

const payersWithUndismissed = defineStatement(
  (payerIds: Placeholder<string[]>) => sql<{ payer_id: string }>`
    select distinct payer_id from topups where payer_id = any(${payerIds}) and ${UNDISMISSED}`,
);

/** Answers a function that lists a payer's top-ups. */
export function createTopUpListing(context: Context) {
  // Every Home asks for the undismissed ones, and most payers have none.
  const hasUndismissed = shareRead(async (payerIds) => {
    const { rows } = await context.db.executeQuery(payersWithUndismissed(payerIds));
    return payerIds.map((id) => rows.some(({ payer_id }) => payer_id === id));
  });

  return async (payerId: string, { open, undismissed, cursor }: Filter): Promise<Page<TopUp>> => {
    const onlyNews = open || undismissed;
    if (onlyNews && cursor === undefined && !(await hasUndismissed(payerId))) return wholeList([]);

    const now = context.clock.now();
    let wanted = topUpsOf(context, payerId);
    if (onlyNews) {
      wanted = wanted.where(sql<boolean>`${UNDISMISSED}
        and (status <> 'failed' or left_to_staff or updated_at > ${plus(now, -FAILURE_SHOWN_MS)})`);
    }
    if (open)
      wanted = wanted.where('status', '<>', 'failed').where('created_at', '>', plus(now, -FOLLOW_UP_MS));
    return mapPage(await pageBySeq(wanted, 'topups', cursor), (row) => toTopUp(row, now));
  };
}
