import { screen } from '@testing-library/react-native';
import { goTo, openApp, press, type } from './support/app';
import { decline, serveWard, wardWith } from './support/limits';
import { guardian, page, uuid } from './support/samples';
import { server } from './support/server';

test.each([
  ['SAMPLE Atsu', 'SAMPLE Etse', 'Atsu', 'Etse'],
  ['Nana Ama Sample', 'Nana Kofi Sample', 'Nana Ama', 'Nana Kofi'],
  ['Kofi Atta Sample', 'Kofi Manu Sample', 'Kofi Atta', 'Kofi Manu'],
])('%s and %s are told apart, and a title is not a name', async (first, second, name, otherName) => {
  const one = { ...wardWith(), full_name: first, refusals_today: [decline()] };
  const other = { ...wardWith(), id: uuid(3), full_name: second };
  await openApp({ ...guardian, full_name: 'Mrs. Adwoa Sample' }, () => {
    serveWard(one);
    server.on('GET /wards', page([one, other]));
  });

  expect(screen.getByText('Hello, Adwoa')).toBeOnTheScreen();
  await screen.findByText(`${name}'s GHS 5.00 at Canteen was refused`);
  for (const label of [`Allow ${name}'s GHS 5.00 at Canteen`, `Top up ${name}`, `Top up ${otherName}`])
    expect(screen.getByLabelText(label)).toBeOnTheScreen();

  await goTo('Wristband', { wardId: other.id });
  await press('Report lost');
  expect(screen.getByText(new RegExp(`: ${otherName} will need a new band`))).toBeOnTheScreen();
});

test('two wards with the very same name are told apart by their schools', async () => {
  const school = { id: uuid(10), name: 'Lakeside High', phone: null };
  const cousin = { ...wardWith({ balanceMinor: 0 }), id: uuid(3), school };
  await openApp(guardian, () => server.on('GET /wards', page([wardWith(), cousin])));
  expect(await screen.findByText('Kofi Mensah (Hilltop Basic School)')).toBeOnTheScreen();
  expect(screen.getByText("Kofi Mensah (Lakeside High)'s wallet is empty")).toBeOnTheScreen();

  await goTo('Send', { wardId: cousin.id });
  await type('Amount', '5');
  await press('Send GHS 5.00');
  expect(await screen.findByText('to Kofi Mensah (Lakeside High)')).toBeOnTheScreen();
});
