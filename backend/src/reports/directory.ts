import { fields, normalisePhone, PAGE_SIZE, type ParsedInputOf } from '@school-wallet/contract';
import type { Account, LinkedPerson, staffAccountApi } from '@school-wallet/contract/staff';
import { sql, type Expression } from 'kysely';
import { accountsWithin, managedAccount } from '../domain/account/managed';
import { nameMatches } from '../domain/account/name-search';
import { listDeclines } from '../domain/limits/refusals';
import { spendingOf, standingAt } from '../domain/limits/standing';
import { within, type Scope } from '../domain/school/scope';
import { uncreditedTopUps } from '../domain/topup/desk';
import { currentBandOf } from '../domain/wristband/bands';
import type { StaffCaller } from '../platform/callers';
import type { Context } from '../platform/context';
import { pageByOffset } from '../platform/paging';

const REFUSALS_SHOWN = 10;

export async function describeAccount(context: Context, staff: StaffCaller, id: string) {
  const account = await managedAccount(context, staff, id);
  const { wristband } = await context.db
    .selectNoFrom(currentBandOf(sql.val(id)).as('wristband'))
    .executeTakeFirstOrThrow();
  return {
    ...account,
    ...(await limitsAndRefusals(context, account)),
    wristband,
    links: await linksOf(context, staff, account),
    uncredited_topups: await uncreditedTopUps(context, staff, id),
  };
}

async function limitsAndRefusals(context: Context, { id, role, closed_at }: Account) {
  if (role !== 'student' || closed_at !== null) return { limits: null, refusals: [] };
  const current = await standingAt(context, id, context.clock.now());
  const { standing, now } = current;
  return {
    limits: {
      spending: spendingOf(standing, now),
      blocked_categories: standing.blockedCategories,
      exempt_categories: standing.exemptCategories,
    },
    refusals: (await listDeclines(context, current, { folded: true })).items.slice(0, REFUSALS_SHOWN),
  };
}

const IS_ONLY_GUARDIAN = sql<boolean>`guardian_links.active and not exists (
  select from guardian_links other
  where other.student_id = guardian_links.student_id and other.guardian_id <> guardian_links.guardian_id and other.active)`;

/** A student's guardians, or those of a guardian's wards that the caller's school teaches. */
async function linksOf({ db }: Context, staff: StaffCaller, account: Account): Promise<LinkedPerson[]> {
  const [near, far] =
    account.role === 'student'
      ? (['student_id', 'guardian_id'] as const)
      : (['guardian_id', 'student_id'] as const);
  const people = await db
    .selectFrom('guardian_links')
    .innerJoin('users', 'users.id', far)
    .select(['users.id', 'account_id', 'full_name', 'relationship', 'status'])
    .select([within(staff.schoolId, 'users.school_id').as('managed'), IS_ONLY_GUARDIAN.as('only_guardian')])
    .where(near, '=', account.id)
    .where('status', '<>', 'removed')
    .$narrowType<{ status: LinkedPerson['status'] }>()
    .orderBy('full_name')
    .execute();
  if (account.role === 'guardian') return people.filter(({ managed }) => managed);
  // Typing an account ID must not be a way to learn whose it is.
  return people.map((person) =>
    person.managed || person.status === 'active' ? person : { ...person, full_name: null },
  );
}

function matches(search: string) {
  const code = fields.reference.safeParse(search).data ?? null;
  return sql<boolean>`(
    ${nameMatches('full_name', search)}
    or account_id = ${code} or users.phone = ${normalisePhone(search)} or upper(admission_number) = upper(${search})
    or users.id in (select student_id from wristbands where serial = ${code})
    or wallets.id in (select wallet_id from transactions where reference = ${code}))`;
}

/** "JHS 1" and "jhs1" are one class. */
const classKey = (name: string | Expression<string>) => sql`upper(replace(${name}, ' ', ''))`;

export function findAccounts(
  context: Context,
  scope: Scope,
  query: ParsedInputOf<typeof staffAccountApi.find>['query'],
) {
  let wanted = accountsWithin(context, scope);
  if (query.search) wanted = wanted.where(matches(query.search));
  if (query.class) wanted = wanted.where(sql<boolean>`${classKey(sql`class`)} = ${classKey(query.class)}`);
  return pageByOffset(wanted, query.cursor);
}

/** The classes that have an open account, with "Basic 2" before "Basic 10". */
export async function listClasses({ db }: Context, scope: Scope): Promise<string[]> {
  const spellings = db
    .selectFrom('users')
    .select('class')
    .distinct()
    .where(within(scope, 'school_id'))
    .where('class', 'is not', null)
    .where('closed_at', 'is', null);
  const classes = await db
    .selectFrom(spellings.as('spellings'))
    .select(sql<string>`min(class collate "C")`.as('name'))
    .groupBy(classKey(sql`class`))
    .execute();
  return classes.map(({ name }) => name).sort(new Intl.Collator('en', { numeric: true }).compare);
}

export async function describePhone(context: Context, scope: Scope, account: Account) {
  const messages = await context.db
    .selectFrom('sms_messages')
    // The real id is kept secret: whoever knows it can post a delivery report, which stops the message.
    .select(sql<string>`md5(id::text)::uuid`.as('id'))
    .select(['kind', 'phone', 'status', 'detail', 'created_at'])
    .where('user_id', '=', account.id)
    .orderBy('seq', 'desc')
    .limit(PAGE_SIZE)
    .execute();
  const sharing = await accountsWithin(context, scope)
    .where('users.phone', '=', account.phone)
    .where('users.id', '<>', account.id)
    .where('closed_at', 'is', null)
    .execute();
  return { messages, sharing };
}
