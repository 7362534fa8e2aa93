import { sql } from 'kysely';
import type { TransactionContext } from '../../platform/context';
import { asJson } from '../../platform/database/sql';

export interface ClassChange {
  id: string;
  class: string;
}

export async function setClasses({ db }: TransactionContext, changes: ClassChange[]): Promise<void> {
  await sql`
    update users set class = moved.class
    from json_to_recordset(${asJson(changes)}) as moved(id uuid, class text)
    where users.id = moved.id`.execute(db);
}
