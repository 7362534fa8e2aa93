import { randomUUID } from 'node:crypto';
import { NETWORK_NAMES, NETWORKS, type Network } from '@school-wallet/contract';
import type { Command } from 'commander';
import type { MomoProvider, Trouble } from '../../platform/momo/provider';
import { createGateway, createProviders } from '../../platform/settings/networks';
import { liveSettings, readSettings, type LiveSettings } from '../../platform/settings/settings';
import { StartupError } from '../../platform/startup-error';
import { inspectLive } from '../live/database';

interface Finding {
  verdict: 'ok' | 'off' | 'FAULT';
  text: string;
}

const ADDRESS_SETTINGS: Record<Network, string[]> = {
  mtn: ['MTN_URL'],
  telecel: ['TELECEL_URL'],
  airteltigo: ['AIRTELTIGO_URL', 'AIRTELTIGO_TOKEN_URL'],
};

function fault({ detail, settings = [] }: Trouble): Finding {
  const suspects =
    new Intl.ListFormat('en-GB').format(settings) || 'what the network allows your account and this server';
  return { verdict: 'FAULT', text: `Check ${suspects} (${detail}).` };
}

async function checkDatabase(settings: LiveSettings): Promise<Finding> {
  try {
    const { migrationsDue } = await inspectLive(settings);
    const text = migrationsDue
      ? `Migrations that "serve" or "migrate" will apply: ${migrationsDue}.`
      : 'It is up to date.';
    return { verdict: 'ok', text };
  } catch (error) {
    if (error instanceof StartupError) return { verdict: 'FAULT', text: error.message };
    return fault({ detail: (error as Error).message, settings: ['DATABASE_URL'] });
  }
}

/** Asks about a payment that was never requested. Only a network that has let us in can say that it has none. */
async function checkNetwork(network: Network, provider?: MomoProvider): Promise<Finding> {
  if (!provider) return { verdict: 'off', text: `No ${network.toUpperCase()}_ setting is given.` };
  const answer = await provider.queryStatus({ providerRef: randomUUID(), patient: true });
  if (answer.state === 'not_found')
    return { verdict: 'ok', text: 'It takes the credentials and answers status queries.' };
  const settings = ADDRESS_SETTINGS[network];
  if (answer.state !== 'unknown')
    return fault({ detail: 'it reports a payment that was never requested', settings });
  return fault(answer.setUpFault ? answer : { ...answer, settings });
}

async function checkKannel(settings: LiveSettings): Promise<Finding> {
  const found = await createGateway(settings, settings.PUBLIC_URL).findFault();
  return found ? fault(found) : { verdict: 'ok', text: 'It takes the password.' };
}

async function check(): Promise<void> {
  const settings = readSettings(liveSettings, process.env);
  const momo = createProviders(settings.networks);
  const checks = [
    ['Database', checkDatabase(settings)] as const,
    ...NETWORKS.map((network) => [NETWORK_NAMES[network], checkNetwork(network, momo[network])] as const),
    ['Kannel', checkKannel(settings)] as const,
  ];
  const report = (name: string, { verdict, text }: Finding) => {
    console.log(`${name}: ${verdict}. ${text}`);
    if (verdict === 'FAULT') process.exitCode = 1;
  };
  for (const [name, finding] of checks) report(name, await finding);
  if (Object.keys(momo).length === 0)
    report('Networks', { verdict: 'FAULT', text: 'None is set up, so nobody can top up.' });
}

export function addCheckCommand(program: Command): void {
  program
    .command('check')
    .summary('try the database, the networks and Kannel; exits 1 on a fault')
    .description(
      "Try the database, each network's credentials and Kannel with the settings that serve would use, and name any that is at fault. It changes nothing, moves no money and sends no SMS. Telecel can take 30 seconds.",
    )
    .action(check);
}
