import type { Network, SavedMomo } from '@school-wallet/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { ApiError, found } from '../../platform/errors';

const MAX_SAVED_NUMBERS = 10;
const COLUMNS = ['id', 'network', 'msisdn', 'label'] as const;

export function listSavedNumbers({ db }: Context, userId: string): Promise<SavedMomo[]> {
  return db
    .selectFrom('saved_momo')
    .select(COLUMNS)
    .where('user_id', '=', userId)
    .orderBy('preference', 'desc')
    .orderBy('seq')
    .execute();
}

export async function saveNumber(
  context: Context,
  userId: string,
  number: { network: Network; msisdn: string; label?: string },
) {
  const others = (await listSavedNumbers(context, userId)).filter((saved) => saved.msisdn !== number.msisdn);
  if (others.length >= MAX_SAVED_NUMBERS) {
    throw new ApiError('limit_reached', `You can save up to ${MAX_SAVED_NUMBERS} numbers. Delete one first.`);
  }
  return context.db
    .insertInto('saved_momo')
    .values({ user_id: userId, ...number, label: number.label ?? '' })
    .onConflict((conflict) => conflict.columns(['user_id', 'msisdn']).doUpdateSet(number))
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function chooseNumber({ db }: Context, userId: string, id: string): Promise<void> {
  const preference = sql<number>`(select max(preference) + 1 from saved_momo where user_id = ${userId})`;
  found(
    await db
      .updateTable('saved_momo')
      .set({ preference })
      .where('id', '=', id)
      .where('user_id', '=', userId)
      .returning('id')
      .executeTakeFirst(),
  );
}

export async function deleteNumber({ db }: Context, userId: string, id: string): Promise<void> {
  found(
    await db
      .deleteFrom('saved_momo')
      .where('id', '=', id)
      .where('user_id', '=', userId)
      .returning('id')
      .executeTakeFirst(),
  );
}

export async function forgetNumber({ db }: Context, userId: string, msisdn: string): Promise<void> {
  await db.deleteFrom('saved_momo').where('user_id', '=', userId).where('msisdn', '=', msisdn).execute();
}
