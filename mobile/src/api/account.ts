import { accountApi } from '@school-wallet/contract';
import { call, inBackground } from './client';

export const accountCalls = {
  me: () => call(accountApi.me),
  setSmsAlerts: (sms_alerts: boolean) => call(accountApi.updateMe, { body: { sms_alerts } }),
  setPushToken: (push_token: string) => call(accountApi.updateMe, { body: { push_token } }, inBackground()),
  wards: async () => (await call(accountApi.wards)).items,
  answerInvitation: (id: string, accept: boolean) =>
    call(accountApi.answerInvitation, { params: { id }, body: { accept } }),
};
