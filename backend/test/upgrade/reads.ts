import { endpointOf } from '../support/examples';

const ABOUT_A_WARD = [
  'limits',
  'limits/history',
  'spend-days',
  'spend-events',
  'blocked-categories',
  'extras',
  'declines',
];
const ABOUT_A_SCHOOL = ['policy', 'reconciliation', 'slips', 'roster-imports', 'merchants', 'wristbands'];

/** Asks a release for everything that the story's people can see, and answers each call with its reply. */
export async function readEverything({ people, schoolId, dates }, clientOf) {
  const answers = [];
  async function read(as, path, query = undefined) {
    const route = `GET ${path}`;
    const body = await clientOf(as).ok(endpointOf(route), { query });
    answers.push({ as, route, query, body });
    return body.items;
  }
  const { efua, kwame, esi, ama, kofi, yaa, yaw } = people;

  for (const as of ['efua', 'kwame', 'esi', 'ama', 'kofi']) {
    for (const path of ['/me', '/policy', '/transactions', '/notifications']) await read(as, path);
    for (const { id } of await read(as, '/tickets')) await read(as, `/tickets/${id}`);
  }
  for (const as of ['efua', 'esi']) {
    for (const path of ['/wards', '/topups', '/momo-numbers', '/notifications/unread']) await read(as, path);
  }
  await read('efua', '/topups', { open: 'true' });
  await read('ama', '/merchants');
  for (const ward of [ama, kofi, yaa]) {
    await read('efua', `/wallets/${ward.wallet_id}`);
    for (const part of ABOUT_A_WARD) await read('efua', `/wards/${ward.id}/${part}`);
  }
  await read('canteen', '/terminal/sales');

  for (const path of ['/admin/me', '/admin/accounts', '/admin/audit']) await read('staff', path);
  for (const part of ABOUT_A_SCHOOL) await read('staff', `/admin/schools/${schoolId}/${part}`);
  for (const { id } of [efua, kwame, esi, ama, kofi, yaa, yaw]) {
    for (const part of ['', '/phone', '/transactions']) await read('staff', `/admin/accounts/${id}${part}`);
  }
  for (const list of ['/admin/topups', '/admin/tickets']) {
    for (const { id } of await read('staff', list)) await read('staff', `${list}/${id}`);
  }
  for (const sheet of ['', '/merchants', '/networks', '/topups', '/payouts'])
    await read('staff', `/admin/statement${sheet}`, dates);
  for (const path of ['/admin/me', '/admin/reconciliation']) await read('support', path);
  return answers;
}
