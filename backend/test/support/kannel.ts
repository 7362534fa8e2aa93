import { spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { closeSync, existsSync, mkdtempSync, openSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { vi } from 'vitest';
import { freePorts } from './ports';

const START = fileURLToPath(new URL('../../../deploy/kannel/start.sh', import.meta.url));
const FAKESMSC = '/usr/lib/kannel/test/fakesmsc';
const PATIENCE = { timeout: 30_000, interval: 50 };

/** Ends the child's whole process group. Asked politely, Kannel takes seconds. */
async function end(child: ChildProcess | undefined) {
  if (!child || child.exitCode !== null || child.signalCode !== null) return;
  process.kill(-child.pid, 'SIGKILL');
  await once(child, 'exit');
}

/**
 * Runs Debian's Kannel on loopback by the deployment's own script and configuration, with `fakesmsc` as the
 * network. With `smpp`, the deployment's SMPP link is used instead, pointed at `smppPort` or else at a port
 * where nothing listens.
 */
export async function startKannel({ smpp = false, smppPort = undefined } = {}) {
  if (!existsSync(FAKESMSC)) throw new Error('These tests need the packages kannel and kannel-extras.');
  const folder = mkdtempSync(join(tmpdir(), 'kannel-'));
  const [port, boxPort, adminPort, linkPort] = await freePorts(4);
  const password = `${randomBytes(12).toString('hex')}"\\$`;
  const logFile = join(folder, 'kannel.log');
  const link = join(folder, 'link.conf');
  writeFileSync(
    link,
    `group = smsc\nsmsc = fake\nsmsc-id = fake\nport = ${linkPort}\nour-host = 127.0.0.1\nconnect-allow-ip = 127.0.0.1\n`,
  );

  const log = openSync(logFile, 'a');
  const kannel = spawn(START, {
    stdio: ['ignore', log, log],
    detached: true,
    env: {
      PATH: process.env.PATH,
      TMPDIR: folder,
      KANNEL_PASSWORD: password,
      KANNEL_PORT: `${port}`,
      KANNEL_BOX_PORT: `${boxPort}`,
      KANNEL_ADMIN_PORT: `${adminPort}`,
      ...(smpp
        ? {
            SMPP_HOST: '127.0.0.1',
            SMPP_PORT: `${smppPort ?? linkPort}`,
            SMPP_USERNAME: 'school',
            SMPP_PASSWORD: 'invented',
          }
        : { KANNEL_LINK: link }),
    },
  });
  closeSync(log);

  const url = `http://127.0.0.1:${port}`;
  let network: ChildProcess | undefined;
  let heard = '';

  const gateway = {
    /** The backend's settings for this gateway. */
    env: { KANNEL_URL: url, KANNEL_PASSWORD: password, SMS_SENDER: 'SchoolWlt' },
    logFile,
    /** Everything that Kannel has logged. */
    logs: () => readFileSync(logFile, 'utf8'),

    /** What reached the network, oldest first. `to` is ten digits starting with 0. */
    messages: () =>
      [...heard.matchAll(/Got message \d+: <(\S+) 233(\d+) text (.*)>$/gm)].map(([, from, to, text]) => ({
        from,
        to: `0${to}`,
        text,
      })),

    messageTo: (to: string, pattern = /./) =>
      vi.waitFor(() => {
        const message = gateway.messages().findLast((sms) => sms.to === to && pattern.test(sms.text));
        if (!message) throw new Error(`No SMS matching ${pattern} reached ${to}`);
        return message;
      }, PATIENCE),

    /** Brings the link up. `reply` is a text that a phone then sends to the gateway. */
    async connect(reply?: string) {
      const from = heard.length;
      const options = ['-H', '127.0.0.1', '-r', `${linkPort}`, '-i', '0.1', '-m', reply ? '1' : '0'];
      network = spawn(FAKESMSC, [...options, `233240000000 100 text ${reply ?? 'nop'}`], { detached: true });
      for (const stream of [network.stdout, network.stderr]) {
        stream.setEncoding('utf8').on('data', (text) => (heard += text));
      }
      await vi.waitUntil(() => heard.includes('fakesmsc starting', from), PATIENCE);
    },

    disconnect: () => end(network),

    async stop() {
      await gateway.disconnect();
      await end(kannel);
      rmSync(folder, { recursive: true, force: true });
    },
  };

  try {
    await vi.waitFor(() => fetch(url).then((answer) => answer.text()), PATIENCE);
    if (!smpp) await gateway.connect();
  } catch (cause) {
    const logs = gateway.logs();
    await gateway.stop();
    throw new Error(`Kannel did not start:\n${logs}`, { cause });
  }
  return gateway;
}
