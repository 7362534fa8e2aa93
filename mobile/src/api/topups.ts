import { topUpApi } from '@school-wallet/contract';
import { call, type BodyOf } from './client';

export const topUpCalls = {
  start: (body: BodyOf<typeof topUpApi.start>, key: string) => call(topUpApi.start, { body }, { key }),
  open: async () => (await call(topUpApi.list, { query: { open: 'true' } })).items,
  get: (id: string) => call(topUpApi.get, { params: { id } }),
  networks: async () => (await call(topUpApi.networks)).available,
  savedNumbers: async () => (await call(topUpApi.savedNumbers)).items,
  saveNumber: (body: BodyOf<typeof topUpApi.saveNumber>) => call(topUpApi.saveNumber, { body }),
  deleteNumber: (id: string) => call(topUpApi.deleteNumber, { params: { id } }),
};
