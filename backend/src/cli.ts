import { program } from 'commander';
import { addOperatorCommands } from './cli/operator';
import { addServerCommands } from './cli/servers';
import { StartupError } from './common/startup-error';

/** A fault that the operator can mend gets a sentence. Any other gets its stack but not its fields, which can hold row values. */
function explain(error: unknown): string {
  if (error instanceof StartupError) return error.message;
  if (!(error instanceof Error)) return String(error);
  if ('syscall' in error && error.syscall === 'listen') {
    return `Cannot listen (${error.message}). Stop whatever uses that address, or set another HOST or PORT.`;
  }
  return error.stack ?? error.message;
}

program
  .name('school-wallet')
  .description('School wallets topped up by Mobile Money. Settings come from the environment.');
addServerCommands(program);
addOperatorCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(explain(error));
  process.exit(1);
}
