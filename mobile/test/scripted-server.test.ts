// The other tests can be trusted only while the scripted server notices each of these.
import { accountApi, walletApi } from '@school-wallet/contract';
import { send } from '@/api/transport';
import { guardian, ward } from './support/samples';
import { refusal, server } from './support/server';

const caller = { token: 'access-1', key: 'key-1' };
const body = { ward_id: ward.id, amount_minor: 500, password: 'secret123' };
const expectBreach = (words) => expect(server.takeBreaches()).toEqual([expect.stringContaining(words)]);

test.each([
  ['POST /gifts', { ...walletApi.transfer, path: '/gifts' }, { body }, caller],
  ['body.amount_minor', walletApi.transfer, { body: { ...body, amount_minor: '5' } }, caller],
  ['body.tip', walletApi.transfer, { body: { ...body, tip: 1 } }, caller],
  ['params.id', walletApi.transaction, { params: { id: 'first' } }, caller],
  ['query.type', walletApi.transactions, { query: { type: 'gift' } }, caller],
  ['token', walletApi.transfer, { body }, { key: caller.key }],
  ['key', walletApi.transfer, { body }, { token: caller.token }],
])('a request that breaks the contract at %s is noticed', async (words, endpoint, input, headers) => {
  await expect(send(endpoint, input, headers)).rejects.toMatchObject({ code: 'not_found' });
  expectBreach(words);
});

test.each([
  ['answer.wallet', { ...guardian, wallet: undefined }],
  ['answer.nickname', { ...guardian, nickname: 'Akos' }],
  ['answer.error.details.tries_left', refusal('locked', { tries_left: 'none' })],
  ['answer status', Object.assign(refusal('locked'), { status: 400 })],
])('an answer that breaks the contract at %s is noticed', async (words, reply) => {
  server.on('GET /me', reply);
  await send(accountApi.me, {}, caller).catch(() => {});
  expectBreach(words);
});

test("a settled payment's first answer is checked too", async () => {
  server.on('POST /payments/settle', { status: 200, body: { id: ward.id } });
  await send(walletApi.settlePayment, { body: { key: 'key-0' } }, caller);
  expectBreach('answer.body');
});
