import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { press, type } from './app';
import { guardian, uuid } from './samples';

export const canteen = { id: uuid(8), name: 'Canteen', category: 'meals' };
export const ownNumber = { id: uuid(5), network: 'mtn', msisdn: guardian.phone, label: 'Mine' };
export const auntsNumber = { id: uuid(6), network: 'telecel', msisdn: '0201112222', label: '' };
export const ticket = {
  id: uuid(500),
  user_id: guardian.id,
  category: 'payment',
  subject: 'Charged twice',
  status: 'open',
  txn_reference: null,
  created_at: guardian.created_at,
  updated_at: guardian.created_at,
};

export async function pick(label, value) {
  if (Platform.OS === 'ios') await press(new RegExp(`^${label.replace('?', '.')}: `));
  const picker = screen.UNSAFE_getAllByType(Picker).find(({ props }) => props.prompt === label);
  await act(async () => fireEvent(picker, 'valueChange', value));
  if (Platform.OS === 'ios') await press('Done');
}

export async function fill(fields) {
  for (const [label, text] of Object.entries(fields)) await type(label, text);
}

/** From a filled Send or Pay form to its confirmation, ready for the last tap. */
export async function review(label) {
  await press(label);
  await type('Your password', 'secret123');
}

/** The control that a finger would meet: a sheet's, rather than the form's under it. */
export const topmost = (label) =>
  [...screen.queryAllByText(label), ...screen.queryAllByLabelText(label)].at(-1);

export const tap = (label) => act(async () => void fireEvent.press(topmost(label)));
