import { DAY_MS, plus } from '@school-wallet/contract';
import { sql } from 'kysely';
import { defineRead, readTogether, type Read } from '../infrastructure/database/reads';
import { asJson } from '../infrastructure/database/sql';
import { Answer } from './answer';
import { inTransaction, type Context } from './context';
import { ApiError } from './errors';

const KEEP_MS = 7 * DAY_MS;

/** A caller's key and what was asked under it. */
export interface Claim {
  caller: string;
  key: string;
  fingerprint: string;
  movesMoney: boolean;
  /** The answer may hold a password or key, so it is stored encrypted. */
  sealed: boolean;
}

export interface StoredAnswer {
  fingerprint: string | null;
  answer: Answer;
}

export const claimId = (claim: Pick<Claim, 'caller' | 'key'>) => `${claim.caller} ${claim.key}`;

/** What a repeat gets: the first answer, unless it asks for something else. */
export function replay(stored: StoredAnswer, claim: Claim): Answer {
  const same = stored.fingerprint === null || stored.fingerprint === claim.fingerprint;
  return same ? stored.answer : Answer.of(new ApiError('key_reused'));
}

/** The answers already stored under these keys, by `claimId`. */
export function storedAnswers(
  { secrets }: Context,
  claims: readonly Pick<Claim, 'caller' | 'key' | 'sealed'>[],
): Read<Map<string, StoredAnswer>> {
  const query = sql<Omit<Claim, 'movesMoney'> & { status: number; body: string | null }>`
    select wanted.*, stored.* from json_to_recordset(${asJson(claims.map(({ caller, key, sealed }) => ({ caller, key, sealed })))})
      as wanted(caller text, key text, sealed boolean),
    lateral (
      select fingerprint, status, body from idempotency_keys
      where caller = wanted.caller and key = wanted.key limit 1) as stored`;
  return defineRead(
    query,
    (rows) =>
      new Map(
        rows.map((row) => {
          const json = row.sealed && row.body !== null ? secrets.unseal(row.body) : row.body;
          return [claimId(row), { fingerprint: row.fingerprint, answer: new Answer(row.status, json) }];
        }),
      ),
  );
}

async function findAnswer(context: Context, claim: Pick<Claim, 'caller' | 'key' | 'sealed'>) {
  const [stored] = await readTogether(context.db, storedAnswers(context, [claim]));
  return stored.get(claimId(claim));
}

export async function findReplay(context: Context, claim: Claim): Promise<Answer | undefined> {
  const stored = await findAnswer(context, claim);
  return stored && replay(stored, claim);
}

function toRow({ clock, secrets }: Context, claim: Claim, { status, json }: Answer) {
  return {
    caller: claim.caller,
    key: claim.key,
    fingerprint: claim.fingerprint,
    status,
    body: claim.sealed && json !== null ? secrets.seal(json) : json,
    prune_at: claim.movesMoney && status < 300 ? null : plus(clock.now(), KEEP_MS),
  };
}

/** A statement for `Ledger.post`. It fails, and so undoes the payments, if one of the keys has been taken meanwhile. */
export function storingAnswers(context: Context, answered: readonly { claim: Claim; answer: Answer }[]) {
  const rows = answered.map(({ claim, answer }) => toRow(context, claim, answer));
  return sql`insert into idempotency_keys select * from json_populate_recordset(null::idempotency_keys, ${asJson(rows)})`;
}

/** Takes a key that nobody has. While another transaction is taking it, this waits to see how that one ends. */
async function takeKey(
  { db }: Context,
  row: Omit<ReturnType<typeof toRow>, 'fingerprint'>,
): Promise<boolean> {
  const taken = await db
    .insertInto('idempotency_keys')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .returning('key')
    .executeTakeFirst();
  return taken !== undefined;
}

/**
 * Runs `work` in a transaction, at most once per key. A refusal that it throws undoes its writes, and one that it
 * returns keeps them (a counted guess, say). Either is stored as the key's answer, unless it only says "not yet".
 */
export function runOnce(
  context: Context,
  claim: Claim | undefined,
  work: (context: Context) => Promise<unknown>,
) {
  return inTransaction(context, async (inside): Promise<Answer | ApiError> => {
    if (!claim) {
      const result = await work(inside);
      return result instanceof ApiError ? result : Answer.of(result);
    }
    if (!(await takeKey(inside, toRow(inside, claim, Answer.of(undefined))))) {
      return (await findReplay(inside, claim)) ?? new ApiError('unavailable');
    }
    await sql`savepoint attempt`.execute(inside.db);
    const result = await work(inside).catch(async (error: unknown) => {
      if (!(error instanceof ApiError)) throw error;
      await sql`rollback to savepoint attempt`.execute(inside.db);
      return error;
    });
    const thisKey = sql<boolean>`caller = ${claim.caller} and key = ${claim.key}`;
    if (result instanceof ApiError && result.status > 422) {
      await inside.db.deleteFrom('idempotency_keys').where(thisKey).execute();
      return result;
    }
    const answer = Answer.of(result);
    await inside.db
      .updateTable('idempotency_keys')
      .set(toRow(inside, claim, answer))
      .where(thisKey)
      .execute();
    return answer;
  });
}

/** The first answer under a key. If there is none, the key is cancelled, so a request still on its way moves nothing. */
export async function settleKey(context: Context, caller: string, key: string): Promise<Answer> {
  const { status, json } = Answer.of(new ApiError('payment_cancelled'));
  await takeKey(context, { caller, key, status, body: json, prune_at: plus(context.clock.now(), KEEP_MS) });
  const stored = await findAnswer(context, { caller, key, sealed: false });
  if (!stored) throw new ApiError('unavailable');
  return stored.answer;
}

export async function pruneKeys({ db, clock }: Context): Promise<void> {
  await db.deleteFrom('idempotency_keys').where('prune_at', '<', clock.now()).execute();
}
