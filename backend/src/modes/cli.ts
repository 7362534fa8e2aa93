import { program } from 'commander';
import { ApiError } from '../platform/errors';
import { StartupError } from '../platform/startup-error';
import { addCheckCommand } from './commands/check';
import { addOperatorCommands } from './commands/operator';

/**
 * A fault that the operator can mend is printed as a sentence. Any other is printed as its stack alone,
 * because an error's other fields can hold values from the database.
 */
function explain(error: unknown): string {
  if (error instanceof StartupError || error instanceof ApiError) return error.message;
  if (!(error instanceof Error)) return String(error);
  if ('syscall' in error && error.syscall === 'listen') {
    return `Cannot listen (${error.message}). Stop whatever uses that address, or set another HOST or PORT.`;
  }
  return error.stack ?? error.message;
}

program
  .name('school-wallet')
  .description('School wallets topped up by Mobile Money. Settings come from the environment.');
// Loaded on demand, so that the other commands need not wait for the web server's code.
const servers = () => import('./commands/servers');
program
  .command('demo')
  .description('run with play money, stand-ins and a sample school')
  .action(async () => (await servers()).demo());
program
  .command('serve')
  .description('run in live mode, with real money')
  .action(async () => (await servers()).serve());
addCheckCommand(program);
addOperatorCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(explain(error));
  process.exit(1);
}
