import { accountApi, type Me } from '@school-wallet/contract';
import { call } from './client';

export const accountCalls = {
  me: () => call(accountApi.me),
  setSmsAlerts: (body: Partial<Pick<Me, 'sms_alerts' | 'sms_over_half'>>) =>
    call(accountApi.updateMe, { body }),
  wards: async () => (await call(accountApi.wards)).items,
  answerInvitation: (id: string, accept: boolean) =>
    call(accountApi.answerInvitation, { params: { id }, body: { accept } }),
};
