// A top-up is cached by itself and in Home's list. These keep the two in step, since either may be shown offline.
import { SECOND_MS, type TopUp } from '@school-wallet/contract';
import type { QueryClient } from '@tanstack/react-query';
import { queryKeys } from '@/api/query-keys';
import { topUpCalls } from '@/api/topups';

const LIST = queryKeys.undismissedTopUps;

export const listedTopUp = (client: QueryClient, id: string) =>
  client.getQueryData<TopUp[]>(LIST)?.find((topUp) => topUp.id === id);

export const listReadAt = (client: QueryClient) => client.getQueryState(LIST)?.dataUpdatedAt || Date.now();

/** Keeps the list's time of reading, because each row's countdown runs from it. */
function changeList(client: QueryClient, change: (list: TopUp[]) => TopUp[]): void {
  client.setQueryData<TopUp[]>(LIST, (list = []) => change(list), { updatedAt: listReadAt(client) });
}

export const unlistTopUp = (client: QueryClient, id: string) =>
  changeList(client, (list) => list.filter((topUp) => topUp.id !== id));

function putInList(client: QueryClient, topUp: TopUp): void {
  if (topUp.status === 'success') return unlistTopUp(client, topUp.id);
  const listAge = Math.round((Date.now() - listReadAt(client)) / SECOND_MS);
  const row = { ...topUp, expires_in_s: topUp.expires_in_s + listAge };
  changeList(client, (list) =>
    listedTopUp(client, row.id) ? list.map((old) => (old.id === row.id ? row : old)) : [row, ...list],
  );
}

/** Lists it at once, so that the form asks before a second top-up even if the next refresh fails. */
export function cacheStartedTopUp(client: QueryClient, topUp: TopUp): void {
  client.setQueryData(queryKeys.topUp(topUp.id), topUp);
  putInList(client, topUp);
}

export async function readTopUp(client: QueryClient, id: string): Promise<TopUp> {
  const topUp = await topUpCalls.get(id);
  if (listedTopUp(client, id)) putInList(client, topUp);
  return topUp;
}

export async function readUndismissedTopUps(client: QueryClient): Promise<TopUp[]> {
  const cached = ({ id }: TopUp) => client.getQueryData<TopUp>(queryKeys.topUp(id));
  // Success is final, so a list that was slow to arrive cannot undo it.
  const list = (await topUpCalls.undismissed()).filter((topUp) => cached(topUp)?.status !== 'success');
  for (const topUp of list.filter(cached)) client.setQueryData(queryKeys.topUp(topUp.id), topUp);
  return list;
}
