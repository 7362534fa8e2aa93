import type { z } from 'zod';

/** Who may call: `user` is a guardian or a student, `staff` includes support, and `push` holds a push token. */
export type Access = 'public' | 'user' | 'guardian' | 'student' | 'till' | 'staff' | 'support' | 'push';

/** One HTTP call. The backend's routes, the clients' types and the OpenAPI document all come from these. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Absent for a call that answers 204. */
  response?: z.ZodType;
  /** Requires an Idempotency-Key, and keeps it for ever once it has moved money. */
  movesMoney?: true;
  /** For a public call, the field of its body that holds a session's token. */
  tokenInBody?: string;
  /** Allowed while a temporary password stands. */
  duringSetup?: true;
}

export function defineEndpoints<const Table extends Record<string, Endpoint>>(table: Table): Table {
  return table;
}

type Part = 'params' | 'query' | 'body';

/** What a client sends. */
export type InputOf<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> };
/** The same once the backend has validated and normalised it. */
export type ParsedInputOf<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };
export type ResponseOf<E extends Endpoint> = E extends { response: infer Schema } ? z.output<Schema> : void;

export function pathOf(endpoint: Endpoint, params: Readonly<Record<string, unknown>> = {}): string {
  return endpoint.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
}
