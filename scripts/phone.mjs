// Starts the demo backend on every network interface, and Expo pointed at it, for a phone on the same network.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));
const port = process.env.PORT || '3000';
const addresses = Object.values(networkInterfaces())
  .flat()
  .filter(({ family, internal }) => family === 'IPv4' && !internal)
  .map(({ address }) => address);

const address = process.env.LAN_ADDRESS || addresses[0];
if (!address) {
  console.error('This computer is on no network. Join the one your phone is on, or set LAN_ADDRESS.');
  process.exit(1);
}
const url = `http://${address}:${port}`;
console.log(`The phone will use ${url}. Anyone on this network can reach the demo while it runs.`);
if (!process.env.LAN_ADDRESS && addresses.length > 1) {
  console.log(`If the phone cannot connect, set LAN_ADDRESS to one of: ${addresses.slice(1).join(', ')}`);
}

// On a real iPhone, Expo Go opens a project only if it and the CLI are signed in to one Expo account.
const options = process.argv.slice(2);
const forIphone = options.includes('--iphone');
console.log(
  forIphone
    ? 'Expo Go and `npx expo login` must be signed in to the same Expo account.'
    : 'This serves Expo Go on Android. For an iPhone, see docs/phone.md.',
);

const children = [];
const stopAll = () => children.forEach((child) => child.kill());
process.on('SIGINT', stopAll).on('SIGTERM', stopAll);

function run(args, { env, ...options }) {
  const child = spawn(process.execPath, args, { ...options, env: { ...process.env, ...env } });
  children.push(child);
  return child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stopAll();
  });
}

const backend = run(['--import', 'tsx', 'backend/src/modes/cli.ts', 'demo'], {
  cwd: root,
  env: { HOST: process.env.HOST || '0.0.0.0', PORT: port },
  stdio: ['ignore', 'pipe', 'inherit'],
});
backend.stdout.pipe(process.stdout);

// The backend's first words are the sample sign-ins, printed once it is ready. Expo's QR code then comes last.
backend.stdout.once('data', () =>
  run(['scripts/expo.mjs', 'start', '--go', ...options.filter((option) => option !== '--iphone')], {
    cwd: `${root}mobile`,
    env: {
      EXPO_PUBLIC_API_URL: url,
      REACT_NATIVE_PACKAGER_HOSTNAME: address,
      EXPO_OFFLINE: forIphone ? '0' : '1',
    },
    stdio: 'inherit',
  }),
);
