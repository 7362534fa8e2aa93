// What version 0.1.0 (commit fbe81b7) left on four phones, byte for byte. It was recorded by driving that app
// against that backend in demo mode, so the people are invented and the tokens open nothing. Never edit it.
//
// student     paid GHS 1.50 to the canteen and got no answer
// guardian    then used the same phone, opened every screen, sent GHS 12.50 and got no answer
// recovering  is waiting for a reset code
// firstLogin  has yet to replace a temporary password
//
// Each phone's clock is five hours behind the server's. `settled` holds the server's answer for each payment's key.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { MINUTE_MS } from '@school-wallet/contract';
import { upgradeRead } from '@/services/saved/upgrade-read';
import recorded from '../fixtures/saved-by-0.1.0.json';
import { serve } from './app';
import { phone } from './phone';
import { page } from './samples';
import { server } from './server';

export { recorded };

export const readsOf = ({ asyncStorage }) => JSON.parse(asyncStorage.reads).clientState.queries;
const readOf = (saved, name) => readsOf(saved).find(({ queryKey }) => queryKey[0] === name)?.state.data;
export const userOf = (saved) => readOf(saved, 'me');
export const paymentSlotOf = (saved) => `payment:${userOf(saved).id}`;

/** Puts the saved data on the phone, a minute after the old app closed. */
export async function install({ keychain, asyncStorage, closedAt }) {
  jest.setSystemTime(closedAt + MINUTE_MS);
  for (const [name, value] of Object.entries(keychain)) phone.keychain.set(name, value);
  await AsyncStorage.multiSet(Object.entries(asyncStorage));
}

/** Scripts the server that this phone last spoke to, which has since been upgraded too. */
export function serveAsRecorded(saved) {
  serve(upgradeRead(['me'], userOf(saved)));
  server.on('GET /wards', page(upgradeRead(['wards'], readOf(saved, 'wards'))));
  server.on('POST /payments/settle', ({ body }) => recorded.settled[body.key]);
}
