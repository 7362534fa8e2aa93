// A refused purchase, from the refusal to its answer, as each person's screens show it.
import { screen } from '@testing-library/react-native';
import { goTo, press, type } from './support/app';
import { pick, tap } from './support/forms';
import { decline, openAsStudent, openWard, serveWard, WARD, wardWith } from './support/limits';
import { notification, page, student } from './support/samples';
import { noAnswer, refusal, server } from './support/server';
import { wait, weakSignalTo } from './support/weak-signal';

const ALLOW = `${WARD}/declines/${decline().id}/allow`;
const PURCHASE = "Kofi's GHS 5.00 at Canteen";
const answered = { answered_by_name: 'Yaw Mensah', answered_at: '2027-03-01T09:00:00.000Z', can_ask: false };
const asked = decline({ state: 'asked', can_ask: false });
const allowed = decline({ ...answered, state: 'allowed', can_allow: false, still_refused_by: null });
const withdrawn = decline({ ...answered, state: 'withdrawn' });
const denied = decline({ ...answered, state: 'denied' });

const wardIn = (matter, facts) => ({ ...wardWith(facts), refusals_today: [matter] });
const open = (name, matter, facts) => openWard(name, wardIn(matter, facts), { declines: [matter] });

function becomes(matter) {
  serveWard(wardIn(matter), { declines: [matter] });
  return matter;
}

function allowing(matter = allowed) {
  const { still_refused_by } = becomes(matter);
  return { decline: matter, spending: wardWith().spending, balance_short_minor: 0, still_refused_by };
}

test("a refusal's alert leads to Allow: two taps", async () => {
  server.on('GET /notifications', page([notification(1, { kind: 'purchase_declined', read: true })]));
  server.on(`POST ${ALLOW}`, () => allowing());
  await open(null, decline());
  await goTo('Notifications');
  await press(/News 1/);
  await press(`Allow ${PURCHASE}`);
  expect(await screen.findByText('Allowed. Kofi can pay now.')).toBeOnTheScreen();
  expect(server.requests(`GET ${WARD}/declines`)[0].query).toMatchObject({ folded: 'true' });
});

test('a refusal gives what is left now, and not what was left at the till', async () => {
  await open('Declines', asked, { daily: { purchasesMinor: 950 } });
  expect(await screen.findByText('Over the daily limit: GHS 0.50 left today.')).toBeOnTheScreen();
});

test.each([
  ['wallet_frozen', 'The wallet is frozen.', 'Ask school'],
  ['category_blocked', 'This kind of purchase is blocked.', 'See limits'],
  ['band_not_active', 'The band cannot pay just now.', 'See band'],
  ['insufficient_balance', 'The balance is GHS 1.00 short.', 'Top up'],
])('Allow names what still stops the purchase: %s', async (still_refused_by, words, remedy) => {
  server.on(`POST ${ALLOW}`, () => allowing({ ...allowed, still_refused_by }));
  await open('Declines', asked, { balanceMinor: 400 });
  await press(`Allow ${PURCHASE}`);
  await screen.findByText(words);
  expect(screen.getByRole('button', { name: remedy })).toBeOnTheScreen();
  expect(screen.queryByText(/can pay now/)).toBeNull();
});

test("Allow after the other guardian's no says who, and goes ahead only when asked to", async () => {
  server.on(`POST ${ALLOW}`, ({ body }) => {
    if (body.despite_no) return allowing();
    becomes(denied);
    return refusal('already_answered', answered, 'Yaw Mensah has already said no to this.');
  });
  await open(null, asked);
  await press(`Allow ${PURCHASE}`);
  await screen.findByText('Yaw Mensah has already said no to this.');
  await wait(2);
  expect(screen.queryByText('Needs you', { includeHiddenElements: true })).toBeNull();
  await press('Allow anyway');
  await screen.findByText('Allowed. Kofi can pay now.');
  expect(server.requests(`POST ${ALLOW}`).map(({ body }) => body)).toEqual([
    { despite_no: false, seen_answered_at: null },
    { despite_no: true, seen_answered_at: denied.answered_at },
  ]);
});

describe('an Allow on Home whose reply is lost', () => {
  let signal;
  beforeEach(async () => {
    await open(null, asked);
    signal = weakSignalTo(`POST ${ALLOW}`, () => allowing());
    signal.loses = 'reply';
    await press(`Allow ${PURCHASE}`);
    await wait(2);
  });

  const told = () => screen.queryByText(/^(Allowed|Approval withdrawn)/)?.props.children;

  test('is confirmed later, though its row has gone by then', async () => {
    expect(screen.queryByText('Needs you')).toBeNull();
    signal.mend();
    await wait(10);
    expect(told()).toBe('Allowed by Yaw Mensah');
  });

  test('still names what stops the purchase', async () => {
    becomes({ ...allowed, still_refused_by: 'wallet_frozen' });
    signal.mend();
    await wait(10);
    expect(told()).toBe('Allowed by Yaw Mensah, but it cannot be paid yet. The wallet is frozen.');
  });

  test('says nothing after logout', async () => {
    await goTo('Tabs', { screen: 'Profile' });
    await tap('Log out');
    await tap('Log out');
    signal.mend();
    await wait(10);
    expect(told()).toBeUndefined();
  });

  test('and which is withdrawn meanwhile, is not called allowed, even while that cannot be read', async () => {
    server.on(`GET ${WARD}/declines`, noAnswer);
    signal.mend();
    await wait(10);
    expect(told()).toBeUndefined();
    becomes(withdrawn);
    await wait(10);
    expect(told()).toBe('Approval withdrawn by Yaw Mensah');
  });
});

async function withdrawLosing(part) {
  await open('WardDetail', allowed);
  await wait(1);
  const signal = weakSignalTo(`DELETE ${ALLOW}`, () => withdrawn);
  signal.loses = part;
  await press(`Withdraw the approval of ${PURCHASE}`);
  return signal;
}

test('Withdraw tapped again after a lost reply is sent again, since it may have been allowed again', async () => {
  const signal = await withdrawLosing('reply');
  await wait(2);
  signal.mend();
  await press(`Withdraw the approval of ${PURCHASE}`);
  await screen.findByText('Approval withdrawn.');
  expect(signal.timesApplied).toBe(2);
});

test('a Withdraw that never arrived is reported with its purchase', async () => {
  const signal = await withdrawLosing('request');
  await goTo('Tabs', { screen: 'Profile' });
  signal.mend();
  await wait(10);
  expect(screen.getByText('That did not go through. Try again.')).toBeOnTheScreen();
  expect(screen.getByText('GHS 5.00 at Canteen')).toBeOnTheScreen();
});

test('a second Allow, tapped while the first hangs and is then lost, gets an answer of its own', async () => {
  await open('WardDetail', asked);
  await wait(1);
  let lose;
  server.on(`POST ${ALLOW}`, () => new Promise((resolve) => (lose = resolve)).then(noAnswer));
  await press(`Allow ${PURCHASE}`);
  await goTo('Tabs', { screen: 'Home' });
  await press(`Allow ${PURCHASE}`);
  server.on(`POST ${ALLOW}`, refusal('already_answered', answered));
  server.on('POST /payments/settle', () => {
    server.on('POST /payments/settle', { status: 200, body: allowing() });
    return noAnswer();
  });
  lose();
  expect(await screen.findByText('The answer was no')).toBeOnTheScreen();
});

test('a No that never arrived is not brought up after an Allow that did', async () => {
  server.on(`POST ${ALLOW}`, () => allowing());
  await open(null, asked);
  const signal = weakSignalTo(`POST ${WARD}/declines/${asked.id}/refuse`, () => denied);
  signal.loses = 'request';
  await press(`No to ${PURCHASE}`);
  await wait(2);
  signal.mend();
  await press(`Allow ${PURCHASE}`);
  await screen.findByText('Allowed. Kofi can pay now.');
  await wait(10);
  expect(screen.queryByText(/did not (reach us|go through)|^Allowed by/)).toBeNull();
});

test("a no that meets the other guardian's Allow says so, and can withdraw it", async () => {
  server.on(`POST ${WARD}/declines/${asked.id}/refuse`, () => becomes(allowed));
  server.on(`DELETE ${ALLOW}`, () => becomes(withdrawn));
  await open(null, asked);
  await press(`No to ${PURCHASE}`);
  await screen.findByText('Yaw Mensah has already allowed it');
  await press('Withdraw it');
  expect(await screen.findByText('Approval withdrawn.')).toBeOnTheScreen();
});

test('a no that comes after a Withdraw does not claim to have been passed on', async () => {
  server.on(`POST ${WARD}/declines/${asked.id}/refuse`, () => becomes(withdrawn));
  await open(null, asked);
  await press(`No to ${PURCHASE}`);
  expect(await screen.findByText('Approval withdrawn by Yaw Mensah')).toBeOnTheScreen();
});

test('an approval is withdrawn and given again, though no refresh arrives between', async () => {
  server.on(`DELETE ${ALLOW}`, withdrawn);
  server.on(`POST ${ALLOW}`, () => allowing());
  await open('WardDetail', allowed);
  await wait(1);
  server.on('GET /wards', () => new Promise(() => {}));
  await press(`Withdraw the approval of ${PURCHASE}`);
  await screen.findByText('Approval withdrawn by Yaw Mensah');
  expect(screen.queryByText(/^Allowed by/)).toBeNull();
  await wait(1);
  await press(`Allow again ${PURCHASE}`);
  expect(await screen.findByText('Allowed by Yaw Mensah')).toBeOnTheScreen();
  expect(server.requests(`POST ${ALLOW}`)).toMatchObject([
    { body: { seen_answered_at: withdrawn.answered_at } },
  ]);
});

test('Allow on an old Home says that the purchase is paid, and the request goes', async () => {
  await open(null, asked);
  await screen.findByText('Needs you');
  serveWard(wardWith());
  server.on(`POST ${ALLOW}`, refusal('cannot_allow', {}, 'This purchase has already been paid for.'));
  await press(`Allow ${PURCHASE}`);
  await wait(1);
  expect(screen.queryByText('Needs you')).toBeNull();
  expect(screen.getByText('This purchase has already been paid for.')).toBeOnTheScreen();
});

test('Pay takes an approval for exactly its amount, though the band is stopped', async () => {
  server.on('GET /merchants', page([{ id: allowed.merchant_id, name: 'Canteen', category: 'meals' }]));
  await openAsStudent(wardIn({ ...allowed, still_refused_by: 'band_not_active' }));
  await press('Pay');
  await type('Amount', '5');
  await pick('Pay to', allowed.merchant_id);
  expect(screen.getByText('It can be paid once, until midnight.')).toBeOnTheScreen();
  expect(screen.queryByText('This will be declined')).toBeNull();
  await type('Amount', '5.01');
  expect(screen.getByText('This will be declined')).toBeOnTheScreen();
});

describe("a student's open Home", () => {
  const tillSays = (refusals_today) =>
    server.on('GET /me', { ...student, spending: wardWith().spending, refusals_today });

  test('shows a refusal at the till by itself, and then that it was paid', async () => {
    await openAsStudent();
    await wait(1);
    tillSays([becomes(decline())]);
    await wait(11);
    expect(screen.getByText('Ask a guardian to allow it')).toBeOnTheScreen();

    tillSays([]);
    becomes(decline({ state: 'paid', still_refused_by: null, can_allow: false, can_ask: false }));
    await wait(11);
    await screen.findByText('Paid afterwards');
    expect(screen.queryByText('Ask a guardian to allow it')).toBeNull();
  });

  test('puts a refusal that is not about a limit above Pay', async () => {
    await openAsStudent();
    await wait(1);
    const wrongPin = { reason: 'wrong_pin', message: 'Wrong PIN.', periods: [], still_refused_by: null };
    tillSays([decline({ ...wrongPin, can_allow: false, can_ask: false })]);
    await wait(11);
    expect(screen.getAllByText(/^(Wrong PIN\.|Pay)$/).map(({ props }) => props.children)).toEqual([
      'Wrong PIN.',
      'Pay',
    ]);
  });
});
