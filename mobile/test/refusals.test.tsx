// A refusal is on screen for as long as it is true.
import { screen } from '@testing-library/react-native';
import { goTo, openApp, press, type } from './support/app';
import { canteen, pick, review, tap } from './support/forms';
import { openAsStudent, serveWard, wardWith } from './support/limits';
import { queryClient } from './support/process';
import { guardian, page, uuid, ward } from './support/samples';
import { refusal, server } from './support/server';
import { wait } from './support/weak-signal';

const REFUSED = 'The server said no.';
const withBalance = (balance_minor) => ({ ...guardian, wallet: { ...guardian.wallet, balance_minor } });

async function beRefused(route, code, label, details = {}) {
  server.on(route, refusal(code, details, REFUSED));
  if (route !== 'POST /topups') await review(label);
  await tap(label);
  await wait(1);
  expect(screen.getByText(REFUSED)).toBeOnTheScreen();
}

test('one for the balance goes once the wallet is topped up, and not for a top-up that is too small', async () => {
  await openApp(withBalance(100));
  await goTo('Send');
  await type('Amount', '9');
  await beRefused('POST /transfers', 'insufficient_balance', 'Send GHS 9.00');
  for (const [balance, shown] of [
    [500, 1],
    [900, 0],
  ]) {
    server.on('GET /me', withBalance(balance));
    await wait(61);
    expect(screen.queryAllByText(REFUSED)).toHaveLength(shown);
  }
});

test.each([
  ['Send', 'POST /transfers', 'Send GHS 9.00'],
  ['TopUp', 'POST /topups', 'Top up GHS 9.00'],
])('on %s, one for a frozen wallet goes when another ward is chosen', async (name, route, label) => {
  const wallet = { ...ward.wallet, id: uuid(103), owner_id: uuid(3) };
  const sister = { ...ward, id: uuid(3), full_name: 'Esi Mensah', wallet };
  await openApp(guardian, () => server.on('GET /wards', page([wardWith({ frozen: true }), sister])));
  await goTo(name, { wardId: ward.id });
  await type('Amount', '9');
  await beRefused(route, 'wallet_frozen', label);
  await press(/^Esi Mensah/, 'radio');
  expect(screen.queryByText(REFUSED)).toBeNull();
});

test('one for a blocked category goes when it is unblocked', async () => {
  server.on('GET /merchants', page([canteen]));
  await openAsStudent();
  await goTo('Pay');
  await type('Amount', '2');
  await pick('Pay to', canteen.id);
  serveWard(wardWith(), { blocked: ['meals'] });
  await beRefused('POST /purchases', 'category_blocked', 'Pay GHS 2.00');
  serveWard(wardWith());
  // As the notification of the change does.
  void queryClient().invalidateQueries();
  await wait(1);
  expect(screen.queryByText(/said no|will be declined/)).toBeNull();
});

test('one that names a wait goes when that is over', async () => {
  await openApp();
  await goTo('Send');
  await type('Amount', '9');
  await beRefused('POST /transfers', 'rate_limited', 'Send GHS 9.00', { retry_after_s: 20 });
  await wait(20);
  expect(screen.queryByText(REFUSED)).toBeNull();
});
