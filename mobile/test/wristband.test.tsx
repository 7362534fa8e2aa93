import { act, screen } from '@testing-library/react-native';
import { press, type } from './support/app';
import { fill, tap } from './support/forms';
import { openAsStudent, openWard, serveWard, WARD, wardWith } from './support/limits';
import { phone } from './support/phone';
import { student } from './support/samples';
import { refusal, server } from './support/server';
import { wait, weakSignalTo } from './support/weak-signal';
import { WRITES } from './support/writes';

const BAND = `POST ${WARD}/wristband`;
const OLD = wardWith().wristband;
const NEW = { serial: 'NEWB234567', status: 'active' };

test('a band is reported lost only after a warning that it is for good', async () => {
  server.on(`POST ${WARD}/wristband/lost`, { serial: 'BAND234567', status: 'lost' });
  await openWard('Wristband');
  await press('Report lost');
  await screen.findByText(/This cannot be undone/);
  await press('Cancel');
  expect(server.requests(`POST ${WARD}/wristband/lost`)).toEqual([]);
});

test('a band is activated with the serial as printed and a PIN of exactly four digits', async () => {
  const ACTIVATE = `POST ${WARD}/wristband/activate`;
  server.on(ACTIVATE, refusal('band_unavailable'));
  await openWard('ActivateBand');
  await type('Band serial', 'ab12c-d34ef ');
  await type('Band PIN', '00421');
  await press('Activate');
  expect(screen.getByText('A band PIN has 4 digits.')).toBeTruthy();
  await type('Band PIN', '0042');
  await press('Activate');
  await screen.findByText('Band already in use or not recognised');
  expect(server.requests(ACTIVATE).map(({ body }) => body)).toEqual([
    { serial: 'AB12CD34EF', pin: '0042', replaces: OLD.serial },
  ]);
});

test('a band cannot be changed offline', async () => {
  await openWard('Wristband');
  await act(async () => phone.setOnline(false));
  for (const name of ['Suspend', 'Set a new PIN', 'Activate a new band', 'Report lost'])
    expect(screen.getByRole('button', { name })).toBeDisabled();
});

test.each([
  ['lost', 'Report lost', {}, 'Report lost'],
  ['pin', 'Set a new PIN', { 'New band PIN': '0719' }, 'Save PIN'],
])(
  '%s names the band that it was opened for, though another is on screen by then',
  async (path, opener, fields, confirm) => {
    server.on(`${BAND}/${path}`, refusal('band_changed'));
    await openWard('Wristband');
    await press(opener);
    await fill(fields);
    serveWard({ ...wardWith(), wristband: NEW });
    await wait(61);
    await tap(confirm);

    await screen.findByText(/^The band has changed/);
    expect(server.requests(`${BAND}/${path}`)).toMatchObject([{ body: { serial: OLD.serial } }]);
    expect(screen.getByText(`Serial ${NEW.serial}`)).toBeOnTheScreen();
  },
);

test('one whose activation lost its reply shows as active, and trying again does not replace it', async () => {
  const { open, apply } = WRITES[`${BAND}/activate`];
  await open();
  const signal = weakSignalTo(`${BAND}/activate`, apply);
  signal.loses = 'reply';
  await press('Activate');
  await screen.findByText(`Band ${NEW.serial} is active`);
  expect(screen.queryByText(/This replaces|Can't connect/)).toBeNull();

  signal.mend();
  await press('Activate');
  await screen.findByText("Kofi's band is ready to use.");
  expect(server.requests(`${BAND}/activate`)).toMatchObject([{ body: { replaces: OLD.serial } }]);
});

test('a student can report one again after it was found', async () => {
  server.on(`${BAND}/missing`, WRITES[`${BAND}/missing`].apply);
  await openAsStudent();
  for (const reports of [1, 2]) {
    await press('I lost my band');
    await press('Tell them');
    await screen.findByText(/have been told$/);
    expect(server.requests(`${BAND}/missing`)).toHaveLength(reports);
    server.on('GET /me', { ...student, wristband: OLD });
    await wait(11);
    await wait(1);
    expect(screen.queryByText(/have been told$/)).toBeNull();
  }
});
