import { randomUUID } from 'node:crypto';
import type { Category, Role } from '@school-wallet/contract';
import type { StaffRole } from '@school-wallet/contract/staff';
import { sql } from 'kysely';
import type { Context } from '../../common/context';
import { hashToken, newToken, readableCode } from '../../common/random';
import { asJson } from '../../infrastructure/database/sql';
import { temporaryPasswordColumns, type IssuedPassword } from '../auth/passwords';

export interface AccountDraft {
  role: Role;
  full_name: string;
  phone: string | null;
  admission_number?: string | null;
  /** From `issuePassword`, which is slow enough to belong before the transaction. */
  temporary: IssuedPassword;
}

export type IssuedAccount<Draft extends AccountDraft> = Omit<Draft, 'temporary'> & {
  id: string;
  account_id: string;
  wallet_id: string;
  password: string;
};

/** Makes any number of accounts, each with an empty wallet, and answers them in the order given. */
export async function issueAccounts<Draft extends AccountDraft>(
  { db, clock }: Context,
  schoolId: string,
  drafts: Draft[],
) {
  const now = clock.now();
  const made = drafts.map(({ temporary, ...draft }) => {
    const ids = { id: randomUUID(), account_id: readableCode(10), wallet_id: randomUUID() };
    const account: IssuedAccount<Draft> = { ...draft, ...ids, password: temporary.password };
    const { role, full_name, phone, admission_number } = draft;
    const row = {
      ...ids,
      role,
      full_name,
      phone,
      admission_number,
      ...temporaryPasswordColumns(temporary.hash, now),
    };
    return { account, row };
  });
  await sql`
    with issued as (
      select * from json_to_recordset(${asJson(made.map(({ row }) => row))}) as issued(
        id uuid, account_id text, wallet_id uuid, role text, full_name text, phone text, admission_number text,
        password_hash text, must_change_password boolean, temporary_password_lapses_at timestamptz)
    ), owners as (
      insert into users (id, account_id, role, full_name, phone, admission_number, password_hash, must_change_password,
        temporary_password_lapses_at, school_id, created_at)
      select id, account_id, role, full_name, phone, admission_number, password_hash, must_change_password,
        temporary_password_lapses_at, ${schoolId}, ${now} from issued
    )
    insert into wallets (id, owner_id) select wallet_id, id from issued`.execute(db);
  return made.map(({ account }) => account);
}

export interface LinkDraft {
  guardian_id: string;
  student_id: string;
  relationship: string;
  status: 'invited' | 'active';
}

/** A pair that already has a link, even a removed one, is left as it is. */
export async function addLinks({ db }: Context, links: LinkDraft[]): Promise<void> {
  await sql`
    insert into guardian_links (guardian_id, student_id, relationship, status)
    select * from json_to_recordset(${asJson(links)}) as link(guardian_id uuid, student_id uuid, relationship text, status text)
    on conflict do nothing`.execute(db);
}

export function createStaff(
  { db, clock }: Context,
  staff: { username: string; role: StaffRole; school_id: string | null; password_hash: string },
) {
  return db
    .insertInto('staff')
    .values({ ...staff, created_at: clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export function createMerchant(
  { db }: Context,
  merchant: { school_id: string; name: string; category: Category; approved: boolean },
) {
  return db.insertInto('merchants').values(merchant).returningAll().executeTakeFirstOrThrow();
}

/** Only its hash is kept, so this is the one time the key can be shown. */
export async function issueTillKey({ db, clock }: Context, merchantId: string, label: string) {
  const key = `till_${newToken()}`;
  const { id } = await db
    .insertInto('till_keys')
    .values({ merchant_id: merchantId, key_hash: hashToken(key), label, created_at: clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, key };
}

/** Answers the serials that were new. */
export async function loadSerials({ db }: Context, schoolId: string, serials: string[]): Promise<string[]> {
  const { rows } = await sql<{ serial: string }>`
    insert into wristbands (school_id, serial) select ${schoolId}, unnest(${serials}::text[])
    on conflict do nothing returning serial`.execute(db);
  return rows.map((row) => row.serial);
}
