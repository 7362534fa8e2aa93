import {
  limitApi,
  type Category,
  type CategorySetting,
  type Day,
  type Period,
} from '@school-wallet/contract';
import { call, type BodyOf } from './client';

export type ReportPeriod = Exclude<Period, 'daily'>;

/** Every call takes the student's id first. */
export const limitCalls = {
  get: (id: string) => call(limitApi.get, { params: { id } }),
  save: (id: string, body: BodyOf<typeof limitApi.save>) => call(limitApi.save, { params: { id }, body }),
  history: (id: string, cursor?: string) => call(limitApi.history, { params: { id }, query: { cursor } }),
  spendDays: async (id: string) => (await call(limitApi.spendDays, { params: { id } })).items,
  spendEvents: async (id: string) => (await call(limitApi.spendEvents, { params: { id } })).items,
  blockedCategories: async (id: string) =>
    (await call(limitApi.blockedCategories, { params: { id } })).categories,
  setCategory: (id: string, category: Category, setting: CategorySetting) =>
    call(limitApi.setCategory, { params: { id, category }, body: { setting } }),
  categorySplit: (id: string, period: ReportPeriod, day: Day) =>
    call(limitApi.categorySplit, { params: { id }, query: { period, day } }),
  saveLowBalance: (id: string, threshold_minor: number | null) =>
    call(limitApi.saveLowBalance, { params: { id }, body: { threshold_minor } }),
  extras: async (id: string) => (await call(limitApi.extras, { params: { id } })).items,
  grantExtra: (id: string, body: BodyOf<typeof limitApi.grantExtra>) =>
    call(limitApi.grantExtra, { params: { id }, body }),
  withdrawExtra: (id: string, extra_id: string) => call(limitApi.withdrawExtra, { params: { id, extra_id } }),
  declines: (id: string, cursor?: string) =>
    call(limitApi.declines, { params: { id }, query: { cursor, folded: 'true' } }),
  allowDecline: async (id: string, decline_id: string, body: BodyOf<typeof limitApi.allowDecline>) =>
    (await call(limitApi.allowDecline, { params: { id, decline_id }, body })).decline,
  withdrawApproval: (id: string, decline_id: string) =>
    call(limitApi.withdrawApproval, { params: { id, decline_id } }),
  askToAllow: (id: string, decline_id: string) => call(limitApi.askToAllow, { params: { id, decline_id } }),
  refuseRequest: (id: string, decline_id: string) =>
    call(limitApi.refuseRequest, { params: { id, decline_id } }),
};
