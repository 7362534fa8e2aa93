// Building a query's text costs more than sending it. The statements behind every sale and every Home are therefore
// built once, when their module loads, with placeholders where their values go. Any other value, such as the time,
// would be fixed for good.
import { DummyDriver, Kysely, sql, type CompiledQuery, type Expression, type RawBuilder } from 'kysely';
import { postgresDialect } from './dialect';

/** Stands for a value that is worked out from the statement's input, each time it runs. */
export class Placeholder<Value> implements Expression<Value> {
  declare readonly expressionType: Value | undefined;

  constructor(readonly valueFor: (input: unknown) => Value) {}

  map<Derived>(derive: (value: Value) => Derived): Placeholder<Derived> {
    return new Placeholder((input) => derive(this.valueFor(input)));
  }

  get<Key extends keyof Value>(key: Key): Placeholder<Value[Key]> {
    return this.map((value) => value[key]);
  }

  toOperationNode() {
    return sql.val(this).toOperationNode();
  }
}

/** Answers the query for an input, ready for `db.executeQuery` or `sendAhead`. */
export type Statement<Input, Row = unknown> = (input: Input) => CompiledQuery<Row>;

const UNCONNECTED = new Kysely({ dialect: postgresDialect(new DummyDriver()) });

export const wholeInput = <Input>() => new Placeholder((input) => input as Input);

export function defineStatement<Input, Row>(
  write: (input: Placeholder<Input>) => RawBuilder<Row>,
): Statement<Input, Row> {
  const compiled = write(wholeInput()).compile(UNCONNECTED);
  // Copied by name, because a spread is slow on Node 20.
  return (input) => ({
    sql: compiled.sql,
    query: compiled.query,
    queryId: compiled.queryId,
    parameters: compiled.parameters.map((each): unknown =>
      each instanceof Placeholder ? each.valueFor(input) : each,
    ),
  });
}

/**
 * For a list of rows that travels as one value. Give each column's SQL type. `names` lists the columns, and `of`
 * stands where a table would. A row travels as a list, which halves its size.
 */
export function defineRows<Column extends string>(types: Record<Column, string>) {
  const names = Object.keys(types) as Column[];
  const columns = sql.raw(
    names.map((name, index) => `(value ->> ${index})::${types[name]} as ${name}`).join(', '),
  );
  type Rows = readonly Partial<Record<Column, unknown>>[];
  const asJson = (rows: Rows) => JSON.stringify(rows.map((row) => names.map((name) => row[name])));
  return {
    names: sql.raw(names.join(', ')),
    of: (rows: Placeholder<Rows>) =>
      sql`(select ${columns} from jsonb_array_elements(${rows.map(asJson)})) given`,
  };
}
