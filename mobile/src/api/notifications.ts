import { notificationApi } from '@school-wallet/contract';
import { call, inBackground } from './client';

export const notificationCalls = {
  list: (cursor?: string) => call(notificationApi.list, { query: { cursor } }),
  unread: () => call(notificationApi.unread),
  /** With no ids, marks them all. */
  markRead: (ids?: string[]) => call(notificationApi.markRead, { body: { ids } }, inBackground()),
};
