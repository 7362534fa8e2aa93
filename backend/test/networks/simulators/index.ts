import { startAirtelTigo } from './airteltigo';
import { startMtn } from './mtn';
import { startTelecel } from './telecel';

export const SIMULATORS = { mtn: startMtn, telecel: startTelecel, airteltigo: startAirtelTigo };

/** All three networks, with the backend's settings for them. */
export async function startSimulators(options = {}) {
  const [mtn, telecel, airteltigo] = await Promise.all(
    Object.values(SIMULATORS).map((start) => start(options)),
  );
  return {
    mtn,
    telecel,
    airteltigo,
    env: { ...mtn.env, ...telecel.env, ...airteltigo.env },
    close: () => Promise.all([mtn.close(), telecel.close(), airteltigo.close()]),
  };
}

/** Sends a simulator's callback to the backend at `backendUrl`, whatever address the network was given. */
export function deliver({ url, method, headers, body }, backendUrl, network) {
  const { pathname } = new URL(url ?? `/callbacks/momo/${network}`, backendUrl);
  return fetch(backendUrl + pathname, {
    method,
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}
