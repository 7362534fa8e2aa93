// npm runs `prepare` when it packs, when it installs this package from git, and after every install in the
// checkout. Only the first two need a build.
import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const { npm_command: command, npm_config_local_prefix: project = '.' } = process.env;
const isForAnotherProject =
  process.env.npm_config_global === 'true' || realpathSync(project) !== realpathSync('.');

if (command === 'pack' || command === 'publish' || isForAnotherProject) {
  // The outer npm's own settings would send these commands to its project.
  const env = Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) => !/^npm_config_(global|location|prefix|local_prefix|dry_run)$/i.test(name),
    ),
  );
  // Progress goes to stderr, since `npm pack` answers on stdout.
  execSync('npm run build', { env, stdio: ['ignore', 2, 2] });
}
