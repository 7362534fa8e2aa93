import { NETWORK_NAMES, NETWORKS } from '@school-wallet/contract';
import closeWithGrace from 'close-with-grace';
import type { MomoProviders } from '../../platform/momo/provider';
import { createProviders } from '../../platform/settings/networks';
import { demoSettings, liveSettings, readSettings } from '../../platform/settings/settings';
import type { Backend } from '../backend';
import { readSample } from '../demo/sample';
import { startDemo } from '../demo/start';
import { welcome } from '../demo/welcome';
import { startLive } from '../live/start';

function stopOnSignal({ context, stop }: Backend): void {
  closeWithGrace({ delay: 20_000 }, async ({ err }) => {
    if (err) context.log.error({ err }, 'stopping after an unexpected error');
    await stop();
  });
}

const namesOf = (providers: MomoProviders) =>
  NETWORKS.filter((network) => providers[network])
    .map((network) => NETWORK_NAMES[network])
    .join(', ');

export async function demo(): Promise<void> {
  const settings = readSettings(demoSettings, process.env);
  const sandboxes = createProviders(settings.networks, { publicUrl: settings.PUBLIC_URL });
  const backend = await startDemo(settings, { momo: sandboxes });
  stopOnSignal(backend);
  if (namesOf(sandboxes)) console.log(`Using the sandbox of: ${namesOf(sandboxes)}.`);
  console.log(welcome(backend.url, await readSample(backend.context)));
}

export async function serve(): Promise<void> {
  const backend = await startLive(readSettings(liveSettings, process.env));
  stopOnSignal(backend);
  console.log(
    [
      `School Wallet is running at ${backend.url} in live mode.`,
      `Networks: ${namesOf(backend.context.momo) || 'none is set up, so nobody can top up'}.`,
      `Metrics: ${backend.metricsUrl ?? 'off'}`,
    ].join('\n'),
  );
}
