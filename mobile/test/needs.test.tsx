import { screen } from '@testing-library/react-native';
import { goTo, openApp, press, type } from './support/app';
import { decline, openWard, serveWard, WARD, wardWith } from './support/limits';
import { guardian, notification, page, uuid, ward } from './support/samples';
import { server } from './support/server';
import { wait } from './support/weak-signal';

const missingBand = { serial: 'BAND234567', status: 'active', reported_missing: true };
const matter = (n, changes) => decline({ id: uuid(n), matter_id: uuid(n), amount_minor: n, ...changes });

test('Home lists what needs the parent, most urgent first, and leaves out what is settled', async () => {
  const refusals_today = [
    matter(300),
    matter(400, { state: 'denied' }),
    matter(500, { state: 'allowed', still_refused_by: null, can_allow: false }),
    matter(600, { still_refused_by: null }),
    matter(700, { state: 'asked' }),
  ];
  await openWard(null, {
    ...wardWith({ balanceMinor: 1999 }),
    days_left: 2,
    wristband: missingBand,
    refusals_today,
  });
  await press('Show 1 more');
  expect(
    screen.getAllByText(/^Kofi('s| asks| cannot)/).map(({ props }) => props.children.replace(/\s/g, ' ')),
  ).toEqual([
    'Kofi asks to spend GHS 7.00 at Canteen',
    'Kofi cannot find their band',
    "Kofi's GHS 3.00 at Canteen was refused",
    "Kofi's balance is low",
  ]);
  expect(screen.getByText('GHS 19.99 left. Lasts about 2 school days.')).toBeOnTheScreen();
  expect(server.requests().filter(({ route }) => route.includes(WARD))).toEqual([]);
});

test.each([
  ['at the threshold', wardWith({ balanceMinor: 2000 })],
  ['with the warning off', { ...wardWith({ balanceMinor: 100 }), low_balance_minor: null }],
])('a balance %s needs nobody, and a short history gives no forecast', async (_, shown) => {
  await openWard(null, shown);
  await screen.findByText(shown.full_name);
  expect(screen.queryByText(/Needs you|Lasts/)).toBeNull();
});

test('a low-balance alert opens Top up with that ward chosen', async () => {
  const sister = { ...ward, id: uuid(3), full_name: 'Ama Mensah', wallet: { ...ward.wallet, id: uuid(103) } };
  server.on('GET /notifications', page([notification(1, { kind: 'low_balance', read: true })]));
  await openApp(guardian, () => server.on('GET /wards', page([sister, ward])));
  await goTo('Notifications');
  await press(/News 1/);
  expect(await screen.findByRole('radio', { name: /Kofi/, checked: true })).toBeOnTheScreen();
});

test('the threshold is changed and turned off', async () => {
  server.on(`PUT ${WARD}/low-balance`, ({ body }) => {
    serveWard({ ...wardWith(), low_balance_minor: body.threshold_minor });
    return body;
  });
  await openWard('WardDetail');
  await press(/Below GHS 20.00/);
  await type('Warn below', '35');
  await press('Warn below GHS 35.00');
  await press(/Below GHS 35.00/);
  await wait(1);
  await press('Turn the warning off');
  expect(await screen.findByText('Off')).toBeOnTheScreen();
});

test('a missing band is marked found', async () => {
  server.on(`POST ${WARD}/wristband/found`, () => {
    serveWard(wardWith());
    return wardWith().wristband;
  });
  await openWard(null, { ...wardWith(), wristband: missingBand });
  await press('See band: Kofi cannot find their band');
  await press('It has been found');
  await screen.findByText('Band active');
  expect(screen.queryByText('It has been found')).toBeNull();
});
