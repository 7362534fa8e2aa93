import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import { me, role, tokens, ward } from '../schemas/accounts';
import {
  accountId,
  byId,
  knownDeviceToken,
  listOf,
  newPassword,
  password,
  phone,
  resetCode,
} from '../schemas/fields';

const onDevice = z.object({ account_id: accountId, known_device_token: knownDeviceToken });

export const authApi = defineEndpoints({
  login: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Log in',
    access: 'public',
    body: onDevice.extend({ password }),
    response: tokens.extend({
      device_key: z.string(),
      known_device_token: z.string(),
      user_id: z.string(),
      role,
      must_change_password: z.boolean(),
    }),
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    access: 'public',
    tokenInBody: 'refresh_token',
    body: z.object({ refresh_token: z.string().max(200) }),
    response: tokens,
  },
  logout: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'End this session',
    access: 'user',
    duringSetup: true,
  },
  changePassword: {
    method: 'POST',
    path: '/auth/change-password',
    summary: 'Change the password and end every other session',
    access: 'user',
    duringSetup: true,
    body: z.object({ current_password: password, new_password: newPassword }),
  },
});

export const recoveryApi = defineEndpoints({
  forgot: {
    method: 'POST',
    path: '/auth/forgot',
    summary: 'Send a reset code by SMS',
    access: 'public',
    body: onDevice,
    response: z.object({ expires_in_s: z.int(), resend_in_s: z.int() }),
  },
  reset: {
    method: 'POST',
    path: '/auth/reset',
    summary: 'Set a new password with a reset code',
    access: 'public',
    body: onDevice.extend({ code: resetCode, new_password: newPassword }),
  },
  checkCode: {
    method: 'POST',
    path: '/auth/check-code',
    summary: 'Check a reset code. A wrong one costs a guess, and a right one stays usable',
    access: 'public',
    body: onDevice.extend({ code: resetCode }),
  },
  accountIds: {
    method: 'POST',
    path: '/auth/account-ids',
    summary: 'Text a phone the IDs of its accounts. Every number gets the same answer',
    access: 'public',
    body: z.object({ phone }),
    response: z.object({ resend_in_s: z.int() }),
  },
});

export const accountApi = defineEndpoints({
  me: {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user',
    access: 'user',
    duringSetup: true,
    response: me,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change how the user is alerted',
    access: 'user',
    body: z.object({
      sms_alerts: z.boolean().optional(),
      sms_over_half: z.boolean().optional(),
    }),
  },
  wards: {
    method: 'GET',
    path: '/wards',
    summary: "The guardian's wards, by name",
    access: 'guardian',
    response: listOf(ward),
  },
  answerInvitation: {
    method: 'POST',
    path: '/wards/:id/invitation',
    summary: 'Accept or decline a link to a ward of another school',
    access: 'guardian',
    params: byId,
    body: z.object({ accept: z.boolean() }),
  },
});
