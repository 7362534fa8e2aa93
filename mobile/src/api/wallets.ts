import { walletApi, type InputOf } from '@school-wallet/contract';
import { call, type BodyOf } from './client';

export type TransactionFilter = Omit<InputOf<typeof walletApi.transactions>['query'], 'cursor'>;

export const walletCalls = {
  policy: (ward?: string) => call(walletApi.policy, { query: { ward } }),
  transactions: (filter: TransactionFilter, cursor?: string) =>
    call(walletApi.transactions, { query: { ...filter, cursor } }),
  transaction: (id: string) => call(walletApi.transaction, { params: { id } }),
  merchants: async () => (await call(walletApi.merchants)).items,
  transfer: (body: BodyOf<typeof walletApi.transfer>, key: string) =>
    call(walletApi.transfer, { body }, { key }),
  purchase: (body: BodyOf<typeof walletApi.purchase>, key: string) =>
    call(walletApi.purchase, { body }, { key }),
};
