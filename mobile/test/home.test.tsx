import { act, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '@/navigation/navigation-ref';
import { openApp, press, type } from './support/app';
import { guardian, page, ward } from './support/samples';
import { server } from './support/server';

describe("a link to another school's ward", () => {
  const ANSWER = `POST /wards/${ward.id}/invitation`;
  const invitations = [
    { ward_id: ward.id, ward_name: ward.full_name, school_name: 'Lakeside JHS', relationship: 'Mother' },
  ];

  beforeEach(async () => {
    await openApp({ ...guardian, invitations }, () => server.on('GET /wards', page([])));
    await screen.findByText('No wards linked yet. Ask your school to link your ward.');
    server.on(ANSWER, ({ body }) => {
      server.on('GET /me', guardian);
      if (body.accept) server.on('GET /wards', page([ward]));
    });
  });

  test('accepted, it becomes a ward card', async () => {
    await press('Accept');

    await screen.findByText(ward.full_name);
    expect(screen.queryByText(/Lakeside JHS/)).toBeNull();
  });

  test('declining asks first', async () => {
    await press('Decline');
    expect(server.requests(ANSWER)).toEqual([]);
    await press('Decline link');

    await waitFor(() => expect(screen.queryByText(/Lakeside JHS/)).toBeNull());
    expect(server.requests(ANSWER)[0].body).toEqual({ accept: false });
  });
});

// Android's back button makes this same call.
test('going back asks before dropping a typed amount', async () => {
  const goBack = () => act(async () => navigationRef.goBack());
  await openApp();
  await press('Send');
  await type('Amount', '7');
  await goBack();
  await press('Keep editing');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('7');

  await goBack();
  await press('Discard');
  expect(screen.queryByLabelText('Amount')).toBeNull();
});
