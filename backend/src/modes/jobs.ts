import { HOUR_MS, NETWORKS, plus } from '@school-wallet/contract';
import { pruneDevices } from '../domain/auth/devices';
import { pruneLocks } from '../domain/auth/lock';
import { pruneRecoveries } from '../domain/auth/recovery/records';
import { pruneSessions } from '../domain/auth/sessions';
import { pruneNotifications } from '../domain/notification/inbox';
import { pruneSms, smsJob } from '../domain/notification/sms-delivery';
import { topUpPollJob } from '../domain/topup/follow-up';
import { pruneImports } from '../flows/roster/records';
import { forLongWork } from '../platform/context';
import { pruneKeys } from '../platform/idempotency/keys';
import type { Job } from '../platform/jobs';

const PRUNINGS = [
  pruneSessions,
  pruneDevices,
  pruneLocks,
  pruneKeys,
  pruneNotifications,
  pruneSms,
  pruneImports,
  pruneRecoveries,
];

function createPruneJob(): Job {
  let dueAt = '';
  return {
    name: 'prune',
    async run(context) {
      if (context.clock.now() < dueAt) return;
      dueAt = plus(context.clock.now(), HOUR_MS);
      for (const prune of PRUNINGS) await prune(forLongWork(context));
    },
  };
}

export const createJobs = (): Job[] => [...NETWORKS.map(topUpPollJob), smsJob, createPruneJob()];
