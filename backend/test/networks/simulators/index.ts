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
