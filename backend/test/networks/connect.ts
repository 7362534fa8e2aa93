import { randomUUID } from 'node:crypto';
import { onTestFinished, vi } from 'vitest';
import { Environment } from '../../src/platform/settings/environment';
import { createProviders, readNetworkSettings } from '../../src/platform/settings/networks';
import { SIMULATORS } from './simulators';

export const PUBLIC_URL = 'http://127.0.0.1:9';

export function providersFrom(variables, mode, options?) {
  const environment = new Environment(variables);
  const settings = readNetworkSettings(environment, mode);
  environment.finish({});
  return createProviders(settings, options);
}

/** A client built from settings, the way the server builds it, with its network's simulator and a request to send. */
export async function connect(network, { simulate = {}, env = {}, ...options } = {}) {
  const simulator = await SIMULATORS[network](simulate);
  const mode = simulate.sandbox ? 'demo' : 'live';
  const timing = { publicUrl: PUBLIC_URL, warmUpMs: 0, ...options };
  const provider = providersFrom({ ...simulator.env, ...env }, mode, timing)[network];
  onTestFinished(async () => {
    provider.close();
    await simulator.close();
  });
  return { simulator, provider, request: newRequest() };
}

export const newRequest = (amountMinor = 5000) => ({
  providerRef: randomUUID(),
  msisdn: '0241234567',
  amountMinor,
});

/** The same, with the request already waiting for its payer. */
export async function prompted(network, options?) {
  const connection = await connect(network, options);
  const { networkRequestId } = await connection.provider.requestPayment(connection.request);
  return {
    ...connection,
    /** What the client makes of the payment once the payer has answered so. */
    statusAfter(outcome, changes?) {
      connection.simulator.settle(connection.request.providerRef, outcome, changes);
      return connection.provider.queryStatus({ ...connection.request, networkRequestId });
    },
  };
}

/** Stops the date for client and simulator alike, and returns a function that moves it on. */
export function holdTime() {
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => void vi.useRealTimers());
  return (ms) => vi.setSystemTime(Date.now() + ms);
}
