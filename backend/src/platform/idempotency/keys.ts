import { DAY_MS, ERRORS, plus } from '@school-wallet/contract';
import { sql, type Insertable, type Selectable } from 'kysely';
import { inTransaction, type Context, type TransactionContext } from '../context';
import { defineRead, readTogether, type Read } from '../database/reads';
import { defineRows } from '../database/sql';
import type { Tables } from '../database/tables';
import { ApiError } from '../errors';
import { Answer, errorAnswer, type Presenter } from '../http/answer';

const KEEP_MS = 7 * DAY_MS;

type KeyRow = Tables['idempotency_keys'];

const KEYS = defineRows({ caller: 'text', key: 'text' });
const ANSWERS = defineRows({
  caller: 'text',
  key: 'text',
  fingerprint: 'text',
  outline: 'text',
  status: 'smallint',
  body: 'text',
  prune_at: 'timestamptz',
});

/** A request's claim on an Idempotency-Key. */
export interface Claim {
  caller: string;
  key: string;
  /** A keyed hash of what was asked. */
  fingerprint: string;
  /** For a payment, a plain hash of what was asked without its PIN. It outlives a new secret. */
  outline: string | null;
  movesMoney: boolean;
  /** The answer may hold a password or key, so it is stored encrypted. */
  sealed: boolean;
  /** Turns the result into the answer that is stored. */
  present: Presenter;
}

/** What a repeated request gets. Services pass it back to their route without looking inside. */
export type Repeat = Answer;

export interface StoredAnswer {
  fingerprint: string | null;
  outline: string | null;
  answer: Answer;
}

export const claimId = (claim: Pick<Claim, 'caller' | 'key'>) => `${claim.caller} ${claim.key}`;

/** The first answer, or `key_reused` if this request asks for something else. */
export function replay(stored: StoredAnswer, claim: Claim): Repeat {
  const same =
    (stored.fingerprint === null || stored.fingerprint === claim.fingerprint) &&
    (stored.outline === null || stored.outline === claim.outline);
  return same ? stored.answer : errorAnswer(new ApiError('key_reused'));
}

/** The answers already stored under these keys, by `claimId`. */
export function storedAnswers(
  { secrets }: Context,
  claims: readonly Pick<Claim, 'caller' | 'key'>[],
): Read<Map<string, StoredAnswer>> {
  const query = sql<Omit<Selectable<KeyRow>, 'prune_at'>>`
    select caller, key, fingerprint, outline, sealed, status, body
    from ${KEYS.of(claims.map(({ caller, key }) => ({ caller, key })))},
    lateral (
      select fingerprint, outline, sealed, status, body from idempotency_keys
      where caller = given.caller and key = given.key limit 1) as stored`;
  return defineRead(
    query,
    (rows) =>
      new Map(
        rows.map((row) => {
          const text = row.sealed && row.body !== null ? secrets.unseal(row.body) : row.body;
          return [claimId(row), { ...row, answer: new Answer(row.status, text) }];
        }),
      ),
  );
}

async function findAnswer(context: Context, claim: Pick<Claim, 'caller' | 'key'>) {
  const [stored] = await readTogether(context.db, storedAnswers(context, [claim]));
  return stored.get(claimId(claim));
}

export async function findReplay(context: Context, claim: Claim): Promise<Repeat | undefined> {
  const stored = await findAnswer(context, claim);
  return stored && replay(stored, claim);
}

function toRow({ clock, secrets }: Context, claim: Claim, { status, text }: Answer) {
  return {
    caller: claim.caller,
    key: claim.key,
    fingerprint: claim.fingerprint,
    outline: claim.outline,
    sealed: claim.sealed,
    status,
    body: claim.sealed && text !== null ? secrets.seal(text) : text,
    prune_at: claim.movesMoney && status < 300 ? null : plus(clock.now(), KEEP_MS),
  };
}

/**
 * A statement for `Ledger.post`. If another transaction has stored one of these keys meanwhile, it fails,
 * which undoes the payments.
 */
export function storingAnswers(context: Context, answered: readonly { claim: Claim; answer: Answer }[]) {
  const rows = answered.map(({ claim, answer }) => toRow(context, claim, answer));
  return sql`insert into idempotency_keys (${ANSWERS.names}) select ${ANSWERS.names} from ${ANSWERS.of(rows)}`;
}

/**
 * Answers false if the key is taken. If another transaction is taking it just now, this waits for that one to
 * end.
 */
async function takeKey({ db }: Context, row: Insertable<KeyRow>): Promise<boolean> {
  const taken = await db
    .insertInto('idempotency_keys')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .returning('key')
    .executeTakeFirst();
  return taken !== undefined;
}

/** A refusal such as "locked" or "too soon" may not hold the next time, so it is not a key's final answer. */
const isTemporary = ({ code }: ApiError) => ERRORS[code].status > 422;

/**
 * Runs `work` in a transaction, at most once per key, and stores its result as the key's answer. If `work` throws
 * a refusal, its writes are undone. If it returns one, they are kept: that is how a wrong guess stays counted.
 */
export function runOnce<Result>(
  context: Context,
  claim: Claim | undefined,
  work: (context: TransactionContext) => Promise<Result | ApiError>,
): Promise<Result | ApiError | Repeat> {
  return inTransaction(context, async (inside) => {
    if (!claim) return work(inside);
    // The row holds the key while the work runs. Nobody else sees it before it has the real answer.
    if (!(await takeKey(inside, toRow(inside, claim, new Answer(204, null))))) {
      return (await findReplay(inside, claim)) ?? new ApiError('unavailable');
    }
    await sql`savepoint attempt`.execute(inside.db);
    const result = await work(inside).catch(async (error: unknown) => {
      if (!(error instanceof ApiError)) throw error;
      await sql`rollback to savepoint attempt`.execute(inside.db);
      return error;
    });
    const thisKey = sql<boolean>`caller = ${claim.caller} and key = ${claim.key}`;
    if (result instanceof ApiError && isTemporary(result)) {
      await inside.db.deleteFrom('idempotency_keys').where(thisKey).execute();
    } else {
      const row = toRow(inside, claim, claim.present(result));
      await inside.db.updateTable('idempotency_keys').set(row).where(thisKey).execute();
    }
    return result;
  });
}

/**
 * The first answer under a key. If there is none yet, the key is cancelled, so that a request still on its way
 * moves nothing.
 */
export async function settleKey(context: Context, caller: string, key: string): Promise<Answer> {
  const { status, text } = errorAnswer(new ApiError('payment_cancelled'));
  await takeKey(context, { caller, key, status, body: text, prune_at: plus(context.clock.now(), KEEP_MS) });
  const stored = await findAnswer(context, { caller, key });
  if (!stored) throw new ApiError('unavailable');
  return stored.answer;
}

/** Under a new secret no fingerprint would match, and every repeat would be refused. */
export async function forgetFingerprints({ db }: TransactionContext): Promise<void> {
  await db
    .updateTable('idempotency_keys')
    .set({ fingerprint: null })
    .where('fingerprint', 'is not', null)
    .execute();
}

export async function pruneKeys({ db, clock }: Context): Promise<void> {
  await db.deleteFrom('idempotency_keys').where('prune_at', '<', clock.now()).execute();
}
