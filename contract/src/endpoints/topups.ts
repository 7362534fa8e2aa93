import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import { amountMinor, byId, flag, id, listOf, paged, phone, text, TEXT_LIMITS } from '../schemas/fields';
import { network, savedMomo, topUp } from '../schemas/topups';

export const topUpApi = defineEndpoints({
  start: {
    method: 'POST',
    path: '/topups',
    summary: 'Ask a Mobile Money account to pay into a wallet',
    access: 'guardian',
    movesMoney: true,
    body: z.object({ target_wallet_id: id, network, msisdn: phone, amount_minor: amountMinor }),
    response: topUp,
  },
  list: {
    method: 'GET',
    path: '/topups',
    summary:
      "The payer's top-ups. With open=true, the last day's that may still be paid; with undismissed=true, also those that failed or were left to staff",
    access: 'guardian',
    query: paged.extend({ open: flag, undismissed: flag }),
    response: listOf(topUp),
  },
  get: {
    method: 'GET',
    path: '/topups/:id',
    summary: 'One top-up',
    access: 'guardian',
    params: byId,
    response: topUp,
  },
  dismiss: {
    method: 'POST',
    path: '/topups/:id/dismiss',
    summary: 'Take an expired or failed top-up off Home. If it is paid after all, it is still credited',
    access: 'guardian',
    params: byId,
    response: topUp,
  },
  networks: {
    method: 'GET',
    path: '/networks',
    summary: 'The networks that can take a top-up',
    access: 'guardian',
    response: z.object({ available: z.array(network) }),
  },
  savedNumbers: {
    method: 'GET',
    path: '/momo-numbers',
    summary: 'Saved Mobile Money numbers; the first is the default',
    access: 'guardian',
    response: listOf(savedMomo),
  },
  saveNumber: {
    method: 'POST',
    path: '/momo-numbers',
    summary: 'Save a number, or update it if it is saved already',
    access: 'guardian',
    body: z.object({ network, msisdn: phone, label: text('A label', TEXT_LIMITS.label).optional() }),
    response: savedMomo,
  },
  chooseNumber: {
    method: 'POST',
    path: '/momo-numbers/:id/default',
    summary: 'Make a saved number the default',
    access: 'guardian',
    params: byId,
  },
  deleteNumber: {
    method: 'DELETE',
    path: '/momo-numbers/:id',
    summary: 'Forget a saved number',
    access: 'guardian',
    params: byId,
  },
});
