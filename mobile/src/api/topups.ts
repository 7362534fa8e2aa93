import { topUpApi } from '@school-wallet/contract';
import { call, inBackground, type BodyOf } from './client';

export const topUpCalls = {
  start: (body: BodyOf<typeof topUpApi.start>, key: string) => call(topUpApi.start, { body }, { key }),
  undismissed: async () => (await call(topUpApi.list, { query: { undismissed: 'true' } })).items,
  get: (id: string) => call(topUpApi.get, { params: { id } }),
  dismiss: (id: string) => call(topUpApi.dismiss, { params: { id } }, inBackground()),
  networks: async () => (await call(topUpApi.networks)).available,
  savedNumbers: async () => (await call(topUpApi.savedNumbers)).items,
  saveNumber: (body: BodyOf<typeof topUpApi.saveNumber>) => call(topUpApi.saveNumber, { body }),
  saveOwnNumber: (body: BodyOf<typeof topUpApi.saveNumber>) =>
    call(topUpApi.saveNumber, { body }, inBackground()),
  chooseNumber: (id: string) => call(topUpApi.chooseNumber, { params: { id } }),
  deleteNumber: (id: string) => call(topUpApi.deleteNumber, { params: { id } }),
};
