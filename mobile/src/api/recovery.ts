import { recoveryApi } from '@school-wallet/contract';
import { call, type BodyOf } from './client';

export const recoveryCalls = {
  forgot: (account_id: string) => call(recoveryApi.forgot, { body: { account_id } }),
  reset: (body: BodyOf<typeof recoveryApi.reset>) => call(recoveryApi.reset, { body }),
};
