import type { TopUp } from '@school-wallet/contract';
import type { QueryKey } from '@tanstack/react-query';
import { nameOfRead, type SavedRead } from '@/api/query-shapes';

/** Must leave alone both what is up to date and what is damaged. The result is checked against the contract. */
type Upgrade = (data: unknown) => unknown;

const adding =
  <Answer>(fields: Partial<Answer>): Upgrade =>
  (data) =>
    typeof data === 'object' && data !== null ? { ...fields, ...data } : data;

const each =
  (upgrade: Upgrade): Upgrade =>
  (data) =>
    Array.isArray(data) ? data.map(upgrade) : data;

const topUp = adding<TopUp>({ paid_minor: null, left_to_staff: false });

/** When a response gains a required field, give it here the value that was true before the field existed. */
const UPGRADES: Partial<Record<SavedRead, Upgrade>> = { topUp, undismissedTopUps: each(topUp) };

/** Brings a read that an earlier version saved up to today's contract. */
export function upgradeRead(key: QueryKey, data: unknown): unknown {
  const name = nameOfRead(key);
  const upgrade = name && UPGRADES[name];
  return upgrade ? upgrade(data) : data;
}
