import { authApi } from '@school-wallet/contract';
import { onThisDevice } from '@/store/known-accounts';
import { call, type BodyOf } from './client';
import type { Credentials } from './credentials';
import { send } from './transport';

export const authCalls = {
  login: (accountId: string, password: string) =>
    send(authApi.login, { body: { ...onThisDevice(accountId), password } }),
  /** Takes the session, because the phone has let go of it before the server is told. */
  logout: (session: Credentials) => session.authorise((token) => send(authApi.logout, {}, { token })),
  changePassword: (body: BodyOf<typeof authApi.changePassword>) => call(authApi.changePassword, { body }),
};
