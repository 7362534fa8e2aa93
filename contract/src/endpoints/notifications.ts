import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import { id, listOf, PAGE_SIZE, paged } from '../schemas/fields';
import { notification } from '../schemas/notifications';

export const notificationApi = defineEndpoints({
  list: {
    method: 'GET',
    path: '/notifications',
    summary: "The user's notifications",
    access: 'user',
    query: paged,
    response: listOf(notification),
  },
  unread: {
    method: 'GET',
    path: '/notifications/unread',
    summary: 'How many are unread (counted up to 100), and the newest five of them. Small enough to poll',
    access: 'user',
    response: z.object({ count: z.int(), latest: z.array(notification) }),
  },
  markRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark these notifications read, or all of them',
    access: 'user',
    body: z.object({ ids: z.array(id).max(PAGE_SIZE).optional() }),
  },
});

export const pushApi = defineEndpoints({
  register: {
    method: 'POST',
    path: '/push/register',
    summary:
      "Get this device's push token, in place of any it had. Reading from `after` skips what is there already",
    access: 'user',
    response: z.object({ push_token: z.string(), after: z.string() }),
  },
  messages: {
    method: 'GET',
    path: '/push/messages',
    summary: 'Up to 20 unread notifications that are new or rewritten since `after`, and the next `after`',
    access: 'push',
    query: z.object({
      after: z
        .string()
        .regex(/^([\da-z]{1,10}(\.[\da-z]{1,10}){0,20})?$/, 'That cursor is not valid.')
        .optional(),
    }),
    response: z.object({ items: z.array(notification), after: z.string() }),
  },
  unregister: { method: 'DELETE', path: '/push/token', summary: 'End this push token', access: 'push' },
});
