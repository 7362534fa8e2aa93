// Everything the app keeps on the phone. Installed phones hold values under these keys and in these formats, so a
// change here must still read the old ones. test/upgrade.test.tsx checks that.
import { accountApi, authApi, DAY_MS, idempotencyKey } from '@school-wallet/contract';
import { hashKey } from '@tanstack/react-query';
import { z } from 'zod';
import { isAnswerTo } from '@/api/query-shapes';
import { plainStorage } from '@/device/plain-storage';
import { backgroundSecureStorage, secureStorage } from '@/device/secure-storage';
import type { SavedPayment } from '@/store/earlier-payment';
import type { KnownAccount } from '@/store/known-accounts';
import type { AwaitedCode } from '@/store/recovery';
import type { Account } from '@/store/session';
import { cacheEntry, entry, essentialEntry, json, text } from './entry';
import { upgradeRead } from './upgrade-read';

// Bounded, because a Date that is out of range throws when it is formatted.
const MILLENNIUM_MS = 1000 * 365 * DAY_MS;
const milliseconds = z.number().min(-MILLENNIUM_MS).max(MILLENNIUM_MS);

const account: z.ZodType<Account> = z.object({
  userId: z.string(),
  accountId: z.string(),
  role: authApi.login.response.shape.role,
  setup: z.enum(['password', 'notifications']).nullable(),
  hasDeviceKey: z.boolean(),
});

const knownAccount: z.ZodType<KnownAccount> = z.object({
  userId: z.string(),
  accountId: z.string(),
  deviceToken: z.string().optional(),
  name: z.string().optional(),
  school: accountApi.me.response.shape.school.optional(),
});

/** The token is null once the server has refused it. */
const newsFeed = z.object({ userId: z.string(), token: z.string().nullable(), after: z.string() });

const awaitedCode: z.ZodType<AwaitedCode> = z.object({
  accountId: z.string(),
  expiresAt: milliseconds.optional(),
  resendAt: milliseconds.optional(),
  resumeUntil: milliseconds,
});

const paymentNote = z.object({
  kind: z.enum(['topup', 'transfer', 'purchase']),
  amountMinor: z.int(),
  recipient: z.string().nullable(),
});

// A damaged note must not take the key with it.
const payment: z.ZodType<SavedPayment> = z.object({
  key: idempotencyKey,
  note: paymentNote.nullable().catch(null),
});

/** Version 0.1.0 saved the key alone. */
const bareKey = z.codec(z.uuid(), z.custom<SavedPayment>(), {
  decode: (key) => ({ key, note: null }),
  encode: ({ key }) => key,
});

const clock = z.object({ state: z.object({ offsetMs: milliseconds }) });

const read = z.object({
  queryKey: z.array(z.unknown()),
  state: z.object({ data: z.unknown(), dataUpdatedAt: milliseconds }),
});
type Read = z.infer<typeof read> | null;

function upToDate(old: Read, all: Read[]): Read {
  if (!old) return null;
  const { queryKey, state } = old;
  const data = upgradeRead(
    queryKey,
    state.data,
    (key) => all.find((other) => other && hashKey(other.queryKey) === hashKey(key))?.state.data,
  );
  return isAnswerTo(queryKey, data) ? { queryKey, state: { ...state, data } } : null;
}

const reads = z.object({
  /** Says whose reads these are. */
  buster: z.string(),
  // A damaged read becomes null, so that it does not take the others with it.
  clientState: z.object({
    queries: z.array(read.nullable().catch(null)).overwrite((all) => all.map((old) => upToDate(old, all))),
  }),
});

export const saved = {
  account: entry(secureStorage, 'account', json(account)),
  refreshToken: entry(secureStorage, 'refresh_token', text),
  deviceKey: entry(secureStorage, 'device_key', text),
  newsFeed: entry(backgroundSecureStorage, 'news_feed', json(newsFeed)),

  /** Its absence is what marks a new install, so a failed read must not pass for that. */
  lastTouch: essentialEntry(plainStorage, 'last_touch', json(milliseconds)),
  clock: entry(plainStorage, 'clock', json(clock)),
  knownAccounts: entry(plainStorage, 'known_accounts', json(z.array(knownAccount))),
  notificationQuestion: entry(plainStorage, 'notification_question', z.enum(['due', 'answered'])),
  awaitedCode: entry(plainStorage, 'awaited_code', json(awaitedCode)),
  reads: cacheEntry(plainStorage, 'reads', json(reads)),

  /** This user's payment whose outcome they have not seen. Missing it could pay twice. */
  payment: (userId: string) =>
    essentialEntry(plainStorage, `payment:${userId}`, z.union([json(payment), bareKey])),
};
