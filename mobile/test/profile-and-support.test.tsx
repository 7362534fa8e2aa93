import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { goTo, openApp, press, type } from './support/app';
import { auntsNumber, fill, ownNumber, pick, ticket } from './support/forms';
import { notifications, phone } from './support/phone';
import { guardian, page, student, uuid, ward } from './support/samples';
import { noAnswer, refusal, server } from './support/server';

const openTab = (name) => goTo('Tabs', { screen: name });

beforeEach(() => server.on('POST /payments/settle', noAnswer));

test('notifications are asked for from Profile, and left to the settings once the phone stops asking', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openApp();
  await openTab('Profile');
  await press(/Turn on notifications/);
  expect(notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(openSettings).not.toHaveBeenCalled();

  phone.promptsForNotifications = false;
  await press(/Turn on notifications/);
  expect(openSettings).toHaveBeenCalledTimes(1);
  await act(async () => phone.setAppState('background'));
  phone.allowsNotifications = true;
  await act(async () => phone.setAppState('active'));
  expect(await screen.findByText('Notifications are on')).toBeTruthy();
});

test('the SMS switch stays as it was when the save fails, and says so', async () => {
  await openApp(guardian, () => server.on('PATCH /me', noAnswer));
  await openTab('Profile');
  await press('SMS alerts', 'switch');
  expect(await screen.findByText("Can't connect, try again")).toBeTruthy();
  expect(await screen.findByRole('switch', { name: 'SMS alerts', checked: true })).toBeTruthy();
});

test('SMS for large purchases is turned on by itself', async () => {
  await openApp();
  await openTab('Profile');
  await press('SMS for large purchases', 'switch');
  expect(server.requests('PATCH /me').at(-1).body).toEqual({ sms_over_half: true });
});

test('a student has no MoMo numbers or SMS alerts', async () => {
  await openApp(student);
  await openTab('Profile');
  expect(await screen.findByText('STUDE2345')).toBeTruthy();
  expect(screen.queryByText(/MoMo|SMS/)).toBeNull();
});

test("Support dials each of the family's schools", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const school = { id: uuid(10), name: 'Lakeside High', phone: '0302111222' };
  await openApp(guardian, () => {
    server.on('GET /wards', page([ward, { ...ward, id: uuid(3), school }]));
    server.on('GET /tickets', page([]));
  });
  await openTab('Support');
  await press(/Call Lakeside High/);
  expect(openURL).toHaveBeenCalledWith('tel:0302111222');
  expect(screen.getAllByText(/^Call /)).toHaveLength(2);
});

test('a ticket whose answer was lost stays as typed, and is sent again only once the first is cancelled', async () => {
  await openApp(guardian, () => server.on('POST /tickets', noAnswer));
  await goTo('NewTicket', { reference: 'SW7K2M9QX4', category: 'wristband' });
  await type('Subject', 'Charged twice');
  await type('Message', 'Please look.');
  await press('Send ticket');
  expect(await screen.findByText("Can't connect, try again")).toBeTruthy();
  await press('Send ticket');
  expect(server.requests('POST /tickets')).toHaveLength(1);
  server.on('POST /payments/settle', { ...refusal('payment_cancelled') });
  await press('Send ticket');
  const [first, second] = server.requests('POST /tickets');
  expect(first.body).toEqual({
    subject: 'Charged twice',
    message: 'Please look.',
    category: 'wristband',
    txn_reference: 'SW7K2M9QX4',
  });
  expect(second.body).toEqual(first.body);
});

test('a guardian with a ward at a second school says who a ticket is about', async () => {
  const school = { id: uuid(10), name: 'Lakeside High', phone: null };
  server.on('POST /tickets', ticket);
  await openApp(guardian, () => server.on('GET /wards', page([ward, { ...ward, id: uuid(3), school }])));
  await goTo('NewTicket');
  await screen.findByText('Who is it about?');
  await fill({ Subject: 'No lunch', Message: 'Please look.' });
  await press('Send ticket');
  expect(screen.getByText('Choose who it is about.')).toBeOnTheScreen();
  await pick('Who is it about?', uuid(3));
  await press('Send ticket');
  expect(server.requests('POST /tickets')).toMatchObject([{ body: { ward_id: uuid(3) } }]);
});

test('a ticket that turns out to have been sent does not take away what was typed since', async () => {
  await openApp(guardian, () => server.on('POST /tickets', noAnswer));
  await goTo('NewTicket');
  await fill({ Subject: 'No lunch', Message: 'Please look.' });
  await press('Send ticket');
  await screen.findByText("Can't connect, try again");
  await act(async () => phone.setOnline(false));
  await type('Message', 'Please look. It was on Monday.');
  server.on('POST /payments/settle', { status: 200, body: ticket });
  await act(async () => phone.setOnline(true));

  await screen.findByText(/^What you sent earlier went through/);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Please look. It was on Monday.');
});

describe('saving a MoMo number', () => {
  const saves = () => server.requests('POST /momo-numbers').map(({ body }) => body.msisdn);

  async function save(typed, saved) {
    server.on('GET /momo-numbers', page(saved));
    server.on('POST /momo-numbers', auntsNumber);
    await openApp();
    await goTo('SavedNumbers');
    await press('Add a number');
    await type('MoMo number', typed);
    await press('Save number');
  }

  test('that is already saved asks first', async () => {
    await save('+233 24 123 4567', [ownNumber]);
    await screen.findByText(/^It is on MTN, as "Mine"/);
    await press('Keep editing');
    expect(saves()).toEqual([]);
    await press('Save number');
    await press('Replace');
    expect(saves()).toEqual([ownNumber.msisdn]);
  });

  test("of a relative's keeps the account's own as the default, though that was never saved", async () => {
    await save(auntsNumber.msisdn, []);
    await screen.findByText('Number saved');
    expect(saves()).toEqual([guardian.phone, auntsNumber.msisdn]);
  });
});
