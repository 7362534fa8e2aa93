import { CATEGORIES, type Category } from '@school-wallet/contract';
import type { TransactionContext } from '../../platform/context';
import { recordChanges, type Change, type Guardian } from './changes';
import { lockStanding } from './standing';

/** `wanted` says whether a category is to be blocked, or undefined to leave it as it is. */
export async function setBlocks(
  context: TransactionContext,
  guardian: Guardian,
  wardId: string,
  wanted: (category: Category) => boolean | undefined,
): Promise<{ categories: Category[] }> {
  const { standing } = await lockStanding(context, guardian, wardId);
  const wasBlocked = (category: Category) => standing.blockedCategories.includes(category);
  const isBlocked = (category: Category) => wanted(category) ?? wasBlocked(category);

  const changes: Change[] = [];
  for (const category of CATEGORIES.filter((each) => isBlocked(each) !== wasBlocked(each))) {
    const row = { student_id: standing.id, category };
    const blocked = isBlocked(category);
    if (blocked) await context.db.insertInto('blocked_categories').values(row).execute();
    else
      await context.db
        .deleteFrom('blocked_categories')
        .where((where) => where.and(row))
        .execute();
    changes.push({ kind: 'block', category, blocked });
  }
  await recordChanges(context, guardian, standing, changes);
  return { categories: CATEGORIES.filter(isBlocked).sort() };
}
