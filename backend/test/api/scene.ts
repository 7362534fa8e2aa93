import { CompiledQuery } from 'kysely';
import { supportOf } from '../staff/office';
import { readyForExamples } from '../support/examples';

export async function exampleSchool(backend) {
  const sql = (text, values = []) => backend.context.db.executeQuery(CompiledQuery.raw(text, values));
  return readyForExamples(await backend.school(), { sql, support: await supportOf(backend) });
}
