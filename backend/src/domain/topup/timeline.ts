import { formatMoney } from '@school-wallet/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import type { PaymentStatus } from '../../platform/momo/provider';

export function describeAnswer(answer: PaymentStatus, askedMinor = 0): string {
  switch (answer.state) {
    case 'success': {
      const { uncreditable, amountMinor = askedMinor } = answer;
      return uncreditable || amountMinor !== askedMinor
        ? `The network reports another payment: ${uncreditable ?? formatMoney(amountMinor)}`
        : 'The network says paid';
    }
    case 'failed':
      return `The network says failed: ${answer.detail}`;
    case 'unknown':
      return `No usable answer from the network: ${answer.detail}`;
    case 'not_found':
      return 'The network has no such request';
    case 'pending':
      return 'The network says pending';
  }
}

export async function addToTimeline(
  { db, clock }: Context,
  topUpId: string,
  description: string,
): Promise<void> {
  const now = clock.now();
  await db
    .insertInto('topup_events')
    .values({
      topup_id: topUpId,
      description: description.replaceAll('\0', '').slice(0, 300),
      first_at: now,
      last_at: now,
    })
    .onConflict((conflict) =>
      conflict
        .columns(['topup_id', 'description'])
        .doUpdateSet({ times: sql`topup_events.times + 1`, last_at: now }),
    )
    .execute();
}
