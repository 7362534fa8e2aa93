import { recoveryApi } from '@school-wallet/contract';
import { onThisDevice } from '@/store/known-accounts';
import { call } from './client';

export const recoveryCalls = {
  textAccountIds: (phone: string) => call(recoveryApi.accountIds, { body: { phone } }),
  forgot: (accountId: string) => call(recoveryApi.forgot, { body: onThisDevice(accountId) }),
  checkCode: (accountId: string, code: string) =>
    call(recoveryApi.checkCode, { body: { ...onThisDevice(accountId), code } }),
  reset: (accountId: string, code: string, new_password: string) =>
    call(recoveryApi.reset, { body: { ...onThisDevice(accountId), code, new_password } }),
};
