import { HOUR_MS, NETWORKS, plus } from '@school-wallet/contract';
import { asLongWork, type Context } from '../common/context';
import { pruneKeys } from '../common/idempotency';
import type { Job } from '../infrastructure/jobs';
import { pruneLocks } from './auth/lock';
import { pruneSessions } from './auth/sessions';
import { pruneNotifications } from './notification/inbox';
import { pruneSms, smsJob } from './notification/sms-delivery';
import { pruneRecoveries } from './recovery/records';
import { pruneImports } from './roster/records';
import { topUpPollJob } from './topup/follow-up';

const PRUNINGS = [
  pruneSessions,
  pruneLocks,
  pruneKeys,
  pruneNotifications,
  pruneSms,
  pruneImports,
  pruneRecoveries,
];

function createPruneJob(): Job<Context> {
  let dueAt = '';
  return {
    name: 'prune',
    async isDue({ clock }) {
      if (clock.now() < dueAt) return false;
      dueAt = plus(clock.now(), HOUR_MS);
      return true;
    },
    async run(context) {
      for (const prune of PRUNINGS) await asLongWork(context, prune);
    },
  };
}

export const createJobs = (): Job<Context>[] => [...NETWORKS.map(topUpPollJob), smsJob, createPruneJob()];
