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
