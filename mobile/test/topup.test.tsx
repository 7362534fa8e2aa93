import { act, screen, waitFor } from '@testing-library/react-native';
import { goTo, openApp, press, restartApp, type } from './support/app';
import { phone } from './support/phone';
import { guardian, page, topUp, uuid, ward } from './support/samples';
import { noAnswer, refusal, server } from './support/server';

const START = 'POST /topups';
const SETTLE = 'POST /payments/settle';
const POLL = `GET /topups/${topUp.id}`;

async function openForm(script = () => {}) {
  await openApp(guardian, () => {
    server.on('GET /networks', { available: ['mtn', 'telecel'] });
    server.on('GET /momo-numbers', page([]));
    server.on(START, topUp);
    server.on(POLL, topUp);
    script();
  });
  await press('Top up');
}
const saved = (network, msisdn) => () =>
  server.on('GET /momo-numbers', page([{ id: uuid(5), network, msisdn, label: '' }]));

describe('the form', () => {
  test.each([
    ['19.99', 'GHS 19.99', 1999],
    ['12,50', 'GHS 12.50', 1250],
    ['1,500', 'GHS 1,500.00', 150000],
  ])('%s is sent as the button reads, from the saved number', async (typed, shown, amount_minor) => {
    await openForm(saved('telecel', '0201112222'));
    await screen.findByDisplayValue('020 111 2222');
    await type('Amount', typed);
    await press(`Top up ${shown}`);

    await screen.findByText('Approve the prompt on your phone');
    expect(server.requests(START).map(({ body }) => body)).toEqual([
      { target_wallet_id: ward.wallet.id, network: 'telecel', msisdn: '0201112222', amount_minor },
    ]);
  });

  test("another network's prefix warns and still pays", async () => {
    await openForm();
    await type('MoMo number', '+233 20 111 2222');
    await screen.findByText('Number may not match network');
    await press('GHS 50', 'radio');
    await press('Top up GHS 50.00');

    await screen.findByText(/Dial \*170#, open My Wallet, then My Approvals/);
    expect(server.requests(START)[0].body).toMatchObject({ network: 'mtn', msisdn: '0201112222' });
  });

  test('a saved number that arrives late does not replace a typed one', async () => {
    let deliver;
    await openForm(() => server.on('GET /momo-numbers', () => new Promise((resolve) => (deliver = resolve))));
    await type('MoMo number', '0559998888');
    await act(async () =>
      deliver(page([{ id: uuid(5), network: 'telecel', msisdn: '0201112222', label: '' }])),
    );
    await act(() => jest.advanceTimersByTimeAsync(20));

    expect(screen.getByLabelText('MoMo number')).toHaveDisplayValue('0559998888');
  });

  test('an unavailable network says so and cannot be used', async () => {
    await openForm(saved('airteltigo', '0271112222'));
    await screen.findByText(/This network cannot take top-ups/);
    await type('Amount', '5');
    expect(screen.getByRole('button', { name: 'Top up GHS 5.00' })).toBeDisabled();
  });

  test("the school's range shows beside the amount", async () => {
    await openForm(() => server.on(START, refusal('amount_out_of_range')));
    await type('Amount', '2500');
    await press('Top up GHS 2,500.00');
    expect(await screen.findAllByText('That amount is outside what the school allows.')).toHaveLength(1);
  });

  test('asks before starting another while one is open', async () => {
    await openForm(() => server.on('GET /topups', page([topUp])));
    await type('Amount', '5');
    await press('Top up GHS 5.00');
    await screen.findByText(/GHS 50.00 \(SW4T8N2PQ6\) is still open/);
    await press('Cancel');
    expect(server.requests(START)).toEqual([]);

    await press('Top up GHS 5.00');
    await press('Start another');
    expect(server.requests(START)).toHaveLength(1);
  });

  test('asks about one just started, though the open list could not be refreshed', async () => {
    await openForm();
    server.on('GET /topups', noAnswer);
    await type('Amount', '50');
    await press('Top up GHS 50.00');
    await press('Check later');
    await press('Top up');
    await type('Amount', '50');
    await press('Top up GHS 50.00');
    expect(await screen.findByText('Start another top-up?')).toBeOnTheScreen();
  });

  test('trying a failed one again starts from its amount, number and network', async () => {
    const failed = { ...topUp, status: 'failed', network: 'telecel', msisdn: '0559998888' };
    await openForm(saved('mtn', '0241112222'));
    server.on(POLL, failed);
    await goTo('TopUpStatus', { topUpId: topUp.id });
    await press('Try again');
    await press('Top up GHS 50.00');
    expect(server.requests(START)[0].body).toMatchObject({ network: 'telecel', msisdn: '0559998888' });
  });

  test.each([
    ['for another wallet', { target_wallet_id: guardian.wallet.id }],
    ['that failed', { status: 'failed' }],
    ['left to the school', { status: 'expired', left_to_staff: true }],
  ])('does not ask about one %s', async (_, changes) => {
    await openForm(() => server.on('GET /topups', page([{ ...topUp, id: uuid(301), ...changes }])));
    await type('Amount', '5');
    await press('Top up GHS 5.00');
    expect(server.requests(START)).toHaveLength(1);
  });

  describe('after a lost reply', () => {
    const failed = { ...topUp, status: 'failed', failure_message: 'The prompt was declined.' };

    beforeEach(async () => {
      await openForm(() => [START, SETTLE].forEach((route) => server.on(route, noAnswer)));
      await type('Amount', '50');
      server.on('GET /topups', page([topUp]));
      await press('Top up GHS 50.00');
      await screen.findByText('Your top-up of GHS 50.00 for Kofi may have been sent');
      server.on(SETTLE, { status: 200, body: topUp });
    });

    test('trying again opens the first, and does not ask about starting another', async () => {
      await press('Top up GHS 50.00');
      await screen.findByText('Approve the prompt on your phone');
      expect(server.requests(START)).toHaveLength(1);
    });

    test.each([
      [topUp, /^Awaiting approval/],
      [failed, /^Failed/],
    ])('its row on Home is the only message (%#)', async (now, row) => {
      server.on(POLL, now);
      server.on('GET /topups', page([now]));
      await restartApp();
      await screen.findByText(row);
      await waitFor(() => expect(screen.queryByText(/^Your .*top-up/)).toBeNull());
    });

    test('Home names one that failed and has no row', async () => {
      server.on(POLL, failed);
      server.on('GET /topups', page([]));
      await restartApp();
      await screen.findByText('Your top-up of GHS 50.00 for Kofi did not go through');
      expect(screen.getByText('The prompt was declined.')).toBeOnTheScreen();
    });
  });

  test('is disabled offline', async () => {
    await openForm();
    await type('Amount', '5');
    act(() => phone.setOnline(false));
    expect(screen.getByRole('button', { name: 'Top up GHS 5.00' })).toBeDisabled();
  });
});

describe('waiting for approval', () => {
  async function wait(seconds) {
    for (let passed = 0; passed < seconds; passed++) await act(() => jest.advanceTimersByTimeAsync(1000));
  }
  const polls = () => server.requests(POLL).length;

  beforeEach(async () => {
    await openApp();
    server.on(POLL, topUp);
    await goTo('TopUpStatus', { topUpId: topUp.id });
  });

  test.each([
    [{ status: 'success' }, 'Top-up successful'],
    [{ status: 'failed', failure_message: 'The prompt was declined.' }, 'The prompt was declined.'],
    [{ status: 'expired' }, 'If you were charged, the money will still arrive. If you were not, try again.'],
  ])('polls every five seconds until %j', async (outcome, words) => {
    await wait(16);
    expect(polls()).toBe(4);

    server.on(POLL, { ...topUp, ...outcome });
    await wait(20);
    expect(screen.getByText(words)).toBeOnTheScreen();
    expect(polls()).toBe(5);
  });

  test('says pending when three minutes pass with no answer, and stops asking once one comes', async () => {
    await wait(1);
    server.on(POLL, noAnswer);
    await wait(170);
    expect(screen.getByText('Approve the prompt on your phone')).toBeOnTheScreen();

    await wait(20);
    expect(screen.getByText('Top-up pending')).toBeOnTheScreen();
    server.on(POLL, { ...topUp, status: 'expired' });
    await wait(11);
    expect(screen.getByText('Top-up expired')).toBeOnTheScreen();
    const asked = polls();
    await wait(20);
    expect(polls()).toBe(asked);
  });
});

describe('the ending', () => {
  const DISMISS = `POST /topups/${topUp.id}/dismiss`;
  const ROW = new RegExp(`· ${topUp.reference}`);

  const openHome = (changes) =>
    openApp(guardian, () => {
      const ended = { ...topUp, ...changes };
      server.on('GET /topups', () => page(server.requests(DISMISS).length > 0 ? [] : [ended]));
      for (const route of [POLL, DISMISS]) server.on(route, ended);
    });

  test('an expired one is tried again from a filled form, with no second warning', async () => {
    await openHome({ status: 'expired', msisdn: '0559998888' });
    server.on(START, topUp);
    await press(ROW);
    await press('Try again');
    await press('Top up GHS 50.00');
    expect(server.requests(START)).toMatchObject([{ body: { msisdn: '0559998888' } }]);
    expect(server.requests(DISMISS)).toEqual([]);
  });

  test.each([
    [3, 3],
    [5, 2],
  ])('of %i rows on Home, %i show at first', async (count, atFirst) => {
    const rows = Array.from({ length: count }, (_, n) => ({
      ...topUp,
      id: uuid(310 + n),
      status: 'expired',
    }));
    await openApp(guardian, () => server.on('GET /topups', page(rows)));
    expect(await screen.findAllByText(ROW)).toHaveLength(atFirst);
    if (atFirst < count) await press(`Show ${count - atFirst} more top-ups`);
    expect(screen.getAllByText(ROW)).toHaveLength(count);
    expect(screen.queryByText(/more top-ups/)).toBeNull();
  });

  test('an expired row can be dismissed', async () => {
    await openHome({ status: 'expired' });
    await press('Dismiss GHS 50.00 top-up for Kofi');
    await waitFor(() => expect(screen.queryByText(ROW)).toBeNull());
  });

  test('a failure stays on Home until its result has been seen', async () => {
    await openHome({ status: 'failed', failure_message: 'The prompt was declined.' });
    await screen.findByText(`Failed · ${topUp.reference}`);
    expect(server.requests('GET /topups')[0].query).toEqual({ undismissed: 'true' });
    await press(ROW);
    await screen.findByText('The prompt was declined.');
    await act(() => jest.advanceTimersByTimeAsync(1000));
    await press('Done');
    expect(screen.queryByText(ROW)).toBeNull();
    expect(server.requests(DISMISS)).toHaveLength(1);
  });

  test.each([
    [{ status: 'expired', left_to_staff: true }, 'GHS 50.00', /give the school reference SW4T8N2PQ6/, true],
    [
      { status: 'expired', left_to_staff: true, paid_minor: 4950 },
      'GHS 49.50',
      /not GHS 50.00.*reference SW4T8N2PQ6/,
      false,
    ],
    [{ status: 'success', paid_minor: 4950 }, 'GHS 49.50', /paid GHS 49.50.*in the wallet/, false],
  ])('%j shows %s and its last word', async (changes, amount, words, canTryAgain) => {
    await openHome(changes);
    await goTo('TopUpStatus', { topUpId: topUp.id });
    await screen.findByText(words);
    expect(screen.getByText(amount)).toBeOnTheScreen();
    expect(screen.queryByText('Try again') !== null).toBe(canTryAgain);
  });

  test.each([
    ['success', 'Top-up successful', 0],
    ['failed', 'Top-up failed', 1],
  ])(
    'after %s it is not shown as open, though the list cannot be read again',
    async (status, title, rows) => {
      await openHome({});
      await screen.findByText(ROW);
      for (const route of ['GET /topups', DISMISS]) server.on(route, noAnswer);
      server.on(POLL, { ...topUp, status });
      await press(ROW);
      await screen.findByText(title);
      await act(() => jest.advanceTimersByTimeAsync(2000));
      await act(async () => phone.setOnline(false));
      await restartApp();

      await screen.findByText('Kofi Mensah');
      expect(screen.queryAllByText(ROW)).toHaveLength(rows);
      expect(screen.queryAllByText(/^Failed/)).toHaveLength(rows);
    },
  );
});
