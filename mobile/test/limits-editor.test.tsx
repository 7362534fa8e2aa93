import { DAY_MS, plus } from '@school-wallet/contract';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { navigationRef } from '@/navigation/navigation-ref';
import { press, type } from './support/app';
import { limitsOf, openWard, WARD, wardWith } from './support/limits';
import { phone } from './support/phone';
import { queryClient } from './support/process';
import { uuid } from './support/samples';
import { noAnswer, refusal, server } from './support/server';

const SAVE = `PUT ${WARD}/limits`;
const saved = () => server.requests(SAVE).map(({ body }) => body);
const OFF = { allowed: false };

async function openEditor(ward = wardWith(), lists = {}) {
  server.on(SAVE, limitsOf(ward, 2));
  await openWard('LimitsEditor', ward, lists);
  await screen.findByText('Categories');
}

async function otherGuardianSaves(facts) {
  const current = limitsOf(wardWith(facts), 2);
  server.on(`GET ${WARD}/limits`, current);
  await act(() => queryClient().invalidateQueries());
  return current;
}

test('sends only what changed, with the version it read, and an emptied field as no limit', async () => {
  await openEditor(wardWith({ monthly: { limitMinor: 30_000 } }));
  await type('Weekly limit', '42,50');
  await press('Remove the daily limit');
  await press('Save limits');
  expect(saved()).toEqual([{ daily_minor: null, weekly_minor: 4250, version: 1 }]);
  await screen.findByText(/^Hello, /);
});

test('a blank form saves no zeros', async () => {
  await openEditor(wardWith({ daily: { limitMinor: null } }));
  await type('Daily limit', ' ');
  await press('Save limits');
  await screen.findByText(/^Hello, /);
  expect(saved()).toEqual([]);
});

test('an unreadable amount is explained and not sent', async () => {
  await openEditor();
  await type('Daily limit', '1.234');
  await press('Save limits');
  expect(screen.getByText(/at most two digits/)).toBeTruthy();
  expect(screen.queryByText('Kofi could spend now')).toBeNull();
  expect(saved()).toEqual([]);
});

test('zero is saved only after a question', async () => {
  await openEditor();
  await type('Daily limit', '0');
  await press('Save limits');
  await press('Keep editing');
  expect(saved()).toEqual([]);
  await press('Save limits');
  await press('Save zero limit');
  expect(saved()).toEqual([{ daily_minor: 0, version: 1 }]);
});

test('previews what is left, the usual spend and past refusals while typing', async () => {
  const events = [1200, 700, 600].map((amount_minor, index) => ({
    id: uuid(400 + index),
    type: 'purchase',
    amount_minor,
    category: 'meals',
    outside_limits: null,
    original_id: null,
    created_at: plus(new Date().toISOString(), -(index + 1) * DAY_MS),
  }));
  await openEditor(wardWith(), { 'spend-events': events });
  await screen.findByText('Usual day: GHS 7.00');

  await type('Daily limit', '6.50');
  expect(screen.getByText('GHS 0.00 left today')).toBeTruthy();
  expect(screen.getByText('This is less than the GHS 8.00 already spent today.')).toBeTruthy();
  expect(screen.getByText(/^2 of 3 purchases/)).toBeTruthy();

  await type('Daily limit', '60');
  await type('Weekly limit', '50');
  expect(screen.getByText('GHS 52.00 left today')).toBeTruthy();
  expect(screen.getByText('This is above the weekly limit. The tighter one wins.')).toBeTruthy();
  expect(screen.getByText(/^No purchase in the last 30 days would/)).toBeTruthy();
});

test('with every period off, a sentence stands in for the form', async () => {
  await openEditor(wardWith({ daily: OFF, weekly: OFF, monthly: OFF }));
  expect(screen.getByText(/Hilltop Basic School has turned spending limits off/)).toBeTruthy();
  expect(screen.queryByText('Save limits')).toBeNull();
});

test('a period turned off during the edit is neither shown nor sent', async () => {
  await openEditor();
  await type('Daily limit', 'ten');
  await type('Weekly limit', '50');
  await otherGuardianSaves({ daily: OFF });
  await screen.findByText(/does not use daily limits/);
  await press('Save limits');
  expect(saved()).toEqual([{ weekly_minor: 5000, version: 1 }]);
});

test('an untouched form follows a change made elsewhere', async () => {
  await openEditor();
  await otherGuardianSaves({ daily: { limitMinor: 2000 } });
  await screen.findByDisplayValue('20.00');
  await type('Daily limit', '25');
  await press('Save limits');
  expect(saved()).toEqual([{ daily_minor: 2500, version: 2 }]);
});

test('a change that arrives while typing is never overwritten unseen', async () => {
  await openEditor();
  await type('Daily limit', '15');
  const current = await otherGuardianSaves({ daily: { limitMinor: 2000 }, weekly: { limitMinor: 9000 } });
  await screen.findByDisplayValue('90.00');
  server.on(SAVE, refusal('stale_version', { current }, 'Yaw Mensah raised the daily limit.'));
  await press('Save limits');
  await screen.findByText(/Yaw Mensah raised the daily limit/);
  expect(screen.getByLabelText('Daily limit')).toHaveDisplayValue('15');

  await press('Save limits');
  expect(saved().map(({ version }) => version)).toEqual([1, 2]);
  await press('Keep their limits');
  expect(screen.getByLabelText('Daily limit')).toHaveDisplayValue('20.00');
});

test('the draft outlives a failed save, going offline and a slip of the back button', async () => {
  await openEditor();
  for (const route of [SAVE, 'POST /payments/settle']) server.on(route, noAnswer);
  await type('Daily limit', '15');
  await press('Save limits');
  await screen.findByText("Can't connect, try again");

  await act(async () => phone.setOnline(false));
  expect(screen.getByRole('button', { name: 'Save limits' })).toBeDisabled();
  await act(async () => navigationRef.goBack());
  await press('Keep editing');
  expect(screen.getByLabelText('Daily limit')).toHaveDisplayValue('15');
});

test('each category has one choice, and only blocking meals asks first', async () => {
  const options = (category) => within(screen.getByLabelText(category));
  const choose = async (category, name) => {
    const option = await options(category).findByRole('radio', { name, disabled: false });
    await act(async () => void fireEvent.press(option));
  };
  const sent = () =>
    server
      .requests()
      .filter(({ route }) => route.startsWith('PUT'))
      .map(({ route, body }) => [route.split('/').at(-1), body.setting]);
  await openEditor(wardWith(), { exempt: ['supplies'], blocked: ['supplies'] });
  expect(options('Supplies').getByRole('radio', { checked: true })).toHaveTextContent('Blocked');
  expect(options('Meals').queryByText("Doesn't count")).toBeNull();
  for (const category of ['fees', 'meals'])
    server.on(`PUT ${WARD}/categories/${category}`, limitsOf(wardWith()));

  await choose('Meals', 'Blocked');
  await press('Cancel');
  await choose('Fees', "Doesn't count");
  await choose('Meals', 'Blocked');
  await press('Block meals');
  expect(sent()).toEqual([
    ['fees', 'exempt'],
    ['meals', 'blocked'],
  ]);
});

test('zero is previewed without the extras it withdraws, and its question names what still passes', async () => {
  const ward = wardWith({ weekly: { limitMinor: 5000, extraMinor: 2000 } });
  await openEditor(ward, { exempt: ['fees', 'supplies'], blocked: ['supplies'] });
  await type('Weekly limit', '0');
  expect(screen.getByText('GHS 0.00 left this week')).toBeOnTheScreen();
  await press('Save limits');
  expect(
    await screen.findByText(/can still pay for fees, which.*extras and unused approvals are withdrawn/),
  ).toBeOnTheScreen();
});

test('12,505 is shown as it was read, and saved only after a question', async () => {
  await openEditor();
  await type('Daily limit', '12,505');
  expect(screen.getByText('That is GHS 12,505.00 a day.')).toBeOnTheScreen();
  await press('Save limits');
  await screen.findByText('A daily limit of GHS 12,505.00?');
  await press('Keep editing');
  await type('Daily limit', '12,50');
  await press('Save limits');
  expect(saved()).toEqual([{ daily_minor: 1250, version: 1 }]);
});

test("clearing a limit previews the school's default, without the old extra", async () => {
  await openEditor(wardWith({ daily: { defaultMinor: 1500, extraMinor: 300 } }));
  await press('Remove the daily limit');
  expect(screen.getByText(/^Set by the school: GHS 15.00 a day/)).toBeOnTheScreen();
  expect(screen.getByText('GHS 7.00 left today')).toBeOnTheScreen();
});
