import { forgetPins } from '../../domain/wristband/forget-pins';
import type { TransactionContext } from '../../platform/context';
import { isOwnSecret, stampNewSecret } from '../../platform/database/stamps';
import { forgetFingerprints } from '../../platform/idempotency/keys';

/**
 * Makes the database take the context's secret, and drops the hashes that only the old one could check. Answers
 * undefined, and changes nothing, if it is the database's secret already.
 */
export async function adoptSecret(context: TransactionContext) {
  if (await isOwnSecret(context.db, context.secrets)) return undefined;
  await stampNewSecret(context.db, context.secrets);
  await forgetFingerprints(context);
  return { bandsNeedingPin: await forgetPins(context) };
}
