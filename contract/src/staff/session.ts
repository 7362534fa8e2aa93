import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import { walletApi } from '../endpoints/wallets';
import { id, knownDeviceToken, newPassword, password, requiredText } from '../schemas/fields';
import { school } from '../schemas/schools';

export const username = requiredText('The username', 60).toLowerCase();
export const staffRole = z.enum(['school', 'support']);
export type StaffRole = z.infer<typeof staffRole>;

export const staffSessionApi = defineEndpoints({
  login: {
    method: 'POST',
    path: '/admin/login',
    summary: 'Log in as staff',
    access: 'public',
    body: z.object({ username, password, known_device_token: knownDeviceToken }),
    response: z.object({ access_token: z.string(), known_device_token: z.string() }),
  },
  logout: { method: 'POST', path: '/admin/logout', summary: 'End this staff session', access: 'staff' },
  changePassword: {
    method: 'POST',
    path: '/admin/change-password',
    summary: "Change one's own password and end every other session",
    access: 'staff',
    body: z.object({ current_password: password, new_password: newPassword }),
  },
  settle: { ...walletApi.settlePayment, path: '/admin/settle', access: 'staff' },
  me: {
    method: 'GET',
    path: '/admin/me',
    summary: 'The signed-in staff member and the schools they act in',
    access: 'staff',
    response: z.object({ id, username: z.string(), role: staffRole, schools: z.array(school) }),
  },
});
