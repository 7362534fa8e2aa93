import {
  canBeExempt,
  CATEGORIES,
  type Category,
  type CategorySetting,
  type Limits,
} from '@school-wallet/contract';
import type { TransactionContext } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import { recordChanges, type Change, type Guardian } from './changes';
import { changeExemptions, limitsOf, storeVersion } from './limits';
import { lockStanding, type Standing } from './standing';

/** Whether a category is to be blocked, or undefined to leave it as it is. */
type WantedBlocks = (category: Category) => boolean | undefined;

async function storeBlocks(
  { db }: TransactionContext,
  standing: Standing,
  wanted: WantedBlocks,
): Promise<Change[]> {
  const before = standing.blockedCategories;
  const isBlocked = (category: Category) => wanted(category) ?? before.includes(category);
  standing.blockedCategories = CATEGORIES.filter(isBlocked).sort();

  const changes: Change[] = [];
  for (const category of CATEGORIES.filter((each) => isBlocked(each) !== before.includes(each))) {
    const row = { student_id: standing.id, category };
    const blocked = isBlocked(category);
    if (blocked) await db.insertInto('blocked_categories').values(row).execute();
    else
      await db
        .deleteFrom('blocked_categories')
        .where((where) => where.and(row))
        .execute();
    changes.push({ kind: 'block', category, blocked });
  }
  return changes;
}

export async function setBlocks(
  context: TransactionContext,
  guardian: Guardian,
  wardId: string,
  wanted: WantedBlocks,
) {
  const { standing } = await lockStanding(context, guardian, wardId);
  await recordChanges(context, guardian, standing, await storeBlocks(context, standing, wanted));
  return { categories: standing.blockedCategories };
}

export async function setCategory(
  context: TransactionContext,
  guardian: Guardian,
  { id, category }: { id: string; category: Category },
  setting: CategorySetting,
): Promise<Limits> {
  const current = await lockStanding(context, guardian, id);
  const { standing } = current;
  if (setting === 'exempt' && !canBeExempt(category))
    throw new ApiError('invalid_request', 'Only fees and supplies can be exempt.', { field: 'setting' });

  const blocks = await storeBlocks(context, standing, (each) =>
    each === category ? setting === 'blocked' : undefined,
  );
  const others = standing.exemptCategories.filter((each) => each !== category);
  // A block outranks an exemption, so blocking has no need to end one.
  const exemptions =
    setting === 'blocked'
      ? []
      : changeExemptions(standing, setting === 'exempt' ? [...others, category] : others);
  await recordChanges(context, guardian, standing, [
    ...blocks,
    ...(await storeVersion(context, guardian, current, exemptions)),
  ]);
  return limitsOf(current);
}
