import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { goTo, openApp, press } from './support/app';
import { pick } from './support/forms';
import { serveWard } from './support/limits';
import { phone } from './support/phone';
import { guardian, page, topUp, transaction, uuid, ward } from './support/samples';
import { server } from './support/server';

const ODD = `<b>Maame's</b> "Kɔkɔɔ" & Bɛtɛ 🍲`;
const purchase = transaction({
  counterparty: ODD,
  amount_minor: 150000,
  created_at: '2021-02-01T00:30:00.000Z',
});
const lastQuery = () => server.requests('GET /transactions').at(-1).query;

beforeEach(async () => {
  await openApp(guardian, () => {
    server.on('GET /transactions', page([purchase]));
    server.on(`GET /transactions/${purchase.id}`, purchase);
  });
  await goTo('Tabs', { screen: 'History' });
  await screen.findByText(ODD);
});

test("a phone in New York shows Accra's day and time", () => {
  expect(new Date(purchase.created_at).getDate()).toBe(31);
  expect(screen.getByText('Monday 1 February 2021')).toBeOnTheScreen();
  expect(screen.getByText(/^00:30/)).toBeOnTheScreen();
});

describe('filters', () => {
  async function pickDate(label, date) {
    await press(`${label}: Any date`);
    const picker =
      Platform.OS === 'ios'
        ? screen.UNSAFE_getByType(DateTimePicker).props
        : DateTimePickerAndroid.open.mock.lastCall[0];
    await act(async () => picker.onValueChange({ nativeEvent: { timestamp: date.getTime() } }, date));
    if (Platform.OS === 'ios') await press('Done');
  }

  test('by wallet, type and the days picked, whatever the hour on the phone', async () => {
    await press('Kofi', 'radio');
    await press('Filter');
    await pick('Type', 'purchase');
    await pickDate('From', new Date(2021, 0, 31, 23, 30));
    await pickDate('To', new Date(2021, 1, 1, 0, 5));
    await press('Show results');

    await screen.findByText('Purchase · 31 Jan 2021 to 1 Feb 2021');
    expect(lastQuery()).toEqual({
      wallet: ward.wallet.id,
      type: 'purchase',
      from: '2021-01-31',
      to: '2021-02-01',
    });
  });

  test('stay when a wallet is chosen, and go for "See all" on a ward', async () => {
    await press('Filter');
    await pick('Type', 'refund');
    await press('Show results');
    await press('Kofi', 'radio');
    expect(lastQuery()).toEqual({ wallet: ward.wallet.id, type: 'refund' });

    serveWard(ward);
    await goTo('WardDetail', { wardId: ward.id });
    await press('See all transactions');
    expect(lastQuery()).toEqual({ wallet: ward.wallet.id });
    expect(screen.queryByLabelText('Clear filters')).toBeNull();
  });

  test('a range that ends before it starts is refused', async () => {
    await press('Filter');
    await pickDate('From', new Date(2021, 1, 2));
    await pickDate('To', new Date(2021, 1, 1));
    await press('Show results');

    await screen.findByText('The end date is before the start.');
    expect(lastQuery()).toEqual({});
  });
});

describe('a receipt', () => {
  test('opens offline from its row, and shares a PDF in which text stays text', async () => {
    act(() => phone.setOnline(false));
    await press(/Maame/);
    await press('Share as PDF');

    await waitFor(() =>
      expect(shareAsync).toHaveBeenCalledWith(
        'file:///cache/app/receipts/Receipt-SW7K2M9QX4.pdf',
        expect.objectContaining({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
      ),
    );
    const [{ html }] = printToFileAsync.mock.lastCall;
    expect(html).toContain('&#60;b&#62;Maame&#39;s&#60;/b&#62; &#34;Kɔkɔɔ&#34; &#38; Bɛtɛ 🍲');
    for (const fact of [
      'GHS 1,500.00',
      'GHS 0.00',
      'GHS 41.50',
      '1 Feb 2021, 00:30',
      'Wristband',
      'Successful',
      'SW7K2M9QX4',
    ]) {
      expect(screen.getByText(fact)).toBeOnTheScreen();
      expect(html).toContain(`<td>${fact}</td>`);
    }
  });

  test("of a top-up for a ward who is no longer linked proves the payment, without the ward's balance", async () => {
    const proof = transaction({ id: uuid(201), type: 'topup', balance_after_minor: null });
    server.on(`GET /topups/${topUp.id}`, { ...topUp, status: 'success', transaction_id: proof.id });
    server.on(`GET /transactions/${proof.id}`, proof);
    await goTo('TopUpStatus', { topUpId: topUp.id });
    await press('View receipt');
    await press('Share as PDF');

    expect(screen.getByText(proof.reference)).toBeOnTheScreen();
    expect(screen.queryByText('Balance after')).toBeNull();
    expect(printToFileAsync.mock.lastCall[0].html).not.toContain('Balance after');
  });

  test('says so when the PDF cannot be made', async () => {
    printToFileAsync.mockRejectedValueOnce(new Error('No space left'));
    await press(/Maame/);
    await press('Share as PDF');

    expect(await screen.findByText(/The PDF could not be made/)).toBeOnTheScreen();
  });
});
