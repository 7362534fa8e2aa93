import { authApi, recoveryApi } from '@school-wallet/contract';
import { demoApi } from '@school-wallet/contract/demo';
import { setTimeout as sleep } from 'node:timers/promises';
import { readableCode } from '../../src/platform/random';
import { createClient } from './client';

export const NEW_PASSWORD = 'kenkey-and-9-fish';

export const inventedAccount = () => ({ account_id: readableCode(10) });

export const codeIn = (text) => /^\d{6}/.exec(text)?.[0];

/** Six digits that are not `code`; a different `step` gives different ones. */
export const otherThan = (code, step = 0) => String((Number(code) + 1 + step) % 1_000_000).padStart(6, '0');

/** The calls of someone recovering `person`'s account on the backend at `url`, with its `known_device_token` if it has one. */
export function recoveryOf(url, person) {
  const { call, ok } = createClient(url);
  const { account_id, known_device_token } = person;
  const asking = { account_id, known_device_token };
  const recovery = {
    forgot: (input = {}) => call(recoveryApi.forgot, { ...input, body: asking }),
    reset: (code, new_password = NEW_PASSWORD, input = {}) =>
      call(recoveryApi.reset, { ...input, body: { ...asking, code, new_password } }),
    check: (code) => call(recoveryApi.checkCode, { body: { ...asking, code } }),
    logIn: (password) => call(authApi.login, { body: { ...asking, password } }),

    /** The codes on the demo phone, newest first. */
    codes: async () =>
      (await ok(demoApi.sms, { query: { to: person.phone } })).items.flatMap(
        ({ body }) => codeIn(body) ?? [],
      ),

    /** Does `ask`, then waits for the code that it sends. */
    async codeAfter(ask) {
      const before = (await recovery.codes()).length;
      await ask();
      for (let look = 0; look < 1000; look++) {
        const codes = await recovery.codes();
        if (codes.length > before) return codes[0];
        await sleep(20);
      }
      throw new Error('No code reached the demo phone.');
    },
    getCode: () => recovery.codeAfter(() => ok(recoveryApi.forgot, { body: asking })),

    /** Sends wrong codes one after another, and answers the replies. */
    async guessWrong(count, code = '000000') {
      const answers = [];
      for (let step = 0; step < count; step++) answers.push(await recovery.reset(otherThan(code, step)));
      return answers;
    },
  };
  return recovery;
}
