import closeWithGrace from 'close-with-grace';
import { program } from 'commander';
import { StartupError } from './common/startup-error';
import { demoSettings, readSettings } from './config/settings';
import { readSample } from './demo/sample';
import { startDemo } from './demo/start';
import { welcome } from './demo/welcome';

program.name('school-wallet');
program
  .command('demo')
  .description('run with play money, stand-ins and a sample school')
  .action(async () => {
    const backend = await startDemo(readSettings(demoSettings, process.env));
    closeWithGrace({ delay: 15_000 }, async ({ err }) => {
      if (err) backend.context.log.error({ err }, 'stopping after an unexpected error');
      await backend.stop();
    });
    console.log(welcome(backend.url, await readSample(backend.context)));
  });

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
