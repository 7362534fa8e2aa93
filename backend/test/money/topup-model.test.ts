import { DAY_MS, HOUR_MS, MINUTE_MS, plus, SECOND_MS } from '@school-wallet/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nextStep } from '../../src/domain/topup/transition';

const START = '2027-03-01T09:00:00.000Z';
const ASKED = 5000;

const paid = fc
  .constantFrom(
    {},
    { amountMinor: ASKED },
    { amountMinor: 4950 },
    { amountMinor: 5050 },
    { uncreditable: 'EUR 50' },
    { creditedAs: 'OTHER' },
  )
  .map((more) => ({ state: 'success', ...more }));
const trouble = (answer) => fc.boolean().map((setUpFault) => ({ ...answer, detail: 'a code', setUpFault }));
const failed = trouble({ state: 'failed', reason: 'declined' });
const unknown = trouble({ state: 'unknown' });
const undecided = fc.oneof(unknown, fc.constantFrom({ state: 'pending' }, { state: 'not_found' }));
const status = fc.oneof({ arbitrary: undecided, weight: 4 }, paid, failed);
const eventOf = (type, fields = {}) =>
  fc.record(fields).map((values) => ({ type, by: 'clerk', reason: 'Seen', ...values }));

const happening = fc.oneof(
  eventOf('request_answered', {
    answer: fc.oneof(fc.constant({ state: 'accepted' }), unknown, paid, failed),
  }),
  { arbitrary: eventOf('status_answered', { answer: status }), weight: 3 },
  eventOf('callback', { claim: fc.constantFrom('success', 'failure', undefined) }),
  eventOf('staff_credit', {
    answer: status,
    amountMinor: fc.constantFrom(4950, ASKED, 5050),
    isSupport: fc.boolean(),
  }),
  ...['query_started', 'dismissed', 'staff_asked', 'looked_into'].map((type) => eventOf(type)),
  {
    arbitrary: eventOf('clock', {
      ms: fc.constantFrom(-HOUR_MS, 5 * SECOND_MS, 3 * MINUTE_MS, HOUR_MS, DAY_MS, 9 * DAY_MS),
    }),
    weight: 2,
  },
);

function startTopUp() {
  const story = {
    now: START,
    news: [],
    /** The network or a callback has said "paid", and neither the network nor staff have answered that since. */
    owed: false,
    row: {
      ...Object.fromEntries(
        ['failure', 'paid_minor', 'attention', 'network_request_id'].map((name) => [name, null]),
      ),
      ...Object.fromEntries(
        ['request_accepted', 'called_paid', 'left_to_staff', 'dismissed'].map((name) => [name, false]),
      ),
      amount_minor: ASKED,
      status: 'awaiting_approval',
      requests_sent: 1,
      requests_refused: 0,
      next_poll_at: plus(START, 5 * SECOND_MS),
      created_at: START,
      updated_at: START,
    },
    apply(event) {
      const [before, step] = [story.row, nextStep(story.row, event, story.now)];
      if (step instanceof Error) return;
      story.row = { ...before, ...step.changes };
      if (step.news) story.news.push(step.news);
      if (event.answer?.state === 'success') story.owed = 'on the word of the network';
      if (event.claim === 'success') story.owed ||= 'on the word of a callback';
      if (event.answer?.state === 'failed' && story.owed === 'on the word of a callback') story.owed = false;
      if (event.type === 'looked_into' && before.paid_minor === null) story.owed = false;

      expect(story.row.status === 'success').toBe(story.news.includes('credited'));
      if (step.news !== 'credited') return;
      const { state, uncreditable, creditedAs, amountMinor = ASKED } = event.answer;
      expect([state, uncreditable, creditedAs, story.row.paid_minor ?? ASKED]).toEqual([
        'success',
        undefined,
        undefined,
        amountMinor,
      ]);
      if (amountMinor !== ASKED) expect(event.type).toBe('staff_credit');
      if (amountMinor > ASKED) expect(event.isSupport).toBe(true);
    },
  };
  return story;
}

test("whatever happens, a top-up is credited at most once and on the network's word, and no payment is forgotten", () => {
  const property = fc.property(
    fc.array(happening, { maxLength: 14, size: 'max' }),
    undecided,
    (happenings, lastAnswer) => {
      const story = startTopUp();
      for (const event of happenings) {
        if (event.type === 'clock') story.now = plus(story.now, event.ms);
        else story.apply(event);
      }
      // From here on the network says nothing useful, until the polling stops by itself.
      story.now = plus(story.now, DAY_MS);
      for (let polls = 0; story.row.next_poll_at !== null; polls += 1) {
        expect(polls).toBeLessThan(200);
        if (story.row.next_poll_at > story.now) story.now = story.row.next_poll_at;
        story.apply({ type: 'query_started' });
        story.apply({ type: 'status_answered', answer: lastAnswer });
      }
      const { row, news, owed } = story;
      expect(news.filter((each) => each === 'credited').length).toBeLessThanOrEqual(1);
      if (owed && row.status !== 'success') expect(row.attention).not.toBeNull();
      const endings = {
        success: ['credited'],
        failed: ['failed'],
        expired: ['other_payment', 'no_outcome', 'looked_into'],
      };
      expect(endings[row.status]).toContain(news.at(-1));
    },
  );
  fc.assert(property, { seed: 20270301, numRuns: 5000 });
});
