import type { TransactionFilter } from './wallets';

export const queryKeys = {
  me: ['me'],
  wards: ['wards'],
  policy: (wardId?: string) => ['policy', wardId ?? 'own'],
  merchants: ['merchants'],

  transactions: ['transactions'],
  history: (filter: TransactionFilter) => ['transactions', 'history', filter],
  recentTransactions: (filter: TransactionFilter) => ['transactions', 'recent', filter],
  receipt: (id: string) => ['receipt', id],

  undismissedTopUps: ['topups', 'open'],
  topUp: (id: string) => ['topups', id],
  networks: ['networks'],
  savedNumbers: ['saved-numbers'],

  ward: (wardId: string) => ['ward', wardId],
  limits: (wardId: string) => ['ward', wardId, 'limits'],
  limitHistory: (wardId: string) => ['ward', wardId, 'limit-history'],
  spendDays: (wardId: string) => ['ward', wardId, 'spend-days'],
  spendEvents: (wardId: string) => ['ward', wardId, 'spend-events'],
  blockedCategories: (wardId: string) => ['ward', wardId, 'blocked-categories'],
  categorySplit: (wardId: string) => ['ward', wardId, 'category-split'],
  extras: (wardId: string) => ['ward', wardId, 'extras'],
  declines: (wardId: string) => ['ward', wardId, 'declines'],

  tickets: ['tickets'],
  ticket: (id: string) => ['ticket', id],
  notifications: ['notifications'],
  unreadNotifications: ['unread-notifications'],
  notificationPermission: ['notification-permission'],
} as const;
