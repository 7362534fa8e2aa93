import { PLAIN_LETTERS, toSearchForm } from '@school-wallet/contract';
import { sql, type Expression } from 'kysely';

const [SPECIAL, PLAIN] = [PLAIN_LETTERS.keys(), PLAIN_LETTERS.values()].map((letters) =>
  [...letters].join(''),
);

/** What `toSearchForm` does, for a stored name. */
function searchFormOf(name: Expression<string>) {
  const plain = sql`translate(normalize(translate(${name}, ${SPECIAL}, ${PLAIN}), NFKD), ${SPECIAL}, ${PLAIN})`;
  const bare = sql`regexp_replace(${plain}, ${"[\u0300-\u036f']"}, '', 'g')`;
  const typedE = sql`regexp_replace(${bare}, '(?<=[A-Za-z][3)]*)3(?=[3)]*[a-z])', 'e', 'g')`;
  return sql`lower(regexp_replace(${typedE}, '(?<=[A-Za-z][)]*)[)](?=[)]*[a-z])', 'o', 'g'))`;
}

/** Whether the name in this column holds every word that was typed, however either is spelled. */
export function nameMatches(column: string, search: string) {
  const patterns = toSearchForm(search)
    .split(/[\s,]+/)
    .map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  const name = sql.ref<string>(column);
  // Most names are plain already, and converting thousands of them would make every search slow.
  return sql<boolean>`(case when ${name} ~ '^[A-Za-z .-]*$' then lower(${name}) else ${searchFormOf(name)} end like all(${patterns}))`;
}
