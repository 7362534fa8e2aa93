import { DAY_MS, ERRORS, plus } from '@school-wallet/contract';
import { sql, type Insertable, type Selectable } from 'kysely';
import { inTransaction, type Context, type TransactionContext } from '../context';
import { combineReads, defineRead } from '../database/reads';
import { defineRows, type Placeholder } from '../database/statements';
import type { Tables } from '../database/tables';
import { ApiError } from '../errors';
import { Answer, errorAnswer, type Presenter } from '../http/answer';

const KEEP_MS = 7 * DAY_MS;

export type KeyRow = Selectable<Tables['idempotency_keys']>;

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

type KeyRef = Pick<Claim, 'caller' | 'key'>;
export type StoredAnswer = Omit<KeyRow, 'prune_at'>;

export const claimId = (claim: KeyRef) => `${claim.caller} ${claim.key}`;

function answerIn({ secrets }: Context, { status, body, sealed }: StoredAnswer): Answer {
  return new Answer(status, sealed && body !== null ? secrets.unseal(body) : body);
}

/** The first answer, or `key_reused` if this request asks for something else. */
export function replay(context: Context, stored: StoredAnswer, claim: Claim): Repeat {
  const same =
    (stored.fingerprint === null || stored.fingerprint === claim.fingerprint) &&
    (stored.outline === null || stored.outline === claim.outline);
  return same ? answerIn(context, stored) : errorAnswer(new ApiError('key_reused'));
}

/** The answers already stored under these keys, by `claimId`. */
export function storedAnswers(claims: Placeholder<readonly KeyRef[]>) {
  const query = sql<StoredAnswer>`
    select caller, key, fingerprint, outline, sealed, status, body from ${KEYS.of(claims)},
    lateral (
      select fingerprint, outline, sealed, status, body from idempotency_keys
      where caller = given.caller and key = given.key limit 1) as stored`;
  return defineRead(query, (rows) => new Map(rows.map((row) => [claimId(row), row])));
}

const readStored = combineReads((claims: Placeholder<KeyRef[]>) => [storedAnswers(claims)]);

async function findStored({ db }: Context, claim: KeyRef) {
  const [stored] = await readStored(db, [claim]);
  return stored.get(claimId(claim));
}

export async function findReplay(context: Context, claim: Claim): Promise<Repeat | undefined> {
  const stored = await findStored(context, claim);
  return stored && replay(context, stored, claim);
}

export function toKeyRow({ clock, secrets }: Context, claim: Claim, { status, text }: Answer): KeyRow {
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
 * A statement for `definePosting`. If another transaction has stored one of these keys meanwhile, it fails,
 * which undoes the payments.
 */
export function storingAnswers(rows: Placeholder<KeyRow[]>) {
  return sql`insert into idempotency_keys (${ANSWERS.names}) select ${ANSWERS.names} from ${ANSWERS.of(rows)}`;
}

/**
 * Answers false if the key is taken. If another transaction is taking it just now, this waits for that one to
 * end.
 */
async function takeKey({ db }: Context, row: Insertable<Tables['idempotency_keys']>): Promise<boolean> {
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
    if (!(await takeKey(inside, toKeyRow(inside, claim, new Answer(204, null))))) {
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
      const row = toKeyRow(inside, claim, claim.present(result));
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
  const stored = await findStored(context, { caller, key });
  if (!stored) throw new ApiError('unavailable');
  return answerIn(context, stored);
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
