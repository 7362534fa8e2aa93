import { act, screen } from '@testing-library/react-native';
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

  test('after a lost reply, Home tells of one that has since failed', async () => {
    await openForm(() => [START, SETTLE].forEach((route) => server.on(route, noAnswer)));
    await type('Amount', '50');
    await press('Top up GHS 50.00');
    await screen.findByText(/We don't know yet/);
    server.on(SETTLE, { status: 200, body: topUp });
    server.on(POLL, { ...topUp, status: 'failed', failure_message: 'The prompt was declined.' });
    await restartApp();
    await screen.findByText('Your last payment did not go through');
    expect(screen.getByText('The prompt was declined.')).toBeOnTheScreen();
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
    [{ status: 'expired' }, "If you were charged, it will still arrive. Don't pay again."],
  ])('polls every five seconds until %j', async (outcome, words) => {
    await wait(16);
    expect(polls()).toBe(4);

    server.on(POLL, { ...topUp, ...outcome });
    await wait(20);
    expect(screen.getByText(words)).toBeOnTheScreen();
    expect(polls()).toBe(5);
  });

  test('says pending, and stops asking, when three minutes pass with no answer', async () => {
    await wait(1);
    server.on(POLL, noAnswer);
    await wait(170);
    expect(screen.getByText('Approve the prompt on your phone')).toBeOnTheScreen();

    await wait(20);
    expect(screen.getByText('Top-up pending')).toBeOnTheScreen();
    const asked = polls();
    await wait(20);
    expect(polls()).toBe(asked);
  });
});
