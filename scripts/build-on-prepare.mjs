// npm runs `prepare` when it packs, when it installs this package from git, and after every install in the
// checkout. Only the first two need a build.
import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const { npm_command: command, npm_config_local_prefix: project = '.' } = process.env;
const isGlobal = process.env.npm_config_global === 'true';
// npm sets this for the install that it runs inside a git clone. It runs `prepare` again afterwards.
const isPreparingClone = '_PACOTE_NO_PREPARE_' in process.env;

// That inner install inherits --global and overwrites the outer one, leaving a command that cannot start.
if (isPreparingClone && isGlobal) {
  console.error(
    'npm cannot install this package globally straight from git. Run "npm pack <git URL>", then "npm install --global" on the file it makes.',
  );
  process.exit(1);
}

if (['pack', 'publish'].includes(command) || isGlobal || realpathSync(project) !== realpathSync('.')) {
  // The outer npm's own settings would send these commands to its project.
  const outerSetting = /^npm_config_(global|location|prefix|local_prefix|dry_run)$/i;
  const env = Object.fromEntries(Object.entries(process.env).filter(([key]) => !outerSetting.test(key)));
  // Progress goes to stderr, since `npm pack` answers on stdout.
  execSync('npm run build', { env, stdio: ['ignore', 2, 2] });
}
