import { supportApi } from '@school-wallet/contract';
import { call, type BodyOf } from './client';

export const ticketCalls = {
  list: (cursor?: string) => call(supportApi.list, { query: { cursor } }),
  open: (body: BodyOf<typeof supportApi.open>) => call(supportApi.open, { body }),
  thread: (id: string) => call(supportApi.thread, { params: { id } }),
  reply: (id: string, body: string) => call(supportApi.reply, { params: { id }, body: { body } }),
};
