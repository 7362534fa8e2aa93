// Where today's answers are meant to differ from a release's recorded ones. Each difference is in the changelog.
import { expect } from 'vitest';

const AMENDMENTS = {
  '0.1.0'(answers, { people: { ama, yaa } }) {
    const answerTo = (as, route) => answers.find((each) => each.as === as && each.route === route).body;

    // The note on what Efua sent is no longer shown to Ama's other guardian.
    const seenByKwame = answerTo('kwame', 'GET /transactions').items;
    seenByKwame.find(({ type, wallet_id }) => type === 'transfer_in' && wallet_id === ama.wallet_id).note =
      null;

    // A refund now counts on its purchase's day. The story has each of Ama's.
    const refundsOf = { daily: 0, weekly: 250, monthly: 50 };
    const amasSpending = [
      answerTo('ama', 'GET /me').spending,
      answerTo('efua', `GET /wards/${ama.id}/limits`).spending,
      answerTo('efua', 'GET /wards').items.find(({ id }) => id === ama.id).spending,
    ];
    for (const spending of amasSpending) {
      for (const [period, refunds_minor] of Object.entries(refundsOf)) {
        const { limit_minor, extra_minor, purchases_minor } = spending[period];
        const spent_minor = purchases_minor - refunds_minor;
        Object.assign(spending[period], {
          refunds_minor,
          spent_minor,
          remaining_minor: limit_minor + extra_minor - spent_minor,
        });
      }
      spending.can_spend_now_minor = spending.daily.remaining_minor;
    }
    const refundsByDay = { '2026-03-30': 200, '2026-04-01': 50, '2026-04-02': 0 };
    for (const row of answerTo('efua', `GET /wards/${ama.id}/spend-days`).items)
      row.refunds_minor = refundsByDay[row.day];

    // Yaa was using the number of Esi, who had been unlinked. She now has a guardian's, and they are told.
    const guardiansPhone = expect.toBeOneOf(['efua', 'kwame'].map((as) => answerTo(as, 'GET /me').phone));
    answerTo('staff', `GET /admin/accounts/${yaa.id}`).phone = guardiansPhone;
    answerTo('staff', 'GET /admin/accounts').items.find(({ id }) => id === yaa.id).phone = guardiansPhone;
    for (const { body } of answers.filter(({ route }) => route.endsWith('/phone'))) delete body.sharing;
    const notice = { title: "Yaa Sample's phone number was changed" };
    for (const as of ['efua', 'kwame']) answerTo(as, 'GET /notifications').items.unshift(notice);
    const unread = answerTo('efua', 'GET /notifications/unread');
    Object.assign(unread, { count: unread.count + 1, latest: [notice, ...unread.latest.slice(0, -1)] });
  },
};

export function expectedAnswers(version, release) {
  const answers = structuredClone(release.answers);
  AMENDMENTS[version]?.(answers, release);
  return answers;
}
