import { createGateway, createProviders } from '../../platform/settings/networks';
import type { LiveSettings } from '../../platform/settings/settings';
import { startBackend } from '../backend';
import { openLive } from './database';
import { createMetrics } from './metrics';
import { watchGateway, watchProviders, watchRequests } from './watch';

export async function startLive(settings: LiveSettings) {
  const { PUBLIC_URL: publicUrl, METRICS_HOST, METRICS_PORT } = settings;
  const parts = await openLive(settings);
  const watchers = { log: parts.log, metrics: createMetrics(parts.database) };
  const metricsServer =
    METRICS_PORT === undefined ? undefined : await watchers.metrics.listen(METRICS_HOST, METRICS_PORT);

  const backend = await startBackend(settings, {
    ...parts,
    momo: watchProviders(watchers, createProviders(settings.networks, { publicUrl })),
    sms: watchGateway(watchers, createGateway(settings, publicUrl)),
    trustProxy: settings.TRUST_PROXY,
    extend: (router) => watchRequests(watchers, router.app),
  });
  return {
    ...backend,
    metricsUrl: metricsServer && `${metricsServer.listeningOrigin}/metrics`,
    async stop() {
      await metricsServer?.close();
      await backend.stop();
    },
  };
}
