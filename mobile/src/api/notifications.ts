import { notificationApi, pushApi } from '@school-wallet/contract';
import { call, inBackground } from './client';
import type { Credentials } from './credentials';
import { send } from './transport';

export const notificationCalls = {
  list: (cursor?: string) => call(notificationApi.list, { query: { cursor } }),
  unread: () => call(notificationApi.unread),
  /** With no ids, marks them all. */
  markRead: (ids?: string[]) => call(notificationApi.markRead, { body: { ids } }, inBackground()),
};

export const pushCalls = {
  register: (session: Credentials) => session.authorise((token) => send(pushApi.register, {}, { token })),
  messages: (token: string, after: string) => send(pushApi.messages, { query: { after } }, { token }),
  unregister: (token: string) => send(pushApi.unregister, {}, { token }),
};
