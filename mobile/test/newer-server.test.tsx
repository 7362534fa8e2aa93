// An installed app keeps running against servers that were released after it.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { receiptHtml } from '@/services/receipt';
import { goTo, openApp, press, restartApp, type } from './support/app';
import { decline, limitChange, openWard, serveWard, WARD, wardWith } from './support/limits';
import { guardian, notification, page, topUp, transaction, uuid, ward } from './support/samples';
import { noAnswer, outsideContract, server } from './support/server';

const MESSAGE = 'Wallets are paused during the holidays.';
const error = { code: 'holiday_pause', message: MESSAGE, details: { until: '2027-03-01' } };
const answerWith = (route, body, status = 200) => server.on(route, outsideContract(status, body));

describe('an error code added later', () => {
  async function send() {
    await openApp();
    await press('Send');
    await type('Amount', '5');
    await press('Send GHS 5.00');
    await type('Your password', 'secret123');
    await act(async () => fireEvent(screen.getByLabelText('Your password'), 'submitEditing'));
  }

  test("refuses a payment in the server's words", async () => {
    answerWith('POST /transfers', { error }, 422);
    await send();

    expect(await screen.findByText(MESSAGE)).toBeOnTheScreen();
    expect(server.requests('POST /payments/settle')).toEqual([]);
  });

  test('explains a payment whose answer was lost', async () => {
    server.on('POST /transfers', noAnswer);
    server.on('POST /payments/settle', noAnswer);
    await send();
    await screen.findAllByText(/We don't know yet/);
    answerWith('POST /payments/settle', { status: 422, body: { error } });
    await restartApp();

    expect(await screen.findByText(MESSAGE)).toBeOnTheScreen();
  });

  test.each([
    [403, 1],
    [503, 3],
  ])('with status %i fails a read after %i tries', async (status, tries) => {
    await openApp();
    answerWith('GET /notifications', { error }, status);
    await goTo('Notifications');

    expect(await screen.findByText(MESSAGE)).toBeOnTheScreen();
    expect(server.requests('GET /notifications')).toHaveLength(tries);
  });
});

describe('a word added later', () => {
  test('a transaction is listed and named, and is not guessed to be money in or out', async () => {
    const later = transaction({ type: 'school_grant', status: 'on_hold', channel: 'bank' });
    await openApp();
    answerWith('GET /transactions', page([later, transaction({ id: uuid(201), amount_minor: 300 })]));
    answerWith(`GET /transactions/${later.id}`, later);
    await goTo('Tabs', { screen: 'History' });
    await screen.findByText('−GHS 3.00');
    expect(screen.getByText('GHS 8.50')).toBeOnTheScreen();

    await press(/On hold/);
    for (const words of ['School grant', 'On hold', 'Bank', 'With']) {
      expect(await screen.findByText(words)).toBeOnTheScreen();
      expect(receiptHtml(later)).toContain(`>${words}<`);
    }
  });

  test('a notification is listed', async () => {
    await openApp();
    answerWith('GET /notifications', page([notification(2, { kind: 'term_report' }), notification(1)]));
    await goTo('Notifications');

    expect(await screen.findAllByText(/^News \d$/)).toHaveLength(2);
  });

  test("a band's status and a spending rule leave the ward's screens open", async () => {
    const known = wardWith();
    const wristband = { ...known.wristband, status: 'expired' };
    await openApp(guardian, () => {
      serveWard(known);
      answerWith(
        'GET /wards',
        page([{ ...known, wristband, spending: { ...known.spending, held_by: 'termly' } }]),
      );
    });
    await screen.findByText('Band expired');
    await goTo('WardDetail', { wardId: ward.id });
    await screen.findByText('The most that can be spent at the moment.');
    await goTo('Wristband', { wardId: ward.id });

    expect(await screen.findByText('Band expired')).toBeOnTheScreen();
  });

  test("a change of limits is told in the server's words", async () => {
    await openWard();
    const change = limitChange({ kind: 'hours', summary: 'set spending hours' });
    answerWith(`GET ${WARD}/limits/history`, page([change]));
    await goTo('LimitHistory', { wardId: ward.id });

    await screen.findByText('Set spending hours');
    expect(screen.queryByText('Not set')).toBeNull();
  });

  test("a student's request is not said to be waiting", async () => {
    await openWard();
    const later = { reason: 'outside_hours', message: MESSAGE, channel: 'card', state: 'passed_on' };
    answerWith(`GET ${WARD}/declines`, page([decline({ ...later, can_allow: false })]));
    await goTo('Declines', { wardId: ward.id });

    await screen.findByText(MESSAGE);
    expect(screen.getByText(/· Card$/)).toBeOnTheScreen();
    expect(screen.getByText('Passed on')).toBeOnTheScreen();
  });

  test('a top-up is pending, and asks for no approval', async () => {
    await openApp();
    answerWith(`GET /topups/${topUp.id}`, { ...topUp, status: 'under_review', network: 'zeepay' });
    await goTo('TopUpStatus', { topUpId: topUp.id });

    await screen.findByText('Top-up pending');
    expect(screen.getByText('Zeepay 024 123 4567')).toBeOnTheScreen();
  });

  test('a ticket shows its status and category', async () => {
    await openApp();
    const at = new Date().toISOString();
    const ticket = {
      id: uuid(500),
      user_id: guardian.id,
      subject: 'Bus fare',
      txn_reference: null,
      created_at: at,
      updated_at: at,
    };
    answerWith('GET /tickets', page([{ ...ticket, status: 'passed_on', category: 'transport' }]));
    await goTo('Tabs', { screen: 'Support' });

    await screen.findByText('Passed on');
    expect(screen.getByText(/Transport/)).toBeOnTheScreen();
  });
});
