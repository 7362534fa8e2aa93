import { recoveryApi } from '@school-wallet/contract';
import { randomUUID } from 'expo-crypto';
import { call, type BodyOf } from './client';

export const recoveryCalls = {
  /**
   * Each press has its own key. A replayed answer would start the countdowns afresh for a code that is minutes
   * old, and the server's resend gap already keeps a retry from sending twice.
   */
  forgot: (account_id: string) => call(recoveryApi.forgot, { body: { account_id } }, { key: randomUUID() }),
  reset: (body: BodyOf<typeof recoveryApi.reset>) => call(recoveryApi.reset, { body }),
};
