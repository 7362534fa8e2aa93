import { fields, TEXT_LIMITS } from '@school-wallet/contract';
import { username } from '@school-wallet/contract/staff';
import { Option, type Command } from 'commander';
import { sql } from 'kysely';
import { listStaff } from '../../domain/account/staff';
import { audit } from '../../domain/audit/events';
import { createSchool } from '../../domain/school/schools';
import { adoptSecret } from '../../flows/new-secret/adopt';
import { forLongWork, inTransaction } from '../../platform/context';
import { StartupError } from '../../platform/startup-error';
import { reconcile } from '../../reports/reconciliation';
import { addLostTopUpCommand } from './lost-topup';
import { onDatabase, parsedBy } from './run';
import { addStaff, disableStaff, OPERATOR, resetStaff } from './staff';

const signIn = (name: string, password: string) => [
  `Username: ${name}`,
  `Password: ${password}`,
  'The password is not shown again.',
];

function addSchoolCommands(school: Command): void {
  school
    .command('create')
    .description('create a school with the default policy')
    .argument('<name>', 'as parents know it', parsedBy(fields.requiredText('The name', TEXT_LIMITS.name)))
    .option('--phone <number>', 'shown to parents who need help', parsedBy(fields.phone))
    .action((name: string, { phone }: { phone?: string }) =>
      onDatabase((outer) =>
        inTransaction(outer, async (context) => {
          // Nothing deletes a school, so running this twice must not make two.
          const namesake = context.db
            .selectFrom('schools')
            .select('id')
            .where(sql`lower(name)`, '=', sql`lower(${name})`);
          if (await namesake.executeTakeFirst()) {
            throw new StartupError(
              `There is already a school called ${name}. If this is another, add its town.`,
            );
          }
          const { id } = await createSchool(context, { name, phone: phone ?? null });
          await audit(context, { actor: OPERATOR, action: 'created school', schoolId: id, subjectId: id });
          return [`Created ${name}.`, `School id: ${id}`];
        }),
      ),
    );
  school
    .command('list')
    .description("show each school's id and name")
    .action(() =>
      onDatabase(async ({ db }) => {
        const schools = await db.selectFrom('schools').select(['id', 'name']).orderBy('name').execute();
        return schools.map(({ id, name }) => `${id}\t${name}`);
      }),
    );
}

function addStaffCommands(staff: Command): void {
  const forUsername = (name: string, description: string) =>
    staff
      .command(name)
      .description(description)
      .argument('<username>', 'what they sign in with', parsedBy(username));

  forUsername('create', 'create a staff account and print its password')
    .option('--school <id>', 'the one school they act in', parsedBy(fields.id))
    .addOption(new Option('--support', 'they act in every school').conflicts('school'))
    .action((name: string, { school, support }: { school?: string; support?: true }) => {
      if (!school && !support) throw new StartupError('Give --school <id>, or --support for every school.');
      return onDatabase(async (context) => signIn(name, await addStaff(context, name, school ?? null)));
    });
  forUsername('disable', 'end their sessions and stop them signing in').action((name: string) =>
    onDatabase(async (context) => {
      await disableStaff(context, name);
      return [`Disabled ${name}.`];
    }),
  );
  forUsername('reset', 'end their sessions and print a new password; this also enables the account').action(
    (name: string) => onDatabase(async (context) => signIn(name, await resetStaff(context, name))),
  );
  staff
    .command('list')
    .description('show every staff account')
    .action(() =>
      onDatabase(async (context) =>
        (await listStaff(context)).map((row) =>
          [row.username, row.school ?? 'support', row.disabled_at ? 'disabled' : 'active'].join('\t'),
        ),
      ),
    );
}

/** The commands that act on a live database. They need DATABASE_URL and SECRET_KEY. */
export function addOperatorCommands(program: Command): void {
  program
    .command('migrate')
    .description('create or update the live database')
    .action(() => onDatabase(async () => ['The database is up to date.']));
  addSchoolCommands(program.command('school').description('create and list schools'));
  addStaffCommands(program.command('staff').description('create, disable, reset and list staff'));
  program
    .command('reconcile')
    .description('check every wallet against the ledger; exits 1 on a difference')
    .action(() =>
      onDatabase(async (context) => {
        const { balanced, wallets_checked, problems } = await reconcile(context, null);
        if (!balanced) process.exitCode = 1;
        return [
          `${balanced ? 'Balanced' : 'NOT balanced'}. Wallets checked: ${wallets_checked}.`,
          ...problems.map(({ wallet_id, message }) => `${wallet_id ?? '-'}\t${message}`),
        ];
      }),
    );
  addLostTopUpCommand(program);
  program
    .command('adopt-secret')
    .summary('replace a lost or leaked SECRET_KEY')
    .description(
      'Make the database accept the SECRET_KEY now set. Stop every server first. Balances and passwords are kept, but every band needs a new PIN from a guardian, and recovery codes and unsent messages are lost.',
    )
    .requiredOption('--every-band-needs-a-new-pin', 'confirm it')
    .action(() =>
      onDatabase(
        (outer) =>
          inTransaction(forLongWork(outer), async (context) => {
            const adopted = await adoptSecret(context);
            if (!adopted) return ['The database accepts this SECRET_KEY already, so nothing was changed.'];
            await audit(context, { actor: OPERATOR, action: 'replaced the secret' });
            return [
              'The database now accepts this SECRET_KEY and no other.',
              `Bands that need a new PIN: ${adopted.bandsNeedingPin}. Their guardians are texted once a server is running.`,
            ];
          }),
        { anySecret: true },
      ),
    );
}
