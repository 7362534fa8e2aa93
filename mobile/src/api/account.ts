import { accountApi, type Me } from '@school-wallet/contract';
import { call, inBackground } from './client';

export const accountCalls = {
  me: () => call(accountApi.me),
  setSmsAlerts: (body: Partial<Pick<Me, 'sms_alerts' | 'sms_over_half'>>) =>
    call(accountApi.updateMe, { body }),
  setPushToken: (push_token: string) => call(accountApi.updateMe, { body: { push_token } }, inBackground()),
  wards: async () => (await call(accountApi.wards)).items,
  answerInvitation: (id: string, accept: boolean) =>
    call(accountApi.answerInvitation, { params: { id }, body: { accept } }),
};
