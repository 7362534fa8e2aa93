import { act, screen } from '@testing-library/react-native';
import { DAY_MS, dayOf, plus } from '@school-wallet/contract';
import { useClock } from '@/store/clock';
import { goTo, press, type } from './support/app';
import { decline, limitChange, openAsStudent, openWard, serveWard, WARD, wardWith } from './support/limits';
import { phone } from './support/phone';
import { queryClient } from './support/process';
import { page, uuid } from './support/samples';
import { noAnswer, refusal, server } from './support/server';

const DECLINE = `${WARD}/declines/${decline().id}`;
const daysFromNow = (count) => plus(new Date().toISOString(), count * DAY_MS);
const { spending } = wardWith();
const extra = {
  id: uuid(500),
  period: 'daily',
  amount_minor: 300,
  granted_by_name: 'Yaw Mensah',
  created_at: daysFromNow(0),
  lapses_at: spending.daily.resets_at,
};

const setClockAhead = (days) => act(async () => useClock.setState({ offsetMs: days * DAY_MS }));

describe('the ward card', () => {
  test("shows today's spend and the limit nearest to stopping it, asking the server for nothing more", async () => {
    await openWard(null, wardWith({ weekly: { limitMinor: 5000, purchasesMinor: 4950 } }));
    await screen.findByText('GHS 8.00 / 10.00 spent today');
    expect(screen.getByText('GHS 0.50 left this week')).toBeTruthy();
    expect(server.requests().filter(({ route }) => route.includes(WARD))).toEqual([]);
  });
});

describe('"Can spend now" names what holds it', () => {
  test.each([
    [{}, 'Left of the daily limit. It resets at midnight.'],
    [{ weekly: { limitMinor: 800 } }, 'The weekly limit is used up. It resets on Monday.'],
    [{ daily: { limitMinor: 0 } }, 'The daily limit is set to zero.'],
    [{ balanceMinor: 150 }, 'The whole balance. The limits would allow more.'],
    [{ frozen: true }, 'Nothing can be spent while the wallet is frozen.'],
  ])('%j', async (facts, words) => {
    await openAsStudent(wardWith(facts));
    expect(await screen.findByText(words)).toBeTruthy();
  });
});

test('Ward detail explains refunds and extras, and reads its chart aloud', async () => {
  const day = { day: dayOf(daysFromNow(0)), purchases_minor: 800, refunds_minor: 100, outside_minor: 0 };
  const facts = { daily: { extraMinor: 300, refundsMinor: 100 }, weekly: { limitMinor: 5000 } };
  await openWard('WardDetail', wardWith(facts), { 'spend-days': [day] });
  await screen.findByText('GHS 7.00 / 13.00 spent');
  expect(screen.getByText('GHS 10.00 limit + GHS 3.00 extra')).toBeTruthy();
  expect(screen.getByText('GHS 8.00 bought − GHS 1.00 refunded')).toBeTruthy();
  await screen.findByLabelText(/^Chart: GHS 7.00 spent this week, of a GHS 50.00 limit. GHS 7.00 by \w+day/);
});

test('an extra that another limit would cancel out is pointed out before it is granted', async () => {
  server.on(`POST ${WARD}/extras`, { spending });
  await openWard('WardDetail', wardWith({ weekly: { limitMinor: 1100 } }));
  await press('Allow extra');
  await type('Extra amount', '5');
  expect(screen.getByText('Kofi could then spend GHS 3.00')).toBeTruthy();
  await press('Allow GHS 5.00 extra');
  expect(server.requests(`POST ${WARD}/extras`)[0].body).toEqual({ period: 'daily', amount_minor: 500 });
});

test('the extra sheet follows the school turning periods off', async () => {
  const OFF = { allowed: false };
  const schoolChanges = (facts) => {
    serveWard(wardWith(facts));
    return act(() => queryClient().invalidateQueries());
  };
  server.on(`POST ${WARD}/extras`, refusal('period_not_allowed'));
  await openWard('WardDetail', wardWith({ weekly: { limitMinor: 5000 } }));
  await press('Allow extra');
  await type('Extra amount', '5');
  await schoolChanges({ daily: OFF, weekly: { limitMinor: 5000 } });
  await screen.findByText('The daily limit no longer applies.');
  await press('Allow GHS 5.00 extra');
  expect(server.requests(`POST ${WARD}/extras`)[0].body).toEqual({ period: 'weekly', amount_minor: 500 });

  await schoolChanges({ daily: OFF, weekly: OFF });
  await screen.findByText('Kofi has no limit any more, so no extra is needed.');
});

test('the history of changes names exemptions, approvals and the warning', async () => {
  const changes = {
    'Fees put outside the limits': { kind: 'exemption', category: 'fees', exempt: true },
    'GHS 5.00 at Canteen allowed': { kind: 'approval', merchant: 'Canteen', to_minor: 500 },
    'Approval of GHS 5.00 at Canteen withdrawn': { kind: 'approval', merchant: 'Canteen', from_minor: 500 },
    'Low-balance warning turned off': { kind: 'low_balance', from_minor: 2000 },
  };
  const rows = Object.values(changes).map((change, n) => limitChange({ ...change, id: uuid(600 + n) }));
  await openWard('LimitHistory', wardWith(), { 'limits/history': rows });
  for (const title of Object.keys(changes)) expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('the history of changes marks one made soon after a password reset', async () => {
  const raised = { kind: 'limit', period: 'daily', from_minor: 1000, to_minor: 9000 };
  const rows = [limitChange({ ...raised, after_reset: true }), limitChange({ ...raised, id: uuid(601) })];
  await openWard('LimitHistory', wardWith(), { 'limits/history': rows });
  expect(await screen.findAllByText("Made within a day of a reset of Yaw Mensah's password.")).toHaveLength(
    1,
  );
});

test("Ward detail gives the ward's account ID", async () => {
  await openWard('WardDetail');
  expect(await screen.findByText('STUDE2345')).toBeOnTheScreen();
});

test('an extra whose reply is lost is granted once, though a retry gets 429', async () => {
  server.on(`POST ${WARD}/extras`, noAnswer);
  await openWard('WardDetail');
  await press('Allow extra');
  await type('Extra amount', '5');
  for (const [reply, words] of [
    [noAnswer, "Can't connect, try again"],
    [refusal('rate_limited'), /^Too many requests/],
    [{ status: 200, body: { spending } }, 'Kofi has GHS 5.00 extra today.'],
  ]) {
    server.on('POST /payments/settle', reply);
    await press('Allow GHS 5.00 extra');
    await screen.findByText(words);
  }
  expect(server.requests(`POST ${WARD}/extras`)).toHaveLength(1);
});

test('a band that needs a PIN says so, and leads a guardian to set one', async () => {
  const wristband = { serial: 'BAND234567', status: 'active', needs_pin: true };
  await openWard(null, { ...wardWith(), wristband });
  await screen.findByText('Band needs a new PIN');
  await press("Set PIN: Kofi's band cannot pay");
  await screen.findByText(/cannot pay until you set a new one/);
  await press('Set a new PIN');
  expect(screen.getByLabelText('New band PIN')).toBeOnTheScreen();
  expect(screen.queryByText('Band active', { includeHiddenElements: true })).toBeNull();
});

test('a ward who is no longer linked is not shown', async () => {
  await openWard(null);
  server.on('GET /wards', page([]));
  await goTo('WardDetail', { wardId: wardWith().id });
  expect(await screen.findByText('This ward is not linked to you')).toBeTruthy();
});

test('a sheet stays open while it saves, so that a failure is seen', async () => {
  let reply;
  server.on(`POST ${WARD}/extras`, () => new Promise((resolve) => (reply = resolve)));
  await openWard('WardDetail');
  await press('Allow extra');
  await type('Extra amount', '5');
  await press('Allow GHS 5.00 extra');
  await screen.findByRole('button', { busy: true });
  await press('Close');
  await act(async () => reply(refusal('forbidden', {}, 'Not allowed.')));
  expect(await screen.findByText('Not allowed.')).toBeTruthy();
});

describe('at midnight', () => {
  test("the open screen fetches the new day's figures", async () => {
    await openWard(null);
    await screen.findByText('GHS 2.00 left today');
    serveWard(wardWith({ at: daysFromNow(1), daily: { purchasesMinor: 0 } }));
    await setClockAhead(1);
    expect(await screen.findByText('GHS 10.00 left today')).toBeTruthy();
  });

  test("offline, yesterday's figures, extra and request are put away", async () => {
    const lists = { extras: [extra], declines: [decline({ state: 'asked' })] };
    await openWard('WardDetail', { ...wardWith(), refusals_today: lists.declines }, lists);
    await screen.findByText('GHS 3.00 extra today');
    await act(async () => phone.setOnline(false));
    await setClockAhead(1);

    const yesterdays = /left today|extra today|spent today|Can spend now|^Allow$/;
    expect(screen.queryAllByText(yesterdays, { includeHiddenElements: true })).toEqual([]);
    expect(screen.getByText('Not updated today')).toBeTruthy();
    expect(screen.getByText('Asked, but not answered that day')).toBeTruthy();
  });
});

describe('a student', () => {
  test('reads limits, extras and blocks, and can change none', async () => {
    await openAsStudent(wardWith(), { extras: [extra], blocked: ['fees', 'other'], declines: [decline()] });
    await screen.findByText('Blocked by a guardian: Fees and Other.');
    await screen.findByText('GHS 3.00 extra today');
    await screen.findByText('No payments yet.');
    expect(screen.queryByText(/^(Withdraw|Edit limits|Allow|Suspend)$/)).toBeNull();
  });

  test('is told when a request is already waiting', async () => {
    server.on(`POST ${DECLINE}/ask`, refusal('request_open'));
    await openAsStudent(wardWith(), { declines: [decline()] });
    await press('Ask a guardian to allow it');
    expect(await screen.findByText(/You have already asked/)).toBeTruthy();
  });
});
