import { dayOf, type Instant, type Refusal } from '@school-wallet/contract';
import { sql, type Expression } from 'kysely';
import type { TransactionContext } from '../../platform/context';
import { sendAhead } from '../../platform/database/driver';
import { defineRead } from '../../platform/database/reads';
import { asJson } from '../../platform/database/sql';
import type { Placeholder } from '../../platform/database/statements';
import type { Tables } from '../../platform/database/tables';
import { isOpenMatter } from './refusals';

/** What makes refusals and a purchase on the same day one matter. */
export type Wish = Pick<Tables['matters'], 'student_id' | 'merchant_id' | 'amount_minor'>;
type Matter = Omit<Tables['matters'], 'day' | 'asked_at' | 'answered_by' | 'answered_at'>;
type RefusalRecord = Wish & Refusal & Pick<Tables['declines'], 'id' | 'channel'>;

/** Today's unpaid matters of the students whose wallets are locked, as their purchases open and close them. */
export class OpenMatters {
  private readonly changed = new Set<Matter>();
  private readonly refusals: (RefusalRecord & { matter_id: string })[] = [];

  private constructor(private readonly matters: Matter[]) {}

  static read(studentIds: Expression<string[]>, now: Placeholder<Instant>) {
    const query = sql<Matter>`
      select id, student_id, merchant_id, amount_minor, over_limit, times, latest_decline_id, paid, answer
      from matters where student_id = any(${studentIds}) and ${isOpenMatter(now.map(dayOf))}`;
    return defineRead(query, (rows) => new OpenMatters(rows));
  }

  private openFor({ student_id, merchant_id, amount_minor }: Wish): Matter | undefined {
    return this.matters.find(
      (matter) =>
        matter.amount_minor === amount_minor &&
        matter.student_id === student_id &&
        matter.merchant_id === merchant_id &&
        !matter.paid,
    );
  }

  hasApproval(wish: Wish): boolean {
    return this.openFor(wish)?.answer === 'allowed';
  }

  /** Paying closes the matter, however the purchase came to pass, and uses up its approval. */
  notePaid(wish: Wish): void {
    const matter = this.openFor(wish);
    if (!matter) return;
    matter.paid = true;
    this.changed.add(matter);
  }

  noteRefusal(refusal: RefusalRecord): void {
    let matter = this.openFor(refusal);
    if (!matter) {
      matter = {
        ...refusal,
        over_limit: false,
        times: 0,
        latest_decline_id: refusal.id,
        paid: false,
        answer: null,
      };
      this.matters.push(matter);
    }
    matter.over_limit ||= refusal.reason === 'limit_exceeded';
    matter.times += 1;
    matter.latest_decline_id = refusal.id;
    this.changed.add(matter);
    this.refusals.push({ ...refusal, matter_id: matter.id });
  }

  async save({ db }: TransactionContext, now: Instant): Promise<void> {
    if (this.changed.size === 0) return;
    const statement = sql`
      with saved as (
        insert into matters (id, student_id, merchant_id, amount_minor, day, over_limit, times, latest_decline_id, paid)
        select id, student_id, merchant_id, amount_minor, ${dayOf(now)}, over_limit, times, latest_decline_id, paid
        from json_populate_recordset(null::matters, ${asJson([...this.changed])})
        on conflict (id) do update set over_limit = excluded.over_limit, times = excluded.times,
          latest_decline_id = excluded.latest_decline_id, paid = excluded.paid)
      insert into declines (id, matter_id, student_id, merchant_id, channel, amount_minor, reason, message, periods, created_at)
      select id, matter_id, student_id, merchant_id, channel, amount_minor, reason, message, periods, ${now}
      from json_populate_recordset(null::declines, ${asJson(this.refusals)})`;
    await sendAhead(db, statement.compile(db));
  }
}
