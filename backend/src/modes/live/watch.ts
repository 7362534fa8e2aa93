import type { FastifyInstance } from 'fastify';
import type { Log } from '../../platform/log';
import type { MomoProvider, MomoProviders } from '../../platform/momo/provider';
import type { SmsGateway } from '../../platform/sms/gateway';
import type { Metrics } from './metrics';

interface Watchers {
  log: Log;
  metrics: Metrics;
}

/** Results that the operator may have to act on, as opposed to a payer's own refusal. */
const TROUBLE = new Set(['unknown', 'service_problem', 'retry', 'refused']);

/** Counts and logs a call's results. What was sent is never logged, because it holds phone numbers and codes. */
function watched<
  Input,
  Outcome extends { state: string; reason?: string; detail?: string; settings?: readonly string[] },
>(
  { log, metrics }: Watchers,
  labels: { service: string; call: string },
  call: (input: Input) => Promise<Outcome>,
) {
  return async (input: Input) => {
    const outcome = await call(input);
    const noted = { ...labels, result: outcome.reason ?? outcome.state };
    metrics.outsideCalls.inc(noted);
    if (TROUBLE.has(noted.result))
      log.warn(
        { ...noted, detail: outcome.detail, settings: outcome.settings },
        'an outside call did not succeed',
      );
    return outcome;
  };
}

export function watchProviders(watchers: Watchers, providers: MomoProviders): MomoProviders {
  const watch = (service: string, provider: MomoProvider): MomoProvider => ({
    ...provider,
    requestPayment: watched(watchers, { service, call: 'request' }, provider.requestPayment),
    queryStatus: watched(watchers, { service, call: 'status' }, provider.queryStatus),
  });
  return Object.fromEntries(
    Object.entries(providers).map(([network, provider]) => [network, watch(network, provider)]),
  );
}

export const watchGateway = (watchers: Watchers, gateway: SmsGateway): SmsGateway => ({
  send: watched(watchers, { service: 'sms', call: 'send' }, gateway.send),
});

/** Notes the route's pattern and never the URL, which can hold ids and phone numbers. */
export function watchRequests({ log, metrics }: Watchers, api: FastifyInstance): void {
  api.addHook('onResponse', (request, reply, done) => {
    const labels = { method: request.method, route: request.routeOptions.url, status: reply.statusCode };
    metrics.requests.observe(labels, reply.elapsedTime / 1000);
    if (log.isLevelEnabled('info')) {
      log.info({ ...labels, address: request.ip, ms: Math.round(reply.elapsedTime) }, 'request');
    }
    done();
  });
}
