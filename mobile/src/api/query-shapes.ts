import {
  accountApi,
  limitApi,
  notificationApi,
  supportApi,
  topUpApi,
  walletApi,
} from '@school-wallet/contract';
import type { QueryKey } from '@tanstack/react-query';
import { z } from 'zod';
import { fits } from './fits';
import { queryKeys as keys } from './query-keys';

/** Stands for any id in a key. */
const ID = '*';

const itemsOf = ({ response }: { response: { shape: { items: z.ZodType } } }) => response.shape.items;
const pagesOf = ({ response }: { response: z.ZodType }) =>
  z.object({ pages: z.array(response), pageParams: z.array(z.string().nullable()) });

/** `transactions` and `ward` are only prefixes of other keys, and the permission is asked of the phone each time. */
export type SavedRead = Exclude<keyof typeof keys, 'transactions' | 'ward' | 'notificationPermission'>;

/** What the cache holds under each key. The first key that matches counts. */
const SHAPES: Record<SavedRead, [pattern: QueryKey, shape: z.ZodType]> = {
  me: [keys.me, accountApi.me.response],
  wards: [keys.wards, itemsOf(accountApi.wards)],
  policy: [keys.policy(ID), walletApi.policy.response],
  merchants: [keys.merchants, itemsOf(walletApi.merchants)],

  history: [keys.history({}), pagesOf(walletApi.transactions)],
  recentTransactions: [keys.recentTransactions({}), walletApi.transactions.response],
  receipt: [keys.receipt(ID), walletApi.transaction.response],

  undismissedTopUps: [keys.undismissedTopUps, itemsOf(topUpApi.list)],
  topUp: [keys.topUp(ID), topUpApi.get.response],
  networks: [keys.networks, topUpApi.networks.response.shape.available],
  savedNumbers: [keys.savedNumbers, itemsOf(topUpApi.savedNumbers)],

  limits: [keys.limits(ID), limitApi.get.response],
  limitHistory: [keys.limitHistory(ID), pagesOf(limitApi.history)],
  spendDays: [keys.spendDays(ID), itemsOf(limitApi.spendDays)],
  spendEvents: [keys.spendEvents(ID), itemsOf(limitApi.spendEvents)],
  blockedCategories: [keys.blockedCategories(ID), limitApi.blockedCategories.response.shape.categories],
  categorySplit: [keys.categorySplit(ID), limitApi.categorySplit.response],
  extras: [keys.extras(ID), itemsOf(limitApi.extras)],
  declines: [keys.declines(ID), pagesOf(limitApi.declines)],

  tickets: [keys.tickets, pagesOf(supportApi.list)],
  ticket: [keys.ticket(ID), supportApi.thread.response],
  notifications: [keys.notifications, pagesOf(notificationApi.list)],
  unreadNotifications: [keys.unreadNotifications, notificationApi.unread.response],
};

/** An object in a key is a list's filter, which does not change the answer's shape. */
const matches = (pattern: QueryKey, key: QueryKey) =>
  pattern.every((part, index) => part === ID || typeof part === 'object' || part === key[index]);

export const nameOfRead = (key: QueryKey) =>
  (Object.keys(SHAPES) as SavedRead[]).find((name) => matches(SHAPES[name][0], key));

/** Whether `data` is what the screens expect to find in the cache under `key`. */
export function isAnswerTo(key: QueryKey, data: unknown): boolean {
  const name = nameOfRead(key);
  return name !== undefined && fits(SHAPES[name][1], data);
}
