import { InvalidArgumentError } from 'commander';
import type { z } from 'zod';
import { createContext, type Context } from '../../platform/context';
import type { MomoProviders } from '../../platform/momo/provider';
import { databaseSettings, readSettings } from '../../platform/settings/settings';
import { openLive } from '../live/database';

export const parsedBy =
  <T>(schema: z.ZodType<T>) =>
  (typed: string) => {
    const result = schema.safeParse(typed);
    if (!result.success) throw new InvalidArgumentError(result.error.issues[0]?.message ?? '');
    return result.data;
  };

/** Runs `work` on the live database, and prints the lines it answers. */
export async function onDatabase(
  work: (context: Context) => Promise<string[]>,
  { anySecret = false, momo = {} }: { anySecret?: boolean; momo?: MomoProviders } = {},
) {
  const { database, ...parts } = await openLive(readSettings(databaseSettings, process.env), { anySecret });
  const context = createContext({
    ...parts,
    db: database.db,
    salesDb: database.salesDb,
    longWorkDb: database.longWorkDb,
    momo,
    // A command sends no SMS itself. The running servers pick up whatever it queues.
    sms: { send: async () => ({ state: 'retry', detail: 'no gateway in a command' }) },
    wakeJob: () => undefined,
  });
  try {
    for (const line of await work(context)) console.log(line);
  } finally {
    await database.close();
  }
}
