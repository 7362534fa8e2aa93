import { formatMoney, type AttemptOutcome, type Endpoint, type InputOf } from '@school-wallet/contract';
import { staffSessionApi, type staffWalletApi } from '@school-wallet/contract/staff';
import { call } from '../api/client';
import { payOnceAs, savedInBrowser, type Saved } from '../api/paying';
import { firstReleasePayout } from '../api/stored';

/** The note names the payment in a sentence: "payout of GHS 5.00 from Ama's wallet". */
export type PaymentOutcome = AttemptOutcome<string> & { isEarlier: boolean };

/** 0.1.0 saved an unanswered payout with its session, and not with who made it. */
async function adoptFirstReleasePayout(saved: Saved<string>, token: string): Promise<void> {
  const text = firstReleasePayout.get();
  if (!text || (await saved.read())) return;
  const { key, session, request } = JSON.parse(text) as Record<'key' | 'session' | 'request', string>;
  // After a new login, only finding the payout under this person's keys shows that it is theirs.
  const isTheirs =
    session === token || (await call(staffSessionApi.settle, { body: { key } }, { token })).status < 300;
  if (!isTheirs) return;
  const [, , { body }] = JSON.parse(request) as [string, string, InputOf<typeof staffWalletApi.payOut>];
  await saved.write({ key, note: `payout of ${formatMoney(body.amount_minor)} (${body.reason})` });
  firstReleasePayout.set(null);
}

/** One staff member's way of moving money, for the length of one session. */
export function paymentsOf(staffId: string, token: string) {
  const saved = savedInBrowser<string>('staff', staffId);
  const once = payOnceAs(staffSessionApi.settle, { token }, saved);

  async function learn(): Promise<PaymentOutcome | null> {
    await adoptFirstReleasePayout(saved, token);
    const earlier = await once.learn();
    return earlier && { ...earlier, isEarlier: true };
  }

  async function pay<E extends Endpoint>(note: string, endpoint: E, input: InputOf<E>) {
    const earlier = await learn();
    // Cash may have been handed over for an earlier one, so even its failure is told, unless this is its repeat.
    const isRepeatOfFailure = earlier?.state === 'refused' && earlier.note === note;
    return earlier && !isRepeatOfFailure
      ? earlier
      : once.pay(note, (key) => call(endpoint, input, { key, token }));
  }

  return { learn, pay, acknowledge: (key: string) => once.acknowledge(key) };
}
